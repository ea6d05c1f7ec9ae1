import PQueue from 'p-queue';

import { MINUTE_MS } from '../../astronomy/units';
import {
  completeWithdrawal,
  type DeliveryReference,
  listPendingDeliveries,
  listPendingWithdrawals,
} from '../../storage/deliveryRepository';

import { type UploadDependencies, uploadRecord } from './uploadRecord';

const FIRST_RETRY_DELAY_MS = 15_000;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

/** The work is read from the database, so a new queue resumes whatever a killed app left. */
export interface UploadQueue {
  /** Attempts one pending record now, or joins the attempt in progress. */
  upload(reference: DeliveryReference): Promise<void>;
  /** Attempts every pending withdrawal and record. Never rejects: failed work stays pending. */
  flush(): Promise<void>;
  /** Flushes now, on reconnect, and with backoff while work remains. Returns the stop function. */
  start(): () => void;
}

export function createUploadQueue(dependencies: UploadDependencies): UploadQueue {
  const { storage, skyApi, connectivity } = dependencies;
  const flushQueue = new PQueue({ concurrency: 1 });
  const attemptsById = new Map<string, Promise<void>>();
  let isStarted = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  function uploadOnce(reference: DeliveryReference): Promise<void> {
    const attempt =
      attemptsById.get(reference.id) ??
      uploadRecord(dependencies, reference).finally(() => attemptsById.delete(reference.id));
    attemptsById.set(reference.id, attempt);
    return attempt;
  }

  /** A withdrawal stays queued after any failure: giving up would leave the link public. */
  async function sendWithdrawals(): Promise<void> {
    for (const { kind, idempotencyKey } of await listPendingWithdrawals(storage)) {
      if (!(await connectivity.isOnline())) return;
      const request =
        kind === 'sky' ? skyApi.withdrawSky(idempotencyKey) : skyApi.withdrawMoment(idempotencyKey);
      const [{ status }] = await Promise.allSettled([request]);
      if (status === 'fulfilled') await completeWithdrawal(storage, idempotencyKey);
    }
  }

  async function scheduleRetry(): Promise<void> {
    const pendingCount =
      (await listPendingDeliveries(storage)).length +
      (await listPendingWithdrawals(storage)).length;
    clearTimeout(retryTimer);
    if (pendingCount === 0) {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    } else if (isStarted) {
      retryTimer = setTimeout(() => void flush(), retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    }
  }

  async function attemptPendingWork(): Promise<void> {
    await sendWithdrawals();
    for (const reference of await listPendingDeliveries(storage)) await uploadOnce(reference);
  }

  function flush(): Promise<void> {
    return flushQueue.add(() => attemptPendingWork().finally(scheduleRetry)).catch(console.error);
  }

  return {
    flush,
    upload: (reference) => uploadOnce(reference).finally(scheduleRetry),
    start() {
      isStarted = true;
      void flush();
      const unsubscribe = connectivity.subscribe((isOnline) => {
        if (!isOnline) return;
        retryDelayMs = FIRST_RETRY_DELAY_MS;
        void flush();
      });
      return () => {
        isStarted = false;
        clearTimeout(retryTimer);
        unsubscribe();
      };
    },
  };
}
