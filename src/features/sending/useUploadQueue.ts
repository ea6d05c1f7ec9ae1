import { useEffect } from 'react';

import { useServices, useStorage } from '../../state/servicesContext';
import { useIsAppActive } from '../../state/useIsAppActive';
import type { Storage } from '../../storage/storage';

import { createUploadQueue, type UploadQueue } from './uploadQueue';
import type { UploadDependencies } from './uploadRecord';

const queuesByStorage = new WeakMap<Storage, UploadQueue>();

/** Returns the one queue of a database, so that screens and background retries share attempts. */
export function getUploadQueue(
  storage: Storage,
  services: Omit<UploadDependencies, 'storage'>,
): UploadQueue {
  const queue = queuesByStorage.get(storage) ?? createUploadQueue({ ...services, storage });
  queuesByStorage.set(storage, queue);
  return queue;
}

/** Runs the queue's retries while the app is in the foreground. Mount it once. */
export function useUploadQueue(): void {
  const queue = getUploadQueue(useStorage(), useServices());
  const isAppActive = useIsAppActive();
  useEffect(() => (isAppActive ? queue.start() : undefined), [queue, isAppActive]);
}
