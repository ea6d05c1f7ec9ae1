import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { deliveryColumns } from './columns';
import { posters } from './posters';

export const sharedSkies = sqliteTable('shared_skies', {
  id: text().primaryKey(),
  posterId: text()
    .notNull()
    .references(() => posters.id),
  recipientLabel: text().notNull(),
  recipientTownId: integer(),
  message: text().notNull(),
  ...deliveryColumns,
  createdAtMs: integer().notNull(),
});

export type SharedSky = typeof sharedSkies.$inferSelect;
