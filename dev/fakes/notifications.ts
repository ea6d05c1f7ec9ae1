import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '../../src/services/notifications';

export interface FakeNotifications extends Notifications {
  scheduled: Map<string, LocalNotification & { timeMs: number }>;
  shown: LocalNotification[];
  tap(notification: LocalNotification): void;
}

interface FakeNotificationOptions {
  /** The user refuses the permission prompt. */
  isRefused?: boolean;
  log?: (message: string) => void;
}

/** Records notifications instead of delivering them. */
export function createFakeNotifications({
  isRefused,
  log,
}: FakeNotificationOptions = {}): FakeNotifications {
  let permission: NotificationPermission = 'undetermined';
  const scheduled: FakeNotifications['scheduled'] = new Map();
  const shown: LocalNotification[] = [];
  const tapListeners = new Set<(url: string) => void>();

  return {
    scheduled,
    shown,
    getPermission: async () => permission,
    requestPermission: async () => (permission = isRefused ? 'denied' : 'granted'),
    async schedule(notification, timeMs) {
      scheduled.set(notification.id, { ...notification, timeMs });
      log?.(
        `Notification for ${new Date(timeMs).toISOString()}: ${notification.title}. ${notification.body}`,
      );
    },
    async showNow(notification) {
      shown.push(notification);
      log?.(`Notification: ${notification.title}. ${notification.body}`);
    },
    cancel: async (id) => void scheduled.delete(id),
    listScheduledIds: async () => [...scheduled.keys()],
    takeLaunchUrl: () => null,
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    tap: ({ url }) => tapListeners.forEach((listener) => listener(url)),
  };
}
