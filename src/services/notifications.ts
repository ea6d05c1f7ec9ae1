/** `denied` means that the system will not ask again; only its settings can grant it. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

/** An Android notification channel. `name` is shown in the system settings, so it is translated. */
export interface NotificationChannel {
  id: string;
  name: string;
}

export interface LocalNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** The app URL that a tap opens. */
  url: string;
}

/** Local notifications only. The app never requests a push token. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** Android 13 and later prompt only once a channel exists, so `channel` is created first. */
  requestPermission(channel: NotificationChannel): Promise<NotificationPermission>;
  /**
   * `timeMs` must be in the future. iOS keeps at most 64 pending notifications. Android may deliver
   * late, so the text should state a clock time rather than a delay.
   */
  schedule(notification: LocalNotification, timeMs: number): Promise<void>;
  showNow(notification: LocalNotification): Promise<void>;
  /** Does nothing for an id that is not scheduled. */
  cancel(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Returns the URL of the tap that launched the app, once. */
  takeLaunchUrl(): string | null;
  /** Reports the URL of each tap while the app runs. Returns the unsubscriber. */
  subscribeToTaps(listener: (url: string) => void): () => void;
}
