import type { Notifications } from '../notifications';

export function createDeviceNotifications(): Notifications {
  return {};
}
