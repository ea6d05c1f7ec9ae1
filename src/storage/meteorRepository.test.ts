import { openMemoryStorage } from '../../test/memoryDatabase';
import { atMinute, createMeteorLog, storeMeteorLog } from '../../test/meteorLogs';

import {
  addMeteor,
  deleteMeteor,
  deleteSession,
  findMeteorLog,
  updateMeteor,
  updateSession,
} from './meteorRepository';
import { meteors } from './schema/meteors';

const LOG = createMeteorLog({ minutes: 20, meteors: [{ minute: 10 }], isSubmitted: true });
const [STORED_METEOR] = LOG.meteors;
const NEW_METEOR = { ...STORED_METEOR, id: 'new', timeMs: atMinute(5) };

let storage;

beforeEach(async () => {
  storage = await openMemoryStorage();
  await storeMeteorLog(storage, LOG);
});

const readLog = () => findMeteorLog(storage, LOG.id);

test('lists an added meteor by its time', async () => {
  await addMeteor(storage, NEW_METEOR);
  expect((await readLog()).meteors).toEqual([NEW_METEOR, STORED_METEOR]);
});

test('adds a meteor once when it is saved twice', async () => {
  await Promise.all([addMeteor(storage, NEW_METEOR), addMeteor(storage, NEW_METEOR)]);
  expect((await readLog()).meteors).toHaveLength(2);
});

test.each([
  ['a meteor is added', () => addMeteor(storage, NEW_METEOR)],
  ['a meteor is corrected', () => updateMeteor(storage, STORED_METEOR, { magnitude: 2 })],
  ['a meteor is deleted', () => deleteMeteor(storage, STORED_METEOR)],
  ['the session is corrected', () => updateSession(storage, LOG.id, { showerCode: null })],
])('clears the submitted mark when %s', async (_, correctLog) => {
  await correctLog();
  expect((await readLog()).isSubmitted).toBe(false);
});

test('deletes the meteors with their session', async () => {
  await deleteSession(storage, LOG.id);
  expect(await storage.read((queries) => queries.$count(meteors))).toBe(0);
});
