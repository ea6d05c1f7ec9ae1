import type { CameraFrame, CaptureFrame } from '../../../services/burstCamera';
import { type Files, getFileUri } from '../../../services/files';
import type { OffscreenContext, OffscreenGl } from '../../../services/offscreenGl';

import { BurstError } from './burstError';
import { createFrameStack, FRAME_COUNT, type FrameStack } from './frameStack';
import { BYTES_PER_PIXEL, type FrameSize } from './gpuPasses';

/** The burst fails if no two of this many first frames share their stars. */
const TRIAL_FRAME_COUNT = 6;
const MIN_STACKED_COUNT = 10;

/** Free space beyond the raw frames, for the camera's files and the results. */
const RESERVED_BYTES = 50e6;

export type BurstProgress =
  | { stage: 'capturing'; capturedCount: number; droppedCount: number }
  | { stage: 'stacking'; fraction: number; droppedCount: number };

export interface NightPhoto extends FrameSize {
  /** The reference frame alone. */
  singleFrameUri: string;
  stackedUri: string;
  stackedCount: number;
  droppedCount: number;
}

export interface Burst {
  captureFrame: CaptureFrame;
  offscreenGl: OffscreenGl;
  files: Files;
  /** A directory of the cache for this burst alone. It is left holding the two results, or deleted. */
  directory: string;
  signal: AbortSignal;
  onProgress: (progress: BurstProgress) => void;
}

/** Does not wait for the camera after an abort, because a closed camera may never answer. */
function captureUnlessAborted({ captureFrame, signal }: Burst): Promise<CameraFrame> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = () => reject(new BurstError('aborted'));
    if (signal.aborted) return rejectAsAborted();
    signal.addEventListener('abort', rejectAsAborted);
    captureFrame()
      .then((frame) => (signal.aborted ? frame.release() : resolve(frame)))
      .catch(reject)
      .finally(() => signal.removeEventListener('abort', rejectAsAborted));
  });
}

function getFrameDirectory({ directory }: Burst): string {
  return `${directory}/frames`;
}

async function openStack(
  burst: Burst,
  context: OffscreenContext,
  { width, height }: FrameSize,
): Promise<FrameStack> {
  const { files, signal } = burst;
  const requiredBytes = FRAME_COUNT * width * height * BYTES_PER_PIXEL + RESERVED_BYTES;
  if ((await files.getFreeSpaceBytes()) < requiredBytes) throw new BurstError('noSpace');
  return createFrameStack({
    context,
    size: { width, height },
    store: files.cache,
    directory: getFrameDirectory(burst),
    signal,
  });
}

async function captureStack(burst: Burst, context: OffscreenContext): Promise<FrameStack> {
  let stack: FrameStack | undefined;
  for (let capturedCount = 1; ; capturedCount++) {
    const frame = await captureUnlessAborted(burst);
    try {
      stack ??= await openStack(burst, context, frame);
      await stack.addFrame(frame);
    } finally {
      frame.release();
    }
    const stackedCount = stack.getStackedCount();
    if (capturedCount === TRIAL_FRAME_COUNT && stackedCount < 2)
      throw new BurstError('tooFewStars');
    if (stackedCount + FRAME_COUNT - capturedCount < MIN_STACKED_COUNT)
      throw new BurstError('tooFewFrames');
    burst.onProgress({
      stage: 'capturing',
      capturedCount,
      droppedCount: capturedCount - stackedCount,
    });
    if (capturedCount === FRAME_COUNT) return stack;
  }
}

async function saveResults(
  { files, directory, onProgress }: Burst,
  stack: FrameStack,
): Promise<NightPhoto> {
  async function storeSnapshot(snapshotUri: string, fileName: string): Promise<string> {
    await files.cache.moveFrom(snapshotUri, `${directory}/${fileName}`);
    return getFileUri(files.cache, `${directory}/${fileName}`);
  }

  const stackedCount = stack.getStackedCount();
  const droppedCount = FRAME_COUNT - stackedCount;
  const reportProgress = (fraction: number) =>
    onProgress({ stage: 'stacking', fraction, droppedCount });
  reportProgress(0);
  const singleFrameUri = await storeSnapshot(await stack.saveMedian(1), 'single-frame.jpg');
  const stackedUri = await storeSnapshot(
    await stack.saveMedian(stackedCount, reportProgress),
    'starthread-night-photo.jpg',
  );
  return { ...stack.size, singleFrameUri, stackedUri, stackedCount, droppedCount };
}

/**
 * Captures 40 frames, aligns them on their stars and saves their median. The results are drawn
 * from pixels, so they carry no metadata. Rejects with a `BurstError` for an expected failure.
 */
export async function takeNightPhoto(burst: Burst): Promise<NightPhoto> {
  const { files } = burst;
  const context = await burst.offscreenGl.createContext();
  try {
    const photo = await saveResults(burst, await captureStack(burst, context));
    await files.cache.deleteDirectory(getFrameDirectory(burst));
    return photo;
  } catch (error) {
    // Something else may have filled the disk since the first frame.
    const isDiskFull = (await files.getFreeSpaceBytes()) < RESERVED_BYTES;
    await files.cache.deleteDirectory(burst.directory);
    throw isDiskFull ? new BurstError('noSpace') : error;
  } finally {
    await context.destroy();
  }
}
