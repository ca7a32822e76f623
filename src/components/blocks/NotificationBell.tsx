import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';

import { CountBadge } from '@/src/components/atoms/CountBadge';
import { IconButton } from '@/src/components/atoms/IconButton';
import { useUnreadCount } from '@/src/hooks/useNotifications';

export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <View>
      <IconButton
        icon={Bell}
        label={
          unreadCount > 0
            ? t('notifications.titleWithUnread', { unreadCount })
            : t('activity.Notifications')
        }
        onPress={() => navigation.navigate('Notifications')}
      />
      <CountBadge count={unreadCount} />
    </View>
  );
}
