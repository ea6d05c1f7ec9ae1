import { SAMPLE_TIME_MS, STATION_ELEMENTS } from '../../../test/liveSamples';
import { ISTANBUL } from '../../../test/observers';
import { computeSeparationDeg } from '../directions';
import { runToCompletion } from '../slices';
import { DAY_MS } from '../units';

import * as orbitModule from './orbit';
import { createSatelliteObjects } from './satelliteObjects';
import { createSatelliteViewer } from './satelliteView';
import { findVisiblePasses } from './visiblePasses';

const FRAME_MS = 16;
const viewer = createSatelliteViewer(orbitModule.createOrbit(STATION_ELEMENTS), ISTANBUL);
const fadingPass = runToCompletion(findVisiblePasses(STATION_ELEMENTS, ISTANBUL, SAMPLE_TIME_MS))
  .filter(({ endsInShadow }) => endsInShadow)
  .sort((first, second) => second.peak.altitudeDeg - first.peak.altitudeDeg)[0];

const createObjects = (satellites, nowMs) =>
  runToCompletion(createSatelliteObjects(satellites, ISTANBUL, nowMs));

afterEach(() => jest.restoreAllMocks());

test('stays within 5 arcseconds of the propagated path through a high pass', () => {
  const [station] = createObjects([STATION_ELEMENTS], fadingPass.startMs);
  const direction = [0, 0, 0];
  let largestErrorDeg = 0;

  for (let timeMs = fadingPass.startMs; timeMs < fadingPass.endMs; timeMs += FRAME_MS) {
    station.writeDirection(direction, timeMs);
    largestErrorDeg = Math.max(
      largestErrorDeg,
      computeSeparationDeg(direction, viewer.computeOffsetKm(timeMs)),
    );
  }

  expect(largestErrorDeg * 3600).toBeLessThan(5);
});

test("fades out as it enters the Earth's shadow", () => {
  const [station] = createObjects([STATION_ELEMENTS], fadingPass.startMs);

  const [before, atEdge, after] = [-15_000, 0, 15_000].map((offsetMs) =>
    station.writeDirection([0, 0, 0], fadingPass.endMs + offsetMs),
  );

  expect(before).toBeCloseTo(viewer.computeView(fadingPass.endMs - 15_000).magnitude, 2);
  expect(atEdge - fadingPass.end.magnitude).toBeCloseTo(0.75, 1);
  expect(after).toBe(Infinity);
});

test('160 satellites take at most 20 propagations in a frame', () => {
  const objects = createObjects(Array(160).fill(STATION_ELEMENTS), fadingPass.startMs);
  const propagateOrbit = jest.spyOn(orbitModule, 'propagateOrbit');

  const counts = Array.from({ length: 200 }, (_, frameIndex) => {
    propagateOrbit.mockClear();
    objects.forEach((object) =>
      object.writeDirection([0, 0, 0], fadingPass.startMs + frameIndex * FRAME_MS),
    );
    return propagateOrbit.mock.calls.length;
  });

  expect(Math.max(...counts)).toBe(20);
});

test('every satellite is in its place straight after a jump of the clock', () => {
  const direction = [0, 0, 0];

  for (const object of createObjects(Array(30).fill(STATION_ELEMENTS), SAMPLE_TIME_MS)) {
    object.writeDirection(direction, fadingPass.startMs);
    expect(
      computeSeparationDeg(direction, viewer.computeOffsetKm(fadingPass.startMs)),
    ).toBeLessThan(0.001);
  }
});

test('leaves out a satellite whose elements have expired', () => {
  expect(createObjects([STATION_ELEMENTS], SAMPLE_TIME_MS + 8 * DAY_MS)).toEqual([]);
});

test('keeps a satellite that has re-entered below the horizon', () => {
  const [object] = createObjects(
    [{ ...STATION_ELEMENTS, meanMotionRevPerDay: 18 }],
    SAMPLE_TIME_MS,
  );
  const direction = [0, 0, 0];

  object.writeDirection(direction, SAMPLE_TIME_MS);

  expect(direction[2]).toBeLessThan(-0.99);
});
