import type momentTimezone from 'moment-timezone';

import { DAY_MS, MINUTE_MS } from './units';

/** A wall-clock reading. `month` is 1 to 12. */
export interface LocalDateTime {
  year: number;
  month: number;
  day: number;
  hour: number;
  minute: number;
  second?: number;
}

export interface LocalParts extends Required<LocalDateTime> {
  /** 0 is Sunday. */
  weekday: number;
  /** Local time minus UTC. */
  offsetMs: number;
}

/**
 * `timeMs` uses the offset before a transition: the earlier instant of an overlap, or a gap's
 * reading moved forward. `alternativeTimeMs` uses the offset after it.
 */
export type ResolvedLocalTime =
  | { kind: 'unique'; timeMs: number }
  | { kind: 'gap' | 'overlap'; timeMs: number; alternativeTimeMs: number };

/** Which of its two instants a reading means when the clocks went back over it. */
export type Occurrence = 'first' | 'second';

function findZone(timeZone: string): momentTimezone.MomentZone | null {
  // Required on first use: evaluating the zone rules takes about 33 ms on Hermes.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const moment: typeof momentTimezone = require('moment-timezone');
  return moment.tz.zone(timeZone);
}

export function isKnownTimeZone(timeZone: string): boolean {
  return findZone(timeZone) !== null;
}

/** Local time minus UTC. It has a seconds part in the era of local mean time. */
export function getUtcOffsetMs(timeMs: number, timeZone: string): number {
  const zone = findZone(timeZone);
  if (!zone) throw new RangeError(`timeZone must be an IANA zone name, received "${timeZone}"`);
  if (!Number.isFinite(timeMs)) throw new RangeError(`timeMs must be finite, received ${timeMs}`);
  return 0 - Math.round(zone.utcOffset(timeMs) * MINUTE_MS);
}

export function getLocalParts(timeMs: number, timeZone: string): LocalParts {
  const offsetMs = getUtcOffsetMs(timeMs, timeZone);
  const wallClock = new Date(timeMs + offsetMs);
  return {
    year: wallClock.getUTCFullYear(),
    month: wallClock.getUTCMonth() + 1,
    day: wallClock.getUTCDate(),
    hour: wallClock.getUTCHours(),
    minute: wallClock.getUTCMinutes(),
    second: wallClock.getUTCSeconds(),
    weekday: wallClock.getUTCDay(),
    offsetMs,
  };
}

/** The count of local midnights from `fromMs` to `toMs`: 1 for tomorrow, -1 for yesterday. */
export function countLocalDays(fromMs: number, toMs: number, timeZone: string): number {
  const getDayIndex = (timeMs: number) =>
    Math.floor((timeMs + getUtcOffsetMs(timeMs, timeZone)) / DAY_MS);
  return getDayIndex(toMs) - getDayIndex(fromMs);
}

/** Converts a wall-clock reading to an instant. Fields out of range carry over, as in `Date.UTC`. */
export function resolveLocalTime(local: LocalDateTime, timeZone: string): ResolvedLocalTime {
  const { year, month, day, hour, minute, second = 0 } = local;
  const wallClockMs = Date.UTC(year, month - 1, day, hour, minute, second);
  const timeMs = wallClockMs - getUtcOffsetMs(wallClockMs - DAY_MS, timeZone);
  const alternativeTimeMs = wallClockMs - getUtcOffsetMs(wallClockMs + DAY_MS, timeZone);
  const [firstMatchMs, secondMatchMs] = [timeMs, alternativeTimeMs].filter(
    (candidateMs) => candidateMs + getUtcOffsetMs(candidateMs, timeZone) === wallClockMs,
  );
  if (firstMatchMs === undefined) return { kind: 'gap', timeMs, alternativeTimeMs };
  if (secondMatchMs === undefined || secondMatchMs === firstMatchMs) {
    return { kind: 'unique', timeMs: firstMatchMs };
  }
  return { kind: 'overlap', timeMs, alternativeTimeMs };
}
