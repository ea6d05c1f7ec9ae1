import { vec2, vec3 } from 'gl-matrix';

import { rotateEnuToJ2000, toEquatorial } from '../../src/astronomy/frames';
import { applyRefraction } from '../../src/astronomy/refraction';
import { runToCompletion } from '../../src/astronomy/slices';
import { writeFixedDirection } from '../../src/astronomy/starPositions';
import { createGridMesh } from '../../src/rendering/gl/geometry';
import { createShaderProgram } from '../../src/rendering/gl/shaderProgram';
import { projectDirection, unprojectPoint } from '../../src/rendering/projection';
import { PROJECTION_GLSL, REFRACTION_GLSL } from '../../src/rendering/shaderChunks';
import { createSkyRenderer } from '../../src/rendering/skyRenderer';
import { createMovingObject } from '../../test/movingObjects';
import { createScene, createSceneAt, PHONE_SIZE, showScene } from '../../test/skyScenes';

import { createGlCanvas, loadTextureSource } from './glCanvas';

const { width, height } = PHONE_SIZE;
const MAX_FRAME_COUNT = 100;

const PROBE_VERTEX_GLSL = `${PROJECTION_GLSL}${REFRACTION_GLSL}
layout(location = 0) in vec2 corner;
uniform vec3 j2000Direction;
uniform vec2 startPoint;
uniform float unprojects;
flat out vec2 screenPoint;
void main() {
  vec3 direction = unprojects > 0.0 ? unprojectPoint(startPoint) : computeApparentDirection(j2000Direction);
  projectDirection(direction, screenPoint);
  gl_Position = vec4(2.0 * corner - 1.0, 0.0, 1.0);
}`;

// Each coordinate is written as two bytes, in steps of 1/64 point.
const PROBE_FRAGMENT_GLSL = `
flat in vec2 screenPoint;
out vec4 bytes;
void main() {
  ivec2 steps = ivec2(round(screenPoint * 64.0));
  bytes = vec4(steps >> 8, steps & 255) / 255.0;
}`;

/** The largest distance in points between the GLSL and TypeScript results, over the whole view. */
export function measureProjectionMismatch(pose) {
  const { frame } = showScene(createScene(pose));
  const { gl, readPixels } = createGlCanvas(1, 1);
  const program = createShaderProgram(gl, PROBE_VERTEX_GLSL, PROBE_FRAGMENT_GLSL);
  const quad = createGridMesh(gl, 1, 1);
  const runProbe = (uniforms) => {
    program.use(uniforms, frame.uniforms);
    quad.draw();
    const [highX, highY, lowX, lowY] = readPixels();
    return [(highX * 256 + lowX) / 64, (highY * 256 + lowY) / 64];
  };

  const mismatches = [];
  for (const x of [70, 195, 320]) {
    for (let y = 80; y < 800; y += 45) {
      const j2000Direction = unprojectPoint(vec3.create(), frame.projection, x, y);
      rotateEnuToJ2000(j2000Direction, j2000Direction, frame.skyFrame);
      const direction = writeFixedDirection(
        vec3.create(),
        toEquatorial(j2000Direction),
        frame.skyFrame,
      );
      const expected = vec2.create();
      projectDirection(expected, frame.projection, applyRefraction(direction, direction));
      const uniforms = { j2000Direction, startPoint: [x, y] };
      mismatches.push(vec2.distance(runProbe({ ...uniforms, unprojects: 0 }), expected));
      mismatches.push(vec2.distance(runProbe({ ...uniforms, unprojects: 1 }), [x, y]));
    }
  }
  return Math.max(...mismatches);
}

let canvas;
let renderer;
let pixels;
let pendingImages = [];
let drawCallCount = 0;
let frameTimeMs = 0;

function setUpRenderer() {
  canvas = createGlCanvas(width, height);
  for (const method of ['drawElements', 'drawArraysInstanced']) {
    const draw = canvas.gl[method];
    canvas.gl[method] = (...args) => {
      drawCallCount++;
      draw(...args);
    };
  }
  renderer = runToCompletion(
    createSkyRenderer({
      gl: canvas.gl,
      width,
      height,
      loadTextureSource(image) {
        pendingImages.push(loadTextureSource(image));
        return pendingImages.at(-1);
      },
      onNeedsRedraw() {},
    }),
  );
}

/** Runs live frames until the renderer rests. `at` is the id of an object to point at. */
export async function drawSky({ at, movingObjects = [], ...overrides }) {
  if (!renderer) setUpRenderer();
  const options = { ...overrides, movingObjects: movingObjects.map(createMovingObject) };
  const scene = at ? createSceneAt(at, options) : createScene(options);
  for (let frameCount = 1; frameCount <= MAX_FRAME_COUNT; frameCount++) {
    drawCallCount = 0;
    frameTimeMs += 100;
    // Only the last frame is looked at, and a software rasteriser is slow.
    canvas.gl.enable(canvas.gl.RASTERIZER_DISCARD);
    const needsFrame = canvas.runFrame(() => renderer.drawFrame(scene, frameTimeMs));
    if (!needsFrame && pendingImages.length === 0) {
      const result = { drawCallCount };
      canvas.gl.disable(canvas.gl.RASTERIZER_DISCARD);
      canvas.runFrame(() => renderer.drawFrame(scene, frameTimeMs));
      pixels = canvas.readPixels();
      return result;
    }
    await Promise.all(pendingImages);
    await new Promise((resolve) => setTimeout(resolve));
    pendingImages = [];
  }
  throw new Error(`The renderer still needed a frame after ${MAX_FRAME_COUNT}.`);
}

function listPixels({ x = width / 2, y = height / 2, radius = height } = {}) {
  const found = [];
  for (let row = Math.max(0, Math.round(y - radius)); row < Math.min(height, y + radius); row++) {
    for (
      let column = Math.max(0, Math.round(x - radius));
      column < Math.min(width, x + radius);
      column++
    ) {
      const [red, green, blue, alpha] = pixels.subarray(4 * (row * width + column));
      found.push({ x: column + 0.5, y: row + 0.5, red, green, blue, alpha });
    }
  }
  return found;
}

/** Figures of the last picture, in a square `area` or else the whole view. */
export function measurePixels(area) {
  const list = listPixels(area);
  const getMean = (channel) => list.reduce((sum, pixel) => sum + pixel[channel], 0) / list.length;
  const count = (predicate) => list.filter(predicate).length;
  const brightPixels = list.filter(({ green }) => green > 160);
  const getBrightCenter = (axis) =>
    brightPixels.reduce((sum, pixel) => sum + pixel[axis], 0) / brightPixels.length;
  return {
    red: getMean('red'),
    green: getMean('green'),
    blue: getMean('blue'),
    brightCount: brightPixels.length,
    brightCenter: { x: getBrightCenter('x'), y: getBrightCenter('y') },
    goldCount: count(({ red, blue }) => red > 120 && red > 1.6 * blue),
    greenOrBlueCount: count(({ green, blue }) => green > 0 || blue > 0),
    transparentShare: count(({ alpha }) => alpha === 0) / list.length,
    unpremultipliedCount: count(
      ({ red, green, blue, alpha }) => Math.max(red, green, blue) > alpha + 1,
    ),
  };
}
