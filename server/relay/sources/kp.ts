import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import { KP_INTERVAL_MS, MAX_KP } from '../../../src/api/liveSchemas';
import { HOUR_MS, MINUTE_MS } from '../../../src/astronomy/units';
import { type UpstreamClients, UpstreamError } from '../upstreamClient';
import { createRowsSchema, parseJson, readSuccessBody, zonelessUtcSchema } from '../upstreamHttp';

const MAX_OBSERVATION_AGE_MS = 12 * HOUR_MS;

const forecastSchema = createRowsSchema(
  z
    .object({
      time_tag: zonelessUtcSchema,
      kp: z.number().min(0).max(MAX_KP),
      observed: z.enum(['observed', 'estimated', 'predicted']),
    })
    .transform((row) => ({ startMs: row.time_tag, kp: row.kp, kind: row.observed })),
);

/** The planetary K index from NOAA's Space Weather Prediction Center: history and forecast. */
export function createKpClient(http: AxiosInstance): UpstreamClients['kp'] {
  return {
    policy: {
      service: 'kp',
      ttlMs: 15 * MINUTE_MS,
      timeoutMs: 10_000,
      spacingMs: 1000,
      queueLimit: 1,
      retryDelayMs: 5 * MINUTE_MS,
    },
    async fetchSnapshot({ nowMs, signal }) {
      const path = '/products/noaa-planetary-k-index-forecast.json';
      const response = await http.get<string>(path, { signal });
      const intervals = parseJson(forecastSchema, readSuccessBody(response, nowMs)).sort(
        (first, second) => first.startMs - second.startMs,
      );

      const lastObserved = intervals.findLast(({ kind }) => kind === 'observed');
      if (!lastObserved || nowMs - lastObserved.startMs > MAX_OBSERVATION_AGE_MS) {
        throw new UpstreamError('no Kp observation in the last 12 hours');
      }
      const observedAtMs = Math.min(nowMs, lastObserved.startMs + KP_INTERVAL_MS);
      return { observedAtMs, credit: 'NOAA Space Weather Prediction Center', data: { intervals } };
    },
  };
}
