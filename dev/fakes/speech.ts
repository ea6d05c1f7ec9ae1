import type { Speech } from '../../src/services/speech';

/** Speaks through the browser where it has a voice, and logs the text for tests. */
export function createFakeSpeech(): Speech {
  return {
    async speak(text, language) {
      console.debug(`Speech: ${text}`);
      speechSynthesis.cancel();
      speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { lang: language }));
      return true;
    },
    stop: () => speechSynthesis.cancel(),
  };
}
