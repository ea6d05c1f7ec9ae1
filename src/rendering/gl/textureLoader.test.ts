import { createTextureLoader } from './textureLoader';

const TWO_TILES = {
  width: 2,
  height: 1,
  tiles: [
    { image: 1, x: 0, y: 0 },
    { image: 2, x: 1, y: 0 },
  ],
};

function setUpLoader(loadTextureSource = async (image) => `pixels of ${image}`) {
  const uploadedSources = [];
  const methods = { texSubImage2D: (...args) => uploadedSources.push(args.at(-1)) };
  const gl = new Proxy(methods, { get: (_, name) => methods[name] ?? (() => ({})) });
  const onTileFetched = jest.fn();
  return {
    loader: createTextureLoader(gl, loadTextureSource, onTileFetched),
    uploadedSources,
    onTileFetched,
  };
}

const flushPromises = () => new Promise(setImmediate);

test('uploads one tile per call', async () => {
  const { loader, uploadedSources } = setUpLoader();
  loader.loadTexture(TWO_TILES);
  await flushPromises();
  loader.uploadNextTile();
  expect(uploadedSources).toEqual(['pixels of 1']);
});

test('reports a texture as loaded only after its last tile', async () => {
  const { loader } = setUpLoader();
  const texture = loader.loadTexture(TWO_TILES);
  await flushPromises();
  loader.uploadNextTile();
  expect(texture.isLoaded).toBe(false);
  loader.uploadNextTile();
  expect(texture.isLoaded).toBe(true);
});

test('asks for no frame for a tile that arrives after disposal', async () => {
  const { loader, onTileFetched } = setUpLoader();
  loader.loadTexture(TWO_TILES);
  loader.dispose();
  await flushPromises();
  expect(onTileFetched).not.toHaveBeenCalled();
});

test('fails a still picture whose tile cannot be read', async () => {
  const { loader } = setUpLoader(() => Promise.reject(new Error('unreadable')));
  loader.loadTexture(TWO_TILES);
  await expect(loader.uploadAllTiles()).rejects.toThrow('unreadable');
});
