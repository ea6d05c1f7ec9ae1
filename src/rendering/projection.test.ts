import fc from 'fast-check';
import { vec2, vec3 } from 'gl-matrix';

import { createScene } from '../../test/skyScenes';
import { toDirection } from '../astronomy/directions';

import {
  ALL_SKY_ZOOM,
  createProjection,
  projectDirection,
  unprojectPoint,
  updateProjection,
} from './projection';

function createPhoneProjection(pose) {
  const projection = createProjection(390, 844);
  updateProjection(projection, createScene({ azimuthDeg: 0, altitudeDeg: 0, ...pose }));
  return projection;
}

function projectHorizontal(projection, azimuthDeg, altitudeDeg) {
  const point = vec2.create();
  const isInFront = projectDirection(point, projection, toDirection({ azimuthDeg, altitudeDeg }));
  return { x: point[0], y: point[1], isInFront };
}

test('puts the pointing axis at the centre of the uncovered sky', () => {
  const { x, y } = projectHorizontal(
    createPhoneProjection({ azimuthDeg: 70, altitudeDeg: 25, centerY: 256 }),
    70,
    25,
  );
  expect([x, y]).toEqual([expect.closeTo(195), expect.closeTo(256)]);
});

test.each([1, 4, 16])('shows 60° / %d across the short side', (zoom) => {
  expect(projectHorizontal(createPhoneProjection({ zoom }), 30 / zoom, 0).x).toBeCloseTo(390, 1);
});

test('draws higher altitudes nearer the top', () => {
  expect(projectHorizontal(createPhoneProjection({}), 0, 10).y).toBeLessThan(390);
});

test('fits the horizon to the width at the all-sky zoom', () => {
  const projection = createPhoneProjection({
    azimuthDeg: 180,
    altitudeDeg: 90,
    zoom: ALL_SKY_ZOOM,
  });
  expect(projectHorizontal(projection, 90, 0).x).toBeCloseTo(0, 1);
});

test('spans the 67° of a 26 mm lens along the long side over the camera', () => {
  const projection = createPhoneProjection({ isOverCamera: true, centerY: 422 });
  expect(projectHorizontal(projection, 0, 33.654).y).toBeCloseTo(0, 1);
});

test('magnifies about the centre like the scaled camera preview', () => {
  const getOffset = (zoom) =>
    projectHorizontal(createPhoneProjection({ isOverCamera: true, zoom }), 2, 0).x - 195;
  expect(getOffset(8)).toBeCloseTo(8 * getOffset(1), 2);
});

test('reports a direction behind the camera, on the side to turn to', () => {
  const { x, isInFront } = projectHorizontal(createPhoneProjection({ isOverCamera: true }), 120, 0);
  expect(isInFront).toBe(false);
  expect(x).toBeGreaterThan(390);
});

test('unprojects every point of the view back to itself', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const poses = fc.record({
    azimuthDeg: between(0, 360),
    altitudeDeg: between(-90, 90),
    zoom: between(1, 16),
    isOverCamera: fc.boolean(),
  });
  fc.assert(
    fc.property(poses, between(0, 390), between(0, 844), (pose, x, y) => {
      const projection = createPhoneProjection(pose);
      const point = vec2.create();
      projectDirection(point, projection, unprojectPoint(vec3.create(), projection, x, y));
      expect(vec2.distance(point, [x, y])).toBeLessThan(0.02);
    }),
    { seed: 1 },
  );
});
