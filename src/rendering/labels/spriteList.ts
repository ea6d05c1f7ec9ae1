import type { ReadonlyVec3 } from 'gl-matrix';

import { GLYPH_STRIDE, type TextRun } from './textRun';

export const SPRITE_ATTRIBUTE_SIZES = [4, 4, 4, 4];
const STRIDE = 16;
const MAX_SPRITE_COUNT = 900;
/** Room round a ring's stroke for its shadow. */
const RING_PADDING = 3;

/** The glyphs, icons and rings of one frame, as the attributes of spriteShader.ts. */
export interface SpriteList {
  readonly data: Float32Array;
  count: number;
  /** Sets the colour of the sprites that follow. */
  setColor(color: ReadonlyVec3, opacity: number): void;
  /** Centres `run` on (`x`, `y`), turned clockwise by `angleRad`. */
  addRun(run: TextRun, x: number, y: number, angleRad: number): void;
  /** A `radius` of 0 gives a dot, and a `dashCount` of 0 a solid stroke. */
  addRing(x: number, y: number, radius: number, strokeWidth: number, dashCount: number): void;
}

export function createSpriteList(): SpriteList {
  const data = new Float32Array(MAX_SPRITE_COUNT * STRIDE);
  // The anchor, rotation and colour, which the glyphs of a run share.
  const shared = new Float32Array(STRIDE - GLYPH_STRIDE);
  const ring: TextRun = { width: 0, height: 0, glyphs: new Float32Array(GLYPH_STRIDE) };

  const list: SpriteList = {
    data,
    count: 0,
    setColor(color, opacity) {
      shared[4] = color[0];
      shared[5] = color[1];
      shared[6] = color[2];
      shared[7] = opacity;
    },
    addRun({ glyphs }, x, y, angleRad) {
      if (shared[7] === 0 || list.count + glyphs.length / GLYPH_STRIDE > MAX_SPRITE_COUNT) return;
      shared[0] = x;
      shared[1] = y;
      shared[2] = Math.cos(angleRad);
      shared[3] = Math.sin(angleRad);
      for (let start = 0; start < glyphs.length; start += GLYPH_STRIDE) {
        const offset = STRIDE * list.count++;
        for (let index = 0; index < GLYPH_STRIDE; index++) {
          data[offset + index] = shared[index]!;
          data[offset + GLYPH_STRIDE + index] = glyphs[start + index]!;
        }
      }
    },
    addRing(x, y, radius, strokeWidth, dashCount) {
      const { glyphs } = ring;
      const reach = radius + strokeWidth / 2 + RING_PADDING;
      glyphs[0] = glyphs[1] = -reach;
      glyphs[2] = glyphs[3] = 2 * reach;
      glyphs[4] = -1;
      glyphs[5] = radius;
      glyphs[6] = strokeWidth;
      glyphs[7] = dashCount;
      list.addRun(ring, x, y, 0);
    },
  };
  return list;
}
