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
import { listSampleTimes } from '../../../src/astronomy/tonight/nightSample';
import { HOUR_MS, RADIANS_PER_DEGREE } from '../../../src/astronomy/units';
import type { CentralPath, PathPoint } from '../../../src/catalog/globalEvents';

// Vectors are in kilometres, in Earth-fixed axes: x to longitude 0, z to the north pole.

/** The WGS84 ellipsoid. */
const SEMI_AXES_KM: ReadonlyVec3 = [6378.137, 6378.137, 6356.752];
const TIME_STEP_MS = 1000;
const SEARCH_RADIUS_MS = 2.5 * HOUR_MS;
const POINT_SPACING_KM = 160;

interface GroundPoint {
  position: vec3;
  isHit: boolean;
}

/** Plain arrays keep double precision, which `vec3.create` would lose. */
const createVector = (): vec3 => [0, 0, 0];

function computePosition(body: Body, timeMs: number): vec3 {
  const time = toEngineTime(timeMs);
  const { x, y, z } = RotateVector(Rotation_EQJ_EQD(time), GeoVector(body, time, true));
  const ofDate = vec3.scale(createVector(), [x, y, z], KM_PER_AU);
  return vec3.rotateZ(ofDate, ofDate, [0, 0, 0], -SiderealTime(time) * 15 * RADIANS_PER_DEGREE);
}

/** Where a ray meets the ground or, if it passes by, the nearest point of Earth's limb. */
function findGroundPoint(origin: vec3, direction: vec3): GroundPoint {
  const scaledOrigin = vec3.divide(createVector(), origin, SEMI_AXES_KM);
  const scaledDirection = vec3.divide(createVector(), direction, SEMI_AXES_KM);
  vec3.normalize(scaledDirection, scaledDirection);
  const halfB = vec3.dot(scaledOrigin, scaledDirection);
  const discriminant = halfB ** 2 - vec3.squaredLength(scaledOrigin) + 1;
  const distance = -halfB - Math.sqrt(Math.max(0, discriminant));
  const position = vec3.scaleAndAdd(createVector(), scaledOrigin, scaledDirection, distance);
  vec3.multiply(position, vec3.normalize(position, position), SEMI_AXES_KM);
  return { position, isHit: discriminant >= 0 };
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

function computeShadowAxis(timeMs: number) {
  const moon = computePosition(Body.Moon, timeMs);
  const sunToMoon = vec3.subtract(createVector(), moon, computePosition(Body.Sun, timeMs));
  return {
    moon,
    axis: vec3.normalize(createVector(), sunToMoon),
    sunDistanceKm: vec3.length(sunToMoon),
  };
}

/** The shadow's centre, and its two edges across its motion over the ground. */
function computeCrossSection(timeMs: number): Record<'center' | 'left' | 'right', GroundPoint> {
  const { moon, axis, sunDistanceKm } = computeShadowAxis(timeMs);
  const center = findGroundPoint(moon, axis);
  const moonDistanceKm = vec3.distance(moon, center.position);
  const moonRadiusKm = BODIES.moon.equatorialRadiusKm;
  const taper = (BODIES.sun.equatorialRadiusKm - moonRadiusKm) / sunDistanceKm;
  const shadowRadiusKm = Math.abs(moonRadiusKm - taper * moonDistanceKm);

  const next = computeShadowAxis(timeMs + TIME_STEP_MS);
  const motion = vec3.subtract(
    createVector(),
    vec3.scaleAndAdd(createVector(), next.moon, next.axis, moonDistanceKm),
    vec3.scaleAndAdd(createVector(), moon, axis, moonDistanceKm),
  );
  const rightward = vec3.normalize(createVector(), vec3.cross(createVector(), axis, motion));
  const findEdge = (offsetKm: number) =>
    findGroundPoint(vec3.scaleAndAdd(createVector(), moon, rightward, offsetKm), axis);
  return { center, left: findEdge(-shadowRadiusKm), right: findEdge(shadowRadiusKm) };
}

/** Keeps both ends of the line, and points `POINT_SPACING_KM` apart between them. */
function thinLine(points: GroundPoint[]): PathPoint[] {
  const kept: vec3[] = [];
  points.forEach(({ position }, index) => {
    const isEnd = index === 0 || index === points.length - 1;
    if (isEnd || vec3.distance(kept.at(-1)!, position) >= POINT_SPACING_KM) kept.push(position);
  });
  return kept.map(toPathPoint);
}

export function computeCentralPath(greatestTimeMs: number): CentralPath {
  const timesMs = listSampleTimes(
    greatestTimeMs - SEARCH_RADIUS_MS,
    greatestTimeMs + SEARCH_RADIUS_MS,
    TIME_STEP_MS,
  );
  const sections = timesMs.map(computeCrossSection);
  const traceLine = (line: 'center' | 'left' | 'right') =>
    thinLine(sections.map((section) => section[line]).filter(({ isHit }) => isHit));
  return {
    timeMs: greatestTimeMs,
    centerLine: traceLine('center'),
    leftLimit: traceLine('left'),
    rightLimit: traceLine('right'),
  };
}
