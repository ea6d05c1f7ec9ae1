import { createMemoryDatabase, openMemoryStorage } from '../../test/memoryDatabase';
import { createMemoryFiles } from '../../test/memoryFiles';
import { createSampleRow, storeSampleRecords } from '../../test/sampleRecords';

import { NewerDatabaseError, SCHEMA_VERSION } from './migrate';
import { countNights, deleteNight, saveNight } from './savedNightRepository';
import { posters } from './schema/posters';
import { savedNights } from './schema/savedNights';
import { sightings } from './schema/sightings';
import { openStorage } from './storage';

const night = createSampleRow(savedNights);

function failAfterInsert(storage) {
  return storage.write(async (queries) => {
    await queries.insert(savedNights).values({ ...night, id: 'rolled-back' });
    await new Promise((resolve) => setTimeout(resolve, 5));
    throw new Error('Simulated failure');
  });
}

test('overlapping writes all land', async () => {
  const storage = await openMemoryStorage();
  const ids = Array.from({ length: 50 }, (_, index) => `night-${index}`);
  await Promise.all(ids.map((id) => saveNight(storage, { ...night, id })));
  expect(await countNights(storage)).toBe(50);
});

test('a failed write is rolled back without the write that overlaps it', async () => {
  const storage = await openMemoryStorage();
  await Promise.allSettled([failAfterInsert(storage), saveNight(storage, night)]);
  expect(await storage.read((queries) => queries.select().from(savedNights))).toEqual([night]);
});

test('a read does not see an uncommitted write', async () => {
  const storage = await openMemoryStorage();
  const write = failAfterInsert(storage).catch(() => {});
  await new Promise((resolve) => setTimeout(resolve, 2));
  expect(await countNights(storage)).toBe(0);
  await write;
});

describe('a subscriber', () => {
  async function subscribeTo(table) {
    const storage = await openMemoryStorage();
    await storeSampleRecords(storage, createMemoryFiles());
    const listener = jest.fn();
    return { storage, listener, unsubscribe: storage.subscribe([table], listener) };
  }

  test('is called after a write to its table', async () => {
    const { storage, listener } = await subscribeTo(savedNights);
    await saveNight(storage, night);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('is called when a foreign-key action changes its table', async () => {
    const { storage, listener } = await subscribeTo(posters);
    await deleteNight(storage, night.id);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('is not called for another table', async () => {
    const { storage, listener } = await subscribeTo(sightings);
    await saveNight(storage, night);
    expect(listener).not.toHaveBeenCalled();
  });

  test('is not called for a write that was rolled back', async () => {
    const { storage, listener } = await subscribeTo(savedNights);
    await failAfterInsert(storage).catch(() => {});
    expect(listener).not.toHaveBeenCalled();
  });

  test('is not called after it unsubscribes', async () => {
    const { storage, listener, unsubscribe } = await subscribeTo(savedNights);
    unsubscribe();
    await saveNight(storage, night);
    expect(listener).not.toHaveBeenCalled();
  });
});

test('reopening a database keeps its records', async () => {
  const database = createMemoryDatabase();
  await saveNight(await openStorage(database), night);
  const reopenedStorage = await openStorage(createMemoryDatabase(await database.exportFile()));
  expect(await countNights(reopenedStorage)).toBe(1);
});

test('a database of a later release is refused and left unchanged', async () => {
  const database = createMemoryDatabase();
  await saveNight(await openStorage(database), night);
  await database.executeStatement(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  const fileBefore = await database.exportFile();

  await expect(openStorage(database)).rejects.toThrow(NewerDatabaseError);
  expect(await database.exportFile()).toEqual(fileBefore);
});

test('a failed migration leaves no table behind', async () => {
  const database = createMemoryDatabase();
  await database.executeStatement('CREATE TABLE sightings (id)');

  await expect(openStorage(database)).rejects.toThrow('already exists');
  expect(await database.executeStatement('SELECT name FROM sqlite_master')).toEqual([
    ['sightings'],
  ]);
});
