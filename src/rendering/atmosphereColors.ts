import { clamp } from 'es-toolkit';

import { parseColors } from './skyColors';

/** Stop `n` is at an altitude of `90 (n / 8)²` degrees. */
const STOP_COUNT = 9;
export const ATMOSPHERE_COLOR_COUNT = 2 * STOP_COUNT + 2;

/** The sky toward the Sun and away from it, then the middle and near ground. */
const PALETTES = [
  {
    sunAltitudeDeg: -18,
    toward: '3A4A6C 2E4064 192C50 0D1D3E 08152F 050F26 040B20 03091B 030818',
    away: '3A4A6C 2E4064 192C50 0D1D3E 08152F 050F26 040B20 03091B 030818',
    ground: '0C162D 02040B',
  },
  {
    sunAltitudeDeg: -12,
    toward: '8A5A48 755A56 3F4C6A 203660 12244C 0B193B 07122F 050E26 040B20',
    away: '2C3858 253556 1B2C52 122248 0C1A3C 081431 061029 050D24 040B20',
    ground: '0F172F 03050C',
  },
  {
    sunAltitudeDeg: -7,
    toward: 'E8622E F5853C E8A56C 77809C 3C5B94 22417C 162F65 0F2251 0B1A43',
    away: '3D4470 444878 45497E 323F78 22346B 182A5C 112251 0D1D48 0B1A43',
    ground: '211F3F 05060F',
  },
  {
    sunAltitudeDeg: -3,
    toward: 'FF8A3C FFAA52 F8D094 BFC0BA 7F9DC2 5279B0 385C99 2A4A86 223F78',
    away: '5A6490 6E6E9C B08CA4 8F8CB4 5F7AB0 43639F 32528F 274682 223F78',
    ground: '3A3B5C 0B0E1A',
  },
  {
    sunAltitudeDeg: 3,
    toward: 'FFC27A FFD79A F2E2C0 BCD0DC 8DB2D8 6394CA 4878B8 3864A6 305A9C',
    away: 'C8B8B4 D0C4C0 B8C4D4 92B2D6 6E9ACC 5282BE 406EB0 3661A4 305A9C',
    ground: '4C5676 11181F',
  },
  {
    sunAltitudeDeg: 10,
    toward: 'DCE6EC C8DCEE A5C8F0 74ACF0 5194EC 3C7EDA 2E68C0 265AAE 2152A6',
    away: 'C4D8EC B4D0EE 96BEF0 6AA4EE 4C8EE8 3A7AD6 2E66BE 265AAE 2152A6',
    ground: '3C6584 10261F',
  },
].map(({ sunAltitudeDeg, toward, away, ground }) => ({
  sunAltitudeDeg,
  colors: parseColors(`${toward} ${away} ${ground}`),
}));

/** Writes the value of the `atmosphereColors` uniform for the Sun's altitude into `out`. */
export function writeAtmosphereColors(out: Float32Array, sunAltitudeDeg: number): void {
  let upperIndex = 1;
  while (
    upperIndex < PALETTES.length - 1 &&
    PALETTES[upperIndex]!.sunAltitudeDeg < sunAltitudeDeg
  ) {
    upperIndex++;
  }
  const lower = PALETTES[upperIndex - 1]!;
  const upper = PALETTES[upperIndex]!;
  const spanDeg = upper.sunAltitudeDeg - lower.sunAltitudeDeg;
  const fraction = clamp((sunAltitudeDeg - lower.sunAltitudeDeg) / spanDeg, 0, 1);
  for (let index = 0; index < out.length; index++) {
    out[index] = lower.colors[index]! + fraction * (upper.colors[index]! - lower.colors[index]!);
  }
}

/** For vertex shaders. The colours are uniforms because an 8-bit ramp texture would band. */
export const ATMOSPHERE_GLSL = /* glsl */ `
const int STOP_COUNT = ${STOP_COUNT};
const int MIDDLE_GROUND_INDEX = 2 * STOP_COUNT;
const int NEAR_GROUND_INDEX = 2 * STOP_COUNT + 1;

uniform vec3 atmosphereColors[${ATMOSPHERE_COLOR_COUNT}];
uniform vec3 sunDirection;
uniform float sunObscuration;

// The cosine of the difference in azimuth between direction and the Sun.
float computeSunwardCosine(vec3 direction) {
  float lengths = max(length(direction.xy) * length(sunDirection.xy), 1e-6);
  return clamp(dot(direction.xy, sunDirection.xy) / lengths, -1.0, 1.0);
}

vec3 getStopColor(int stop, float sunwardWeight) {
  int index = clamp(stop, 0, STOP_COUNT - 1);
  return mix(atmosphereColors[STOP_COUNT + index], atmosphereColors[index], sunwardWeight);
}

vec3 computeAtmosphereColor(float altitudeDeg, float sunwardCosine) {
  float sunwardness = (1.0 + sunwardCosine) / 2.0;
  sunwardness *= sunwardness;
  float weight = mix(sunwardness * sunwardness, 0.4, smoothRamp(30.0, 90.0, altitudeDeg));
  // In the Moon's shadow the whole horizon glows.
  weight = mix(weight, 0.6, smoothRamp(0.9, 1.0, sunObscuration));

  float position = sqrt(altitudeDeg / 90.0) * float(STOP_COUNT - 1);
  int stop = int(position);
  float fraction = position - float(stop);
  vec3 before = getStopColor(stop - 1, weight);
  vec3 start = getStopColor(stop, weight);
  vec3 end = getStopColor(stop + 1, weight);
  vec3 after = getStopColor(stop + 2, weight);
  // A Catmull-Rom spline.
  vec3 cubic = 3.0 * (start - end) + after - before;
  vec3 quadratic = 2.0 * before - 5.0 * start + 4.0 * end - after;
  return start + 0.5 * fraction * (end - before + fraction * (quadratic + fraction * cubic));
}
`;
