import { CELL_SIZE_PX } from './shaders';

export interface DetectedStar {
  x: number;
  y: number;
  /** Levels above its surroundings. */
  contrast: number;
}

const MAX_STAR_COUNT = 48;

// Most cells hold no star, so their median contrast measures the noise.
const NOISE_FACTOR = 4;
const MIN_CONTRAST = 6;

function findMedianContrast(cells: Uint8Array): number {
  const histogram = new Uint32Array(256);
  for (let offset = 0; offset < cells.length; offset += 4) histogram[cells[offset + 2]!]! += 1;
  let remainingCount = cells.length / 8;
  return histogram.findIndex((count) => (remainingCount -= count) <= 0);
}

/** The stars in the RGBA output of `CENTROID_SHADER`, brightest first. */
export function extractStars(cells: Uint8Array, columnCount: number): DetectedStar[] {
  const threshold = Math.max(MIN_CONTRAST, NOISE_FACTOR * findMedianContrast(cells));
  const stars: DetectedStar[] = [];
  for (let offset = 0; offset < cells.length; offset += 4) {
    const contrast = cells[offset + 2]!;
    if (contrast < threshold || cells[offset + 3] === 0) continue;
    const cellIndex = offset / 4;
    stars.push({
      x: ((cellIndex % columnCount) + cells[offset]! / 255) * CELL_SIZE_PX,
      y: (Math.floor(cellIndex / columnCount) + cells[offset + 1]! / 255) * CELL_SIZE_PX,
      contrast,
    });
  }
  return stars.sort((first, second) => second.contrast - first.contrast).slice(0, MAX_STAR_COUNT);
}
