import { getSkyObject } from '../../catalog/objects';
import type { Observer } from '../observer';

import type { SkyPoint } from './candidates';
import { computeSkyPoint, type NightPlan } from './tonightPlan';

/** Lower than this, trees and buildings usually hide an object. */
const MIN_LOOK_NOW_ALTITUDE_DEG = 10;

/**
 * Where to look for the best sight: now if it can already be seen, else when its window opens.
 * A station pass is over in minutes, so it is always given at its peak.
 */
export function findLookPoint(
  { bestSight, night }: NightPlan,
  nowMs: number,
  observer: Observer,
): SkyPoint {
  const object = getSkyObject(bestSight.objectId);
  if (!object) return bestSight.peak;

  const present = computeSkyPoint(object, nowMs, observer);
  const isVisibleEarly =
    bestSight.kind !== 'eclipse' &&
    bestSight.kind !== 'shower' &&
    nowMs >= night.startMs &&
    present.altitudeDeg >= MIN_LOOK_NOW_ALTITUDE_DEG;
  return isVisibleEarly || nowMs >= bestSight.window.startMs
    ? present
    : computeSkyPoint(object, bestSight.window.startMs, observer);
}
