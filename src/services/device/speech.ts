import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import { LOCALES } from '../../text/formatDateTime';
import type { Speech } from '../speech';

import { configureAudioSession } from './audio';

export function createDeviceSpeech(): Speech {
  /** Android takes about a second to list its voices, and `stop` can be called meanwhile. */
  let latestCallId = 0;

  return {
    async speak(text, language) {
      const callId = ++latestCallId;
      // Android rejects when its engine has been shut down.
      const voices = await getAvailableVoicesAsync().catch(() => []);
      // Without a matching voice the system would read the text in its default language.
      if (!voices.some((voice) => voice.language.startsWith(language))) return false;
      await Promise.all([configureAudioSession(), stop()]);
      if (callId !== latestCallId) return true;
      // Android does not parse region tags, and iOS needs one.
      speak(text, { language: Platform.OS === 'ios' ? LOCALES[language] : language });
      return true;
    },
    stop() {
      latestCallId += 1;
      void stop();
    },
  };
}
