import tile00 from '../../../assets/sky/milkyWay00.jpg';
import tile01 from '../../../assets/sky/milkyWay01.jpg';
import tile02 from '../../../assets/sky/milkyWay02.jpg';
import tile03 from '../../../assets/sky/milkyWay03.jpg';
import tile10 from '../../../assets/sky/milkyWay10.jpg';
import tile11 from '../../../assets/sky/milkyWay11.jpg';
import tile12 from '../../../assets/sky/milkyWay12.jpg';
import tile13 from '../../../assets/sky/milkyWay13.jpg';
import type { TextureDescription } from '../gl/textureLoader';
import type { BundledImage } from '../graphicsContext';

import { MILKY_WAY_HEIGHT, MILKY_WAY_TILE_SIZE, MILKY_WAY_WIDTH } from './milkyWayLayout';

/** It has no mipmaps, which would show a line where the longitude wraps. */
export function describePanoramaTexture(tileRows: readonly BundledImage[][]): TextureDescription {
  return {
    width: MILKY_WAY_WIDTH,
    height: MILKY_WAY_HEIGHT,
    wrapsHorizontally: true,
    tiles: tileRows.flatMap((images, row) =>
      images.map((image, column) => ({
        image,
        x: column * MILKY_WAY_TILE_SIZE,
        y: row * MILKY_WAY_TILE_SIZE,
      })),
    ),
  };
}

export const MILKY_WAY_TEXTURE = describePanoramaTexture([
  [tile00, tile01, tile02, tile03],
  [tile10, tile11, tile12, tile13],
]);
