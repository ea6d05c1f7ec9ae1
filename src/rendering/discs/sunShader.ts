/** Defines `shadeSun`. `detail` holds the centre and radius of an eclipsing Moon, or zeros. */
export const SUN_GLSL = /* glsl */ `
// An illustration: the real streamers differ at every eclipse.
vec3 computeCorona(vec2 point) {
  float centerDistance = max(length(point), 1.0);
  float height = centerDistance - 1.0;
  vec2 pole = bodyToDisc[2].xy;
  float angle = atan(dot(point, pole), dot(point, vec2(pole.y, -pole.x)));
  float streamers = 0.5 + 0.26 * cos(2.0 * angle + 0.4) + 0.14 * sin(5.0 * angle + 1.3)
    + 0.1 * sin(7.0 * angle + 4.0);
  float rays = 1.0 + 0.07 * sin(23.0 * angle + 2.0 * sin(7.0 * angle))
    + 0.04 * sin(59.0 * angle + 3.0 * sin(11.0 * angle));
  float brightness = 1.5 * exp(-height / 0.1) + 0.95 * rays * exp(-height / (0.2 + 0.52 * streamers));
  float prominenceHeight = 0.085 * pow(max(sin(3.0 * angle + 0.7) * sin(13.0 * angle), 0.0), 6.0);
  float prominence = smoothRamp(0.02, 0.0, height - 0.03 - prominenceHeight);
  vec3 corona = 1.0 - exp(-brightness * vec3(1.25, 1.3, 1.45));
  return mix(corona, vec3(1.0, 0.42, 0.55), 0.8 * prominence);
}

vec3 computePhotosphere(vec2 point) {
  float limbDarkening = pow(max(1.0 - dot(point, point), 0.0), 0.4);
  // A small Sun is seen through its own glare; a large one as through a filter.
  vec3 filtered = mix(vec3(1.0, 0.66, 0.24), vec3(1.0, 0.97, 0.82), limbDarkening);
  return mix(vec3(1.0), filtered, max(smoothRamp(18.0, 50.0, radius), 1.0 - glowsInAir));
}

vec4 shadeSun(vec2 point) {
  float moonRadius = detail.z;
  float moonOffset = length(detail.xy);
  float sunCoverage = computeCoverage(1.0 - length(point));
  float moonCoverage = moonRadius > 0.0 ? computeCoverage(moonRadius - distance(point, detail.xy)) : 0.0;
  // The width of the Sun that is left uncovered; it is negative in totality.
  float crescentWidth = moonRadius > 0.0 ? 1.0 + moonOffset - moonRadius : 2.0;
  float totality = smoothRamp(0.03, 0.0, crescentWidth);

  float height = max(length(point) - 1.0, 0.0);
  vec2 nearestLimb = point / max(length(point), 1e-3);
  float exposedLimb = smoothRamp(-0.1, 0.25, distance(nearestLimb, detail.xy) - moonRadius);
  vec3 light = vec3(1.0, 0.72, 0.3) * 0.62 * exp(-height / 0.16) * exposedLimb;
  if (totality > 0.0) light = mix(light, computeCorona(point), totality);
  vec4 color = emitLight(light * computeGlowWindow(point));
  // Against a bright sky the glow only adds light, or it would show as a darker ring.
  color.a *= mix(0.3, 1.0, solidity);
  color = mix(color, vec4(computePhotosphere(point), 1.0), sunCoverage * (1.0 - moonCoverage));

  // Until totality the Moon shows only where it stands in front of the Sun.
  vec3 silhouette = mix(vec3(0.012, 0.02, 0.05), vec3(0.1, 0.17, 0.3), daylightFactor);
  return mix(color, vec4(silhouette, 1.0), moonCoverage * max(sunCoverage, totality));
}
`;
