import { and, desc, eq, inArray, isNull, type SQL, sql } from 'drizzle-orm';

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
    return sessions.map((session) => ({
      ...session,
      breaks: breakRows.filter(({ sessionId }) => sessionId === session.id),
      meteors: meteorRows.filter(({ sessionId }) => sessionId === session.id),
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

/** Does nothing while another session is open, so that a double tap starts only one. */
export function startSession(
  storage: Storage,
  session: typeof meteorSessions.$inferInsert,
): Promise<void> {
  return storage.write(async (queries) => {
    const openCount = await queries.$count(meteorSessions, isNull(meteorSessions.endedAtMs));
    if (openCount === 0) await queries.insert(meteorSessions).values(session);
  });
}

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

function matchOpenBreak(sessionId: string): SQL | undefined {
  return and(eq(meteorBreaks.sessionId, sessionId), isNull(meteorBreaks.endedAtMs));
}

/** Does nothing if the session is already paused. */
export function startBreak(
  storage: Storage,
  sessionBreak: Omit<MeteorBreak, 'endedAtMs'>,
): Promise<void> {
  return storage.write(async (queries) => {
    const openCount = await queries.$count(meteorBreaks, matchOpenBreak(sessionBreak.sessionId));
    if (openCount === 0) await queries.insert(meteorBreaks).values(sessionBreak);
  });
}

export function endBreak(storage: Storage, sessionId: string, timeMs: number): Promise<void> {
  return storage.write(async (queries) => {
    await queries.update(meteorBreaks).set({ endedAtMs: timeMs }).where(matchOpenBreak(sessionId));
    await applyChanges(queries, sessionId, { lastActiveAtMs: timeMs });
  });
}

/** A paused session ends where its break began. */
export function stopSession(storage: Storage, id: string, timeMs: number): Promise<void> {
  return storage.write(async (queries) => {
    const [openBreak] = await queries.delete(meteorBreaks).where(matchOpenBreak(id)).returning();
    const endedAtMs = openBreak?.startedAtMs ?? timeMs;
    await applyChanges(queries, id, { endedAtMs, lastActiveAtMs: endedAtMs });
  });
}

export function addMeteor(storage: Storage, meteor: Omit<Meteor, 'magnitude'>): Promise<void> {
  return storage.write(async (queries) => {
    await queries.insert(meteors).values(meteor);
    await applyChanges(queries, meteor.sessionId, { lastActiveAtMs: meteor.timeMs });
  });
}

export function updateMeteor(
  storage: Storage,
  { id, sessionId }: Meteor,
  changes: Partial<Pick<Meteor, 'isSporadic' | 'magnitude'>>,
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
