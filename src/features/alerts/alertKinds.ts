import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../astronomy/units';
import { i18n } from '../../i18n';
import type { NotificationChannel } from '../../services/notifications';
import type { AlertKind } from '../../storage/schema/alertRules';

/**
 * Two alerts of one kind within its quiet period are about the same event: a pass whose time moved
 * with new elements, one night's aurora, one shower's peak or one eruption.
 */
export const QUIET_PERIOD_MS: Record<AlertKind, number> = {
  iss: 45 * MINUTE_MS,
  aurora: 18 * HOUR_MS,
  meteor: 36 * HOUR_MS,
  nova: 180 * DAY_MS,
};

/** The other kinds are shown as soon as they are found. */
export function isScheduledAhead(kind: AlertKind): boolean {
  return kind === 'iss' || kind === 'meteor';
}

export function needsLiveData(kind: AlertKind): boolean {
  return kind !== 'meteor';
}

export function createAlertChannel(kind: AlertKind): NotificationChannel {
  return { id: `alerts-${kind}`, name: i18n.t(`alerts.kinds.${kind}.title`) };
}
