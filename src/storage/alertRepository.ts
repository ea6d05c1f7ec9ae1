import { eq } from 'drizzle-orm';

import { type AlertKind, type AlertRule, alertRules } from './schema/alertRules';
import { type FiredAlert, firedAlerts } from './schema/firedAlerts';
import type { Storage } from './storage';

export function listAlertRules(storage: Storage): Promise<AlertRule[]> {
  return storage.read((queries) => queries.select().from(alertRules));
}

export async function updateAlertRule(
  storage: Storage,
  kind: AlertKind,
  patch: Partial<Omit<AlertRule, 'kind'>>,
): Promise<void> {
  await storage.write((queries) =>
    queries
      .insert(alertRules)
      .values({ kind, isEnabled: false, ...patch })
      .onConflictDoUpdate({ target: alertRules.kind, set: patch }),
  );
}

/** Includes the scheduled alerts, whose `firedAtMs` is still to come. */
export function listFiredAlerts(storage: Storage, kind: AlertKind): Promise<FiredAlert[]> {
  return storage.read((queries) =>
    queries.select().from(firedAlerts).where(eq(firedAlerts.kind, kind)),
  );
}

export async function replaceFiredAlerts(
  storage: Storage,
  kind: AlertKind,
  alerts: FiredAlert[],
): Promise<void> {
  await storage.write(async (queries) => {
    await queries.delete(firedAlerts).where(eq(firedAlerts.kind, kind));
    if (alerts.length > 0) await queries.insert(firedAlerts).values(alerts).onConflictDoNothing();
  });
}
