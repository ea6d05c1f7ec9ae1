import { computeRefractionDeg, toAirlessAltitudeDeg, toApparentAltitudeDeg } from './refraction';

const altitudesDeg = Array.from({ length: 18_001 }, (_, index) => index / 100 - 90);

test('lifts an object on the apparent horizon by 34 arcminutes', () => {
  expect(toAirlessAltitudeDeg(0) * 60).toBeCloseTo(-34.4, 0);
});

test('vanishes at the zenith and far below the horizon', () => {
  expect([90, -6, -90].map(computeRefractionDeg)).toEqual([0, 0, 0]);
});

test('has no jump at any altitude', () => {
  const stepsDeg = altitudesDeg.map((altitudeDeg) =>
    Math.abs(computeRefractionDeg(altitudeDeg + 0.01) - computeRefractionDeg(altitudeDeg)),
  );
  expect(Math.max(...stepsDeg)).toBeLessThan(0.002);
});

test('inverts within 0.1 arcseconds at every altitude', () => {
  const errorsDeg = [...altitudesDeg, -74.32842172781903].map((altitudeDeg) =>
    Math.abs(toAirlessAltitudeDeg(toApparentAltitudeDeg(altitudeDeg)) - altitudeDeg),
  );
  expect(Math.max(...errorsDeg) * 3600).toBeLessThan(0.1);
});
