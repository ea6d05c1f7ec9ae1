import { Asset } from 'expo-asset';

import { createDeviceAssetLoader } from './assetLoader';

function bundleAssetAt(localUri: string) {
  const asset = new Asset({ name: 'tile', type: 'jpg', hash: 'abc', uri: localUri });
  Object.assign(asset, { localUri, downloaded: true });
  jest.spyOn(Asset, 'fromModule').mockReturnValue(asset);
  jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function (this: Asset) {
    if (!this.downloaded) this.localUri = `file:///cache/${this.hash}.${this.type}`;
    return this;
  });
}

test('copies an Android drawable resource to a file that expo-gl can decode', async () => {
  bundleAssetAt('assets_sky_tile');
  const source = await createDeviceAssetLoader().loadTextureSource(1);
  expect(source).toMatchObject({ localUri: 'file:///cache/abc.jpg' });
});

test('uses a bundled file where it is', async () => {
  bundleAssetAt('file:///bundle/tile.jpg');
  const source = await createDeviceAssetLoader().loadTextureSource(1);
  expect(source).toMatchObject({ localUri: 'file:///bundle/tile.jpg' });
});
