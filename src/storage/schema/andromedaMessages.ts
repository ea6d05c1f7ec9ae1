import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const andromedaMessages = sqliteTable('andromeda_messages', {
  id: text().primaryKey(),
  text: text().notNull(),
  sentAtMs: integer().notNull(),
});

export type AndromedaMessage = typeof andromedaMessages.$inferSelect;
