import type { Sharp } from 'sharp';

import { MILKY_WAY_TILE_SIZE } from '../../../src/rendering/layers/milkyWayLayout';
import { writeTiles } from '../rasterSampling';
import { resolveSourceFile } from '../sourcePackages';

export const PANORAMA_SOURCE_FILE = resolveSourceFile(
  'spacekit.js',
  'src/assets/skybox/eso_milkyway.jpg',
);

/** Writes `<filePrefix><row><column>.jpg` under `assets/` for each tile of `image`. */
export async function writePanoramaTiles(
  image: Sharp,
  filePrefix: string,
  quality: number,
): Promise<void> {
  await writeTiles(
    image,
    ({ row, column }) => `${filePrefix}${row}${column}`,
    MILKY_WAY_TILE_SIZE,
    quality,
  );
}
