import { useTranslation } from 'react-i18next';

import PhoneOff from 'lucide-react-native/icons/phone-off';

import type { Booking } from '@/src/api/bookings';
import { Button } from '@/src/components/atoms/Button';
import { Card } from '@/src/components/atoms/Card';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { MediaNotice } from '@/src/components/blocks/MediaNotice';
import {
  type ConsentProps,
  RecordingConsent,
} from '@/src/components/blocks/RecordingConsent';
import { Screen } from '@/src/components/blocks/Screen';
import { SelfView } from '@/src/components/blocks/SelfView';
import { formatDuration } from '@/src/helpers/duration';
import type { CallMedia } from '@/src/hooks/useCallMedia';

import { RingCountdown } from './RingCountdown';

interface OutgoingRingProps extends ConsentProps {
  booking: Booking;
  name: string;
  remainingSeconds: number;
  media: CallMedia;
  onCancel: () => void;
}

/** The caller's wait for an answer, which is also the caller's pre-call check. */
export function OutgoingRing({
  booking,
  name,
  remainingSeconds,
  media,
  onCancel,
  ...consentProps
}: OutgoingRingProps) {
  const { t } = useTranslation();
  return (
    <Screen
      footer={
        <Button
          variant="danger"
          icon={PhoneOff}
          label={t('ring.cancel')}
          onPress={onCancel}
        />
      }
    >
      <Column gap="sm" justify="center" style={{ flexGrow: 1 }}>
        <RingCountdown
          name={name}
          remainingSeconds={remainingSeconds}
          size={148}
          trailColor="inset"
        />
        <Column>
          <Text role="heading" variant="heading" color="brand" align="center">
            {t('ring.calling', { name })}
          </Text>
          <Text role="timer" variant="subheading" align="center">
            {formatDuration(remainingSeconds)}
          </Text>
          <Text variant="caption" color="secondaryText" align="center">
            {t(booking.paidAmount > 0 ? 'ring.refundNote' : 'ring.freeNote')}
          </Text>
        </Column>
      </Column>
      <MediaNotice media={media} />
      {!media.failure && (
        <Card tint="brandSurface" padding="sm">
          <Row gap="sm">
            <SelfView media={media} style={{ width: 96, height: 128 }} />
            <Column grow>
              <Text variant="label">{t('preCall.getReady')}</Text>
              <Text variant="caption" color="secondaryText">
                {t('preCall.framing')}
              </Text>
            </Column>
          </Row>
        </Card>
      )}
      <RecordingConsent isEmergency={booking.isEmergency} {...consentProps} />
    </Screen>
  );
}
