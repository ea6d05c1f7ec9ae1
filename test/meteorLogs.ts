import type { MeteorLog } from '../src/storage/meteorRepository';
import { meteorBreaks } from '../src/storage/schema/meteorBreaks';
import { meteorSessions } from '../src/storage/schema/meteorSessions';
import { meteors as meteorTable } from '../src/storage/schema/meteors';
import type { Storage } from '../src/storage/storage';

import { ISTANBUL } from './observers';

const SESSION_START_MS = Date.parse('2027-01-03T23:30:00Z');

export function atMinute(minute: number) {
  return SESSION_START_MS + Math.round(minute * 60_000);
}

interface LogDescription extends Partial<Omit<MeteorLog, 'breaks' | 'meteors'>> {
  minutes: number;
  /** The start and end minute of each break. A break without an end is open. */
  breaks?: [number, number?][];
  meteors?: { minute: number; isSporadic?: boolean; magnitude?: number }[];
}

/** A finished count of Quadrantids in Istanbul, which starts half an hour before midnight UTC. */
export function createMeteorLog({
  minutes,
  breaks = [],
  meteors = [],
  ...overrides
}: LogDescription): MeteorLog {
  return {
    ...ISTANBUL,
    id: 'session',
    townId: 745044,
    townName: 'Istanbul',
    timeZone: 'Europe/Istanbul',
    showerCode: 'QUA',
    startedAtMs: SESSION_START_MS,
    endedAtMs: atMinute(minutes),
    lastActiveAtMs: atMinute(minutes),
    limitingMagnitude: 5.8,
    fieldAzimuthDeg: 0,
    fieldAltitudeDeg: 90,
    obstructionFraction: 0,
    isSubmitted: false,
    breaks: breaks.map(([startMinute, endMinute], index) => ({
      id: `break-${index}`,
      sessionId: 'session',
      startedAtMs: atMinute(startMinute),
      endedAtMs: endMinute === undefined ? null : atMinute(endMinute),
    })),
    meteors: meteors.map(({ minute, isSporadic = false, magnitude = null }, index) => ({
      id: `meteor-${index}`,
      sessionId: 'session',
      timeMs: atMinute(minute),
      isSporadic,
      magnitude,
    })),
    ...overrides,
  };
}

export function storeMeteorLog(storage: Storage, { breaks, meteors, ...session }: MeteorLog) {
  return storage.write(async (queries) => {
    await queries.insert(meteorSessions).values(session);
    for (const row of breaks) await queries.insert(meteorBreaks).values(row);
    for (const row of meteors) await queries.insert(meteorTable).values(row);
  });
}
