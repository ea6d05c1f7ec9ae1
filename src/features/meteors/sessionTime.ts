import { clamp, sumBy } from 'es-toolkit';

import type { TimeInterval } from '../../astronomy/twilight';
import { HOUR_MS, MINUTE_MS } from '../../astronomy/units';
import { MAX_ACTIVITY_GAP_MS } from '../../storage/meteorRecording';
import type { MeteorLog } from '../../storage/meteorRepository';
import { padTwoDigits } from '../../text/formatDateTime';

/** A count can be submitted once its watched time is longer than this. */
export const MIN_WATCHED_MS = 15 * MINUTE_MS;

/** How often a running clock is read. A session does not start on a whole second. */
export const CLOCK_STEP_MS = 250;

export function isPaused(log: MeteorLog): boolean {
  return log.breaks.some(({ endedAtMs }) => endedAtMs === null);
}

/** The session without its breaks. An open session runs until `nowMs`. */
export function listWatchedIntervals(log: MeteorLog, nowMs = log.lastActiveAtMs): TimeInterval[] {
  const sessionEndMs = log.endedAtMs ?? nowMs;
  const intervals: TimeInterval[] = [];
  let startMs = log.startedAtMs;
  for (const { startedAtMs, endedAtMs } of log.breaks) {
    intervals.push({ startMs, endMs: Math.min(startedAtMs, sessionEndMs) });
    startMs = Math.max(startMs, endedAtMs ?? Infinity);
  }
  intervals.push({ startMs, endMs: sessionEndMs });
  return intervals.filter((interval) => interval.endMs > interval.startMs);
}

/** The total length of the parts of `intervals` that lie inside `range`. */
export function sumOverlapMs(intervals: readonly TimeInterval[], range: TimeInterval): number {
  return sumBy(intervals, ({ startMs, endMs }) =>
    Math.max(0, Math.min(endMs, range.endMs) - Math.max(startMs, range.startMs)),
  );
}

/** The time watched up to `untilMs`, which defaults to the whole session. */
export function computeWatchedMs(log: MeteorLog, untilMs = log.lastActiveAtMs): number {
  return sumOverlapMs(listWatchedIntervals(log, untilMs), { startMs: -Infinity, endMs: untilMs });
}

/** The time watched in an open session. After a jump of the clock it waits for the next activity. */
export function computeLiveWatchedMs(log: MeteorLog, nowMs: number): number {
  const gapMs = nowMs - log.lastActiveAtMs;
  const isContinuous = gapMs >= 0 && gapMs <= MAX_ACTIVITY_GAP_MS;
  return computeWatchedMs(log, isContinuous ? nowMs : log.lastActiveAtMs);
}

/** The inverse of `computeWatchedMs`, limited to the session. */
export function findTimeAfterWatching(log: MeteorLog, watchedMs: number): number {
  let timeMs = log.startedAtMs;
  let remainingMs = watchedMs;
  for (const { startMs, endMs } of listWatchedIntervals(log)) {
    timeMs = clamp(startMs + remainingMs, startMs, endMs);
    remainingMs -= endMs - startMs;
    if (remainingMs <= 0) break;
  }
  return timeMs;
}

/** Steps over breaks, by a minute for each hour watched: 60 steps cross any session. */
export function stepMeteorTime(log: MeteorLog, timeMs: number, direction: 1 | -1): number {
  const stepMs = Math.ceil(computeWatchedMs(log) / HOUR_MS) * MINUTE_MS;
  return findTimeAfterWatching(log, computeWatchedMs(log, timeMs) + direction * stepMs);
}

/** Whole seconds until the displayed time passes `MIN_WATCHED_MS`: 1 at 15:00, and 0 from 15:01. */
export function computeMissingSeconds(watchedMs: number): number {
  return Math.max(0, MIN_WATCHED_MS / 1000 + 1 - Math.floor(watchedMs / 1000));
}

/** "4:37" or "1:05:09". */
export function formatStopwatch(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
