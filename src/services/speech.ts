import type { Language } from '../text/language';

export interface Speech {
  /** Interrupts any earlier text. Resolves to false if the phone has no voice for `language`. */
  speak(text: string, language: Language): Promise<boolean>;
  stop(): void;
}
