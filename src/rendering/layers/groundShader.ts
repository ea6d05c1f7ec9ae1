import { ATMOSPHERE_GLSL } from '../atmosphereColors';
import { COMMON_GLSL, PROJECTION_GLSL } from '../shaderChunks';

import {
  CREST_SAMPLE_COUNT,
  FOREST_DISTANCE_RANGE,
  FOREST_HEIGHT,
  FOREST_WIDTH,
  HIGHEST_CREST_DEG,
  LOWEST_CREST_DEG,
  RELIEF_HEIGHT,
  RELIEF_SPAN_DEG,
  RELIEF_WIDTH,
} from './groundLayout';

export const GROUND_VERTEX_GLSL = /* glsl */ `
${COMMON_GLSL}
${PROJECTION_GLSL}
${ATMOSPHERE_GLSL}
const vec3 DAY_HAZE_COLOR = vec3(0.52, 0.72, 0.94);

// The centre and half size of one cell of a grid over the view, as fractions of it.
layout(location = 0) in vec4 cell;

out vec3 direction;
out vec3 hazeColor;
// Positive where the Sun lights the slopes that face increasing azimuth.
out float sunSide;
out float degreesPerPixel;
flat out vec3 middleColor;
flat out vec3 nearColor;

vec2 getCorner(vec2 corner) {
  return (cell.xy + corner * cell.zw) * viewSize;
}

bool isCellInSky() {
  float lowestSine = min(
    min(unprojectPoint(getCorner(vec2(-1.0, -1.0))).z, unprojectPoint(getCorner(vec2(1.0, -1.0))).z),
    min(unprojectPoint(getCorner(vec2(-1.0, 1.0))).z, unprojectPoint(getCorner(vec2(1.0, 1.0))).z));
  return lowestSine > sin(radians(float(${HIGHEST_CREST_DEG})));
}

void main() {
  vec2 screenPoint = getCorner(QUAD_CORNER);
  gl_Position = isCellInSky() ? CULLED_POSITION : toClipPosition(screenPoint);
  direction = unprojectPoint(screenPoint);
  float depth = -dot(direction, deviceToEnu[2]);
  degreesPerPixel = degrees((1.0 + depth) / (2.0 * pointsPerRadian * pixelsPerPoint));

  float sunwardCosine = computeSunwardCosine(direction);
  vec3 twilightHaze = mix(
    computeAtmosphereColor(3.0, sunwardCosine), computeAtmosphereColor(22.0, sunwardCosine), 0.42);
  hazeColor = mix(twilightHaze, DAY_HAZE_COLOR, daylightFactor);
  sunSide = clamp(6.0 * (direction.y * sunDirection.x - direction.x * sunDirection.y), -1.0, 1.0);
  middleColor = atmosphereColors[MIDDLE_GROUND_INDEX];
  nearColor = atmosphereColors[NEAR_GROUND_INDEX];
}
`;

export const GROUND_FRAGMENT_GLSL = /* glsl */ `
${COMMON_GLSL}
const float LOWEST_CREST_DEG = float(${LOWEST_CREST_DEG});
const float HIGHEST_CREST_DEG = float(${HIGHEST_CREST_DEG});
const int CREST_SAMPLE_COUNT = ${CREST_SAMPLE_COUNT};
const float FOREST_ASPECT_RATIO = float(${FOREST_WIDTH / FOREST_HEIGHT});
const float FOREST_DISTANCE_PER_SPAN = float(${FOREST_DISTANCE_RANGE / FOREST_WIDTH});
const vec2 RELIEF_SIZE_DEG = vec2(${RELIEF_SPAN_DEG}, ${(RELIEF_SPAN_DEG * RELIEF_HEIGHT) / RELIEF_WIDTH});
const vec3 VILLAGE_COLOR = vec3(1.0, 0.66, 0.3);

uniform sampler2D crests;
uniform sampler2D forest;
uniform sampler2D relief;
uniform float groundOpacity;
uniform float villageOpacity;

in vec3 direction;
in vec3 hazeColor;
in float sunSide;
in float degreesPerPixel;
flat in vec3 middleColor;
flat in vec3 nearColor;
out vec4 fragmentColor;

float azimuthDeg;
float altitudeDeg;
// Premultiplied. The ridges are added from near to far, each behind the last.
vec4 ground = vec4(0.0);

// Sixteen-bit samples are interpolated here, because a texture filter is not precise enough.
float computeDepthBelowCrestDeg(int ridge) {
  float position = azimuthDeg / 360.0 * float(CREST_SAMPLE_COUNT);
  int column = int(position);
  vec2 left = texelFetch(crests, ivec2(column & (CREST_SAMPLE_COUNT - 1), ridge), 0).rg;
  vec2 right = texelFetch(crests, ivec2((column + 1) & (CREST_SAMPLE_COUNT - 1), ridge), 0).rg;
  float fraction = dot(mix(left, right, fract(position)), vec2(256.0, 1.0) / 257.0);
  return mix(LOWEST_CREST_DEG, HIGHEST_CREST_DEG, fraction) - altitudeDeg;
}

// The forest strip, repeating every spanDeg, at heightDeg above its base.
vec3 sampleForest(float spanDeg, float heightDeg) {
  return textureLod(forest, vec2(azimuthDeg, heightDeg * FOREST_ASPECT_RATIO) / spanDeg, 0.0).rgb;
}

vec3 applyMist(vec3 color, int ridge, float depthDeg, float mistNoise, float strength, float haziness) {
  float amount = smoothRamp(0.2, 3.0 + 1.5 * float(ridge), depthDeg) * (0.6 + 0.6 * mistNoise);
  return mix(color, mix(middleColor, hazeColor, haziness), amount * strength);
}

void addBehind(vec3 color, float insideDeg) {
  ground += vec4(color, 1.0) * clamp(insideDeg / degreesPerPixel + 0.5, 0.0, 1.0) * (1.0 - ground.a);
}

void addWoodedRidge(int ridge, float spanDeg, vec3 color, float mistStrength) {
  float depthDeg = computeDepthBelowCrestDeg(ridge);
  // The trunks start below the crest.
  float treeSample = sampleForest(spanDeg, 0.004 * spanDeg - depthDeg).r;
  float treeInsideDeg = treeSample > 0.02 ? (treeSample - 0.5) * FOREST_DISTANCE_PER_SPAN * spanDeg : -1.0;
  addBehind(applyMist(color, ridge, depthDeg, 0.5, mistStrength, 0.1), max(depthDeg, treeInsideDeg));
}

void addBareRidge(int ridge, vec3 color, float mistStrength, float haziness) {
  float depthDeg = computeDepthBelowCrestDeg(ridge);
  if (depthDeg < -degreesPerPixel) return;
  vec2 reliefPoint = vec2(azimuthDeg + 17.0 * float(ridge), 10.0 - altitudeDeg) / RELIEF_SIZE_DEG;
  vec2 rock = textureLod(relief, reliefPoint, 0.0).rg;
  float shading = (rock.r - 0.5) * (sunSide < 0.0 ? -1.0 : 1.0) * mix(0.5, 1.0, abs(sunSide));
  color *= 1.0 + 0.45 * shading * exp(-max(depthDeg, 0.0) / 2.8);
  color = applyMist(color, ridge, depthDeg, rock.g, mistStrength, haziness);
  if (ridge == 2) {
    vec2 lights = sampleForest(90.0, altitudeDeg + 8.4).gb;
    color += villageOpacity * VILLAGE_COLOR * (lights.x + 0.07 * lights.y);
  }
  addBehind(color, depthDeg);
}

void main() {
  azimuthDeg = degrees(atan(direction.x, direction.y)) + 360.0;
  altitudeDeg = degrees(atan(direction.z, length(direction.xy)));

  if (altitudeDeg < -3.0) {
    addWoodedRidge(4, 90.0, nearColor * mix(1.0, 0.6, smoothRamp(-12.0, -40.0, altitudeDeg)), 0.0);
  }
  if (altitudeDeg < -1.5 && ground.a < 1.0) addWoodedRidge(3, 36.0, mix(nearColor, middleColor, 0.26), 0.3);
  if (ground.a < 1.0) addBareRidge(2, mix(nearColor, middleColor, 0.62), 0.55, 0.1);
  if (ground.a < 1.0) addBareRidge(1, mix(middleColor, hazeColor, 0.06), 0.7, 0.3);
  if (ground.a < 1.0) addBareRidge(0, mix(middleColor, hazeColor, 0.3), 0.8, 0.55);

  ground.rgb = ground.rgb * mix(1.0, 0.6, nightVisionFactor) + ground.a * computeDither(gl_FragCoord.xy);
  fragmentColor = applyNightVision(groundOpacity * max(ground, 0.0));
}
`;
