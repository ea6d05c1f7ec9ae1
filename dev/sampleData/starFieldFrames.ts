import { range } from 'es-toolkit';

import { RADIANS_PER_DEGREE } from '../../src/astronomy/units';

export interface FieldStar {
  x: number;
  y: number;
  /** The brightest pixel, in levels above the sky. It may exceed 255. */
  peak: number;
}

export interface Exposure {
  width: number;
  height: number;
  stars: readonly FieldStar[];
  /** The sky's colour in the top and bottom rows. */
  skyColors: readonly [readonly number[], readonly number[]];
  noiseSigma: number;
  seed: number;
  /** About the centre of the frame. */
  rotationDeg: number;
  driftPx: readonly [number, number];
  /** The length over which a shake smears every star. */
  smearPx?: number;
  /** The row along which a plane's light crosses the frame. */
  trailRow?: number;
}

const STAR_SIGMA_PX = 1.2;
const STAR_RADIUS_PX = 6;
const TRAIL_PEAK = 60;
const NOISE_TABLE_LENGTH = 4096;

/** A xorshift generator of numbers in (0, 1). */
export function createRandom(seed: number): () => number {
  let state = Math.imul(seed + 1, 0x9e3779b1);
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
}

/** Unit Gaussian samples with a mean of exactly zero. A lookup is much faster than a fresh sample. */
function createNoiseTable(random: () => number): number[] {
  return range(NOISE_TABLE_LENGTH / 2).flatMap(() => {
    const sample = Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
    return [sample, -sample];
  });
}

function addSpot(
  light: Float32Array,
  { width, height }: Exposure,
  { x, y, peak }: FieldStar,
): void {
  const listPixels = (center: number, length: number) =>
    range(Math.round(center) - STAR_RADIUS_PX, Math.round(center) + STAR_RADIUS_PX + 1).filter(
      (index) => index >= 0 && index < length,
    );
  for (const row of listPixels(y, height)) {
    for (const column of listPixels(x, width)) {
      const squaredDistance = (column + 0.5 - x) ** 2 + (row + 0.5 - y) ** 2;
      light[row * width + column]! += peak * Math.exp(-squaredDistance / (2 * STAR_SIGMA_PX ** 2));
    }
  }
}

function drawLights(exposure: Exposure): Float32Array {
  const { width, height, stars, rotationDeg, driftPx, smearPx = 1, trailRow } = exposure;
  const light = new Float32Array(width * height);
  const cosine = Math.cos(rotationDeg * RADIANS_PER_DEGREE);
  const sine = Math.sin(rotationDeg * RADIANS_PER_DEGREE);
  for (const star of stars) {
    const [offsetX, offsetY] = [star.x - width / 2, star.y - height / 2];
    const x = width / 2 + cosine * offsetX - sine * offsetY + driftPx[0];
    const y = height / 2 + sine * offsetX + cosine * offsetY + driftPx[1];
    for (const step of range(smearPx))
      addSpot(light, exposure, { x: x + step, y, peak: star.peak / smearPx });
  }
  if (trailRow !== undefined) {
    for (const x of range(width))
      addSpot(light, exposure, { x, y: trailRow + 0.5, peak: TRAIL_PEAK });
  }
  return light;
}

/** One noisy photograph of a star field. The same exposure always gives the same pixels. */
export function drawExposure(exposure: Exposure): ImageData {
  const { width, height, skyColors, noiseSigma, seed } = exposure;
  const random = createRandom(seed);
  const noiseTable = createNoiseTable(random);
  const light = drawLights(exposure);
  const pixels = new Uint8ClampedArray(width * height * 4).fill(255);

  for (let row = 0; row < height; row++) {
    const glow = (row / height) ** 3;
    const skyColor = skyColors[0].map(
      (top, channel) => top + (skyColors[1][channel]! - top) * glow,
    );
    for (let index = row * width; index < (row + 1) * width; index++) {
      for (let channel = 0; channel < 3; channel++) {
        const noise = noiseSigma * noiseTable[Math.floor(random() * NOISE_TABLE_LENGTH)]!;
        pixels[index * 4 + channel] = skyColor[channel]! + light[index]! + noise;
      }
    }
  }
  return new ImageData(pixels, width, height);
}
