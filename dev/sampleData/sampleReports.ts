import type { DeepSpaceLink, Kp, PlanetHost, Weather } from '../../src/api/liveSchemas';
import { KP_INTERVAL_MS } from '../../src/api/liveSchemas';
import { HOUR_MS } from '../../src/astronomy/units';

/** Clear for a few hours, and then a band of cloud passes every day and a half. */
export function createSampleWeather(nowMs: number): Weather {
  const startMs = Math.floor(nowMs / HOUR_MS) * HOUR_MS;
  return {
    samples: Array.from({ length: 9 * 24 }, (_, hour) => ({
      timeMs: startMs + hour * HOUR_MS,
      cloudFraction: Number((0.08 + 0.8 * Math.sin((Math.PI * hour) / 37) ** 6).toFixed(2)),
    })),
  };
}

/** A quiet day, with a minor storm forecast for the next. */
export function createSampleKp(nowMs: number): Kp {
  const currentStartMs = Math.floor(nowMs / KP_INTERVAL_MS) * KP_INTERVAL_MS;
  const observed = [1.33, 2, 1.67, 2.33, 3, 2.67, 2, 2.33];
  const forecast = [2.67, 3, 3.33, 4, 4.67, 5, 4.33, 3.67, 3, 2.67, 2.33, 2];
  return {
    intervals: [...observed, ...forecast].map((kp, index) => {
      const offset = index - observed.length;
      const kind = offset < 0 ? 'observed' : offset === 0 ? 'estimated' : 'predicted';
      return { startMs: currentStartMs + offset * KP_INTERVAL_MS, kp, kind };
    }),
  };
}

export const SAMPLE_DEEP_SPACE_LINKS: DeepSpaceLink[] = (
  [
    ['VGR2', 'Voyager 2', 'canberra', false, 160, 21_790_000_000],
    ['JWST', 'James Webb Space Telescope', 'canberra', true, 28_000_000, 1_500_000],
    ['PSYC', 'Psyche', 'madrid', true, 180_000, 310_000_000],
    ['MRO', 'Mars Reconnaissance Orbiter', 'madrid', true, 2_000_000, 125_000_000],
    ['EURC', 'Europa Clipper', 'goldstone', true, 12_000, null],
    ['SOHO', 'SOHO', 'goldstone', false, null, null],
  ] as const
).map(([craftCode, craftName, stationId, isSending, downlinkBitsPerSec, distanceKm]) => ({
  craftCode,
  craftName,
  stationId,
  isSending,
  isReceiving: true,
  downlinkBitsPerSec,
  distanceKm,
}));

export const SAMPLE_PLANET_HOSTS: PlanetHost[] = (
  [
    [37826, 'HD 62509', 2006, { b: 590 }],
    [9884, 'alf Ari', 2011, { b: 381 }],
    [72607, 'bet UMi', 2014, { b: 522 }],
    [16537, 'eps Eri', 2000, { b: 2690 }],
    [7513, 'ups And', 1999, { b: 4.6, c: 241, d: 1276 }],
    [113357, '51 Peg', 1995, { b: 4.2 }],
    [43587, '55 Cnc', 2004, { b: 14.7, c: 44.4, d: 5570, e: 0.74, f: 260 }],
    [8102, 'tau Cet', 2017, { f: 636, g: 20, h: 49.4 }],
  ] as const
).map(([hip, hostName, discoveryYear, periodsByLetter]) => ({
  starId: `hip-${hip}`,
  planets: Object.entries(periodsByLetter).map(([letter, periodDays]) => ({
    name: `${hostName} ${letter}`,
    discoveryYear,
    periodDays,
    isDebated: hostName === 'tau Cet',
  })),
}));
