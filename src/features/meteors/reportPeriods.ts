import { clamp, last, range } from 'es-toolkit';

import type { TimeInterval } from '../../astronomy/twilight';
import { HOUR_MS, MINUTE_MS } from '../../astronomy/units';
import type { MeteorLog } from '../../storage/meteorRepository';
import type { Meteor } from '../../storage/schema/meteors';

import { listWatchedIntervals, sumOverlapMs } from './sessionTime';
import { groupMeteors } from './showers';

// The IMO asks for periods of an hour or more on an ordinary night, and at a peak for about
// 15 minutes with at most 10 shower meteors.
const ORDINARY_PERIOD_MS = HOUR_MS;
const SHORTEST_PERIOD_MS = 15 * MINUTE_MS;
const SHOWER_METEORS_PER_PERIOD = 10;

/** A longer break ends a period. A shorter one only lowers its watched time. */
const MAX_INNER_BREAK_MS = 10 * MINUTE_MS;

/** One row of the count file. It starts and ends on whole minutes. */
export interface ReportPeriod extends TimeInterval {
  watchedMs: number;
  meteors: Meteor[];
}

function mergeAcrossShortBreaks(intervals: readonly TimeInterval[]): TimeInterval[] {
  const spans: TimeInterval[] = [];
  for (const interval of intervals) {
    const previous = last(spans);
    if (previous && interval.startMs - previous.endMs <= MAX_INNER_BREAK_MS) {
      previous.endMs = interval.endMs;
    } else {
      spans.push({ ...interval });
    }
  }
  return spans;
}

function splitSpan(
  { startMs, endMs }: TimeInterval,
  showerMeteors: readonly Meteor[],
): TimeInterval[] {
  const meteorCount = showerMeteors.filter(
    ({ timeMs }) => timeMs >= startMs && timeMs <= endMs,
  ).length;
  const periodCount = clamp(
    Math.ceil(meteorCount / SHOWER_METEORS_PER_PERIOD),
    Math.max(1, Math.floor((endMs - startMs) / ORDINARY_PERIOD_MS)),
    Math.max(1, Math.floor((endMs - startMs) / SHORTEST_PERIOD_MS)),
  );
  const firstMinute = Math.floor(startMs / MINUTE_MS);
  const minuteCount = Math.ceil(endMs / MINUTE_MS) - firstMinute;
  const getBoundaryMs = (index: number) =>
    (firstMinute + Math.round((minuteCount * index) / periodCount)) * MINUTE_MS;
  return range(periodCount).map((index) => ({
    startMs: getBoundaryMs(index),
    endMs: getBoundaryMs(index + 1),
  }));
}

/** Divides a session into the periods of its report. Every meteor is in exactly one of them. */
export function listReportPeriods(log: MeteorLog): ReportPeriod[] {
  const watchedIntervals = listWatchedIntervals(log);
  const { showerMeteors } = groupMeteors(log);
  const intervals = mergeAcrossShortBreaks(watchedIntervals).flatMap((span) =>
    splitSpan(span, showerMeteors),
  );

  return intervals
    .map((interval, index) => {
      // The ends are open, because a change of the phone's clock can put a tap outside the session.
      const fromMs = index === 0 ? -Infinity : interval.startMs;
      const untilMs = intervals[index + 1]?.startMs ?? Infinity;
      return {
        ...interval,
        watchedMs: sumOverlapMs(watchedIntervals, interval),
        meteors: log.meteors.filter(({ timeMs }) => timeMs >= fromMs && timeMs < untilMs),
      };
    })
    .filter(({ watchedMs, meteors }) => watchedMs >= MINUTE_MS || meteors.length > 0);
}
