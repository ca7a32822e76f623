export type NotificationPermission = 'granted' | 'denied';

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** Showing the same id again replaces the notification. */
  id: string;
  /** `rings` vibrates repeatedly until the notification is cancelled. */
  channel: 'updates' | 'rings';
  /** The channel's name in Android's settings, in the user's language. */
  channelName: string;
  title: string;
  body: string;
  /** Passed to the press listeners. */
  data?: NotificationData;
  /** Android removes the notification after this time. */
  timeoutMs?: number;
}

export interface LocalNotificationsAdapter {
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system's prompt, unless the user has already refused it. */
  requestPermission: () => Promise<NotificationPermission>;
  /** Does nothing without the permission. A press brings the app to the foreground. */
  showNotification: (notification: LocalNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  cancelAllNotifications: () => Promise<void>;
  /** Also reports the press that launched the app. Returns a function that removes `listener`. */
  addPressListener: (listener: (data: NotificationData) => void) => () => void;
}
