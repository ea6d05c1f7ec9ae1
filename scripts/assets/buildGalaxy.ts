// Writes the tiles of the 360° photograph, which keeps its stars, and the picture of its card.
import sharp from 'sharp';

import { smoothstep } from '../../src/rendering/smoothstep';

import {
  createImage,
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
const GAMMA = 1.4;
const RIM_SAMPLE_COUNT = 360;
const CARD_REGION = { left: 1760, top: 720, width: 620, height: 620 };

/** Fills each planet with the median of its rim, since it is no longer where it was photographed. */
function removePlanets(image: FloatImage): FloatImage {
  const patches = PHOTOGRAPHED_PLANETS.map((planet) => {
    const rim = Float32Array.from({ length: RIM_SAMPLE_COUNT }, (_, index) => {
      const angleRad = (2 * Math.PI * index) / RIM_SAMPLE_COUNT;
      const x = Math.round(planet.x + planet.radiusX * Math.cos(angleRad));
      return getPixel(image, x, Math.round(planet.y + planet.radiusY * Math.sin(angleRad)));
    });
    return { ...planet, fill: rim.sort()[RIM_SAMPLE_COUNT / 2]! };
  });
  return createImage(image, (index, x, y) =>
    patches.reduce((value, patch) => {
      const radius = Math.hypot((x - patch.x) / patch.radiusX, (y - patch.y) / patch.radiusY);
      return mix(value, patch.fill, smoothstep(1, 0.6, radius));
    }, image.values[index]!),
  );
}

async function buildGalaxy(): Promise<void> {
  const source = await decodeRgb(sharp(PANORAMA_SOURCE_FILE));
  const photograph = encodeRgb(
    mapRgb((channel) => {
      const image = removePlanets(source[channel]);
      return createImage(image, (index) => image.values[index]! ** (1 / GAMMA));
    }),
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
