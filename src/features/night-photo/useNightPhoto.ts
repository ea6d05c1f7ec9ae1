import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { CaptureFrame } from '../../services/burstCamera';
import { useServices } from '../../state/servicesContext';

import { BurstError, type BurstFailure } from './stacking/burstError';
import { type BurstProgress, type NightPhoto, takeNightPhoto } from './stacking/takeNightPhoto';

const CACHE_DIRECTORY = 'night-photo';

export type PhotoFailure = Exclude<BurstFailure, 'aborted'> | 'interrupted' | 'cameraFailed';

export type PhotoState =
  | { status: 'aiming' }
  | { status: 'working'; progress: BurstProgress }
  | { status: 'finished'; photo: NightPhoto }
  | { status: 'failed'; failure: PhotoFailure };

export interface NightPhotoControls {
  state: PhotoState;
  startBurst(captureFrame: CaptureFrame): void;
  /** Ends a burst, discards a result, and returns to aiming. */
  reset(): void;
  reportCameraFailure(): void;
}

/** Removes, at launch, the frames of an app that was killed midway through a burst. */
export function useAbandonedFrameCleanup(): void {
  const { files } = useServices();
  useEffect(() => {
    files.cache.deleteDirectory(CACHE_DIRECTORY).catch(console.error);
  }, [files]);
}

export function useNightPhoto(): NightPhotoControls {
  const { appState, files, haptics, offscreenGl, system } = useServices();
  const navigation = useNavigation();
  const [state, setState] = useState<PhotoState>({ status: 'aiming' });
  const runningBurst = useRef<AbortController | null>(null);

  function endBurst(nextState: PhotoState): void {
    runningBurst.current?.abort();
    runningBurst.current = null;
    setState(nextState);
  }

  const interruptBurst = useEffectEvent(() => {
    if (runningBurst.current) endBurst({ status: 'failed', failure: 'interrupted' });
  });
  useEffect(() => appState.subscribe(() => !appState.isActive() && interruptBurst()), [appState]);
  // A notification or a link can open another screen over this one.
  useEffect(() => navigation.addListener('blur', () => interruptBurst()), [navigation]);

  useEffect(() => {
    return () => {
      // A running burst deletes its own files once it has stopped writing them.
      if (runningBurst.current) runningBurst.current.abort();
      else void files.cache.deleteDirectory(CACHE_DIRECTORY);
    };
  }, [files]);

  async function runBurst(captureFrame: CaptureFrame): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    const directory = `${CACHE_DIRECTORY}/${system.createUuid()}`;
    const showProgress = (progress: BurstProgress) =>
      !signal.aborted && setState({ status: 'working', progress });
    runningBurst.current = controller;
    showProgress({ stage: 'capturing', capturedCount: 0, droppedCount: 0 });
    try {
      const photo = await takeNightPhoto({
        captureFrame,
        offscreenGl,
        files,
        directory,
        signal,
        onProgress: showProgress,
      });
      if (signal.aborted) return await files.cache.deleteDirectory(directory);
      haptics.play('success');
      endBurst({ status: 'finished', photo });
    } catch (error) {
      if (signal.aborted) return;
      haptics.play('warning');
      const isBurstFailure = error instanceof BurstError && error.failure !== 'aborted';
      endBurst({ status: 'failed', failure: isBurstFailure ? error.failure : 'cameraFailed' });
    }
  }

  return {
    state,
    startBurst: (captureFrame) => void runBurst(captureFrame),
    reset() {
      if (state.status === 'finished') void files.cache.deleteDirectory(CACHE_DIRECTORY);
      endBurst({ status: 'aiming' });
    },
    reportCameraFailure: () => endBurst({ status: 'failed', failure: 'cameraFailed' }),
  };
}
