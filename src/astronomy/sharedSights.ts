import type { SkyObject } from '../catalog/skyObject';
import { SOLAR_SYSTEM_BODIES } from '../catalog/solarSystem';
import { getStar } from '../catalog/stars';

import { getAltitudeDeg } from './directions';
import { computePositionInFrame } from './objectPosition';
import type { Observer } from './observer';
import type { SlicedTask } from './slices';
import { computeNightSample, listSampleTimes, type NightSample } from './tonight/nightSample';
import { isConspicuous, scorePointSource } from './tonight/sightScore';
import { CIVIL_TWILIGHT_DEG, computeSunAltitudeDeg } from './twilight';
import { DAY_MS, MINUTE_MS } from './units';

const BRIGHT_STAR_COUNT = 50;
const MIN_ALTITUDE_DEG = 10;
const SEARCH_STEP_MS = 30 * MINUTE_MS;

/** A thinner Moon is lost in the daylight, and close enough to the Sun to endanger the eyes. */
const MIN_DAYTIME_MOON_FRACTION = 0.2;

type ObserverPair = readonly [Observer, Observer];

/** How well `object` shows from a suburb, or 0 if it cannot be seen. */
function scoreVisibility(
  object: SkyObject,
  { frame, sun, moon, limitingMagnitude }: NightSample,
): number {
  const { altitudeDeg, magnitude } = computePositionInFrame(object, frame);
  if (altitudeDeg < MIN_ALTITUDE_DEG || magnitude === null) return 0;
  const isDark = getAltitudeDeg(sun.direction) < CIVIL_TWILIGHT_DEG;
  const isVisible = isDark
    ? isConspicuous(magnitude, altitudeDeg, limitingMagnitude)
    : object.kind === 'moon' && moon.illuminatedFraction >= MIN_DAYTIME_MOON_FRACTION;
  return isVisible ? scorePointSource(magnitude, altitudeDeg) : 0;
}

/** The Moon, planets and bright stars that both observers can see at `timeMs`, best first. */
export function findSharedSights(timeMs: number, observers: ObserverPair): SkyObject[] {
  const samples = observers.map((observer) =>
    computeNightSample(timeMs, { observer, skyDarkness: 'suburb', cloudForecast: null }),
  );
  const brightStars = Array.from({ length: BRIGHT_STAR_COUNT }, (_, starIndex) =>
    getStar(starIndex),
  );
  return [...SOLAR_SYSTEM_BODIES, ...brightStars]
    .map((object) => ({
      object,
      score: Math.min(...samples.map((sample) => scoreVisibility(object, sample))),
    }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .map(({ object }) => object);
}

/**
 * The first half hour in the day after `fromMs` with a shared sight, preferring one at which it is
 * dark for both observers. Null if there is none.
 */
export function* findSharedTime(
  fromMs: number,
  observers: ObserverPair,
): SlicedTask<number | null> {
  let firstDaytimeMs: number | null = null;
  for (const timeMs of listSampleTimes(fromMs, fromMs + DAY_MS, SEARCH_STEP_MS).slice(1)) {
    const isDarkForBoth = observers.every(
      (observer) => computeSunAltitudeDeg(timeMs, observer) < CIVIL_TWILIGHT_DEG,
    );
    if (
      (isDarkForBoth || firstDaytimeMs === null) &&
      findSharedSights(timeMs, observers).length > 0
    ) {
      if (isDarkForBoth) return timeMs;
      firstDaytimeMs = timeMs;
    }
    yield;
  }
  return firstDaytimeMs;
}
