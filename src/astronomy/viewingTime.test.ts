import fc from 'fast-check';

import { getSkyObject } from '../catalog/objects';

import { computeSunAltitudeDeg } from './twilight';
import { DAY_MS, HOUR_MS } from './units';
import { findViewingTime } from './viewingTime';

const BERLIN = { latitudeDeg: 52.52, longitudeDeg: 13.41, elevationM: 40 };
const NOON_MS = Date.parse('2027-01-15T11:00:00Z');

const findInBerlin = (objectId, nowMs = NOON_MS) =>
  findViewingTime(getSkyObject(objectId), nowMs, BERLIN);

test('chooses the transit of Betelgeuse on a January evening', () => {
  const { point } = findInBerlin('hip-27989');
  expect(Math.abs(point.azimuthDeg - 180)).toBeLessThan(6);
  expect(point.altitudeDeg).toBeCloseTo(90 - 52.52 + 7.4, 0);
});

test('prefers a comfortable evening height to a transit after midnight', () => {
  expect(findInBerlin('jupiter').point.timeMs).toBeLessThan(
    Date.parse('2027-01-16T00:00:00+01:00'),
  );
});

test('finds a morning object before dawn', () => {
  expect(findInBerlin('venus').point.timeMs).toBeGreaterThan(NOON_MS + 17 * HOUR_MS);
});

test('moves to the next night once the object has set', () => {
  expect(findInBerlin('saturn', NOON_MS + 13 * HOUR_MS).status).toBe('nextNight');
});

test('reports that Canopus never rises in Berlin', () => {
  expect(findInBerlin('hip-30438').status).toBe('neverRises');
});

test('reports that Sirius is up only by day in July', () => {
  expect(findInBerlin('hip-32349', Date.parse('2027-07-01T11:00:00Z')).status).toBe('notUpAtNight');
});

test('any time that it gives is ahead, dark and has the object up', () => {
  const property = fc.property(
    fc.constantFrom('moon', 'mercury', 'mars', 'hip-91262', 'constellation-Cru'),
    fc.integer({ min: -90, max: 90 }),
    fc.integer({ min: -180, max: 180 }),
    fc.integer({ min: 0, max: 365 * 24 }),
    (objectId, latitudeDeg, longitudeDeg, hourCount) => {
      const observer = { latitudeDeg, longitudeDeg, elevationM: 0 };
      const nowMs = NOON_MS + hourCount * HOUR_MS;
      const { point } = findViewingTime(getSkyObject(objectId), nowMs, observer);
      fc.pre(point !== undefined);
      expect(point.timeMs).toBeGreaterThanOrEqual(nowMs);
      expect(point.timeMs).toBeLessThan(nowMs + 3 * DAY_MS);
      expect(computeSunAltitudeDeg(point.timeMs, observer)).toBeLessThan(-5.9);
      expect(point.altitudeDeg).toBeGreaterThan(5);
    },
  );
  fc.assert(property, { seed: 6, numRuns: 60 });
});
