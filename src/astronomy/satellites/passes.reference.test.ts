import { parseOrbitalElements } from '../../../server/relay/sources/satellites';
import { toObserver } from '../../../test/observers';
import { readReferenceTable } from '../../../test/referenceTables';
import { computeSeparationDeg, toDirection } from '../directions';
import { runToCompletion } from '../slices';

import { createOrbit } from './orbit';
import { findPasses, isVisible } from './passes';
import { createSatelliteViewer } from './satelliteView';

const TIME_TOLERANCE_MS = 3000;
const DIRECTION_TOLERANCE_DEG = 0.05;
const MIN_REQUIRED_ALTITUDE_DEG = 10.5;
const EVENTS = ['rise', 'culmination', 'set'];

const table = readReferenceTable('iss-passes');
const orbit = createOrbit(parseOrbitalElements(JSON.stringify([table.omm]))[0]);
const interval = { startMs: Date.parse(table.window_start), endMs: Date.parse(table.window_end) };

function expectTimeClose(actualMs, expectedTime) {
  expect(Math.abs(actualMs - Date.parse(expectedTime))).toBeLessThanOrEqual(TIME_TOLERANCE_MS);
}

describe.each(table.cases)('iss-passes at latitude $observer.latitude_deg', (row) => {
  const observer = toObserver(row.observer);
  const expectedPasses = row.passes.filter(
    (pass) => pass.maximum_altitude_deg >= MIN_REQUIRED_ALTITUDE_DEG,
  );
  const passes = runToCompletion(findPasses(orbit, observer, interval)).filter(
    ({ rise, culmination, set }) =>
      culmination.altitudeDeg >= MIN_REQUIRED_ALTITUDE_DEG &&
      rise.timeMs >= interval.startMs &&
      set.timeMs <= interval.endMs,
  );

  test('finds the same passes, with rise, culmination and set within 3 s', () => {
    expect(passes).toHaveLength(expectedPasses.length);
    expectedPasses.forEach((expected, index) => {
      for (const event of EVENTS)
        expectTimeClose(passes[index][event].timeMs, expected[event].time);
    });
  });

  test("points within 0.05 degrees at the table's times", () => {
    const viewer = createSatelliteViewer(orbit, observer);
    for (const expected of row.passes.flatMap((pass) => EVENTS.map((event) => pass[event]))) {
      const direction = toDirection({
        azimuthDeg: expected.azimuth_deg,
        altitudeDeg: expected.altitude_deg,
      });
      const offsetKm = viewer.computeOffsetKm(Date.parse(expected.time));
      expect(computeSeparationDeg(offsetKm, direction)).toBeLessThanOrEqual(
        DIRECTION_TOLERANCE_DEG,
      );
    }
  });

  test('starts and ends the visible part of each pass within 3 s', () => {
    expectedPasses.forEach(({ visible_intervals: intervals }, index) => {
      const visibleViews = passes[index].track.filter(isVisible);
      expect(visibleViews.length > 0).toBe(intervals.length > 0);
      if (intervals.length === 0) return;
      expectTimeClose(visibleViews[0].timeMs, intervals[0][0]);
      expectTimeClose(visibleViews.at(-1).timeMs, intervals.at(-1)[1]);
    });
  });
});
