// Writes the tiles of the 360° photograph, which keeps its stars, and the picture of its card.
import { clamp } from 'es-toolkit';
import sharp from 'sharp';

import { smoothstep } from '../../src/rendering/smoothstep';

import {
  createImage,
  createLumaImage,
  decodeRgb,
  encodeRgb,
  type FloatImage,
  getPixel,
  mapRgb,
  mix,
} from './sky/floatImage';
import { PANORAMA_SOURCE_FILE, writePanoramaTiles } from './sky/panorama';
import { PHOTOGRAPHED_PLANETS } from './sky/starRemoval';
import { resolveOutputFile } from './sourcePackages';

/** The source copy is darker than the published photograph. */
const GAMMA = 1.25;
const GAIN = 1.9;
const SATURATION = 1.35;
const CARD_REGION = { left: 1760, top: 720, width: 620, height: 620 };

/** Covers each planet, which has long since moved, with the field of faint stars beside it. */
function removePlanets(image: FloatImage): FloatImage {
  return createImage(image, (index, x, y) =>
    PHOTOGRAPHED_PLANETS.reduce((value, planet) => {
      const radius = Math.hypot((x - planet.x) / planet.radiusX, (y - planet.y) / planet.radiusY);
      if (radius >= 1) return value;
      return mix(value, getPixel(image, x + 2 * planet.radiusX, y), smoothstep(1, 0.75, radius));
    }, image.values[index]!),
  );
}

async function buildGalaxy(): Promise<void> {
  const source = await decodeRgb(sharp(PANORAMA_SOURCE_FILE));
  const channels = mapRgb((channel) => removePlanets(source[channel]));
  const luma = createLumaImage(channels);
  const photograph = encodeRgb(
    mapRgb((channel) =>
      createImage(luma, (index) => {
        const value = mix(luma.values[index]!, channels[channel].values[index]!, SATURATION);
        return 1 - (1 - clamp(value, 0, 1) ** (1 / GAMMA)) ** GAIN;
      }),
    ),
  );
  await writePanoramaTiles(photograph, 'journeys/galaxy', 88);

  const tilted = await photograph.extract(CARD_REGION).resize(1100).png().toBuffer();
  const { data, info } = await sharp(tilted)
    .rotate(-35)
    .png()
    .toBuffer({ resolveWithObject: true });
  const side = 780;
  const margin = Math.round((info.width - side) / 2);
  await sharp(data)
    .extract({ left: margin, top: margin, width: side, height: side })
    .jpeg({ quality: 84, mozjpeg: true })
    .toFile(resolveOutputFile('journeys/galaxyCard.jpg'));
}

void buildGalaxy();
