import { noop } from 'es-toolkit';

import { createNullGlContext } from '../../test/nullGlContext';
import { createScene, createSceneAt, PHONE_SIZE } from '../../test/skyScenes';
import { runToCompletion } from '../astronomy/slices';

import { MOON_TEXTURE } from './discs/surfaceTextures';
import { createSkyRenderer } from './skyRenderer';

function startSetup(glOverrides) {
  return createSkyRenderer({
    ...PHONE_SIZE,
    gl: createNullGlContext(glOverrides),
    loadTextureSource: async () => ({}),
    onNeedsRedraw: noop,
  });
}

function createRendererWithTextureSpy() {
  const textureSizes = [];
  const texStorage2D = (_target, _levelCount, _format, width, height) =>
    textureSizes.push({ width, height });
  return { renderer: runToCompletion(startSetup({ texStorage2D })), textureSizes };
}

const MOON_MAP_SIZE = { width: MOON_TEXTURE.width, height: MOON_TEXTURE.height };
const MOONLESS_TIME = '2027-01-07T22:00:00Z';

test('links at most one shader program in a step of its set-up', () => {
  const linkCounts = [0];
  const setup = startSetup({ linkProgram: () => linkCounts[linkCounts.length - 1]++ });
  while (!setup.next().done) linkCounts.push(0);
  expect(Math.max(...linkCounts)).toBe(1);
});

test('loads the map of the Moon for a still picture that shows it', async () => {
  const { renderer, textureSizes } = createRendererWithTextureSpy();
  await renderer.drawStill(createSceneAt('moon'), PHONE_SIZE);
  expect(textureSizes).toContainEqual(MOON_MAP_SIZE);
});

test('does not load the map of the Moon for a still picture without it', async () => {
  const { renderer, textureSizes } = createRendererWithTextureSpy();
  await renderer.drawStill(createScene({ time: MOONLESS_TIME }), PHONE_SIZE);
  expect(textureSizes).not.toContainEqual(MOON_MAP_SIZE);
});

test('loads the map of the Moon in the live view before the Moon comes into it', () => {
  const { renderer, textureSizes } = createRendererWithTextureSpy();
  renderer.drawFrame(createScene({ time: MOONLESS_TIME }), 0);
  expect(textureSizes).toContainEqual(MOON_MAP_SIZE);
});
