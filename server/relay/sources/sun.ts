import type { AxiosInstance } from 'axios';
import { maxBy } from 'es-toolkit';
import sharp from 'sharp';
import { z } from 'zod';

import type { SunImage } from '../../../src/api/liveSchemas';
import { HOUR_MS, MINUTE_MS } from '../../../src/astronomy/units';
import {
  type FetchContext,
  type Snapshot,
  type UpstreamClients,
  UpstreamError,
} from '../upstreamClient';
import { createRowsSchema, parseJson, readSuccessBody, zonelessUtcSchema } from '../upstreamHttp';

/** Both instruments are read in the light of ionised helium. */
const WAVELENGTH_NM = 30.4;
const HELIOVIEWER_SOURCE_ID = 13;
const IMAGE_SIZE_PX = 1024;
const MAX_INPUT_PIXELS = 4096 * 4096;
const HELIOVIEWER_TIMEOUT_MS = 15_000;
const MAX_HELIOVIEWER_AGE_MS = 6 * HOUR_MS;

/** Smaller frames are black: around the equinoxes the Earth eclipses the satellite every day. */
const MIN_SUVI_FRAME_BYTES = 150_000;
/** Frames are 4 minutes apart and an eclipse lasts up to 72, so these offsets reach past one. */
const SUVI_FRAME_OFFSETS = [1, 8, 22];
const SUVI_FRAME_PATTERN =
  /^\/images\/animations\/suvi\/[\w/-]+_s(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d)Z[\w-]*\.png$/;

type SunContext = FetchContext<SunImage>;

const closestImageSchema = z.object({
  id: z.coerce.string().regex(/^\d+$/),
  date: zonelessUtcSchema,
});
const suviIndexSchema = createRowsSchema(z.object({ url: z.string().regex(SUVI_FRAME_PATTERN) }));

/** Decoding proves that the bytes are an image; the sources also send error pages with status 200. */
async function encodeImage(bytes: Buffer): Promise<string> {
  const jpeg = await sharp(bytes, { limitInputPixels: MAX_INPUT_PIXELS })
    .resize(IMAGE_SIZE_PX, IMAGE_SIZE_PX)
    .jpeg({ quality: 82, mozjpeg: true })
    .toBuffer();
  return jpeg.toString('base64');
}

async function fetchBytes(http: AxiosInstance, path: string, context: SunContext): Promise<Buffer> {
  const options = { responseType: 'arraybuffer', signal: context.signal } as const;
  return readSuccessBody(await http.get<Buffer>(path, options), context.nowMs);
}

async function fetchHelioviewer(
  http: AxiosInstance,
  context: SunContext,
): Promise<Snapshot<SunImage>> {
  const { nowMs, previous, signal } = context;
  const response = await http.get<string>('/v2/getClosestImage/', {
    params: {
      date: new Date(nowMs).toISOString().replace(/\.\d+/, ''),
      sourceId: HELIOVIEWER_SOURCE_ID,
    },
    signal,
  });
  const { id, date } = parseJson(closestImageSchema, readSuccessBody(response, nowMs));
  if (previous?.observedAtMs === date) return previous;

  const path = `/v2/downloadImage/?id=${id}&width=${IMAGE_SIZE_PX}&type=jpg`;
  const jpegBase64 = await encodeImage(await fetchBytes(http, path, context));
  return {
    observedAtMs: date,
    credit: 'NASA/SDO and the AIA science team, Helioviewer',
    data: { instrument: 'SDO AIA', wavelengthNm: WAVELENGTH_NM, jpegBase64 },
  };
}

async function fetchSuvi(http: AxiosInstance, context: SunContext): Promise<Snapshot<SunImage>> {
  const { nowMs, signal } = context;
  const response = await http.get<string>('/products/animations/suvi-primary-304.json', { signal });
  const frames = parseJson(suviIndexSchema, readSuccessBody(response, nowMs));

  for (const { url } of SUVI_FRAME_OFFSETS.flatMap((offset) => frames.at(-offset) ?? [])) {
    const bytes = await fetchBytes(http, url, context);
    if (bytes.length < MIN_SUVI_FRAME_BYTES) continue;
    return {
      observedAtMs: zonelessUtcSchema.parse(url.replace(SUVI_FRAME_PATTERN, '$1-$2-$3T$4:$5:$6')),
      credit: 'NOAA GOES SUVI',
      data: {
        instrument: 'GOES SUVI',
        wavelengthNm: WAVELENGTH_NM,
        jpegBase64: await encodeImage(bytes),
      },
    };
  }
  throw new UpstreamError('no usable SUVI frame');
}

/** Helioviewer, or NOAA's SUVI images when Helioviewer fails or is more than six hours behind. */
export function createSunClient(
  helioviewerHttp: AxiosInstance,
  suviHttp: AxiosInstance,
): UpstreamClients['sun'] {
  // Kept per instance: the relay's shared back-off would also stop the fallback.
  let helioviewerResumeMs = 0;

  async function fetchPrimary(context: SunContext): Promise<Snapshot<SunImage> | null> {
    if (context.nowMs < helioviewerResumeMs) return null;
    const signal = AbortSignal.any([context.signal, AbortSignal.timeout(HELIOVIEWER_TIMEOUT_MS)]);
    try {
      return await fetchHelioviewer(helioviewerHttp, { ...context, signal });
    } catch (error) {
      if (error instanceof UpstreamError) helioviewerResumeMs = context.nowMs + error.backOffMs;
      return null;
    }
  }

  return {
    policy: {
      service: 'sun',
      ttlMs: 30 * MINUTE_MS,
      timeoutMs: 3 * HELIOVIEWER_TIMEOUT_MS,
      spacingMs: 1000,
      queueLimit: 1,
      retryDelayMs: 10 * MINUTE_MS,
    },
    async fetchSnapshot(context) {
      const primary = await fetchPrimary(context);
      if (!primary) return fetchSuvi(suviHttp, context);
      if (context.nowMs - primary.observedAtMs <= MAX_HELIOVIEWER_AGE_MS) return primary;

      const fallback = await fetchSuvi(suviHttp, context).catch(() => primary);
      const candidates = [primary, fallback, context.previous ?? primary];
      return maxBy(candidates, ({ observedAtMs }) => observedAtMs)!;
    },
  };
}
