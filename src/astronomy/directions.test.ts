import fc from 'fast-check';

import {
  computeSeparationDeg,
  getCompassPoint,
  normalizeSignedDegrees,
  toDirection,
  toHorizontal,
} from './directions';

test('puts azimuth 90 on the east axis', () => {
  expect(toDirection({ azimuthDeg: 90, altitudeDeg: 0 })[0]).toBeCloseTo(1);
});

test('converts a direction to angles and back', () => {
  const angles = fc.record({
    azimuthDeg: fc.double({ min: 0, max: 360, noNaN: true }),
    altitudeDeg: fc.double({ min: -90, max: 90, noNaN: true }),
  });
  fc.assert(
    fc.property(angles, (horizontal) => {
      const direction = toDirection(horizontal);
      expect(computeSeparationDeg(direction, toDirection(toHorizontal(direction)))).toBeLessThan(
        1e-9,
      );
    }),
    { seed: 1 },
  );
});

test('measures a separation across north', () => {
  const [west, east] = [359, 2].map((azimuthDeg) => toDirection({ azimuthDeg, altitudeDeg: 0 }));
  expect(computeSeparationDeg(west, east)).toBeCloseTo(3, 9);
});

test.each([
  [0, 'N'],
  [22, 'N'],
  [23, 'NE'],
  [225, 'SW'],
  [350, 'N'],
  [-90, 'W'],
])('names azimuth %d as %s', (azimuthDeg, expected) => {
  expect(getCompassPoint(azimuthDeg)).toBe(expected);
});

test('wraps a signed angle to the shorter turn', () => {
  expect([350, -190, 10].map(normalizeSignedDegrees)).toEqual([-10, 170, 10]);
});
