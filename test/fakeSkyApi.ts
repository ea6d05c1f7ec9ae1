import { randomBytes } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import type { z } from 'zod';

import { ApiError } from '../src/api/apiError';
import {
  type CreatedLink,
  LINK_LIFETIME_MS,
  type MomentPayload,
  momentPayloadSchema,
  type SkyPayload,
  skyPayloadSchema,
} from '../src/api/sharingSchemas';
import type { SkyApi } from '../src/api/skyApi';

/** In `slow` the request takes effect but its reply is lost to the timeout. */
export type FakeApiMode = 'ok' | 'slow' | 'offline' | 'refuse';

interface FakeLink<Payload> {
  link: CreatedLink;
  payload: Payload;
}

export interface FakeSkyApi extends SkyApi {
  mode: FakeApiMode;
  requestCount: number;
  /** Stored links by idempotency key. */
  skies: Map<string, FakeLink<SkyPayload>>;
  moments: Map<string, FakeLink<MomentPayload>>;
}

const SLOW_TIMEOUT_MS = 20;

export function createFakeSkyApi(getTimeMs: () => number = Date.now): FakeSkyApi {
  const withdrawnKeys = new Set<string>();
  const withdrawnIds = new Set<string | undefined>();

  async function respond<Result>(handleRequest: () => Result): Promise<Result> {
    api.requestCount++;
    if (api.mode === 'offline') throw new ApiError('network_error', 'Network Error');
    if (api.mode === 'refuse') throw new ApiError('invalid_request', 'Refused', 400);
    const result = handleRequest();
    if (api.mode === 'slow') {
      await setTimeout(SLOW_TIMEOUT_MS);
      throw new ApiError('timeout', 'Timeout');
    }
    return result;
  }

  function createLink<Payload>(
    links: Map<string, FakeLink<Payload>>,
    key: string,
    parsed: z.ZodSafeParseResult<Payload>,
    pathPrefix: string,
    startMs: number,
  ): CreatedLink {
    if (!parsed.success) throw new ApiError('invalid_request', parsed.error.message, 400);
    if (withdrawnKeys.has(key)) throw new ApiError('withdrawn', 'Withdrawn', 410);
    const existing = links.get(key);
    if (existing && JSON.stringify(existing.payload) !== JSON.stringify(parsed.data)) {
      throw new ApiError('key_reused', 'Key reused', 409);
    }
    if (existing) return existing.link;
    const id = randomBytes(16).toString('base64url');
    const link = {
      id,
      link: `https://sky.example.com${pathPrefix}${id}`,
      expiresAt: new Date(startMs + LINK_LIFETIME_MS).toISOString(),
    };
    links.set(key, { link, payload: parsed.data });
    return link;
  }

  function withdrawLink(links: Map<string, FakeLink<unknown>>, key: string): void {
    withdrawnKeys.add(key);
    withdrawnIds.add(links.get(key)?.link.id);
    links.delete(key);
  }

  function readMoment(id: string) {
    if (withdrawnIds.has(id)) throw new ApiError('withdrawn', 'Withdrawn', 410);
    const moment = [...api.moments.values()].find(({ link }) => link.id === id);
    if (!moment) throw new ApiError('not_found', 'No such link', 404);
    if (Date.parse(moment.link.expiresAt) <= getTimeMs())
      throw new ApiError('expired', 'Expired', 410);
    return { ...moment.link, ...moment.payload };
  }

  const api: FakeSkyApi = {
    mode: 'ok',
    requestCount: 0,
    skies: new Map(),
    moments: new Map(),
    createSky: (key, payload) =>
      respond(() =>
        createLink(api.skies, key, skyPayloadSchema.safeParse(payload), '/s/', getTimeMs()),
      ),
    createMoment: (key, payload) =>
      respond(() =>
        createLink(
          api.moments,
          key,
          momentPayloadSchema.safeParse(payload),
          '/m/',
          Date.parse(payload.startsAt),
        ),
      ),
    withdrawSky: (key) => respond(() => withdrawLink(api.skies, key)),
    withdrawMoment: (key) => respond(() => withdrawLink(api.moments, key)),
    getMoment: (id) => respond(() => readMoment(id)),
    fetchLive: () =>
      respond(() => {
        throw new ApiError('source_unavailable', 'The fake has no live data', 503);
      }),
  };
  return api;
}
