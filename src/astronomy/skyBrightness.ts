import { clamp } from 'es-toolkit';

import { CIVIL_TWILIGHT_DEG } from './twilight';
import { RADIANS_PER_DEGREE } from './units';

export const SKY_DARKNESS_LEVELS = ['city', 'suburb', 'rural', 'dark'] as const;

export type SkyDarkness = (typeof SKY_DARKNESS_LEVELS)[number];

/** Moonless zenith brightness in magnitudes per square arcsecond. */
const SITE_BRIGHTNESS: Record<SkyDarkness, number> = {
  city: 18,
  suburb: 20,
  rural: 21,
  dark: 21.7,
};

/** Atmospheric extinction in magnitudes per air mass. */
const EXTINCTION_COEFFICIENT = 0.25;

/** The typical angle between the Moon and the part of the sky that is watched. */
const MOON_SEPARATION_DEG = 60;

export interface SkyConditions {
  skyDarkness: SkyDarkness;
  sunAltitudeDeg: number;
  moonAltitudeDeg: number;
  /** 0 when full, 180 when new. */
  moonPhaseAngleDeg: number;
}

function toNanolamberts(magnitudesPerSquareArcsecond: number): number {
  return 34.08 * Math.exp(20.7233 - 0.92104 * magnitudesPerSquareArcsecond);
}

/** Krisciunas and Schaefer (1991): 1 at the zenith, 5 at the horizon. */
function computeAirMass(altitudeDeg: number): number {
  return 1 / Math.sqrt(1 - 0.96 * Math.cos(altitudeDeg * RADIANS_PER_DEGREE) ** 2);
}

/** The magnitudes by which the air dims an object more than it would at the zenith. */
export function computeExtraExtinction(altitudeDeg: number): number {
  return EXTINCTION_COEFFICIENT * (computeAirMass(altitudeDeg) - 1);
}

/** Patat et al. (2006). The fit ends at civil twilight, so a higher Sun counts as -6 degrees. */
function computeTwilightNanolamberts(sunAltitudeDeg: number): number {
  const altitudeDeg = Math.min(sunAltitudeDeg, CIVIL_TWILIGHT_DEG);
  const depressionDeg = Math.min(-altitudeDeg - 5, 10);
  const brightness = 11.84 + 1.518 * depressionDeg - 0.057 * depressionDeg ** 2;
  const fade = clamp((18 + altitudeDeg) / 3, 0, 1);
  return (toNanolamberts(brightness) - toNanolamberts(SITE_BRIGHTNESS.dark)) * fade;
}

/** Krisciunas and Schaefer (1991). */
function computeMoonlightNanolamberts(altitudeDeg: number, phaseAngleDeg: number): number {
  if (altitudeDeg <= 0) return 0;
  const scattering =
    10 ** 5.36 * (1.06 + Math.cos(MOON_SEPARATION_DEG * RADIANS_PER_DEGREE) ** 2) +
    10 ** (6.15 - MOON_SEPARATION_DEG / 40);
  const illuminance = 10 ** (-0.4 * (3.84 + 0.026 * phaseAngleDeg + 4e-9 * phaseAngleDeg ** 4));
  const transmission = 10 ** (-0.4 * EXTINCTION_COEFFICIENT * computeAirMass(altitudeDeg));
  return scattering * illuminance * transmission * (1 - 10 ** (-0.4 * EXTINCTION_COEFFICIENT));
}

/** The faintest star visible at the zenith (Schaefer 1990), for a Sun below -6 degrees. */
export function computeLimitingMagnitude(conditions: SkyConditions): number {
  const nanolamberts =
    toNanolamberts(SITE_BRIGHTNESS[conditions.skyDarkness]) +
    computeTwilightNanolamberts(conditions.sunAltitudeDeg) +
    computeMoonlightNanolamberts(conditions.moonAltitudeDeg, conditions.moonPhaseAngleDeg);
  const nightVisionLimit = 7.93 - 5 * Math.log10(1 + Math.sqrt(10 ** -1.9 * nanolamberts));
  const dayVisionLimit = 4.305 - 5 * Math.log10(1 + Math.sqrt(10 ** -5.9 * nanolamberts));
  return Math.max(nightVisionLimit, dayVisionLimit);
}
