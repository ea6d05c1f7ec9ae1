import { range } from 'es-toolkit';
import fc from 'fast-check';

import { openMemoryStorage } from '../../test/memoryDatabase';
import { atMinute, createMeteorLog } from '../../test/meteorLogs';

import {
  pauseSession,
  recordHeartbeat,
  recordMeteor,
  recordReturn,
  resumeSession,
  startSession,
  stopSession,
} from './meteorRecording';
import { findMeteorLog, listMeteorLogs } from './meteorRepository';

const SESSION = createMeteorLog({ minutes: 0, endedAtMs: null });

let storage;

beforeEach(async () => {
  storage = await openMemoryStorage();
  await startSession(storage, SESSION);
});

const createActivity = (minute) => ({ sessionId: SESSION.id, timeMs: atMinute(minute) });
const readLog = () => findMeteorLog(storage, SESSION.id);
const readMeteorIds = async () => (await readLog()).meteors.map(({ id }) => id);

function recordTap(id, minute) {
  return recordMeteor(storage, { ...createActivity(minute), id, isSporadic: false });
}

test('keeps taps of the same millisecond in their order', async () => {
  await Promise.all(['c', 'a', 'b'].map((id) => recordTap(id, 1)));
  expect(await readMeteorIds()).toEqual(['c', 'a', 'b']);
});

test('starts no second session while one is open', async () => {
  await startSession(storage, { ...SESSION, id: 'second' });
  expect(await listMeteorLogs(storage, 10)).toHaveLength(1);
});

test('starts no second break while one is open', async () => {
  await pauseSession(storage, createActivity(1));
  await pauseSession(storage, createActivity(6));
  await resumeSession(storage, createActivity(30));
  expect((await readLog()).breaks).toMatchObject([
    { startedAtMs: atMinute(1), endedAtMs: atMinute(30) },
  ]);
});

test('ends a paused session where its break began', async () => {
  await pauseSession(storage, createActivity(1));
  await stopSession(storage, createActivity(600));
  expect(await readLog()).toMatchObject({ endedAtMs: atMinute(1), breaks: [] });
});

test('ignores a heartbeat that comes after the stop', async () => {
  await stopSession(storage, createActivity(1));
  await recordHeartbeat(storage, createActivity(2));
  expect((await readLog()).lastActiveAtMs).toBe(atMinute(1));
});

describe('a return to the counter', () => {
  test('within two minutes makes no break', async () => {
    await recordReturn(storage, createActivity(2));
    expect((await readLog()).breaks).toEqual([]);
  });

  test('after more than two minutes pauses the session from its last activity', async () => {
    await recordHeartbeat(storage, createActivity(1));
    await recordReturn(storage, createActivity(4));
    expect((await readLog()).breaks).toMatchObject([{ startedAtMs: atMinute(1), endedAtMs: null }]);
  });
});

describe('a jump of the clock', () => {
  test('forward becomes a break that has ended, so counting goes on', async () => {
    await recordHeartbeat(storage, createActivity(1));
    await recordTap('a', 61);
    expect((await readLog()).breaks).toMatchObject([
      { startedAtMs: atMinute(1), endedAtMs: atMinute(61) },
    ]);
  });

  test('forward just before the stop is left out of the session', async () => {
    await recordHeartbeat(storage, createActivity(1));
    await stopSession(storage, createActivity(61));
    expect((await readLog()).endedAtMs).toBe(atMinute(1));
  });

  test('back moves the start, the breaks and the meteors with it', async () => {
    await recordTap('a', 1);
    await pauseSession(storage, createActivity(2));
    await resumeSession(storage, createActivity(5));
    await recordHeartbeat(storage, createActivity(5 - 60));
    expect(await readLog()).toMatchObject({
      startedAtMs: atMinute(-60),
      meteors: [{ timeMs: atMinute(1 - 60) }],
      breaks: [{ startedAtMs: atMinute(2 - 60), endedAtMs: atMinute(5 - 60) }],
    });
  });

  test('back during a pause gives the break no negative length', async () => {
    await pauseSession(storage, createActivity(2));
    await resumeSession(storage, createActivity(-60));
    expect((await readLog()).breaks).toMatchObject([
      { startedAtMs: atMinute(-60), endedAtMs: atMinute(-60) },
    ]);
  });

  test('of any size keeps the meteors in the order of their taps', async () => {
    const centuryMinutes = 100 * 365 * 1440;
    const minutes = fc.sample(fc.integer({ min: -centuryMinutes, max: centuryMinutes }), {
      seed: 1,
      numRuns: 50,
    });
    await Promise.all(minutes.map((minute, index) => recordTap(String(index), minute)));
    expect(await readMeteorIds()).toEqual(range(minutes.length).map(String));
  });
});
