import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const sightings = sqliteTable(
  'sightings',
  {
    id: text().primaryKey(),
    objectId: text().notNull(),
    timeMs: integer().notNull(),
    /** Null for an object with no photon figure, such as the Sun or a constellation. */
    photonsPerSecond: real(),
    /** The local date on which the night began, as YYYY-MM-DD. A night runs from noon to noon. */
    nightDate: text().notNull(),
  },
  (table) => [
    index('sightings_time').on(table.timeMs),
    index('sightings_night').on(table.nightDate),
    index('sightings_object').on(table.objectId, table.nightDate),
  ],
);

export type Sighting = typeof sightings.$inferSelect;
