import { and, eq, type SQL } from 'drizzle-orm';

import type { deliveryColumns } from './schema/columns';
import { type PendingWithdrawal, pendingWithdrawals } from './schema/pendingWithdrawals';
import { sharedMoments } from './schema/sharedMoments';
import { sharedSkies, type SharedSky } from './schema/sharedSkies';
import type { Queries, Storage } from './storage';

const TABLES = { sky: sharedSkies, moment: sharedMoments };

export type DeliveryKind = keyof typeof TABLES;

/** The delivery columns of a shared sky or moment. */
export type Delivery = Pick<SharedSky, keyof typeof deliveryColumns>;

export type DeliveryState = Delivery['deliveryState'];

export interface DeliveryReference {
  kind: DeliveryKind;
  id: string;
}

export const DRAFT_DELIVERY: Delivery = {
  deliveryState: 'draft',
  idempotencyKey: null,
  failureCode: null,
  remoteId: null,
  link: null,
  sentAtMs: null,
  sharedAtMs: null,
  expiresAtMs: null,
};

/** The stored state, or `expired` once the link's lifetime has passed. */
export function getDeliveryState(
  { deliveryState, expiresAtMs }: Delivery,
  nowMs: number,
): DeliveryState {
  return expiresAtMs !== null && expiresAtMs <= nowMs ? 'expired' : deliveryState;
}

/**
 * Marks a draft or failed record as pending. It keeps its idempotency key, so that a retry cannot
 * create a second link; `unusedKey` is taken if it has none or the server has retired it.
 */
export async function queueDelivery(
  storage: Storage,
  { kind, id }: DeliveryReference,
  unusedKey: string,
): Promise<void> {
  const table = TABLES[kind];
  await storage.write(async (queries) => {
    const record = await queries.select().from(table).where(eq(table.id, id)).get();
    if (record?.deliveryState !== 'draft' && record?.deliveryState !== 'failed') return;
    const isKeyRetired = record.failureCode === 'withdrawn' || record.failureCode === 'expired';
    const idempotencyKey = isKeyRetired ? unusedKey : (record.idempotencyKey ?? unusedKey);
    await queries
      .update(table)
      .set({ deliveryState: 'pending', idempotencyKey, failureCode: null })
      .where(eq(table.id, id));
  });
}

/** Skies first, each kind oldest first. */
export function listPendingDeliveries(storage: Storage): Promise<DeliveryReference[]> {
  return storage.read(async (queries) => {
    const references: DeliveryReference[] = [];
    for (const kind of ['sky', 'moment'] as const) {
      const table = TABLES[kind];
      const rows = await queries
        .select({ id: table.id })
        .from(table)
        .where(eq(table.deliveryState, 'pending'))
        .orderBy(table.createdAtMs);
      references.push(...rows.map(({ id }) => ({ kind, id })));
    }
    return references;
  });
}

/** Stores an attempt's outcome, unless the record was deleted or changed during the attempt. */
export async function recordAttempt(
  storage: Storage,
  kind: DeliveryKind,
  idempotencyKey: string,
  outcome: Partial<Delivery>,
): Promise<void> {
  const table = TABLES[kind];
  await storage.write((queries) =>
    queries
      .update(table)
      .set(outcome)
      .where(and(eq(table.idempotencyKey, idempotencyKey), eq(table.deliveryState, 'pending'))),
  );
}

export async function markLinkShared(
  storage: Storage,
  { kind, id }: DeliveryReference,
  sharedAtMs: number,
): Promise<void> {
  const table = TABLES[kind];
  await storage.write((queries) =>
    queries.update(table).set({ sharedAtMs }).where(eq(table.id, id)),
  );
}

/**
 * Deletes the matching records and queues the withdrawal of every link that they may have created.
 * That includes pending ones, whose upload may have succeeded without a reply.
 */
export async function deleteDeliveries(
  queries: Queries,
  kind: DeliveryKind,
  condition: SQL,
): Promise<void> {
  const table = TABLES[kind];
  const records = await queries
    .delete(table)
    .where(condition)
    .returning({ idempotencyKey: table.idempotencyKey });
  for (const { idempotencyKey } of records) {
    if (idempotencyKey)
      await queries
        .insert(pendingWithdrawals)
        .values({ idempotencyKey, kind })
        .onConflictDoNothing();
  }
}

export function deleteDelivery(storage: Storage, { kind, id }: DeliveryReference): Promise<void> {
  return storage.write((queries) => deleteDeliveries(queries, kind, eq(TABLES[kind].id, id)));
}

export function listPendingWithdrawals(storage: Storage): Promise<PendingWithdrawal[]> {
  return storage.read((queries) => queries.select().from(pendingWithdrawals));
}

export async function completeWithdrawal(storage: Storage, idempotencyKey: string): Promise<void> {
  await storage.write((queries) =>
    queries.delete(pendingWithdrawals).where(eq(pendingWithdrawals.idempotencyKey, idempotencyKey)),
  );
}

export async function findDelivery(
  storage: Storage,
  { kind, id }: DeliveryReference,
): Promise<Delivery | null> {
  const table = TABLES[kind];
  const record = await storage.read((queries) =>
    queries.select().from(table).where(eq(table.id, id)).get(),
  );
  return record ?? null;
}
