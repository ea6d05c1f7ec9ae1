import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const sightings = sqliteTable(
  'sightings',
  {
    id: text().primaryKey(),
    objectId: text().notNull(),
    timeMs: integer().notNull(),
    /** Null for an object with no photon figure, such as the Sun or a constellation. */
    photonsPerSecond: real(),
    townName: text().notNull(),
    timeZone: text().notNull(),
    /** See `getNightDate`. Stored so that a year is summarised without zone conversions. */
    nightDate: text().notNull(),
  },
  // The index covers the yearly summaries, which then read no table row.
  (table) => [index('sightings_night').on(table.nightDate, table.objectId, table.timeMs)],
);

export type Sighting = typeof sightings.$inferSelect;
