import {
  AngleBetween,
  AngleFromSun,
  type AstroTime,
  GeoVector,
  SearchMaxElongation,
  SearchRelativeLongitude,
} from 'astronomy-engine';

import { BODIES, type BodyId } from '../../../src/astronomy/bodies';
import { toEngineTime } from '../../../src/astronomy/engineInput';
import { findMinimumTimeMs } from '../../../src/astronomy/events/timeSearch';
import { runToCompletion } from '../../../src/astronomy/slices';
import type { TimeInterval } from '../../../src/astronomy/twilight';
import { DAY_MS } from '../../../src/astronomy/units';
import type { GlobalPlanetEvent } from '../../../src/catalog/globalEvents';

import { collectSeries } from './series';

const OUTER_PLANETS: BodyId[] = ['mars', 'jupiter', 'saturn', 'uranus', 'neptune'];
const INNER_PLANETS: BodyId[] = ['mercury', 'venus'];
/** In their usual order of brightness. */
const NAKED_EYE_PLANETS: BodyId[] = ['venus', 'jupiter', 'mercury', 'saturn', 'mars'];
const MAX_CONJUNCTION_SEPARATION_DEG = 2;

function createSolarEvent(
  kind: 'opposition' | 'elongation',
  planetId: BodyId,
  time: AstroTime,
): GlobalPlanetEvent {
  const separationDeg = AngleFromSun(BODIES[planetId].engineBody, time);
  return { kind, timeMs: time.date.getTime(), planetIds: [planetId], separationDeg };
}

function findConjunctions(
  planetIds: [BodyId, BodyId],
  interval: TimeInterval,
): GlobalPlanetEvent[] {
  const computeSeparationDeg = (timeMs: number) => {
    const computeVector = (id: BodyId) =>
      GeoVector(BODIES[id].engineBody, toEngineTime(timeMs), true);
    return AngleBetween(computeVector(planetIds[0]), computeVector(planetIds[1]));
  };
  const conjunctions: GlobalPlanetEvent[] = [];
  for (let dayMs = interval.startMs; dayMs < interval.endMs; dayMs += DAY_MS) {
    const bracket = { startMs: dayMs - DAY_MS, endMs: dayMs + DAY_MS };
    const neighborDeg = Math.min(...[bracket.startMs, bracket.endMs].map(computeSeparationDeg));
    if (computeSeparationDeg(dayMs) >= neighborDeg) continue;
    const timeMs = runToCompletion(findMinimumTimeMs(computeSeparationDeg, bracket));
    conjunctions.push({
      kind: 'conjunction',
      timeMs,
      planetIds,
      separationDeg: computeSeparationDeg(timeMs),
    });
  }
  return conjunctions.filter(
    ({ separationDeg }) => separationDeg <= MAX_CONJUNCTION_SEPARATION_DEG,
  );
}

export function findPlanetEvents(interval: TimeInterval): GlobalPlanetEvent[] {
  const oppositions = OUTER_PLANETS.flatMap((id) =>
    collectSeries(interval, (start) =>
      createSolarEvent('opposition', id, SearchRelativeLongitude(BODIES[id].engineBody, 0, start)),
    ),
  );
  const elongations = INNER_PLANETS.flatMap((id) =>
    collectSeries(interval, (start) =>
      createSolarEvent('elongation', id, SearchMaxElongation(BODIES[id].engineBody, start).time),
    ),
  );
  const conjunctions = NAKED_EYE_PLANETS.flatMap((brighterId, index) =>
    NAKED_EYE_PLANETS.slice(index + 1).flatMap((id) =>
      findConjunctions([brighterId, id], interval),
    ),
  );
  return [...oppositions, ...elongations, ...conjunctions];
}
