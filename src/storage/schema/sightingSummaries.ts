import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// Derived from `sightings` whenever it changes, so that a year opens without scanning it.

export const sightingNights = sqliteTable('sighting_nights', {
  nightDate: text().primaryKey(),
  firstTimeMs: integer().notNull(),
  lastTimeMs: integer().notNull(),
});

export const sightedObjects = sqliteTable(
  'sighted_objects',
  {
    year: integer().notNull(),
    objectId: text().notNull(),
    nightCount: integer().notNull(),
    firstNightDate: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.year, table.objectId] })],
);

export type SightingNight = typeof sightingNights.$inferSelect;
export type SightedObject = typeof sightedObjects.$inferSelect;
