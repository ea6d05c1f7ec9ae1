import { normalizeDegrees } from './directions';
import type { Observer } from './observer';
import { RADIANS_PER_DEGREE } from './units';

export type GroundPosition = Pick<Observer, 'latitudeDeg' | 'longitudeDeg'>;

const EARTH_MEAN_RADIUS_KM = 6371;

export const KM_PER_LATITUDE_DEGREE = EARTH_MEAN_RADIUS_KM * RADIANS_PER_DEGREE;

/** The great circle from one position to another. */
export interface GroundCourse {
  distanceKm: number;
  /** The initial direction, from true north through east. */
  bearingDeg: number;
}

export function computeGroundCourse(from: GroundPosition, to: GroundPosition): GroundCourse {
  const fromLatitude = from.latitudeDeg * RADIANS_PER_DEGREE;
  const toLatitude = to.latitudeDeg * RADIANS_PER_DEGREE;
  const longitudeDifference = (to.longitudeDeg - from.longitudeDeg) * RADIANS_PER_DEGREE;
  const towardMeridian = Math.cos(toLatitude) * Math.cos(longitudeDifference);
  const east = Math.cos(toLatitude) * Math.sin(longitudeDifference);
  const north =
    Math.cos(fromLatitude) * Math.sin(toLatitude) - Math.sin(fromLatitude) * towardMeridian;
  const up =
    Math.sin(fromLatitude) * Math.sin(toLatitude) + Math.cos(fromLatitude) * towardMeridian;
  return {
    distanceKm: EARTH_MEAN_RADIUS_KM * Math.atan2(Math.hypot(east, north), up),
    bearingDeg: normalizeDegrees(Math.atan2(east, north) / RADIANS_PER_DEGREE),
  };
}

/** `points` must not be empty. */
export function findNearestPoint<Point extends GroundPosition>(
  origin: GroundPosition,
  points: readonly Point[],
): Point {
  const distancesKm = points.map((point) => computeGroundCourse(origin, point).distanceKm);
  return points[distancesKm.indexOf(Math.min(...distancesKm))]!;
}
