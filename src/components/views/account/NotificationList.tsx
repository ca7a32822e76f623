import { useTranslation } from 'react-i18next';

import bell from '@iconify-icons/fluent-emoji-flat/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';

import {
  fetchNotifications,
  markAllNotificationsRead,
} from '@/src/api/notifications';
import { Button } from '@/src/components/atoms/Button';
import { Row } from '@/src/components/atoms/Stack';
import { EmptyState } from '@/src/components/blocks/EmptyState';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import { PagedList } from '@/src/components/blocks/PagedList';
import { getDeviceAdapters } from '@/src/device/adapters';
import { useAction } from '@/src/hooks/useAction';
import {
  NOTIFICATIONS_QUERY_KEY,
  dismissNotification,
  useOpenNotification,
  useUnreadCount,
} from '@/src/hooks/useNotifications';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { invalidateQueries } from '@/src/hooks/useRevalidation';

import { NotificationPermissionNotice } from './NotificationPermissionNotice';
import { NotificationRow } from './NotificationRow';

export function NotificationList() {
  const { t } = useTranslation();
  const query = usePagedQuery(NOTIFICATIONS_QUERY_KEY, fetchNotifications);
  const unreadCount = useUnreadCount();
  const openNotification = useOpenNotification();
  const markAllRead = useAction(async () => {
    await markAllNotificationsRead();
    invalidateQueries(NOTIFICATIONS_QUERY_KEY);
    const { localNotifications } = getDeviceAdapters();
    await Promise.all(
      (query.data ?? [])
        .filter(({ read }) => !read)
        .map(({ id }) => localNotifications.cancelNotification(id)),
    );
  });

  return (
    <PagedList
      query={query}
      header={
        <>
          <NotificationPermissionNotice />
          {unreadCount > 0 && !query.isReadOnly && (
            <Row justify="flex-end">
              <Button
                variant="link"
                isCompact
                icon={CheckCheck}
                label={t('notifications.markAllRead')}
                isLoading={markAllRead.isPending}
                onPress={() => markAllRead.run()}
              />
            </Row>
          )}
          <ErrorNotice error={markAllRead.error} />
        </>
      }
      empty={
        <EmptyState
          emoji={bell}
          title={t('notifications.emptyTitle')}
          message={t('notifications.emptyMessage')}
        />
      }
      renderItem={(notification) => (
        <NotificationRow
          notification={notification}
          onPress={() =>
            notification.link
              ? openNotification(notification)
              : dismissNotification(notification.id)
          }
        />
      )}
    />
  );
}
