import { ISTANBUL, NORTH_POLE, SOUTH_POLE, TROMSO } from '../../test/observers';

import { computeSunAltitudeDeg, findTonight } from './twilight';
import { DAY_MS } from './units';

test('runs from civil dusk to civil dawn when asked by day', () => {
  const { startMs, endMs } = findTonight(Date.parse('2027-01-15T09:00Z'), ISTANBUL);
  expect(computeSunAltitudeDeg(startMs, ISTANBUL)).toBeCloseTo(-6, 2);
  expect(computeSunAltitudeDeg(endMs, ISTANBUL)).toBeCloseTo(-6, 2);
  expect(computeSunAltitudeDeg((startMs + endMs) / 2, ISTANBUL)).toBeLessThan(-60);
});

test('starts now when it is already dark', () => {
  const nowMs = Date.parse('2027-01-15T19:00Z');
  expect(findTonight(nowMs, ISTANBUL).startMs).toBe(nowMs);
});

test.each([TROMSO, NORTH_POLE])('finds no night at latitude $latitudeDeg in June', (observer) => {
  expect(findTonight(Date.parse('2027-06-21T12:00Z'), observer)).toBeNull();
});

test('limits the polar night to 24 hours', () => {
  const nowMs = Date.parse('2027-06-21T12:00Z');
  expect(findTonight(nowMs, SOUTH_POLE)).toEqual({ startMs: nowMs, endMs: nowMs + DAY_MS });
});
