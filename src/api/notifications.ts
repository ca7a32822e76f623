import { type Schemas, callApi } from './client';

export type AppNotification = Schemas['Notification'];

export function fetchNotifications(
  cursor?: string,
): Promise<Schemas['NotificationPage']> {
  return callApi((client) =>
    client.GET('/notifications', { params: { query: { cursor } } }),
  );
}

export function fetchUnreadCount(): Promise<Schemas['UnreadNotifications']> {
  return callApi((client) => client.GET('/notifications/unread'));
}

export async function markNotificationRead(
  notificationId: string,
): Promise<void> {
  await callApi((client) =>
    client.POST('/notifications/{notification_id}/read', {
      params: { path: { notification_id: notificationId } },
    }),
  );
}

export async function markAllNotificationsRead(): Promise<void> {
  await callApi((client) => client.POST('/notifications/read'));
}
