import { REFRACTION_FADE_END_DEG, REFRACTION_FADE_START_DEG } from '../astronomy/refraction';

import { MIN_PROJECTION_DIVISOR } from './projection';

// GLSL that the layers share. `RenderFrame.uniforms` holds the value of every uniform declared here.

/** For both stages. Include it before the other chunks. */
export const COMMON_GLSL = /* glsl */ `
const float PI = 3.14159265359;
const vec3 LUMA_WEIGHTS = vec3(0.30, 0.55, 0.15);

uniform float zoom;
uniform float pixelsPerPoint;
uniform float darknessFactor;
uniform float daylightFactor;
uniform float nightVisionFactor;

// Unlike smoothstep, this is defined when start exceeds end.
float smoothRamp(float start, float end, float value) {
  return smoothstep(0.0, 1.0, (value - start) / (end - start));
}

// The last step of every fragment shader. color is premultiplied.
vec4 applyNightVision(vec4 color) {
  vec3 red = vec3(min(1.0, 1.15 * dot(color.rgb, LUMA_WEIGHTS)), 0.0, 0.0);
  return vec4(mix(color.rgb, red, nightVisionFactor), color.a);
}

// Triangular noise of one 8-bit step, which hides banding in a gradient.
float computeDither(vec2 pixel) {
  vec2 phases = vec2(dot(pixel, vec2(0.06711056, 0.00583715)), dot(pixel, vec2(0.01279, 0.07331)));
  vec2 noise = fract(52.9829189 * fract(phases));
  return (noise.x - noise.y) / 255.0;
}

// Mirrored below the horizon, where the sky shows through the ground.
float computeAirMass(float sinAltitude) {
  float height = abs(sinAltitude);
  return 1.0 / (height + 0.025 * exp(-11.0 * height));
}
`;

/** The twin of projection.ts. Screen positions are points from the top left of the view. */
export const PROJECTION_GLSL = /* glsl */ `
uniform mat3 deviceToEnu;
uniform vec2 viewSize;
uniform vec2 viewCenter;
uniform float pointsPerRadian;
uniform float perspectiveFactor;

// A vertex position that discards its primitive when all the vertices have it.
const vec4 CULLED_POSITION = vec4(2.0, 2.0, 2.0, 1.0);

// Returns false if direction is behind the viewer.
bool projectDirection(vec3 direction, out vec2 screenPoint) {
  vec3 device = direction * deviceToEnu;
  float divisor = mix((1.0 - device.z) / 2.0, -device.z, perspectiveFactor);
  float scale = pointsPerRadian / max(divisor, ${MIN_PROJECTION_DIVISOR});
  screenPoint = viewCenter + scale * vec2(device.x, -device.y);
  return divisor > ${MIN_PROJECTION_DIVISOR};
}

vec3 unprojectPoint(vec2 screenPoint) {
  vec2 plane = (screenPoint - viewCenter) / pointsPerRadian;
  float depth = mix(1.0 - dot(plane, plane) / 4.0, 1.0, perspectiveFactor);
  return deviceToEnu * normalize(vec3(plane.x, -plane.y, -depth));
}

vec4 toClipPosition(vec2 screenPoint) {
  vec2 fraction = screenPoint / viewSize;
  return vec4(2.0 * fraction.x - 1.0, 1.0 - 2.0 * fraction.y, 0.0, 1.0);
}

// The corner of a quad from gl/geometry.ts: each component is -1 or 1.
#define QUAD_CORNER (vec2(gl_VertexID & 1, (gl_VertexID >> 1) & 1) * 2.0 - 1.0)
`;

/** The twin of the catalogue-to-sky steps in `astronomy`. */
export const REFRACTION_GLSL = /* glsl */ `
uniform mat3 j2000ToEnu;
// The observer's velocity in J2000 axes, as a fraction of the speed of light.
uniform vec3 aberrationVelocity;

const float REFRACTION_FADE_START_DEG = float(${REFRACTION_FADE_START_DEG});
const float REFRACTION_FADE_END_DEG = float(${REFRACTION_FADE_END_DEG});

float computeRefractionRad(float sinAltitude) {
  float altitudeDeg = degrees(asin(clamp(sinAltitude, -1.0, 1.0)));
  float clampedDeg = max(altitudeDeg, REFRACTION_FADE_START_DEG);
  float argumentRad = radians(clampedDeg + 10.3 / (clampedDeg + 5.11));
  float refractionDeg = 1.02 / 60.0 * cos(argumentRad) / sin(argumentRad);
  float fade = (altitudeDeg - REFRACTION_FADE_END_DEG)
    / (REFRACTION_FADE_START_DEG - REFRACTION_FADE_END_DEG);
  return radians(max(refractionDeg, 0.0)) * clamp(fade, 0.0, 1.0);
}

// Moves a direction toward the zenith by a small angle.
vec3 raiseDirection(vec3 direction, float angleRad) {
  float cosAltitude = max(length(direction.xy), 1e-4);
  vec3 upward = vec3(-direction.z * direction.xy / cosAltitude, cosAltitude);
  return normalize(direction + angleRad * upward);
}

vec3 refractDirection(vec3 airlessDirection) {
  return raiseDirection(airlessDirection, computeRefractionRad(airlessDirection.z));
}

// From a catalogue direction to the refracted East-North-Up direction in which it is seen.
vec3 computeApparentDirection(vec3 j2000Direction) {
  return refractDirection(j2000ToEnu * normalize(j2000Direction + aberrationVelocity));
}
`;

/** Lets a layer recede behind the name under the centre ring. */
export const RING_NAME_GLSL = /* glsl */ `
uniform vec2 ringNameCenter;
uniform float ringNameOpacity;

// 1 behind the name, falling to 0 round it.
float computeRingNameMask(vec2 screenPoint) {
  vec2 offset = (screenPoint - ringNameCenter) / vec2(120.0, 36.0);
  return ringNameOpacity * smoothRamp(1.3, 0.35, dot(offset, offset));
}
`;
