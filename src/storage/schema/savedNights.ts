import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { siteColumns } from './columns';

export const OCCASIONS = ['birth', 'wedding', 'goodbye', 'other'] as const;

export type Occasion = (typeof OCCASIONS)[number];

export const savedNights = sqliteTable(
  'saved_nights',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    occasion: text({ enum: OCCASIONS }).notNull(),
    timeMs: integer().notNull(),
    /** False when only the date is known; `timeMs` is then 22:00 local time. */
    isTimeKnown: integer({ mode: 'boolean' }).notNull(),
    ...siteColumns,
    createdAtMs: integer().notNull(),
  },
  (table) => [index('saved_nights_created_at').on(table.createdAtMs, table.id)],
);

export type SavedNight = typeof savedNights.$inferSelect;
