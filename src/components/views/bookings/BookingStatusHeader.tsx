import { useTranslation } from 'react-i18next';

import checkMark from '@iconify-icons/fluent-emoji-flat/check-mark-button';
import creditCard from '@iconify-icons/fluent-emoji-flat/credit-card';
import crossMark from '@iconify-icons/fluent-emoji-flat/cross-mark';
import handshake from '@iconify-icons/fluent-emoji-flat/handshake';
import hourglass from '@iconify-icons/fluent-emoji-flat/hourglass-not-done';
import returnArrow from '@iconify-icons/fluent-emoji-flat/right-arrow-curving-left';
import videoCamera from '@iconify-icons/fluent-emoji-flat/video-camera';

import { type Booking, getDisplayStatus } from '@/src/api/bookings';
import { Card } from '@/src/components/atoms/Card';
import { Emoji, type EmojiData } from '@/src/components/atoms/Emoji';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { canJoinBooking, hasVisitStarted } from '@/src/helpers/bookingRules';
import type { TranslationKey } from '@/src/locale/i18n';

const STATUS_EMOJIS: Record<Booking['status'], EmojiData> = {
  quoted: creditCard,
  paid: hourglass,
  confirmed: checkMark,
  in_call: videoCamera,
  completed: handshake,
  cancelled: crossMark,
  refunded: returnArrow,
  failed: creditCard,
};

export interface BookingViewProps {
  booking: Booking;
  isProvider: boolean;
  now: number;
}

function getHintKey({
  booking,
  isProvider,
  now,
}: BookingViewProps): TranslationKey {
  const { status, mode, endReason } = booking;
  if (endReason) {
    return endReason === 'user_cancelled' && !isProvider
      ? 'booking.youCancelled'
      : `booking.reason.${endReason}`;
  }
  if (status === 'quoted') {
    return 'booking.hint.quoted';
  }
  if (status === 'paid') {
    const userKey =
      mode === 'instant' ? 'booking.hint.ringing' : 'booking.hint.paid';
    return isProvider ? 'booking.hint.request' : userKey;
  }
  if (canJoinBooking(booking, now)) {
    return 'booking.hint.open';
  }
  if (hasVisitStarted(booking, now)) {
    return booking.disagreement && !isProvider
      ? 'booking.hint.reported'
      : 'booking.hint.started';
  }
  return mode === 'in_person'
    ? 'booking.hint.in_person'
    : 'booking.hint.remote';
}

/** Where the booking stands, and what happens next. */
export function BookingStatusHeader(props: BookingViewProps) {
  const { t } = useTranslation();
  const status = getDisplayStatus(props.booking);
  return (
    <Card role="status" tint="accentSurface">
      <Row gap="md">
        <Emoji emoji={STATUS_EMOJIS[status]} size={52} />
        <Column grow>
          <Text variant="subheading">{t(`booking.status.${status}`)}</Text>
          <Text variant="caption" color="secondaryText">
            {t(getHintKey(props))}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
