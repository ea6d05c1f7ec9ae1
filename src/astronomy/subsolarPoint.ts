import {
  Body,
  EquatorFromVector,
  GeoVector,
  RotateVector,
  Rotation_EQJ_EQD,
  SiderealTime,
} from 'astronomy-engine';

import { normalizeSignedDegrees } from './directions';
import { toEngineTime } from './engineInput';
import type { GroundPosition } from './geodesy';
import { RADIANS_PER_DEGREE } from './units';

const DEGREES_PER_HOUR = 15;

/** The position that has the Sun in its zenith. */
export function computeSubsolarPoint(timeMs: number): GroundPosition {
  const time = toEngineTime(timeMs);
  const sunOfDate = RotateVector(Rotation_EQJ_EQD(time), GeoVector(Body.Sun, time, true));
  const { ra, dec } = EquatorFromVector(sunOfDate);
  return {
    latitudeDeg: dec,
    longitudeDeg: normalizeSignedDegrees((ra - SiderealTime(time)) * DEGREES_PER_HOUR),
  };
}

/** The latitude at which the boundary between day and night crosses a meridian. */
export function computeTerminatorLatitudeDeg(
  subsolarPoint: GroundPosition,
  longitudeDeg: number,
): number {
  const hourAngle = (longitudeDeg - subsolarPoint.longitudeDeg) * RADIANS_PER_DEGREE;
  const declination = subsolarPoint.latitudeDeg * RADIANS_PER_DEGREE;
  return Math.atan(-Math.cos(hourAngle) / Math.tan(declination)) / RADIANS_PER_DEGREE;
}

/** The longitude from the subsolar meridian to the terminator, on a parallel outside the polar circles. */
export function computeHalfDayArcDeg(subsolarPoint: GroundPosition, latitudeDeg: number): number {
  const declination = subsolarPoint.latitudeDeg * RADIANS_PER_DEGREE;
  return (
    Math.acos(-Math.tan(latitudeDeg * RADIANS_PER_DEGREE) * Math.tan(declination)) /
    RADIANS_PER_DEGREE
  );
}
