import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { IconButton } from '@/src/components/atoms/IconButton';
import { sizes } from '@/src/theme';

import { UnreadCount } from './UnreadCount';

interface ChatButtonProps {
  threadId: string;
  unreadCount?: number;
}

export function ChatButton({ threadId, unreadCount = 0 }: ChatButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <IconButton
        icon={MessageCircle}
        variant="outline"
        size={sizes.button}
        label={
          unreadCount > 0
            ? t('chat.unreadCount', { count: unreadCount })
            : t('chat.open')
        }
        onPress={() => navigation.navigate('TeacherChat', { threadId })}
      />
      <View
        aria-hidden
        style={{
          position: 'absolute',
          top: -4,
          end: -4,
          pointerEvents: 'none',
        }}
      >
        <UnreadCount count={unreadCount} />
      </View>
    </View>
  );
}
