import { vec3 } from 'gl-matrix';

import { writeProperMotion } from '../../astronomy/starPositions';
import { createLazyGetter } from '../../catalog/lookup';
import { getStarTable } from '../../catalog/stars';
import { setBlendMode } from '../gl/blending';
import { createQuadMesh } from '../gl/geometry';
import { createShaderProgram } from '../gl/shaderProgram';
import { REFRACTION_GLSL } from '../shaderChunks';
import type { LayerContext, SkyLayer } from '../skyLayer';
import { getFigureStarIndexes, getStarVectors, readStarPosition } from '../starField';

import { STAR_FRAGMENT_GLSL, STAR_VERTEX_GLSL } from './starShader';

const ATTRIBUTE_SIZES = [3, 3, 3];
const STRIDE = 9;

const VERTEX_GLSL = /* glsl */ `
${STAR_VERTEX_GLSL}
${REFRACTION_GLSL}
const float DAYLIGHT_FIGURE_LIMIT = 6.6;
// The widest halo, in points.
const float MAX_REACH = 64.0;

layout(location = 0) in vec3 position;
layout(location = 1) in vec3 properMotion;
// Magnitude, B-V, and 1 for a star of a constellation figure.
layout(location = 2) in vec3 appearance;
uniform float yearsSinceJ2000;
uniform float limitingMagnitude;

void main() {
  vec3 direction = computeApparentDirection(position + yearsSinceJ2000 * properMotion);
  vec2 screenPoint;
  bool isInFront = projectDirection(direction, screenPoint);
  vec2 overshoot = abs(screenPoint - viewSize / 2.0) - viewSize / 2.0;
  if (!isInFront || max(overshoot.x, overshoot.y) > MAX_REACH) {
    gl_Position = CULLED_POSITION;
    return;
  }
  float limit = mix(limitingMagnitude, DAYLIGHT_FIGURE_LIMIT, daylightFactor * appearance.z);
  emitStar(screenPoint, direction.z, appearance.x, appearance.y, limit, 1.0);
}
`;

/** Shared by the sky view and the still pictures. */
export const getStarAttributes = createLazyGetter(() => {
  const { count, magnitude, colorIndex } = getStarTable();
  const vectors = getStarVectors();
  const figureStarIndexes = getFigureStarIndexes();
  const properMotion = vec3.create();
  const data = new Float32Array(count * STRIDE);
  for (let starIndex = 0; starIndex < count; starIndex++) {
    const offset = starIndex * STRIDE;
    writeProperMotion(properMotion, readStarPosition(starIndex));
    for (let axis = 0; axis < 3; axis++) {
      data[offset + axis] = vectors[3 * starIndex + axis]!;
      data[offset + 3 + axis] = properMotion[axis]!;
    }
    data[offset + 6] = magnitude[starIndex]!;
    data[offset + 7] = colorIndex[starIndex]!;
    data[offset + 8] = figureStarIndexes.has(starIndex) ? 1 : 0;
  }
  return data;
});

/** Every catalogue star, from one static buffer. The vertex shader does all of the astronomy. */
export function createStarLayer({ gl }: LayerContext): SkyLayer {
  const program = createShaderProgram(gl, VERTEX_GLSL, STAR_FRAGMENT_GLSL);
  const mesh = createQuadMesh(gl, ATTRIBUTE_SIZES, getStarAttributes());
  return {
    update: () => false,
    draw(frame) {
      setBlendMode(gl, 'screen');
      program.use(frame.uniforms);
      mesh.draw();
    },
    dispose() {
      program.dispose();
      mesh.dispose();
    },
  };
}
