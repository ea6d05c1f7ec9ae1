import { openMemoryStorage } from '../../test/memoryDatabase';
import { atMinute, createMeteorLog } from '../../test/meteorLogs';

import {
  addMeteor,
  deleteSession,
  endBreak,
  findMeteorLog,
  findOpenMeteorLog,
  listMeteorLogs,
  markSessionSubmitted,
  startBreak,
  startSession,
  stopSession,
  updateMeteor,
} from './meteorRepository';
import { meteors } from './schema/meteors';

const SESSION = createMeteorLog({ minutes: 0, endedAtMs: null });

async function openWithSession() {
  const storage = await openMemoryStorage();
  await startSession(storage, SESSION);
  return storage;
}

function createTap(id: string, minute: number) {
  return { id, sessionId: SESSION.id, timeMs: atMinute(minute), isSporadic: false };
}

function createBreak(id: string, minute: number) {
  return { id, sessionId: SESSION.id, startedAtMs: atMinute(minute) };
}

test('keeps taps of the same millisecond in their order', async () => {
  const storage = await openWithSession();
  await Promise.all(['c', 'a', 'b'].map((id) => addMeteor(storage, createTap(id, 1))));
  expect((await findOpenMeteorLog(storage)).meteors.map(({ id }) => id)).toEqual(['c', 'a', 'b']);
});

test('starts no second session while one is open', async () => {
  const storage = await openWithSession();
  await startSession(storage, { ...SESSION, id: 'second' });
  expect(await listMeteorLogs(storage, 10)).toHaveLength(1);
});

test('starts no second break while one is open', async () => {
  const storage = await openWithSession();
  await startBreak(storage, createBreak('first', 5));
  await startBreak(storage, createBreak('second', 6));
  await endBreak(storage, SESSION.id, atMinute(8));
  expect((await findOpenMeteorLog(storage)).breaks).toMatchObject([
    { startedAtMs: atMinute(5), endedAtMs: atMinute(8) },
  ]);
});

test('ends a paused session where its break began', async () => {
  const storage = await openWithSession();
  await startBreak(storage, createBreak('first', 20));
  await stopSession(storage, SESSION.id, atMinute(600));
  expect(await findMeteorLog(storage, SESSION.id)).toMatchObject({
    endedAtMs: atMinute(20),
    breaks: [],
  });
});

test('clears the submitted mark when a meteor is corrected', async () => {
  const storage = await openWithSession();
  await addMeteor(storage, createTap('a', 1));
  await markSessionSubmitted(storage, SESSION.id);
  const log = await findMeteorLog(storage, SESSION.id);
  await updateMeteor(storage, log.meteors[0], { magnitude: 2 });
  expect([log.isSubmitted, (await findMeteorLog(storage, SESSION.id)).isSubmitted]).toEqual([
    true,
    false,
  ]);
});

test('deletes the meteors with their session', async () => {
  const storage = await openWithSession();
  await addMeteor(storage, createTap('a', 1));
  await deleteSession(storage, SESSION.id);
  expect(await storage.read((queries) => queries.$count(meteors))).toBe(0);
});
