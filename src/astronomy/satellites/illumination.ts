import { Body, GeoVector, RotateVector, Rotation_EQJ_EQD } from 'astronomy-engine';
import { clamp } from 'es-toolkit';
import { type ReadonlyVec3, vec3 } from 'gl-matrix';

import { EARTH_EQUATORIAL_RADIUS_KM } from '../earthFixedFrame';
import { toEngineTime } from '../engineInput';

import { rotateToEarthFixed } from './orbit';
import { HUBBLE_NORAD_ID, SPACE_STATION_NORAD_ID, TIANGONG_NORAD_ID } from './orbitalElements';

/** The Sun moves 0.007 degrees in this time, which shifts a shadow entry by about 0.1 s. */
const SUN_REFRESH_INTERVAL_MS = 600_000;
const SUN_ANGULAR_DIAMETER_RAD = 0.0093;

/** Magnitudes at 1,000 km and half phase. */
const STANDARD_MAGNITUDES: Record<number, number> = {
  [SPACE_STATION_NORAD_ID]: -1.8,
  [TIANGONG_NORAD_ID]: 0,
  [HUBBLE_NORAD_ID]: 2.2,
};
/** Elements carry no size. This is an assumed value for the rocket stages that most others are. */
const DEFAULT_STANDARD_MAGNITUDE = 4;

/**
 * Returns a function that gives the Earth-fixed unit vector to the Sun. satellite.js has its own
 * solar position, but it is up to 1.1 degrees off.
 */
export function createSunTracker(): (timeMs: number) => vec3 {
  let cached: { timeMs: number; inertial: { x: number; y: number; z: number } } | undefined;
  return (timeMs) => {
    if (!cached || Math.abs(timeMs - cached.timeMs) > SUN_REFRESH_INTERVAL_MS) {
      const time = toEngineTime(timeMs);
      cached = {
        timeMs,
        inertial: RotateVector(Rotation_EQJ_EQD(time), GeoVector(Body.Sun, time, true)),
      };
    }
    const direction = rotateToEarthFixed(cached.inertial, timeMs);
    return vec3.normalize(direction, direction);
  };
}

/** The part of the Sun's diameter that clears a spherical Earth: 0 in shadow, 0.5 at its edge. */
export function computeSunlitFraction(
  positionKm: ReadonlyVec3,
  sunDirection: ReadonlyVec3,
): number {
  const behindEarthKm = -vec3.dot(positionKm, sunDirection);
  if (behindEarthKm <= 0) return 1;

  const offAxisKm = Math.sqrt(Math.max(0, vec3.squaredLength(positionKm) - behindEarthKm ** 2));
  const penumbraWidthKm = behindEarthKm * SUN_ANGULAR_DIAMETER_RAD;
  return clamp(0.5 + (offAxisKm - EARTH_EQUATORIAL_RADIUS_KM) / penumbraWidthKm, 0, 1);
}

/**
 * The magnitude in full sunlight, for a diffuse sphere. `offsetKm` runs from the observer to the
 * satellite, in the frame of `sunDirection`.
 */
export function computeSunlitMagnitude(
  noradId: number,
  offsetKm: ReadonlyVec3,
  sunDirection: ReadonlyVec3,
): number {
  const rangeKm = vec3.length(offsetKm);
  const phaseAngle = Math.acos(clamp(-vec3.dot(offsetKm, sunDirection) / rangeKm, -1, 1));
  const phaseFactor = Math.sin(phaseAngle) + (Math.PI - phaseAngle) * Math.cos(phaseAngle);
  const standardMagnitude = STANDARD_MAGNITUDES[noradId] ?? DEFAULT_STANDARD_MAGNITUDE;
  return standardMagnitude + 5 * Math.log10(rangeKm / 1000) - 2.5 * Math.log10(phaseFactor);
}
