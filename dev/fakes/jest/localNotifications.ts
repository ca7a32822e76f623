import type { LocalNotificationsAdapter } from '@/src/device/localNotifications/types';

export function createFakeLocalNotifications(): LocalNotificationsAdapter {
  return {};
}
