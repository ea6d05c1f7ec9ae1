import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { Audio } from '../audio';

/** Players have no low-latency path, so overlapping effects take turns among several. */
const EFFECT_PLAYER_COUNT = 4;

/** Sounds are off until the user turns them on, so the silent switch need not mute them. */
export function configureAudioSession(): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
}

interface Player {
  play(): void;
  rewind(): void;
  release(): void;
}

/** `sessionReady` comes from `configureAudioSession`. */
function wrapPlayer(player: AudioPlayer, sessionReady: Promise<void>): Player {
  let isReleased = false;
  return {
    play() {
      // On iOS, `play` activates the session. Unconfigured, that would stop another app's music,
      // and during a call it can throw.
      sessionReady
        .then(() => {
          if (!isReleased) player.play();
        })
        .catch(console.warn);
    },
    rewind() {
      // Android resumes a finished player when it seeks, unless it is paused.
      player.pause();
      void player.seekTo(0);
    },
    release() {
      isReleased = true;
      player.pause();
      player.remove();
      player.release();
    },
  };
}

export function createDeviceAudio(): Audio {
  return {
    loadEffect(sound) {
      const sessionReady = configureAudioSession();
      const players = Array.from({ length: EFFECT_PLAYER_COUNT }, () =>
        // Otherwise iOS deactivates the audio session 100 ms after each effect.
        wrapPlayer(createAudioPlayer(sound, { keepAudioSessionActive: true }), sessionReady),
      );
      let playCount = 0;
      return {
        play() {
          players[playCount % EFFECT_PLAYER_COUNT]?.play();
          playCount += 1;
          // A finished player stays at its end; the next one is rewound ahead of its turn.
          players[playCount % EFFECT_PLAYER_COUNT]?.rewind();
        },
        release: () => players.forEach((player) => player.release()),
      };
    },
    startLoop(sound) {
      const audioPlayer = createAudioPlayer(sound);
      audioPlayer.loop = true;
      const player = wrapPlayer(audioPlayer, configureAudioSession());
      player.play();
      return player.release;
    },
  };
}
