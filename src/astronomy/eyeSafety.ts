import type { ReadonlyVec3 } from 'gl-matrix';

import { computeBodyState } from './bodies';
import { computeSeparationDeg, getAltitudeDeg } from './directions';
import type { SkyFrame } from './frames';

const SUN_AVOIDANCE_DEG = 15;

/** Just below the airless altitude of the Sun's centre at sunrise. */
const SUNRISE_ALTITUDE_DEG = -1;

/** Whether looking along an airless ENU `direction` risks the eyes: within 15 degrees of a risen Sun. */
export function isNearSunByDay(direction: ReadonlyVec3, frame: SkyFrame): boolean {
  const sunDirection = computeBodyState('sun', frame).direction;
  return (
    getAltitudeDeg(sunDirection) > SUNRISE_ALTITUDE_DEG &&
    computeSeparationDeg(direction, sunDirection) <= SUN_AVOIDANCE_DEG
  );
}
