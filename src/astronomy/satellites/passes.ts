import { getAltitudeDeg } from '../directions';
import type { Observer } from '../observer';
import type { SlicedTask } from '../slices';
import { CIVIL_TWILIGHT_DEG, type TimeInterval } from '../twilight';
import { MINUTE_MS } from '../units';

import type { Orbit } from './orbit';
import { createSatelliteViewer, type SatelliteView, type SatelliteViewer } from './satelliteView';

const MIN_ALTITUDE_DEG = 10;
const TIME_TOLERANCE_MS = 100;
/** A pass that peaks at 10.5 degrees lasts over a minute, so this step cannot skip it. */
const FINE_STEP_MS = 20_000;
/** A low satellite moves less than 4.3 degrees a minute around the Earth's centre. */
const COARSE_STEP_MS = 4 * MINUTE_MS;
/** From this altitude, a low satellite needs more than a coarse step to reach 10 degrees. */
const COARSE_STEP_ALTITUDE_DEG = -15;
/** The search extends this far beyond both ends, to complete the passes in progress there. */
const MAX_PASS_DURATION_MS = 30 * MINUTE_MS;
const TRACK_STEP_MS = 10_000;
const SAMPLES_PER_YIELD = 50;

/** One crossing of the sky above 10 degrees, whether it can be seen or not. */
export interface Pass {
  rise: SatelliteView;
  culmination: SatelliteView;
  set: SatelliteView;
  /** From rise to set in time order, with the culmination and both ends of each visible run. */
  track: SatelliteView[];
}

/** Sunlit, against a sky with the Sun below -6 degrees. */
export function isVisible(view: SatelliteView): boolean {
  return view.isSunlit && view.sunAltitudeDeg < CIVIL_TWILIGHT_DEG;
}

/** Bisects between an instant at which `isMet` holds and one at which it fails, in either order. */
function findBoundaryMs(
  metMs: number,
  unmetMs: number,
  isMet: (timeMs: number) => boolean,
): number {
  while (Math.abs(metMs - unmetMs) > TIME_TOLERANCE_MS) {
    const middleMs = (metMs + unmetMs) / 2;
    if (isMet(middleMs)) metMs = middleMs;
    else unmetMs = middleMs;
  }
  return Math.round(metMs);
}

function computeAltitudeDeg(viewer: SatelliteViewer, timeMs: number): number {
  const offsetKm = viewer.computeOffsetKm(timeMs);
  return offsetKm ? getAltitudeDeg(offsetKm) : -90;
}

function findVisibilityBoundaries(
  viewer: SatelliteViewer,
  views: SatelliteView[],
): SatelliteView[] {
  const isVisibleAt = (timeMs: number) => {
    const view = viewer.computeView(timeMs);
    return view !== null && isVisible(view);
  };
  return views.flatMap((view, index) => {
    const next = views[index + 1];
    if (!next || isVisible(view) === isVisible(next)) return [];
    const [visible, hidden] = isVisible(view) ? [view, next] : [next, view];
    return viewer.computeView(findBoundaryMs(visible.timeMs, hidden.timeMs, isVisibleAt)) ?? [];
  });
}

function* describePass(
  viewer: SatelliteViewer,
  riseMs: number,
  setMs: number,
): SlicedTask<Pass | null> {
  const isClimbing = (timeMs: number) =>
    computeAltitudeDeg(viewer, timeMs + TIME_TOLERANCE_MS) > computeAltitudeDeg(viewer, timeMs);
  const rise = viewer.computeView(riseMs);
  const culmination = viewer.computeView(findBoundaryMs(riseMs, setMs, isClimbing));
  const set = viewer.computeView(setMs);
  if (!rise || !culmination || !set) return null;
  yield;

  const views = [rise];
  for (let timeMs = riseMs + TRACK_STEP_MS; timeMs < setMs; timeMs += TRACK_STEP_MS) {
    const view = viewer.computeView(timeMs);
    if (view) views.push(view);
  }
  views.push(set);
  yield;

  const track = [...views, culmination, ...findVisibilityBoundaries(viewer, views)];
  return {
    rise,
    culmination,
    set,
    track: track.sort((first, second) => first.timeMs - second.timeMs),
  };
}

/** Finds the passes of a satellite in low orbit that overlap `interval`, in time order. */
export function* findPasses(
  orbit: Orbit,
  observer: Observer,
  interval: TimeInterval,
): SlicedTask<Pass[]> {
  const viewer = createSatelliteViewer(orbit, observer);
  const isUp = (timeMs: number) => computeAltitudeDeg(viewer, timeMs) >= MIN_ALTITUDE_DEG;
  const passes: Pass[] = [];

  let timeMs = interval.startMs - MAX_PASS_DURATION_MS;
  let altitudeDeg = computeAltitudeDeg(viewer, timeMs);
  let riseMs: number | null = null;
  for (let sampleCount = 1; timeMs < interval.endMs + MAX_PASS_DURATION_MS; sampleCount += 1) {
    const previousMs = timeMs;
    const wasUp = altitudeDeg >= MIN_ALTITUDE_DEG;
    timeMs += altitudeDeg < COARSE_STEP_ALTITUDE_DEG ? COARSE_STEP_MS : FINE_STEP_MS;
    altitudeDeg = computeAltitudeDeg(viewer, timeMs);

    if (!wasUp && altitudeDeg >= MIN_ALTITUDE_DEG) {
      riseMs = findBoundaryMs(timeMs, previousMs, isUp);
    } else if (wasUp && altitudeDeg < MIN_ALTITUDE_DEG && riseMs !== null) {
      const setMs = findBoundaryMs(previousMs, timeMs, isUp);
      if (setMs > interval.startMs && riseMs < interval.endMs) {
        const pass = yield* describePass(viewer, riseMs, setMs);
        if (pass) passes.push(pass);
      }
    }
    if (sampleCount % SAMPLES_PER_YIELD === 0) yield;
  }
  return passes;
}
