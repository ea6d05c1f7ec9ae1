import { maxBy } from 'es-toolkit';

import type { GlobalShowerPeak } from '../../catalog/globalEvents';
import { getAltitudeDeg } from '../directions';
import { computeShowerRate } from '../meteors';
import { computeLimitingMagnitude, type SkyDarkness } from '../skyBrightness';
import type { SlicedTask } from '../slices';
import { computeNightSample, listSampleTimes } from '../tonight/nightSample';
import { NAUTICAL_TWILIGHT_DEG } from '../twilight';
import { DAY_MS, HOUR_MS } from '../units';

import type { EventConditions, ShowerEvent } from './skyEvent';

/** Most radiants are highest after midnight, so a peak belongs to the night with the nearest 02:00. */
const NIGHT_ANCHOR_MS = 2 * HOUR_MS;
const HOURS_BEFORE_ANCHOR = 10;
const HOURS_AFTER_ANCHOR = 6;
/** A shower that would give fewer meteors an hour under a perfect sky is not listed. */
const MIN_IDEAL_RATE = 5;

function listNightHours(peakTimeMs: number, longitudeDeg: number): number[] {
  const offsetMs = NIGHT_ANCHOR_MS - (longitudeDeg / 360) * DAY_MS;
  const anchorMs = Math.round((peakTimeMs - offsetMs) / DAY_MS) * DAY_MS + offsetMs;
  const anchorHour = Math.round(anchorMs / HOUR_MS);
  return listSampleTimes(
    (anchorHour - HOURS_BEFORE_ANCHOR) * HOUR_MS,
    (anchorHour + HOURS_AFTER_ANCHOR + 1) * HOUR_MS,
    HOUR_MS,
  );
}

/** Null by day, in twilight, and outside the shower's active period. */
function sampleShower(showerId: string, timeMs: number, conditions: EventConditions) {
  const { sun, moon, showers } = computeNightSample(timeMs, { ...conditions, cloudForecast: null });
  const activity = showers.find(({ shower }) => shower.id === showerId);
  const sunAltitudeDeg = getAltitudeDeg(sun.direction);
  if (!activity || sunAltitudeDeg > NAUTICAL_TWILIGHT_DEG) return null;
  const computeRate = (skyDarkness: SkyDarkness, moonAltitudeDeg: number) =>
    computeShowerRate(
      activity,
      computeLimitingMagnitude({
        skyDarkness,
        sunAltitudeDeg,
        moonAltitudeDeg,
        moonPhaseAngleDeg: moon.phaseAngleDeg,
      }),
    );
  const moonAltitudeDeg = getAltitudeDeg(moon.direction);
  return {
    timeMs,
    activity,
    moon,
    rate: computeRate(conditions.skyDarkness, moonAltitudeDeg),
    moonlessRate: computeRate(conditions.skyDarkness, -90),
    darkSiteRate: computeRate('dark', moonAltitudeDeg),
    idealRate: computeRate('dark', -90),
  };
}

/** Judged at a dark site, so that it describes the Moon and not the observer's street lights. */
function classifyInterference(remainingShare: number): ShowerEvent['moonInterference'] {
  if (remainingShare >= 0.8) return 'none';
  return remainingShare >= 0.4 ? 'moderate' : 'strong';
}

export function* findShowerEvent(
  peak: GlobalShowerPeak,
  conditions: EventConditions,
): SlicedTask<ShowerEvent | null> {
  const samples: NonNullable<ReturnType<typeof sampleShower>>[] = [];
  for (const timeMs of listNightHours(peak.timeMs, conditions.observer.longitudeDeg)) {
    const sample = sampleShower(peak.showerId, timeMs, conditions);
    if (sample) samples.push(sample);
    yield;
  }
  const idealRate = Math.max(...samples.map((sample) => sample.idealRate));
  if (idealRate < MIN_IDEAL_RATE) return null;

  const best = maxBy(samples, ({ rate }) => rate)!;
  const darkSiteRate = Math.max(...samples.map((sample) => sample.darkSiteRate));
  const { azimuthDeg, altitudeDeg } = best.activity;
  return {
    ...peak,
    viewing: { timeMs: best.timeMs, objectId: peak.showerId, azimuthDeg, altitudeDeg },
    hours: samples.map(({ timeMs, rate, moonlessRate }) => ({ timeMs, rate, moonlessRate })),
    bestRate: best.rate,
    darkSiteRate,
    moonIlluminatedFraction: best.moon.illuminatedFraction,
    moonInterference: classifyInterference(darkSiteRate / idealRate),
  };
}
