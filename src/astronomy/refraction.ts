import { clamp } from 'es-toolkit';
import type { ReadonlyVec3, vec3 } from 'gl-matrix';

import { getAltitudeDeg, getAzimuthDeg, type HorizontalCoordinates } from './directions';
import { RADIANS_PER_DEGREE } from './units';

/** Refraction fades linearly to zero between these airless altitudes. */
export const REFRACTION_FADE_START_DEG = -1;
export const REFRACTION_FADE_END_DEG = -6;

/** The slope of the law is under 0.2, so six iterations converge to 0.1 arcseconds. */
const INVERSE_ITERATION_COUNT = 6;

/** Sæmundsson's formula for a standard atmosphere: how far the air lifts an airless altitude. */
export function computeRefractionDeg(airlessAltitudeDeg: number): number {
  const altitudeDeg = Math.max(airlessAltitudeDeg, REFRACTION_FADE_START_DEG);
  const refractionDeg =
    1.02 / 60 / Math.tan((altitudeDeg + 10.3 / (altitudeDeg + 5.11)) * RADIANS_PER_DEGREE);
  const fade =
    (airlessAltitudeDeg - REFRACTION_FADE_END_DEG) /
    (REFRACTION_FADE_START_DEG - REFRACTION_FADE_END_DEG);
  return Math.max(refractionDeg, 0) * clamp(fade, 0, 1);
}

export function toApparentAltitudeDeg(airlessAltitudeDeg: number): number {
  return airlessAltitudeDeg + computeRefractionDeg(airlessAltitudeDeg);
}

/** Where an airless East-North-Up vector is seen. */
export function toApparentHorizontal(airless: ReadonlyVec3): HorizontalCoordinates {
  return {
    azimuthDeg: getAzimuthDeg(airless),
    altitudeDeg: toApparentAltitudeDeg(getAltitudeDeg(airless)),
  };
}

/** Uses a fixed iteration count: astronomy-engine's inverse never returns for some altitudes. */
export function toAirlessAltitudeDeg(apparentAltitudeDeg: number): number {
  let airlessAltitudeDeg = apparentAltitudeDeg;
  for (let iteration = 0; iteration < INVERSE_ITERATION_COUNT; iteration++) {
    airlessAltitudeDeg = apparentAltitudeDeg - computeRefractionDeg(airlessAltitudeDeg);
  }
  return airlessAltitudeDeg;
}

/** Adds `angleDeg` to the altitude of a unit vector. Cheaper than going through its azimuth. */
function raiseDirection(out: vec3, direction: ReadonlyVec3, angleDeg: number): vec3 {
  const sine = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  const cosine = Math.sqrt(1 - sine * sine);
  const horizontal = Math.sqrt(direction[0] * direction[0] + direction[1] * direction[1]);
  const horizontalScale = horizontal === 0 ? 0 : cosine - (sine * direction[2]) / horizontal;
  out[0] = direction[0] * horizontalScale;
  out[1] = direction[1] * horizontalScale;
  out[2] = direction[2] * cosine + horizontal * sine;
  return out;
}

/** Lifts an airless East-North-Up vector to where it is seen. `out` may be `airless`. */
export function applyRefraction(out: vec3, airless: ReadonlyVec3): vec3 {
  return raiseDirection(out, airless, computeRefractionDeg(getAltitudeDeg(airless)));
}

/** The inverse of `applyRefraction`. `out` may be `apparent`. */
export function removeRefraction(out: vec3, apparent: ReadonlyVec3): vec3 {
  const altitudeDeg = getAltitudeDeg(apparent);
  return raiseDirection(out, apparent, toAirlessAltitudeDeg(altitudeDeg) - altitudeDeg);
}
