import { delay, range } from 'es-toolkit';

import type { CameraFrame } from '../../../services/burstCamera';
import type { FileStore } from '../../../services/files';
import type { OffscreenContext } from '../../../services/offscreenGl';

import { BurstError } from './burstError';
import { createFrameSelector } from './frameSelection';
import {
  BAND_ROW_COUNT,
  BYTES_PER_PIXEL,
  createGpuPasses,
  type FrameSize,
  STRIP_ROW_COUNT,
} from './gpuPasses';

export const FRAME_COUNT = 40;

/** File and GL calls are synchronous on a phone, so the event loop gets a turn after this long. */
const TASK_BUDGET_MS = 8;

/** Aligned frames, kept as raw files so that only one frame or one strip of each is in memory. */
export interface FrameStack {
  size: FrameSize;
  /** Aligns and stores `frame`, or drops it. */
  addFrame(frame: CameraFrame): Promise<void>;
  getStackedCount(): number;
  /** Saves the median of the first `frameCount` frames as a JPEG, and returns its URI. */
  saveMedian(frameCount: number, onProgress?: (fraction: number) => void): Promise<string>;
}

interface FrameStackOptions {
  context: OffscreenContext;
  size: FrameSize;
  store: FileStore;
  directory: string;
  signal: AbortSignal;
}

export async function createFrameStack({
  context,
  size,
  store,
  directory,
  signal,
}: FrameStackOptions): Promise<FrameStack> {
  const selector = createFrameSelector();
  const rowLengthBytes = size.width * BYTES_PER_PIXEL;
  let taskStartMs = performance.now();

  /** Precedes every GL step: on iOS a blocking call stalls while the app is inactive. */
  async function beginStep(): Promise<void> {
    if (performance.now() - taskStartMs > TASK_BUDGET_MS) {
      await delay(0);
      taskStartMs = performance.now();
    }
    if (signal.aborted) throw new BurstError('aborted');
  }

  const passes = await createGpuPasses(context.gl, size, FRAME_COUNT, beginStep);

  function getBandPath(stackIndex: number, row: number): string {
    return `${directory}/${stackIndex}-${Math.floor(row / BAND_ROW_COUNT)}.rgba`;
  }

  return {
    size,
    getStackedCount: selector.getStackedCount,

    async addFrame(frame) {
      // Near the zenith a phone may turn its pictures from portrait to landscape.
      if (frame.width !== size.width || frame.height !== size.height) return;
      for (const band of frame.bands) {
        await beginStep();
        passes.uploadBand(band);
      }
      await beginStep();
      const selection = selector.selectFrame(passes.detectStars());
      if (!selection) return;

      passes.alignFrame(selection.transform);
      for (const topRow of range(0, size.height, BAND_ROW_COUNT)) {
        await beginStep();
        await store.writeFile(getBandPath(selection.stackIndex, topRow), passes.readBand(topRow));
      }
    },

    async saveMedian(frameCount, onProgress) {
      for (const topRow of range(0, size.height, STRIP_ROW_COUNT)) {
        const byteRange = {
          offset: (topRow % BAND_ROW_COUNT) * rowLengthBytes,
          length: STRIP_ROW_COUNT * rowLengthBytes,
        };
        for (const stackIndex of range(frameCount)) {
          passes.uploadStrip(
            stackIndex,
            await store.readBytes(getBandPath(stackIndex, topRow), byteRange),
          );
          await beginStep();
        }
        passes.drawMedianStrip(topRow, frameCount);
        onProgress?.(Math.min(1, (topRow + STRIP_ROW_COUNT) / size.height));
      }
      return context.takeSnapshot(passes.output, 'jpeg');
    },
  };
}
