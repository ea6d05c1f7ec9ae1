import { Platform } from 'react-native';

import { createDevicePhotoLibrary } from './photoLibrary';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: async () => ({ granted: false }),
}));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', 29, 'denied'],
  ['android', 30, 'saved'],
  ['ios', '18.0', 'denied'],
])('without the permission on %s %s, an image is %s', async (system, version, expectedOutcome) => {
  jest.replaceProperty(Platform, 'OS', system);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  expect(await createDevicePhotoLibrary().saveImage('file:///poster.jpg')).toBe(expectedOutcome);
});
