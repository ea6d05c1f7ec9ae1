import type { Notifications } from '../../src/services/notifications';

export function createFakeNotifications(): Notifications {
  return {};
}
