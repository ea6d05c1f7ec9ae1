import { clamp } from 'es-toolkit';

import { computeExtraExtinction } from '../skyBrightness';
import { RADIANS_PER_DEGREE } from '../units';

// Clear-sky scores: brightness weight times altitude factor, from 0 to 1.

export const MOON_WEIGHT = 0.7;
export const ECLIPSE_WEIGHT = 1;

function computeBrightnessWeight(magnitude: number): number {
  return clamp((6.5 - magnitude) / 11, 0, 1);
}

export function computeAltitudeFactor(altitudeDeg: number): number {
  return clamp(2 * Math.sin(altitudeDeg * RADIANS_PER_DEGREE), 0, 1);
}

/** For a planet, a star or the space station. `magnitude` is without extinction. */
export function scorePointSource(magnitude: number, altitudeDeg: number): number {
  return computeBrightnessWeight(magnitude) * computeAltitudeFactor(altitudeDeg);
}

/** The rate already accounts for the radiant's altitude. */
export function scoreShower(hourlyRate: number): number {
  return 1 - Math.exp(-hourlyRate / 15);
}

/** Whether an object, dimmed by the air, is a full magnitude brighter than the faintest visible star. */
export function isConspicuous(
  magnitude: number,
  altitudeDeg: number,
  limitingMagnitude: number,
): boolean {
  return magnitude + computeExtraExtinction(altitudeDeg) < limitingMagnitude - 1;
}
