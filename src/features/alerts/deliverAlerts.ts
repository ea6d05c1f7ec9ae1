import { partition } from 'es-toolkit';

import { APP_URL_PREFIX } from '../../services/links';
import type { Notifications } from '../../services/notifications';
import {
  listFiredAlerts,
  replaceFiredAlerts,
  updateAlertRule,
} from '../../storage/alertRepository';
import type { AlertKind } from '../../storage/schema/alertRules';
import type { Storage } from '../../storage/storage';

import type { Alert } from './alertFinders';
import { createAlertChannel, isScheduledAhead, QUIET_PERIOD_MS } from './alertKinds';

interface Delivery {
  notifications: Notifications;
  storage: Storage;
  nowMs: number;
}

/** Makes the notifications of one kind match `alerts`, leaving out what has already fired. */
export async function deliverAlerts(
  kind: AlertKind,
  alerts: readonly Alert[],
  { notifications, storage, nowMs }: Delivery,
): Promise<void> {
  // An alert that was shown at once has a future time only if the clock was set back since.
  const [scheduledRecords, pastRecords] = partition(
    await listFiredAlerts(storage, kind),
    ({ firedAtMs }) => isScheduledAhead(kind) && firedAtMs > nowMs,
  );
  const recentRecords = pastRecords.filter(
    ({ firedAtMs }) => Math.abs(nowMs - firedAtMs) < QUIET_PERIOD_MS[kind],
  );
  const dueAlerts = alerts
    .map((alert) => ({
      ...alert,
      id: `alert-${kind}-${alert.timeMs}`,
      timeMs: Math.max(alert.timeMs, nowMs),
    }))
    .filter(({ timeMs }) =>
      recentRecords.every(({ firedAtMs }) => timeMs - firedAtMs >= QUIET_PERIOD_MS[kind]),
    );

  // Those that are still due are replaced by id below, so a failed write leaves them scheduled.
  for (const { eventKey } of scheduledRecords) {
    if (!dueAlerts.some(({ id }) => id === eventKey)) await notifications.cancel(eventKey);
  }
  // Recorded before they are sent, so that an interruption cannot make one fire twice.
  const dueRecords = dueAlerts.map(({ id, timeMs }) => ({ eventKey: id, kind, firedAtMs: timeMs }));
  await replaceFiredAlerts(storage, kind, [...recentRecords, ...dueRecords]);

  for (const { timeMs, path, ...content } of dueAlerts) {
    const notification = {
      ...content,
      channel: createAlertChannel(kind),
      url: APP_URL_PREFIX + path,
    };
    await (timeMs > nowMs
      ? notifications.schedule(notification, timeMs)
      : notifications.showNow(notification));
  }

  const firedTimes = [...pastRecords, ...dueRecords]
    .map(({ firedAtMs }) => firedAtMs)
    .filter((timeMs) => timeMs <= nowMs);
  if (firedTimes.length > 0)
    await updateAlertRule(storage, kind, { lastFiredAtMs: Math.max(...firedTimes) });
}
