import { computeObjectPosition } from '../../src/astronomy/objectPosition';
import { runToCompletion } from '../../src/astronomy/slices';
import { getSkyObject } from '../../src/catalog/objects';
import { createSkyRenderer } from '../../src/rendering/skyRenderer';
import { createObjectLocation } from '../../src/rendering/tracking/trackedObject';
import { createScene } from '../../test/skyScenes';

import { createGlCanvas, loadTextureSource } from './glCanvas';

const SIZE = 390;
/** Above earthshine and a twilight sky, and below the darkest sunlit mare. */
const LIT_RED_THRESHOLD = 70;

let view;

/** Draws the sky with an object in the centre, and returns the object's drawn radius. */
export async function drawObject(objectId, sceneOptions, pixelsPerPoint = 1) {
  if (!view) {
    const canvas = createGlCanvas(SIZE, SIZE, pixelsPerPoint);
    const options = { gl: canvas.gl, width: SIZE, height: SIZE, loadTextureSource };
    view = {
      canvas,
      renderer: runToCompletion(createSkyRenderer({ ...options, onNeedsRedraw: () => undefined })),
    };
  }
  const { timeMs, observer } = createScene(sceneOptions);
  const { azimuthDeg, altitudeDeg } = computeObjectPosition(
    getSkyObject(objectId),
    timeMs,
    observer,
  );
  const scene = createScene({ ...sceneOptions, azimuthDeg, altitudeDeg, centerY: SIZE / 2 });
  const hiddenLayers = ['constellationLines', 'ground', 'labels'];
  await view.renderer.drawStill(scene, { width: SIZE, height: SIZE, pixelsPerPoint, hiddenLayers });
  const location = createObjectLocation();
  view.renderer.locateObject(objectId, location);
  return location.drawnRadius;
}

/** The pixels between two distances from the centre; `x` runs right and `y` up. */
function listPixels(innerRadius, outerRadius) {
  const bytes = view.canvas.readPixels();
  return Array.from({ length: SIZE * SIZE }, (_, index) => {
    const [red, green, blue, alpha] = bytes.subarray(4 * index, 4 * index + 4);
    const x = (index % SIZE) + 0.5 - SIZE / 2;
    const y = SIZE / 2 - Math.floor(index / SIZE) - 0.5;
    return { x, y, red, green, blue, alpha };
  }).filter(({ x, y }) => Math.hypot(x, y) >= innerRadius && Math.hypot(x, y) < outerRadius);
}

const computeMean = (pixels, key) =>
  pixels.reduce((sum, pixel) => sum + pixel[key], 0) / pixels.length;

export function measureMeanColor(innerRadius, outerRadius) {
  const pixels = listPixels(innerRadius, outerRadius);
  return Object.fromEntries(
    ['red', 'green', 'blue', 'alpha'].map((key) => [key, computeMean(pixels, key)]),
  );
}

/** The direction of the centroid of the lit pixels within `radius`, clockwise from up. */
export function measureLitDirectionDeg(radius) {
  const litPixels = listPixels(0, radius).filter(({ red }) => red > LIT_RED_THRESHOLD);
  const angleRad = Math.atan2(computeMean(litPixels, 'x'), computeMean(litPixels, 'y'));
  return ((angleRad * 180) / Math.PI + 360) % 360;
}
