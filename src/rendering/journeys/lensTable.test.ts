import { traceRay } from '../../astronomy/blackHole';

import { LENS_TABLE_LENGTH, writeLensTable } from './lensTable';

const createTable = (distance) => writeLensTable(new Float32Array(LENS_TABLE_LENGTH), distance);

test.each([1.01, 1.5, 3, 20, 60])('the lens table inverts traceRay at r = %d', (distance) => {
  const sweepErrorsRad = [...createTable(distance)].slice(1).map((viewAngleRad, index) => {
    const expectedSweepRad = (2 * Math.PI * (index + 1)) / (LENS_TABLE_LENGTH - 1);
    return Math.abs(traceRay(distance, viewAngleRad) - expectedSweepRad);
  });
  expect(Math.max(...sweepErrorsRad)).toBeLessThan(0.04);
});

test('the lens table has the Einstein ring of a weak field at a great distance', () => {
  const distance = 10_000;
  const ringRadiusRad = createTable(distance)[(LENS_TABLE_LENGTH - 1) / 2];
  expect(ringRadiusRad / Math.sqrt(2 / distance)).toBeCloseTo(1, 1);
});
