import type { AxiosInstance } from 'axios';
import { clamp } from 'es-toolkit';
import { z } from 'zod';

import type { Weather } from '../../../src/api/liveSchemas';
import { HOUR_MS, MINUTE_MS } from '../../../src/astronomy/units';
import { type UpstreamClients, UpstreamError } from '../upstreamClient';
import { createRowsSchema, parseJson, readSuccessBody } from '../upstreamHttp';

const MIN_TTL_MS = 30 * MINUTE_MS;
/** An entry is deleted soon after this, so a later `Expires` could not be kept anyway. */
const MAX_TTL_MS = 2 * HOUR_MS;

const instantSchema = z.iso.datetime().transform(Date.parse);

const forecastSchema = z.object({
  properties: z.object({
    meta: z.object({ updated_at: instantSchema }),
    timeseries: createRowsSchema(
      z.object({
        time: instantSchema,
        data: z.object({
          instant: z.object({
            details: z.object({ cloud_area_fraction: z.number().min(0).max(100) }),
          }),
        }),
      }),
    ),
  }),
});

function parseForecast(body: string): { observedAtMs: number; data: Weather } {
  const { meta, timeseries } = parseJson(forecastSchema, body).properties;
  if (timeseries.length === 0) throw new UpstreamError('forecast has no cloud cover');

  const samples = timeseries.map(({ time, data }) => ({
    timeMs: time,
    cloudFraction: data.instant.details.cloud_area_fraction / 100,
  }));
  return { observedAtMs: meta.updated_at, data: { samples } };
}

/** MET Norway Locationforecast 2.0. Its terms require `Expires` and `If-Modified-Since`. */
export function createWeatherClient(http: AxiosInstance): UpstreamClients['weather'] {
  return {
    policy: {
      service: 'weather',
      ttlMs: MIN_TTL_MS,
      timeoutMs: 10_000,
      spacingMs: 60,
      queueLimit: 100,
      retryDelayMs: 2 * MINUTE_MS,
    },
    async fetchSnapshot({ nowMs, previous, signal }, position) {
      const response = await http.get<string>('/weatherapi/locationforecast/2.0/compact', {
        params: { lat: position.latitudeDeg, lon: position.longitudeDeg },
        headers: { 'If-Modified-Since': previous?.lastModified },
        signal,
      });
      const expiresInMs = Date.parse(String(response.headers.expires)) - nowMs || 0;
      const ttlMs = clamp(expiresInMs, MIN_TTL_MS, MAX_TTL_MS);
      if (response.status === 304 && previous) return { ...previous, ttlMs };

      return {
        ...parseForecast(readSuccessBody(response, nowMs)),
        credit: 'MET Norway, CC BY 4.0',
        ttlMs,
        lastModified: response.headers['last-modified'],
      };
    },
  };
}
