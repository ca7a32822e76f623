import { useTranslation } from 'react-i18next';

import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';

import { fetchOwnSubmissions } from '@/src/api/submissions';
import { Button } from '@/src/components/atoms/Button';
import { IconTile } from '@/src/components/atoms/IconTile';
import { ListRow } from '@/src/components/atoms/ListRow';
import { Column } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { formatRelativeTime } from '@/src/locale/format';

/** The learner's submissions for one lesson. */
export function AttemptList({ lessonId }: { lessonId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attempts = usePagedQuery(
    `academy/submissions/lessons/${lessonId}`,
    (cursor) => fetchOwnSubmissions(lessonId, cursor),
  );
  if (!attempts.data?.length) {
    return <ErrorNotice error={attempts.error} />;
  }
  return (
    <Column gap="xs">
      <Text role="heading" variant="subheading">
        {t('lesson.attempts')}
      </Text>
      {attempts.data.map(({ id, status, createdAt }) => (
        <ListRow
          key={id}
          title={t(`submission.status.${status}`)}
          subtitle={formatRelativeTime(createdAt)}
          leading={
            status === 'reviewed' ? (
              <IconTile icon={MessageSquareText} tone="success" isRound />
            ) : (
              <IconTile icon={Clock} tone="neutral" isRound />
            )
          }
          onPress={() =>
            navigation.navigate('Submission', { submissionId: id })
          }
        />
      ))}
      {attempts.hasMore && (
        <Button
          isCompact
          variant="link"
          label={t('lesson.moreAttempts')}
          onPress={attempts.loadMore}
        />
      )}
    </Column>
  );
}
