// Writes the distance-field atlas of the sky's label glyphs and icons, and its metrics.
import { readFileSync, writeFileSync } from 'node:fs';

import { Msdfgen } from 'msdfgen-wasm';
import sharp, { type OverlayOptions } from 'sharp';

import { createIconField, SKY_ICONS } from './sky/skyIcons';
import { resolveOutputFile } from './sourcePackages';

const ATLAS_SIZE = 1024;
const GLYPH_TEXELS_PER_EM = 44;
const ICON_TEXELS = 72;
/** Wide enough to hold the shadow round a label. */
const DISTANCE_RANGE = 18;

const CAPITALS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZÂÇĞİÎÖŞÛÜ’ ';
const LATIN = `${CAPITALS}abcdefghijklmnopqrstuvwxyzáâçéğıîöşûü0123456789.,:'-–+*/()[]&#·→?`;
const GREEK = 'αβγδεζηθικλμνξοπρστυφχψω⁰¹²³⁴⁵⁶⁷⁸⁹';

const FONTS = {
  interMedium: { file: 'inter/500Medium/Inter_500Medium.ttf', characters: LATIN + GREEK },
  interSemiBold: { file: 'inter/600SemiBold/Inter_600SemiBold.ttf', characters: LATIN },
  cinzel: { file: 'cinzel/500Medium/Cinzel_500Medium.ttf', characters: CAPITALS },
};

type FieldGenerator = Awaited<ReturnType<typeof Msdfgen.create>>;

const overlays: OverlayOptions[] = [];
const shelf = { x: 0, y: 0, height: 0 };

/** Places a bitmap in the next free position, row by row, and returns its texel rectangle. */
function addToAtlas(pixels: ArrayBufferLike, width: number, height: number): number[] {
  if (shelf.x + width > ATLAS_SIZE) {
    Object.assign(shelf, { x: 0, y: shelf.y + shelf.height + 1, height: 0 });
  }
  if (shelf.y + height > ATLAS_SIZE) {
    throw new RangeError(`The sprites do not fit ATLAS_SIZE ${ATLAS_SIZE}.`);
  }
  const { x, y } = shelf;
  if (width > 0) {
    overlays.push({
      input: Buffer.from(pixels),
      raw: { width, height, channels: 4 },
      left: x,
      top: y,
    });
  }
  Object.assign(shelf, { x: x + width + 1, height: Math.max(shelf.height, height) });
  return [x, y, width, height];
}

/** By character: `[x, y, width, height]` in texels, then `[left, top, advance]` in ems, y down. */
function addFont(
  msdfgen: FieldGenerator,
  file: string,
  characters: string,
): Record<string, number[]> {
  msdfgen.loadFont(readFileSync(require.resolve(`@expo-google-fonts/${file}`)));
  msdfgen.loadGlyphs([...characters].map((character) => character.charCodeAt(0)));
  const options = { size: GLYPH_TEXELS_PER_EM, range: DISTANCE_RANGE, scanline: true };
  return Object.fromEntries(
    msdfgen.glyphs.map((glyph) => {
      const field = msdfgen.computeGlpyhMsdfData(glyph, options);
      const { buffer } = msdfgen.generateBitmap(glyph, field);
      const top = field.yTranslate - field.height / GLYPH_TEXELS_PER_EM;
      const placement = [-field.xTranslate, top, glyph.advance].map((ems) =>
        Number(ems.toFixed(4)),
      );
      return [
        String.fromCharCode(glyph.unicode),
        [...addToAtlas(buffer, field.width, field.height), ...placement],
      ];
    }),
  );
}

async function buildSpriteAtlas(): Promise<void> {
  const icons: Record<string, number[]> = {};
  for (const [name, content] of Object.entries(SKY_ICONS)) {
    const { buffer } = await createIconField(content, ICON_TEXELS, DISTANCE_RANGE);
    icons[name] = addToAtlas(buffer, ICON_TEXELS + DISTANCE_RANGE, ICON_TEXELS + DISTANCE_RANGE);
  }
  const wasm = new Uint8Array(readFileSync(require.resolve('msdfgen-wasm/wasm')));
  const msdfgen = await Msdfgen.create(wasm.buffer);
  const fonts = Object.fromEntries(
    Object.entries(FONTS).map(([name, { file, characters }]) => [
      name,
      addFont(msdfgen, file, characters),
    ]),
  );

  await sharp({
    create: { width: ATLAS_SIZE, height: ATLAS_SIZE, channels: 3, background: '#000' },
  })
    .composite(overlays)
    .removeAlpha()
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(resolveOutputFile('sky/spriteAtlas.png'));
  const metrics = {
    size: ATLAS_SIZE,
    glyphTexelsPerEm: GLYPH_TEXELS_PER_EM,
    iconTexels: ICON_TEXELS,
    distanceRange: DISTANCE_RANGE,
    icons,
    fonts,
  };
  writeFileSync(resolveOutputFile('sky/spriteAtlas.json'), JSON.stringify(metrics));
}

void buildSpriteAtlas();
