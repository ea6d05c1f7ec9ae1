import { createNullGlContext } from '../../../test/nullGlContext';

import { createTextureLoader, RETRY_DELAY_MS } from './textureLoader';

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
  const gl = createNullGlContext({ texSubImage2D: (...args) => uploadedSources.push(args.at(-1)) });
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

test('leaves a deferred texture out of a still picture', async () => {
  const { loader, uploadedSources } = setUpLoader();
  loader.deferTexture(TWO_TILES);
  await loader.uploadAllTiles();
  expect(uploadedSources).toEqual([]);
});

test('uploads a texture that is needed before one that is only prefetched', async () => {
  const { loader, uploadedSources } = setUpLoader();
  loader.deferTexture(TWO_TILES);
  loader.deferTexture({ width: 1, height: 1, tiles: [{ image: 3, x: 0, y: 0 }] }).load();
  loader.loadDeferredTextures();
  await loader.uploadAllTiles();
  expect(uploadedSources).toEqual(['pixels of 3', 'pixels of 1', 'pixels of 2']);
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

describe('after a tile fails to load', () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'setTimeout'] }));
  afterEach(() => jest.useRealTimers());

  async function failFirstTile() {
    const loadTextureSource = jest
      .fn(async (image) => `pixels of ${image}`)
      .mockRejectedValueOnce(new Error('unreadable'));
    const { loader, uploadedSources } = setUpLoader(loadTextureSource);
    const texture = loader.loadTexture(TWO_TILES);
    await flushPromises();
    return { loader, uploadedSources, texture, loadTextureSource };
  }

  test('the other tiles are still uploaded', async () => {
    const { loader, uploadedSources } = await failFirstTile();
    loader.uploadNextTile();
    expect(uploadedSources).toEqual(['pixels of 2']);
  });

  test('a frame within the retry delay does not fetch it again', async () => {
    const { loader, loadTextureSource } = await failFirstTile();
    jest.advanceTimersByTime(RETRY_DELAY_MS - 1);
    loader.uploadNextTile();
    expect(loadTextureSource).toHaveBeenCalledTimes(2);
  });

  test('frames after the retry delay complete the texture', async () => {
    const { loader, texture } = await failFirstTile();
    jest.advanceTimersByTime(RETRY_DELAY_MS);
    loader.uploadNextTile();
    await flushPromises();
    loader.uploadNextTile();
    expect(texture.isLoaded).toBe(true);
  });

  test('a still picture completes the texture at once', async () => {
    const { loader, texture } = await failFirstTile();
    await loader.uploadAllTiles();
    expect(texture.isLoaded).toBe(true);
  });
});
