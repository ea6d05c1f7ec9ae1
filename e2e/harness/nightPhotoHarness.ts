import { mean, range } from 'es-toolkit';

import { createFakeOffscreenGl } from '../../dev/fakes/offscreenGl';
import { createRandom, drawExposure } from '../../dev/sampleData/starFieldFrames';
import { takeNightPhoto } from '../../src/features/night-photo/stacking/takeNightPhoto';

import { createMemoryMeter } from './memoryMeter';

const SKY_LEVEL = 40;
const NOISE_SIGMA = 8;
const ROTATION_DEG = 0.2;
const DRIFT_PX = [6.4, 4.8];
const SHAKEN_FRAME_INDEX = 17;
const BAND_ROW_COUNT = 480;

/** Stars fill the top of the frame. The plane and the measured sky lie below them. */
const STAR_AREA_FRACTION = 0.7;
const TRAIL_ROW_FRACTION = 0.78;
const EMPTY_AREA_FRACTION = 0.84;

/** Stars on a jittered grid, far enough apart to be measured one by one. */
function createStars(width: number, height: number) {
  const random = createRandom(7);
  return range(30).map((index) => ({
    x: (((index % 6) + 0.35 + 0.3 * random()) / 6) * width,
    y: ((Math.floor(index / 6) + 0.35 + 0.3 * random()) / 5) * height * STAR_AREA_FRACTION,
    peak: 70 + 130 * random(),
  }));
}

function createMemoryCache() {
  const contents = new Map<string, Uint8Array | string>();
  return {
    contents,
    findUri: async (path) => contents.get(path) ?? null,
    writeFile: async (path, bytes) => void contents.set(path, bytes.slice()),
    readBytes: async (path, { offset, length }) =>
      contents.get(path).slice(offset, offset + length),
    moveFrom: async (uri, path) => void contents.set(path, uri),
    async deleteDirectory(directory) {
      for (const path of contents.keys())
        if (path.startsWith(`${directory}/`)) contents.delete(path);
    },
  };
}

/** Keeps each snapshot's pixels from before JPEG encoding, which would hide some of the noise. */
function createRecordingGl(snapshots: Map<string, Uint8Array>, meter) {
  return {
    async createContext() {
      const context = await createFakeOffscreenGl().createContext();
      const { gl } = context;
      const { readPixels } = gl;
      meter.observeContext(gl);
      return {
        ...context,
        async takeSnapshot(source, format) {
          const pixels = new Uint8Array(source.width * source.height * 4);
          readPixels(0, 0, source.width, source.height, gl.RGBA, gl.UNSIGNED_BYTE, pixels);
          if (gl.getError() !== gl.NO_ERROR) throw new Error('A GL call of the pipeline failed.');
          const uri = await context.takeSnapshot(source, format);
          snapshots.set(uri, pixels);
          return uri;
        },
      };
    },
  };
}

function splitIntoBands({ data, width, height }: ImageData) {
  return range(0, height, BAND_ROW_COUNT).map((topRow) => ({
    topRow,
    source: new ImageData(
      data.slice(topRow * width * 4, (topRow + BAND_ROW_COUNT) * width * 4),
      width,
    ),
  }));
}

function measureQuality(pixels: Uint8Array, width: number, height: number, stars) {
  // A snapshot's rows run from the bottom up.
  const readLight = (column, row) =>
    pixels[((height - 1 - row) * width + column) * 4 + 1] - SKY_LEVEL;
  const readRow = (row) => range(16, width - 16).map((column) => readLight(column, row));

  function measureStar({ x, y, peak }) {
    const sums = { x: 0, y: 0, light: 0 };
    let peakLight = 0;
    for (const row of range(Math.floor(y) - 4, Math.floor(y) + 5)) {
      for (const column of range(Math.floor(x) - 4, Math.floor(x) + 5)) {
        const light = readLight(column, row);
        sums.x += light * (column + 0.5 - x);
        sums.y += light * (row + 0.5 - y);
        sums.light += light;
        peakLight = Math.max(peakLight, light);
      }
    }
    return {
      errorPx: Math.hypot(sums.x / sums.light, sums.y / sums.light),
      peakFraction: peakLight / peak,
    };
  }

  const sky = range(Math.round(height * EMPTY_AREA_FRACTION), height - 16).flatMap(readRow);
  const skyMean = mean(sky);
  const measuredStars = stars.map(measureStar);
  return {
    noiseSigma: Math.sqrt(mean(sky.map((light) => (light - skyMean) ** 2))),
    maxStarErrorPx: Math.max(...measuredStars.map(({ errorPx }) => errorPx)),
    minStarPeakFraction: Math.min(...measuredStars.map(({ peakFraction }) => peakFraction)),
    trailLight: mean(readRow(Math.round(height * TRAIL_ROW_FRACTION))) - skyMean,
  };
}

/**
 * Runs the real pipeline on 40 seeded frames with noise, 0.2° of rotation, 8 px of drift, a plane's
 * trail in the first frame and one shaken frame. Stars are hidden from frame `cloudIndex` on.
 */
export async function stackSeededFrames({
  width,
  height,
  freeSpaceBytes = 8e9,
  cloudIndex = Infinity,
  diskFullIndex = Infinity,
  abortIndex = Infinity,
}) {
  const stars = createStars(width, height);
  const cache = createMemoryCache();
  const meter = createMemoryMeter();
  const snapshots = new Map<string, Uint8Array>();
  const controller = new AbortController();
  let capturedCount = 0;
  let releasedCount = 0;

  async function captureFrame() {
    const index = capturedCount++;
    if (index === abortIndex) controller.abort();
    if (index === diskFullIndex) {
      freeSpaceBytes = 0;
      cache.writeFile = () => Promise.reject(new Error('ENOSPC: no space left on device'));
    }
    const skyColor = [SKY_LEVEL, SKY_LEVEL, SKY_LEVEL];
    const image = drawExposure({
      width,
      height,
      stars: index < cloudIndex ? stars : [],
      skyColors: [skyColor, skyColor],
      noiseSigma: NOISE_SIGMA,
      seed: index,
      rotationDeg: (ROTATION_DEG * index) / 39,
      driftPx: DRIFT_PX.map((driftPx) => (driftPx * index) / 39),
      smearPx: index === SHAKEN_FRAME_INDEX ? 7 : undefined,
      trailRow: index === 0 ? Math.round(height * TRAIL_ROW_FRACTION) : undefined,
    });
    return { width, height, bands: splitIntoBands(image), release: () => releasedCount++ };
  }

  const outcome = await takeNightPhoto({
    captureFrame,
    offscreenGl: createRecordingGl(snapshots, meter),
    files: { cache, getFreeSpaceBytes: async () => freeSpaceBytes },
    directory: 'burst',
    signal: controller.signal,
    onProgress: () => undefined,
  }).then(
    ({ singleFrameUri, stackedUri, droppedCount }) => ({
      droppedCount,
      singleFrame: measureQuality(snapshots.get(singleFrameUri), width, height, stars),
      stack: measureQuality(snapshots.get(stackedUri), width, height, stars),
    }),
    (error) => ({ failure: error.failure ?? error.stack }),
  );

  return {
    ...outcome,
    remainingFiles: [...cache.contents.keys()],
    unreleasedFrameCount: capturedCount - releasedCount,
    peakMemoryBytes: meter.getPeakBytes(),
  };
}
