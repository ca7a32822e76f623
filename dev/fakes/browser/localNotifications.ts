import type { LocalNotificationsAdapter } from '@/src/device/localNotifications/types';

export const fakeLocalNotifications: LocalNotificationsAdapter = {};
