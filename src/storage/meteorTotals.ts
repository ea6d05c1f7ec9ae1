import { count, eq, max } from 'drizzle-orm';

import { getNightDate } from './nightDate';
import { meteorSessions } from './schema/meteorSessions';
import { meteors } from './schema/meteors';
import type { Storage } from './storage';

export interface MeteorTotal {
  nightDate: string;
  meteorCount: number;
  firstTimeMs: number;
  lastTimeMs: number;
}

/** One total per meteor session. A session that is still open ends at its latest meteor. */
export async function listMeteorTotals(storage: Storage): Promise<MeteorTotal[]> {
  const rows = await storage.read((queries) =>
    queries
      .select({
        startedAtMs: meteorSessions.startedAtMs,
        endedAtMs: meteorSessions.endedAtMs,
        timeZone: meteorSessions.timeZone,
        meteorCount: count(meteors.id),
        latestMeteorMs: max(meteors.timeMs),
      })
      .from(meteorSessions)
      .leftJoin(meteors, eq(meteors.sessionId, meteorSessions.id))
      .groupBy(meteorSessions.id),
  );
  return rows.map(({ startedAtMs, endedAtMs, timeZone, meteorCount, latestMeteorMs }) => ({
    nightDate: getNightDate(startedAtMs, timeZone),
    meteorCount,
    firstTimeMs: startedAtMs,
    lastTimeMs: endedAtMs ?? latestMeteorMs ?? startedAtMs,
  }));
}
