// Writes the star-free, tone-mapped tiles of the Milky Way photograph.
import sharp from 'sharp';

import { smoothstep } from '../../src/rendering/smoothstep';

import {
  applyBilateralFilter,
  applyGaussianBlur,
  computeLuma,
  createImage,
  createLumaImage,
  decodeRgb,
  encodeRgb,
  type FloatImage,
  getPixel,
  mapRgb,
  mix,
  type Rgb,
} from './sky/floatImage';
import { PANORAMA_SOURCE_FILE, writePanoramaTiles } from './sky/panorama';
import { removeStars } from './sky/starRemoval';

const SEAM_SAMPLE_WIDTH = 6;
const SEAM_FADE_WIDTH = 90;
const CHROMA_FLOOR = 0.014;
/** Faint parts lean blue and bright parts warm, which sets the band into the navy sky. */
const FAINT_TINT = [0.6, 0.88, 1.24] as const;
const MIDDLE_TINT = [0.94, 0.93, 1.1] as const;
const BRIGHT_TINT = [1.1, 1, 0.92] as const;

/** The left and right edges of the source differ in level, which would draw a line across Taurus. */
function levelSeam(image: FloatImage): FloatImage {
  const measureEdge = (firstColumn: number): Float32Array => {
    const size = { width: SEAM_SAMPLE_WIDTH * 10, height: image.height };
    const strip = createImage(size, (_, x, y) =>
      getPixel(image, firstColumn + (x % SEAM_SAMPLE_WIDTH), y),
    );
    const blurred = applyGaussianBlur(strip, 10);
    return Float32Array.from({ length: image.height }, (_, y) => getPixel(blurred, 0, y) + 0.001);
  };
  const left = measureEdge(0);
  const right = measureEdge(image.width - SEAM_SAMPLE_WIDTH);
  return createImage(image, (index, x, y) => {
    const exponent =
      smoothstep(SEAM_FADE_WIDTH, 0, x) - smoothstep(SEAM_FADE_WIDTH, 0, image.width - 1 - x);
    return image.values[index]! * (right[y]! / left[y]!) ** (exponent / 2);
  });
}

/** Sharpens the bright clouds and smooths the faint band, which sharpening would only mottle. */
function enhanceLuma(luma: FloatImage): { luma: FloatImage; sharpness: FloatImage } {
  const blur = (sigma: number): Float32Array => applyGaussianBlur(luma, sigma).values;
  const [fine, small, soft, large, glow] = [blur(1.2), blur(1.8), blur(7), blur(14), blur(45)];
  const roots = createImage(luma, (index) => Math.sqrt(fine[index]!));
  const mediumRoots = applyBilateralFilter(roots, 3.4, 0.045).values;
  const sharpness = createImage(luma, (index) => smoothstep(0.04, 0.13, soft[index]!));
  const enhanced = createImage(luma, (index) => {
    const value = luma.values[index]!;
    const sharpened =
      value *
      ((value + 0.01) / (small[index]! + 0.01)) ** 0.45 *
      ((fine[index]! + 0.01) / (large[index]! + 0.01)) ** 0.18;
    const medium = mediumRoots[index]! ** 2;
    const smoothed = mix(soft[index]!, medium, smoothstep(0.006, 0.02, soft[index]!));
    const blended = mix(smoothed, sharpened, sharpness.values[index]!);
    return Math.max(0, 0.93 * blended + 0.1 * glow[index]! - 0.002);
  });
  return { luma: enhanced, sharpness };
}

function toneMap(luma: number, color: Rgb<number>): Rgb<number> {
  const brightness = 1 - Math.exp(-1.85 * (1.8 * luma) ** 0.86);
  const saturation = mix(1.15, 0.92, smoothstep(0.04, 0.25, luma));
  const colorLuma = computeLuma(...color);
  const chroma = mapRgb((channel) => Math.max(0, mix(1, color[channel] / colorLuma, saturation)));
  // Any more green turns the bulge olive.
  chroma[1] = Math.min(chroma[1], (chroma[0] + chroma[2]) / 2 + 0.01);
  return mapRgb((channel) => {
    const tint = mix(
      mix(FAINT_TINT[channel], MIDDLE_TINT[channel], smoothstep(0.04, 0.3, brightness)),
      BRIGHT_TINT[channel],
      smoothstep(0.28, 0.6, brightness),
    );
    return brightness * chroma[channel] * tint;
  });
}

function developPhotograph(background: Rgb<FloatImage>): Rgb<FloatImage> {
  const { luma, sharpness } = enhanceLuma(createLumaImage(background));
  const colors = mapRgb((channel) => {
    const fine = applyGaussianBlur(background[channel], 1.8).values;
    const coarse = applyGaussianBlur(background[channel], 6).values;
    return createImage(
      luma,
      (index) => mix(coarse[index]!, fine[index]!, sharpness.values[index]!) + CHROMA_FLOOR,
    );
  });
  const output = mapRgb(() => createImage(luma, () => 0));
  luma.values.forEach((value, index) => {
    const color = mapRgb((channel) => colors[channel].values[index]!);
    toneMap(value, color).forEach((component, channel) => {
      output[channel]!.values[index] = Math.sqrt(component);
    });
  });
  return output;
}

async function buildMilkyWay(): Promise<void> {
  const starless = removeStars(await decodeRgb(sharp(PANORAMA_SOURCE_FILE)));
  const image = encodeRgb(developPhotograph(mapRgb((channel) => levelSeam(starless[channel]))));
  await writePanoramaTiles(image, 'sky/milkyWay', 97);
}

void buildMilkyWay();
