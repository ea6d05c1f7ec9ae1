import { HOUR_MS } from '../units';

import type { CloudHour } from './nightSample';

/** Fills the gaps of a forecast that becomes six-hourly, by linear interpolation. */
export function interpolateCloudHours(samples: readonly CloudHour[]): CloudHour[] {
  return samples.flatMap((sample, index) => {
    const next = samples[index + 1];
    if (!next) return [sample];

    const hourCount = Math.round((next.timeMs - sample.timeMs) / HOUR_MS);
    return Array.from({ length: hourCount }, (_, hour) => ({
      timeMs: sample.timeMs + hour * HOUR_MS,
      cloudFraction:
        sample.cloudFraction + ((next.cloudFraction - sample.cloudFraction) * hour) / hourCount,
    }));
  });
}
