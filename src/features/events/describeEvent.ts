import type { TFunction } from 'i18next';

import { isEclipseEvent } from '../../astronomy/events/localEvents';
import type { SkyEvent } from '../../astronomy/events/skyEvent';
import { countLocalDays } from '../../astronomy/timeZones';
import type { GlobalEvent } from '../../catalog/globalEvents';
import { getSkyObject } from '../../catalog/objects';
import type { Language } from '../../text/language';

const MAX_COUNTDOWN_DAYS = 365;
const DAYS_PER_MONTH = 30.44;

function getName(objectId: string | undefined, language: Language): string | undefined {
  return objectId && getSkyObject(objectId)?.name[language];
}

/** The title of an event without regard to an observer. */
export function describeGlobalEvent(event: GlobalEvent, t: TFunction, language: Language): string {
  switch (event.kind) {
    case 'solarEclipse':
    case 'lunarEclipse':
      return t(`events.title.${event.kind}`, {
        kind: t(`events.eclipseKind.${event.eclipseKind}`),
      });
    case 'shower':
      return t('events.title.shower', { name: getName(event.showerId, language) });
    default:
      return t(`events.title.${event.kind}`, {
        name: getName(event.planetIds[0], language),
        otherName: getName(event.planetIds[1], language),
      });
  }
}

/** The title of an event as its observer sees it. */
export function describeEventTitle(event: SkyEvent, t: TFunction, language: Language): string {
  if (isEclipseEvent(event))
    return describeGlobalEvent({ ...event, eclipseKind: event.visibleKind }, t, language);
  if (event.kind !== 'elongation') return describeGlobalEvent(event, t, language);
  const isInEast = event.viewing.azimuthDeg < 180;
  return t(isInEast ? 'events.title.morning' : 'events.title.evening', {
    name: getName(event.planetIds[0], language),
  });
}

/** "already over", "today", "in 199 days" or "in 41 months", by the local calendar. */
export function describeCountdown(
  timeMs: number,
  nowMs: number,
  timeZone: string,
  t: TFunction,
): string {
  const dayCount = countLocalDays(nowMs, timeMs, timeZone);
  if (dayCount < 0) return t('events.countdown.past');
  if (dayCount === 0) return t('events.countdown.today');
  if (dayCount === 1) return t('events.countdown.tomorrow');
  return dayCount <= MAX_COUNTDOWN_DAYS
    ? t('events.countdown.days', { amount: dayCount })
    : t('events.countdown.months', { amount: Math.round(dayCount / DAYS_PER_MONTH) });
}
