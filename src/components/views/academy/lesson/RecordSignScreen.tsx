import { useTranslation } from 'react-i18next';

import { useNavigation } from '@react-navigation/native';

import type { Media } from '@/src/api/media';
import { createSubmission } from '@/src/api/submissions';
import { Screen } from '@/src/components/blocks/Screen';
import { VideoRecorder } from '@/src/components/blocks/VideoRecorder';
import { useRouteParams } from '@/src/hooks/useRouteParams';
import { showToast } from '@/src/store/toastStore';

const MAX_SUBMISSION_SECONDS = 30;

export function RecordSignScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lessonId } = useRouteParams<'RecordSign'>();

  async function submitClip(video: Media): Promise<void> {
    await createSubmission({ lessonId, videoId: video.id });
    showToast(t('lesson.submitted'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen title={t('lesson.record')}>
      <VideoRecorder
        kind="submission"
        maxSeconds={MAX_SUBMISSION_SECONDS}
        submitLabel={t('lesson.submit')}
        onUploaded={submitClip}
      />
    </Screen>
  );
}
