import sharp from 'sharp';

/** The largest green or blue value in a screenshot. */
export async function findMaxGreenOrBlue(screenshot: Buffer) {
  const [, green, blue] = (await sharp(screenshot).stats()).channels;
  return Math.max(green.max, blue.max);
}
