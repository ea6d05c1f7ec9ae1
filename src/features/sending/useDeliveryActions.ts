import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ToastHost';
import { useServices, useStorage } from '../../state/servicesContext';
import {
  type DeliveryReference,
  findDelivery,
  listPendingWithdrawals,
  markLinkShared,
  queueDelivery,
} from '../../storage/deliveryRepository';

import { getDeliveryStatus } from './deliveryStatus';
import { getUploadQueue } from './useUploadQueue';

interface DeliveryActions {
  /** Queues a stored record and makes the first attempt. A failure is shown in a toast. */
  sendRecord(reference: DeliveryReference): Promise<void>;
  /** Opens the share sheet if the record has a link. */
  shareLink(reference: DeliveryReference): Promise<void>;
  /** Call after deleting records: sends their withdrawals and shows the outcome in a toast. */
  sendWithdrawals(): Promise<void>;
  /** Starts the pending withdrawals and uploads, without a toast. */
  flushQueue(): void;
}

export function useDeliveryActions(): DeliveryActions {
  const { t } = useTranslation();
  const services = useServices();
  const storage = useStorage();
  const { clock, shareSheet, system } = services;
  const queue = getUploadQueue(storage, services);

  return {
    async sendRecord(reference) {
      try {
        await queueDelivery(storage, reference, system.createUuid());
        await queue.upload(reference);
        const delivery = await findDelivery(storage, reference);
        if (!delivery || delivery.link) return;
        const status = getDeliveryStatus(delivery, clock.getTimeMs());
        showToast(
          delivery.deliveryState === 'failed' ? 'error' : 'info',
          t(`sending.status.${status}.message`, { date: '' }),
        );
      } catch {
        showToast('error', t('common.saveFailed'));
      }
    },

    async shareLink(reference) {
      try {
        const link = (await findDelivery(storage, reference))?.link;
        if (!link) return;
        await shareSheet.shareText(
          t(reference.kind === 'sky' ? 'sending.shareMessage' : 'moments.shareMessage', { link }),
        );
        await markLinkShared(storage, reference, clock.getTimeMs());
      } catch {
        showToast('error', t('sending.shareFailed'));
      }
    },

    flushQueue: () => void queue.flush(),

    async sendWithdrawals() {
      if ((await listPendingWithdrawals(storage)).length === 0) return;
      await queue.flush();
      const isComplete = (await listPendingWithdrawals(storage)).length === 0;
      showToast(
        isComplete ? 'success' : 'info',
        t(isComplete ? 'sending.removal.withdrawn' : 'sending.removal.queued'),
      );
    },
  };
}
