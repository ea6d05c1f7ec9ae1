import { Body, Equator, GeoVector, KM_PER_AU, type Vector } from 'astronomy-engine';
import { clamp } from 'es-toolkit';
import { vec3 } from 'gl-matrix';

import { BODIES } from '../bodies';
import { computeSeparationDeg, type HorizontalCoordinates, toHorizontal } from '../directions';
import { EARTH_SHADOW_RADIUS_KM } from '../earthFixedFrame';
import { toEngineObserver, toEngineTime } from '../engineInput';
import { computeSkyFrame, type SkyFrame } from '../frames';
import type { Observer } from '../observer';
import { RADIANS_PER_DEGREE } from '../units';

/** What covers the disc: the Moon over the Sun, or a part of Earth's shadow over the Moon. */
export type Occulter = 'moon' | 'umbra' | 'penumbra';

/**
 * An eclipse at one instant. Lengths are in radii of the eclipsed disc; the airless horizontal
 * coordinates are those of its centre.
 */
export interface EclipsePhase extends HorizontalCoordinates {
  timeMs: number;
  /** The distance between the centres of the eclipsed disc and the occulter. */
  separation: number;
  /** The direction of the occulter's centre, clockwise from the zenith as the observer sees it. */
  occulterAngleDeg: number;
  occulterRadius: number;
  /** The covered share of the disc's area. */
  obscuration: number;
}

/** Radii are in radians. Vectors are East-North-Up. */
interface Disc {
  center: vec3;
  radius: number;
}

function toEnuKm({ x, y, z }: Vector, frame: SkyFrame): vec3 {
  const j2000Km: vec3 = [x * KM_PER_AU, y * KM_PER_AU, z * KM_PER_AU];
  return vec3.transformMat3(j2000Km, j2000Km, frame.j2000ToEnu);
}

function computeDisc(bodyId: 'sun' | 'moon', position: Vector, frame: SkyFrame): Disc {
  const center = toEnuKm(position, frame);
  return { center, radius: Math.asin(BODIES[bodyId].equatorialRadiusKm / vec3.length(center)) };
}

function computeTopocentricDisc(bodyId: 'sun' | 'moon', frame: SkyFrame): Disc {
  const time = toEngineTime(frame.timeMs);
  const observer = toEngineObserver(frame.observer);
  const { vec } = Equator(BODIES[bodyId].engineBody, time, observer, false, true);
  return computeDisc(bodyId, vec, frame);
}

/** The Moon and Earth's shadow at the Moon's distance, both from Earth's centre. */
function computeShadowDiscs(occulter: Occulter, frame: SkyFrame): [moon: Disc, shadow: Disc] {
  const time = toEngineTime(frame.timeMs);
  const moon = computeDisc('moon', GeoVector(Body.Moon, time, true), frame);
  const sun = computeDisc('sun', GeoVector(Body.Sun, time, true), frame);
  const parallaxSum =
    EARTH_SHADOW_RADIUS_KM * (1 / vec3.length(moon.center) + 1 / vec3.length(sun.center));
  const radius = parallaxSum + (occulter === 'umbra' ? -sun.radius : sun.radius);
  return [moon, { center: vec3.negate([0, 0, 0], sun.center), radius }];
}

/** The share of a unit circle that a circle of `radius` covers at `separation`. */
function computeObscuration(separation: number, radius: number): number {
  if (separation >= 1 + radius) return 0;
  if (separation <= Math.abs(1 - radius)) return Math.min(1, radius ** 2);
  const computeSegmentArea = (ownRadius: number, otherRadius: number) => {
    const cosine =
      (separation ** 2 + ownRadius ** 2 - otherRadius ** 2) / (2 * separation * ownRadius);
    const angle = 2 * Math.acos(clamp(cosine, -1, 1));
    return (ownRadius ** 2 * (angle - Math.sin(angle))) / 2;
  };
  return (computeSegmentArea(1, radius) + computeSegmentArea(radius, 1)) / Math.PI;
}

function computeAngleFromZenithDeg(origin: vec3, target: vec3): number {
  const forward = vec3.normalize([0, 0, 0], origin);
  const right = vec3.cross([0, 0, 0], forward, [0, 0, 1]);
  const up = vec3.cross([0, 0, 0], right, forward);
  return Math.atan2(vec3.dot(target, right), vec3.dot(target, up)) / RADIANS_PER_DEGREE;
}

export function computeEclipsePhase(
  occulter: Occulter,
  timeMs: number,
  observer: Observer,
): EclipsePhase {
  const frame = computeSkyFrame(timeMs, observer);
  const moon = computeTopocentricDisc('moon', frame);
  const [eclipsed, cover] =
    occulter === 'moon'
      ? [computeTopocentricDisc('sun', frame), moon]
      : computeShadowDiscs(occulter, frame);
  const separation =
    (computeSeparationDeg(eclipsed.center, cover.center) * RADIANS_PER_DEGREE) / eclipsed.radius;
  const occulterRadius = cover.radius / eclipsed.radius;
  return {
    timeMs,
    ...toHorizontal(occulter === 'moon' ? eclipsed.center : moon.center),
    separation,
    occulterAngleDeg: computeAngleFromZenithDeg(eclipsed.center, cover.center),
    occulterRadius,
    obscuration: computeObscuration(separation, occulterRadius),
  };
}
