import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { PhotoLibrary } from '../photoLibrary';

const IS_WRITE_ONLY = true;

export function createDevicePhotoLibrary(): PhotoLibrary {
  return {
    async saveImage(uri) {
      const { granted } = await requestPermissionsAsync(IS_WRITE_ONLY);
      if (!granted) return 'denied';
      await Asset.create(uri);
      return 'saved';
    },
  };
}
