import fc from 'fast-check';

import { estimateSkyDarkness, findDarkLandLongitudeDeg } from './nightLights';

test.each([
  ['Istanbul', 41.01, 28.98, 'city'],
  ['Cape Town', -33.92, 18.42, 'city'],
  ['Bamberg', 49.89, 10.89, 'suburb'],
  ['Exmoor', 51.13, -3.65, 'rural'],
  ['the Sahara', 23, 10, 'dark'],
  ['the Greenland ice sheet', 75, -40, 'dark'],
  ['the open Pacific', -20, -140, 'dark'],
])('classifies the sky of %s', (_, latitudeDeg, longitudeDeg, expected) => {
  expect(estimateSkyDarkness(latitudeDeg, longitudeDeg)).toBe(expected);
});

test('classifies every position, including the poles and the date line', () => {
  fc.assert(
    fc.property(
      fc.double({ min: -90, max: 90, noNaN: true }),
      fc.double({ min: -180, max: 180, noNaN: true }),
      (latitudeDeg, longitudeDeg) => estimateSkyDarkness(latitudeDeg, longitudeDeg) !== undefined,
    ),
    {
      seed: 1,
      examples: [
        [90, 180],
        [-90, -180],
      ],
    },
  );
});

test('rejects a latitude that is not a number', () => {
  expect(() => estimateSkyDarkness(NaN, 0)).toThrow(RangeError);
});

test('finds dark land across the date line', () => {
  expect(findDarkLandLongitudeDeg(-43.5, -175)).toBeCloseTo(171.5, -0.5);
});

test('finds no dark land on a parallel of open sea', () => {
  expect(findDarkLandLongitudeDeg(-58, 0)).toBeNull();
});
