import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import { LOCALES } from '../../text/formatDateTime';
import type { Speech } from '../speech';

import { configureAudioSession } from './audio';

export function createDeviceSpeech(): Speech {
  return {
    async speak(text, language) {
      // Without a matching voice the system would read the text in its default language.
      const voices = await getAvailableVoicesAsync();
      if (!voices.some((voice) => voice.language.startsWith(language))) return false;
      await Promise.all([configureAudioSession(), stop()]);
      // Android does not parse region tags, and iOS needs one.
      speak(text, { language: Platform.OS === 'ios' ? LOCALES[language] : language });
      return true;
    },
    stop: () => void stop(),
  };
}
