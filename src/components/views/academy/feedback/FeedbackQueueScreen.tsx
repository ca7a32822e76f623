import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import inboxTray from '@iconify-icons/fluent-emoji-flat/inbox-tray';
import { useNavigation } from '@react-navigation/native';

import {
  type SubmissionStatus,
  fetchFeedbackQueue,
} from '@/src/api/submissions';
import { Avatar } from '@/src/components/atoms/Avatar';
import { ListRow } from '@/src/components/atoms/ListRow';
import { SegmentedControl } from '@/src/components/atoms/SegmentedControl';
import { EmptyState } from '@/src/components/blocks/EmptyState';
import { PagedList } from '@/src/components/blocks/PagedList';
import { Screen } from '@/src/components/blocks/Screen';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { formatRelativeTime } from '@/src/locale/format';

const STATUSES: SubmissionStatus[] = ['submitted', 'reviewed'];

export function FeedbackQueueScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState<SubmissionStatus>('submitted');
  const queue = usePagedQuery(`academy/submissions/queue/${status}`, (cursor) =>
    fetchFeedbackQueue(status, cursor),
  );
  return (
    <Screen title={t('feedbackQueue.title')} isScrollable={false}>
      <SegmentedControl
        label={t('feedbackQueue.title')}
        options={STATUSES.map((value) => ({
          value,
          label: t(`feedbackQueue.${value}`),
        }))}
        value={status}
        onChange={setStatus}
      />
      <PagedList
        query={queue}
        renderItem={({ id, learner, lessonTitle, createdAt }) => (
          <ListRow
            title={learner.name}
            subtitle={`${formatRelativeTime(createdAt)} · ${lessonTitle}`}
            leading={<Avatar name={learner.name} size={48} />}
            onPress={() =>
              navigation.navigate('Submission', { submissionId: id })
            }
          />
        )}
        empty={
          <EmptyState
            emoji={inboxTray}
            title={t(`feedbackQueue.empty.${status}`)}
            message={t('feedbackQueue.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
