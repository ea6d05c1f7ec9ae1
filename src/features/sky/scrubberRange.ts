import { clamp } from 'es-toolkit';

import { MAXIMUM_YEAR, MINIMUM_YEAR } from '../../astronomy/supportedYears';
import { getLocalParts, resolveLocalTime } from '../../astronomy/timeZones';
import type { TimeInterval } from '../../astronomy/twilight';

/** From the local noon before `timeMs` to the next, so that the night is in the middle. */
export function findScrubberRange(timeMs: number, timeZone: string): TimeInterval {
  const { year, month, day, hour } = getLocalParts(timeMs, timeZone);
  const startDay = hour < 12 ? day - 1 : day;
  const findNoon = (noonDay: number) =>
    resolveLocalTime({ year, month, day: noonDay, hour: 12, minute: 0 }, timeZone).timeMs;
  return { startMs: findNoon(startDay), endMs: findNoon(startDay + 1) };
}

/** The same clock time `dayCount` days later, across changes of daylight saving. */
export function addLocalDays(timeMs: number, dayCount: number, timeZone: string): number {
  const parts = getLocalParts(timeMs, timeZone);
  return resolveLocalTime({ ...parts, day: parts.day + dayCount }, timeZone).timeMs;
}

export function clampToSupportedYears(timeMs: number, timeZone: string): number {
  const first = { year: MINIMUM_YEAR, month: 1, day: 1, hour: 0, minute: 0 };
  const last = { year: MAXIMUM_YEAR, month: 12, day: 31, hour: 23, minute: 59 };
  return clamp(
    timeMs,
    resolveLocalTime(first, timeZone).timeMs,
    resolveLocalTime(last, timeZone).timeMs,
  );
}
