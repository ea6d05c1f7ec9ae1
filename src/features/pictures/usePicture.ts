import { useEffect, useEffectEvent, useState } from 'react';
import { PixelRatio } from 'react-native';

import type { Observer } from '../../astronomy/observer';
import type { Services } from '../../services/services';
import { useServices } from '../../state/servicesContext';

import { createPictureQueue, type PictureQueue, type PictureRequest } from './pictureQueue';
import { createChartRequest, createKeyPrefix } from './pictureRequests';

const queues = new WeakMap<Services, PictureQueue>();

function getPictureQueue(services: Services): PictureQueue {
  const queue = queues.get(services) ?? createPictureQueue(services);
  queues.set(services, queue);
  return queue;
}

/** Resolves to the URI of a chart's stars in full colour, which is kept between launches. */
export function loadChartPicture(
  services: Services,
  timeMs: number,
  observer: Observer,
  diameter: number,
): Promise<string> {
  const conditions = { timeMs, observer, pixelRatio: PixelRatio.get(), isNightVision: false };
  const request = createChartRequest(diameter, conditions, true);
  return getPictureQueue(services).loadPicture(request, new AbortController().signal);
}

/** Deletes the charts that were kept between launches for a sky. */
export function deleteCharts(services: Services, timeMs: number, observer: Observer): void {
  getPictureQueue(services)
    .deletePersistentPictures(createKeyPrefix('chart', timeMs, observer))
    // A file that cannot be deleted stays in the index, so the size limit deletes it later.
    .catch(() => undefined);
}

interface Picture {
  /** Undefined until the requested picture exists, and after a failure. */
  uri: string | undefined;
  hasFailed: boolean;
  /** Reports that the file at `uri` could not be shown. */
  reportUnreadable(): void;
}

/** Loads a picture from the cache or renders it. A request still queued at unmount is dropped. */
export function usePicture(request: PictureRequest): Picture {
  const queue = getPictureQueue(useServices());
  const { key } = request;
  const [result, setResult] = useState<{ key: string; uri?: string }>();
  const loadPicture = useEffectEvent((signal: AbortSignal) => queue.loadPicture(request, signal));

  useEffect(() => {
    const controller = new AbortController();
    const finishLoading = (uri?: string) => {
      if (!controller.signal.aborted) setResult({ key, uri });
    };
    loadPicture(controller.signal).then(finishLoading, () => finishLoading());
    return () => controller.abort();
  }, [key]);

  const isSettled = result?.key === key;
  return {
    uri: isSettled ? result.uri : queue.findUri(request),
    hasFailed: isSettled && result.uri === undefined,
    reportUnreadable() {
      setResult({ key });
      void queue.evictPicture(request);
    },
  };
}
