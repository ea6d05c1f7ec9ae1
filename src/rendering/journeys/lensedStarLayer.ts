import { mat3 } from 'gl-matrix';

import { getStarTable } from '../../catalog/stars';
import { setBlendMode } from '../gl/blending';
import { createQuadMesh } from '../gl/geometry';
import { createShaderProgram } from '../gl/shaderProgram';
import { J2000_TO_MILKY_WAY } from '../layers/milkyWayLayout';
import { STAR_FRAGMENT_GLSL, STAR_VERTEX_GLSL } from '../layers/starShader';
import { getStarVectors } from '../starField';

import { type BlackHoleScene, HOLE_TO_MILKY_WAY } from './blackHoleScene';
import type { JourneyContext, JourneyLayer } from './journeyRenderer';
import { LENS_TABLE_LENGTH, writeLensTable } from './lensTable';

const STAR_COUNT = 6000;
const ATTRIBUTE_SIZES = [3, 2];
const STRIDE = 5;

const VERTEX_GLSL = /* glsl */ `
${STAR_VERTEX_GLSL}
const float LAST_ENTRY = ${LENS_TABLE_LENGTH - 1}.0;
const float MAX_MAGNIFICATION = 6.0;
const float DIMMING_MAGNITUDES = 0.6;
const float LIMITING_MAGNITUDE = 8.2;

layout(location = 0) in vec3 position;
// Magnitude and B-V.
layout(location = 1) in vec2 appearance;
uniform mat3 j2000ToHole;
uniform vec3 observerDirection;
uniform float viewAngles[${LENS_TABLE_LENGTH}];
// 1 for the image on the star's side of the hole, -1 for the one opposite.
uniform float imageSide;

void main() {
  vec3 direction = j2000ToHole * position;
  float cosSweep = dot(direction, observerDirection);
  vec3 tangent = direction - cosSweep * observerDirection;
  float sinSweep = max(length(tangent), 1e-5);
  float sweep = PI - imageSide * atan(sinSweep, -cosSweep);

  float entry = clamp(sweep / (2.0 * PI) * LAST_ENTRY, 0.0, LAST_ENTRY - 0.001);
  float startAngle = viewAngles[int(entry)];
  float endAngle = viewAngles[int(entry) + 1];
  float viewAngle = mix(startAngle, endAngle, fract(entry));
  float radialStretch = (startAngle - endAngle) * LAST_ENTRY / (2.0 * PI);
  float magnification = clamp(radialStretch * sin(viewAngle) / sinSweep, 1e-4, MAX_MAGNIFICATION);

  vec3 image = imageSide * sin(viewAngle) * tangent / sinSweep - cos(viewAngle) * observerDirection;
  vec2 screenPoint;
  bool isInFront = projectDirection(image, screenPoint);
  float magnitude = appearance.x + DIMMING_MAGNITUDES - 2.5 * log(magnification) / log(10.0);
  emitStar(screenPoint, 1.0, magnitude, appearance.y, LIMITING_MAGNITUDE, float(isInFront));
}
`;

function createStarData(): Float32Array {
  const { magnitude, colorIndex } = getStarTable();
  const vectors = getStarVectors();
  const data = new Float32Array(STAR_COUNT * STRIDE);
  for (let starIndex = 0; starIndex < STAR_COUNT; starIndex++) {
    const offset = starIndex * STRIDE;
    for (let axis = 0; axis < 3; axis++) data[offset + axis] = vectors[3 * starIndex + axis]!;
    data[offset + 3] = magnitude[starIndex]!;
    data[offset + 4] = colorIndex[starIndex]!;
  }
  return data;
}

/** The brightest stars of the catalogue, twice each. They stay points, however the sky is stretched. */
export function createLensedStarLayer(context: JourneyContext): JourneyLayer<BlackHoleScene> {
  const { gl } = context;
  const program = createShaderProgram(gl, VERTEX_GLSL, STAR_FRAGMENT_GLSL);
  const mesh = createQuadMesh(gl, ATTRIBUTE_SIZES, createStarData());
  const milkyWayToHole = mat3.transpose(mat3.create(), HOLE_TO_MILKY_WAY);
  const j2000ToHole = mat3.multiply(mat3.create(), milkyWayToHole, J2000_TO_MILKY_WAY);
  const viewAngles = new Float32Array(LENS_TABLE_LENGTH);
  let tableDistance: number | null = null;

  return {
    draw({ distance, observerDirection }) {
      if (distance !== tableDistance) writeLensTable(viewAngles, distance);
      tableDistance = distance;
      setBlendMode(gl, 'screen');
      for (const imageSide of [1, -1]) {
        program.use({ j2000ToHole, viewAngles, observerDirection, imageSide }, context.uniforms);
        mesh.draw();
      }
      return false;
    },
    dispose() {
      program.dispose();
      mesh.dispose();
    },
  };
}
