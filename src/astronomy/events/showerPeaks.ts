import type { GlobalShowerPeak } from '../../catalog/globalEvents';
import { METEOR_SHOWERS } from '../../catalog/showers';
import { findNextShowerPeakMs } from '../meteors';

const MIN_PEAK_ZHR = 10;

/** The showers whose peaks count as events. */
export const MAJOR_SHOWERS = METEOR_SHOWERS.filter(({ peakZhr }) => peakZhr >= MIN_PEAK_ZHR);

/** The first peak at or after `fromMs` of each major shower, in time order. */
export function listNextShowerPeaks(fromMs: number): GlobalShowerPeak[] {
  return MAJOR_SHOWERS.map((shower): GlobalShowerPeak => ({
    kind: 'shower',
    timeMs: findNextShowerPeakMs(shower, fromMs),
    showerId: shower.id,
  })).sort((first, second) => first.timeMs - second.timeMs);
}
