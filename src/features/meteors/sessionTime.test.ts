import { atMinute, createMeteorLog } from '../../../test/meteorLogs';

import {
  computeMissingSeconds,
  computeWatchedMs,
  formatStopwatch,
  isInterrupted,
} from './sessionTime';

test.each([
  ['10:00', 600_000, 301],
  ['15:00', 900_000, 1],
  ['15:00', 900_999, 1],
  ['15:01', 901_000, 0],
])('a count showing %s at %i ms is %i s short of submittable', (reading, watchedMs, expected) => {
  expect([formatStopwatch(watchedMs), computeMissingSeconds(watchedMs)]).toEqual([
    reading,
    expected,
  ]);
});

test('shows hours from the first hour on', () => {
  expect(formatStopwatch(3_909_000)).toBe('1:05:09');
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
  [1, false],
  [3, true],
])('%i minutes off screen is an interruption: %s', (absentMinutes, expected) => {
  const log = createMeteorLog({ minutes: 10, endedAtMs: null });
  expect(isInterrupted(log, atMinute(10 + absentMinutes))).toBe(expected);
});
