import { asc, between, count, desc, eq, max, min, and, type SQL } from 'drizzle-orm';

import { getNightDate } from './nightDate';
import { sightings, type Sighting } from './schema/sightings';
import type { Storage } from './storage';

export interface SightingNight {
  nightDate: string;
  sightingCount: number;
  firstTimeMs: number;
  lastTimeMs: number;
}

export interface SightedObject {
  objectId: string;
  nightCount: number;
}

function matchYear(year: number): SQL {
  return between(sightings.nightDate, `${year}-01-01`, `${year}-12-31`);
}

export async function addSighting(
  storage: Storage,
  sighting: Omit<Sighting, 'nightDate'>,
): Promise<void> {
  const nightDate = getNightDate(sighting.timeMs, sighting.timeZone);
  await storage.write((queries) => queries.insert(sightings).values({ ...sighting, nightDate }));
}

export async function deleteSighting(storage: Storage, id: string): Promise<void> {
  await storage.write((queries) => queries.delete(sightings).where(eq(sightings.id, id)));
}

/** The latest `limit` sightings of `year`, newest first. */
export function listSightings(storage: Storage, year: number, limit: number): Promise<Sighting[]> {
  return storage.read((queries) =>
    queries
      .select()
      .from(sightings)
      .where(matchYear(year))
      .orderBy(desc(sightings.nightDate), desc(sightings.timeMs))
      .limit(limit),
  );
}

export function listSightingNights(storage: Storage, year: number): Promise<SightingNight[]> {
  return storage.read((queries) =>
    queries
      .select({
        nightDate: sightings.nightDate,
        sightingCount: count(),
        firstTimeMs: min(sightings.timeMs).mapWith(Number),
        lastTimeMs: max(sightings.timeMs).mapWith(Number),
      })
      .from(sightings)
      .where(matchYear(year))
      .groupBy(sightings.nightDate),
  );
}

export function listSightedObjects(storage: Storage, year: number): Promise<SightedObject[]> {
  return storage.read((queries) => {
    // Grouping in index order first leaves few rows to sort by object.
    const objectNights = queries
      .select({ objectId: sightings.objectId })
      .from(sightings)
      .where(matchYear(year))
      .groupBy(sightings.nightDate, sightings.objectId)
      .as('object_nights');
    return queries
      .select({ objectId: objectNights.objectId, nightCount: count() })
      .from(objectNights)
      .groupBy(objectNights.objectId);
  });
}

export function findFirstSighting(
  storage: Storage,
  year: number,
  objectId: string,
): Promise<Sighting | undefined> {
  return storage.read((queries) =>
    queries
      .select()
      .from(sightings)
      .where(and(eq(sightings.objectId, objectId), matchYear(year)))
      .orderBy(asc(sightings.nightDate), asc(sightings.timeMs))
      .limit(1)
      .get(),
  );
}

export async function findEarliestSightingDate(storage: Storage): Promise<string | null> {
  const [row] = await storage.read((queries) =>
    queries.select({ nightDate: min(sightings.nightDate) }).from(sightings),
  );
  return row?.nightDate ?? null;
}
