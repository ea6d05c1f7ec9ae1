import fc from 'fast-check';

import { computeFrame, MAX_ZOOM, MIN_ZOOM, zoomCamera } from './mapCamera';

const VIEWPORT = { width: 390, height: 760 };
const CAMERA = { x: 0.58, y: 0.4, zoom: 12 };

test('keeps the place under the fingers still while zooming', () => {
  const { x, y, zoom } = zoomCamera(CAMERA, 1.3, { x: 295, y: 180 }, VIEWPORT);
  expect(x + 100 / 2 ** zoom).toBeCloseTo(CAMERA.x + 100 / 2 ** 12, 10);
  expect(y - 200 / 2 ** zoom).toBeCloseTo(CAMERA.y - 200 / 2 ** 12, 10);
});

test.each([
  [20, MAX_ZOOM],
  [-20, MIN_ZOOM],
])('stops a zoom change of %d at the limit', (zoomChange, expectedZoom) => {
  expect(zoomCamera(CAMERA, zoomChange, { x: 0, y: 0 }, VIEWPORT).zoom).toBe(expectedZoom);
});

test('keeps the frame while the camera moves a little', () => {
  const { centerX } = computeFrame(CAMERA, VIEWPORT);
  expect(computeFrame({ ...CAMERA, x: centerX + 50 / 2 ** 12 }, VIEWPORT)).toEqual(
    computeFrame(CAMERA, VIEWPORT),
  );
});

test('covers the viewport with the frame, for every camera', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(
      fc.record({ x: between(-2, 2), y: between(0, 1), zoom: between(MIN_ZOOM, MAX_ZOOM) }),
      (camera) => {
        const frame = computeFrame(camera, VIEWPORT);
        const reachX = Math.abs(camera.x - frame.centerX) + VIEWPORT.width / 2 / 2 ** camera.zoom;
        const reachY = Math.abs(camera.y - frame.centerY) + VIEWPORT.height / 2 / 2 ** camera.zoom;
        expect(reachX * frame.worldSize).toBeLessThan(frame.width / 2);
        expect(reachY * frame.worldSize).toBeLessThan(frame.height / 2);
      },
    ),
    { seed: 8 },
  );
});
