import { computeBodyState } from './bodies';
import { computeSkyFrame } from './frames';
import type { Observer } from './observer';
import type { SlicedTask } from './slices';
import {
  computeSunAltitudeDeg,
  findHorizonCrossing,
  findSunCrossing,
  NAUTICAL_TWILIGHT_DEG,
  type TimeInterval,
} from './twilight';
import { DAY_MS } from './units';

export interface NightForecast {
  /** Local mean noon before the night, which gives the night its date. */
  noonMs: number;
  /** When the Sun is more than 12° down. Null on a night without darkness. */
  darkness: TimeInterval | null;
  /** The longest part of `darkness` with the Moon below the horizon. */
  moonless: TimeInterval | null;
}

/** One lunation, so the forecast always includes a new Moon. */
const FORECAST_NIGHT_COUNT = 30;
const MIN_MOONLESS_SHARE = 0.85;

function getDurationMs(interval: TimeInterval | null): number {
  return interval ? interval.endMs - interval.startMs : 0;
}

/** The share of the night's darkness that has no Moon, from 0 to 1. */
export function getMoonlessShare({ darkness, moonless }: NightForecast): number {
  return darkness ? getDurationMs(moonless) / getDurationMs(darkness) : 0;
}

function* findDarkness(noonMs: number, observer: Observer): SlicedTask<TimeInterval | null> {
  const midnightMs = noonMs + DAY_MS / 2;
  if (computeSunAltitudeDeg(midnightMs, observer) > NAUTICAL_TWILIGHT_DEG) return null;
  const evening = { startMs: noonMs, endMs: midnightMs };
  const startMs = findSunCrossing(NAUTICAL_TWILIGHT_DEG, 'setting', evening, observer);
  yield;
  const morning = { startMs: midnightMs, endMs: noonMs + DAY_MS };
  const endMs = findSunCrossing(NAUTICAL_TWILIGHT_DEG, 'rising', morning, observer);
  return { startMs: startMs ?? evening.startMs, endMs: endMs ?? morning.endMs };
}

function* findMoonlessPart(
  darkness: TimeInterval,
  observer: Observer,
): SlicedTask<TimeInterval | null> {
  const riseMs = findHorizonCrossing('moon', 'rising', darkness, observer);
  yield;
  const setMs = findHorizonCrossing('moon', 'setting', darkness, observer);
  if (riseMs === null && setMs === null) {
    const moon = computeBodyState(
      'moon',
      computeSkyFrame((darkness.startMs + darkness.endMs) / 2, observer),
    );
    return moon.direction[2] < 0 ? darkness : null;
  }
  if (riseMs === null || setMs === null || setMs < riseMs) {
    return { startMs: setMs ?? darkness.startMs, endMs: riseMs ?? darkness.endMs };
  }
  const beforeRise = { startMs: darkness.startMs, endMs: riseMs };
  const afterSet = { startMs: setMs, endMs: darkness.endMs };
  return getDurationMs(beforeRise) > getDurationMs(afterSet) ? beforeRise : afterSet;
}

/** Darkness and moonlight for 30 nights, from the one in progress or the next. */
export function* forecastNights(nowMs: number, observer: Observer): SlicedTask<NightForecast[]> {
  const noonOffsetMs = (0.5 - observer.longitudeDeg / 360) * DAY_MS;
  let noonMs = Math.round(Math.floor((nowMs - noonOffsetMs) / DAY_MS) * DAY_MS + noonOffsetMs);
  const nights: NightForecast[] = [];
  for (; nights.length < FORECAST_NIGHT_COUNT; noonMs += DAY_MS) {
    const darkness = yield* findDarkness(noonMs, observer);
    yield;
    if ((darkness?.endMs ?? noonMs + DAY_MS / 2) < nowMs) continue;
    const moonless = darkness && (yield* findMoonlessPart(darkness, observer));
    nights.push({ noonMs, darkness, moonless });
    yield;
  }
  return nights;
}

/** The first run of consecutive nights whose darkness is almost free of the Moon. */
export function selectMoonlessRun(nights: NightForecast[]): NightForecast[] {
  const isMoonless = (night: NightForecast) => getMoonlessShare(night) >= MIN_MOONLESS_SHARE;
  const startIndex = nights.findIndex(isMoonless);
  if (startIndex === -1) return [];
  const endIndex = nights.findIndex((night, index) => index > startIndex && !isMoonless(night));
  return nights.slice(startIndex, endIndex === -1 ? undefined : endIndex);
}
