import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { deliveryColumns } from './columns';
import { people } from './people';

export const sharedMoments = sqliteTable('shared_moments', {
  id: text().primaryKey(),
  personId: text()
    .notNull()
    .references(() => people.id, { onDelete: 'cascade' }),
  startsAtMs: integer().notNull(),
  townId: integer().notNull(),
  objectId: text(),
  senderName: text(),
  ...deliveryColumns,
  createdAtMs: integer().notNull(),
});

export type SharedMoment = typeof sharedMoments.$inferSelect;
