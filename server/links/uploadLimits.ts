import { isNotNull, lt, sql, sum } from 'drizzle-orm';

import { ADVISORY_LOCKS, type Queries } from '../database';
import { HttpError } from '../errors';
import { links, uploadCounts } from '../schema/links';

import { hashText } from './hashes';

function formatUtcDay(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 10);
}

/** Counts one upload. Throwing rolls the count back with the caller's transaction. */
export async function consumeUploadQuota(
  queries: Queries,
  clientAddress: string,
  dailyQuota: number,
  nowMs: number,
): Promise<void> {
  const day = formatUtcDay(nowMs);
  const [row] = await queries
    .insert(uploadCounts)
    .values({ day, clientHash: hashText(`${day} ${clientAddress}`), count: 1 })
    .onConflictDoUpdate({
      target: [uploadCounts.day, uploadCounts.clientHash],
      set: { count: sql`${uploadCounts.count} + 1` },
      setWhere: lt(uploadCounts.count, dailyQuota),
    })
    .returning();
  if (!row) {
    throw new HttpError(
      429,
      'quota_exceeded',
      `The quota of ${dailyQuota} uploads per UTC day is used up.`,
    );
  }
}

/** Call after inserting a link. The lock, held until commit, makes concurrent uploads count each other. */
export async function assertWithinStorageCap(
  queries: Queries,
  storageCapBytes: number,
): Promise<void> {
  await queries.execute(sql`select pg_advisory_xact_lock(${ADVISORY_LOCKS.linkCreation})`);
  const [row] = await queries
    .select({ byteCount: sum(links.byteCount) })
    .from(links)
    .where(isNotNull(links.content));
  if (Number(row?.byteCount) > storageCapBytes) {
    throw new HttpError(503, 'storage_full', 'The server has reached its storage cap.');
  }
}

export async function deletePastUploadCounts(queries: Queries, nowMs: number): Promise<void> {
  await queries.delete(uploadCounts).where(lt(uploadCounts.day, formatUtcDay(nowMs)));
}
