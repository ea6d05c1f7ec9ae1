import { vec3 } from 'gl-matrix';

import { writeJ2000Vector } from '../../astronomy/frames';

import { J2000_TO_MILKY_WAY, MILKY_WAY_HEIGHT, MILKY_WAY_WIDTH } from './milkyWayLayout';

test('maps the Andromeda Galaxy to its measured peak in the photograph', () => {
  const andromeda = writeJ2000Vector(vec3.create(), {
    rightAscensionDeg: 10.685,
    declinationDeg: 41.269,
  });
  const [x, y, z] = vec3.transformMat3(andromeda, andromeda, J2000_TO_MILKY_WAY);
  expect(MILKY_WAY_WIDTH * (0.5 - Math.atan2(y, x) / (2 * Math.PI))).toBeCloseTo(710.5, 0);
  expect(MILKY_WAY_HEIGHT * (0.5 - Math.asin(z) / Math.PI)).toBeCloseTo(1289.5, 0);
});
