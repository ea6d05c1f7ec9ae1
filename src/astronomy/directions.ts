import type { ReadonlyVec3, vec3 } from 'gl-matrix';

import { RADIANS_PER_DEGREE } from './units';

export interface HorizontalCoordinates {
  /** From true north through east, in [0, 360). */
  azimuthDeg: number;
  altitudeDeg: number;
}

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** Wraps an angle into [0, 360). */
export function normalizeDegrees(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Wraps an angle into [-180, 180). */
export function normalizeSignedDegrees(angleDeg: number): number {
  return normalizeDegrees(angleDeg + 180) - 180;
}

/** Writes the East-North-Up unit vector into `out`. */
export function writeDirection(out: vec3, azimuthDeg: number, altitudeDeg: number): vec3 {
  const azimuth = azimuthDeg * RADIANS_PER_DEGREE;
  const altitude = altitudeDeg * RADIANS_PER_DEGREE;
  out[0] = Math.cos(altitude) * Math.sin(azimuth);
  out[1] = Math.cos(altitude) * Math.cos(azimuth);
  out[2] = Math.sin(altitude);
  return out;
}

export function toDirection({ azimuthDeg, altitudeDeg }: HorizontalCoordinates): vec3 {
  return writeDirection([0, 0, 0], azimuthDeg, altitudeDeg);
}

export function getAzimuthDeg(direction: ReadonlyVec3): number {
  return normalizeDegrees(Math.atan2(direction[0], direction[1]) / RADIANS_PER_DEGREE);
}

export function getAltitudeDeg(direction: ReadonlyVec3): number {
  // This runs for every label in a frame, and Math.hypot is several times slower.
  const horizontal = Math.sqrt(direction[0] * direction[0] + direction[1] * direction[1]);
  return Math.atan2(direction[2], horizontal) / RADIANS_PER_DEGREE;
}

export function toHorizontal(direction: ReadonlyVec3): HorizontalCoordinates {
  return { azimuthDeg: getAzimuthDeg(direction), altitudeDeg: getAltitudeDeg(direction) };
}

/** The great-circle angle. Unlike `vec3.angle`, it stays precise for arcsecond separations. */
export function computeSeparationDeg(first: ReadonlyVec3, second: ReadonlyVec3): number {
  const sine = Math.hypot(
    first[1] * second[2] - first[2] * second[1],
    first[2] * second[0] - first[0] * second[2],
    first[0] * second[1] - first[1] * second[0],
  );
  const cosine = first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
  return Math.atan2(sine, cosine) / RADIANS_PER_DEGREE;
}

export function getCompassPoint(azimuthDeg: number): CompassPoint {
  const point = COMPASS_POINTS[Math.round(normalizeDegrees(azimuthDeg) / 45) % 8];
  if (!point) throw new RangeError(`azimuthDeg must be finite, received ${azimuthDeg}`);
  return point;
}
