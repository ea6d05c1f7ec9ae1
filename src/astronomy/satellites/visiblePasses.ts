import { maxBy } from 'es-toolkit';

import type { Observer } from '../observer';
import type { SlicedTask } from '../slices';
import type { TimeInterval } from '../twilight';
import { DAY_MS } from '../units';

import { createOrbit } from './orbit';
import { classifyElementAge, type OrbitalElements } from './orbitalElements';
import { findPasses, isVisible, type Pass } from './passes';
import { getSatelliteId } from './satelliteNames';
import type { SatelliteView } from './satelliteView';

const FORECAST_DURATION_MS = 7 * DAY_MS;
/** A shorter glimpse is over before it can be found. */
const MIN_VISIBLE_DURATION_MS = 30_000;

/** The part of a pass that can be seen: above 10 degrees, sunlit, in a dark sky. */
export interface VisiblePass extends TimeInterval {
  objectId: string;
  start: SatelliteView;
  /** The highest visible point. */
  peak: SatelliteView;
  end: SatelliteView;
  startsInShadow: boolean;
  endsInShadow: boolean;
  /** The whole pass, with the parts that cannot be seen. */
  track: SatelliteView[];
}

function extractVisiblePass({ rise, set, track }: Pass, objectId: string): VisiblePass | null {
  const views = track.filter(isVisible);
  const start = views[0];
  const end = views[views.length - 1];
  if (!start || !end || end.timeMs - start.timeMs < MIN_VISIBLE_DURATION_MS) return null;

  return {
    objectId,
    startMs: start.timeMs,
    endMs: end.timeMs,
    start,
    peak: maxBy(views, ({ altitudeDeg }) => altitudeDeg)!,
    end,
    startsInShadow: !rise.isSunlit,
    endsInShadow: !set.isSunlit,
    track,
  };
}

/** The visible passes of the next seven days, with one in progress. None from expired elements. */
export function* findVisiblePasses(
  elements: OrbitalElements,
  observer: Observer,
  nowMs: number,
): SlicedTask<VisiblePass[]> {
  if (classifyElementAge(elements, nowMs) === 'expired') return [];

  const interval = { startMs: nowMs, endMs: nowMs + FORECAST_DURATION_MS };
  const passes = yield* findPasses(createOrbit(elements), observer, interval);
  return passes
    .flatMap((pass) => extractVisiblePass(pass, getSatelliteId(elements.noradId)) ?? [])
    .filter(({ endMs }) => endMs > nowMs);
}
