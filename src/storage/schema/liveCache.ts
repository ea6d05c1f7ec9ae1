import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const liveCache = sqliteTable('live_cache', {
  key: text().primaryKey(),
  payload: text({ mode: 'json' }).notNull(),
  fetchedAtMs: integer().notNull(),
  ttlSec: integer().notNull(),
});
