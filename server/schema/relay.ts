import { bigint, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

const createInstantColumn = (name: string) => bigint(name, { mode: 'number' });

/** The last valid reply for each upstream request, and who may refresh it when. */
export const relayEntries = pgTable(
  'relay_entries',
  {
    key: text('key').primaryKey(),
    /** Null until the first valid reply. */
    snapshot: jsonb('snapshot'),
    expiresAtMs: createInstantColumn('expires_at_ms').notNull().default(0),
    /** While this lies ahead, one instance is refreshing the entry and the others wait for it. */
    leaseEndMs: createInstantColumn('lease_end_ms').notNull(),
    nextAttemptMs: createInstantColumn('next_attempt_ms').notNull(),
    /** Null for entries whose key does not come from a client. */
    deleteAtMs: createInstantColumn('delete_at_ms'),
  },
  (table) => [index('relay_entries_delete_at_ms').on(table.deleteAtMs)],
);

/** The request queue of each upstream service, shared by all instances. */
export const relayQueues = pgTable('relay_queues', {
  service: text('service').primaryKey(),
  nextSlotMs: createInstantColumn('next_slot_ms').notNull(),
  blockedUntilMs: createInstantColumn('blocked_until_ms').notNull().default(0),
});
