import { mat3 } from 'gl-matrix';

import { readReferenceTable } from '../../test/referenceTables';
import { computeSeparationDeg } from '../astronomy/directions';

import { writeAttitudeOrientation } from './deviceAttitude';
import { createOrientation } from './viewOrientation';

const TOLERANCE_DEG = 0.01;

describe.each(['android', 'ios'] as const)('%s attitude', (platform) => {
  test.each(readReferenceTable('pointing-test-vectors'))('matches the pose: $name', (pose) => {
    const [alpha, beta, gamma] = pose[`${platform}Euler`];
    const orientation = writeAttitudeOrientation(
      createOrientation(),
      { alpha, beta, gamma },
      platform,
    );
    const matrix = mat3.fromQuat(new Array(9), orientation);

    for (const column of [0, 1, 2]) {
      const expectedAxis = pose.expectedMatrix.map((row) => row[column]);
      const axis = matrix.slice(column * 3, column * 3 + 3);
      expect(computeSeparationDeg(axis, expectedAxis)).toBeLessThan(TOLERANCE_DEG);
    }
  });
});
