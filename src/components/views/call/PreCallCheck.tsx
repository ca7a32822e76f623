import { useTranslation } from 'react-i18next';

import Clock from 'lucide-react-native/icons/clock';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Video from 'lucide-react-native/icons/video';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { Booking } from '@/src/api/bookings';
import { Button } from '@/src/components/atoms/Button';
import { IconButton } from '@/src/components/atoms/IconButton';
import { Notice } from '@/src/components/atoms/Notice';
import { Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { MediaNotice } from '@/src/components/blocks/MediaNotice';
import {
  type ConsentProps,
  RecordingConsent,
} from '@/src/components/blocks/RecordingConsent';
import { Screen } from '@/src/components/blocks/Screen';
import { SelfView } from '@/src/components/blocks/SelfView';
import { canJoinBooking } from '@/src/helpers/bookingRules';
import type { CallMedia } from '@/src/hooks/useCallMedia';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { formatDateTime } from '@/src/locale/format';
import { radii } from '@/src/theme';

interface PreCallCheckProps extends ConsentProps {
  booking: Booking;
  name: string;
  serverTime: number;
  media: CallMedia;
  onJoin: () => void;
}

export function PreCallCheck({
  booking,
  name,
  serverTime,
  media,
  onJoin,
  ...consentProps
}: PreCallCheckProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isOpen = canJoinBooking(booking, serverTime);
  return (
    <Screen
      title={t('preCall.title', { name })}
      footer={
        <Button
          icon={Video}
          label={t(booking.connectedAt ? 'call.return' : 'preCall.join')}
          disabled={!isOpen || !isOnline || !media.localMedia}
          onPress={onJoin}
        />
      }
    >
      {!isOnline && (
        <Notice icon={WifiOff} message={t('errors.network_error')} />
      )}
      {!isOpen && (
        <Notice
          icon={Clock}
          message={
            booking.status === 'confirmed'
              ? t('preCall.opensAt', { time: formatDateTime(booking.opensAt) })
              : t('preCall.notConfirmed')
          }
        />
      )}
      <MediaNotice media={media} />
      <SelfView
        media={media}
        style={{ flexGrow: 1, minHeight: 200, borderRadius: radii.hero }}
      />
      {media.localMedia && (
        <Row gap="xs">
          <Text variant="caption" color="secondaryText" style={{ flex: 1 }}>
            {t('preCall.framing')}
          </Text>
          <IconButton
            icon={media.isMuted ? MicOff : Mic}
            variant={media.isMuted ? 'brand' : 'neutral'}
            label={t(media.isMuted ? 'call.unmute' : 'call.mute')}
            onPress={media.toggleMute}
          />
          <IconButton
            icon={SwitchCamera}
            label={t('call.flip')}
            onPress={media.flipCamera}
          />
        </Row>
      )}
      <RecordingConsent isEmergency={booking.isEmergency} {...consentProps} />
    </Screen>
  );
}
