import atlas from '../../../assets/sky/spriteAtlas.json';

export interface TextStyle {
  font: keyof typeof atlas.fonts;
  size: number;
  /** Extra space after each letter, in points. */
  tracking: number;
}

/** Left, top, width and height in points from the text's centre, then the same in atlas texels. */
export const GLYPH_STRIDE = 8;

/** One line of text, laid out once. */
export interface TextRun {
  width: number;
  height: number;
  glyphs: Float32Array;
}

type GlyphMetrics = [
  x: number,
  y: number,
  width: number,
  height: number,
  left: number,
  top: number,
  advance: number,
];

/** From the centre of the line down to the baseline. */
const BASELINE_EMS = 0.35;
const LINE_HEIGHT_EMS = 1.1;

/** A character that the atlas lacks loses its accent, or else becomes a space. */
function getGlyphMetrics(font: TextStyle['font'], character: string): GlyphMetrics {
  const glyphs: Record<string, number[]> = atlas.fonts[font];
  return (glyphs[character] ??
    glyphs[character.normalize('NFD').charAt(0)] ??
    glyphs[' ']) as GlyphMetrics;
}

export function createTextRun(text: string, style: TextStyle, scale = 1): TextRun {
  const { font } = style;
  const size = style.size * scale;
  const tracking = style.tracking * scale;
  const metrics = [...text].map((character) => getGlyphMetrics(font, character));
  const width = metrics.reduce((sum, glyph) => sum + glyph[6] * size + tracking, -tracking);
  const pointsPerTexel = size / atlas.glyphTexelsPerEm;
  const glyphs: number[] = [];
  let penX = -width / 2;
  for (const [x, y, texelWidth, texelHeight, left, top, advance] of metrics) {
    if (texelWidth > 0) {
      glyphs.push(penX + left * size, (top + BASELINE_EMS) * size);
      glyphs.push(
        texelWidth * pointsPerTexel,
        texelHeight * pointsPerTexel,
        x,
        y,
        texelWidth,
        texelHeight,
      );
    }
    penX += advance * size + tracking;
  }
  return { width, height: LINE_HEIGHT_EMS * size, glyphs: new Float32Array(glyphs) };
}

/** An icon as a run of one glyph, whose drawing is `size` points wide. */
export function createIconRun(name: keyof typeof atlas.icons, size: number): TextRun {
  const cell = atlas.icons[name];
  const side = (size * cell[2]!) / atlas.iconTexels;
  return {
    width: size,
    height: size,
    glyphs: Float32Array.of(-side / 2, -side / 2, side, side, ...cell),
  };
}
