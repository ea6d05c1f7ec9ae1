import { Body, C_AUDAY, HelioState, Rotation_EQJ_HOR } from 'astronomy-engine';
import { mat3, type ReadonlyVec3, vec3 } from 'gl-matrix';

import { normalizeDegrees } from './directions';
import { toEngineObserver, toEngineTime } from './engineInput';
import type { Observer } from './observer';
import { RADIANS_PER_DEGREE } from './units';

// Two frames are used throughout the app:
//   J2000: x to the equinox of J2000.0, z to the north celestial pole of J2000.0.
//   East-North-Up (ENU): x east, y true north, z zenith.

/** J2000 right ascension and declination. */
export interface EquatorialCoordinates {
  rightAscensionDeg: number;
  declinationDeg: number;
}

/**
 * Everything that places a fixed object for one instant and observer. Its airless direction is
 * `j2000ToEnu * normalize(position + yearsSinceJ2000 * properMotion + aberration)`.
 */
export interface SkyFrame {
  timeMs: number;
  observer: Observer;
  /** Column-major. Includes precession, nutation and Earth's rotation. */
  j2000ToEnu: mat3;
  /** Earth's velocity as a fraction of the speed of light, in J2000. */
  aberration: vec3;
  yearsSinceJ2000: number;
}

export function computeSkyFrame(timeMs: number, observer: Observer): SkyFrame {
  const time = toEngineTime(timeMs);
  const j2000ToEnu = mat3.create();
  // Each element of `rot` is a column, in the engine's north-west-zenith axes.
  Rotation_EQJ_HOR(time, toEngineObserver(observer)).rot.forEach((column, index) => {
    const [north, west, up] = column as [number, number, number];
    j2000ToEnu[3 * index] = -west;
    j2000ToEnu[3 * index + 1] = north;
    j2000ToEnu[3 * index + 2] = up;
  });
  const { vx, vy, vz } = HelioState(Body.Earth, time);
  return {
    timeMs,
    observer,
    j2000ToEnu,
    aberration: [vx / C_AUDAY, vy / C_AUDAY, vz / C_AUDAY],
    yearsSinceJ2000: time.tt / 365.25,
  };
}

/** Writes the J2000 unit vector into `out`. */
export function writeJ2000Vector(out: vec3, coordinates: EquatorialCoordinates): vec3 {
  const rightAscension = coordinates.rightAscensionDeg * RADIANS_PER_DEGREE;
  const declination = coordinates.declinationDeg * RADIANS_PER_DEGREE;
  out[0] = Math.cos(declination) * Math.cos(rightAscension);
  out[1] = Math.cos(declination) * Math.sin(rightAscension);
  out[2] = Math.sin(declination);
  return out;
}

export function toEquatorial(j2000: ReadonlyVec3): EquatorialCoordinates {
  return {
    rightAscensionDeg: normalizeDegrees(Math.atan2(j2000[1], j2000[0]) / RADIANS_PER_DEGREE),
    declinationDeg: Math.atan2(j2000[2], Math.hypot(j2000[0], j2000[1])) / RADIANS_PER_DEGREE,
  };
}

/** Rotates an East-North-Up vector back to J2000. `out` may be `direction`. */
export function rotateEnuToJ2000(out: vec3, direction: ReadonlyVec3, frame: SkyFrame): vec3 {
  return vec3.transformMat3(out, direction, mat3.transpose(mat3.create(), frame.j2000ToEnu));
}
