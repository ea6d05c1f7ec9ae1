import fc from 'fast-check';

import { ISTANBUL } from '../../test/observers';
import { getSkyObject, NON_STELLAR_OBJECTS } from '../catalog/objects';

import { getAltitudeDeg, writeDirection } from './directions';
import { computeObjectPosition } from './objectPosition';

const timeMs = Date.parse('2027-01-15T19:00Z');

function createSatellite(altitudeDeg, magnitude) {
  return {
    id: 'satellite-25544',
    kind: 'satellite',
    writeDirection(out) {
      writeDirection(out, 180, altitudeDeg);
      return magnitude;
    },
  };
}

test('gives every object a finite position anywhere from 1900 to 2100', () => {
  const observers = fc.record({
    latitudeDeg: fc.integer({ min: -90, max: 90 }),
    longitudeDeg: fc.integer({ min: -180, max: 180 }),
    elevationM: fc.integer({ min: -430, max: 8849 }),
  });
  const instants = fc.integer({ min: Date.UTC(1900, 0), max: Date.UTC(2101, 0) });
  fc.assert(
    fc.property(instants, observers, (instantMs, observer) => {
      const invalidObjects = NON_STELLAR_OBJECTS.filter((object) => {
        const { azimuthDeg, altitudeDeg } = computeObjectPosition(object, instantMs, observer);
        return !Number.isFinite(azimuthDeg + altitudeDeg);
      });
      expect(invalidObjects).toEqual([]);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('reports Jupiter low in the east in Leo', () => {
  const position = computeObjectPosition(getSkyObject('jupiter'), timeMs, ISTANBUL);
  expect(position).toMatchObject({ isUp: true, constellation: 'Leo' });
  expect(Math.round(position.altitudeDeg)).toBe(18);
});

test('counts an object that only refraction lifts above the horizon as up', () => {
  const position = computeObjectPosition(createSatellite(-0.3, 1), timeMs, ISTANBUL);
  expect(getAltitudeDeg(position.direction)).toBeLessThan(0);
  expect(position.isUp).toBe(true);
});

test('gives a satellite in shadow no magnitude', () => {
  expect(
    computeObjectPosition(createSatellite(40, Infinity), timeMs, ISTANBUL).magnitude,
  ).toBeNull();
});
