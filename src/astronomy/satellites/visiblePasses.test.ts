import fc from 'fast-check';

import { SAMPLE_TIME_MS, STATION_ELEMENTS } from '../../../test/liveSamples';
import { ISTANBUL, NORTH_POLE } from '../../../test/observers';
import { runToCompletion } from '../slices';
import { DAY_MS, HOUR_MS } from '../units';

import { computeGroundTrack, createOrbit } from './orbit';
import { classifyElementAge } from './orbitalElements';
import { findPasses } from './passes';
import { createSatelliteViewer } from './satelliteView';
import { findVisiblePasses } from './visiblePasses';

const listPasses = (nowMs = SAMPLE_TIME_MS, observer = ISTANBUL, elements = STATION_ELEMENTS) =>
  runToCompletion(findVisiblePasses(elements, observer, nowMs));

test.each([
  [3 * DAY_MS, 'current'],
  [3 * DAY_MS + 1, 'aging'],
  [7 * DAY_MS, 'aging'],
  [7 * DAY_MS + 1, 'expired'],
])('elements %d ms old are %s', (ageMs, expected) => {
  expect(classifyElementAge(STATION_ELEMENTS, SAMPLE_TIME_MS + ageMs)).toBe(expected);
});

test('predicts no passes from elements older than seven days', () => {
  expect(listPasses(SAMPLE_TIME_MS + 7 * DAY_MS)).not.toEqual([]);
  expect(listPasses(SAMPLE_TIME_MS + 7 * DAY_MS + 1)).toEqual([]);
});

test('the peak of a pass is sunlit in a dark sky, above 10 degrees', () => {
  const peaks = listPasses().map(({ peak }) => peak);

  expect(peaks.length).toBeGreaterThan(3);
  expect(
    peaks.filter((peak) => !peak.isSunlit || peak.sunAltitudeDeg >= -6 || peak.altitudeDeg < 10),
  ).toEqual([]);
});

test('a high pass of the station is brighter than Jupiter', () => {
  const highest = listPasses().sort(
    (first, second) => second.peak.altitudeDeg - first.peak.altitudeDeg,
  )[0];

  expect(highest.peak.magnitude).toBeLessThan(-2.7);
  expect(highest.peak.magnitude).toBeGreaterThan(-4.7);
});

test('includes a pass in progress', () => {
  const [pass] = listPasses();

  expect(listPasses(pass.endMs - 5000)[0].startMs / 1000).toBeCloseTo(pass.startMs / 1000, 0);
});

test('the station never rises at the pole', () => {
  expect(listPasses(SAMPLE_TIME_MS, NORTH_POLE)).toEqual([]);
});

test('a satellite that has re-entered has no passes', () => {
  expect(
    listPasses(SAMPLE_TIME_MS, ISTANBUL, { ...STATION_ELEMENTS, meanMotionRevPerDay: 18 }),
  ).toEqual([]);
});

test('the search misses no instant at which a low satellite is above 10.5 degrees', () => {
  const interval = { startMs: SAMPLE_TIME_MS, endMs: SAMPLE_TIME_MS + 12 * HOUR_MS };
  const observerArbitrary = fc.record({
    latitudeDeg: fc.integer({ min: -90, max: 90 }),
    longitudeDeg: fc.integer({ min: -180, max: 180 }),
    elevationM: fc.constant(0),
  });
  const shapeArbitrary = fc.record({
    inclinationDeg: fc.integer({ min: 20, max: 100 }),
    meanMotionRevPerDay: fc.constantFrom(13, 14.2, 15.5, 15.9),
  });
  fc.assert(
    fc.property(observerArbitrary, shapeArbitrary, (observer, shape) => {
      const orbit = createOrbit({ ...STATION_ELEMENTS, ...shape });
      const passes = runToCompletion(findPasses(orbit, observer, interval));
      const viewer = createSatelliteViewer(orbit, observer);
      for (let timeMs = interval.startMs; timeMs < interval.endMs; timeMs += 15_000) {
        if (viewer.computeView(timeMs).altitudeDeg < 10.5) continue;
        expect(passes.some(({ rise, set }) => rise.timeMs <= timeMs && timeMs <= set.timeMs)).toBe(
          true,
        );
      }
    }),
    { seed: 7, numRuns: 40 },
  );
});

test('the satellite stands in the zenith of its ground track', () => {
  const orbit = createOrbit(STATION_ELEMENTS);
  const track = computeGroundTrack(
    orbit,
    SAMPLE_TIME_MS,
    SAMPLE_TIME_MS + 2 * HOUR_MS,
    HOUR_MS / 4,
  );

  expect(track).toHaveLength(9);
  for (const point of track) {
    const view = createSatelliteViewer(orbit, { ...point, elevationM: 0 }).computeView(
      point.timeMs,
    );
    expect(view.altitudeDeg).toBeCloseTo(90, 2);
  }
});
