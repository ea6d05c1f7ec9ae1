import axios, { type AxiosInstance, type AxiosResponse } from 'axios';
import { z } from 'zod';

import { MAXIMUM_YEAR } from '../../src/astronomy/supportedYears';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/astronomy/units';

import { UpstreamError } from './upstreamClient';

const MAX_BODY_BYTES = 8_000_000;
const THROTTLED_BACK_OFF_MS = MINUTE_MS;
const FORBIDDEN_BACK_OFF_MS = HOUR_MS;

/** Resolves for every status, because each source gives its statuses its own meaning. */
export function createUpstreamHttp(baseUrl: string, userAgent: string): AxiosInstance {
  return axios.create({
    baseURL: baseUrl,
    allowAbsoluteUrls: false,
    headers: { 'User-Agent': userAgent },
    responseType: 'text',
    maxContentLength: MAX_BODY_BYTES,
    validateStatus: null,
  });
}

/** `Retry-After` holds either seconds or a date. Returns 0 when it is absent or malformed. */
function parseRetryAfterMs(response: AxiosResponse, nowMs: number): number {
  const value = String(response.headers['retry-after']);
  const delayMs = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - nowMs;
  return Math.min(delayMs || 0, DAY_MS);
}

/** Returns the body of a 2xx reply. Throws otherwise, with a back-off for 403 and 429. */
export function readSuccessBody<Body>(response: AxiosResponse<Body>, nowMs: number): Body {
  const { status } = response;
  if (status >= 200 && status < 300) return response.data;

  const minimumBackOffMs = { 403: FORBIDDEN_BACK_OFF_MS, 429: THROTTLED_BACK_OFF_MS }[status] ?? 0;
  const backOffMs = Math.max(minimumBackOffMs, parseRetryAfterMs(response, nowMs));
  throw new UpstreamError(`status ${status}`, backOffMs);
}

export function parseJson<Output>(schema: z.ZodType<Output>, body: string): Output {
  return schema.parse(JSON.parse(body));
}

/** An array schema that drops invalid rows, so that one odd row does not void a reply. */
export function createRowsSchema<Row>(rowSchema: z.ZodType<Row>): z.ZodType<Row[]> {
  return z.array(z.unknown()).transform((rows) =>
    rows.flatMap((row) => {
      const result = rowSchema.safeParse(row);
      return result.success ? [result.data] : [];
    }),
  );
}

/** An upstream instant. One far out of range could not be written as a reply's ISO time. */
export const epochMsSchema = z
  .number()
  .positive()
  .max(Date.UTC(MAXIMUM_YEAR + 1, 0));

/** A UTC time without a zone suffix, which `Date.parse` would read as local time, in epoch ms. */
export const zonelessUtcSchema = z
  .string()
  .transform((text) => Date.parse(text.replace(' ', 'T').replace(/Z?$/, 'Z')))
  .pipe(epochMsSchema);
