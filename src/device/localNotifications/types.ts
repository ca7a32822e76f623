export type LocalNotificationsAdapter = object;
