import { openMemoryStorage } from '../../test/memoryDatabase';
import { createMemoryFiles } from '../../test/memoryFiles';
import { createSampleRow, storeSampleRecords } from '../../test/sampleRecords';

import { deletePoster, findPoster, savePoster } from './posterRepository';
import { deleteNight } from './savedNightRepository';
import { posters } from './schema/posters';

const sentPoster = createSampleRow(posters);

let storage;
let files;

beforeEach(async () => {
  storage = await openMemoryStorage();
  files = createMemoryFiles();
  await storeSampleRecords(storage, files);
});

function saveCapturedPoster(fields, previousPoster) {
  files.contents.set('capture', Buffer.from('image'));
  return savePoster(
    storage,
    files.documents,
    { ...sentPoster, ...fields },
    'capture',
    previousPoster,
  );
}

async function findStoredParts({ id, imagePath = `posters/${id}.jpg` }) {
  return {
    hasRow: (await findPoster(storage, id)) !== null,
    hasImage: (await files.documents.findUri(imagePath)) !== null,
  };
}

const STORED = { hasRow: true, hasImage: true };
const ABSENT = { hasRow: false, hasImage: false };

test('a poster is stored with a relative image path', async () => {
  await saveCapturedPoster({ id: 'new' });
  expect(await findPoster(storage, 'new')).toMatchObject({ imagePath: 'posters/new.jpg' });
});

test('a poster whose row cannot be written leaves no image', async () => {
  await expect(saveCapturedPoster({ id: 'new', savedNightId: 'missing' })).rejects.toThrow();
  expect(await findStoredParts({ id: 'new' })).toEqual(ABSENT);
});

test('a poster whose image does not fit on the disk leaves no partial file', async () => {
  files.setFreeSpace('image'.length + 2);
  await expect(saveCapturedPoster({ id: 'new' })).rejects.toThrow('No space');
  expect(await findStoredParts({ id: 'new' })).toEqual(ABSENT);
});

test('an edit replaces the previous version', async () => {
  const previousPoster = await saveCapturedPoster({ id: 'previous' });
  await saveCapturedPoster({ id: 'edited' }, previousPoster);
  expect(await findStoredParts(previousPoster)).toEqual(ABSENT);
});

test('a failed edit keeps the previous version', async () => {
  const previousPoster = await saveCapturedPoster({ id: 'previous' });
  files.setFreeSpace('image'.length);
  await expect(saveCapturedPoster({ id: 'edited' }, previousPoster)).rejects.toThrow('No space');
  expect(await findStoredParts(previousPoster)).toEqual(STORED);
});

test('an edit keeps a previous version that was sent', async () => {
  await saveCapturedPoster({ id: 'edited' }, sentPoster);
  expect(await findStoredParts(sentPoster)).toEqual(STORED);
});

test('deleting a poster deletes its image', async () => {
  const poster = await saveCapturedPoster({ id: 'new' });
  await deletePoster(storage, files.documents, poster);
  expect(await findStoredParts(poster)).toEqual(ABSENT);
});

test('a poster that a shared sky refers to is not deleted', async () => {
  expect(await deletePoster(storage, files.documents, sentPoster)).toBe('referenced');
  expect(await findStoredParts(sentPoster)).toEqual(STORED);
});

test('deleting a night keeps its posters', async () => {
  await deleteNight(storage, sentPoster.savedNightId);
  expect(await findPoster(storage, sentPoster.id)).toMatchObject({ savedNightId: null });
});
