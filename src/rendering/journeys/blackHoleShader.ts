import { MAX_RAY_SLOPE, RAY_STEP_RAD } from '../../astronomy/blackHole';
import { COMMON_GLSL, PROJECTION_GLSL } from '../shaderChunks';

import { PANORAMA_GLSL } from './journeyRenderer';

// Lengths are Schwarzschild radii. A ray stays in the plane of observerDirection and its tangent,
// at the position r (cos(sweep) observerDirection + sin(sweep) tangent).

/** The twin of `traceRay` in astronomy/blackHole.ts. It also stops in the plane of the disc. */
const RAY_GLSL = /* glsl */ `
const float CAPTURED = -1.0;
// Enough for one and a half turns. Most rays leave after about ten steps.
const int MAX_STEP_COUNT = 32;

uniform float observerDistance;
uniform float clockRatio;

float computeCurvature(float inverseRadius) {
  return (1.5 * max(inverseRadius, 0.0) - 1.0) * inverseRadius;
}

// Returns the sweep at which the ray escapes, or CAPTURED. crossings gets 1/r at firstCrossing,
// and at one and two half turns after it; or 0 where the ray has ended before.
float traceRay(float cosViewAngle, float sinViewAngle, float firstCrossing, out vec3 crossings) {
  float inverseRadius = 1.0 / observerDistance;
  float slope = inverseRadius * clockRatio * cosViewAngle / sinViewAngle;
  float sweep = 0.0;
  float nextCrossing = firstCrossing;
  vec3 crossingMask = vec3(1.0, 0.0, 0.0);
  crossings = vec3(0.0);

  for (int index = 0; index < MAX_STEP_COUNT; index++) {
    if (inverseRadius <= 0.0 || (slope > 0.0 && inverseRadius > 1.0 / 1.5)) break;
    float maxStep = ${RAY_STEP_RAD} * ${MAX_RAY_SLOPE} / max(abs(slope), ${MAX_RAY_SLOPE});
    bool reachesCrossing = nextCrossing - sweep <= maxStep;
    float angleStep = reachesCrossing ? nextCrossing - sweep : maxStep;

    float start = computeCurvature(inverseRadius);
    float middle = computeCurvature(inverseRadius + angleStep * (slope / 2.0 + angleStep * start / 8.0));
    float end = computeCurvature(inverseRadius + angleStep * (slope + angleStep * middle / 2.0));
    inverseRadius += angleStep * (slope + angleStep * (start + 2.0 * middle) / 6.0);
    slope += angleStep * (start + 4.0 * middle + end) / 6.0;
    sweep += angleStep;

    if (reachesCrossing) {
      crossings += crossingMask * max(inverseRadius, 0.0);
      crossingMask = vec3(0.0, crossingMask.xy);
      nextCrossing += PI;
    }
  }
  return inverseRadius <= 0.0 ? sweep + atan(inverseRadius, -slope) : CAPTURED;
}
`;

/** A thin disc of gas in circular orbits. The Doppler shift is computed; the colours are chosen. */
const DISC_GLSL = /* glsl */ `
const float INNER_RADIUS = 2.9;
const float OUTER_RADIUS = 9.5;
// Schwarzschild radii of light travel in one second of the animation.
const float TIME_SCALE = 5.0;

uniform float timeSeconds;

float computeOrbitalRate(float radius) {
  return sqrt(0.5 / (radius * radius * radius));
}

// Noise from -0.5 to 0.5 in rings. Each ring turns rigidly, so the pattern never winds up.
float computeStreaks(float radius, float angle, float radiusPerPixel, float ringsPerRadius, float waveCount) {
  float position = radius * ringsPerRadius;
  vec2 rings = floor(position) + vec2(0.0, 1.0);
  vec2 random = fract(rings * 0.1031);
  random = fract(random * (random + 33.33) * 67.1);
  vec2 rates = vec2(computeOrbitalRate(rings.x / ringsPerRadius), computeOrbitalRate(rings.y / ringsPerRadius));
  vec2 phases = fract(waveCount * (angle + rates * TIME_SCALE * timeSeconds) / (2.0 * PI) + 17.0 * random);
  vec2 values = 0.5 * (random - 0.5) + 0.27 * sin(2.0 * PI * phases);
  float value = mix(values.x, values.y, smoothstep(0.0, 1.0, fract(position)));
  return value * smoothRamp(1.4, 0.5, radiusPerPixel * ringsPerRadius);
}

// Premultiplied. axialImpact is the impact parameter of the ray about the axis of the disc.
vec4 shadeDisc(float inverseRadius, float inverseRadiusPerPixel, vec2 direction, float axialImpact) {
  if (inverseRadius < 1.0 / OUTER_RADIUS || inverseRadius > 1.0 / INNER_RADIUS) return vec4(0.0);
  float radius = 1.0 / inverseRadius;
  float angle = atan(direction.y, direction.x);
  float radiusPerPixel = inverseRadiusPerPixel * radius * radius;
  float density = 0.5
    + 0.50 * computeStreaks(radius, angle, radiusPerPixel, 3.5, 2.0)
    + 0.36 * computeStreaks(radius, angle, radiusPerPixel, 10.0, 3.0)
    + 0.26 * computeStreaks(radius, angle, radiusPerPixel, 26.0, 7.0)
    + 0.24 * computeStreaks(radius, angle, radiusPerPixel, 85.0, 23.0);

  // Like a camera that adapts, this leaves out the blueshift at the observer and dims a near disc.
  float shift = sqrt(1.0 - 1.5 / radius) / (1.0 - axialImpact * computeOrbitalRate(radius));
  float exposure = mix(5.5, 10.5, smoothRamp(5.0, 16.0, observerDistance));
  float emission = exposure * pow(3.0 / radius, 2.5) * sqrt(max(1.0 - sqrt(INNER_RADIUS / radius), 0.0))
    * pow(shift, 2.6) * (0.45 + 2.2 * density * density);
  float opacity = 0.97 * smoothRamp(INNER_RADIUS, 3.25, radius) * smoothRamp(OUTER_RADIUS, 5.8, radius);
  return opacity * vec4(1.0 - exp(-emission * vec3(3.3, 1.45, 0.52)), 1.0);
}
`;

/** The bent Milky Way and the disc, premultiplied, to be drawn over the stars. */
export const BLACK_HOLE_FRAGMENT_GLSL = /* glsl */ `
${COMMON_GLSL}
${PROJECTION_GLSL}
${PANORAMA_GLSL}
${RAY_GLSL}
${DISC_GLSL}
const vec3 SKY_TINT = vec3(0.56, 0.60, 0.70);
const vec3 SKY_FLOOR = vec3(0.01, 0.022, 0.06);
const vec3 GLOW_COLOR = vec3(0.2, 0.112, 0.048);

uniform vec3 observerDirection;
uniform mat3 holeToMilkyWay;
uniform float shadowRadius;

in vec2 viewPoint;
out vec4 fragmentColor;

vec3 shadeSky(float sweep, vec3 tangent, float viewAngle) {
  vec3 root = samplePanorama(holeToMilkyWay * (cos(sweep) * observerDirection + sin(sweep) * tangent));
  // Toward the shadow the whole sky is squeezed into a few pixels, which would shimmer.
  float fade = smoothRamp(5.4, 3.4, sweep);
  // Light gains energy as it falls.
  vec3 blueshift = pow(vec3(clockRatio), -vec3(0.35, 0.42, 0.55));
  vec3 sky = fade * blueshift * (panoramaOpacity * SKY_TINT * root * root + SKY_FLOOR);
  float glowWidth = 0.8 * min(shadowRadius, 0.12 * (PI - shadowRadius));
  vec3 glow = GLOW_COLOR * exp(-max(viewAngle - shadowRadius, 0.0) / glowWidth);
  return sky + glow * (1.0 - sky);
}

void main() {
  vec3 ray = unprojectPoint(viewPoint);
  float cosViewAngle = -dot(ray, observerDirection);
  vec3 tangent = ray + cosViewAngle * observerDirection;
  float sinViewAngle = max(length(tangent), 1e-5);
  tangent /= sinViewAngle;

  float firstCrossing = atan(observerDirection.z, -tangent.z);
  vec3 crossings;
  float sweep = traceRay(cosViewAngle, sinViewAngle, firstCrossing, crossings);
  vec3 crossingsPerPixel = fwidth(crossings);

  vec2 direction = cos(firstCrossing) * observerDirection.xy + sin(firstCrossing) * tangent.xy;
  float axialImpact = observerDistance * sinViewAngle / clockRatio * cross(observerDirection, tangent).z;
  vec4 color = shadeDisc(crossings.x, crossingsPerPixel.x, direction, axialImpact);
  color += (1.0 - color.a) * shadeDisc(crossings.y, crossingsPerPixel.y, -direction, axialImpact);
  color += (1.0 - color.a) * shadeDisc(crossings.z, crossingsPerPixel.z, direction, axialImpact);

  vec4 behind = vec4(0.0, 0.0, 0.0, 1.0);
  if (sweep != CAPTURED) {
    vec3 sky = shadeSky(sweep, tangent, atan(sinViewAngle, cosViewAngle));
    behind = vec4(sky + computeDither(gl_FragCoord.xy), 0.0);
  }
  fragmentColor = applyNightVision(color + (1.0 - color.a) * behind);
}
`;
