import fc from 'fast-check';

import { roundCoordinate } from './liveCoordinates';
import { createPlanesRequest, createWeatherRequest } from './liveRequests';

const options = { seed: 7, numRuns: 2000 };
const coordinate = (limit) =>
  fc.oneof(
    fc.double({ min: -limit, max: limit, noNaN: true }),
    fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((microdegrees) => microdegrees / 1e6),
  );
const position = fc.record({ latitudeDeg: coordinate(90), longitudeDeg: coordinate(180) });

test.each([
  [41.26, 1, '41.3'],
  [41, 2, '41.00'],
  [-0.04, 1, '0.0'],
  [-1e-9, 2, '0.00'],
  [-33.8688, 2, '-33.87'],
  [179.96, 1, '180.0'],
])('rounds %p to %p decimals as %p', (coordinateDeg, decimalCount, expected) => {
  expect(roundCoordinate(coordinateDeg, decimalCount)).toBe(expected);
});

test.each([NaN, Infinity, 181])('rejects the coordinate %p', (coordinateDeg) => {
  expect(() => roundCoordinate(coordinateDeg, 1)).toThrow(RangeError);
});

test('moves a coordinate by at most half of the last decimal', () => {
  fc.assert(
    fc.property(coordinate(180), (coordinateDeg) => {
      const errorDeg = Math.abs(Number(roundCoordinate(coordinateDeg, 1)) - coordinateDeg);
      expect(errorDeg).toBeLessThanOrEqual(0.05 + 1e-12);
    }),
    options,
  );
});

test('a weather request carries exactly two decimals for any position', () => {
  fc.assert(
    fc.property(position, (observer) => {
      expect(createWeatherRequest(observer).path).toMatch(
        /^\/live\/weather\?lat=-?\d+\.\d\d&lon=-?\d+\.\d\d$/,
      );
    }),
    options,
  );
});

test('a planes request carries exactly one decimal for any position', () => {
  fc.assert(
    fc.property(position, (observer) => {
      expect(createPlanesRequest(observer).path).toMatch(
        /^\/live\/planes\?lat=-?\d+\.\d&lon=-?\d+\.\d$/,
      );
    }),
    options,
  );
});
