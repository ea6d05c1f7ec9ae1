import type { vec3 } from 'gl-matrix';

import type { GalileanMoonObject, SkyObject, SolarSystemBody } from '../catalog/skyObject';

import { computeBodyState } from './bodies';
import { findConstellationAt } from './constellationLookup';
import { getAltitudeDeg, getAzimuthDeg, type HorizontalCoordinates } from './directions';
import { computeSkyFrame, type SkyFrame } from './frames';
import { computeGalileanMoonState } from './galileanMoons';
import { computeRadiant } from './meteors';
import type { MovingObject } from './movingObject';
import type { Observer } from './observer';
import { toApparentAltitudeDeg } from './refraction';
import { computeSpacecraftPosition } from './spacecraft';
import { type FixedPosition, writeFixedDirection } from './starPositions';

/** Anything that can be selected or guided to. */
export type SkyTarget = SkyObject | MovingObject;

/** A catalogue object that moves too slowly for it to matter within a day. */
export type FixedObject = Exclude<SkyObject, SolarSystemBody | GalileanMoonObject>;

/** `altitudeDeg` includes refraction. */
export interface ObjectPosition extends HorizontalCoordinates {
  /** Airless East-North-Up unit vector. */
  direction: vec3;
  /** Whether the upper limb is above the horizon. */
  isUp: boolean;
  /** Null for a pattern, a radiant, the invisible layer, an aircraft or an eclipsed object. */
  magnitude: number | null;
  /** Only for the Sun, moons, planets and spacecraft, whose distance changes. */
  distanceKm: number | null;
  /** IAU abbreviation, such as `Ori`. */
  constellation: string;
}

export function isMovingObject(target: SkyTarget): target is MovingObject {
  return target.kind === 'satellite' || target.kind === 'aircraft';
}

export function isSolarSystemBody(target: SkyTarget): target is SolarSystemBody {
  return target.kind === 'sun' || target.kind === 'moon' || target.kind === 'planet';
}

/** In J2000. */
export function getFixedPosition(object: FixedObject, timeMs: number): FixedPosition {
  if (object.kind === 'spacecraft') return computeSpacecraftPosition(object, timeMs);
  return object.kind === 'shower' ? computeRadiant(object, timeMs) : object;
}

function describeDirection(
  direction: vec3,
  angularRadiusDeg = 0,
): Pick<ObjectPosition, 'direction' | 'azimuthDeg' | 'altitudeDeg' | 'isUp'> {
  const airlessAltitudeDeg = getAltitudeDeg(direction);
  return {
    direction,
    azimuthDeg: getAzimuthDeg(direction),
    altitudeDeg: toApparentAltitudeDeg(airlessAltitudeDeg),
    isUp: toApparentAltitudeDeg(airlessAltitudeDeg + angularRadiusDeg) > 0,
  };
}

/** Like `computeObjectPosition`, for callers that place many objects at one instant. */
export function computePositionInFrame(target: SkyTarget, frame: SkyFrame): ObjectPosition {
  if (isSolarSystemBody(target)) {
    const { direction, angularDiameterDeg, magnitude, distanceKm, constellation } =
      computeBodyState(target.id, frame);
    return {
      ...describeDirection(direction, angularDiameterDeg / 2),
      magnitude,
      distanceKm,
      constellation,
    };
  }

  if (target.kind === 'galileanMoon') {
    const { direction, magnitude, distanceKm } = computeGalileanMoonState(target, frame);
    const constellation = findConstellationAt(direction, frame);
    return { ...describeDirection(direction), magnitude, distanceKm, constellation };
  }

  const direction: vec3 = [0, 0, 0];
  if (isMovingObject(target)) {
    const magnitude = target.writeDirection(direction, frame.timeMs);
    return {
      ...describeDirection(direction),
      magnitude: target.kind === 'satellite' && Number.isFinite(magnitude) ? magnitude : null,
      distanceKm: null,
      constellation: findConstellationAt(direction, frame),
    };
  }

  writeFixedDirection(direction, getFixedPosition(target, frame.timeMs), frame);
  return {
    ...describeDirection(direction),
    magnitude: 'magnitude' in target ? target.magnitude : null,
    distanceKm:
      target.kind === 'spacecraft'
        ? computeSpacecraftPosition(target, frame.timeMs).distanceKm
        : null,
    constellation: getCatalogConstellation(target) ?? findConstellationAt(direction, frame),
  };
}

function getCatalogConstellation(object: SkyObject): string | undefined {
  if (object.kind === 'constellation') return object.code;
  return 'constellationCode' in object ? object.constellationCode : undefined;
}

export function computeObjectPosition(
  target: SkyTarget,
  timeMs: number,
  observer: Observer,
): ObjectPosition {
  return computePositionInFrame(target, computeSkyFrame(timeMs, observer));
}
