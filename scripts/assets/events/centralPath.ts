import {
  Body,
  GeoVector,
  KM_PER_AU,
  RotateVector,
  Rotation_EQJ_EQD,
  SiderealTime,
} from 'astronomy-engine';
import { type ReadonlyVec3, vec3 } from 'gl-matrix';

import { BODIES } from '../../../src/astronomy/bodies';
import { toEngineTime } from '../../../src/astronomy/engineInput';
import { computeGroundCourse } from '../../../src/astronomy/geodesy';
import { HOUR_MS, RADIANS_PER_DEGREE } from '../../../src/astronomy/units';
import type { CentralPath, PathPoint } from '../../../src/catalog/globalEvents';

// Vectors are in kilometres, in Earth-fixed axes: x to longitude 0, z to the north pole.

/** The WGS84 ellipsoid. */
const SEMI_AXES_KM: ReadonlyVec3 = [6378.137, 6378.137, 6356.752];
const TIME_STEP_MS = 2000;
const SEARCH_RADIUS_MS = 2.5 * HOUR_MS;
const POINT_SPACING_KM = 160;

/** Plain arrays keep double precision, which `vec3.create` would lose. */
const createVector = (): vec3 => [0, 0, 0];

function computePosition(body: Body, timeMs: number): vec3 {
  const time = toEngineTime(timeMs);
  const { x, y, z } = RotateVector(Rotation_EQJ_EQD(time), GeoVector(body, time, true));
  const ofDate = vec3.scale(createVector(), [x, y, z], KM_PER_AU);
  return vec3.rotateZ(ofDate, ofDate, [0, 0, 0], -SiderealTime(time) * 15 * RADIANS_PER_DEGREE);
}

function intersectEarth(origin: vec3, direction: vec3): vec3 | null {
  const scaledOrigin = vec3.divide(createVector(), origin, SEMI_AXES_KM);
  const scaledDirection = vec3.divide(createVector(), direction, SEMI_AXES_KM);
  const a = vec3.squaredLength(scaledDirection);
  const halfB = vec3.dot(scaledOrigin, scaledDirection);
  const discriminant = halfB ** 2 - a * (vec3.squaredLength(scaledOrigin) - 1);
  if (discriminant < 0) return null;
  return vec3.scaleAndAdd(
    createVector(),
    origin,
    direction,
    (-halfB - Math.sqrt(discriminant)) / a,
  );
}

function toPathPoint(position: vec3): PathPoint {
  const [x, y, z] = [position[0], position[1], position[2]];
  const toRoundedDeg = (angle: number) => Number((angle / RADIANS_PER_DEGREE).toFixed(2));
  const normalZ = z * (SEMI_AXES_KM[0] / SEMI_AXES_KM[2]) ** 2;
  return {
    latitudeDeg: toRoundedDeg(Math.atan2(normalZ, Math.hypot(x, y))),
    longitudeDeg: toRoundedDeg(Math.atan2(y, x)),
  };
}

function computeShadow(timeMs: number) {
  const moon = computePosition(Body.Moon, timeMs);
  const sunToMoon = vec3.subtract(createVector(), moon, computePosition(Body.Sun, timeMs));
  const axis = vec3.normalize(createVector(), sunToMoon);
  return { moon, axis, sunDistanceKm: vec3.length(sunToMoon), center: intersectEarth(moon, axis) };
}

/** The shadow's centre, and its two edges across its motion over the ground. */
function computeCrossSection(timeMs: number): [PathPoint, PathPoint, PathPoint] | null {
  const { moon, axis, sunDistanceKm, center } = computeShadow(timeMs);
  const nextCenter = computeShadow(timeMs + TIME_STEP_MS).center;
  if (!center || !nextCenter) return null;
  const moonRadiusKm = BODIES.moon.equatorialRadiusKm;
  const taper = (BODIES.sun.equatorialRadiusKm - moonRadiusKm) / sunDistanceKm;
  const shadowRadiusKm = Math.abs(moonRadiusKm - taper * vec3.distance(moon, center));
  const across = vec3.cross(
    createVector(),
    axis,
    vec3.subtract(createVector(), nextCenter, center),
  );
  vec3.normalize(across, across);
  const [left, right] = [-shadowRadiusKm, shadowRadiusKm].map((offsetKm) =>
    intersectEarth(vec3.scaleAndAdd(createVector(), moon, across, offsetKm), axis),
  );
  return left && right ? [toPathPoint(center), toPathPoint(left), toPathPoint(right)] : null;
}

export function computeCentralPath(greatestTimeMs: number): CentralPath {
  const sections: [PathPoint, PathPoint, PathPoint][] = [];
  for (let offsetMs = -SEARCH_RADIUS_MS; offsetMs < SEARCH_RADIUS_MS; offsetMs += TIME_STEP_MS) {
    const section = computeCrossSection(greatestTimeMs + offsetMs);
    const previous = sections.at(-1);
    if (!section) continue;
    if (!previous || computeGroundCourse(previous[0], section[0]).distanceKm >= POINT_SPACING_KM) {
      sections.push(section);
    }
  }
  return {
    timeMs: greatestTimeMs,
    centerLine: sections.map(([center]) => center),
    leftLimit: sections.map(([, left]) => left),
    rightLimit: sections.map(([, , right]) => right),
  };
}
