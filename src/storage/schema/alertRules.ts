import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const ALERT_KINDS = ['iss', 'aurora', 'meteor', 'nova'] as const;

export const alertRules = sqliteTable('alert_rules', {
  kind: text({ enum: ALERT_KINDS }).primaryKey(),
  isEnabled: integer({ mode: 'boolean' }).notNull(),
  lastCheckedAtMs: integer(),
  lastFiredAtMs: integer(),
});

export type AlertRule = typeof alertRules.$inferSelect;

export type AlertKind = (typeof ALERT_KINDS)[number];
