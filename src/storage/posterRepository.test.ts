import { openMemoryStorage } from '../../test/memoryDatabase';
import { createMemoryFiles } from '../../test/memoryFiles';
import { createSampleRow, storeSampleRecords } from '../../test/sampleRecords';

import { addPoster, deletePoster, findPoster } from './posterRepository';
import { deleteNight } from './savedNightRepository';
import { posters } from './schema/posters';

const sentPoster = createSampleRow(posters);
const newPoster = { ...sentPoster, id: 'new' };

async function setUp() {
  const storage = await openMemoryStorage();
  const files = createMemoryFiles();
  await storeSampleRecords(storage, files);
  files.contents.set('capture', Buffer.from('image'));
  return { storage, documents: files.documents };
}

test('a poster is stored with a relative image path', async () => {
  const { storage, documents } = await setUp();
  await addPoster(storage, documents, newPoster, 'capture');
  expect(await findPoster(storage, 'new')).toMatchObject({ imagePath: 'posters/new.jpg' });
});

test('a poster that cannot be stored leaves no image', async () => {
  const { storage, documents } = await setUp();
  await expect(
    addPoster(storage, documents, { ...newPoster, savedNightId: 'missing' }, 'capture'),
  ).rejects.toThrow();
  expect(await documents.findUri('posters/new.jpg')).toBeNull();
});

test('deleting a poster deletes its image', async () => {
  const { storage, documents } = await setUp();
  await deletePoster(storage, documents, await addPoster(storage, documents, newPoster, 'capture'));
  expect(await documents.findUri('posters/new.jpg')).toBeNull();
});

test('a poster that a shared sky refers to is not deleted', async () => {
  const { storage, documents } = await setUp();
  expect(await deletePoster(storage, documents, sentPoster)).toBe('referenced');
  expect(await documents.findUri(sentPoster.imagePath)).not.toBeNull();
});

test('deleting a night keeps its posters', async () => {
  const { storage } = await setUp();
  await deleteNight(storage, sentPoster.savedNightId);
  expect(await findPoster(storage, sentPoster.id)).toMatchObject({ savedNightId: null });
});
