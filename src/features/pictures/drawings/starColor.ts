import { clamp } from 'es-toolkit';

import { COLOR_INDEX_STEP, LOWEST_COLOR_INDEX, STAR_COLORS } from '../../../rendering/skyColors';

/** The `#RRGGBB` colour that the sky view gives a star with this B-V. */
export function getStarColor(colorIndex: number): string {
  const position = Math.round((colorIndex - LOWEST_COLOR_INDEX) / COLOR_INDEX_STEP);
  const offset = 3 * clamp(position, 0, STAR_COLORS.length / 3 - 1);
  const bytes = Array.from(STAR_COLORS.subarray(offset, offset + 3), (channel) =>
    Math.round(255 * channel)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${bytes.join('')}`;
}
