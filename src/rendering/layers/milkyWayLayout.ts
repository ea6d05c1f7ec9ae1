/** The prepared photograph is equirectangular, and stores the square root of its colour. */
export const MILKY_WAY_WIDTH = 4096;
export const MILKY_WAY_HEIGHT = 2048;
export const MILKY_WAY_TILE_SIZE = 1024;

/**
 * Column-major rotation from J2000 to the axes `p` of the photograph, in which
 * `u = 0.5 - atan2(p.y, p.x) / 2π` and `v = 0.5 - asin(p.z) / π`. It is fitted to 488 catalogue
 * stars, because the photograph is turned 3.8° from the galactic frame.
 */
// prettier-ignore
export const J2000_TO_MILKY_WAY = new Float32Array([
  -0.001254, 0.479622, -0.877474,
  -0.890834, -0.399197, -0.216926,
  -0.454328, 0.781412, 0.427764,
]);
