import { Body, SearchAltitude, SearchRiseSet } from 'astronomy-engine';

import { BODIES, type BodyId, computeBodyState } from './bodies';
import { getAltitudeDeg } from './directions';
import { toEngineObserver, toEngineTime } from './engineInput';
import { computeSkyFrame } from './frames';
import type { Observer } from './observer';
import { DAY_MS } from './units';

/** Airless altitudes of the Sun's centre at which each twilight ends. */
export const CIVIL_TWILIGHT_DEG = -6;
export const NAUTICAL_TWILIGHT_DEG = -12;
export const ASTRONOMICAL_TWILIGHT_DEG = -18;

export interface TimeInterval {
  startMs: number;
  endMs: number;
}

export type Crossing = 'rising' | 'setting';

const ENGINE_DIRECTIONS: Record<Crossing, number> = { rising: 1, setting: -1 };

/** The airless altitude of the Sun's centre. */
export function computeSunAltitudeDeg(timeMs: number, observer: Observer): number {
  return getAltitudeDeg(computeBodyState('sun', computeSkyFrame(timeMs, observer)).direction);
}

/** The first instant in `interval` at which the Sun's centre crosses an airless altitude. */
export function findSunCrossing(
  altitudeDeg: number,
  crossing: Crossing,
  { startMs, endMs }: TimeInterval,
  observer: Observer,
): number | null {
  const time = SearchAltitude(
    Body.Sun,
    toEngineObserver(observer),
    ENGINE_DIRECTIONS[crossing],
    toEngineTime(startMs),
    (endMs - startMs) / DAY_MS,
    altitudeDeg,
  );
  return time?.date.getTime() ?? null;
}

/** The first instant in `interval` at which a body's refracted upper limb crosses the horizon. */
export function findHorizonCrossing(
  bodyId: BodyId,
  crossing: Crossing,
  { startMs, endMs }: TimeInterval,
  observer: Observer,
): number | null {
  const time = SearchRiseSet(
    BODIES[bodyId].engineBody,
    toEngineObserver(observer),
    ENGINE_DIRECTIONS[crossing],
    toEngineTime(startMs),
    (endMs - startMs) / DAY_MS,
  );
  return time?.date.getTime() ?? null;
}

/**
 * The current or next interval with the Sun below -6 degrees. It starts no earlier than `nowMs`
 * and lasts at most 24 hours. Null if none starts within 24 hours.
 */
export function findTonight(nowMs: number, observer: Observer): TimeInterval | null {
  const nextDay = { startMs: nowMs, endMs: nowMs + DAY_MS };
  const startMs =
    computeSunAltitudeDeg(nowMs, observer) < CIVIL_TWILIGHT_DEG
      ? nowMs
      : findSunCrossing(CIVIL_TWILIGHT_DEG, 'setting', nextDay, observer);
  if (startMs === null) return null;
  const longestNight = { startMs, endMs: startMs + DAY_MS };
  const dawnMs = findSunCrossing(CIVIL_TWILIGHT_DEG, 'rising', longestNight, observer);
  return { startMs, endMs: dawnMs ?? longestNight.endMs };
}
