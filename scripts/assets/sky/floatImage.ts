import { clamp } from 'es-toolkit';
import sharp, { type Sharp } from 'sharp';

/** One channel of an image that wraps horizontally, with the top row first. */
export interface FloatImage {
  width: number;
  height: number;
  values: Float32Array;
}

export type Rgb<Channel> = [Channel, Channel, Channel];

export function mapRgb<Channel>(createChannel: (channel: 0 | 1 | 2) => Channel): Rgb<Channel> {
  return [createChannel(0), createChannel(1), createChannel(2)];
}

export function mix(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function computeLuma(red: number, green: number, blue: number): number {
  return 0.3 * red + 0.55 * green + 0.15 * blue;
}

export function createImage(
  { width, height }: { width: number; height: number },
  computeValue: (index: number, x: number, y: number) => number,
): FloatImage {
  const values = new Float32Array(width * height);
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) values[index] = computeValue(index, x, y);
  }
  return { width, height, values };
}

export function createLumaImage([red, green, blue]: Rgb<FloatImage>): FloatImage {
  return createImage(red, (index) =>
    computeLuma(red.values[index]!, green.values[index]!, blue.values[index]!),
  );
}

export function getPixel({ width, height, values }: FloatImage, x: number, y: number): number {
  return values[clamp(y, 0, height - 1) * width + ((x + width) % width)]!;
}

export async function decodeRgb(source: Sharp): Promise<Rgb<FloatImage>> {
  const { data, info } = await source.removeAlpha().raw().toBuffer({ resolveWithObject: true });
  return mapRgb((channel) => createImage(info, (index) => data[index * 3 + channel]! / 255));
}

export function encodeRgb(channels: Rgb<FloatImage>): Sharp {
  const { width, height } = channels[0];
  const bytes = new Uint8ClampedArray(width * height * 3);
  channels.forEach(({ values }, channel) =>
    values.forEach((value, index) => (bytes[index * 3 + channel] = value * 255)),
  );
  return sharp(bytes, { raw: { width, height, channels: 3 } });
}

type LineFilter = (paddedLine: Float32Array, output: Float32Array) => void;

/** Filters every row, then every column. A line is handed over with `radius` extra samples a side. */
function filterSeparably(image: FloatImage, radius: number, filterLine: LineFilter): FloatImage {
  const { width, height } = image;
  const result = { width, height, values: new Float32Array(width * height) };
  const row = new Float32Array(width + 2 * radius);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < row.length; x++) row[x] = getPixel(image, x - radius, y);
    filterLine(row, result.values.subarray(y * width, (y + 1) * width));
  }
  const column = new Float32Array(height + 2 * radius);
  const filteredColumn = new Float32Array(height);
  for (let x = 0; x < width; x++) {
    for (let y = 0; y < column.length; y++) column[y] = getPixel(result, x, y - radius);
    filterLine(column, filteredColumn);
    for (let y = 0; y < height; y++) result.values[y * width + x] = filteredColumn[y]!;
  }
  return result;
}

function createGaussianKernel(sigma: number): Float32Array {
  const radius = Math.ceil(sigma * 3);
  const weights = Float32Array.from({ length: 2 * radius + 1 }, (_, tap) =>
    Math.exp(-((tap - radius) ** 2) / (2 * sigma ** 2)),
  );
  const total = weights.reduce((sum, weight) => sum + weight);
  return weights.map((weight) => weight / total);
}

export function applyGaussianBlur(image: FloatImage, sigma: number): FloatImage {
  const kernel = createGaussianKernel(sigma);
  return filterSeparably(image, (kernel.length - 1) / 2, (line, output) => {
    for (let index = 0; index < output.length; index++) {
      let sum = 0;
      for (let tap = 0; tap < kernel.length; tap++) sum += kernel[tap]! * line[index + tap]!;
      output[index] = sum;
    }
  });
}

/** Smooths differences under about `rangeSigma` and keeps edges. */
export function applyBilateralFilter(
  image: FloatImage,
  spaceSigma: number,
  rangeSigma: number,
): FloatImage {
  const kernel = createGaussianKernel(spaceSigma);
  const radius = (kernel.length - 1) / 2;
  return filterSeparably(image, radius, (line, output) => {
    for (let index = 0; index < output.length; index++) {
      let sum = 0;
      let totalWeight = 0;
      for (let tap = 0; tap < kernel.length; tap++) {
        const difference = (line[index + tap]! - line[index + radius]!) / rangeSigma;
        const weight = kernel[tap]! * Math.exp((-difference * difference) / 2);
        sum += weight * line[index + tap]!;
        totalWeight += weight;
      }
      output[index] = sum / totalWeight;
    }
  });
}

export function applyMedianFilter(image: FloatImage, radius: number): FloatImage {
  const window = new Float32Array((2 * radius + 1) ** 2);
  return createImage(image, (_, x, y) => {
    let count = 0;
    for (let offsetY = -radius; offsetY <= radius; offsetY++) {
      for (let offsetX = -radius; offsetX <= radius; offsetX++) {
        window[count++] = getPixel(image, x + offsetX, y + offsetY);
      }
    }
    return window.sort()[count >> 1]!;
  });
}
