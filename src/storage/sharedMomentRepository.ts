import { and, desc, eq, gt, isNotNull, type SQL } from 'drizzle-orm';

import { people, type Person } from './schema/people';
import { type SharedMoment, sharedMoments } from './schema/sharedMoments';
import type { Storage } from './storage';

export interface SharedMomentWithPerson extends SharedMoment {
  person: Person;
}

/** Whether the user made `moment` and has not yet handed its link to the share sheet. */
export function isAwaitingShare({ isReceived, sharedAtMs }: SharedMoment): boolean {
  return !isReceived && sharedAtMs === null;
}

export async function addMoment(storage: Storage, moment: SharedMoment): Promise<void> {
  await storage.write((queries) => queries.insert(sharedMoments).values(moment));
}

/**
 * Stores a moment from another phone's link and returns its local id. A link is stored once.
 * `sender` is added to the people unless someone with that label and town is there.
 */
export function addReceivedMoment(
  storage: Storage,
  moment: Omit<SharedMoment, 'personId'> & { remoteId: string },
  sender: Person,
): Promise<string> {
  return storage.write(async (queries) => {
    const storedMoment = await queries
      .select()
      .from(sharedMoments)
      .where(eq(sharedMoments.remoteId, moment.remoteId))
      .get();
    if (storedMoment) return storedMoment.id;

    const knownPerson = await queries
      .select()
      .from(people)
      .where(and(eq(people.label, sender.label), eq(people.townId, sender.townId)))
      .get();
    if (!knownPerson) await queries.insert(people).values(sender);
    await queries.insert(sharedMoments).values({ ...moment, personId: (knownPerson ?? sender).id });
    return moment.id;
  });
}

/** Earliest first. */
async function selectMoments(storage: Storage, condition: SQL): Promise<SharedMomentWithPerson[]> {
  const rows = await storage.read((queries) =>
    queries
      .select({ moment: sharedMoments, person: people })
      .from(sharedMoments)
      .innerJoin(people, eq(sharedMoments.personId, people.id))
      .where(condition)
      .orderBy(sharedMoments.startsAtMs),
  );
  return rows.map(({ moment, person }) => ({ ...moment, person }));
}

export async function findMoment(
  storage: Storage,
  id: string,
): Promise<SharedMomentWithPerson | null> {
  const [moment] = await selectMoments(storage, eq(sharedMoments.id, id));
  return moment ?? null;
}

export async function findMomentByRemoteId(
  storage: Storage,
  remoteId: string,
): Promise<SharedMomentWithPerson | null> {
  const [moment] = await selectMoments(storage, eq(sharedMoments.remoteId, remoteId));
  return moment ?? null;
}

export function listMomentsStartingAfter(
  storage: Storage,
  timeMs: number,
): Promise<SharedMomentWithPerson[]> {
  return selectMoments(storage, gt(sharedMoments.startsAtMs, timeMs));
}

export function listMomentsWithPerson(
  storage: Storage,
  personId: string,
): Promise<SharedMomentWithPerson[]> {
  return selectMoments(storage, eq(sharedMoments.personId, personId));
}

/** The name under which the user last invited someone, to fill in the next invitation. */
export async function findLastSenderName(storage: Storage): Promise<string | null> {
  const moment = await storage.read((queries) =>
    queries
      .select()
      .from(sharedMoments)
      .where(isNotNull(sharedMoments.senderName))
      .orderBy(desc(sharedMoments.createdAtMs))
      .get(),
  );
  return moment?.senderName ?? null;
}
