// The writes of an open session. Each one first reconciles the session with the clock, so that the
// watched time and the order of the meteors survive a jump of the clock.
import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';

import { MINUTE_MS } from '../astronomy/units';

import { meteorBreaks } from './schema/meteorBreaks';
import { meteorSessions } from './schema/meteorSessions';
import { type Meteor, meteors } from './schema/meteors';
import type { Queries, Storage } from './storage';

/** A longer gap between two activities is a break: the counter was not recording. */
export const MAX_ACTIVITY_GAP_MS = 2 * MINUTE_MS;

const RANDOM_ID = sql`lower(hex(randomblob(16)))`;

/** An instant at which the counter is on screen. */
export interface Activity {
  sessionId: string;
  timeMs: number;
}

function matchOpenBreak(sessionId: string): SQL | undefined {
  return and(eq(meteorBreaks.sessionId, sessionId), isNull(meteorBreaks.endedAtMs));
}

/** Does nothing if the session is paused. An `endedAtMs` of null pauses it. */
async function insertBreak(
  queries: Queries,
  sessionId: string,
  startedAtMs: number,
  endedAtMs: number | null,
): Promise<void> {
  if ((await queries.$count(meteorBreaks, matchOpenBreak(sessionId))) > 0) return;
  await queries.insert(meteorBreaks).values({ id: RANDOM_ID, sessionId, startedAtMs, endedAtMs });
}

async function shiftTimes(queries: Queries, sessionId: string, offsetMs: number): Promise<void> {
  await queries
    .update(meteorSessions)
    .set({ startedAtMs: sql`${meteorSessions.startedAtMs} + ${offsetMs}` })
    .where(eq(meteorSessions.id, sessionId));
  await queries
    .update(meteorBreaks)
    .set({
      startedAtMs: sql`${meteorBreaks.startedAtMs} + ${offsetMs}`,
      endedAtMs: sql`${meteorBreaks.endedAtMs} + ${offsetMs}`,
    })
    .where(eq(meteorBreaks.sessionId, sessionId));
  await queries
    .update(meteors)
    .set({ timeMs: sql`${meteors.timeMs} + ${offsetMs}` })
    .where(eq(meteors.sessionId, sessionId));
}

/**
 * Records an activity, and runs `write` in the same transaction. If the clock was set back, the
 * session's times move with it. After a long gap, a break lasts from the previous activity until
 * `gapEndMs`. Does nothing once the session has been stopped.
 */
function writeActivity(
  storage: Storage,
  { sessionId, timeMs, gapEndMs = timeMs }: Activity & { gapEndMs?: number | null },
  write?: (queries: Queries) => PromiseLike<unknown>,
): Promise<void> {
  return storage.write(async (queries) => {
    const isOpenSession = and(eq(meteorSessions.id, sessionId), isNull(meteorSessions.endedAtMs));
    const [session] = await queries.select().from(meteorSessions).where(isOpenSession);
    if (!session) return;

    const gapMs = timeMs - session.lastActiveAtMs;
    if (gapMs < 0) await shiftTimes(queries, sessionId, gapMs);
    if (gapMs > MAX_ACTIVITY_GAP_MS)
      await insertBreak(queries, sessionId, session.lastActiveAtMs, gapEndMs);
    await queries.update(meteorSessions).set({ lastActiveAtMs: timeMs }).where(isOpenSession);
    await write?.(queries);
  });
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

export function recordHeartbeat(storage: Storage, activity: Activity): Promise<void> {
  return writeActivity(storage, activity);
}

/** Records that the counter is on screen again. After a long gap, the session is left paused. */
export function recordReturn(storage: Storage, activity: Activity): Promise<void> {
  return writeActivity(storage, { ...activity, gapEndMs: null });
}

export function recordMeteor(storage: Storage, meteor: Omit<Meteor, 'magnitude'>): Promise<void> {
  return writeActivity(storage, meteor, (queries) => queries.insert(meteors).values(meteor));
}

export function pauseSession(storage: Storage, activity: Activity): Promise<void> {
  return writeActivity(storage, activity, (queries) =>
    insertBreak(queries, activity.sessionId, activity.timeMs, null),
  );
}

export function resumeSession(storage: Storage, activity: Activity): Promise<void> {
  const { sessionId, timeMs } = activity;
  return writeActivity(storage, activity, (queries) =>
    queries.update(meteorBreaks).set({ endedAtMs: timeMs }).where(matchOpenBreak(sessionId)),
  );
}

/** A session that is paused, or has had a long gap, ends where that break began. */
export function stopSession(storage: Storage, activity: Activity): Promise<void> {
  const { sessionId, timeMs } = activity;
  return writeActivity(storage, { ...activity, gapEndMs: null }, async (queries) => {
    const [openBreak] = await queries
      .delete(meteorBreaks)
      .where(matchOpenBreak(sessionId))
      .returning();
    const endedAtMs = openBreak?.startedAtMs ?? timeMs;
    await queries
      .update(meteorSessions)
      .set({ endedAtMs, lastActiveAtMs: endedAtMs })
      .where(eq(meteorSessions.id, sessionId));
  });
}
