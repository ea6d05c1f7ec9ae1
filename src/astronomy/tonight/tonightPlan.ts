import { getSkyObject } from '../../catalog/objects';
import type { SkyObject } from '../../catalog/skyObject';
import { getAltitudeDeg } from '../directions';
import { computeObjectPosition } from '../objectPosition';
import type { Observer } from '../observer';
import { findTransitMs } from '../riseSet';
import type { SlicedTask } from '../slices';
import { getUtcOffsetMs } from '../timeZones';
import { CIVIL_TWILIGHT_DEG, findSunCrossing, findTonight, type TimeInterval } from '../twilight';
import { DAY_MS, MINUTE_MS } from '../units';

import type { SkyPoint } from './candidates';
import { forecastMeteors, type MeteorHour } from './meteorOutlook';
import { findNightEvents, type NightEvents } from './nightEvents';
import {
  computeNightSample,
  getCloudFraction,
  listSampleTimes,
  type ObservingConditions,
} from './nightSample';
import { type RankedSights, rankSights, type Sight, type StationPass } from './sights';

const TRACK_STEP_MS = 20 * MINUTE_MS;

/** Even at the poles, civil twilight returns within this many days. */
const LONGEST_POLAR_DAY_DAYS = 230;

export interface TonightInput extends ObservingConditions {
  nowMs: number;
  observer: Observer & { timeZone: string };
  /** Empty without live data. */
  stationPasses: readonly StationPass[];
}

export interface NightPlan extends RankedSights, NightEvents {
  status: 'night';
  night: TimeInterval;
  /** The best sight's path from dusk to dawn. Empty for a station pass. */
  track: SkyPoint[];
  meteorHours: MeteorHour[];
  /** At the start of the night. */
  isMoonUp: boolean;
  /** At the best sight's peak. */
  limitingMagnitude: number;
  /** At the start of the best sight's window. Null when the sky state is unknown. */
  cloudFraction: number | null;
}

/** The Sun stays above -6 degrees for the next 24 hours. */
export interface NoDarknessPlan {
  status: 'noDarkness';
  nextDuskMs: number | null;
}

export type TonightPlan = NightPlan | NoDarknessPlan;

function* findNextDusk(nowMs: number, observer: Observer): SlicedTask<number | null> {
  for (let dayIndex = 1; dayIndex < LONGEST_POLAR_DAY_DAYS; dayIndex++) {
    const startMs = nowMs + dayIndex * DAY_MS;
    const duskMs = findSunCrossing(
      CIVIL_TWILIGHT_DEG,
      'setting',
      { startMs, endMs: startMs + DAY_MS },
      observer,
    );
    if (duskMs !== null) return duskMs;
    yield;
  }
  return null;
}

export function computeSkyPoint(object: SkyObject, timeMs: number, observer: Observer): SkyPoint {
  const { azimuthDeg, altitudeDeg } = computeObjectPosition(object, timeMs, observer);
  return { timeMs, azimuthDeg, altitudeDeg };
}

function* computeTrack(
  object: SkyObject,
  { startMs, endMs }: TimeInterval,
  observer: Observer,
): SlicedTask<SkyPoint[]> {
  const track: SkyPoint[] = [];
  for (const timeMs of [...listSampleTimes(startMs, endMs, TRACK_STEP_MS), endMs]) {
    track.push(computeSkyPoint(object, timeMs, observer));
    yield;
  }
  return track;
}

/** Moves a peak that is a sampled highest point to the exact transit. */
function refinePeak(sight: Sight, object: SkyObject, observer: Observer): Sight {
  if (sight.kind === 'shower' || sight.kind === 'eclipse') return sight;
  const transitMs = findTransitMs(object, sight.window.startMs, observer);
  return transitMs <= sight.window.endMs
    ? { ...sight, peak: computeSkyPoint(object, transitMs, observer) }
    : sight;
}

export function* planTonight(input: TonightInput): SlicedTask<TonightPlan> {
  const { nowMs, observer } = input;
  const night = findTonight(nowMs, observer);
  yield;
  if (!night) return { status: 'noDarkness', nextDuskMs: yield* findNextDusk(nowMs, observer) };

  const events = yield* findNightEvents(night, observer);
  const meteorHours = yield* forecastMeteors(
    night,
    input,
    getUtcOffsetMs(night.startMs, observer.timeZone),
  );
  const sights = yield* rankSights(night, input, input.stationPasses);
  yield;

  const object = getSkyObject(sights.bestSight.objectId);
  const wholeNight = { startMs: events.duskMs ?? night.startMs, endMs: night.endMs };
  const track = object ? yield* computeTrack(object, wholeNight, observer) : [];
  const bestSight = object ? refinePeak(sights.bestSight, object, observer) : sights.bestSight;
  yield;
  const isMoonUp = getAltitudeDeg(computeNightSample(night.startMs, input).moon.direction) > 0;
  const { limitingMagnitude } = computeNightSample(bestSight.peak.timeMs, input);
  const cloudFraction = getCloudFraction(input.cloudForecast, bestSight.window.startMs);
  return {
    status: 'night',
    night,
    ...events,
    ...sights,
    bestSight,
    track,
    meteorHours,
    isMoonUp,
    limitingMagnitude,
    cloudFraction,
  };
}
