import { getStarColor } from '../../../rendering/skyColors';

/** The `#RRGGBB` colour that the sky view gives a star with this B-V. */
export function formatStarColor(colorIndex: number): string {
  const bytes = Array.from(getStarColor(colorIndex), (channel) =>
    Math.round(255 * channel)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${bytes.join('')}`;
}
