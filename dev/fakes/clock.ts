import type { Clock } from '../../src/services/clock';
import { usePreviewState } from '../previewState';

export function createFakeClock(): Clock {
  return { getTimeMs: () => Date.now() + usePreviewState.getState().clockOffsetMs };
}
