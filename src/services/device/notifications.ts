import * as ExpoNotifications from 'expo-notifications';

import type {
  LocalNotification,
  NotificationChannel,
  NotificationPermission,
  Notifications,
} from '../notifications';

function convertPermission({
  granted,
  status,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  // From Android 13, only `status` tells that the app's notifications are switched off.
  if (granted) return status === ExpoNotifications.PermissionStatus.DENIED ? 'denied' : 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Creates or renames the channel on Android, and does nothing on iOS. */
async function saveChannel({ id, name }: NotificationChannel): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(id, {
    name,
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

async function submitNotification(
  { id, channel, title, body, url }: LocalNotification,
  trigger: ExpoNotifications.NotificationTriggerInput,
): Promise<void> {
  await saveChannel(channel);
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { url } },
    trigger,
  });
}

/** The library keeps the last tap until it is cleared, and would report it again on a relaunch. */
function consumeResponse(response: ExpoNotifications.NotificationResponse | null): string | null {
  ExpoNotifications.clearLastNotificationResponse();
  const url = response?.notification.request.content.data?.url;
  return typeof url === 'string' ? url : null;
}

export function createDeviceNotifications(): Notifications {
  // Without a handler, notifications are hidden while the app is in the foreground.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => convertPermission(await ExpoNotifications.getPermissionsAsync()),
    async requestPermission(channel) {
      await saveChannel(channel);
      return convertPermission(
        await ExpoNotifications.requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true },
          android: {},
        }),
      );
    },
    schedule: (notification, timeMs) =>
      submitNotification(notification, {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: timeMs,
        channelId: notification.channel.id,
      }),
    showNow: (notification) =>
      submitNotification(notification, { channelId: notification.channel.id }),
    cancel: ExpoNotifications.cancelScheduledNotificationAsync,
    async listScheduledIds() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    takeLaunchUrl: () => consumeResponse(ExpoNotifications.getLastNotificationResponse()),
    subscribeToTaps(listener) {
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener((response) => {
        const url = consumeResponse(response);
        if (url) listener(url);
      });
      return () => subscription.remove();
    },
  };
}
