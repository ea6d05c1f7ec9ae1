import { mat3, type ReadonlyVec3, vec3 } from 'gl-matrix';

import { type GroundPosition, KM_PER_LATITUDE_DEGREE } from './geodesy';
import type { Observer } from './observer';
import { RADIANS_PER_DEGREE } from './units';

// The Earth-fixed frame: x to longitude 0 on the equator, z to the north pole, in kilometres.

export const EARTH_EQUATORIAL_RADIUS_KM = 6378.137;
/** The radius that casts Earth's shadow: 1% larger, for the atmosphere (Danjon's rule). */
export const EARTH_SHADOW_RADIUS_KM = 1.01 * EARTH_EQUATORIAL_RADIUS_KM;
const WGS84_ECCENTRICITY_SQUARED = 0.00669437999014;

/** The origin and axes of an observer's East-North-Up frame. */
export interface LocalFrame {
  originKm: vec3;
  earthFixedToEnu: mat3;
}

function computeUpVector({ latitudeDeg, longitudeDeg }: GroundPosition): vec3 {
  const latitude = latitudeDeg * RADIANS_PER_DEGREE;
  const longitude = longitudeDeg * RADIANS_PER_DEGREE;
  const cosLatitude = Math.cos(latitude);
  return [cosLatitude * Math.cos(longitude), cosLatitude * Math.sin(longitude), Math.sin(latitude)];
}

export function createLocalFrame(observer: Observer): LocalFrame {
  const up = computeUpVector(observer);
  const longitude = observer.longitudeDeg * RADIANS_PER_DEGREE;
  const east: vec3 = [-Math.sin(longitude), Math.cos(longitude), 0];
  const north = vec3.cross([0, 0, 0], up, east);

  const normalRadiusKm =
    EARTH_EQUATORIAL_RADIUS_KM / Math.sqrt(1 - WGS84_ECCENTRICITY_SQUARED * up[2] ** 2);
  const originKm = vec3.scale([0, 0, 0], up, normalRadiusKm + observer.elevationM / 1000);
  originKm[2] -= normalRadiusKm * WGS84_ECCENTRICITY_SQUARED * up[2];

  const enuToEarthFixed = [...east, ...north, ...up] as mat3;
  return {
    originKm,
    earthFixedToEnu: mat3.transpose([...enuToEarthFixed] as mat3, enuToEarthFixed),
  };
}

/** Writes the East-North-Up vector from the frame's origin to an Earth-fixed position. */
export function writeLocalOffset(out: vec3, positionKm: ReadonlyVec3, frame: LocalFrame): vec3 {
  return vec3.transformMat3(
    out,
    vec3.subtract(out, positionKm, frame.originKm),
    frame.earthFixedToEnu,
  );
}

/** Where a great circle that leaves `start` at `bearingDeg` from true north is after `distanceKm`. */
export function computeDestination(
  start: GroundPosition,
  bearingDeg: number,
  distanceKm: number,
): GroundPosition {
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const arc = (distanceKm / KM_PER_LATITUDE_DEGREE) * RADIANS_PER_DEGREE;
  const { earthFixedToEnu: rotation } = createLocalFrame({ ...start, elevationM: 0 });
  const destination = vec3.transformMat3(
    [0, 0, 0],
    [Math.sin(arc) * Math.sin(bearing), Math.sin(arc) * Math.cos(bearing), Math.cos(arc)],
    mat3.transpose(rotation, rotation),
  );
  const [x, y, z] = destination as [number, number, number];
  return {
    latitudeDeg: Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
    longitudeDeg: Math.atan2(y, x) / RADIANS_PER_DEGREE,
  };
}
