import { computeSubsolarPoint, computeTerminatorLatitudeDeg } from './subsolarPoint';
import { computeSunAltitudeDeg } from './twilight';

const TIMES_MS = ['2027-01-15T19:00:00Z', '2027-03-20T20:25:00Z', '2027-06-21T00:00:00Z'].map(
  Date.parse,
);

test.each(TIMES_MS)('has the Sun in the zenith at %d', (timeMs) => {
  expect(
    computeSunAltitudeDeg(timeMs, { ...computeSubsolarPoint(timeMs), elevationM: 0 }),
  ).toBeCloseTo(90, 1);
});

test.each(TIMES_MS)('has the Sun on the horizon along the terminator at %d', (timeMs) => {
  for (let longitudeDeg = -180; longitudeDeg <= 180; longitudeDeg += 45) {
    const latitudeDeg = computeTerminatorLatitudeDeg(computeSubsolarPoint(timeMs), longitudeDeg);
    expect(computeSunAltitudeDeg(timeMs, { latitudeDeg, longitudeDeg, elevationM: 0 })).toBeCloseTo(
      0,
      1,
    );
  }
});
