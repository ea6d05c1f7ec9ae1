import { GALLERY_IMAGES, TELESCOPES } from './galleryImages';
import { getSkyObject } from './objects';

test('the gallery has 8, 8, 3 and 1 images from its four telescopes', () => {
  const imageCounts = TELESCOPES.map(
    (telescope) => GALLERY_IMAGES.filter((image) => image.telescope === telescope).length,
  );
  expect(imageCounts).toEqual([8, 8, 3, 1]);
});

test('every gallery image refers to an object of the catalogue', () => {
  expect(GALLERY_IMAGES.filter(({ objectId }) => !getSkyObject(objectId))).toEqual([]);
});
