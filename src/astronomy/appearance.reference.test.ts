import { vec3 } from 'gl-matrix';

import { NORTH_POLE, toObserver } from '../../test/observers';
import { readReferenceTable } from '../../test/referenceTables';

import { computeBodyAppearance, computeSaturnRingTiltDeg } from './appearance';
import { normalizeSignedDegrees } from './directions';
import { RADIANS_PER_DEGREE } from './units';

const getAngleErrorDeg = (actual, expected) => Math.abs(normalizeSignedDegrees(actual - expected));

/** Counterclockwise from the zenith, as in the table. */
const getPositionAngleDeg = ([x, y]) => Math.atan2(-x, y) / RADIANS_PER_DEGREE;

describe.each(readReferenceTable('moon-appearance').cases)('the Moon at $time', (row) => {
  const { sunDirection, northPole, primeMeridian } = computeBodyAppearance(
    'moon',
    Date.parse(row.time),
    toObserver(row.observer),
  );

  test('has its illuminated fraction within 0.01', () => {
    expect(Math.abs((1 + sunDirection[2]) / 2 - row.illuminated_fraction)).toBeLessThan(0.01);
  });

  test('has its bright limb within 0.2°', () => {
    const angleDeg = getPositionAngleDeg(sunDirection);
    expect(getAngleErrorDeg(angleDeg, row.bright_limb_angle_deg)).toBeLessThan(0.2);
  });

  test('has its north pole within 0.2°', () => {
    const angleDeg = getPositionAngleDeg(northPole);
    expect(getAngleErrorDeg(angleDeg, row.north_pole_angle_deg)).toBeLessThan(0.2);
  });

  test('has its libration within 0.15°', () => {
    const east = vec3.cross([], northPole, primeMeridian);
    const longitudeDeg = Math.atan2(east[2], primeMeridian[2]) / RADIANS_PER_DEGREE;
    const latitudeDeg = Math.asin(northPole[2]) / RADIANS_PER_DEGREE;
    const expected = row.topocentric_libration;
    expect(getAngleErrorDeg(longitudeDeg, expected.longitude_deg)).toBeLessThan(0.15);
    expect(getAngleErrorDeg(latitudeDeg, expected.latitude_deg)).toBeLessThan(0.15);
  });
});

describe.each(readReferenceTable('saturn-rings').cases)("Saturn's rings at $time", (row) => {
  const timeMs = Date.parse(row.time);

  test('have their tilt within 0.05°', () => {
    expect(getAngleErrorDeg(computeSaturnRingTiltDeg(timeMs), row.tilt_deg)).toBeLessThan(0.05);
  });

  test('have the position angle of their pole within 0.05°', () => {
    // At the North Pole the zenith is the celestial pole, from which the table measures.
    const { northPole } = computeBodyAppearance('saturn', timeMs, NORTH_POLE);
    const angleDeg = getPositionAngleDeg(northPole);
    expect(getAngleErrorDeg(angleDeg, row.pole_position_angle_deg)).toBeLessThan(0.05);
  });
});

test.each(readReferenceTable('eclipses').lunar.filter((row) => row.kind !== 'penumbral'))(
  "covers the Moon with Earth's umbra at $time to within 0.01 in magnitude",
  (row) => {
    const observer = { latitudeDeg: 0, longitudeDeg: 0, elevationM: 0 };
    const { earthShadow } = computeBodyAppearance('moon', Date.parse(row.time), observer);
    const umbralMagnitude = (earthShadow.umbraRadius + 1 - vec3.length(earthShadow.center)) / 2;
    expect(Math.abs(umbralMagnitude - row.umbral_magnitude)).toBeLessThan(0.01);
  },
);
