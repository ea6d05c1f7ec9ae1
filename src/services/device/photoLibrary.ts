import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import type { PhotoLibrary } from '../photoLibrary';

const IS_WRITE_ONLY = true;

async function requestSaveAccess(): Promise<boolean> {
  // Saving needs no permission from API 30, yet the library would prompt on API 30 to 32.
  if (Platform.OS === 'android' && Platform.Version >= 30) return true;
  return (await requestPermissionsAsync(IS_WRITE_ONLY)).granted;
}

export function createDevicePhotoLibrary(): PhotoLibrary {
  return {
    async saveImage(uri) {
      if (!(await requestSaveAccess())) return 'denied';
      await Asset.create(uri);
      return 'saved';
    },
  };
}
