import { clamp, countBy, range } from 'es-toolkit';

import { HOUR_MS, MINUTE_MS } from '../../astronomy/units';
import type { Figure, Method } from '../../catalog/figure';
import type { MeteorLog } from '../../storage/meteorRepository';

import { computeWatchedMs, listWatchedIntervals, sumOverlapMs } from './sessionTime';

const MIN_BIN_COUNT = 4;
const MAX_BIN_COUNT = 12;
const SHORTEST_BIN_MS = 2 * MINUTE_MS;

const RATE_METHOD: Method = {
  provenance: 'measured',
  description: {
    en: 'The meteors you counted, divided by the time you watched. Breaks are left out.',
    tr: 'Saydığın göktaşlarının, gözlem sürene bölümü. Molalar sayılmaz.',
  },
  certainty: { en: 'Better the more you count', tr: 'Çok saydıkça kesinleşir' },
  caveat: {
    en: 'Meteors arrive at random, so a count is uncertain by about its square root. The rate is not corrected for your sky or the height of the radiant.',
    tr: 'Göktaşları rastgele gelir; bir sayımın belirsizliği yaklaşık karekökü kadardır. Sıklık, gökyüzüne ya da saçılma noktasının yüksekliğine göre düzeltilmemiştir.',
  },
  sources: [
    {
      title: 'International Meteor Organization',
      contribution: { en: 'The method of counting by eye', tr: 'Çıplak gözle sayım yöntemi' },
      url: 'https://www.imo.net/observations/methods/visual-observation/major/',
    },
  ],
};

/** Meteors an hour in equal steps of watched time, so that a break does not show as a lull. */
export function listHourlyRates(log: MeteorLog): number[] {
  const watchedMs = Math.max(computeWatchedMs(log), 1);
  const binCount = clamp(Math.floor(watchedMs / SHORTEST_BIN_MS), MIN_BIN_COUNT, MAX_BIN_COUNT);
  const binMs = watchedMs / binCount;
  const intervals = listWatchedIntervals(log);
  const meteorCounts = countBy(log.meteors, ({ timeMs }) => {
    const watchedBeforeMs = sumOverlapMs(intervals, { startMs: -Infinity, endMs: timeMs });
    return Math.min(binCount - 1, Math.floor(watchedBeforeMs / binMs));
  });
  return range(binCount).map((binIndex) => ((meteorCounts[binIndex] ?? 0) * HOUR_MS) / binMs);
}

/** Null for a session under a minute, whose rate would mean nothing. */
export function createRateFigure(log: MeteorLog): Figure | null {
  const watchedMs = computeWatchedMs(log);
  if (watchedMs < MINUTE_MS) return null;
  const meteorCount = log.meteors.length;
  const toHourlyRate = (count: number) => (count * HOUR_MS) / watchedMs;
  const countError = Math.sqrt(Math.max(meteorCount, 1));
  return {
    unit: 'count',
    value: toHourlyRate(meteorCount),
    range: [
      toHourlyRate(Math.max(0, meteorCount - countError)),
      toHourlyRate(meteorCount + countError),
    ],
    caption: { en: 'meteors an hour, as you saw them', tr: 'gördüğün saatlik göktaşı sayısı' },
    method: RATE_METHOD,
    inputs: [
      {
        unit: 'count',
        value: meteorCount,
        fractionDigits: 0,
        caption: { en: 'Meteors counted', tr: 'Sayılan göktaşı' },
      },
      {
        unit: 'seconds',
        value: watchedMs / 1000,
        caption: { en: 'Time watched', tr: 'Gözlem süresi' },
      },
    ],
  };
}
