import { computePingIntervalMs, createFoundDetector, selectTurn } from './guidance';

test.each([
  [0, 150],
  [45, 675],
  [90, 1200],
  [170, 1200],
])('pings a target %d° away every %d ms', (angleDeg, expectedMs) => {
  expect(computePingIntervalMs(angleDeg)).toBe(expectedMs);
});

test.each([
  ['right', 40, 30],
  ['left', 300, 30],
  ['up', 355, 70],
  ['down', 350, 5],
  ['around', 170, 30],
  ['steady', 351, 31],
])('from azimuth 350° says %s for a target at %d°, %d° up', (expected, azimuthDeg, altitudeDeg) => {
  expect(selectTurn({ azimuthDeg: 350, altitudeDeg: 30 }, { azimuthDeg, altitudeDeg })).toBe(
    expected,
  );
});

test('finds a target that stays within 3° for half a second', () => {
  const detectFound = createFoundDetector();
  expect([0, 499, 500].map((timeMs) => detectFound(2.9, timeMs))).toEqual([false, false, true]);
});

test('does not find a target that the view only sweeps across', () => {
  const detectFound = createFoundDetector();
  const results = [detectFound(1, 0), detectFound(3.1, 300), detectFound(1, 600)];
  expect(results).toEqual([false, false, false]);
});
