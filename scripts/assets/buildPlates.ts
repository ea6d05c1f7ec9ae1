// Builds assets/plates: the atlas of deep-sky photographs for the sky, and square ones for cards.
import { mkdir, readFile, writeFile } from 'node:fs/promises';

import { vec3 } from 'gl-matrix';
import sharp from 'sharp';

import { writeJ2000Vector } from '../../src/astronomy/frames';
import { smoothstep } from '../../src/rendering/smoothstep';

import { PHOTO_SOURCES, PLATE_SOURCES, type PlateSource } from './plateSources';
import { generateImage, readRaster, sampleRaster, writeTiles } from './rasterSampling';
import { resolveOutputFile, resolveSourceFile } from './sourcePackages';

const ATLAS_SIZE_PX = 2048;
const TILE_SIZE_PX = 1024;
const LARGE_CELL_PX = 512;
const PHOTO_SIZE_PX = 512;
/** Subtracted from every channel, so that a plate's own sky background adds nothing. */
const BLACK_LEVEL = 12;

const resolvePlateFile = (name: string) =>
  resolveSourceFile('stellarium-data', `usr/share/stellarium/nebulae/default/${name}`);

/** J2000 unit vectors of a tile's bottom-left, bottom-right, top-right and top-left corners. */
function parseCorners(textureIndex: string, tile: string): vec3[] {
  // The index is not strict JSON, so its numbers are read as text.
  const entry = new RegExp(`"${tile}\\.png"[^\\]]*?"worldCoords"([^"]*)"`).exec(textureIndex);
  const anglesDeg = entry?.[1]?.match(/-?\d*\.?\d+/g)?.map(Number);
  if (anglesDeg?.length !== 8)
    throw new Error(`textures.json has no four corners for tile ${tile}.`);
  return [0, 2, 4, 6].map((offset) => {
    const [rightAscensionDeg = 0, declinationDeg = 0] = anglesDeg.slice(offset);
    return writeJ2000Vector(vec3.create(), { rightAscensionDeg, declinationDeg });
  });
}

/** The top-left, top-right, bottom-left and bottom-right corners of the cropped mosaic. */
function computePlateCorners(
  textureIndex: string,
  { tiles, crop = [0, 0, 1] }: PlateSource,
): number[][] {
  const columnCount = Math.sqrt(tiles.length);
  const topLeft = parseCorners(textureIndex, tiles[0]!)[3]!;
  const topRight = parseCorners(textureIndex, tiles[columnCount - 1]!)[2]!;
  const bottomLeft = parseCorners(textureIndex, tiles[tiles.length - columnCount]!)[0]!;
  const bottomRight = parseCorners(textureIndex, tiles[tiles.length - 1]!)[1]!;
  const interpolate = (u: number, v: number) => {
    const top = vec3.lerp(vec3.create(), topLeft, topRight, u);
    const bottom = vec3.lerp(vec3.create(), bottomLeft, bottomRight, u);
    const corner = vec3.normalize(top, vec3.lerp(top, top, bottom, v));
    return Array.from(corner, (component) => Number(component.toFixed(6)));
  };
  const [left, top, side] = crop;
  return [top, top + side].flatMap((v) => [left, left + side].map((u) => interpolate(u, v)));
}

async function assemblePlate({ tiles, crop = [0, 0, 1] }: PlateSource): Promise<Buffer> {
  const files = tiles.map((tile) => resolvePlateFile(`${tile}.png`));
  const flattened = await Promise.all(files.map((file) => sharp(file).flatten().toBuffer()));
  const across = Math.sqrt(tiles.length);
  const { data, info } = await (
    across > 1 ? sharp(flattened, { join: { across } }) : sharp(flattened[0])
  )
    .png()
    .toBuffer({ resolveWithObject: true });
  const [left = 0, top = 0, side = 0] = crop.map((fraction) => Math.round(fraction * info.width));
  return sharp(data).extract({ left, top, width: side, height: side }).toBuffer();
}

/** Fades the plate to black inside a rounded square, so that no edge shows in the sky. */
async function fadePlate(plate: Buffer, { sizePx, gain }: PlateSource): Promise<Buffer> {
  const raster = await readRaster(sharp(plate).resize(sizePx, sizePx));
  return generateImage(sizePx, sizePx, (u, v) => {
    const radius = Math.cbrt(Math.abs(2 * u - 1) ** 3 + Math.abs(2 * v - 1) ** 3);
    const weight = gain * smoothstep(0.98, 0.62, radius);
    return sampleRaster(raster, u, v).map((channel) => (channel - BLACK_LEVEL) * weight);
  })
    .png()
    .toBuffer();
}

/** The top left of a cell that starts after `usedCellCount` large cells; small ones go four to each. */
function locateCell(usedCellCount: number): { left: number; top: number } {
  const cellsPerRow = ATLAS_SIZE_PX / LARGE_CELL_PX;
  const cellIndex = Math.floor(usedCellCount);
  const quadrant = (usedCellCount - cellIndex) * 4;
  return {
    left: ((cellIndex % cellsPerRow) + (quadrant % 2) / 2) * LARGE_CELL_PX,
    top: (Math.floor(cellIndex / cellsPerRow) + Math.floor(quadrant / 2) / 2) * LARGE_CELL_PX,
  };
}

async function buildAtlas(): Promise<void> {
  const textureIndex = await readFile(resolvePlateFile('textures.json'), 'utf8');
  const overlays = [];
  const plates = [];
  let usedCellCount = 0;
  for (const [name, source] of Object.entries<PlateSource>(PLATE_SOURCES)) {
    const cell = locateCell(usedCellCount);
    usedCellCount += (source.sizePx / LARGE_CELL_PX) ** 2;
    overlays.push({ input: await fadePlate(await assemblePlate(source), source), ...cell });
    plates.push({
      name,
      cell: { ...cell, sizePx: source.sizePx },
      corners: computePlateCorners(textureIndex, source),
    });
  }
  const atlas = sharp({
    create: { width: ATLAS_SIZE_PX, height: ATLAS_SIZE_PX, channels: 3, background: 'black' },
  }).composite(overlays);
  await writeTiles(atlas, ({ index }) => `plates/atlas-${index}`, TILE_SIZE_PX);
  await writeFile(
    resolveOutputFile('plates/atlas.json'),
    JSON.stringify({ sizePx: ATLAS_SIZE_PX, tileSizePx: TILE_SIZE_PX, plates }),
  );
}

async function buildPhotos(): Promise<void> {
  for (const [name, { source, region }] of Object.entries(PHOTO_SOURCES)) {
    const image = sharp(
      typeof source === 'string' ? await assemblePlate(PLATE_SOURCES[source]) : source.file,
    );
    await (region ? image.extract(region) : image)
      .resize(PHOTO_SIZE_PX, PHOTO_SIZE_PX)
      .jpeg({ quality: 84, mozjpeg: true })
      .toFile(resolveOutputFile(`plates/photos/${name}.jpg`));
  }
}

async function buildPlates(): Promise<void> {
  await mkdir(resolveOutputFile('plates/photos'), { recursive: true });
  await buildAtlas();
  await buildPhotos();
}

void buildPlates();
