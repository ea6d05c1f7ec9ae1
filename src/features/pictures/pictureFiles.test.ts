import { createMemoryFiles } from '../../../test/memoryFiles';

import { MAX_PERSISTENT_PICTURE_COUNT, openPictureFiles } from './pictureFiles';

const toPicture = (key) => ({ key, format: 'png', isPersistent: true });

/** Stores a persistent picture for each key, in one launch. */
async function storePictures(files, keys) {
  const pictureFiles = openPictureFiles(files.cache, '1.0.0');
  for (const key of keys) {
    files.contents.set('snapshot', Buffer.from('pixels'));
    await pictureFiles.addFile(toPicture(key), 'snapshot');
  }
}

const listStoredKeys = (files) =>
  [...files.contents.keys()].flatMap((uri) => /(\w+)\.png$/.exec(uri)?.[1] ?? []);

test('deletes the oldest picture when a later launch exceeds the limit', async () => {
  const files = createMemoryFiles();
  const keys = Array.from({ length: MAX_PERSISTENT_PICTURE_COUNT }, (_, index) => `key${index}`);
  await storePictures(files, keys);
  await storePictures(files, ['newest']);
  expect(listStoredKeys(files)).toEqual([...keys.slice(1), 'newest']);
});

test('deletes only the pictures with a key prefix', async () => {
  const files = createMemoryFiles();
  await storePictures(files, ['birth_small', 'birth_large', 'wedding_small']);
  await openPictureFiles(files.cache, '1.0.0').deletePersistentFiles('birth_');
  expect(listStoredKeys(files)).toEqual(['wedding_small']);
});

test('deletes the pictures of another app version', async () => {
  const files = createMemoryFiles();
  await storePictures(files, ['birth']);
  await openPictureFiles(files.cache, '1.1.0').findUri(toPicture('birth'));
  expect(listStoredKeys(files)).toEqual([]);
});

test('deletes the pictures of a damaged index', async () => {
  const files = createMemoryFiles();
  await storePictures(files, ['birth']);
  await files.cache.writeFile('pictures/persistent/index.json', '{"appVer');
  await storePictures(files, ['wedding']);
  expect(listStoredKeys(files)).toEqual(['wedding']);
});
