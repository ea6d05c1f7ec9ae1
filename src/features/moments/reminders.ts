import { getMomentPhase } from '../../astronomy/momentCountdown';
import { computeObjectPosition } from '../../astronomy/objectPosition';
import type { Site } from '../../astronomy/observer';
import { MINUTE_MS } from '../../astronomy/units';
import { getSkyObject } from '../../catalog/objects';
import { i18n } from '../../i18n';
import { APP_URL_PREFIX } from '../../services/links';
import type {
  LocalNotification,
  NotificationChannel,
  Notifications,
} from '../../services/notifications';
import type { SharedMomentWithPerson } from '../../storage/sharedMomentRepository';
import { describeWhereToLook } from '../../text/describeDirection';
import { formatTime } from '../../text/formatDateTime';
import type { Language } from '../../text/language';

const ID_PREFIX = 'moment-';
const REMINDER_LEADS_MS = { soonTitle: 10 * MINUTE_MS, nowTitle: 0 };

/** Leaves most of iOS's 64 pending notifications to the alerts. Later moments enter at a later sync. */
const MAX_REMINDED_MOMENT_COUNT = 5;

interface Reminder extends LocalNotification {
  timeMs: number;
}

export function createReminderChannel(): NotificationChannel {
  return { id: 'moments', name: i18n.t('moments.reminder.channel') };
}

/** A draft or failed moment has no link, so the other person cannot know of it. */
export function isReminded({ deliveryState }: SharedMomentWithPerson): boolean {
  return deliveryState === 'pending' || deliveryState === 'sent';
}

function createReminders(
  moment: SharedMomentWithPerson,
  site: Site,
  language: Language,
): Reminder[] {
  const object = getSkyObject(moment.objectId ?? '');
  const position = object && computeObjectPosition(object, moment.startsAtMs, site);
  const body =
    object && position?.isUp
      ? i18n.t('moments.reminder.objectBody', {
          object: object.name[language],
          direction: describeWhereToLook(position, language),
        })
      : i18n.t('moments.reminder.plainBody');

  return (['soonTitle', 'nowTitle'] as const).map((titleKey) => ({
    id: `${ID_PREFIX}${moment.id}-${REMINDER_LEADS_MS[titleKey]}`,
    channel: createReminderChannel(),
    title: i18n.t(`moments.reminder.${titleKey}`, {
      name: moment.person.label,
      time: formatTime(moment.startsAtMs, site.timeZone),
    }),
    body,
    url: `${APP_URL_PREFIX}moment/${moment.id}`,
    timeMs: moment.startsAtMs - REMINDER_LEADS_MS[titleKey],
  }));
}

/** Makes the scheduled reminders match `moments`, which are earliest first. */
export async function syncReminders(
  notifications: Notifications,
  moments: readonly SharedMomentWithPerson[],
  { site, language, nowMs }: { site: Site; language: Language; nowMs: number },
): Promise<void> {
  const reminders = moments
    .filter((moment) => isReminded(moment) && getMomentPhase(moment.startsAtMs, nowMs) !== 'done')
    .slice(0, MAX_REMINDED_MOMENT_COUNT)
    .flatMap((moment) => createReminders(moment, site, language));

  // A reminder that is due but still listed is being delivered late by Android, so it is not cancelled.
  for (const id of await notifications.listScheduledIds()) {
    if (id.startsWith(ID_PREFIX) && !reminders.some((reminder) => reminder.id === id))
      await notifications.cancel(id);
  }
  for (const { timeMs, ...notification } of reminders) {
    if (timeMs > nowMs) await notifications.schedule(notification, timeMs);
  }
}
