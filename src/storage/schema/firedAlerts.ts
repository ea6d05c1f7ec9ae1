import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { ALERT_KINDS } from './alertRules';

/** One row per event that was announced, so that each event fires once. */
export const firedAlerts = sqliteTable('fired_alerts', {
  eventKey: text().primaryKey(),
  kind: text({ enum: ALERT_KINDS }).notNull(),
  firedAtMs: integer().notNull(),
});

export type FiredAlert = typeof firedAlerts.$inferSelect;
