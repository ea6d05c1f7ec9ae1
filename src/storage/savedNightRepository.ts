import { desc, eq } from 'drizzle-orm';

import { savedNights, type SavedNight } from './schema/savedNights';
import type { Storage } from './storage';

/** Inserts `night`, or updates the row with its id. */
export async function saveNight(storage: Storage, night: SavedNight): Promise<void> {
  await storage.write((queries) =>
    queries
      .insert(savedNights)
      .values(night)
      .onConflictDoUpdate({ target: savedNights.id, set: night }),
  );
}

export async function findNight(storage: Storage, id: string): Promise<SavedNight | null> {
  const night = await storage.read((queries) =>
    queries.select().from(savedNights).where(eq(savedNights.id, id)).get(),
  );
  return night ?? null;
}

/** The `limit` most recently created nights, newest first. */
export function listNights(storage: Storage, limit: number): Promise<SavedNight[]> {
  return storage.read((queries) =>
    queries
      .select()
      .from(savedNights)
      .orderBy(desc(savedNights.createdAtMs), desc(savedNights.id))
      .limit(limit),
  );
}

export function countNights(storage: Storage): Promise<number> {
  return storage.read((queries) => queries.$count(savedNights));
}

/** Posters made from the night are kept. */
export async function deleteNight(storage: Storage, id: string): Promise<void> {
  await storage.write((queries) => queries.delete(savedNights).where(eq(savedNights.id, id)));
}
