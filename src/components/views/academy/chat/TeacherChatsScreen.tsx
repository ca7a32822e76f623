import { useTranslation } from 'react-i18next';

import speechBalloon from '@iconify-icons/fluent-emoji-flat/speech-balloon';
import { useNavigation } from '@react-navigation/native';

import { type ChatThreadSummary, fetchTeacherThreads } from '@/src/api/chat';
import { Avatar } from '@/src/components/atoms/Avatar';
import { Card } from '@/src/components/atoms/Card';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { EmptyState } from '@/src/components/blocks/EmptyState';
import { PagedList } from '@/src/components/blocks/PagedList';
import { Screen } from '@/src/components/blocks/Screen';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { formatRelativeTime } from '@/src/locale/format';

import { UnreadCount } from '../shared/UnreadCount';

function ThreadCard({ thread }: { thread: ChatThreadSummary }) {
  const navigation = useNavigation();
  return (
    <Card
      padding="sm"
      onPress={() =>
        navigation.navigate('TeacherChat', { threadId: thread.id })
      }
    >
      <Row gap="sm">
        <Avatar name={thread.peer.name} />
        <Column grow>
          <Text variant="label">{thread.peer.name}</Text>
          <Text
            variant={thread.unreadCount > 0 ? 'captionStrong' : 'caption'}
            numberOfLines={1}
          >
            {thread.lastMessageText}
          </Text>
          <Text variant="tab" color="secondaryText" numberOfLines={1}>
            {formatRelativeTime(thread.lastMessageAt)} · {thread.courseTitle}
          </Text>
        </Column>
        <UnreadCount count={thread.unreadCount} />
      </Row>
    </Card>
  );
}

export function TeacherChatsScreen() {
  const { t } = useTranslation();
  const threads = usePagedQuery('academy/teacherThreads', fetchTeacherThreads);
  return (
    <Screen title={t('teacherChats.title')} isScrollable={false}>
      <PagedList
        query={threads}
        renderItem={(thread) => <ThreadCard thread={thread} />}
        empty={
          <EmptyState
            emoji={speechBalloon}
            title={t('teacherChats.emptyTitle')}
            message={t('teacherChats.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
