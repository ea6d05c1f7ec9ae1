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
