import { sql } from 'drizzle-orm';
import {
  customType,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
} from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/**
 * One row per shared sky or moment. Withdrawal and expiry set `content` and `requestHash` to null
 * and keep the row, so that the link and its idempotency key answer 410 afterwards.
 */
export const links = pgTable(
  'links',
  {
    id: text('id').primaryKey(),
    kind: text('kind', { enum: ['sky', 'moment'] }).notNull(),
    keyHash: text('key_hash').notNull(),
    requestHash: text('request_hash'),
    content: jsonb('content'),
    byteCount: integer('byte_count').notNull().default(0),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
    withdrawnAt: timestamp('withdrawn_at', { withTimezone: true }),
  },
  (table) => [
    unique('links_kind_key_hash').on(table.kind, table.keyHash),
    index('links_unerased_expires_at')
      .on(table.expiresAt)
      .where(sql`${table.content} is not null`),
  ],
);

export const posters = pgTable('posters', {
  linkId: text('link_id')
    .primaryKey()
    .references(() => links.id, { onDelete: 'cascade' }),
  jpeg: bytea('jpeg').notNull(),
});

/** Links created per client and UTC day. Rows of earlier days are deleted. */
export const uploadCounts = pgTable(
  'upload_counts',
  {
    day: date('day').notNull(),
    clientHash: text('client_hash').notNull(),
    count: integer('count').notNull(),
  },
  (table) => [primaryKey({ columns: [table.day, table.clientHash] })],
);

export type LinkKind = (typeof links.$inferSelect)['kind'];
