import { COMMON_GLSL, PROJECTION_GLSL } from '../shaderChunks';

import { MOON_GLSL } from './moonShader';
import { PLANET_GLSL } from './planetShader';
import { SUN_GLSL } from './sunShader';

/** Selects the shading function of an instance. */
export const DISC_KINDS = { sun: 0, moon: 1, planet: 2, saturn: 3, galileanMoon: 4 } as const;

/** The number of floats in each attribute of the vertex shader. */
export const DISC_ATTRIBUTE_SIZES = [4, 4, 3, 3, 3, 4];

export const DISC_VERTEX_GLSL = /* glsl */ `
${COMMON_GLSL}
${PROJECTION_GLSL}
// Centre and radius in points, then the clockwise angle of the disc frame's y axis.
layout(location = 0) in vec4 placement;
// Kind, quad half-size in radii, opacity, sine of the altitude.
layout(location = 1) in vec4 style;
layout(location = 2) in vec3 instanceSunDirection;
layout(location = 3) in vec3 northPole;
layout(location = 4) in vec3 primeMeridian;
layout(location = 5) in vec4 instanceDetail;

out vec2 discPoint;
flat out int kind;
flat out float radius;
flat out float quadRadius;
flat out vec4 tint;
flat out vec3 sunDirection;
flat out mat3 bodyToDisc;
flat out vec4 detail;

void main() {
  kind = int(style.x);
  radius = placement.z;
  quadRadius = style.y;
  sunDirection = instanceSunDirection;
  bodyToDisc = mat3(primeMeridian, cross(northPole, primeMeridian), northPole);
  detail = instanceDetail;
  float extraAirMass = min(computeAirMass(style.w), 16.0) - 1.0;
  // A small Sun stays white at any altitude, or it would be darker than its own glare.
  if (kind == ${DISC_KINDS.sun}) extraAirMass *= smoothRamp(18.0, 50.0, radius);
  tint = style.z * vec4(exp(-extraAirMass * vec3(0.0, 0.014, 0.04)), 1.0);

  discPoint = QUAD_CORNER * quadRadius;
  vec2 up = vec2(sin(placement.w), -cos(placement.w));
  vec2 right = vec2(-up.y, up.x);
  gl_Position = toClipPosition(placement.xy + radius * (discPoint.x * right + discPoint.y * up));
}
`;

export const DISC_FRAGMENT_GLSL = /* glsl */ `
${COMMON_GLSL}
// 1 where unlit parts hide what is behind them, 0 where a bright sky lies in front of them.
uniform float solidity;
// 1 in the sky, 0 in a picture of the body alone.
uniform float glowsInAir;
// 1 divides the colour by alpha. That is valid only for one disc on a transparent background.
uniform float outputsStraightAlpha;

in vec2 discPoint;
flat in int kind;
flat in float radius;
flat in float quadRadius;
flat in vec4 tint;
flat in vec3 sunDirection;
flat in mat3 bodyToDisc;
flat in vec4 detail;
out vec4 fragmentColor;

const vec3 NIGHT_SKY_COLOR = vec3(0.016, 0.036, 0.1);

// The share of a pixel that is inside an edge, from its depth inside that edge in radii.
float computeCoverage(float depth) {
  return clamp(depth * radius * pixelsPerPoint + 0.5, 0.0, 1.0);
}

// Takes a glow to zero at the edge of the quad.
float computeGlowWindow(vec2 point) {
  return smoothRamp(quadRadius, mix(1.0, quadRadius, 0.3), length(point));
}

vec3 compressHighlights(vec3 color) {
  return min(color, 0.75) + 0.25 * tanh(4.0 * clamp(color - 0.75, 0.0, 2.0));
}

// Light that brightens what is behind it, much as screen blending does.
vec4 emitLight(vec3 color) {
  return vec4(color, max(color.r, max(color.g, color.b)));
}

// The sky's light is added only where a surface is dark: on lit ground it would be a blue haze.
float computeUnlitFactor(float brightness) {
  return smoothRamp(0.36, 0.08, brightness);
}

vec4 applySkyLight(vec3 color) {
  vec4 light = emitLight(color);
  vec3 skyColor = NIGHT_SKY_COLOR * (1.0 - nightVisionFactor) * computeUnlitFactor(light.a);
  return light + solidity * (1.0 - light.a) * vec4(skyColor, 1.0);
}

${SUN_GLSL}
${MOON_GLSL}
${PLANET_GLSL}

// detail holds the colour.
vec4 shadeGalileanMoon(vec2 point) {
  float halo = 0.45 * exp(1.0 - length(point)) * computeGlowWindow(point);
  return emitLight(detail.rgb * mix(halo, 1.0, computeCoverage(1.0 - length(point))));
}

void main() {
  vec4 color;
  if (kind == ${DISC_KINDS.sun}) color = shadeSun(discPoint);
  else if (kind == ${DISC_KINDS.moon}) color = shadeMoon(discPoint);
  else if (kind == ${DISC_KINDS.planet}) color = shadePlanet(discPoint, false);
  else if (kind == ${DISC_KINDS.saturn}) color = shadeSaturn(discPoint);
  else color = shadeGalileanMoon(discPoint);
  // Interleaved gradient noise hides the 8-bit steps of the glows.
  float noise = fract(52.9829189 * fract(dot(gl_FragCoord.xy, vec2(0.06711056, 0.00583715))));
  color.rgb += (noise - 0.5) * min(color.a, 1.0 / 255.0);
  fragmentColor = applyNightVision(min(color, 1.0) * tint);
  if (outputsStraightAlpha > 0.0) fragmentColor.rgb /= max(fragmentColor.a, 1.0 / 255.0);
}
`;
