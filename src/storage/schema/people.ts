import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { siteColumns } from './columns';

export const people = sqliteTable('people', {
  id: text().primaryKey(),
  label: text().notNull(),
  ...siteColumns,
  createdAtMs: integer().notNull(),
});

export type Person = typeof people.$inferSelect;
