import { eq, like, lt, sql } from 'drizzle-orm';

import { DAY_MS } from '../astronomy/units';

import { liveCache } from './schema/liveCache';
import type { Storage } from './storage';

/** How long a row outlives its TTL, to be shown with its "as of" time. */
const STALE_RETENTION_MS = 7 * DAY_MS;

export type LiveCacheRow = typeof liveCache.$inferSelect;

export async function findLiveCacheRow(
  storage: Storage,
  key: string,
): Promise<LiveCacheRow | undefined> {
  const [row] = await storage.read((queries) =>
    queries.select().from(liveCache).where(eq(liveCache.key, key)),
  );
  return row;
}

/** Replaces the rows of the same path whatever their query, so no trail of positions builds up. */
export async function saveLiveCacheRow(storage: Storage, row: LiveCacheRow): Promise<void> {
  const [path, query] = row.key.split('?');
  const isReplaced = query ? like(liveCache.key, `${path}?%`) : eq(liveCache.key, row.key);
  const expiryMs = sql`${liveCache.fetchedAtMs} + ${liveCache.ttlSec} * 1000`;
  await storage.write(async (queries) => {
    await queries.delete(liveCache).where(isReplaced);
    await queries.delete(liveCache).where(lt(expiryMs, row.fetchedAtMs - STALE_RETENTION_MS));
    await queries.insert(liveCache).values(row);
  });
}

export async function clearLiveCache(storage: Storage): Promise<void> {
  await storage.write((queries) => queries.delete(liveCache));
}
