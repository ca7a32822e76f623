import type {
  LocalNotification,
  LocalNotificationsAdapter,
  NotificationData,
  NotificationPermission,
} from '@/src/device/localNotifications/types';

const pressListeners = new Set<(data: NotificationData) => void>();

/** Playwright reads and drives this as `window.fakeLocalNotifications`. */
const state = {
  permission: 'granted' as NotificationPermission,
  shown: [] as LocalNotification[],
  pressNotification({ id, data = {} }: LocalNotification): void {
    removeNotification(id);
    pressListeners.forEach((listener) => listener(data));
  },
};
Object.assign(window, { fakeLocalNotifications: state });

function removeNotification(id: string): void {
  state.shown = state.shown.filter((notification) => notification.id !== id);
}

export const fakeLocalNotifications: LocalNotificationsAdapter = {
  getPermission: async () => state.permission,
  requestPermission: async () => state.permission,
  showNotification: async (notification) => {
    removeNotification(notification.id);
    state.shown.push(notification);
  },
  cancelNotification: async (id) => removeNotification(id),
  cancelAllNotifications: async () => {
    state.shown = [];
  },
  addPressListener: (listener) => {
    pressListeners.add(listener);
    return () => void pressListeners.delete(listener);
  },
};
