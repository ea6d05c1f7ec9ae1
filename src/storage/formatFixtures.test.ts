import { readFileSync } from 'node:fs';

import sharp from 'sharp';

import { createMemoryDatabase, openMemoryStorage } from '../../test/memoryDatabase';
import { createMemoryFiles } from '../../test/memoryFiles';
import { readAllRecords } from '../../test/sampleRecords';

import { restoreBackup } from './backup/restoreBackup';
import { listNights } from './savedNightRepository';
import { openStorage } from './storage';

function openFixtureDatabase() {
  return openStorage(createMemoryDatabase(readFileSync('test/fixtures/format-1/starthread.db')));
}

async function restoreFixtureBackup() {
  const storage = await openMemoryStorage();
  const files = createMemoryFiles();
  files.contents.set('picked', readFileSync('test/fixtures/format-1/backup.txt'));
  await restoreBackup(storage, files, 'picked');
  return { storage, files };
}

test('a format-1 database opens with its saved night', async () => {
  expect(await listNights(await openFixtureDatabase(), 10)).toMatchObject([
    {
      title: 'Deniz’in doğduğu gece 🌙 "İzmir"',
      occasion: 'birth',
      timeMs: Date.parse('1990-08-29T18:40Z'),
      timeZone: 'Europe/Istanbul',
      townName: 'İzmir',
    },
  ]);
});

test('a format-1 database opens with a row in every record table', async () => {
  const records = await readAllRecords(await openFixtureDatabase());
  expect(Object.keys(records).filter((name) => records[name].length === 0)).toEqual([]);
});

test('a format-1 backup restores the records of the format-1 database', async () => {
  const { storage } = await restoreFixtureBackup();
  expect(await readAllRecords(storage)).toEqual(await readAllRecords(await openFixtureDatabase()));
});

test('a format-1 backup restores its poster image', async () => {
  const { files } = await restoreFixtureBackup();
  const image = await files.documents.readBytes('posters/sample.jpg');
  expect(await sharp(image).metadata()).toMatchObject({ format: 'jpeg', width: 9, height: 16 });
});
