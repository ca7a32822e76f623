import { useTranslation } from 'react-i18next';

import type { Media } from '@/src/api/media';
import { createSubmission } from '@/src/api/submissions';
import { useRouteParams } from '@/src/hooks/useRouteParams';
import { showToast } from '@/src/store/toastStore';

import { RecorderScreen } from '../shared/RecorderScreen';

const MAX_SUBMISSION_SECONDS = 30;

export function RecordSignScreen() {
  const { t } = useTranslation();
  const { lessonId } = useRouteParams<'RecordSign'>();

  async function submitClip(video: Media): Promise<void> {
    await createSubmission({ lessonId, videoId: video.id });
    showToast(t('lesson.submitted'));
  }

  return (
    <RecorderScreen
      title={t('lesson.record')}
      kind="submission"
      maxSeconds={MAX_SUBMISSION_SECONDS}
      submitLabel={t('lesson.submit')}
      onUploaded={submitClip}
    />
  );
}
