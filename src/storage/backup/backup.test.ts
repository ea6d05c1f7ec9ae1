import { randomBytes } from 'node:crypto';

import fc from 'fast-check';

import { openMemoryStorage } from '../../../test/memoryDatabase';
import { createMemoryFiles } from '../../../test/memoryFiles';
import {
  createSampleRow,
  readAllRecords,
  SAMPLE_IMAGE_PATH,
  storeSampleRecords,
} from '../../../test/sampleRecords';
import { countNights, listNights, saveNight } from '../savedNightRepository';
import { posters } from '../schema/posters';
import { savedNights } from '../schema/savedNights';
import { sharedMoments } from '../schema/sharedMoments';
import { sharedSkies } from '../schema/sharedSkies';
import { readSettings, writeSettings } from '../settingsRepository';
import { listSightedObjects } from '../sightingRepository';

import { BACKUP_VERSION, InvalidBackupError } from './backupFormat';
import { restoreBackup } from './restoreBackup';
import { writeBackup } from './writeBackup';

const night = createSampleRow(savedNights);

async function createEmptyPhone() {
  return { storage: await openMemoryStorage(), files: createMemoryFiles() };
}

async function createFilledPhone() {
  const phone = await createEmptyPhone();
  await storeSampleRecords(phone.storage, phone.files);
  return phone;
}

async function exportText({ storage, files }) {
  await writeBackup(storage, files, 'backup.txt');
  return Buffer.from(await files.cache.readBytes('backup.txt')).toString();
}

async function restoreContent({ storage, files }, content) {
  files.contents.set('picked', Buffer.from(content));
  return restoreBackup(storage, files, 'picked').finally(() => files.contents.delete('picked'));
}

async function copyToEmptyPhone(source, editText = (text) => text) {
  const target = await createEmptyPhone();
  await restoreContent(target, editText(await exportText(source)));
  return target;
}

async function readPhoneState({ storage, files }) {
  return { records: await readAllRecords(storage), files: new Map(files.contents) };
}

test('a restored backup has the records of every table', async () => {
  const source = await createFilledPhone();
  const target = await copyToEmptyPhone(source);
  expect(await readAllRecords(target.storage)).toEqual(await readAllRecords(source.storage));
});

test('an image that spans many read chunks is restored byte for byte', async () => {
  const source = await createFilledPhone();
  const image = randomBytes(300_000);
  await source.files.documents.writeFile(SAMPLE_IMAGE_PATH, image);
  const target = await copyToEmptyPhone(source);
  expect(image.equals(await target.files.documents.readBytes(SAMPLE_IMAGE_PATH))).toBe(true);
});

test('a table of several pages is restored whole, whatever its text', async () => {
  const source = await createEmptyPhone();
  const titles = fc.sample(fc.string({ unit: 'grapheme' }), { seed: 1, numRuns: 1200 });
  const nights = titles.map((title, index) => ({
    ...night,
    id: `night-${index}`,
    title: `${title}\r\n\u2028`,
  }));
  await source.storage.write((queries) => queries.insert(savedNights).values(nights));
  const target = await copyToEmptyPhone(source);
  expect((await readAllRecords(target.storage)).saved_nights).toEqual(nights);
});

test('restored sightings are summarised', async () => {
  const { storage } = await copyToEmptyPhone(await createFilledPhone());
  expect(await listSightedObjects(storage, 1990)).toMatchObject([
    { objectId: 'saturn', nightCount: 1 },
  ]);
});

test('a lost image does not prevent a backup', async () => {
  const source = await createFilledPhone();
  await source.files.documents.deleteFile(SAMPLE_IMAGE_PATH);
  expect(await countNights((await copyToEmptyPhone(source)).storage)).toBe(1);
});

test.each([
  ['a byte-order mark', (text) => `\uFEFF${text}`],
  ['CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
  ['CR line ends', (text) => text.replaceAll('\n', '\r')],
  ['blank lines', (text) => `\n${text.replaceAll('\n', '\n \n')}`],
  ['no final line end', (text) => text.trimEnd()],
  ['escaped characters', (text) => text.replaceAll('İ', '\\u0130')],
])('a backup re-saved with %s restores the same', async (_, editText) => {
  const source = await createFilledPhone();
  const target = await copyToEmptyPhone(source, editText);
  expect(await readAllRecords(target.storage)).toEqual(await readAllRecords(source.storage));
});

test('restoring twice duplicates nothing', async () => {
  const source = await createFilledPhone();
  const target = await copyToEmptyPhone(source);
  const stateBefore = await readPhoneState(target);
  await restoreContent(target, await exportText(source));
  expect(await readPhoneState(target)).toEqual(stateBefore);
});

test('the summary counts only the rows that were added', async () => {
  const target = await createEmptyPhone();
  await saveNight(target.storage, night);
  const summary = await restoreContent(target, await exportText(await createFilledPhone()));
  expect([summary.get(savedNights), summary.get(posters)]).toEqual([0, 1]);
});

test('restoring keeps an edit made after the backup', async () => {
  const phone = await createFilledPhone();
  const backup = await exportText(phone);
  await saveNight(phone.storage, { ...night, title: 'Edited' });
  await restoreContent(phone, backup);
  expect(await listNights(phone.storage, 10)).toMatchObject([{ title: 'Edited' }]);
});

test.each([
  ['sky', sharedSkies],
  ['moment', sharedMoments],
])('a pending %s is restored as a draft', async (_, table) => {
  const source = await createFilledPhone();
  await source.storage.write((queries) => queries.update(table).set({ deliveryState: 'pending' }));
  const { storage } = await copyToEmptyPhone(source);
  expect(await storage.read((queries) => queries.select().from(table))).toMatchObject([
    { deliveryState: 'draft' },
  ]);
});

test('restoring does not switch live data on', async () => {
  const source = await createEmptyPhone();
  await writeSettings(source.storage, { liveOn: true, sounds: true });
  expect(await readSettings((await copyToEmptyPhone(source)).storage)).toEqual({ sounds: true });
});

test('restoring does not move the phone to the other phone’s chosen town', async () => {
  const source = await createEmptyPhone();
  await writeSettings(source.storage, { manualTownId: 745044 });
  expect(await readSettings((await copyToEmptyPhone(source)).storage)).toEqual({});
});

describe('a refused file changes nothing', () => {
  async function expectRefusal(content, reason) {
    const target = await createEmptyPhone();
    const stateBefore = await readPhoneState(target);
    await expect(restoreContent(target, content)).rejects.toMatchObject({ reason });
    expect(await readPhoneState(target)).toEqual(stateBefore);
  }

  test.each([
    ['foreign', 'is empty', () => ''],
    ['foreign', 'is other JSON', () => '{"name":"starthread"}'],
    ['foreign', 'is binary', () => Buffer.alloc(200_000, 0xd8)],
    [
      'newerVersion',
      'is of a later release',
      (text) => text.replace(/"version":\d+/, `"version":${BACKUP_VERSION + 1}`),
    ],
    ['truncated', 'lacks its last line', (text) => text.slice(0, text.indexOf('{"type":"end"'))],
    ['truncated', 'is cut inside a line', (text) => text.slice(0, -100)],
    ['damaged', 'lacks a record', (text) => text.replace(/.*"table":"sightings".*\n/, '')],
    ['damaged', 'has a changed digit', (text) => text.replace('38.41273', '38.41274')],
    ['damaged', 'has a changed image', (text) => text.replace('"base64":"/9j/', '"base64":"/8j/')],
    ['damaged', 'continues after its end', (text) => text + text],
  ])('reason %s: it %s', async (reason, _, editText) => {
    await expectRefusal(editText(await exportText(await createFilledPhone())), reason);
  });

  test.each([
    ['an unknown time zone', savedNights, { timeZone: 'Mars/Olympus' }],
    ['a latitude beyond the pole', savedNights, { latitudeDeg: 91 }],
    ['an unknown occasion', savedNights, { occasion: 'picnic' }],
    ['an image outside the document directory', posters, { imagePath: '../x.jpg' }],
    ['an image path that names the database', posters, { imagePath: 'SQLite/starthread.db' }],
  ])('reason damaged: it has %s under a valid checksum', async (_, table, values) => {
    const source = await createFilledPhone();
    await source.storage.write((queries) => queries.update(table).set(values));
    await expectRefusal(await exportText(source), 'damaged');
  });
});

test('a backup with any one character replaced is refused or restores the same', async () => {
  const source = await createFilledPhone();
  const backup = await exportText(source);
  const expectedRecords = await readAllRecords(source.storage);
  const edits = fc.tuple(fc.nat(backup.length - 1), fc.string({ minLength: 1, maxLength: 1 }));

  await fc.assert(
    fc.asyncProperty(edits, async ([index, character]) => {
      const outcome = await copyToEmptyPhone(
        source,
        (text) => text.slice(0, index) + character + text.slice(index + 1),
      ).then(
        ({ storage }) => readAllRecords(storage),
        (error) => (error instanceof InvalidBackupError ? 'refused' : error),
      );
      expect(['refused', expectedRecords]).toContainEqual(outcome);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('a failed database write leaves no restored image behind', async () => {
  const target = await createEmptyPhone();
  target.storage.write = () => Promise.reject(new Error('Disk full'));
  await expect(restoreContent(target, await exportText(await createFilledPhone()))).rejects.toThrow(
    'Disk full',
  );
  expect(target.files.contents.size).toBe(0);
});

describe('on a disk that fills up', () => {
  const IMAGE_BYTE_COUNT = 9000;
  const SPACE_SHARES = [0, 0.01, 0.3, 0.6, 0.999];

  async function createPhoneWithLargeImage() {
    const phone = await createFilledPhone();
    await phone.files.documents.writeFile(SAMPLE_IMAGE_PATH, Buffer.alloc(IMAGE_BYTE_COUNT, 1));
    return phone;
  }

  test.each(SPACE_SHARES)(
    'an export with %d of its space leaves no partial file',
    async (share) => {
      const byteCount = Buffer.byteLength(await exportText(await createPhoneWithLargeImage()));
      const phone = await createPhoneWithLargeImage();
      const stateBefore = await readPhoneState(phone);
      phone.files.setFreeSpace(Math.floor(share * byteCount));
      await expect(exportText(phone)).rejects.toThrow('No space');
      expect(await readPhoneState(phone)).toEqual(stateBefore);
    },
  );

  test.each(SPACE_SHARES)('a restore with %d of its space changes nothing', async (share) => {
    const backup = await exportText(await createPhoneWithLargeImage());
    const byteCount = Buffer.byteLength(backup);
    const target = await createEmptyPhone();
    const stateBefore = await readPhoneState(target);
    // The picked file, and then its staged copy and the decoded image.
    target.files.setFreeSpace(byteCount + Math.floor(share * (byteCount + IMAGE_BYTE_COUNT)));
    await expect(restoreContent(target, backup)).rejects.toThrow('No space');
    expect(await readPhoneState(target)).toEqual(stateBefore);
  });
});
