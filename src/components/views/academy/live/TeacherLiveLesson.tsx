import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Video from 'lucide-react-native/icons/video';

import {
  type LiveAttendee,
  type LiveLesson,
  fetchAttendees,
  recordAttendance,
} from '@/src/api/liveLessons';
import { Avatar } from '@/src/components/atoms/Avatar';
import { Badge } from '@/src/components/atoms/Badge';
import { Button } from '@/src/components/atoms/Button';
import { IconButton } from '@/src/components/atoms/IconButton';
import { ListRow } from '@/src/components/atoms/ListRow';
import { Notice } from '@/src/components/atoms/Notice';
import { Text } from '@/src/components/atoms/Text';
import { ConfirmSheet } from '@/src/components/blocks/ConfirmSheet';
import { PagedList } from '@/src/components/blocks/PagedList';
import { Screen } from '@/src/components/blocks/Screen';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';

import { LiveSummary } from './LiveSummary';

export function TeacherLiveLesson({ lesson }: { lesson: LiveLesson }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [attendeeToMark, setAttendeeToMark] = useState<LiveAttendee>();
  const attendees = usePagedQuery(
    `academy/liveLessons/${lesson.id}/attendees`,
    (cursor) => fetchAttendees(lesson.id, cursor),
  );

  function openForm(): void {
    navigation.navigate('LiveLessonForm', {
      courseId: lesson.courseId,
      itemId: lesson.id,
    });
  }

  function renderAttendee(attendee: LiveAttendee) {
    return (
      <ListRow
        title={attendee.name}
        subtitle={t(
          attendee.hasSeat ? 'attendance.hasSeat' : 'attendance.noSeat',
        )}
        leading={<Avatar name={attendee.name} size={48} />}
        trailing={
          attendee.isCompleted ? (
            <Badge tone="success" icon={Check} label={t('attendance.done')} />
          ) : (
            <Button
              isCompact
              variant="neutral"
              label={t('attendance.mark')}
              disabled={attendees.isReadOnly}
              onPress={() => setAttendeeToMark(attendee)}
              style={{ maxWidth: '40%' }}
            />
          )
        }
      />
    );
  }

  return (
    <Screen
      title={lesson.title}
      isScrollable={false}
      headerActions={
        <IconButton icon={Pencil} label={t('common.edit')} onPress={openForm} />
      }
      footer={
        lesson.phase === 'ended' ? (
          <Button label={t('liveLesson.repeat')} onPress={openForm} />
        ) : (
          <Button
            icon={Video}
            label={t(
              lesson.phase === 'open'
                ? 'liveLesson.start'
                : 'liveLesson.opensLater',
            )}
            disabled={lesson.phase !== 'open'}
            onPress={() =>
              navigation.navigate('LiveRoom', { lessonId: lesson.id })
            }
          />
        )
      }
    >
      <PagedList
        query={attendees}
        header={
          <>
            <LiveSummary lesson={lesson} />
            <Text role="heading" variant="subheading">
              {t('attendance.title')}
            </Text>
          </>
        }
        renderItem={renderAttendee}
        empty={<Notice tone="brand" message={t('attendance.empty')} />}
      />
      {attendeeToMark && (
        <ConfirmSheet
          isOpen
          onClose={() => setAttendeeToMark(undefined)}
          title={attendeeToMark.name}
          message={t('attendance.markMessage')}
          confirmLabel={t('attendance.confirm')}
          onConfirm={() =>
            recordAttendance(lesson.id, attendeeToMark.id).then(
              attendees.refresh,
            )
          }
        />
      )}
    </Screen>
  );
}
