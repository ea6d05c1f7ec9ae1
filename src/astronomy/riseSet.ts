import { Body, DefineStar, SearchHourAngle, SearchRiseSet } from 'astronomy-engine';

import type { SkyObject } from '../catalog/skyObject';

import { BODIES } from './bodies';
import { toEngineObserver, toEngineTime } from './engineInput';
import { computeObjectPosition, getFixedPosition, isSolarSystemBody } from './objectPosition';
import type { Observer } from './observer';

/** Longer than the Moon's day, so a null result means that the crossing does not happen daily. */
const SEARCH_LIMIT_DAYS = 1.25;

/** Far enough for no parallax. */
const FIXED_OBJECT_DISTANCE_LY = 1000;

/**
 * The appearance in progress, or else the next one. Near the poles an appearance can last for
 * days, and then the end that is more than a day away is null.
 */
export type RiseAndSet =
  | { status: 'alwaysUp' | 'neverRises' }
  | { status: 'crossesHorizon'; riseMs: number | null; setMs: number | null };

/** The engine searches for a fixed object through one of its star slots, valid until the next call. */
function toEngineBody(object: SkyObject, timeMs: number): Body {
  if (isSolarSystemBody(object)) return BODIES[object.id].engineBody;
  // No moon is more than 0.2° from Jupiter, which is about a minute at the horizon.
  if (object.kind === 'galileanMoon') return Body.Jupiter;
  const { rightAscensionDeg, declinationDeg } = getFixedPosition(object, timeMs);
  DefineStar(Body.Star1, rightAscensionDeg / 15, declinationDeg, FIXED_OBJECT_DISTANCE_LY);
  return Body.Star1;
}

export function findRiseAndSet(object: SkyObject, timeMs: number, observer: Observer): RiseAndSet {
  const body = toEngineBody(object, timeMs);
  const engineObserver = toEngineObserver(observer);
  const findCrossing = (direction: 1 | -1, fromMs: number, limitDays: number): number | null =>
    SearchRiseSet(
      body,
      engineObserver,
      direction,
      toEngineTime(fromMs),
      limitDays,
    )?.date.getTime() ?? null;

  const nextRiseMs = findCrossing(1, timeMs, SEARCH_LIMIT_DAYS);
  const nextSetMs = findCrossing(-1, timeMs, SEARCH_LIMIT_DAYS);
  if (nextSetMs !== null && nextSetMs < (nextRiseMs ?? Infinity)) {
    return {
      status: 'crossesHorizon',
      riseMs: findCrossing(1, timeMs, -SEARCH_LIMIT_DAYS),
      setMs: nextSetMs,
    };
  }
  if (nextRiseMs !== null) {
    const setMs = nextSetMs ?? findCrossing(-1, nextRiseMs, SEARCH_LIMIT_DAYS);
    return { status: 'crossesHorizon', riseMs: nextRiseMs, setMs };
  }
  return {
    status: computeObjectPosition(object, timeMs, observer).isUp ? 'alwaysUp' : 'neverRises',
  };
}

/** The first upper meridian crossing after `fromMs`, when the object stands highest. */
export function findTransitMs(object: SkyObject, fromMs: number, observer: Observer): number {
  const body = toEngineBody(object, fromMs);
  return SearchHourAngle(
    body,
    toEngineObserver(observer),
    0,
    toEngineTime(fromMs),
  ).time.date.getTime();
}
