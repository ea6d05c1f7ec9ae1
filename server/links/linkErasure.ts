import { and, eq, inArray, isNotNull, lte, type SQL } from 'drizzle-orm';

import { DAY_MS } from '../../src/astronomy/units';
import { type Database, type Queries, runTransaction } from '../database';
import { type LinkKind, links, posters } from '../schema/links';

import { hashText } from './hashes';
import { generateLinkId } from './linkAddresses';
import { deletePastUploadCounts } from './uploadLimits';

/** How long a key that was withdrawn before its upload arrived keeps refusing that upload. */
const UNUSED_KEY_LIFETIME_MS = DAY_MS;

/** Small enough that deleting the posters of one batch stays far below the query timeout. */
const ERASURE_BATCH_SIZE = 200;

/** Returns the number of links erased. */
async function eraseLinks(
  queries: Queries,
  condition: SQL | undefined,
  withdrawnAt?: Date,
): Promise<number> {
  const erasedLinks = await queries
    .update(links)
    .set({ content: null, requestHash: null, byteCount: 0, withdrawnAt })
    .where(and(isNotNull(links.content), condition))
    .returning({ id: links.id });
  const erasedIds = erasedLinks.map(({ id }) => id);
  await queries.delete(posters).where(inArray(posters.linkId, erasedIds));
  return erasedIds.length;
}

/** Erases the link that `idempotencyKey` created, or blocks its upload if that is still in flight. */
export async function withdrawLink(
  database: Database,
  kind: LinkKind,
  idempotencyKey: string,
  nowMs: number,
): Promise<void> {
  const keyHash = hashText(idempotencyKey);
  const withdrawnAt = new Date(nowMs);
  const expiresAt = new Date(nowMs + UNUSED_KEY_LIFETIME_MS);
  await runTransaction(database, async (queries) => {
    await queries
      .insert(links)
      .values({ id: generateLinkId(), kind, keyHash, expiresAt, withdrawnAt })
      .onConflictDoNothing();
    await eraseLinks(queries, and(eq(links.kind, kind), eq(links.keyHash, keyHash)), withdrawnAt);
  });
}

/** Erases a link for the operator. Returns false if `id` has no stored content. */
export function removeLink(database: Database, id: string, nowMs: number): Promise<boolean> {
  return runTransaction(
    database,
    async (queries) => (await eraseLinks(queries, eq(links.id, id), new Date(nowMs))) > 0,
  );
}

/** Erases expired content, and deletes withdrawn rows past their expiry and earlier days' quotas. */
export async function eraseExpiredData(database: Database, nowMs: number): Promise<void> {
  const isExpired = lte(links.expiresAt, new Date(nowMs));
  const nextBatch = database
    .select({ id: links.id })
    .from(links)
    .where(and(isNotNull(links.content), isExpired))
    .limit(ERASURE_BATCH_SIZE);
  let erasedCount: number;
  do {
    erasedCount = await runTransaction(database, (queries) =>
      eraseLinks(queries, inArray(links.id, nextBatch)),
    );
  } while (erasedCount === ERASURE_BATCH_SIZE);

  await database.delete(links).where(and(isNotNull(links.withdrawnAt), isExpired));
  await deletePastUploadCounts(database, nowMs);
}
