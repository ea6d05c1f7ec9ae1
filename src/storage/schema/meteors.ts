import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { meteorSessions } from './meteorSessions';

export const meteors = sqliteTable(
  'meteors',
  {
    id: text().primaryKey(),
    sessionId: text()
      .notNull()
      .references(() => meteorSessions.id, { onDelete: 'cascade' }),
    timeMs: integer().notNull(),
    isSporadic: integer({ mode: 'boolean' }).notNull(),
    magnitude: integer(),
  },
  (table) => [index('meteors_session').on(table.sessionId), index('meteors_time').on(table.timeMs)],
);

export type Meteor = typeof meteors.$inferSelect;
