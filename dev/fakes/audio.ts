import { Asset } from 'expo-asset';

import type { Audio, BundledSound } from '../../src/services/audio';

function startPlayback(sound: BundledSound, isLooping: boolean): HTMLAudioElement {
  const element = new window.Audio(Asset.fromModule(sound).uri);
  element.loop = isLooping;
  element.play().catch((error: Error) => console.debug(`Audio did not play: ${error.message}`));
  return element;
}

/** Plays through the browser, and logs each call for tests. */
export function createFakeAudio(): Audio {
  return {
    loadEffect: (sound) => ({
      play() {
        console.debug('Audio: effect');
        startPlayback(sound, false);
      },
      release: () => undefined,
    }),
    startLoop(sound) {
      console.debug('Audio: loop started');
      const element = startPlayback(sound, true);
      return () => {
        console.debug('Audio: loop stopped');
        element.pause();
      };
    },
  };
}
