import { useTranslation } from 'react-i18next';

import { openSettings } from 'expo-linking';
import MicOff from 'lucide-react-native/icons/mic-off';
import VideoOff from 'lucide-react-native/icons/video-off';

import { Button } from '@/src/components/atoms/Button';
import { Notice } from '@/src/components/atoms/Notice';
import type { CallMedia } from '@/src/hooks/useCallMedia';

import { ButtonRow } from './ButtonRow';

/** Explains a camera or microphone that did not open, and offers the ways to repair it. */
export function MediaNotice({ media }: { media: CallMedia }) {
  const { t } = useTranslation();
  const { failure, isMicrophoneDenied } = media;
  if (!failure && !isMicrophoneDenied) {
    return null;
  }
  return (
    <>
      <Notice
        tone={failure ? 'danger' : 'accent'}
        icon={failure ? VideoOff : MicOff}
        message={t(
          failure ? `call.camera.${failure}` : 'call.microphoneDenied',
        )}
      />
      <ButtonRow>
        {failure !== 'unavailable' && (
          <Button
            grow
            isCompact
            variant="outline"
            label={t('common.openSettings')}
            onPress={() => openSettings()}
          />
        )}
        <Button
          grow
          isCompact
          variant="neutral"
          label={t('common.retry')}
          onPress={media.retry}
        />
      </ButtonRow>
    </>
  );
}
