import { groupBy, maxBy, sortBy, sumBy, union } from 'es-toolkit';

import { createEarthDistanceFigure } from '../../astronomy/figures/earthDistanceFigure';
import { isSolarSystemBody } from '../../astronomy/objectPosition';
import { KM_PER_LIGHT_YEAR } from '../../astronomy/units';
import type { Figure } from '../../catalog/figure';
import { getSkyObject } from '../../catalog/objects';
import type { SkyObject } from '../../catalog/skyObject';
import { listMeteorTotals, type MeteorTotal } from '../../storage/meteorTotals';
import { getNightYear } from '../../storage/nightDate';
import { meteorSessions } from '../../storage/schema/meteorSessions';
import { meteors } from '../../storage/schema/meteors';
import type { SightedObject, SightingNight } from '../../storage/schema/sightingSummaries';
import { type Sighting, sightings } from '../../storage/schema/sightings';
import {
  findFirstSighting,
  listSightedObjects,
  listSightingNights,
  listSightingYears,
} from '../../storage/sightingRepository';
import type { Storage } from '../../storage/storage';

export const YEAR_TABLES = [sightings, meteorSessions, meteors];

/** A night with a sighting or a meteor session. */
export interface ObservedNight {
  nightDate: string;
  /** From the first record of the night to the last. */
  durationMs: number;
}

export interface YearSummary {
  year: number;
  /** Every year that has a record. */
  recordedYears: number[];
  /** In date order. */
  nights: ObservedNight[];
  objectCount: number;
  meteorCount: number;
  /** The catalogue object that was found on the most nights. */
  favorite: { object: SkyObject; nightCount: number } | null;
  /** The farthest object found, of those whose light an eye can catch. */
  farthest: { object: SkyObject; distance: Figure; sighting: Sighting } | null;
}

function mergeNights(spans: SightingNight[]): ObservedNight[] {
  const spansByDate = groupBy(spans, ({ nightDate }) => nightDate);
  const nights = Object.entries(spansByDate).map(([nightDate, nightSpans]) => {
    const firstTimeMs = Math.min(...nightSpans.map((span) => span.firstTimeMs));
    const lastTimeMs = Math.max(...nightSpans.map((span) => span.lastTimeMs));
    // A meteor session ends before its start if the clock was set back during it.
    return { nightDate, durationMs: Math.max(0, lastTimeMs - firstTimeMs) };
  });
  return sortBy(nights, ['nightDate']);
}

function selectYear(totals: MeteorTotal[], year: number): MeteorTotal[] {
  return totals.filter(({ nightDate }) => getNightYear(nightDate) === year);
}

function listRecordedYears(sightingYears: number[], meteorTotals: MeteorTotal[]): number[] {
  return union(
    sightingYears,
    meteorTotals.map(({ nightDate }) => getNightYear(nightDate)),
  );
}

/** The latest year up to `currentYear` that has a record, so that January still shows last year. */
export async function readLatestYear(
  storage: Storage,
  currentYear: number,
): Promise<Pick<YearSummary, 'year' | 'nights'>> {
  const [sightingYears, meteorTotals] = await Promise.all([
    listSightingYears(storage),
    listMeteorTotals(storage),
  ]);
  const years = listRecordedYears(sightingYears, meteorTotals).filter(
    (year) => year <= currentYear,
  );
  const year = years.length > 0 ? Math.max(...years) : currentYear;
  const sightingNights = await listSightingNights(storage, year);
  return { year, nights: mergeNights([...sightingNights, ...selectYear(meteorTotals, year)]) };
}

function resolveObjects(
  sightedObjects: SightedObject[],
): { object: SkyObject; nightCount: number }[] {
  return sightedObjects.flatMap(({ objectId, nightCount }) => {
    const object = getSkyObject(objectId);
    return object ? [{ object, nightCount }] : [];
  });
}

/** Zero when the distance is unknown or no light from the object can be seen. */
function estimateDistanceLy(object: SkyObject, timeMs: number): number {
  if (object.kind === 'star' || object.kind === 'deepSky') return object.distanceLy ?? 0;
  if (!isSolarSystemBody(object)) return 0;
  return (createEarthDistanceFigure(object, timeMs)?.value ?? 0) / KM_PER_LIGHT_YEAR;
}

async function findFarthest(
  storage: Storage,
  year: number,
  objects: SkyObject[],
): Promise<YearSummary['farthest']> {
  const candidates = objects
    .map((object) => ({ object, distanceLy: estimateDistanceLy(object, Date.UTC(year, 6)) }))
    .filter(({ distanceLy }) => distanceLy > 0);
  const object = maxBy(candidates, ({ distanceLy }) => distanceLy)?.object;
  const sighting = object && (await findFirstSighting(storage, year, object.id));
  const distance = sighting && createEarthDistanceFigure(object, sighting.timeMs);
  return distance ? { object, distance, sighting } : null;
}

export async function readYearSummary(storage: Storage, year: number): Promise<YearSummary> {
  const [sightingNights, sightedObjects, meteorTotals, sightingYears] = await Promise.all([
    listSightingNights(storage, year),
    listSightedObjects(storage, year),
    listMeteorTotals(storage),
    listSightingYears(storage),
  ]);
  const yearMeteorTotals = selectYear(meteorTotals, year);
  const catalogObjects = resolveObjects(sightedObjects);

  return {
    year,
    recordedYears: listRecordedYears(sightingYears, meteorTotals),
    nights: mergeNights([...sightingNights, ...yearMeteorTotals]),
    objectCount: sightedObjects.length,
    meteorCount: sumBy(yearMeteorTotals, ({ meteorCount }) => meteorCount),
    favorite: maxBy(catalogObjects, ({ nightCount }) => nightCount) ?? null,
    farthest: await findFarthest(
      storage,
      year,
      catalogObjects.map(({ object }) => object),
    ),
  };
}

export function findLongestNight(nights: ObservedNight[]): ObservedNight | null {
  return maxBy(nights, ({ durationMs }) => durationMs) ?? null;
}

/** The month, from 0 to 11, with the most nights; the earliest of a tie. */
export function findBusiestMonth(nights: ObservedNight[]): number | null {
  const months = nights.map(({ nightDate }) => new Date(nightDate).getUTCMonth());
  return (
    maxBy([...new Set(months)], (month) => months.filter((other) => other === month).length) ?? null
  );
}
