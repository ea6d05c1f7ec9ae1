import { createMemoryDatabase, openMemoryStorage } from '../../test/memoryDatabase';
import { createMemoryFiles } from '../../test/memoryFiles';
import { createSampleBackup } from '../../test/sampleKeepsakes';
import { createSampleRow, readAllRecords, storeSampleRecords } from '../../test/sampleRecords';

import { restoreBackup } from './backup/restoreBackup';
import { writeBackup } from './backup/writeBackup';
import { countNights, saveNight } from './savedNightRepository';
import { savedNights } from './schema/savedNights';
import { sightings } from './schema/sightings';
import { openStorage } from './storage';

const LARGE_NIGHT = { ...createSampleRow(savedNights), id: 'large', title: 'x'.repeat(100_000) };

async function restoreSampleBackup(storage, files, nightCount, sightingCount) {
  files.contents.set('picked', await createSampleBackup(nightCount, sightingCount));
  return restoreBackup(storage, files, 'picked');
}

describe('on a full disk', () => {
  /** SQLite reports the page limit with the error of a full disk, and recovers in the same way. */
  async function openFullStorage() {
    const database = createMemoryDatabase();
    const storage = await openStorage(database);
    const files = createMemoryFiles();
    await storeSampleRecords(storage, files);
    const setPageLimit = (count) => database.executeStatement(`PRAGMA max_page_count = ${count}`);
    await setPageLimit(1);
    return { storage, files, setPageLimit };
  }

  test('a write rejects with the cause', async () => {
    const { storage } = await openFullStorage();
    const error = await saveNight(storage, LARGE_NIGHT).catch((reason) => reason);
    expect(error.cause.message).toBe('database or disk is full');
  });

  test('a failed restore keeps every record', async () => {
    const { storage, files } = await openFullStorage();
    const expected = await readAllRecords(storage);
    await expect(restoreSampleBackup(storage, files, 200, 200)).rejects.toThrow();
    expect(await readAllRecords(storage)).toEqual(expected);
  });

  test('a failed write succeeds once space is free', async () => {
    const { storage, setPageLimit } = await openFullStorage();
    await expect(saveNight(storage, LARGE_NIGHT)).rejects.toThrow();
    await setPageLimit(10_000);
    await saveNight(storage, LARGE_NIGHT);
    expect(await countNights(storage)).toBe(2);
  });
});

test('500 nights and 5,000 sightings survive a backup and a restore', async () => {
  const [source, target] = [await openMemoryStorage(), await openMemoryStorage()];
  const files = createMemoryFiles();
  await restoreSampleBackup(source, files, 500, 5000);
  await writeBackup(source, files, 'backup.txt');
  const summary = await restoreBackup(target, files, await files.cache.findUri('backup.txt'));
  expect([summary.get(savedNights), summary.get(sightings)]).toEqual([500, 5000]);
});
