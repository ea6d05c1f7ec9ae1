import { vec3 } from 'gl-matrix';

import type { GalileanMoonObject } from '../catalog/skyObject';

import { type BodyAppearance, computeBodyAppearance, type GalileanMoon } from './appearance';
import { BODIES, computeBodyState } from './bodies';
import type { SkyFrame } from './frames';

const JUPITER_ABSOLUTE_MAGNITUDE = -9.4;
/** The diameter of a body of absolute magnitude 0 and geometric albedo 1. */
const ZERO_MAGNITUDE_DIAMETER_KM = 1329;

interface GalileanMoonState {
  /** Topocentric, airless East-North-Up unit vector. */
  direction: vec3;
  distanceKm: number;
  /** Null behind Jupiter and in its shadow. */
  magnitude: number | null;
}

export function findGalileanMoon(
  jupiter: BodyAppearance,
  { id }: GalileanMoonObject,
): GalileanMoon {
  return jupiter.galileanMoons!.find((moon) => moon.id === id)!;
}

/** A moon shares Jupiter's distances to the Sun and the observer, so the difference is constant. */
export function estimateGalileanMoonMagnitude(
  { radiusKm, geometricAlbedo }: GalileanMoonObject,
  jupiterMagnitude: number,
): number {
  const absoluteMagnitude =
    5 * Math.log10(ZERO_MAGNITUDE_DIAMETER_KM / (2 * radiusKm * Math.sqrt(geometricAlbedo)));
  return jupiterMagnitude + absoluteMagnitude - JUPITER_ABSOLUTE_MAGNITUDE;
}

export function computeGalileanMoonState(
  moon: GalileanMoonObject,
  frame: SkyFrame,
): GalileanMoonState {
  const jupiter = computeBodyState('jupiter', frame);
  const appearance = computeBodyAppearance('jupiter', frame.timeMs, frame.observer);
  const { position, isVisible } = findGalileanMoon(appearance, moon);

  // `position` is in Jupiter's disc frame, whose z axis points at the observer.
  const upAxis = vec3.transformMat3([0, 0, 0], appearance.upAxisJ2000, frame.j2000ToEnu);
  const rightAxis = vec3.cross([0, 0, 0], jupiter.direction, upAxis);
  const radiusKm = BODIES.jupiter.equatorialRadiusKm;
  const depthKm = jupiter.distanceKm - position[2] * radiusKm;
  const offsetKm = vec3.scale([0, 0, 0], jupiter.direction, depthKm);
  vec3.scaleAndAdd(offsetKm, offsetKm, rightAxis, position[0] * radiusKm);
  vec3.scaleAndAdd(offsetKm, offsetKm, upAxis, position[1] * radiusKm);

  return {
    direction: vec3.normalize([0, 0, 0], offsetKm),
    distanceKm: vec3.length(offsetKm),
    magnitude: isVisible ? estimateGalileanMoonMagnitude(moon, jupiter.magnitude) : null,
  };
}
