import { getAvailableVoicesAsync, speak } from 'expo-speech';

import { createDeviceSpeech } from './speech';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

beforeEach(() => {
  speak.mockClear();
  getAvailableVoicesAsync.mockResolvedValue([{ language: 'tr-TR' }]);
});

test('speaks only the later of two overlapping texts', async () => {
  const speech = createDeviceSpeech();
  await Promise.all([speech.speak('Mars', 'tr'), speech.speak('Ay', 'tr')]);
  expect(speak.mock.calls).toEqual([['Ay', { language: 'tr-TR' }]]);
});

test('stays silent if it is stopped while the voices load', async () => {
  const speech = createDeviceSpeech();
  const result = speech.speak('Ay', 'tr');
  speech.stop();
  await result;
  expect(speak).not.toHaveBeenCalled();
});

test('reports no voice when the voices cannot be listed', async () => {
  getAvailableVoicesAsync.mockRejectedValue(new Error('Unable to get voices'));
  expect(await createDeviceSpeech().speak('Ay', 'tr')).toBe(false);
});
