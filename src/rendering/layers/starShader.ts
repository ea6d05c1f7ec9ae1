import { COMMON_GLSL, PROJECTION_GLSL, RING_NAME_GLSL } from '../shaderChunks';
import { COLOR_INDEX_STEP, LOWEST_COLOR_INDEX, STAR_COLORS } from '../skyColors';

/** The radius of a star's core in points. */
export const STAR_RADIUS_GLSL = /* glsl */ `
uniform float starScale;

float computeCoreRadius(float magnitude) {
  float radius = 0.54 + 0.5 * pow(max(6.5 - magnitude, 1e-4) / 2.6, 1.66);
  return starScale * min(4.6, radius * pow(zoom, 0.16));
}
`;

/** The start of a vertex shader whose `main` calls `emitStar`. */
export const STAR_VERTEX_GLSL = /* glsl */ `
${COMMON_GLSL}
${PROJECTION_GLSL}
${RING_NAME_GLSL}
${STAR_RADIUS_GLSL}
const int COLOR_COUNT = ${STAR_COLORS.length / 3};
// A smaller core would flicker as it crosses pixels.
const float MIN_CORE_RADIUS_PX = 0.8;

uniform vec3 starColors[COLOR_COUNT];
// The Moon's centre and radius in points.
uniform vec3 moonDisc;
// In magnitudes.
uniform float twilightDimming;

// The offset from the star in core radii, then as a fraction of the quad.
out vec4 offsets;
flat out vec4 colorAndOpacity;
flat out vec4 haloColorAndStrength;

vec3 computeStarColor(float colorIndex) {
  float position = (colorIndex - (${LOWEST_COLOR_INDEX})) / ${COLOR_INDEX_STEP};
  position = clamp(position, 0.0, float(COLOR_COUNT) - 1.001);
  return mix(starColors[int(position)], starColors[int(position) + 1], fract(position));
}

void emitStar(
  vec2 screenPoint, float sinAltitude, float magnitude, float colorIndex, float limit, float opacity
) {
  // Extinction is capped, so that a planet on the horizon and the sky under the ground stay readable.
  float extraAirMass = min(computeAirMass(sinAltitude) - 1.0, 14.0) * (1.0 - daylightFactor);
  float nightMagnitude = magnitude + 0.14 * extraAirMass + twilightDimming;
  float seenMagnitude = mix(nightMagnitude, max(magnitude, 0.2) + 1.1, daylightFactor);

  opacity *= clamp(0.42 + 0.24 * (6.5 - seenMagnitude) + 0.12 * log2(zoom), 0.08, 1.0);
  opacity *= smoothRamp(limit, limit - 1.2, seenMagnitude);
  opacity *= 1.0 - 0.65 * step(2.5, magnitude) * computeRingNameMask(screenPoint);
  opacity *= step(moonDisc.z, distance(screenPoint, moonDisc.xy));

  float trueRadius = computeCoreRadius(seenMagnitude);
  float coreRadius = max(trueRadius, MIN_CORE_RADIUS_PX / pixelsPerPoint);
  float haloStrength = pow(clamp((5.0 - seenMagnitude) / 5.2, 1e-4, 1.0), 1.4);
  float quadRadii = 2.4 + 11.0 * haloStrength;
  gl_Position = opacity > 0.004
    ? toClipPosition(screenPoint + QUAD_CORNER * quadRadii * coreRadius)
    : CULLED_POSITION;

  vec3 fullColor = computeStarColor((colorIndex + 0.04 * extraAirMass) * (1.0 - daylightFactor));
  vec3 color = mix(vec3(0.84, 0.89, 1.0), fullColor, clamp((8.2 - seenMagnitude) / 5.0, 0.0, 1.0));
  offsets = vec4(QUAD_CORNER * quadRadii, QUAD_CORNER);
  colorAndOpacity = vec4(color, opacity * trueRadius / coreRadius);
  // The core whitens, so the hue is carried by the halo.
  haloColorAndStrength = vec4(pow(color, vec3(1.9)), haloStrength);
}
`;

export const STAR_FRAGMENT_GLSL = /* glsl */ `
${COMMON_GLSL}
in vec4 offsets;
flat in vec4 colorAndOpacity;
flat in vec4 haloColorAndStrength;
out vec4 fragmentColor;

void main() {
  float haloStrength = haloColorAndStrength.a;
  float radiiSquared = dot(offsets.xy, offsets.xy) + 1e-6;
  float core = min(1.0, (1.0 + 0.25 * haloStrength) * exp(-0.9 * pow(radiiSquared, 1.2)));
  float window = max(0.0, 1.0 - dot(offsets.zw, offsets.zw));
  float falloff = 0.85 * exp(-sqrt(radiiSquared) / 1.2) + 0.2 / (1.0 + radiiSquared / 7.0);
  float whiteness = core * core * (0.2 + 0.62 * haloStrength);

  vec3 coreLight = core * mix(colorAndOpacity.rgb, vec3(1.0), whiteness);
  vec3 haloLight = min(1.0, haloStrength * falloff) * window * window * haloColorAndStrength.rgb;
  vec3 light = colorAndOpacity.a * (coreLight + haloLight - coreLight * haloLight);
  fragmentColor = applyNightVision(vec4(light, max(light.r, max(light.g, light.b))));
}
`;
