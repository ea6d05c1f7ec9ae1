import { Body, HelioVector, RotateVector, Rotation_EQJ_ECL } from 'astronomy-engine';
import { sumBy } from 'es-toolkit';

import { METEOR_SHOWERS } from '../catalog/showers';
import type { CalendarDay, MeteorShower } from '../catalog/skyObject';

import {
  type HorizontalCoordinates,
  normalizeDegrees,
  normalizeSignedDegrees,
  toHorizontal,
} from './directions';
import { toEngineTime } from './engineInput';
import type { EquatorialCoordinates, SkyFrame } from './frames';
import { writeFixedDirection } from './starPositions';
import { RADIANS_PER_DEGREE, YEAR_MS } from './units';

/** The limiting magnitude for which the zenithal hourly rate (ZHR) is defined. */
export const STANDARD_LIMITING_MAGNITUDE = 6.5;

const SPORADIC_HOURLY_RATE = 10;
const SPORADIC_POPULATION_INDEX = 3;

/** Each iteration shrinks the error 30-fold, since the Sun's speed varies by 3%. */
const PEAK_ITERATION_COUNT = 4;

/** An active shower at one instant, with the airless position of its radiant. */
export interface ShowerActivity extends HorizontalCoordinates {
  shower: MeteorShower;
  zhr: number;
}

/** Referred to the J2000 equinox, as shower tables are; that of date is 9 hours off by 2027. */
function computeSolarLongitudeDeg(timeMs: number): number {
  const earth = RotateVector(Rotation_EQJ_ECL(), HelioVector(Body.Earth, toEngineTime(timeMs)));
  return normalizeDegrees(Math.atan2(-earth.y, -earth.x) / RADIANS_PER_DEGREE);
}

/** Negative before the peak. */
function computePeakOffsetDeg(shower: MeteorShower, timeMs: number): number {
  return normalizeSignedDegrees(computeSolarLongitudeDeg(timeMs) - shower.peakSolarLongitudeDeg);
}

/** The first peak at or after `fromMs`. */
export function findNextShowerPeakMs(shower: MeteorShower, fromMs: number): number {
  let peakMs = fromMs + (normalizeDegrees(-computePeakOffsetDeg(shower, fromMs)) / 360) * YEAR_MS;
  for (let iteration = 0; iteration < PEAK_ITERATION_COUNT; iteration++) {
    peakMs -= (computePeakOffsetDeg(shower, peakMs) / 360) * YEAR_MS;
  }
  return Math.round(peakMs);
}

function toSortKey({ month, day }: CalendarDay): number {
  return month * 100 + day;
}

function isShowerActive(shower: MeteorShower, timeMs: number): boolean {
  const date = new Date(timeMs);
  const today = toSortKey({ month: date.getUTCMonth() + 1, day: date.getUTCDate() });
  const first = toSortKey(shower.activeFrom);
  const last = toSortKey(shower.activeUntil);
  return first <= last ? today >= first && today <= last : today >= first || today <= last;
}

export function computeZhr(shower: MeteorShower, timeMs: number): number {
  if (!isShowerActive(shower, timeMs)) return 0;
  const offsetDeg = computePeakOffsetDeg(shower, timeMs);
  const slope = offsetDeg < 0 ? shower.slopeBeforePeak : shower.slopeAfterPeak;
  return shower.peakZhr * 10 ** (-slope * Math.abs(offsetDeg));
}

/** The radiant with its daily drift. Outside the active period it is the radiant of the peak. */
export function computeRadiant(shower: MeteorShower, timeMs: number): EquatorialCoordinates {
  const offsetDeg = isShowerActive(shower, timeMs) ? computePeakOffsetDeg(shower, timeMs) : 0;
  return {
    rightAscensionDeg: normalizeDegrees(
      shower.rightAscensionDeg + shower.rightAscensionDrift * offsetDeg,
    ),
    declinationDeg: shower.declinationDeg + shower.declinationDrift * offsetDeg,
  };
}

export function findActiveShowers(frame: SkyFrame): ShowerActivity[] {
  return METEOR_SHOWERS.filter((shower) => isShowerActive(shower, frame.timeMs)).map((shower) => ({
    shower,
    zhr: computeZhr(shower, frame.timeMs),
    ...toHorizontal(writeFixedDirection([0, 0, 0], computeRadiant(shower, frame.timeMs), frame)),
  }));
}

/** Meteors an hour that one observer sees, by the International Meteor Organization's definition of ZHR. */
export function computeShowerRate(
  { shower, zhr, altitudeDeg }: ShowerActivity,
  limitingMagnitude: number,
): number {
  return (
    zhr *
    Math.max(0, Math.sin(altitudeDeg * RADIANS_PER_DEGREE)) *
    shower.populationIndex ** (limitingMagnitude - STANDARD_LIMITING_MAGNITUDE)
  );
}

/** Meteors an hour from `activities` and the sporadic background. */
export function computeMeteorRate(
  activities: readonly ShowerActivity[],
  limitingMagnitude: number,
): number {
  const sporadicRate =
    SPORADIC_HOURLY_RATE *
    SPORADIC_POPULATION_INDEX ** (limitingMagnitude - STANDARD_LIMITING_MAGNITUDE);
  return (
    sporadicRate + sumBy(activities, (activity) => computeShowerRate(activity, limitingMagnitude))
  );
}

/** The Poisson probability of at least one meteor in 15 minutes. */
export function computeShootingStarChance(hourlyRate: number): number {
  return 1 - Math.exp(-hourlyRate / 4);
}
