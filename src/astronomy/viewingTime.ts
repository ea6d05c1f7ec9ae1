import type { SkyObject } from '../catalog/skyObject';

import { computeObjectPosition } from './objectPosition';
import type { Observer } from './observer';
import { findRiseAndSet } from './riseSet';
import type { SkyPoint } from './tonight/candidates';
import { listSampleTimes } from './tonight/nightSample';
import { findSunCrossing, findTonight, NAUTICAL_TWILIGHT_DEG, type TimeInterval } from './twilight';
import { HOUR_MS, MINUTE_MS } from './units';

const SAMPLE_STEP_MS = 30 * MINUTE_MS;
/** The part of a night in which a sight is offered first; most people are asleep after it. */
export const EVENING_DURATION_MS = 6 * HOUR_MS;
const MIN_ALTITUDE_DEG = 5;

/** An evening time with the object this high is preferred to a higher one late at night. */
const COMFORTABLE_ALTITUDE_DEG = 20;

/** Bright enough to find in civil twilight, which is the only time Mercury and Venus may be up. */
const TWILIGHT_OBJECT_IDS = ['moon', 'mercury', 'venus', 'jupiter'];

/** `nextNight` means that the object has already set during the night in progress. */
export type ViewingTime =
  | { status: 'tonight' | 'nextNight'; point: SkyPoint }
  | { status: 'noDarkness' | 'neverRises' | 'notUpAtNight' };

/** The part of `night` between the ends of nautical twilight, or all of it in a bright summer. */
function excludeTwilight(night: TimeInterval, observer: Observer): TimeInterval {
  return {
    startMs: findSunCrossing(NAUTICAL_TWILIGHT_DEG, 'setting', night, observer) ?? night.startMs,
    endMs: findSunCrossing(NAUTICAL_TWILIGHT_DEG, 'rising', night, observer) ?? night.endMs,
  };
}

function findBestPoint(
  object: SkyObject,
  night: TimeInterval,
  observer: Observer,
): SkyPoint | null {
  const { startMs, endMs } = TWILIGHT_OBJECT_IDS.includes(object.id)
    ? night
    : excludeTwilight(night, observer);
  let best: SkyPoint | null = null;
  for (const timeMs of [...listSampleTimes(startMs, endMs, SAMPLE_STEP_MS), endMs]) {
    const isEveningOver = timeMs > night.startMs + EVENING_DURATION_MS;
    if (isEveningOver && best && best.altitudeDeg >= COMFORTABLE_ALTITUDE_DEG) break;
    const { azimuthDeg, altitudeDeg } = computeObjectPosition(object, timeMs, observer);
    if (altitudeDeg > (best?.altitudeDeg ?? MIN_ALTITUDE_DEG))
      best = { timeMs, azimuthDeg, altitudeDeg };
  }
  return best;
}

/** When and where `observer` should look for `object` in the dark, from `nowMs` on. */
export function findViewingTime(object: SkyObject, nowMs: number, observer: Observer): ViewingTime {
  const night = findTonight(nowMs, observer);
  const point = night && findBestPoint(object, night, observer);
  if (point) return { status: 'tonight', point };

  const nextNight =
    night?.startMs === nowMs ? findTonight(night.endMs + MINUTE_MS, observer) : null;
  const nextPoint = nextNight && findBestPoint(object, nextNight, observer);
  if (nextPoint) return { status: 'nextNight', point: nextPoint };

  if (findRiseAndSet(object, nowMs, observer).status === 'neverRises')
    return { status: 'neverRises' };
  return { status: night ? 'notUpAtNight' : 'noDarkness' };
}
