import { useTranslation } from 'react-i18next';

import { useRouteParams } from '@/src/hooks/useRouteParams';

import { RecorderScreen } from './RecorderScreen';
import { MAX_SECONDS_BY_KIND, recordingListeners } from './recordingRequests';

/** Records or picks the video of a VideoField. */
export function RecordVideoScreen() {
  const { t } = useTranslation();
  const { kind, requestId } = useRouteParams<'RecordVideo'>();
  return (
    <RecorderScreen
      title={t(`videoField.${kind}`)}
      kind={kind}
      maxSeconds={MAX_SECONDS_BY_KIND[kind]}
      canPick
      hasAudio={kind !== 'quiz_video'}
      submitLabel={t('videoField.use')}
      onUploaded={(media) => recordingListeners.get(requestId)?.(media)}
    />
  );
}
