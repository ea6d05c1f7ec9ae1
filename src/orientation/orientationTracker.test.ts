import { toDirection, toHorizontal } from '../astronomy/directions';

import { computeGeomagneticField } from './geomagneticField';
import { createOrientationTracker } from './orientationTracker';
import { writePointingAxis } from './viewOrientation';

const FIELD = { declinationDeg: 0, inclinationDeg: 58, intensityMicrotesla: 48 };
const UPRIGHT_NORTH = { alpha: 0, beta: Math.PI / 2, gamma: 0 };
/** The field above in the axes of an upright phone that faces magnetic north. */
const EARTH_FIELD = [0, -40.7, -25.4];
const MAGNET_FIELD = [90, 10, -30];

const getPointing = (tracker) => toHorizontal(writePointingAxis([], tracker.orientation));

function createTracker(attitude = UPRIGHT_NORTH, field = FIELD) {
  const tracker = createOrientationTracker('android', field);
  tracker.addAttitude(attitude, 0);
  return tracker;
}

function feedMagneticField(tracker, field, startMs, endMs) {
  for (let timeMs = startMs; timeMs <= endMs; timeMs += 200)
    tracker.addMagneticField(field, timeMs);
}

test.each([
  ['Istanbul', 41.01, 28.98, 6.1],
  ['Auckland', -36.85, 174.76, 20.4],
  ['Cape Town', -33.92, 18.42, 333.1],
])(
  'turns magnetic north to the true azimuth in %s',
  (_town, latitudeDeg, longitudeDeg, expectedDeg) => {
    const observer = { latitudeDeg, longitudeDeg, elevationM: 0 };
    const field = computeGeomagneticField(observer, Date.UTC(2027, 0, 15));
    expect(getPointing(createTracker(UPRIGHT_NORTH, field)).azimuthDeg).toBeCloseTo(expectedDeg, 0);
  },
);

test('extrapolates the declination to 2031', () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const istanbul = { latitudeDeg: 41.01, longitudeDeg: 28.98, elevationM: 0 };
  expect(computeGeomagneticField(istanbul, Date.UTC(2031, 5)).declinationDeg).toBeCloseTo(6.4, 0);
});

describe('aligning', () => {
  const biasedAttitude = { alpha: (-125 * Math.PI) / 180, beta: (120 * Math.PI) / 180, gamma: 0 };
  const trueDirection = toDirection({ azimuthDeg: 100, altitudeDeg: 32 });

  test('removes a 25° bias and leaves the altitude', () => {
    const tracker = createTracker(biasedAttitude);
    tracker.alignHeading(trueDirection);
    expect(getPointing(tracker)).toEqual({
      azimuthDeg: expect.closeTo(100),
      altitudeDeg: expect.closeTo(30),
    });
  });

  test('can be reset', () => {
    const tracker = createTracker(biasedAttitude);
    tracker.alignHeading(trueDirection);
    tracker.resetHeading();
    expect(getPointing(tracker).azimuthDeg).toBeCloseTo(125);
  });

  test('is refused for an object near the zenith', () => {
    const overhead = toDirection({ azimuthDeg: 100, altitudeDeg: 85 });
    expect(createTracker(biasedAttitude).alignHeading(overhead)).toBe(false);
  });
});

describe('compass', () => {
  test('tolerates a disturbance shorter than 2 s', () => {
    const tracker = createTracker();
    feedMagneticField(tracker, MAGNET_FIELD, 0, 1800);
    expect(tracker.isCompassDisturbed()).toBe(false);
  });

  test('is disturbed after 2 s beside a magnet', () => {
    const tracker = createTracker();
    feedMagneticField(tracker, MAGNET_FIELD, 0, 2000);
    expect(tracker.isCompassDisturbed()).toBe(true);
  });

  test('clears after 3 s of the Earth’s field', () => {
    const tracker = createTracker();
    feedMagneticField(tracker, MAGNET_FIELD, 0, 2000);
    feedMagneticField(tracker, EARTH_FIELD, 2200, 5200);
    expect(tracker.isCompassDisturbed()).toBe(false);
  });

  test('corrects a reference frame that is 90° off', () => {
    const misreportedNorth = { ...UPRIGHT_NORTH, alpha: Math.PI / 2 - 0.1 };
    const tracker = createTracker(misreportedNorth);
    feedMagneticField(tracker, EARTH_FIELD, 0, 3000);
    tracker.addAttitude(misreportedNorth, 3016);
    expect(getPointing(tracker).azimuthDeg).toBeCloseTo(5.73);
  });
});
