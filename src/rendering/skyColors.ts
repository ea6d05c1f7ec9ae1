import { clamp } from 'es-toolkit';
import { vec3 } from 'gl-matrix';

/** Converts `RRGGBB` values, separated by spaces, to consecutive components from 0 to 1. */
export function parseColors(hexColors: string): Float32Array {
  return Float32Array.from(hexColors.match(/\w\w/g) ?? [], (byte) => parseInt(byte, 16) / 255);
}

/** Night vision is applied in the shaders, so these have no red variants. */
export const SKY_COLORS = {
  white: parseColors('FFFFFF'),
  gold: parseColors('E3B65F'),
  daylightGold: parseColors('FFE3A3'),
  highlight: parseColors('FFF6D6'),
  line: parseColors('93B0E6'),
  constellationName: parseColors('BECDEC'),
  deepSky: parseColors('D8CCF5'),
  invisibleLayer: parseColors('FFDDBE'),
  movingObject: parseColors('9FD8FF'),
  planetHost: parseColors('7FE3C3'),
};

export const LOWEST_COLOR_INDEX = -0.3;
export const COLOR_INDEX_STEP = 0.3;
/** At B-V from `LOWEST_COLOR_INDEX`, in steps of `COLOR_INDEX_STEP`. */
export const STAR_COLORS = parseColors(
  '9DBAFF C2D5FF EAF0FF FFF6E4 FFE5BC FFD29C FFBE82 FFAE72 FFA468',
);

/** The nearest entry of `STAR_COLORS`, which `computeStarColor` in starShader.ts interpolates. */
export function getStarColor(colorIndex: number): Float32Array {
  const position = Math.round((colorIndex - LOWEST_COLOR_INDEX) / COLOR_INDEX_STEP);
  const offset = 3 * clamp(position, 0, STAR_COLORS.length / 3 - 1);
  return STAR_COLORS.subarray(offset, offset + 3);
}

export function computeStarLabelColor(colorIndex: number): vec3 {
  return vec3.lerp(vec3.create(), getStarColor(colorIndex), SKY_COLORS.white, 0.3);
}
