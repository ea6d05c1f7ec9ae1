import { POSTER_LIMITS } from '../../api/sharingSchemas';
import { countCharacters } from '../../text/graphemes';

/** A story picture is designed on this canvas, and every length is multiplied by a `scale`. */
export const STORY_WIDTH = 360;
export const STORY_HEIGHT = 640;

export const STORY_PIXEL_SIZE = { width: POSTER_LIMITS.widthPx, height: POSTER_LIMITS.heightPx };

export interface StoryProps {
  /** Points per canvas unit. */
  scale: number;
  /** Called once every picture in the story is drawn. */
  onReady?: () => void;
  onError?: () => void;
}

const TITLE_SIZES = [
  { maxCharacters: 9, maxWordLength: 9, fontSize: 36 },
  { maxCharacters: 20, maxWordLength: 12, fontSize: 28 },
  { maxCharacters: 30, maxWordLength: 15, fontSize: 22 },
  { maxCharacters: 44, maxWordLength: 19, fontSize: 18 },
];
const SMALLEST_TITLE_SIZE = 15;

/** The largest size at which `title` takes at most three lines and breaks no word. */
export function selectTitleSize(title: string): number {
  const longestWordLength = Math.max(...title.split(/\s+/).map(countCharacters));
  const size = TITLE_SIZES.find(
    ({ maxCharacters, maxWordLength }) =>
      countCharacters(title) <= maxCharacters && longestWordLength <= maxWordLength,
  );
  return size?.fontSize ?? SMALLEST_TITLE_SIZE;
}

const LONG_FACT_LENGTH = 90;
const MAX_FACT_WIDTH = 300;
/** The mean advance of Playfair Display Italic, as a share of the font size. */
const CHARACTER_WIDTH = 0.44;
/** Room for a line to end at the end of a word. */
const SPARE_CHARACTER_COUNT = 8;

/** A column that gives the lines of `fact` similar lengths, so that no word is left alone. */
export function layOutFact(fact: string): { fontSize: number; width: number } {
  const fontSize = fact.length > LONG_FACT_LENGTH ? 13 : 15;
  const characterWidth = CHARACTER_WIDTH * fontSize;
  const lineCount = Math.ceil((fact.length * characterWidth) / MAX_FACT_WIDTH);
  const width = (fact.length / lineCount + SPARE_CHARACTER_COUNT) * characterWidth;
  return { fontSize, width: Math.min(width, MAX_FACT_WIDTH) };
}
