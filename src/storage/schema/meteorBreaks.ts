import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { meteorSessions } from './meteorSessions';

export const meteorBreaks = sqliteTable('meteor_breaks', {
  id: text().primaryKey(),
  sessionId: text()
    .notNull()
    .references(() => meteorSessions.id, { onDelete: 'cascade' }),
  startedAtMs: integer().notNull(),
  endedAtMs: integer(),
});

export type MeteorBreak = typeof meteorBreaks.$inferSelect;
