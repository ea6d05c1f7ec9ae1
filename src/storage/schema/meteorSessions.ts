import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { siteColumns } from './columns';

export const meteorSessions = sqliteTable('meteor_sessions', {
  id: text().primaryKey(),
  /** Null when only sporadic meteors are counted. */
  showerCode: text(),
  startedAtMs: integer().notNull(),
  endedAtMs: integer(),
  limitingMagnitude: real(),
  fieldRightAscensionDeg: real(),
  fieldDeclinationDeg: real(),
  obstructionFraction: real().notNull().default(0),
  ...siteColumns,
  isSubmitted: integer({ mode: 'boolean' }).notNull().default(false),
});

export type MeteorSession = typeof meteorSessions.$inferSelect;
