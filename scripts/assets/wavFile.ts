import { WaveFile } from 'wavefile';

/** Encodes channels of samples from −1 to 1 as 16-bit PCM. */
export function encodeWav(channels: readonly Float64Array[], sampleRateHz: number): Uint8Array {
  const file = new WaveFile();
  file.fromScratch(channels.length, sampleRateHz, '64', [...channels]);
  file.toBitDepth('16');
  return file.toBuffer();
}
