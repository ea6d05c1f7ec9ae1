import { getSkyObject } from '../../catalog/objects';

import { OBJECT_PHOTOS } from './objectPhotos';

test('has photographs only of catalogue objects', () => {
  expect(Object.keys(OBJECT_PHOTOS).filter((id) => !getSkyObject(id))).toEqual([]);
});
