import { and, eq, lte, sql } from 'drizzle-orm';

import type { Database } from '../database';
import { relayEntries, relayQueues } from '../schema/relay';

import type { UpstreamPolicy } from './upstreamClient';

export type RelayEntry = typeof relayEntries.$inferSelect;
type Lease = Pick<RelayEntry, 'leaseEndMs' | 'nextAttemptMs' | 'deleteAtMs'>;

export async function findEntry(database: Database, key: string): Promise<RelayEntry | undefined> {
  const [entry] = await database.select().from(relayEntries).where(eq(relayEntries.key, key));
  return entry;
}

/** Takes the lease on an entry that is due. Of concurrent callers, exactly one gets the entry. */
export async function leaseEntry(
  database: Database,
  key: string,
  lease: Lease,
  nowMs: number,
): Promise<RelayEntry | undefined> {
  const [entry] = await database
    .insert(relayEntries)
    .values({ key, ...lease })
    .onConflictDoUpdate({
      target: relayEntries.key,
      set: lease,
      setWhere: lte(relayEntries.nextAttemptMs, nowMs),
    })
    .returning();
  return entry;
}

export async function releaseEntry(
  database: Database,
  key: string,
  result: Pick<RelayEntry, 'nextAttemptMs'> & Partial<Pick<RelayEntry, 'snapshot' | 'expiresAtMs'>>,
): Promise<void> {
  await database
    .update(relayEntries)
    .set({ ...result, leaseEndMs: 0 })
    .where(eq(relayEntries.key, key));
}

export async function deleteDueEntries(database: Database, nowMs: number): Promise<void> {
  await database.delete(relayEntries).where(lte(relayEntries.deleteAtMs, nowMs));
}

/** Returns the instant at which the caller may fetch, or null if the queue is full or blocked. */
export async function reserveSlot(
  database: Database,
  { service, spacingMs, queueLimit }: UpstreamPolicy,
  nowMs: number,
): Promise<number | null> {
  const [queue] = await database
    .insert(relayQueues)
    .values({ service, nextSlotMs: nowMs + spacingMs })
    .onConflictDoUpdate({
      target: relayQueues.service,
      set: { nextSlotMs: sql`greatest(${relayQueues.nextSlotMs}, ${nowMs}) + ${spacingMs}` },
      setWhere: and(
        lte(relayQueues.nextSlotMs, nowMs + spacingMs * queueLimit),
        lte(relayQueues.blockedUntilMs, nowMs),
      ),
    })
    .returning();
  return queue ? queue.nextSlotMs - spacingMs : null;
}

export async function isServiceBlocked(
  database: Database,
  service: string,
  nowMs: number,
): Promise<boolean> {
  const [queue] = await database.select().from(relayQueues).where(eq(relayQueues.service, service));
  return queue !== undefined && queue.blockedUntilMs > nowMs;
}

export async function blockService(
  database: Database,
  service: string,
  untilMs: number,
): Promise<void> {
  const storableMs = Math.min(untilMs, Number.MAX_SAFE_INTEGER);
  await database
    .update(relayQueues)
    .set({ blockedUntilMs: sql`greatest(${relayQueues.blockedUntilMs}, ${storableMs})` })
    .where(eq(relayQueues.service, service));
}
