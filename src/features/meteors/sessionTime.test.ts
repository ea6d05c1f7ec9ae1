import { atMinute, createMeteorLog } from '../../../test/meteorLogs';

import {
  computeMissingSeconds,
  computeWatchedMs,
  formatStopwatch,
  stepMeteorTime,
} from './sessionTime';

test.each([
  [600_000, 301],
  [900_000, 1],
  [900_999, 1],
  [901_000, 0],
])('a count of %i ms is %i s short of submittable', (watchedMs, expected) => {
  expect(computeMissingSeconds(watchedMs)).toBe(expected);
});

test.each([
  [900_999, '15:00'],
  [3_909_000, '1:05:09'],
])('shows %i ms as %s', (durationMs, expected) => {
  expect(formatStopwatch(durationMs)).toBe(expected);
});

test('leaves breaks out of the watched time', () => {
  const log = createMeteorLog({
    minutes: 30,
    breaks: [
      [5, 10],
      [20, 22],
    ],
  });
  expect(computeWatchedMs(log)).toBe(23 * 60_000);
});

test('stops the watched time during an open break', () => {
  const log = createMeteorLog({ minutes: 5, endedAtMs: null, breaks: [[5]] });
  expect(computeWatchedMs(log, atMinute(60))).toBe(5 * 60_000);
});

test('ignores a break after a corrected end', () => {
  const log = createMeteorLog({ minutes: 60, endedAtMs: atMinute(20), breaks: [[30, 40]] });
  expect(computeWatchedMs(log)).toBe(20 * 60_000);
});

test('has no negative time when the clock is set back', () => {
  expect(computeWatchedMs(createMeteorLog({ minutes: 0, endedAtMs: null }), atMinute(-60))).toBe(0);
});

test.each([
  ['over a break', 4.5, 1, 15.5],
  ['back over a break', 15.5, -1, 4.5],
  ['no further than the start', 0.5, -1, 0],
  ['no further than the end', 29.5, 1, 30],
])('steps the time of a meteor %s', (_, minute, direction, expectedMinute) => {
  const log = createMeteorLog({ minutes: 30, breaks: [[5, 15]] });
  expect(stepMeteorTime(log, atMinute(minute), direction)).toBe(atMinute(expectedMinute));
});

test('steps the time of a meteor by four minutes in a session of four hours', () => {
  expect(stepMeteorTime(createMeteorLog({ minutes: 240 }), atMinute(100), 1)).toBe(atMinute(104));
});
