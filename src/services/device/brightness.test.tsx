import { BrightnessMode, getSystemBrightnessModeAsync } from 'expo-brightness';

import { createDeviceBrightness } from './brightness';

jest.mock('expo-brightness', () => ({
  BrightnessMode: { UNKNOWN: 0, AUTOMATIC: 1, MANUAL: 2 },
  getBrightnessAsync: async () => 0.5,
  getSystemBrightnessModeAsync: jest.fn(),
}));

test.each([
  ['MANUAL', 0.5],
  ['UNKNOWN', 0.5],
  ['AUTOMATIC', null],
])('in the mode %s, reports the level %p', async (mode, expectedLevel) => {
  getSystemBrightnessModeAsync.mockResolvedValue(BrightnessMode[mode]);
  expect(await createDeviceBrightness().getLevel()).toBe(expectedLevel);
});
