import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import VideoOff from 'lucide-react-native/icons/video-off';

import { Icon } from '@/src/components/atoms/Icon';
import { Spinner } from '@/src/components/atoms/Spinner';
import { Column } from '@/src/components/atoms/Stack';
import { getDeviceAdapters } from '@/src/device/adapters';
import type { CallMedia } from '@/src/hooks/useCallMedia';
import { radii, useTheme } from '@/src/theme';

interface SelfViewProps {
  media: CallMedia;
  style: StyleProp<ViewStyle>;
}

/** The whole picture that the other side receives, so that the user can frame both hands. */
export function SelfView({ media, style }: SelfViewProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { VideoView } = getDeviceAdapters().webrtc;
  return (
    <Column
      accessible
      role="img"
      aria-label={t('call.selfView')}
      align="center"
      justify="center"
      style={[
        {
          overflow: 'hidden',
          borderRadius: radii.card,
          backgroundColor: colors.videoPlaceholder,
        },
        style,
      ]}
    >
      {media.localMedia ? (
        <VideoView
          stream={media.localMedia.stream}
          fit="contain"
          isMirrored={media.facing === 'front'}
          isOnTop
          style={StyleSheet.absoluteFill}
        />
      ) : media.failure ? (
        <Icon icon={VideoOff} size={32} color="onDark" />
      ) : (
        <Spinner color="onDark" />
      )}
    </Column>
  );
}
