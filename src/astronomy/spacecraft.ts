import { Body, HelioVector, KM_PER_AU } from 'astronomy-engine';
import { vec3 } from 'gl-matrix';

import type { Spacecraft } from '../catalog/skyObject';

import { toEngineTime } from './engineInput';
import { type EquatorialCoordinates, toEquatorial } from './frames';
import { YEAR_MS } from './units';

/** Geocentric. */
export interface SpacecraftPosition extends EquatorialCoordinates {
  distanceKm: number;
}

/** False on historical skies, for which the straight-line model does not hold. */
export function isSpacecraftShown(spacecraft: Spacecraft, timeMs: number): boolean {
  return timeMs >= spacecraft.validFromMs;
}

export function computeSpacecraftPosition(
  spacecraft: Spacecraft,
  timeMs: number,
): SpacecraftPosition {
  const earth = HelioVector(Body.Earth, toEngineTime(timeMs));
  const elapsedYears = (timeMs - spacecraft.epochMs) / YEAR_MS;
  const offsetAu = vec3.scaleAndAdd(
    [0, 0, 0],
    spacecraft.positionAu,
    spacecraft.velocityAuPerYear,
    elapsedYears,
  );
  vec3.subtract(offsetAu, offsetAu, [earth.x, earth.y, earth.z]);
  return { ...toEquatorial(offsetAu), distanceKm: vec3.length(offsetAu) * KM_PER_AU };
}
