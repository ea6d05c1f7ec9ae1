// How the Sun, the Moon and the planets look to an observer.
//
// Vectors are in the body's disc frame: x to the right and y toward the zenith as the observer sees
// the disc, z toward the observer. Lengths are in equatorial radii of that body.
import {
  type AstroTime,
  Body,
  C_AUDAY,
  Equator,
  GeoMoon,
  GeoVector,
  JupiterMoons,
  KM_PER_AU,
  RotationAxis,
} from 'astronomy-engine';
import { type ReadonlyVec3, vec3 } from 'gl-matrix';

import type { GalileanMoonId } from '../catalog/skyObject';

import { BODIES, type BodyId } from './bodies';
import { EARTH_SHADOW_RADIUS_KM } from './earthFixedFrame';
import { toEngineObserver, toEngineTime } from './engineInput';
import { computeSkyFrame, rotateEnuToJ2000 } from './frames';
import type { Observer } from './observer';
import { RADIANS_PER_DEGREE } from './units';

const GALILEAN_MOON_IDS = ['io', 'europa', 'ganymede', 'callisto'] as const;

export type { GalileanMoonId };

export interface GalileanMoon {
  id: GalileanMoonId;
  position: vec3;
  /** False behind Jupiter and in its shadow. */
  isVisible: boolean;
}

/** Earth's shadow in the plane of the Moon's disc. */
interface EarthShadow {
  center: vec3;
  umbraRadius: number;
  penumbraRadius: number;
}

export interface BodyAppearance {
  id: BodyId;
  /** The disc frame's y axis in J2000. */
  upAxisJ2000: vec3;
  sunDirection: vec3;
  northPole: vec3;
  /** Toward latitude 0, longitude 0 of the IAU body frame. */
  primeMeridian: vec3;
  /** For the Sun: the Moon's disc, while it covers part of the Sun. */
  eclipsingMoon?: { center: vec3; radius: number };
  /** For the Moon, during a lunar eclipse. */
  earthShadow?: EarthShadow;
  /** For Jupiter. */
  galileanMoons?: GalileanMoon[];
}

/** The right, up and toward-the-observer axes of a disc frame, in J2000. */
type DiscAxes = readonly [vec3, vec3, vec3];

const toVector = ({ x, y, z }: { x: number; y: number; z: number }): vec3 => [x, y, z];

function computePositionAu(id: BodyId, time: AstroTime, observer: Observer): vec3 {
  const { vec } = Equator(BODIES[id].engineBody, time, toEngineObserver(observer), false, true);
  return toVector(vec);
}

function computeDiscAxes(position: ReadonlyVec3, upward: ReadonlyVec3): DiscAxes {
  const toward = vec3.normalize([0, 0, 0], vec3.negate([0, 0, 0], position));
  const right = vec3.normalize([0, 0, 0], vec3.cross([0, 0, 0], upward, toward));
  return [right, vec3.cross([0, 0, 0], toward, right), toward];
}

function toDiscFrame(j2000: ReadonlyVec3, [right, up, toward]: DiscAxes, scale = 1): vec3 {
  return [
    scale * vec3.dot(j2000, right),
    scale * vec3.dot(j2000, up),
    scale * vec3.dot(j2000, toward),
  ];
}

const getRadiiPerAu = (id: BodyId) => KM_PER_AU / BODIES[id].equatorialRadiusKm;

/** The part of `vector` that is perpendicular to the unit vector `axis`. */
function removeComponent(vector: ReadonlyVec3, axis: ReadonlyVec3): vec3 {
  return vec3.scaleAndAdd([0, 0, 0], vector, axis, -vec3.dot(vector, axis));
}

function computeBodyAxes(id: BodyId, time: AstroTime): { pole: vec3; meridian: vec3 } {
  const { north, spin } = RotationAxis(BODIES[id].engineBody, time);
  const pole = toVector(north);
  // The IAU measures the spin angle from the body equator's ascending node on the J2000 equator.
  const node = vec3.normalize([0, 0, 0], [-north.y, north.x, 0]);
  const meridian = vec3.scale([0, 0, 0], node, Math.cos(spin * RADIANS_PER_DEGREE));
  const eastOfNode = vec3.cross([0, 0, 0], pole, node);
  vec3.scaleAndAdd(meridian, meridian, eastOfNode, Math.sin(spin * RADIANS_PER_DEGREE));
  return { pole, meridian };
}

function findEclipsingMoon(
  sunAu: ReadonlyVec3,
  moonAu: ReadonlyVec3,
  axes: DiscAxes,
): BodyAppearance['eclipsingMoon'] {
  const scale = (getRadiiPerAu('sun') * vec3.length(sunAu)) / vec3.length(moonAu);
  const center = toDiscFrame(moonAu, axes, scale);
  const radius = scale / getRadiiPerAu('moon');
  const isOverlapping = center[2] < 0 && Math.hypot(center[0], center[1]) < 1 + radius;
  return isOverlapping ? { center, radius } : undefined;
}

function findEarthShadow(time: AstroTime, axes: DiscAxes): EarthShadow | undefined {
  const moonAu = toVector(GeoMoon(time));
  const sunAu = toVector(GeoVector(Body.Sun, time, true));
  if (vec3.dot(moonAu, sunAu) > 0) return undefined;
  const offsetAu = removeComponent(moonAu, vec3.normalize([0, 0, 0], sunAu));
  const center = toDiscFrame(offsetAu, axes, -getRadiiPerAu('moon'));
  const distanceRatio = vec3.length(moonAu) / vec3.length(sunAu);
  const moonRadiusKm = BODIES.moon.equatorialRadiusKm;
  const meanRadius = (EARTH_SHADOW_RADIUS_KM * (1 + distanceRatio)) / moonRadiusKm;
  const sunRadius = (BODIES.sun.equatorialRadiusKm * distanceRatio) / moonRadiusKm;
  const penumbraRadius = meanRadius + sunRadius;
  return vec3.length(center) < penumbraRadius + 1
    ? { center, umbraRadius: meanRadius - sunRadius, penumbraRadius }
    : undefined;
}

function isBehindGlobe(position: ReadonlyVec3, viewpoint: ReadonlyVec3): boolean {
  return vec3.dot(position, viewpoint) < 0 && vec3.length(removeComponent(position, viewpoint)) < 1;
}

function computeGalileanMoons(
  time: AstroTime,
  axes: DiscAxes,
  sunDirection: ReadonlyVec3,
): GalileanMoon[] {
  const states = JupiterMoons(time);
  return GALILEAN_MOON_IDS.map((id) => {
    const position = toDiscFrame(toVector(states[id]), axes, getRadiiPerAu('jupiter'));
    const isHidden = isBehindGlobe(position, [0, 0, 1]) || isBehindGlobe(position, sunDirection);
    return { id, position, isVisible: !isHidden };
  });
}

export function computeBodyAppearance(
  id: BodyId,
  timeMs: number,
  observer: Observer,
): BodyAppearance {
  const time = toEngineTime(timeMs);
  const positionAu = computePositionAu(id, time, observer);
  const zenith = rotateEnuToJ2000([0, 0, 0], [0, 0, 1], computeSkyFrame(timeMs, observer));
  const axes = computeDiscAxes(positionAu, zenith);
  const emissionTime = time.AddDays(-vec3.length(positionAu) / C_AUDAY);
  const { pole, meridian } = computeBodyAxes(id, emissionTime);
  const sunOffsetAu = vec3.subtract(
    [0, 0, 0],
    computePositionAu('sun', time, observer),
    positionAu,
  );
  const sunDirection = vec3.normalize([0, 0, 0], toDiscFrame(sunOffsetAu, axes));
  const appearance: BodyAppearance = {
    id,
    upAxisJ2000: axes[1],
    sunDirection,
    northPole: toDiscFrame(pole, axes),
    primeMeridian: toDiscFrame(meridian, axes),
  };
  if (id === 'sun') {
    const moonAu = computePositionAu('moon', time, observer);
    appearance.eclipsingMoon = findEclipsingMoon(positionAu, moonAu, axes);
  } else if (id === 'moon') {
    appearance.earthShadow = findEarthShadow(time, axes);
  } else if (id === 'jupiter') {
    appearance.galileanMoons = computeGalileanMoons(emissionTime, axes, sunDirection);
  }
  return appearance;
}

/** Geocentric. Positive when the north face of the rings is visible. */
export function computeSaturnRingTiltDeg(timeMs: number): number {
  const time = toEngineTime(timeMs);
  const direction = vec3.normalize([0, 0, 0], toVector(GeoVector(Body.Saturn, time, true)));
  const pole = toVector(RotationAxis(Body.Saturn, time).north);
  return Math.asin(-vec3.dot(pole, direction)) / RADIANS_PER_DEGREE;
}
