import { vec3 } from 'gl-matrix';

import { ISTANBUL } from '../../test/observers';
import { getSkyObject } from '../catalog/objects';

import { computeBodyState } from './bodies';
import { computeSkyFrame, rotateEnuToJ2000 } from './frames';
import { computeGalileanMoonState, estimateGalileanMoonMagnitude } from './galileanMoons';
import { RADIANS_PER_DEGREE } from './units';

// Meeus, Astronomical Algorithms, example 44.b: Jupiter radii west and north of the planet.
test.each([
  ['io', -3.4502, 0.2137],
  ['europa', 7.4418, 0.2753],
  ['ganymede', 1.2011, 0.59],
  ['callisto', 7.072, 1.0291],
])('places %s as Meeus does for 1992-12-16', (id, westRadii, northRadii) => {
  const frame = computeSkyFrame(Date.UTC(1992, 11, 16), ISTANBUL);
  const jupiter = computeBodyState('jupiter', frame);
  const { direction } = computeGalileanMoonState(getSkyObject(id), frame);
  const radiusRad = (jupiter.angularDiameterDeg / 2) * RADIANS_PER_DEGREE;
  const offset = vec3.subtract([], direction, vec3.normalize([], jupiter.direction));
  const [centerJ2000, offsetJ2000] = [jupiter.direction, offset].map((vector) =>
    rotateEnuToJ2000([], vector, frame),
  );
  const isWest = vec3.cross([], centerJ2000, offsetJ2000)[2] < 0;

  expect(((isWest ? 1 : -1) * vec3.length(offset)) / radiusRad).toBeCloseTo(
    Math.sign(westRadii) * Math.hypot(westRadii, northRadii),
    1,
  );
});

test.each([
  ['io', 5.02],
  ['europa', 5.29],
  ['ganymede', 4.61],
  ['callisto', 5.65],
])('gives %s its published mean opposition magnitude', (id, expectedMagnitude) => {
  const magnitude = estimateGalileanMoonMagnitude(getSkyObject(id), -2.7);
  expect(Math.abs(magnitude - expectedMagnitude)).toBeLessThan(0.1);
});
