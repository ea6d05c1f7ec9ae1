import { delay } from 'es-toolkit';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createDeviceAudio } from './audio';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const SOUND = 1;
let startCount;

/** Like Android's player: after its sound has ended, a seek restarts it unless it is paused. */
function createFakePlayer() {
  let isPaused = true;
  let hasEnded = false;
  function startIfReady() {
    if (isPaused || hasEnded) return;
    startCount += 1;
    hasEnded = true;
  }
  return {
    play() {
      isPaused = false;
      startIfReady();
    },
    pause() {
      isPaused = true;
    },
    async seekTo() {
      hasEnded = false;
      startIfReady();
    },
    remove: jest.fn(),
    release: jest.fn(),
  };
}

beforeEach(() => {
  startCount = 0;
  createAudioPlayer.mockImplementation(createFakePlayer);
  setAudioModeAsync.mockResolvedValue();
});

test('an effect sounds once for each play', async () => {
  const effect = createDeviceAudio().loadEffect(SOUND);
  for (let playCount = 0; playCount < 9; playCount++) {
    effect.play();
    await delay(0);
  }
  expect(startCount).toBe(9);
});

test('a loop starts only when the session is configured', async () => {
  createDeviceAudio().startLoop(SOUND);
  const startCountBefore = startCount;
  await delay(0);
  expect([startCountBefore, startCount]).toEqual([0, 1]);
});

test('a loop that is stopped at once never starts', async () => {
  createDeviceAudio().startLoop(SOUND)();
  await delay(0);
  expect(startCount).toBe(0);
});

test('a session that cannot be activated is logged, not thrown', async () => {
  const error = new Error('Session activation failed');
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  createAudioPlayer.mockReturnValue({
    ...createFakePlayer(),
    play() {
      throw error;
    },
  });
  createDeviceAudio().loadEffect(SOUND).play();
  await delay(0);
  expect(warn).toHaveBeenCalledWith(error);
});
