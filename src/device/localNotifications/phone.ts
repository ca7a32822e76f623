import type { LocalNotificationsAdapter } from './types';

export const localNotificationsAdapter: LocalNotificationsAdapter = {};
