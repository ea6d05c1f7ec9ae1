import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LiveApi } from '../api/liveApi';
import type { LiveRequest } from '../api/liveRequests';
import { createReplySchema, type LiveReply } from '../api/liveSchemas';
import type { Clock } from '../services/clock';
import { clearLiveCache, findLiveCacheRow, saveLiveCacheRow } from '../storage/liveCacheRepository';
import type { Storage } from '../storage/storage';

import { useSettings } from './settingsStore';

const MAX_RETRY_DELAY_SEC = 30;
/** A copy that the relay could not refresh is asked for again after this time at the latest. */
const MAX_STALE_REPLY_TTL_SEC = 300;
/** Lets a routine refresh finish before the data that it replaces is called stale. */
const REFRESH_GRACE_SEC = 5;

export interface AvailableLiveData<Data> {
  /** `stale` data is past its TTL, here or on the relay, and is shown with its "as of" time. */
  status: 'fresh' | 'stale';
  data: Data;
  observedAtMs: number;
  credit: string;
}

export type LiveData<Data> =
  AvailableLiveData<Data> | { status: 'off' | 'loading' | 'unavailable'; data?: undefined };

export interface LiveEntry {
  cached: { reply: LiveReply<unknown>; fetchedAtMs: number; ttlSec: number } | null;
  /** When the last request failed; null if it succeeded. */
  failedAtMs: number | null;
}

export interface LiveGuard {
  /** The entries by request path. Empty while live is off. */
  entries: StoreApi<Record<string, LiveEntry>>;
  /** Never rejects. With live off it makes no request; else it makes one only if one is due. */
  load<Data>(request: LiveRequest<Data>): Promise<LiveData<Data>>;
  /** Like `load`, without waiting out the delay after a failure. */
  retry<Data>(request: LiveRequest<Data>): Promise<LiveData<Data>>;
}

interface LiveServices {
  skyApi: LiveApi;
  clock: Clock;
}

/** False also for an instant in the future, which means that the phone's clock was set back. */
function isWithin(sinceMs: number, durationSec: number, nowMs: number): boolean {
  return nowMs >= sinceMs && nowMs - sinceMs < durationSec * 1000;
}

export function getLiveStatus(
  entry: LiveEntry | undefined,
  nowMs: number,
): LiveData<unknown>['status'] {
  if (!entry) return 'loading';
  const { cached, failedAtMs } = entry;
  if (!cached) return failedAtMs === null ? 'loading' : 'unavailable';

  const isCurrent = isWithin(cached.fetchedAtMs, cached.ttlSec + REFRESH_GRACE_SEC, nowMs);
  return isCurrent && !cached.reply.isStale && failedAtMs === null ? 'fresh' : 'stale';
}

export function toLiveData<Data>(
  entry: LiveEntry | undefined,
  status: LiveData<Data>['status'],
): LiveData<Data> {
  if (status !== 'fresh' && status !== 'stale') return { status };
  if (!entry?.cached) return { status: 'loading' };
  const { data, observedAt, credit } = entry.cached.reply;
  return { status, data: data as Data, observedAtMs: Date.parse(observedAt), credit };
}

function createLiveGuard(storage: Storage, { skyApi, clock }: LiveServices): LiveGuard {
  const entries = createStore<Record<string, LiveEntry>>(() => ({}));
  const pendingUpdates = new Map<string, Promise<void>>();
  let session = new AbortController();

  // The cache only saves requests, so live data carries on when it cannot be read or written.
  const ignoreCacheError = () => undefined;

  useSettings.subscribe(({ liveOn }, previous) => {
    if (liveOn || !previous.liveOn) return;
    session.abort();
    session = new AbortController();
    pendingUpdates.clear();
    entries.setState({}, true);
    clearLiveCache(storage).catch(ignoreCacheError);
  });

  async function readStoredEntry({ path, schema }: LiveRequest<unknown>): Promise<LiveEntry> {
    const row = await findLiveCacheRow(storage, path).catch(ignoreCacheError);
    const reply = createReplySchema(schema).safeParse(row?.payload).data;
    const cached =
      row && reply ? { reply, fetchedAtMs: row.fetchedAtMs, ttlSec: row.ttlSec } : null;
    return { cached, failedAtMs: null };
  }

  function isRequestDue({ cached, failedAtMs }: LiveEntry, request: LiveRequest<unknown>): boolean {
    const nowMs = clock.getTimeMs();
    if (cached && isWithin(cached.fetchedAtMs, cached.ttlSec, nowMs)) return false;
    return (
      failedAtMs === null ||
      !isWithin(failedAtMs, Math.min(request.ttlSec, MAX_RETRY_DELAY_SEC), nowMs)
    );
  }

  async function updateEntry(request: LiveRequest<unknown>, signal: AbortSignal): Promise<void> {
    const { path } = request;
    const entry = entries.getState()[path] ?? (await readStoredEntry(request));
    if (signal.aborted) return;
    if (entry !== entries.getState()[path]) entries.setState({ [path]: entry });
    if (!isRequestDue(entry, request)) return;

    const reply = await skyApi.fetchLive(request, signal).catch(() => null);
    if (signal.aborted) return;
    const nowMs = clock.getTimeMs();
    if (!reply) {
      entries.setState({ [path]: { ...entry, failedAtMs: nowMs } });
      return;
    }

    const ttlSec = reply.isStale
      ? Math.min(request.ttlSec, MAX_STALE_REPLY_TTL_SEC)
      : request.ttlSec;
    entries.setState({
      [path]: { cached: { reply, fetchedAtMs: nowMs, ttlSec }, failedAtMs: null },
    });
    await saveLiveCacheRow(storage, {
      key: path,
      payload: reply,
      fetchedAtMs: nowMs,
      ttlSec,
    }).catch(ignoreCacheError);
  }

  async function load<Data>(request: LiveRequest<Data>): Promise<LiveData<Data>> {
    if (!useSettings.getState().liveOn) return { status: 'off' };

    const { path } = request;
    const { signal } = session;
    const update = pendingUpdates.get(path) ?? updateEntry(request, signal);
    pendingUpdates.set(path, update);
    await update;
    if (signal.aborted) return { status: 'off' };
    pendingUpdates.delete(path);

    const entry = entries.getState()[path];
    return toLiveData(entry, getLiveStatus(entry, clock.getTimeMs()));
  }

  function retry<Data>(request: LiveRequest<Data>): Promise<LiveData<Data>> {
    const entry = entries.getState()[request.path];
    if (entry) entries.setState({ [request.path]: { ...entry, failedAtMs: null } });
    return load(request);
  }

  return { entries, load, retry };
}

const guardsByStorage = new WeakMap<Storage, LiveGuard>();

/**
 * The one gate that every live request passes. Switching live off aborts its requests and erases
 * its cache. It needs no React; without the app's launch, call `loadSettings` first.
 */
export function getLiveGuard(storage: Storage, services: LiveServices): LiveGuard {
  const guard = guardsByStorage.get(storage) ?? createLiveGuard(storage, services);
  guardsByStorage.set(storage, guard);
  return guard;
}
