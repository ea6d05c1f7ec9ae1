import { mat3, vec3 } from 'gl-matrix';

import { computeSeparationDeg, toHorizontal } from '../../src/astronomy/directions';
import { writeJ2000Vector } from '../../src/astronomy/frames';
import { runToCompletion } from '../../src/astronomy/slices';
import { LANDMARKS } from '../../src/catalog/landmarks';
import { createOrientation, writeUprightOrientation } from '../../src/orientation/viewOrientation';
import { createBlackHoleRenderer } from '../../src/rendering/journeys/blackHoleRenderer';
import {
  createBlackHoleScene,
  INITIAL_VIEWPOINT,
} from '../../src/rendering/journeys/blackHoleScene';
import { createGalaxyRenderer } from '../../src/rendering/journeys/galaxyRenderer';
import { updateJourneyProjection } from '../../src/rendering/journeys/journeyRenderer';
import { createProjection, projectDirection, unprojectPoint } from '../../src/rendering/projection';

import { createGlCanvas, loadTextureSource } from './glCanvas';

const WIDTH = 390;
const HEIGHT = 844;
const PIXELS_PER_POINT = 2;

let view;

/** Draws `scene` with every tile uploaded and every fade complete. */
async function drawScene(createRenderer, scene) {
  if (view?.createRenderer !== createRenderer) {
    const canvas = createGlCanvas(WIDTH, HEIGHT, PIXELS_PER_POINT);
    const options = { gl: canvas.gl, width: WIDTH, height: HEIGHT, loadTextureSource };
    const renderer = runToCompletion(
      createRenderer({ ...options, onNeedsRedraw: () => undefined }),
    );
    view = { createRenderer, canvas, renderer, projection: createProjection(WIDTH, HEIGHT) };
  }
  const { canvas, renderer, projection } = view;
  while (canvas.runFrame(() => renderer.drawFrame(scene, Infinity)) || !renderer.isLoaded()) {
    await new Promise(requestAnimationFrame);
  }
  updateJourneyProjection(projection, scene);
  view.pixels = canvas.readPixels();
}

function readRed(x, y) {
  const [column, row] = [x, y].map((points) => Math.floor(points * PIXELS_PER_POINT));
  return view.pixels[4 * (row * WIDTH * PIXELS_PER_POINT + column)];
}

export async function drawBlackHole(distance) {
  const scene = createBlackHoleScene({ ...INITIAL_VIEWPOINT, distance });
  await drawScene(createBlackHoleRenderer, scene);
  return scene;
}

/**
 * Walks up the image from the centre of the hole along each of `bearingsDeg`, and returns the angle
 * from that centre at which the black of the shadow ends.
 */
export async function measureShadowRadiiDeg(distance, bearingsDeg) {
  const { observerDirection } = await drawBlackHole(distance);
  const holeDirection = vec3.negate([], observerDirection);
  const center = [0, 0];
  projectDirection(center, view.projection, holeDirection);
  return bearingsDeg.map((bearingDeg) => {
    const bearingRad = (bearingDeg * Math.PI) / 180;
    const step = [0.25 * Math.sin(bearingRad), -0.25 * Math.cos(bearingRad)];
    let [x, y] = center;
    // The near side of the disc may cover the centre.
    while (readRed(x, y) > 0) [x, y] = [x + step[0], y + step[1]];
    while (readRed(x, y) === 0) [x, y] = [x + step[0], y + step[1]];
    return computeSeparationDeg(unprojectPoint([], view.projection, x, y), holeDirection);
  });
}

/** The angle from J2000 `coordinates` to the brightest pixel of the photograph within 2° of them. */
export async function measureBrightestOffsetDeg(coordinates) {
  const direction = writeJ2000Vector([], coordinates);
  const { azimuthDeg, altitudeDeg } = toHorizontal(direction);
  await drawScene(createGalaxyRenderer, {
    orientation: writeUprightOrientation(createOrientation(), azimuthDeg, altitudeDeg),
    zoom: 1,
    isNightVision: false,
    language: 'en',
    j2000ToEnu: mat3.create(),
    // Every label is behind the viewer.
    landmarkDirections: LANDMARKS.map(() => vec3.negate([], direction)),
    centeredIndex: null,
  });
  const { centerX, centerY } = view.projection;
  let brightest = { x: centerX, y: centerY, red: -1 };
  for (let y = centerY - 13; y <= centerY + 13; y += 0.5) {
    for (let x = centerX - 13; x <= centerX + 13; x += 0.5) {
      if (readRed(x, y) > brightest.red) brightest = { x, y, red: readRed(x, y) };
    }
  }
  return computeSeparationDeg(
    unprojectPoint([], view.projection, brightest.x, brightest.y),
    direction,
  );
}
