import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { object, string } from 'yup';

import { type Submission, giveFeedback } from '@/src/api/submissions';
import { IconButton } from '@/src/components/atoms/IconButton';
import { DraftFormScreen } from '@/src/components/blocks/DraftFormScreen';
import { FormTextField } from '@/src/components/blocks/FormTextField';
import { showToast } from '@/src/store/toastStore';

import { VideoField } from '../shared/VideoField';
import { useKeyedForm } from '../shared/useKeyedForm';
import { VideoComparison } from './VideoComparison';

interface FeedbackValues {
  text: string;
  videoId: string;
}

export function FeedbackForm({ submission }: { submission: Submission }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { learner, lesson, feedback, feedbackVideo } = submission;
  const draftForm = useKeyedForm<FeedbackValues>(
    `feedback/${submission.id}`,
    () => ({ text: feedback ?? '', videoId: feedbackVideo?.id ?? '' }),
    object({
      text: string()
        .trim()
        .when('videoId', {
          is: '',
          then: (schema) => schema.required(t('errors.feedback_empty')),
        }),
    }),
  );
  const { control } = draftForm.form;

  async function sendFeedback({ text, videoId }: FeedbackValues) {
    await giveFeedback(submission.id, { text, videoId: videoId || null });
    showToast(t('feedback.sent'));
  }

  return (
    <DraftFormScreen
      title={lesson.title}
      draftForm={draftForm}
      submitLabel={t('feedback.send')}
      headerActions={
        <IconButton
          icon={MessageCircle}
          label={t('feedback.openChat', { name: learner.name })}
          onPress={() =>
            navigation.navigate('TeacherChat', {
              threadId: submission.enrollmentId,
            })
          }
        />
      }
      onSave={sendFeedback}
    >
      <VideoComparison
        videos={[
          { label: t('videoField.lesson_video'), source: lesson.video },
          { label: learner.name, source: submission.video },
        ]}
      />
      <FormTextField
        control={control}
        name="text"
        label={t('feedback.text')}
        multiline
        maxLength={2000}
      />
      <Controller
        control={control}
        name="videoId"
        rules={{ deps: ['text'] }}
        render={({ field }) => (
          <VideoField
            kind="feedback"
            value={field.value}
            savedVideo={feedbackVideo}
            onChange={field.onChange}
          />
        )}
      />
    </DraftFormScreen>
  );
}
