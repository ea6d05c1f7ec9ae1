import { clamp } from 'es-toolkit';
import sharp, { type Sharp } from 'sharp';

import { resolveOutputFile } from './sourcePackages';

export interface Raster {
  data: Buffer;
  width: number;
  height: number;
  channels: number;
}

export async function readRaster(image: Sharp): Promise<Raster> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, channels: info.channels };
}

/** The bilinear sample at (`u`, `v`), each from 0 to 1 from the top left, clamped to the edges. */
export function sampleRaster(raster: Raster, u: number, v: number): number[] {
  const { data, width, height, channels } = raster;
  const x = clamp(u * width - 0.5, 0, width - 1);
  const y = clamp(v * height - 0.5, 0, height - 1);
  const left = Math.min(Math.floor(x), width - 2);
  const top = Math.min(Math.floor(y), height - 2);
  return Array.from({ length: channels }, (_, channel) => {
    const sampleRow = (row: number) => {
      const index = (row * width + left) * channels + channel;
      return data[index]! * (left + 1 - x) + data[index + channels]! * (x - left);
    };
    return sampleRow(top) * (top + 1 - y) + sampleRow(top + 1) * (y - top);
  });
}

/** An RGB image whose pixel at (`u`, `v`) is `computeColor(u, v)`, with channels from 0 to 255. */
export function generateImage(
  width: number,
  height: number,
  computeColor: (u: number, v: number) => number[],
): Sharp {
  const pixels = new Uint8ClampedArray(width * height * 3);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const color = computeColor((column + 0.5) / width, (row + 0.5) / height);
      pixels.set(color.slice(0, 3), (row * width + column) * 3);
    }
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

/** The position of a tile in its image. `index` counts row by row. */
interface TilePosition {
  index: number;
  row: number;
  column: number;
}

/** Writes each square tile as `assets/<getName(position)>.jpg`. */
export async function writeTiles(
  image: Sharp,
  getName: (position: TilePosition) => string,
  tileSizePx: number,
  quality = 88,
): Promise<void> {
  const { data, info } = await image.clone().png().toBuffer({ resolveWithObject: true });
  const size = { width: tileSizePx, height: tileSizePx };
  let index = 0;
  for (let row = 0; row < info.height / tileSizePx; row++) {
    for (let column = 0; column < info.width / tileSizePx; column++, index++) {
      await sharp(data)
        .extract({ left: column * tileSizePx, top: row * tileSizePx, ...size })
        .jpeg({ quality, chromaSubsampling: '4:4:4' })
        .toFile(resolveOutputFile(`${getName({ index, row, column })}.jpg`));
    }
  }
}
