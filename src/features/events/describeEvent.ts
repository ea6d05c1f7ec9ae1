import type { TFunction } from 'i18next';

import { isEclipseEvent } from '../../astronomy/events/localEvents';
import type { SkyEvent } from '../../astronomy/events/skyEvent';
import { countLocalDays } from '../../astronomy/timeZones';
import type { GlobalEclipse } from '../../catalog/globalEvents';
import { getSkyObject } from '../../catalog/objects';
import type { Language } from '../../text/language';

const MAX_COUNTDOWN_DAYS = 365;
const DAYS_PER_MONTH = 30.44;

/** A planet in the eastern half of the sky at its best is a morning planet. */
function getTwilightName({ viewing }: SkyEvent): 'morning' | 'evening' {
  return viewing.azimuthDeg < 180 ? 'morning' : 'evening';
}

export function describeGlobalEclipse({ kind, eclipseKind }: GlobalEclipse, t: TFunction): string {
  return t(`events.title.${kind}`, { kind: t(`events.eclipseKind.${eclipseKind}`) });
}

export function describeEventTitle(event: SkyEvent, t: TFunction, language: Language): string {
  const getName = (objectId?: string) => objectId && getSkyObject(objectId)?.name[language];
  if (isEclipseEvent(event))
    return describeGlobalEclipse({ ...event, eclipseKind: event.visibleKind }, t);
  if (event.kind === 'shower') return t('events.title.shower', { name: getName(event.showerId) });
  const names = { name: getName(event.planetIds[0]), otherName: getName(event.planetIds[1]) };
  return t(
    `events.title.${event.kind === 'elongation' ? getTwilightName(event) : event.kind}`,
    names,
  );
}

/** "today", "in 199 days" or "in 41 months", by the local calendar. */
export function describeCountdown(
  timeMs: number,
  nowMs: number,
  timeZone: string,
  t: TFunction,
): string {
  const dayCount = countLocalDays(nowMs, timeMs, timeZone);
  if (dayCount <= 0) return t('events.countdown.today');
  if (dayCount === 1) return t('events.countdown.tomorrow');
  return dayCount <= MAX_COUNTDOWN_DAYS
    ? t('events.countdown.days', { amount: dayCount })
    : t('events.countdown.months', { amount: Math.round(dayCount / DAYS_PER_MONTH) });
}
