import { Asset } from 'expo-asset';

import type { AssetLoader } from '../assetLoader';

export function createDeviceAssetLoader(): AssetLoader {
  return {
    async loadTextureSource(image) {
      const asset = await Asset.fromModule(image).downloadAsync();
      const { name, type, hash, uri, width, height } = asset;
      // In an Android release build `localUri` is a drawable's name, which expo-gl silently loads
      // as an empty texture. Downloading a fresh Asset copies the resource to a cache file.
      const { localUri } = asset.localUri?.startsWith('file://')
        ? asset
        : await new Asset({ name, type, hash, uri }).downloadAsync();
      // expo-gl decodes `{ localUri }`, which the DOM typings do not know.
      return { localUri, width, height } as unknown as TexImageSource;
    },
  };
}
