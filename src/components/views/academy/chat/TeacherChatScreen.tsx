import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import speechBalloon from '@iconify-icons/fluent-emoji-flat/speech-balloon';
import { isSameDay } from 'date-fns/isSameDay';
import Flag from 'lucide-react-native/icons/flag';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';

import { fetchMessages, fetchThread } from '@/src/api/chat';
import { Badge } from '@/src/components/atoms/Badge';
import { IconButton } from '@/src/components/atoms/IconButton';
import { Notice } from '@/src/components/atoms/Notice';
import { Spinner } from '@/src/components/atoms/Spinner';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { TextField } from '@/src/components/atoms/TextField';
import { EmptyState } from '@/src/components/blocks/EmptyState';
import { QueryState } from '@/src/components/blocks/QueryState';
import { ReportSheet } from '@/src/components/blocks/ReportSheet';
import { Screen } from '@/src/components/blocks/Screen';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useQuery } from '@/src/hooks/useQuery';
import { useRouteParams } from '@/src/hooks/useRouteParams';
import { formatDate } from '@/src/locale/format';
import { enqueueMessage } from '@/src/store/chatStore';
import { sizes, spacing } from '@/src/theme';

import { useDraft } from '../shared/useDraft';
import { MessageBubble } from './MessageBubble';
import { type ChatRow, useChatRows } from './useChatRows';

const MAX_MESSAGE_LENGTH = 2000;

function Composer({ threadId }: { threadId: string }) {
  const { t } = useTranslation();
  const [text = '', setText] = useDraft<string>(`chat/${threadId}`);

  function sendText(): void {
    void enqueueMessage(threadId, text.trim());
    setText(undefined);
  }

  return (
    <Row gap="xs" align="flex-end">
      <Column grow>
        <TextField
          label={t('chat.message')}
          isLabelHidden
          placeholder={t('chat.message')}
          multiline
          maxLength={MAX_MESSAGE_LENGTH}
          value={text}
          onChangeText={(newText) => setText(newText || undefined)}
          style={{ minHeight: sizes.button, maxHeight: 3 * sizes.button }}
        />
      </Column>
      <IconButton
        icon={SendHorizontal}
        isDirectional
        variant="primary"
        size={sizes.button}
        label={t('chat.send')}
        disabled={text.trim() === ''}
        onPress={sendText}
      />
    </Row>
  );
}

function DayLabel({ row, olderRow }: { row: ChatRow; olderRow?: ChatRow }) {
  const { sentAt } = row;
  if (!sentAt || (olderRow?.sentAt && isSameDay(sentAt, olderRow.sentAt))) {
    return null;
  }
  return (
    <Row justify="center">
      <Badge label={formatDate(sentAt)} />
    </Row>
  );
}

export function TeacherChatScreen() {
  const { t } = useTranslation();
  const { threadId } = useRouteParams<'TeacherChat'>();
  const [isReporting, setIsReporting] = useState(false);
  const { data: thread, refresh: refreshThread } = useQuery(
    `academy/threads/${threadId}`,
    () => fetchThread(threadId),
  );
  const history = usePagedQuery(`academy/messages/${threadId}`, (cursor) =>
    fetchMessages(threadId, cursor),
  );
  const rows = useChatRows(threadId, history.data ?? []);

  function closeReportSheet(): void {
    setIsReporting(false);
    // The sheet may have blocked the peer.
    void refreshThread();
  }

  return (
    <Screen
      title={thread?.peer.name ?? t('chat.title')}
      isScrollable={false}
      headerActions={
        thread && (
          <IconButton
            icon={Flag}
            label={t('report.title')}
            onPress={() => setIsReporting(true)}
          />
        )
      }
      footer={
        thread?.isTeacherUnavailable ? (
          <Notice message={t('chat.unavailable', { name: thread.peer.name })} />
        ) : (
          history.data && <Composer key={threadId} threadId={threadId} />
        )
      }
    >
      {thread && (
        <Text variant="caption" color="secondaryText" align="center">
          {thread.courseTitle}
        </Text>
      )}
      <QueryState query={history}>
        {() =>
          rows.length === 0 ? (
            <EmptyState
              emoji={speechBalloon}
              title={t(
                thread?.isTeacherUnavailable ? 'chat.noMessages' : 'chat.empty',
              )}
            />
          ) : (
            // FlashList cannot be inverted, which is what keeps a chat at its newest message.
            <FlatList
              inverted
              data={rows}
              renderItem={({ item, index }) => (
                <Column gap="xs" style={{ paddingTop: spacing.xs }}>
                  <DayLabel row={item} olderRow={rows[index + 1]} />
                  <MessageBubble row={item} />
                </Column>
              )}
              ListFooterComponent={history.hasMore ? <Spinner /> : null}
              onEndReached={history.loadMore}
              keyboardShouldPersistTaps="handled"
              showsVerticalScrollIndicator={false}
            />
          )
        }
      </QueryState>
      {thread && (
        <ReportSheet
          isOpen={isReporting}
          onClose={closeReportSheet}
          user={thread.peer}
        />
      )}
    </Screen>
  );
}
