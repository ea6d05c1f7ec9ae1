import moonTile0 from '../../../assets/discs/moon-0.jpg';
import moonTile1 from '../../../assets/discs/moon-1.jpg';
import moonTile2 from '../../../assets/discs/moon-2.jpg';
import moonTile3 from '../../../assets/discs/moon-3.jpg';
import planetTile0 from '../../../assets/discs/planets-0.jpg';
import planetTile1 from '../../../assets/discs/planets-1.jpg';
import type { TextureDescription } from '../gl/textureLoader';

import { MOON_MAP, PLANET_ATLAS } from './surfaceMapLayout';

export const MOON_TEXTURE: TextureDescription = {
  width: MOON_MAP.sizePx,
  height: MOON_MAP.sizePx,
  hasMipmaps: true,
  tiles: [
    { image: moonTile0, x: 0, y: 0 },
    { image: moonTile1, x: MOON_MAP.tileSizePx, y: 0 },
    { image: moonTile2, x: 0, y: MOON_MAP.tileSizePx },
    { image: moonTile3, x: MOON_MAP.tileSizePx, y: MOON_MAP.tileSizePx },
  ],
};

export const PLANET_TEXTURE: TextureDescription = {
  width: PLANET_ATLAS.widthPx,
  height: PLANET_ATLAS.heightPx,
  hasMipmaps: true,
  wrapsHorizontally: true,
  tiles: [
    { image: planetTile0, x: 0, y: 0 },
    { image: planetTile1, x: 0, y: PLANET_ATLAS.tileSizePx },
  ],
};
