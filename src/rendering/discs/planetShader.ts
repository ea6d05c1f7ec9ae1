import { BODIES } from '../../astronomy/bodies';

import { PLANET_ATLAS, PLANET_ATLAS_BANDS, RING_STRIP } from './surfaceMapLayout';

const toSaturnRadii = (radiusKm: number) =>
  (radiusKm / BODIES.saturn.equatorialRadiusKm).toFixed(4);

const getBandCenter = ({ topPx, heightPx }: { topPx: number; heightPx: number }) =>
  ((topPx + heightPx / 2) / PLANET_ATLAS.heightPx).toFixed(5);

/**
 * Defines `shadePlanet` and `shadeSaturn`. `detail` holds the top and height of the planet's atlas
 * band in pixels, then its polar ratio.
 */
export const PLANET_GLSL = /* glsl */ `
uniform sampler2D planetAtlas;

const vec2 ATLAS_SIZE = vec2(${PLANET_ATLAS.widthPx}, ${PLANET_ATLAS.heightPx});
const float RING_INNER_RADIUS = ${toSaturnRadii(RING_STRIP.innerRadiusKm)};
const float RING_WIDTH = ${toSaturnRadii(RING_STRIP.outerRadiusKm - RING_STRIP.innerRadiusKm)};
const float RING_COLOR_V = ${getBandCenter(PLANET_ATLAS_BANDS.ringColor)};
const float RING_OPACITY_V = ${getBandCenter(PLANET_ATLAS_BANDS.ringOpacity)};
// Coarser mipmap levels mix neighbouring bands.
const float MAX_ATLAS_LEVEL = 4.0;

// Into the body frame, stretched along the pole so that the spheroid is a unit sphere.
vec3 toSphereSpace(vec3 discVector) {
  return (discVector * bodyToDisc) / vec3(1.0, 1.0, detail.z);
}

// The point of a ray that is closest to the centre of the sphere.
vec3 findClosestPoint(vec3 origin, vec3 direction) {
  return origin - dot(origin, direction) * direction;
}

vec3 samplePlanet(vec3 surface) {
  float level = clamp(log2(ATLAS_SIZE.x / (2.0 * PI * radius * pixelsPerPoint)), 0.0, MAX_ATLAS_LEVEL);
  float marginPx = exp2(level);
  float rowPx = (0.5 - asin(clamp(surface.z, -1.0, 1.0)) / PI) * detail.y;
  float v = (detail.x + clamp(rowPx, marginPx, detail.y - marginPx)) / ATLAS_SIZE.y;
  return textureLod(planetAtlas, vec2(0.5 + atan(surface.y, surface.x) / (2.0 * PI), v), level).rgb;
}

// Not premultiplied. footprint is the range of radii that the sample stands for.
vec4 sampleRings(float ringRadius, float footprint) {
  float u = (ringRadius - RING_INNER_RADIUS) / RING_WIDTH;
  if (!(u > 0.0 && u < 1.0)) return vec4(0.0);
  float level = min(log2(footprint * ATLAS_SIZE.x / RING_WIDTH), MAX_ATLAS_LEVEL);
  return vec4(
    textureLod(planetAtlas, vec2(u, RING_COLOR_V), level).rgb,
    textureLod(planetAtlas, vec2(u, RING_OPACITY_V), level).g
  );
}

float computeRingShadow(vec3 surface) {
  vec3 sunward = toSphereSpace(sunDirection);
  float pathLength = -surface.z / sunward.z;
  if (pathLength <= 0.0) return 1.0;
  return 1.0 - 0.9 * sampleRings(length(surface.xy + pathLength * sunward.xy), 0.02).a;
}

vec4 shadePlanet(vec2 point, bool hasRings) {
  vec3 eyeward = normalize(toSphereSpace(vec3(0.0, 0.0, 1.0)));
  vec3 closest = findClosestPoint(toSphereSpace(vec3(point, 0.0)), eyeward);
  float coverage = computeCoverage(1.0 - length(closest));
  if (coverage == 0.0) return vec4(0.0);
  vec3 surface = normalize(closest + sqrt(max(1.0 - dot(closest, closest), 1e-3)) * eyeward);
  vec3 normal = bodyToDisc * normalize(surface / vec3(1.0, 1.0, detail.z));
  float sunCosine = max(dot(normal, sunDirection), 0.0);
  // A crescent is lit only at a grazing angle, so its exposure is raised.
  float exposure = 1.0 + 0.9 * smoothRamp(0.3, -0.9, sunDirection.z);
  float light = exposure * pow(sunCosine, 0.62) * pow(max(normal.z, 0.01), 0.1);
  if (hasRings) light *= computeRingShadow(surface);
  return coverage * applySkyLight(compressHighlights(1.08 * light * samplePlanet(surface)));
}

vec4 shadeSaturnSample(vec2 point) {
  vec3 pole = bodyToDisc[2];
  // Exactly edge-on rings would divide by zero.
  vec2 slope = pole.xy / (pole.z < 0.0 ? min(pole.z, -0.004) : max(pole.z, 0.004));
  vec3 ringPoint = vec3(point, -dot(point, slope));
  float ringRadius = length(ringPoint);
  float footprint = length(point - ringPoint.z * slope) / (ringRadius * radius * pixelsPerPoint);
  vec4 rings = sampleRings(ringRadius, 0.5 * footprint);
  if (dot(ringPoint, sunDirection) < 0.0) {
    vec3 sunward = normalize(toSphereSpace(sunDirection));
    float clearance = length(findClosestPoint(toSphereSpace(ringPoint), sunward));
    rings.rgb *= mix(0.04, 1.0, smoothRamp(0.985, 1.015, clearance));
  }
  rings = rings.a * applySkyLight(rings.rgb);
  vec4 globe = shadePlanet(point, true);
  return ringPoint.z > 0.0 ? rings + (1.0 - rings.a) * globe : globe + (1.0 - globe.a) * rings;
}

// Four samples on a rotated grid, because narrow rings have no analytic edge.
vec4 shadeSaturn(vec2 point) {
  vec2 offset = vec2(0.125, 0.375) / (radius * pixelsPerPoint);
  vec4 sum = vec4(0.0);
  for (int index = 0; index < 4; index++) {
    sum += shadeSaturnSample(point + offset);
    offset = vec2(-offset.y, offset.x);
  }
  return sum / 4.0;
}
`;
