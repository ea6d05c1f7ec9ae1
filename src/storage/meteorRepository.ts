import { desc, eq, inArray, isNull, type SQL, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import { type MeteorBreak, meteorBreaks } from './schema/meteorBreaks';
import { type MeteorSession, meteorSessions } from './schema/meteorSessions';
import { type Meteor, meteors } from './schema/meteors';
import type { Queries, Storage } from './storage';

/** A session with its breaks and meteors, both oldest first. */
export interface MeteorLog extends MeteorSession {
  breaks: MeteorBreak[];
  meteors: Meteor[];
}

export type SessionChanges = Partial<Omit<MeteorSession, 'id' | 'isSubmitted'>>;

export type MeteorChanges = Partial<Omit<Meteor, 'id' | 'sessionId'>>;

export const METEOR_TABLES = [meteorSessions, meteorBreaks, meteors];

/** Orders meteors that were tapped in the same millisecond. */
const INSERTION_ORDER = sql`rowid`;

function readLogs(storage: Storage, limit: number, condition?: SQL): Promise<MeteorLog[]> {
  return storage.read(async (queries) => {
    const sessions = await queries
      .select()
      .from(meteorSessions)
      .where(condition)
      .orderBy(desc(meteorSessions.startedAtMs))
      .limit(limit);
    const ids = sessions.map(({ id }) => id);
    const breakRows = await queries
      .select()
      .from(meteorBreaks)
      .where(inArray(meteorBreaks.sessionId, ids))
      .orderBy(meteorBreaks.startedAtMs);
    const meteorRows = await queries
      .select()
      .from(meteors)
      .where(inArray(meteors.sessionId, ids))
      .orderBy(meteors.timeMs, INSERTION_ORDER);
    const breaksBySession = groupBy(breakRows, ({ sessionId }) => sessionId);
    const meteorsBySession = groupBy(meteorRows, ({ sessionId }) => sessionId);
    return sessions.map((session) => ({
      ...session,
      breaks: breaksBySession[session.id] ?? [],
      meteors: meteorsBySession[session.id] ?? [],
    }));
  });
}

/** Newest first. */
export function listMeteorLogs(storage: Storage, limit: number): Promise<MeteorLog[]> {
  return readLogs(storage, limit);
}

export async function findMeteorLog(storage: Storage, id: string): Promise<MeteorLog | null> {
  const [log] = await readLogs(storage, 1, eq(meteorSessions.id, id));
  return log ?? null;
}

/** The newest session that has not been stopped. */
export async function findOpenMeteorLog(storage: Storage): Promise<MeteorLog | null> {
  const [log] = await readLogs(storage, 1, isNull(meteorSessions.endedAtMs));
  return log ?? null;
}

/** A correction makes an earlier export out of date. */
async function applyChanges(queries: Queries, id: string, changes: SessionChanges): Promise<void> {
  await queries
    .update(meteorSessions)
    .set({ ...changes, isSubmitted: false })
    .where(eq(meteorSessions.id, id));
}

export function updateSession(
  storage: Storage,
  id: string,
  changes: SessionChanges,
): Promise<void> {
  return storage.write((queries) => applyChanges(queries, id, changes));
}

export async function markSessionSubmitted(storage: Storage, id: string): Promise<void> {
  await storage.write((queries) =>
    queries.update(meteorSessions).set({ isSubmitted: true }).where(eq(meteorSessions.id, id)),
  );
}

export async function deleteSession(storage: Storage, id: string): Promise<void> {
  await storage.write((queries) => queries.delete(meteorSessions).where(eq(meteorSessions.id, id)));
}

/** Adds a meteor to a finished session. A second call with the same `meteor.id` adds nothing. */
export function addMeteor(storage: Storage, meteor: Meteor): Promise<void> {
  return storage.write(async (queries) => {
    await queries.insert(meteors).values(meteor).onConflictDoNothing();
    await applyChanges(queries, meteor.sessionId, {});
  });
}

export function updateMeteor(
  storage: Storage,
  { id, sessionId }: Meteor,
  changes: MeteorChanges,
): Promise<void> {
  return storage.write(async (queries) => {
    await queries.update(meteors).set(changes).where(eq(meteors.id, id));
    await applyChanges(queries, sessionId, {});
  });
}

export function deleteMeteor(storage: Storage, { id, sessionId }: Meteor): Promise<void> {
  return storage.write(async (queries) => {
    await queries.delete(meteors).where(eq(meteors.id, id));
    await applyChanges(queries, sessionId, {});
  });
}
