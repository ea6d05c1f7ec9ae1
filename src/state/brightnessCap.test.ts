import { createFakeBrightness } from '../../dev/fakes/brightness';

import { createBrightnessCap } from './brightnessCap';

test('lowers a bright screen to 0.3', async () => {
  const brightness = createFakeBrightness(0.8);
  await createBrightnessCap(brightness)(true);
  expect(await brightness.getLevel()).toBe(0.3);
});

test('leaves a dim screen as it is', async () => {
  const brightness = createFakeBrightness(0.1);
  await createBrightnessCap(brightness)(true);
  expect(await brightness.getLevel()).toBe(0.1);
});

test('restores the original level after rapid toggles', async () => {
  const brightness = createFakeBrightness(0.8);
  await Promise.all([true, false, true, false].map(createBrightnessCap(brightness)));
  expect(await brightness.getLevel()).toBe(0.8);
});

test('sets no level when the present one is unknown', async () => {
  const brightness = { getLevel: async () => null, setLevel: jest.fn() };
  await createBrightnessCap(brightness)(true);
  expect(brightness.setLevel).not.toHaveBeenCalled();
});
