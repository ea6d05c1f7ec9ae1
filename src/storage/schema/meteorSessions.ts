import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { siteColumns } from './columns';

export const meteorSessions = sqliteTable('meteor_sessions', {
  id: text().primaryKey(),
  /** Null when only sporadic meteors are counted. */
  showerCode: text(),
  startedAtMs: integer().notNull(),
  endedAtMs: integer(),
  /** When the counter was last known to be on screen. An interruption starts here. */
  lastActiveAtMs: integer().notNull(),
  limitingMagnitude: real(),
  /** The centre of the observer's field of view. */
  fieldAzimuthDeg: real().notNull().default(0),
  fieldAltitudeDeg: real().notNull().default(90),
  obstructionFraction: real().notNull().default(0),
  ...siteColumns,
  /** Set by an export, and cleared by a correction. */
  isSubmitted: integer({ mode: 'boolean' }).notNull().default(false),
});

export type MeteorSession = typeof meteorSessions.$inferSelect;
