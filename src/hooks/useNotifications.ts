import { CommonActions, useNavigation } from '@react-navigation/native';

import {
  type AppNotification,
  fetchUnreadCount,
  markNotificationRead,
} from '@/src/api/notifications';
import { getDeviceAdapters } from '@/src/device/adapters';

import { useQuery } from './useQuery';
import { invalidateQueries } from './useRevalidation';

export const NOTIFICATIONS_QUERY_KEY = 'notifications';

export type NotificationTarget = Pick<AppNotification, 'id' | 'link'>;

export function useUnreadCount(): number {
  const query = useQuery(`${NOTIFICATIONS_QUERY_KEY}/unread`, fetchUnreadCount);
  return query.data?.unreadCount ?? 0;
}

/** Marks a notification read and removes it from the tray. Offline, it stays unread. */
export function dismissNotification(notificationId: string): void {
  void getDeviceAdapters().localNotifications.cancelNotification(
    notificationId,
  );
  markNotificationRead(notificationId).then(
    () => invalidateQueries(NOTIFICATIONS_QUERY_KEY),
    () => undefined,
  );
}

/** Returns a function that dismisses a notification and opens its subject. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const navigation = useNavigation();
  return ({ id, link }) => {
    dismissNotification(id);
    navigation.dispatch(
      CommonActions.navigate(link?.screen ?? 'Notifications', link?.params),
    );
  };
}
