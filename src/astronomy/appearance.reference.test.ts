import { vec3 } from 'gl-matrix';

import { toObserver } from '../../test/observers';
import { readReferenceTable } from '../../test/referenceTables';

import { computeBodyAppearance, computeMoonAppearance, computeSaturnRings } from './appearance';
import { normalizeSignedDegrees } from './directions';

const getAngleErrorDeg = (actual, expected) => Math.abs(normalizeSignedDegrees(actual - expected));

describe.each(readReferenceTable('moon-appearance').cases)('the Moon at $time', (row) => {
  const moon = computeMoonAppearance(Date.parse(row.time), toObserver(row.observer));

  test('has its illuminated fraction within 0.01', () => {
    expect(Math.abs(moon.illuminatedFraction - row.illuminated_fraction)).toBeLessThan(0.01);
  });

  test('has its bright limb within 0.2°', () => {
    expect(getAngleErrorDeg(moon.brightLimbAngleDeg, row.bright_limb_angle_deg)).toBeLessThan(0.2);
  });

  test('has its north pole within 0.2°', () => {
    expect(getAngleErrorDeg(moon.northPoleAngleDeg, row.north_pole_angle_deg)).toBeLessThan(0.2);
  });

  test('has its libration within 0.15°', () => {
    const expected = row.topocentric_libration;
    expect(getAngleErrorDeg(moon.librationLongitudeDeg, expected.longitude_deg)).toBeLessThan(0.15);
    expect(getAngleErrorDeg(moon.librationLatitudeDeg, expected.latitude_deg)).toBeLessThan(0.15);
  });
});

test.each(readReferenceTable('saturn-rings').cases)(
  "orients Saturn's rings at $time within 0.05°",
  (row) => {
    const { tiltDeg, polePositionAngleDeg } = computeSaturnRings(Date.parse(row.time));
    expect(getAngleErrorDeg(tiltDeg, row.tilt_deg)).toBeLessThan(0.05);
    expect(getAngleErrorDeg(polePositionAngleDeg, row.pole_position_angle_deg)).toBeLessThan(0.05);
  },
);

test.each(readReferenceTable('eclipses').lunar.filter((row) => row.kind !== 'penumbral'))(
  "covers the Moon with Earth's umbra at $time to within 0.01 in magnitude",
  (row) => {
    const observer = { latitudeDeg: 0, longitudeDeg: 0, elevationM: 0 };
    const { earthShadow } = computeBodyAppearance('moon', Date.parse(row.time), observer);
    const umbralMagnitude = (earthShadow.umbraRadius + 1 - vec3.length(earthShadow.center)) / 2;
    expect(Math.abs(umbralMagnitude - row.umbral_magnitude)).toBeLessThan(0.01);
  },
);
