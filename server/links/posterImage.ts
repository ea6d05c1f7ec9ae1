import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import sharp from 'sharp';

import { POSTER_LIMITS } from '../../src/api/sharingSchemas';
import { HttpError } from '../errors';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);

// Each upload is decoded once, so libvips' operation cache would only retain it.
sharp.cache(false);

function throwUndecodable(): never {
  throw new HttpError(400, 'poster_damaged', 'poster is truncated or damaged.');
}

/** Validates an uploaded poster and re-encodes its pixels as an sRGB JPEG without metadata. */
export async function reencodePoster(filePath: string): Promise<Buffer> {
  // Checked before sharp opens the file, so that its other decoders never run on uploads.
  const header = await buffer(createReadStream(filePath, { end: PNG_SIGNATURE.length - 1 }));
  const hasSignature = (signature: Buffer): boolean =>
    header.subarray(0, signature.length).equals(signature);
  if (![JPEG_SIGNATURE, PNG_SIGNATURE].some(hasSignature)) {
    throw new HttpError(415, 'poster_not_image', 'poster must be a JPEG or PNG image.');
  }

  // The pixel limit is the exact size check below, which reads only the header.
  const image = sharp(filePath, { autoOrient: true, limitInputPixels: false });
  const { width, height } = (await image.metadata().catch(throwUndecodable)).autoOrient;
  const { widthPx, heightPx } = POSTER_LIMITS;
  if (width !== widthPx || height !== heightPx) {
    throw new HttpError(
      400,
      'poster_wrong_size',
      `poster must be ${widthPx}x${heightPx} pixels, received ${width}x${height}.`,
    );
  }

  // Full chroma resolution keeps one-pixel stars and gold lines their colour. Optimised coding
  // would hold the whole image in memory, where the standard tables let it stream.
  return image
    .flatten()
    .jpeg({ quality: 88, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer()
    .catch(throwUndecodable);
}
