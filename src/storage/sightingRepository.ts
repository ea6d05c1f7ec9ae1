import {
  and,
  asc,
  between,
  type Column,
  countDistinct,
  desc,
  eq,
  max,
  min,
  sql,
  type SQL,
} from 'drizzle-orm';

import { getNightDate, getNightYear } from './nightDate';
import {
  type SightedObject,
  sightedObjects,
  type SightingNight,
  sightingNights,
} from './schema/sightingSummaries';
import { sightings, type Sighting } from './schema/sightings';
import type { Queries, Storage } from './storage';

function matchYear(nightDate: Column, year: number): SQL {
  return between(nightDate, `${year}-01-01`, `${year}-12-31`);
}

async function summarizeYear(queries: Queries, year: number): Promise<void> {
  const { nightDate, objectId, timeMs } = sightings;
  await queries.delete(sightingNights).where(matchYear(sightingNights.nightDate, year));
  await queries.insert(sightingNights).select(
    queries
      .select({
        nightDate,
        firstTimeMs: min(timeMs).as('first'),
        lastTimeMs: max(timeMs).as('last'),
      })
      .from(sightings)
      .where(matchYear(nightDate, year))
      .groupBy(nightDate),
  );
  await queries.delete(sightedObjects).where(eq(sightedObjects.year, year));
  await queries.insert(sightedObjects).select(
    queries
      .select({
        year: sql`${year}`.as('year'),
        objectId,
        nightCount: countDistinct(nightDate).as('nights'),
        firstNightDate: min(nightDate).as('first'),
      })
      .from(sightings)
      .where(matchYear(nightDate, year))
      .groupBy(objectId),
  );
}

/** Call it in any transaction that inserts into `sightings` other than through this module. */
export async function summarizeAllSightings(queries: Queries): Promise<void> {
  const nights = await queries.selectDistinct({ nightDate: sightings.nightDate }).from(sightings);
  for (const year of new Set(nights.map(({ nightDate }) => getNightYear(nightDate)))) {
    await summarizeYear(queries, year);
  }
}

export async function addSighting(
  storage: Storage,
  sighting: Omit<Sighting, 'nightDate'>,
): Promise<void> {
  const nightDate = getNightDate(sighting.timeMs, sighting.timeZone);
  await storage.write(async (queries) => {
    await queries.insert(sightings).values({ ...sighting, nightDate });
    await summarizeYear(queries, getNightYear(nightDate));
  });
}

/** A new `timeMs` can move `sighting` to another night and year. */
export async function updateSighting(
  storage: Storage,
  sighting: Sighting,
  changes: Pick<Sighting, 'timeMs' | 'townName'>,
): Promise<void> {
  const nightDate = getNightDate(changes.timeMs, sighting.timeZone);
  await storage.write(async (queries) => {
    await queries
      .update(sightings)
      .set({ ...changes, nightDate })
      .where(eq(sightings.id, sighting.id));
    for (const year of new Set([sighting.nightDate, nightDate].map(getNightYear))) {
      await summarizeYear(queries, year);
    }
  });
}

export async function deleteSighting(storage: Storage, id: string): Promise<void> {
  await storage.write(async (queries) => {
    const [sighting] = await queries.delete(sightings).where(eq(sightings.id, id)).returning();
    if (sighting) await summarizeYear(queries, getNightYear(sighting.nightDate));
  });
}

/** The latest `limit` sightings of `year`, newest first. */
export function listSightings(storage: Storage, year: number, limit: number): Promise<Sighting[]> {
  return storage.read((queries) =>
    queries
      .select()
      .from(sightings)
      .where(matchYear(sightings.nightDate, year))
      .orderBy(desc(sightings.nightDate), desc(sightings.timeMs))
      .limit(limit),
  );
}

export function listSightingNights(storage: Storage, year: number): Promise<SightingNight[]> {
  return storage.read((queries) =>
    queries.select().from(sightingNights).where(matchYear(sightingNights.nightDate, year)),
  );
}

export function listSightedObjects(storage: Storage, year: number): Promise<SightedObject[]> {
  return storage.read((queries) =>
    queries.select().from(sightedObjects).where(eq(sightedObjects.year, year)),
  );
}

export function findFirstSighting(
  storage: Storage,
  year: number,
  objectId: string,
): Promise<Sighting | undefined> {
  return storage.read((queries) => {
    const firstNightDate = queries
      .select({ nightDate: sightedObjects.firstNightDate })
      .from(sightedObjects)
      .where(and(eq(sightedObjects.year, year), eq(sightedObjects.objectId, objectId)));
    return queries
      .select()
      .from(sightings)
      .where(and(eq(sightings.nightDate, firstNightDate), eq(sightings.objectId, objectId)))
      .orderBy(asc(sightings.timeMs))
      .limit(1)
      .get();
  });
}

/** The years that have a sighting. */
export async function listSightingYears(storage: Storage): Promise<number[]> {
  const rows = await storage.read((queries) =>
    queries.selectDistinct({ year: sightedObjects.year }).from(sightedObjects),
  );
  return rows.map(({ year }) => year);
}
