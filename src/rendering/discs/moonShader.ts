import { MOON_MAP } from './surfaceMapLayout';

const MAP_EDGE_RADIUS = 2 * Math.sin((MOON_MAP.reachDeg * Math.PI) / 360);

/** Defines `shadeMoon`. `detail` holds the centre of Earth's shadow, then its two radii. */
export const MOON_GLSL = /* glsl */ `
uniform sampler2D moonMap;

const float MOON_TEXELS_PER_RADIAN = ${(MOON_MAP.sizePx / 2 / MAP_EDGE_RADIUS).toFixed(1)};

vec3 sampleMoon(vec3 normal, float level) {
  vec3 surface = normal * bodyToDisc;
  vec2 mapPoint = surface.yz * sqrt(2.0 / (1.0 + surface.x)) / ${MAP_EDGE_RADIUS.toFixed(5)};
  return textureLod(moonMap, 0.5 + vec2(0.5, -0.5) * mapPoint, level).rgb;
}

// Cosmetic: it roughens the terminator from albedo, as no height map is bundled.
float computeRelief(vec3 normal, float sunCosine, float level) {
  float weight = smoothRamp(0.5, 0.05, sunCosine) * smoothRamp(-0.07, 0.02, sunCosine)
    * smoothRamp(30.0, 80.0, radius);
  if (weight == 0.0) return 0.0;
  vec3 sunward = 0.009 * (sunDirection - sunCosine * normal);
  float blurLevel = max(level, 2.0);
  vec3 difference = sampleMoon(normalize(normal - sunward), blurLevel)
    - sampleMoon(normalize(normal + sunward), blurLevel);
  return 0.55 * weight * difference.g;
}

// The light that reaches point. The umbra is shown as the dark-adapted eye sees it.
vec3 computeEclipseLight(vec2 point) {
  float umbraRadius = detail.z;
  if (umbraRadius == 0.0) return vec3(1.0);
  float axisDistance = distance(point, detail.xy);
  float depth = 1.0 - axisDistance / umbraRadius;
  vec3 umbra = mix(vec3(0.86, 0.42, 0.22), vec3(0.46, 0.13, 0.06), smoothRamp(-0.05, 0.6, depth));
  float totality = smoothRamp(umbraRadius + 0.2, umbraRadius - 1.0, length(detail.xy));
  float penumbra = mix(0.5, 1.0, smoothRamp(umbraRadius - 0.3, detail.w - 0.5, axisDistance));
  float edge = smoothRamp(umbraRadius - 0.16, umbraRadius + 0.12, axisDistance);
  return mix(umbra * mix(0.36, 1.0, totality), vec3(penumbra), edge);
}

vec4 shadeMoonSurface(vec2 point, float litFraction) {
  vec3 normal = normalize(vec3(point, sqrt(max(1.0 - dot(point, point), 1e-4))));
  float level = log2(MOON_TEXELS_PER_RADIAN / (radius * pixelsPerPoint));
  vec3 albedo = vec3(1.45, 1.43, 1.39) * pow(sampleMoon(normal, level), vec3(1.2));
  float sunCosine = dot(normal, sunDirection);
  sunCosine = max(sunCosine + computeRelief(normal, sunCosine, level), 0.0);
  // A blend of the Lommel-Seeliger and Lambert laws.
  float light = pow(1.24 * sunCosine / (sunCosine + normal.z) + 0.38 * sunCosine, 0.62)
    * smoothRamp(0.0, 0.07, sunCosine);
  // A crescent is lit at a grazing angle and may be a few pixels wide, so it would look grey.
  float crescentBoost = 0.7 * smoothRamp(0.7, 0.0, litFraction) * smoothRamp(60.0, 15.0, radius);
  float exposure = 1.0 + 0.7 * smoothRamp(0.4, 0.0, litFraction);
  // A small Moon must still outshine the Milky Way behind it.
  exposure += 0.4 * smoothRamp(30.0, 10.0, radius);
  vec3 sunlit = mix(albedo, vec3(1.8, 1.7, 1.5), crescentBoost) * exposure * light;
  float earthshineLevel = (0.06 + 0.15 * pow(1.0 - litFraction, 3.0)) * (1.0 - daylightFactor);
  // The albedo is squared, so that the maria still show through a twilight sky.
  vec3 earthshine = albedo * albedo * earthshineLevel * vec3(1.3, 1.5, 1.9) * max(1.0 - light, 0.0);
  return applySkyLight(compressHighlights(sunlit * computeEclipseLight(point)) + earthshine);
}

vec4 shadeMoonGlow(vec2 point, float litFraction) {
  float centerDistance = max(length(point), 1.0);
  float limbDistance = (centerDistance - 1.0) * radius;
  float sunward = dot(point / centerDistance, sunDirection.xy);
  float litSide = mix(smoothRamp(-0.3, 0.7, sunward), 1.0, smoothRamp(0.9, 1.0, litFraction));
  float strength = 0.2 * litSide * exp(-limbDistance / (4.0 + 0.09 * radius))
    + 0.14 * (0.35 + 0.65 * litSide) * exp(-limbDistance / (35.0 + 0.4 * radius));
  strength *= (0.15 + 0.85 * litFraction) * (1.0 - daylightFactor) * glowsInAir
    * computeGlowWindow(point);
  return emitLight(strength * vec3(0.66, 0.78, 1.0) * computeEclipseLight(vec2(0.0)));
}

vec4 shadeMoon(vec2 point) {
  float litFraction = clamp(0.5 + 0.5 * sunDirection.z, 0.0, 1.0);
  float coverage = computeCoverage(1.0 - length(point));
  vec4 glow = shadeMoonGlow(point, litFraction);
  if (coverage == 0.0) return glow;
  // The glow is in the air, so it also lies in front of the night side.
  vec4 surface = shadeMoonSurface(point, litFraction);
  vec4 veil = 0.5 * shadeMoonGlow(point * (1.0 - litFraction), litFraction)
    * computeUnlitFactor(surface.g);
  return mix(glow, surface + veil, coverage);
}
`;
