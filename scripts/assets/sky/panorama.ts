import type { Sharp } from 'sharp';

import {
  MILKY_WAY_HEIGHT,
  MILKY_WAY_TILE_SIZE,
  MILKY_WAY_WIDTH,
} from '../../../src/rendering/layers/milkyWayLayout';
import { resolveOutputFile, resolveSourceFile } from '../sourcePackages';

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
  const size = MILKY_WAY_TILE_SIZE;
  for (let row = 0; row < MILKY_WAY_HEIGHT / size; row++) {
    for (let column = 0; column < MILKY_WAY_WIDTH / size; column++) {
      await image
        .clone()
        .extract({ left: column * size, top: row * size, width: size, height: size })
        .jpeg({ quality, chromaSubsampling: '4:4:4' })
        .toFile(resolveOutputFile(`${filePrefix}${row}${column}.jpg`));
    }
  }
}
