import { getAltitudeDeg } from '../directions';
import {
  computeMeteorRate,
  computeShootingStarChance,
  computeShowerRate,
  STANDARD_LIMITING_MAGNITUDE,
} from '../meteors';
import type { SlicedTask } from '../slices';
import { NAUTICAL_TWILIGHT_DEG, type TimeInterval } from '../twilight';
import { HOUR_MS } from '../units';

import { MIN_SHOWER_HOURLY_RATE } from './candidates';
import { computeNightSample, listSampleTimes, type ObservingConditions } from './nightSample';

export interface MeteorHour {
  timeMs: number;
  /** Of at least one meteor in 15 minutes, under a clear sky. */
  chance: number;
  /** The same at limiting magnitude 6.5. */
  darkSkyChance: number;
  hourlyRate: number;
  limitingMagnitude: number;
  cloudFraction: number | null;
  isMoonUp: boolean;
  /** The showers that stand out from the sporadic background. */
  showerIds: string[];
}

/** The start of `night` and each local hour in it, while the Sun is below -12 degrees. */
export function* forecastMeteors(
  night: TimeInterval,
  conditions: ObservingConditions,
  utcOffsetMs: number,
): SlicedTask<MeteorHour[]> {
  const hours: MeteorHour[] = [];
  for (const timeMs of listSampleTimes(night.startMs, night.endMs, HOUR_MS, utcOffsetMs)) {
    const { sun, moon, showers, limitingMagnitude, cloudFraction } = computeNightSample(
      timeMs,
      conditions,
    );
    yield;
    if (getAltitudeDeg(sun.direction) >= NAUTICAL_TWILIGHT_DEG) continue;
    const hourlyRate = computeMeteorRate(showers, limitingMagnitude);
    hours.push({
      timeMs,
      chance: computeShootingStarChance(hourlyRate),
      darkSkyChance: computeShootingStarChance(
        computeMeteorRate(showers, STANDARD_LIMITING_MAGNITUDE),
      ),
      hourlyRate,
      limitingMagnitude,
      cloudFraction,
      isMoonUp: getAltitudeDeg(moon.direction) > 0,
      showerIds: showers
        .filter(
          (activity) => computeShowerRate(activity, limitingMagnitude) >= MIN_SHOWER_HOURLY_RATE,
        )
        .map((activity) => activity.shower.id),
    });
  }
  return hours;
}
