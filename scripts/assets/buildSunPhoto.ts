import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';

import sharp from 'sharp';

import { smoothstep } from '../../src/rendering/smoothstep';

import { resolveOutputFile, resolveSourceFile } from './sourcePackages';

const SIZE_PX = 768;
const SOURCE_FILE =
  'usr/lib/python3/dist-packages/sunpy/data/test/2013_06_24__17_31_30_84__SDO_AIA_AIA_193.jp2';
/** The exponents of red, green and blue that give the 19.3 nm channel its customary bronze. */
const CHANNEL_EXPONENTS = [0.62, 1.15, 2.3];

/** Builds the archive photograph of the Sun. It needs ImageMagick, as sharp reads no JPEG 2000. */
async function buildSunPhoto(): Promise<void> {
  const grey = execFileSync('convert', [
    resolveSourceFile('python3-sunpy', SOURCE_FILE),
    ...['-resize', `${SIZE_PX}x${SIZE_PX}`, '-level', '5%,92%', '-depth', '8', 'gray:-'],
  ]);
  const pixels = Uint8Array.from(
    [...grey].flatMap((level) => {
      // The source clips the faint corona; fading the dark levels hides that edge.
      const fade = 0.25 + 0.75 * smoothstep(0, 110, level);
      return CHANNEL_EXPONENTS.map((exponent) => 255 * fade * (level / 255) ** exponent);
    }),
  );
  mkdirSync(resolveOutputFile('live'), { recursive: true });
  await sharp(pixels, { raw: { width: SIZE_PX, height: SIZE_PX, channels: 3 } })
    .jpeg({ quality: 82, mozjpeg: true })
    .toFile(resolveOutputFile('live/sun.jpg'));
}

void buildSunPhoto();
