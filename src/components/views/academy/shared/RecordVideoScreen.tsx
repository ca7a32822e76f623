import { useTranslation } from 'react-i18next';

import { useNavigation } from '@react-navigation/native';

import { Screen } from '@/src/components/blocks/Screen';
import { VideoRecorder } from '@/src/components/blocks/VideoRecorder';
import { useRouteParams } from '@/src/hooks/useRouteParams';

import { MAX_SECONDS_BY_KIND, recordingListeners } from './recordingRequests';

/** Records or picks the video of a VideoField. */
export function RecordVideoScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, requestId } = useRouteParams<'RecordVideo'>();
  return (
    <Screen title={t(`videoField.${kind}`)}>
      <VideoRecorder
        kind={kind}
        maxSeconds={MAX_SECONDS_BY_KIND[kind]}
        canPick
        hasAudio={kind !== 'quiz_video'}
        submitLabel={t('videoField.use')}
        onUploaded={(media) => {
          recordingListeners.get(requestId)?.(media);
          if (navigation.isFocused()) {
            navigation.goBack();
          }
        }}
      />
    </Screen>
  );
}
