import { Platform } from 'react-native';

import notifee, {
  AndroidCategory,
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';

import type {
  LocalNotification,
  LocalNotificationsAdapter,
  NotificationData,
  NotificationPermission,
} from './types';

/** Alternating pauses and vibrations, in milliseconds. */
const VIBRATION_PATTERNS = {
  updates: [100, 300, 150, 300],
  rings: [200, 900, 300, 900, 300, 900],
};

const pressListeners = new Set<(data: NotificationData) => void>();
/** A press that arrived before any listener, such as while the app was starting. */
let pendingPress: Notification | undefined;

function reportPress(notification: Notification | undefined): void {
  pendingPress = pressListeners.size === 0 ? notification : undefined;
  if (notification) {
    const data = (notification.data ?? {}) as NotificationData;
    pressListeners.forEach((listener) => listener(data));
  }
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) {
    reportPress(detail.notification);
  }
}

// notifee requires its background handler to be set while the bundle loads.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent(handleEvent);

async function reportLaunchPress(): Promise<void> {
  // iOS reports the launching press as an event. Android may report it both ways.
  const initial =
    Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
  reportPress(pendingPress ?? initial?.notification);
}

function readPermission({
  authorizationStatus,
}: NotificationSettings): NotificationPermission {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED
    ? 'granted'
    : 'denied';
}

async function getPermission(): Promise<NotificationPermission> {
  return readPermission(await notifee.getNotificationSettings());
}

/** notifee renders the title and body as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;')
    : text;
}

async function showNotification({
  id,
  channel,
  channelName,
  title,
  body,
  data = {},
  timeoutMs,
}: LocalNotification): Promise<void> {
  if ((await getPermission()) === 'denied') {
    return;
  }
  await notifee.createChannel({
    id: channel,
    name: channelName,
    importance: AndroidImportance.HIGH,
    lights: true,
    vibration: true,
    vibrationPattern: VIBRATION_PATTERNS[channel],
  });
  await notifee.displayNotification({
    id,
    title: escapeText(title),
    body: escapeText(body),
    data,
    android: {
      channelId: channel,
      // Android draws only an icon's alpha, so the default launcher icon would be a solid shape.
      // Expo generates this resource from `adaptiveIcon.monochromeImage`.
      smallIcon: 'ic_launcher_monochrome',
      pressAction: { id: 'default' },
      ...(timeoutMs && { timeoutAfter: timeoutMs }),
      ...(channel === 'rings' && {
        category: AndroidCategory.CALL,
        lightUpScreen: true,
        loopSound: true,
      }),
    },
    // An iPhone vibrates only for a notification that has a sound.
    ios: { sound: 'default' },
  });
}

export const localNotificationsAdapter: LocalNotificationsAdapter = {
  getPermission,
  requestPermission: async () =>
    readPermission(await notifee.requestPermission()),
  showNotification,
  cancelNotification: (id) => notifee.cancelNotification(id),
  cancelAllNotifications: () => notifee.cancelAllNotifications(),
  addPressListener: (listener) => {
    pressListeners.add(listener);
    void reportLaunchPress();
    return () => void pressListeners.delete(listener);
  },
};
