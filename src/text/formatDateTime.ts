import { getLocalParts } from '../astronomy/timeZones';

import type { Language } from './language';

export const LOCALES: Record<Language, string> = { en: 'en-GB', tr: 'tr-TR' };

const DATE_STYLES = {
  /** 15 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 15 January */
  dayLongMonth: { day: 'numeric', month: 'long' },
  /** 15 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 15 January 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** Friday 15 January 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** Friday 15 January */
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Fri */
  weekday: { weekday: 'short' },
  /** January */
  month: { month: 'long' },
  /** Jan */
  shortMonth: { month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** The bundled zone rules give the local date; `Intl`, whose rules vary by phone, only words it. */
export function formatDate(
  timeMs: number,
  timeZone: string,
  language: Language,
  style: DateStyle = 'medium',
): string {
  const key = `${language} ${style}`;
  const dateFormat =
    dateFormats.get(key) ??
    new Intl.DateTimeFormat(LOCALES[language], { ...DATE_STYLES[style], timeZone: 'UTC' });
  dateFormats.set(key, dateFormat);
  const { year, month, day } = getLocalParts(timeMs, timeZone);
  return dateFormat.format(Date.UTC(year, month - 1, day, 12));
}

/** The 24-hour clock reading, such as 03:14. */
export function formatTime(timeMs: number, timeZone: string): string {
  const { hour, minute } = getLocalParts(timeMs, timeZone);
  return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
