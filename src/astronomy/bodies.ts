import {
  Body,
  Constellation,
  EquatorFromVector,
  GeoVector,
  Illumination,
  type IlluminationInfo,
  KM_PER_AU,
  ObserverVector,
  Vector,
} from 'astronomy-engine';
import { vec3 } from 'gl-matrix';

import type { BodyId } from '../catalog/skyObject';

import { toEngineObserver, toEngineTime } from './engineInput';
import type { SkyFrame } from './frames';
import { RADIANS_PER_DEGREE } from './units';

export const PLANET_IDS = [
  'mercury',
  'venus',
  'mars',
  'jupiter',
  'saturn',
  'uranus',
  'neptune',
] as const;

export const BODY_IDS = ['sun', 'moon', ...PLANET_IDS] as const;

export type { BodyId };

export const BODIES: Record<BodyId, { engineBody: Body; equatorialRadiusKm: number }> = {
  sun: { engineBody: Body.Sun, equatorialRadiusKm: 696_000 },
  moon: { engineBody: Body.Moon, equatorialRadiusKm: 1737.4 },
  mercury: { engineBody: Body.Mercury, equatorialRadiusKm: 2440.5 },
  venus: { engineBody: Body.Venus, equatorialRadiusKm: 6051.8 },
  mars: { engineBody: Body.Mars, equatorialRadiusKm: 3396.2 },
  jupiter: { engineBody: Body.Jupiter, equatorialRadiusKm: 71_492 },
  saturn: { engineBody: Body.Saturn, equatorialRadiusKm: 60_268 },
  uranus: { engineBody: Body.Uranus, equatorialRadiusKm: 25_559 },
  neptune: { engineBody: Body.Neptune, equatorialRadiusKm: 24_764 },
};

/** The Sun, the Moon or a planet as one observer sees it at one instant. */
export interface BodyState {
  id: BodyId;
  /** Topocentric, airless East-North-Up unit vector. */
  direction: vec3;
  distanceKm: number;
  /** Without atmospheric extinction. */
  magnitude: number;
  angularDiameterDeg: number;
  /** Geocentric Sun-body-Earth angle: 0 when full, 180 when new. */
  phaseAngleDeg: number;
  illuminatedFraction: number;
  /** IAU abbreviation, such as `Leo`. */
  constellation: string;
}

/** The part of a body's state that is the same for every observer. */
export interface GeocentricState {
  /** Apparent J2000 position in astronomical units. */
  position: Vector;
  illumination: IlluminationInfo;
}

export type Ephemeris = (id: BodyId, timeMs: number) => GeocentricState;

export function computeGeocentricState(id: BodyId, timeMs: number): GeocentricState {
  const { engineBody } = BODIES[id];
  const time = toEngineTime(timeMs);
  return {
    position: GeoVector(engineBody, time, true),
    illumination: Illumination(engineBody, time),
  };
}

/** A caller that serves many observers can pass a caching `ephemeris`. */
export function computeBodyState(
  id: BodyId,
  frame: SkyFrame,
  ephemeris: Ephemeris = computeGeocentricState,
): BodyState {
  const { equatorialRadiusKm } = BODIES[id];
  const { position, illumination } = ephemeris(id, frame.timeMs);
  const time = toEngineTime(frame.timeMs);
  const origin = ObserverVector(time, toEngineObserver(frame.observer), false);
  const { vec, dist, ra, dec } = EquatorFromVector(
    new Vector(position.x - origin.x, position.y - origin.y, position.z - origin.z, time),
  );
  const direction: vec3 = [vec.x / dist, vec.y / dist, vec.z / dist];
  const distanceKm = dist * KM_PER_AU;
  return {
    id,
    direction: vec3.transformMat3(direction, direction, frame.j2000ToEnu),
    distanceKm,
    magnitude: illumination.mag,
    angularDiameterDeg: (2 * Math.asin(equatorialRadiusKm / distanceKm)) / RADIANS_PER_DEGREE,
    phaseAngleDeg: illumination.phase_angle,
    illuminatedFraction: illumination.phase_fraction,
    constellation: Constellation(ra, dec).symbol,
  };
}
