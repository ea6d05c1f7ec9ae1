import { countGraphemes } from 'unicode-segmenter/grapheme';

/** The length that input limits apply to: user-perceived characters, after trimming. */
export function countCharacters(text: string): number {
  return countGraphemes(text.trim());
}
