import { type BodyState, computeBodyState, type Ephemeris } from '../bodies';
import { getAltitudeDeg } from '../directions';
import { computeSkyFrame, type SkyFrame } from '../frames';
import { findActiveShowers, type ShowerActivity } from '../meteors';
import type { Observer } from '../observer';
import { computeLimitingMagnitude, type SkyDarkness } from '../skyBrightness';
import { HOUR_MS } from '../units';

/** One hour of a weather forecast. */
export interface CloudHour {
  /** The start of the hour. */
  timeMs: number;
  cloudFraction: number;
}

export interface ObservingConditions {
  observer: Observer;
  skyDarkness: SkyDarkness;
  /** Null without live weather. */
  cloudForecast: readonly CloudHour[] | null;
  /** Default: the positions are computed for each sample. */
  ephemeris?: Ephemeris;
}

/** The state of the sky at one instant of the night. */
export interface NightSample {
  frame: SkyFrame;
  sun: BodyState;
  moon: BodyState;
  showers: ShowerActivity[];
  limitingMagnitude: number;
  /** Null when no forecast covers the instant. */
  cloudFraction: number | null;
}

export function getCloudFraction(
  cloudForecast: readonly CloudHour[] | null,
  timeMs: number,
): number | null {
  const hour = cloudForecast?.find(
    (candidate) => candidate.timeMs <= timeMs && timeMs < candidate.timeMs + HOUR_MS,
  );
  return hour?.cloudFraction ?? null;
}

export function computeNightSample(timeMs: number, conditions: ObservingConditions): NightSample {
  const frame = computeSkyFrame(timeMs, conditions.observer);
  const sun = computeBodyState('sun', frame, conditions.ephemeris);
  const moon = computeBodyState('moon', frame, conditions.ephemeris);
  return {
    frame,
    sun,
    moon,
    showers: findActiveShowers(frame),
    limitingMagnitude: computeLimitingMagnitude({
      skyDarkness: conditions.skyDarkness,
      sunAltitudeDeg: getAltitudeDeg(sun.direction),
      moonAltitudeDeg: getAltitudeDeg(moon.direction),
      moonPhaseAngleDeg: moon.phaseAngleDeg,
    }),
    cloudFraction: getCloudFraction(conditions.cloudForecast, timeMs),
  };
}

/** `startMs`, then every later instant before `endMs` that is a multiple of `stepMs` on a clock `offsetMs` ahead of UTC. */
export function listSampleTimes(
  startMs: number,
  endMs: number,
  stepMs: number,
  offsetMs = 0,
): number[] {
  const timesMs = [startMs];
  const firstMultipleMs = (Math.floor((startMs + offsetMs) / stepMs) + 1) * stepMs - offsetMs;
  for (let timeMs = firstMultipleMs; timeMs < endMs; timeMs += stepMs) timesMs.push(timeMs);
  return timesMs;
}
