import { eq } from 'drizzle-orm';

import { deleteDeliveries } from './deliveryRepository';
import { people, type Person } from './schema/people';
import { sharedMoments } from './schema/sharedMoments';
import type { Storage } from './storage';

/** Inserts `person`, or updates the row with its id. */
export async function savePerson(storage: Storage, person: Person): Promise<void> {
  await storage.write((queries) =>
    queries.insert(people).values(person).onConflictDoUpdate({ target: people.id, set: person }),
  );
}

export async function findPerson(storage: Storage, id: string): Promise<Person | null> {
  const person = await storage.read((queries) =>
    queries.select().from(people).where(eq(people.id, id)).get(),
  );
  return person ?? null;
}

/** Oldest first. */
export function listPeople(storage: Storage): Promise<Person[]> {
  return storage.read((queries) => queries.select().from(people).orderBy(people.createdAtMs));
}

/** Also deletes the person's moments and queues the withdrawal of their links. */
export function deletePerson(storage: Storage, id: string): Promise<void> {
  return storage.write(async (queries) => {
    await deleteDeliveries(queries, 'moment', eq(sharedMoments.personId, id));
    await queries.delete(people).where(eq(people.id, id));
  });
}
