import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { LANGUAGES } from '../../text/language';

import { savedNights } from './savedNights';

/** A poster holds no coordinates: its sky is computed from the centre of its town. */
export const posters = sqliteTable(
  'posters',
  {
    id: text().primaryKey(),
    /** Null for an all-sky poster. */
    objectId: text(),
    savedNightId: text().references(() => savedNights.id, { onDelete: 'set null' }),
    title: text().notNull(),
    factId: text().notNull(),
    userName: text(),
    showAppMention: integer({ mode: 'boolean' }).notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    timeMs: integer().notNull(),
    isTimeKnown: integer({ mode: 'boolean' }).notNull().default(true),
    timeZone: text().notNull(),
    townId: integer().notNull(),
    townName: text().notNull(),
    /** The centre of the view; the zenith for an all-sky poster. */
    azimuthDeg: real().notNull(),
    altitudeDeg: real().notNull(),
    /** A 1080 × 1920 JPEG, relative to the document directory. */
    imagePath: text().notNull(),
    createdAtMs: integer().notNull(),
  },
  (table) => [index('posters_created_at').on(table.createdAtMs)],
);

export type Poster = typeof posters.$inferSelect;
