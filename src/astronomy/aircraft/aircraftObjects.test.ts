import fc from 'fast-check';

import { OVERHEAD_AIRCRAFT, SAMPLE_TIME_MS } from '../../../test/liveSamples';
import { ISTANBUL } from '../../../test/observers';
import { computeSeparationDeg, toHorizontal } from '../directions';
import { computeGroundCourse } from '../geodesy';
import { runToCompletion } from '../slices';
import { MINUTE_MS } from '../units';

import { createAircraftObjects } from './aircraftObjects';
import { estimateAircraftPosition } from './deadReckoning';

const createObject = (difference = {}, nowMs = SAMPLE_TIME_MS, previousObjects = []) =>
  runToCompletion(
    createAircraftObjects(
      [{ ...OVERHEAD_AIRCRAFT, ...difference }],
      ISTANBUL,
      nowMs,
      previousObjects,
    ),
  )[0];

function getDirection(object, elapsedMs) {
  const direction = [0, 0, 0];
  object.writeDirection(direction, SAMPLE_TIME_MS + elapsedMs);
  return direction;
}

test('an aircraft 10 km overhead is 45 degrees up in the east after flying 10 km east', () => {
  const { azimuthDeg, altitudeDeg } = toHorizontal(getDirection(createObject(), 40_000));

  expect(azimuthDeg).toBeCloseTo(90, 0);
  expect(Math.abs(altitudeDeg - 45)).toBeLessThan(0.2);
});

test("the Earth's curvature lowers a distant aircraft", () => {
  // 111 km to the north: 5.1 degrees over a flat Earth, less half of the one-degree arc.
  expect(
    toHorizontal(getDirection(createObject({ latitudeDeg: 42.01 }), 0)).altitudeDeg,
  ).toBeCloseTo(4.64, 1);
});

test('an aircraft with no track stays at its reported position', () => {
  expect(
    toHorizontal(getDirection(createObject({ trackDeg: null }), MINUTE_MS)).altitudeDeg,
  ).toBeCloseTo(90);
});

test('a new report starts where the old path was', () => {
  const previous = createObject();

  const corrected = createObject({ latitudeDeg: 41.02 }, SAMPLE_TIME_MS, [previous]);

  expect(computeSeparationDeg(getDirection(corrected, 0), getDirection(previous, 0))).toBeLessThan(
    0.001,
  );
});

test('a new report reaches its own path within two seconds', () => {
  const corrected = createObject({ latitudeDeg: 41.02 }, SAMPLE_TIME_MS, [createObject()]);

  expect(getDirection(corrected, 2000)).toEqual(
    getDirection(createObject({ latitudeDeg: 41.02 }), 2000),
  );
});

test('leaves out a report older than five minutes', () => {
  expect(createObject({}, SAMPLE_TIME_MS + 5 * MINUTE_MS + 1)).toBeUndefined();
});

test('a descent is extrapolated for one minute only', () => {
  const report = { ...OVERHEAD_AIRCRAFT, climbRateMPerSec: -10 };

  expect(estimateAircraftPosition(report, SAMPLE_TIME_MS + 4 * MINUTE_MS).elevationM).toBe(9440);
});

test('dead reckoning covers speed times time anywhere, over the poles and the date line', () => {
  const reportArbitrary = fc.record({
    latitudeDeg: fc.integer({ min: -90, max: 90 }),
    longitudeDeg: fc.integer({ min: -180, max: 180 }),
    trackDeg: fc.integer({ min: 0, max: 359 }),
  });
  fc.assert(
    fc.property(reportArbitrary, (difference) => {
      const position = estimateAircraftPosition(
        { ...OVERHEAD_AIRCRAFT, ...difference },
        SAMPLE_TIME_MS + MINUTE_MS,
      );
      expect(computeGroundCourse(difference, position).distanceKm).toBeCloseTo(15, 3);
      expect(Math.abs(position.longitudeDeg)).toBeLessThanOrEqual(180);
    }),
    { seed: 7, numRuns: 500 },
  );
});
