import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Video from 'lucide-react-native/icons/video';

import { type Submission, deleteSubmission } from '@/src/api/submissions';
import { Avatar } from '@/src/components/atoms/Avatar';
import { Button } from '@/src/components/atoms/Button';
import { Card } from '@/src/components/atoms/Card';
import { IconButton } from '@/src/components/atoms/IconButton';
import { Notice } from '@/src/components/atoms/Notice';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { ConfirmSheet } from '@/src/components/blocks/ConfirmSheet';
import { Screen } from '@/src/components/blocks/Screen';

import { ChatButton } from '../shared/ChatButton';
import { TeacherName } from '../shared/TeacherName';
import { TeacherUnavailableNotice } from '../shared/TeacherUnavailableNotice';
import { VideoComparison } from './VideoComparison';

export function LearnerFeedback({ submission }: { submission: Submission }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);
  const { lesson, teacher, feedback, feedbackVideo, isTeacherUnavailable } =
    submission;

  async function deleteAttempt(): Promise<void> {
    await deleteSubmission(submission.id);
    navigation.goBack();
  }

  return (
    <Screen
      title={lesson.title}
      headerActions={
        <IconButton
          icon={Trash2}
          label={t('submission.delete')}
          onPress={() => setIsDeleting(true)}
        />
      }
      footer={
        <Row gap="xs">
          <Button
            grow
            icon={Video}
            label={t('submission.recordAgain')}
            disabled={isTeacherUnavailable}
            onPress={() =>
              navigation.navigate('RecordSign', { lessonId: lesson.id })
            }
          />
          <ChatButton threadId={submission.enrollmentId} />
        </Row>
      }
    >
      <VideoComparison
        videos={[
          feedbackVideo
            ? { label: t('submission.teacherVideo'), source: feedbackVideo }
            : { label: t('videoField.lesson_video'), source: lesson.video },
          { label: t('submission.ownVideo'), source: submission.video },
        ]}
      />
      {isTeacherUnavailable && <TeacherUnavailableNotice />}
      {submission.status === 'submitted' && !isTeacherUnavailable && (
        <Notice icon={Clock} message={t('submission.waiting')} />
      )}
      {submission.status === 'reviewed' && (
        <Card tint="brandSurface" gap="sm">
          <Row gap="sm">
            <Avatar name={teacher.name} size={48} />
            <Column grow>
              <Text variant="label">{t('submission.title')}</Text>
              <TeacherName name={teacher.name} />
            </Column>
          </Row>
          <Text selectable>{feedback ?? t('submission.videoOnly')}</Text>
        </Card>
      )}
      <ConfirmSheet
        isOpen={isDeleting}
        onClose={() => setIsDeleting(false)}
        title={t('submission.delete')}
        message={t('submission.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={deleteAttempt}
      />
    </Screen>
  );
}
