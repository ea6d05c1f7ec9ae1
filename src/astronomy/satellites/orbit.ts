import { vec3 } from 'gl-matrix';
import { eciToGeodetic, gstime, json2satrec, type SatRec, sgp4 } from 'satellite.js';

import { normalizeSignedDegrees } from '../directions';
import type { GroundPosition } from '../geodesy';
import { DAY_MS, MINUTE_MS, RADIANS_PER_DEGREE, UNIX_EPOCH_JULIAN_DATE } from '../units';

import type { OrbitalElements } from './orbitalElements';

const EARTH_ROTATION_RAD_PER_SEC = 7.2921159e-5;
const ORIGIN: vec3 = [0, 0, 0];

export interface Orbit {
  elements: OrbitalElements;
  propagator: SatRec;
}

/** In the Earth-fixed frame. */
export interface OrbitState {
  positionKm: vec3;
  velocityKmPerSec: vec3;
}

export interface GroundTrackPoint extends GroundPosition {
  timeMs: number;
  heightKm: number;
}

export function createOrbit(elements: OrbitalElements): Orbit {
  const propagator = json2satrec({
    OBJECT_NAME: elements.name,
    OBJECT_ID: elements.designator,
    NORAD_CAT_ID: elements.noradId,
    EPOCH: new Date(elements.epochMs).toISOString(),
    MEAN_MOTION: elements.meanMotionRevPerDay,
    ECCENTRICITY: elements.eccentricity,
    INCLINATION: elements.inclinationDeg,
    RA_OF_ASC_NODE: elements.ascendingNodeDeg,
    ARG_OF_PERICENTER: elements.argumentOfPerigeeDeg,
    MEAN_ANOMALY: elements.meanAnomalyDeg,
    BSTAR: elements.dragTerm,
    // The format requires these, but SGP4 does not use them.
    ELEMENT_SET_NO: 0,
    MEAN_MOTION_DOT: 0,
    MEAN_MOTION_DDOT: 0,
  });
  return { elements, propagator };
}

function computeSiderealAngle(timeMs: number): number {
  return gstime(timeMs / DAY_MS + UNIX_EPOCH_JULIAN_DATE);
}

/** Rotates a vector from the equator and equinox of date into the Earth-fixed frame. */
export function rotateToEarthFixed(
  inertial: { x: number; y: number; z: number },
  timeMs: number,
): vec3 {
  const vector: vec3 = [inertial.x, inertial.y, inertial.z];
  return vec3.rotateZ(vector, vector, ORIGIN, -computeSiderealAngle(timeMs));
}

function runPropagator({ elements, propagator }: Orbit, timeMs: number): ReturnType<typeof sgp4> {
  const result = sgp4(propagator, (timeMs - elements.epochMs) / MINUTE_MS);
  return result && Number.isFinite(result.position.x) ? result : null;
}

/** Null if the elements put the satellite inside the Earth at `timeMs`. */
export function propagateOrbit(orbit: Orbit, timeMs: number): OrbitState | null {
  const inertial = runPropagator(orbit, timeMs);
  if (!inertial) return null;

  const positionKm = rotateToEarthFixed(inertial.position, timeMs);
  const velocityKmPerSec = rotateToEarthFixed(inertial.velocity, timeMs);
  velocityKmPerSec[0] += EARTH_ROTATION_RAD_PER_SEC * positionKm[1];
  velocityKmPerSec[1] -= EARTH_ROTATION_RAD_PER_SEC * positionKm[0];
  return { positionKm, velocityKmPerSec };
}

/** The speed along the orbit, which excludes the Earth's rotation. */
export function computeOrbitalSpeedKmPerSec(orbit: Orbit, timeMs: number): number | null {
  const velocity = runPropagator(orbit, timeMs)?.velocity;
  return velocity ? Math.hypot(velocity.x, velocity.y, velocity.z) : null;
}

/** The point on the WGS84 ellipsoid below the satellite. */
export function computeGroundPoint(orbit: Orbit, timeMs: number): GroundTrackPoint | null {
  const inertial = runPropagator(orbit, timeMs);
  if (!inertial) return null;

  const { latitude, longitude, height } = eciToGeodetic(
    inertial.position,
    computeSiderealAngle(timeMs),
  );
  return {
    timeMs,
    latitudeDeg: latitude / RADIANS_PER_DEGREE,
    longitudeDeg: normalizeSignedDegrees(longitude / RADIANS_PER_DEGREE),
    heightKm: height,
  };
}

export function computeGroundTrack(
  orbit: Orbit,
  startMs: number,
  endMs: number,
  stepMs: number,
): GroundTrackPoint[] {
  const pointCount = Math.floor((endMs - startMs) / stepMs) + 1;
  return Array.from({ length: pointCount }, (_, index) =>
    computeGroundPoint(orbit, startMs + index * stepMs),
  ).filter((point) => point !== null);
}
