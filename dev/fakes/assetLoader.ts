import { Asset } from 'expo-asset';

import type { AssetLoader } from '../../src/services/assetLoader';

export function createFakeAssetLoader(): AssetLoader {
  return {
    async loadTextureSource(image) {
      const response = await fetch(Asset.fromModule(image).uri);
      // Like expo-gl's decoder, leave the stored values untouched.
      return createImageBitmap(await response.blob(), {
        premultiplyAlpha: 'none',
        colorSpaceConversion: 'none',
      });
    },
  };
}
