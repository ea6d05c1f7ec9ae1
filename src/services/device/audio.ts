import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { Audio } from '../audio';

/** Players have no low-latency path, so overlapping effects take turns among several. */
const EFFECT_PLAYER_COUNT = 4;

/** Sounds are off until the user turns them on, so the silent switch need not mute them. */
export function configureAudioSession(): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
}

function releasePlayer(player: AudioPlayer): void {
  player.pause();
  player.remove();
  player.release();
}

export function createDeviceAudio(): Audio {
  return {
    loadEffect(sound) {
      void configureAudioSession();
      const players = Array.from({ length: EFFECT_PLAYER_COUNT }, () =>
        // Otherwise iOS deactivates the audio session 100 ms after each effect.
        createAudioPlayer(sound, { keepAudioSessionActive: true }),
      );
      let playCount = 0;
      return {
        play() {
          players[playCount % EFFECT_PLAYER_COUNT]?.play();
          playCount += 1;
          // A finished player stays at its end; the next one is rewound ahead of its turn.
          void players[playCount % EFFECT_PLAYER_COUNT]?.seekTo(0);
        },
        release: () => players.forEach(releasePlayer),
      };
    },
    startLoop(sound) {
      void configureAudioSession();
      const player = createAudioPlayer(sound);
      player.loop = true;
      player.play();
      return () => releasePlayer(player);
    },
  };
}
