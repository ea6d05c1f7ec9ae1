import { smoothstep } from '../../../src/rendering/smoothstep';

import { mix } from './floatImage';

/** A repeatable pseudo-random value in [0, 1) for three integers. */
export function hashCell(column: number, row: number, seed: number): number {
  let hash =
    Math.imul(column, 0x27d4eb2d) ^ Math.imul(row, 0x165667b1) ^ Math.imul(seed, 0x9e3779b1);
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/**
 * Value noise in [0, 1) that repeats every `period` cells in `x`. `smoothness` 0 interpolates
 * linearly, which leaves peaks.
 */
export function sampleNoise(
  x: number,
  y: number,
  period: number,
  seed: number,
  smoothness = 1,
): number {
  const [column, row] = [Math.floor(x), Math.floor(y)];
  const ease = (fraction: number): number => mix(fraction, smoothstep(0, 1, fraction), smoothness);
  const sampleRow = (rowIndex: number): number =>
    mix(
      hashCell((column + period) % period, rowIndex, seed),
      hashCell((column + period + 1) % period, rowIndex, seed),
      ease(x - column),
    );
  return mix(sampleRow(row), sampleRow(row + 1), ease(y - row));
}
