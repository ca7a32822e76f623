import { useContext, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { NavigationContainerRefContext } from '@react-navigation/native';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

import type { AppNotification } from '@/src/api/notifications';
import { getDeviceAdapters } from '@/src/device/adapters';
import type { NotificationData } from '@/src/device/localNotifications/types';
import {
  NOTIFICATIONS_QUERY_KEY,
  dismissNotification,
  useOpenNotification,
} from '@/src/hooks/useNotifications';
import { invalidateQueries } from '@/src/hooks/useRevalidation';
import { useSocketEvent } from '@/src/hooks/useSocketEvent';
import { registerLocalData } from '@/src/store/localData';
import { showToast } from '@/src/store/toastStore';

function clearNotificationTray(): Promise<void> {
  return getDeviceAdapters().localNotifications.cancelAllNotifications();
}

registerLocalData({
  erase: clearNotificationTray,
  eraseDeletedData: clearNotificationTray,
});

/** Shows each notification that arrives over the socket, and opens the subject of a pressed one. */
export function NotificationDelivery() {
  const { t } = useTranslation();
  const container = useContext(NavigationContainerRefContext);
  const openNotification = useOpenNotification();

  function isSubjectVisible({ link }: AppNotification): boolean {
    const route = container?.getCurrentRoute() as
      { name: string; params?: Record<string, unknown> } | undefined;
    return (
      AppState.currentState !== 'background' &&
      link !== null &&
      route?.name === link.screen &&
      Object.entries(link.params).every(
        ([name, value]) => route.params?.[name] === value,
      )
    );
  }

  async function showNotification({ id, title, body, link }: AppNotification) {
    const { localNotifications } = getDeviceAdapters();
    if ((await localNotifications.getPermission()) === 'denied') {
      showToast(`${title}\n${body}`, 'brand');
      await notificationAsync(NotificationFeedbackType.Success);
      return;
    }
    await localNotifications.showNotification({
      id,
      channel: 'updates',
      channelName: t('notifications.channel'),
      title,
      body,
      data: { notificationId: id, link: JSON.stringify(link) },
    });
  }

  useSocketEvent('notification:new', (notification) => {
    invalidateQueries(NOTIFICATIONS_QUERY_KEY);
    if (isSubjectVisible(notification)) {
      dismissNotification(notification.id);
    } else {
      void showNotification(notification);
    }
  });
  useSocketEvent('notification:read', () =>
    invalidateQueries(NOTIFICATIONS_QUERY_KEY),
  );

  const handlePress = useEffectEvent(
    ({ notificationId, link }: NotificationData) => {
      if (notificationId && link) {
        openNotification({ id: notificationId, link: JSON.parse(link) });
      }
    },
  );
  useEffect(
    () =>
      getDeviceAdapters().localNotifications.addPressListener((data) =>
        handlePress(data),
      ),
    [],
  );

  return null;
}
