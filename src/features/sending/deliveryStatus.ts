import type { IconName } from '../../components/Icon';
import { type Delivery, getDeliveryState } from '../../storage/deliveryRepository';
import type { ColorName } from '../../theme';

/** A delivery state refined by its cause, as it is explained to the user. */
export const STATUS_STYLES = {
  draft: { icon: 'create-outline', color: 'textCaption' },
  uploading: { icon: 'cloud-upload-outline', color: 'warning' },
  offline: { icon: 'cloud-offline-outline', color: 'warning' },
  unreachable: { icon: 'time-outline', color: 'warning' },
  limited: { icon: 'time-outline', color: 'warning' },
  ready: { icon: 'paper-plane-outline', color: 'accent' },
  sent: { icon: 'checkmark-circle-outline', color: 'success' },
  refused: { icon: 'alert-circle-outline', color: 'error' },
  posterMissing: { icon: 'alert-circle-outline', color: 'error' },
  tooLate: { icon: 'alert-circle-outline', color: 'error' },
  expired: { icon: 'hourglass-outline', color: 'textCaption' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

export type DeliveryStatus = keyof typeof STATUS_STYLES;

const PENDING_STATUSES: Record<string, DeliveryStatus> = {
  offline: 'offline',
  quota_exceeded: 'limited',
};
const FAILED_STATUSES: Record<string, DeliveryStatus> = {
  poster_missing: 'posterMissing',
  moment_passed: 'tooLate',
};

export function getDeliveryStatus(delivery: Delivery, nowMs: number): DeliveryStatus {
  const { failureCode, sharedAtMs } = delivery;
  const state = getDeliveryState(delivery, nowMs);
  switch (state) {
    case 'pending':
      return failureCode === null ? 'uploading' : (PENDING_STATUSES[failureCode] ?? 'unreachable');
    case 'failed':
      return FAILED_STATUSES[failureCode ?? ''] ?? 'refused';
    case 'sent':
      return sharedAtMs === null ? 'ready' : 'sent';
    default:
      return state;
  }
}
