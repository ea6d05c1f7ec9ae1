import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { LANGUAGES } from '../../text/language';

import { deliveryColumns } from './columns';
import { people } from './people';

/** The person's label and town are copied, so that editing the person cannot change a retry. */
export const sharedMoments = sqliteTable('shared_moments', {
  id: text().primaryKey(),
  personId: text()
    .notNull()
    .references(() => people.id, { onDelete: 'cascade' }),
  startsAtMs: integer().notNull(),
  /** The town of this phone's user. */
  townId: integer().notNull(),
  personLabel: text().notNull(),
  personTownId: integer().notNull(),
  language: text({ enum: LANGUAGES }).notNull(),
  /** Imported from the other person's link. */
  isReceived: integer({ mode: 'boolean' }).notNull(),
  objectId: text(),
  senderName: text(),
  ...deliveryColumns,
  createdAtMs: integer().notNull(),
});

export type SharedMoment = typeof sharedMoments.$inferSelect;
