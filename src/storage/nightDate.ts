import { getUtcOffsetMs } from '../astronomy/timeZones';
import { HOUR_MS } from '../astronomy/units';

/** The local date, as YYYY-MM-DD, on which the night began. A night runs from noon to noon. */
export function getNightDate(timeMs: number, timeZone: string): string {
  const wallClockMs = timeMs + getUtcOffsetMs(timeMs, timeZone);
  return new Date(wallClockMs - 12 * HOUR_MS).toISOString().slice(0, 10);
}

export function getNightYear(nightDate: string): number {
  return Number(nightDate.slice(0, 4));
}
