// Writes the clear-sky photograph as a map of azimuth from the Sun (0° to 180°, left to right) by
// altitude (0° to 90°, top to bottom). ImageMagick decodes the EXR source.
import { execFileSync } from 'node:child_process';

import sharp from 'sharp';

import { smoothstep } from '../../src/rendering/smoothstep';

import {
  applyGaussianBlur,
  createImage,
  createLumaImage,
  decodeRgb,
  encodeRgb,
  type FloatImage,
  getPixel,
  mapRgb,
  mix,
} from './sky/floatImage';
import { resolveOutputFile, resolveSourceFile } from './sourcePackages';

const OUTPUT_SIZE = { width: 64, height: 128 };
/** The photograph's own Sun is opposite this fraction of its width. */
const ANTISOLAR_U = 0.099;
/** Trees and pylons fill the photograph below this altitude. */
const LOWEST_ALTITUDE_DEG = 8;
const SATURATION = 1.4;
const TINT = [0.8, 0.93, 1.02] as const;
/** The photograph was taken at sunrise, when the zenith is greyer than by day. */
const ZENITH_COLOR = [0.12, 0.33, 0.7] as const;
const HAZE_COLOR = [0.8, 0.87, 0.93] as const;

/** The half of the sky that is opposite the photograph's Sun, with treetops replaced by sky. */
function extractClearSky(photograph: FloatImage): FloatImage {
  const size = {
    width: photograph.width / 2,
    height: Math.round((photograph.height * (90 - LOWEST_ALTITUDE_DEG)) / 180),
  };
  const firstColumn = Math.round(photograph.width * (ANTISOLAR_U - 0.25));
  const half = createImage(size, (_, x, y) => getPixel(photograph, firstColumn + x, y));
  const rowLevels = Array.from({ length: size.height }, (_, y) => {
    const sortedRow = half.values.slice(y * size.width, (y + 1) * size.width).sort();
    return sortedRow[Math.floor(size.width * 0.7)]!;
  });
  const repaired = createImage(size, (index, _, y) =>
    half.values[index]! < 0.8 * rowLevels[y]! ? rowLevels[y]! : half.values[index]!,
  );
  return applyGaussianBlur(repaired, 8);
}

async function buildDaySky(): Promise<void> {
  const sourceFile = resolveSourceFile(
    'blender-data',
    'usr/share/blender/datafiles/studiolights/world/sunrise.exr',
  );
  const png = execFileSync('convert', [sourceFile, '-colorspace', 'sRGB', '-depth', '8', 'png:-'], {
    maxBuffer: Infinity,
  });
  const photograph = await decodeRgb(sharp(png));
  const resampled = mapRgb((channel) => {
    const sky = extractClearSky(photograph[channel]);
    return createImage(OUTPUT_SIZE, (_, x, y) =>
      getPixel(
        sky,
        Math.round(mix(0.08, 0.5, x / (OUTPUT_SIZE.width - 1)) * sky.width),
        Math.round((1 - y / (OUTPUT_SIZE.height - 1)) * (sky.height - 1)),
      ),
    );
  });
  const luma = createLumaImage(resampled);
  const graded = mapRgb((channel) =>
    createImage(OUTPUT_SIZE, (index, _, y) => {
      const altitudeDeg = (90 * y) / (OUTPUT_SIZE.height - 1);
      const saturated = mix(luma.values[index]!, resampled[channel].values[index]!, SATURATION);
      const tinted = saturated * TINT[channel] * (1 - 0.22 * smoothstep(15, 80, altitudeDeg));
      const color = mix(tinted, ZENITH_COLOR[channel], 0.75 * smoothstep(25, 70, altitudeDeg));
      return mix(color, HAZE_COLOR[channel], 0.8 * Math.exp(-altitudeDeg / 6.5));
    }),
  );
  await encodeRgb(graded).png().toFile(resolveOutputFile('sky/daySky.png'));
}

void buildDaySky();
