import { maxBy } from 'es-toolkit';

import { computeSkyFrame } from '../frames';
import type { SlicedTask } from '../slices';
import type { TimeInterval } from '../twilight';
import { HOUR_MS, MINUTE_MS } from '../units';
import { EVENING_DURATION_MS } from '../viewingTime';

import {
  type Candidate,
  computePlanetSnapshots,
  type PlanetSnapshot,
  findBrightestStar,
  findCandidates,
  findStarCandidates,
  type SightKind,
  type SkyPoint,
} from './candidates';
import {
  computeNightSample,
  listSampleTimes,
  type NightSample,
  type ObservingConditions,
} from './nightSample';
import { isConspicuous, scorePointSource } from './sightScore';

const SAMPLE_STEP_MS = 10 * MINUTE_MS;
const SAMPLES_PER_HOUR = HOUR_MS / SAMPLE_STEP_MS;

/** A window lasts while the score stays above this share of its best value. */
const WINDOW_SCORE_RATIO = 0.8;

const MIN_STATION_ALTITUDE_DEG = 10;

/** The visible, sunlit part of a space station's pass. */
export interface StationPass extends TimeInterval {
  objectId: string;
  /** The highest sunlit point. */
  peak: SkyPoint & { magnitude: number };
}

export interface Sight {
  kind: SightKind;
  /** `moon` for an eclipse. */
  objectId: string;
  score: number;
  window: TimeInterval;
  /** The highest point of the window; for a shower its best rate, for an eclipse its deepest phase. */
  peak: SkyPoint;
}

export interface RankedSights {
  bestSight: Sight;
  /** The other sights that begin in the first six hours, in time order. */
  otherSights: Sight[];
  /** The sights that begin after them, in time order. */
  laterSights: Sight[];
  /** Cloud hides every candidate of the first six hours, so they are ranked as if it were clear. */
  isOvercast: boolean;
}

/** The candidates of one object, in time order. A station pass has one, and its own window. */
interface Series {
  candidates: Candidate[];
  window?: TimeInterval;
}

type Scorer = (candidate: Candidate) => number;

const scoreClearSky: Scorer = (candidate) => candidate.clearSkyScore;
const scoreWithCloud: Scorer = (candidate) =>
  candidate.clearSkyScore * (1 - (candidate.cloudFraction ?? 0));

/** The unbroken run of samples around `best` that score nearly as well. */
function findRunAround(
  best: Candidate,
  candidates: readonly Candidate[],
  getScore: Scorer,
): Candidate[] {
  const runs: Candidate[][] = [];
  let previousTimeMs = -Infinity;
  for (const candidate of candidates) {
    if (getScore(candidate) < WINDOW_SCORE_RATIO * getScore(best)) continue;
    if (candidate.timeMs - previousTimeMs > SAMPLE_STEP_MS) runs.push([]);
    runs[runs.length - 1]?.push(candidate);
    previousTimeMs = candidate.timeMs;
  }
  return runs.find((run) => run.includes(best)) ?? [best];
}

function createSight(
  series: Series,
  best: Candidate,
  getScore: Scorer,
  night: TimeInterval,
): Sight {
  // An eclipse is worth watching for all of its umbral phase, however low the Moon.
  const run =
    best.kind === 'eclipse' ? series.candidates : findRunAround(best, series.candidates, getScore);
  const { timeMs, azimuthDeg, altitudeDeg } = maxBy(run, ({ prominence }) => prominence)!;
  const runTimesMs = run.map((candidate) => candidate.timeMs);
  const startMs = Math.min(...runTimesMs);
  const endMs = Math.min(Math.max(...runTimesMs, startMs + SAMPLE_STEP_MS), night.endMs);
  return {
    kind: best.kind,
    objectId: best.objectId,
    score: getScore(best),
    window: series.window ?? { startMs, endMs },
    peak: { timeMs, azimuthDeg, altitudeDeg },
  };
}

function groupIntoSeries(candidates: readonly Candidate[]): Series[] {
  const seriesByKey = new Map<string, Series>();
  for (const candidate of candidates) {
    const key = `${candidate.kind} ${candidate.objectId}`;
    const series = seriesByKey.get(key) ?? { candidates: [] };
    series.candidates.push(candidate);
    seriesByKey.set(key, series);
  }
  return Array.from(seriesByKey.values());
}

function findPassSeries(
  pass: StationPass,
  night: TimeInterval,
  conditions: ObservingConditions,
): Series[] {
  const window = {
    startMs: Math.max(pass.startMs, night.startMs),
    endMs: Math.min(pass.endMs, night.endMs),
  };
  if (window.endMs <= window.startMs) return [];
  const { magnitude, ...peak } = pass.peak;
  const { limitingMagnitude, cloudFraction } = computeNightSample(peak.timeMs, conditions);
  if (
    peak.altitudeDeg < MIN_STATION_ALTITUDE_DEG ||
    !isConspicuous(magnitude, peak.altitudeDeg, limitingMagnitude)
  )
    return [];
  const clearSkyScore = scorePointSource(magnitude, peak.altitudeDeg);
  const candidate: Candidate = {
    ...peak,
    kind: 'station',
    objectId: pass.objectId,
    clearSkyScore,
    cloudFraction,
    prominence: peak.altitudeDeg,
  };
  return [{ candidates: [candidate], window }];
}

/** `allSeries` must have a candidate before `eveningEndMs`. */
function rankSeries(
  allSeries: readonly Series[],
  night: TimeInterval,
  eveningEndMs: number,
): RankedSights {
  const evening = allSeries.flatMap((series) =>
    series.candidates
      .filter(({ timeMs }) => timeMs <= eveningEndMs)
      .map((candidate) => ({ series, candidate })),
  );
  const isOvercast = evening.every(({ candidate }) => scoreWithCloud(candidate) === 0);
  const getScore = isOvercast ? scoreClearSky : scoreWithCloud;
  const winner = maxBy(evening, ({ candidate }) => getScore(candidate))!;
  const bestSight = createSight(winner.series, winner.candidate, getScore, night);

  const highlights = allSeries
    .filter((series) => series !== winner.series)
    .map((series) => createSight(series, maxBy(series.candidates, getScore)!, getScore, night))
    .filter((sight) => sight.score > 0 && !(sight.kind === 'moon' && bestSight.kind === 'eclipse'))
    .sort((first, second) => first.window.startMs - second.window.startMs);
  return {
    bestSight,
    otherSights: highlights.filter((sight) => sight.window.startMs <= eveningEndMs),
    laterSights: highlights.filter((sight) => sight.window.startMs > eveningEndMs),
    isOvercast,
  };
}

/** Scores everything that is visible during `night`. With no candidate, the brightest star is offered. */
export function* rankSights(
  night: TimeInterval,
  conditions: ObservingConditions,
  stationPasses: readonly StationPass[],
): SlicedTask<RankedSights> {
  const samples: NightSample[] = [];
  const candidates: Candidate[] = [];
  let planets: PlanetSnapshot[] = [];
  for (const timeMs of listSampleTimes(night.startMs, night.endMs, SAMPLE_STEP_MS)) {
    const sample = computeNightSample(timeMs, conditions);
    if (samples.length % SAMPLES_PER_HOUR === 0) {
      planets = computePlanetSnapshots(sample.frame, conditions.ephemeris);
    }
    samples.push(sample);
    candidates.push(...findCandidates(sample, planets));
    yield;
  }

  const allSeries = groupIntoSeries(candidates);
  for (const pass of stationPasses) {
    allSeries.push(...findPassSeries(pass, night, conditions));
    yield;
  }

  const eveningEndMs = night.startMs + EVENING_DURATION_MS;
  if (!allSeries.some((series) => series.candidates.some(({ timeMs }) => timeMs <= eveningEndMs))) {
    const star = findBrightestStar(computeSkyFrame(night.startMs, conditions.observer));
    yield;
    allSeries.push({ candidates: samples.flatMap((sample) => findStarCandidates(star, sample)) });
    yield;
  }
  return rankSeries(allSeries, night, eveningEndMs);
}
