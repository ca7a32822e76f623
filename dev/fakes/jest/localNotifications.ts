import type {
  LocalNotification,
  LocalNotificationsAdapter,
  NotificationData,
  NotificationPermission,
} from '@/src/device/localNotifications/types';

export function createFakeLocalNotifications() {
  const pressListeners = new Set<(data: NotificationData) => void>();
  const getPermission = async (): Promise<NotificationPermission> => 'granted';
  const adapter = {
    getPermission: jest.fn(getPermission),
    requestPermission: jest.fn(getPermission),
    showNotification: jest.fn(async (_notification: LocalNotification) => {}),
    cancelNotification: jest.fn(async (_id: string) => {}),
    cancelAllNotifications: jest.fn(async () => {}),
    addPressListener: (listener) => {
      pressListeners.add(listener);
      return () => void pressListeners.delete(listener);
    },
  } satisfies LocalNotificationsAdapter;
  return {
    ...adapter,
    pressNotification: (data: NotificationData) =>
      pressListeners.forEach((listener) => listener(data)),
  };
}
