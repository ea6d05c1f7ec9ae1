import { vec3, vec4 } from 'gl-matrix';

import { writeProperMotion } from '../../astronomy/starPositions';
import { ASTERISMS, CONSTELLATIONS } from '../../catalog/constellations';
import { getStarTable } from '../../catalog/stars';
import { stepToward } from '../fade';
import { setBlendMode } from '../gl/blending';
import { createQuadMesh } from '../gl/geometry';
import { createShaderProgram } from '../gl/shaderProgram';
import { COMMON_GLSL, PROJECTION_GLSL, REFRACTION_GLSL, RING_NAME_GLSL } from '../shaderChunks';
import { SKY_COLORS } from '../skyColors';
import type { LayerContext, SkyLayer } from '../skyLayer';
import { smoothstep } from '../smoothstep';
import { readStarPosition, readStarVector } from '../starField';
import type { SkyContents } from '../tracking/skyContents';

import { STAR_RADIUS_GLSL } from './starShader';

/** An asterism shows only while it is highlighted. */
const FIGURES = [...CONSTELLATIONS, ...ASTERISMS];
const ATTRIBUTE_SIZES = [4, 3, 4, 3, 1];

const VERTEX_GLSL = /* glsl */ `
${COMMON_GLSL}
${PROJECTION_GLSL}
${REFRACTION_GLSL}
${STAR_RADIUS_GLSL}
const float CONSTELLATION_COUNT = ${CONSTELLATIONS.length}.0;

// The J2000 vector and the magnitude of each star.
layout(location = 0) in vec4 startStar;
layout(location = 1) in vec3 startProperMotion;
layout(location = 2) in vec4 endStar;
layout(location = 3) in vec3 endProperMotion;
layout(location = 4) in float figureIndex;
uniform float yearsSinceJ2000;
// The index and opacity of the figure that turns gold, then of the one that was gold.
uniform vec4 highlights;
uniform float belowHorizonOpacity;

out vec2 screenPoint;
out float sideOffset;
out float opacity;
flat out float goldFactor;

void main() {
  vec3 startDirection = computeApparentDirection(startStar.xyz + yearsSinceJ2000 * startProperMotion);
  vec3 endDirection = computeApparentDirection(endStar.xyz + yearsSinceJ2000 * endProperMotion);
  vec2 start, end;
  bool isStartInFront = projectDirection(startDirection, start);
  bool isEndInFront = projectDirection(endDirection, end);
  float startGap = 2.0 + 1.5 * computeCoreRadius(startStar.w);
  float endGap = 2.0 + 1.5 * computeCoreRadius(endStar.w);

  goldFactor = figureIndex == highlights.x ? highlights.y : figureIndex == highlights.z ? highlights.w : 0.0;
  float figureOpacity = figureIndex < CONSTELLATION_COUNT ? 1.0 : goldFactor;
  if (!isStartInFront || !isEndInFront || figureOpacity == 0.0 || distance(start, end) <= startGap + endGap) {
    gl_Position = CULLED_POSITION;
    return;
  }

  vec2 corner = QUAD_CORNER;
  vec2 along = normalize(end - start);
  sideOffset = corner.y * (goldFactor > 0.0 ? 5.0 : 1.5);
  screenPoint = corner.x < 0.0 ? start + startGap * along : end - endGap * along;
  screenPoint += sideOffset * vec2(-along.y, along.x);
  gl_Position = toClipPosition(screenPoint);
  float sinAltitude = corner.x < 0.0 ? startDirection.z : endDirection.z;
  opacity = figureOpacity * mix(belowHorizonOpacity, 1.0, smoothRamp(-0.05, 0.1, sinAltitude));
}
`;

const FRAGMENT_GLSL = /* glsl */ `
${COMMON_GLSL}
${RING_NAME_GLSL}
uniform vec2 viewCenter;
uniform float perspectiveFactor;
uniform float starScale;
uniform vec3 lineColor;
uniform vec3 goldColor;
uniform float layerOpacity;

in vec2 screenPoint;
in float sideOffset;
in float opacity;
flat in float goldFactor;
out vec4 fragmentColor;

void main() {
  float width = starScale * mix(0.7, 1.0, goldFactor);
  float coverage = clamp((width / 2.0 - abs(sideOffset)) * pixelsPerPoint + 0.5, 0.0, 1.0);
  float focus = smoothRamp(470.0, 130.0, distance(screenPoint, viewCenter));
  // A camera picture is busier than the rendered sky.
  float plainAlpha = coverage * (0.1 + 0.27 * focus + 0.1 * daylightFactor + 0.35 * perspectiveFactor);
  float goldAlpha = 0.8 * coverage + 0.13 * exp(-sideOffset * sideOffset / 5.0);
  vec4 color = mix(vec4(lineColor, 1.0) * plainAlpha, vec4(goldColor, 1.0) * goldAlpha, goldFactor);
  color *= layerOpacity * opacity * (1.0 - 0.88 * computeRingNameMask(screenPoint));
  fragmentColor = applyNightVision(color);
}
`;

function createSegmentData(): Float32Array {
  const position = vec3.create();
  const { magnitude } = getStarTable();
  const properMotion = vec3.create();
  const data: number[] = [];
  FIGURES.forEach(({ segmentStarIndexes }, figureIndex) => {
    segmentStarIndexes.forEach((starIndex, endIndex) => {
      readStarVector(position, starIndex);
      writeProperMotion(properMotion, readStarPosition(starIndex));
      data.push(position[0], position[1], position[2], magnitude[starIndex]!);
      data.push(properMotion[0], properMotion[1], properMotion[2]);
      if (endIndex % 2 === 1) data.push(figureIndex);
    });
  });
  return new Float32Array(data);
}

/** The 88 line figures, with the highlighted one in gold. */
export function createConstellationLineLayer(
  { gl }: LayerContext,
  contents: SkyContents,
): SkyLayer {
  const program = createShaderProgram(gl, VERTEX_GLSL, FRAGMENT_GLSL);
  const mesh = createQuadMesh(gl, ATTRIBUTE_SIZES, createSegmentData());
  const highlights = vec4.fromValues(-1, 1, -1, 0);
  const uniforms = {
    highlights,
    lineColor: vec3.create(),
    goldColor: vec3.create(),
    layerOpacity: 0,
    belowHorizonOpacity: 0,
  };

  return {
    update({ scene, style, darknessFactor, daylightFactor, fadeStep }) {
      const figure = contents.highlightedFigure;
      const figureIndex = figure ? FIGURES.indexOf(figure) : -1;
      if (figureIndex !== highlights[0]) {
        const opacity = figureIndex === highlights[2] ? highlights[3] : 0;
        vec4.set(highlights, figureIndex, opacity, highlights[0], highlights[1]);
      }
      highlights[1] = stepToward(highlights[1], 1, fadeStep);
      highlights[3] = stepToward(highlights[3], 0, fadeStep);

      vec3.lerp(uniforms.lineColor, SKY_COLORS.line, SKY_COLORS.white, daylightFactor);
      vec3.lerp(uniforms.goldColor, SKY_COLORS.daylightGold, SKY_COLORS.gold, darknessFactor);
      uniforms.belowHorizonOpacity = Math.min(1, 2 * (1 - contents.groundOpacity));
      uniforms.layerOpacity = style.hiddenLayers.includes('constellationLines')
        ? 0
        : contents.figureOpacity * smoothstep(10, 5, scene.zoom);
      return highlights[1] < 1 || highlights[3] > 0;
    },
    draw(frame) {
      if (uniforms.layerOpacity === 0) return;
      setBlendMode(gl, 'over');
      program.use(uniforms, frame.uniforms);
      mesh.draw();
    },
    dispose() {
      program.dispose();
      mesh.dispose();
    },
  };
}
