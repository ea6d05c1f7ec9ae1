import { isEmojiPresentation } from 'unicode-segmenter/emoji';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Variation selector 16 asks for the colour form of a symbol that is plain by default. */
const EMOJI_SELECTOR = '\uFE0F';
/** Every colour emoji has a code unit in this range. Other text skips the slow segmentation. */
const SYMBOL_PATTERN = /[\u231A-\uFFFF]/;

function isColorEmoji(grapheme: string): boolean {
  return Array.from(grapheme).some(
    (character) => character === EMOJI_SELECTOR || isEmojiPresentation(character.codePointAt(0)!),
  );
}

/** Puts a plain star in place of each colour emoji, which ignores the colour of its text. */
export function replaceColorEmoji(text: string): string {
  if (!SYMBOL_PATTERN.test(text)) return text;
  return Array.from(splitGraphemes(text), (grapheme) =>
    isColorEmoji(grapheme) ? '✦' : grapheme,
  ).join('');
}
