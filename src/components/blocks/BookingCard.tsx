import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Star from 'lucide-react-native/icons/star';
import Video from 'lucide-react-native/icons/video';

import { type Booking, getDisplayStatus } from '@/src/api/bookings';
import { Avatar } from '@/src/components/atoms/Avatar';
import { Badge } from '@/src/components/atoms/Badge';
import { Button } from '@/src/components/atoms/Button';
import { Card } from '@/src/components/atoms/Card';
import { Icon } from '@/src/components/atoms/Icon';
import { Pressable } from '@/src/components/atoms/Pressable';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { canCancelBooking, canJoinBooking } from '@/src/helpers/bookingRules';
import { useIsProviderOf } from '@/src/hooks/useBooking';
import { useServerTime } from '@/src/hooks/useServerTime';
import { formatDateTime } from '@/src/locale/format';
import type { Tone } from '@/src/theme';

import { BookingRequestActions } from './BookingRequestActions';
import { CancelBookingSheet } from './CancelBookingSheet';

const STATUS_TONES: Record<Booking['status'], Tone> = {
  quoted: 'accent',
  paid: 'accent',
  confirmed: 'success',
  in_call: 'brand',
  completed: 'neutral',
  cancelled: 'neutral',
  refunded: 'neutral',
  failed: 'danger',
};

interface BookingCardProps {
  booking: Booking;
  isReadOnly: boolean;
}

/** A booking in a list, seen from either side, with its next action. */
export function BookingCard({ booking, isReadOnly }: BookingCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useServerTime(5000);
  const isProvider = useIsProviderOf(booking);
  const [cancellingId, setCancellingId] = useState<string>();
  const { id: bookingId, status, mode } = booking;
  const name =
    (isProvider ? booking.user : booking.provider)?.name ??
    t('booking.deletedAccount');
  const isRequest = isProvider && status === 'paid';
  const openDetail = () => navigation.navigate('BookingDetail', { bookingId });

  function renderAction() {
    const props = { isCompact: true, disabled: isReadOnly };
    if (canJoinBooking(booking, now)) {
      return (
        <Button
          {...props}
          icon={Video}
          label={t('booking.join')}
          onPress={() => navigation.navigate('Call', { bookingId })}
        />
      );
    }
    if (canCancelBooking(booking, isProvider, now)) {
      return (
        <Button
          {...props}
          variant="link"
          label={t('common.cancel')}
          onPress={() => setCancellingId(bookingId)}
        />
      );
    }
    return (
      !isProvider &&
      status === 'completed' &&
      booking.rating === null && (
        <Button
          {...props}
          variant="outline"
          icon={Star}
          label={t('booking.rate')}
          onPress={openDetail}
        />
      )
    );
  }

  return (
    <Card padding="sm">
      <Pressable onPress={openDetail}>
        <Row gap="sm">
          <Avatar name={name} size={48} />
          <Column grow>
            <Text variant="label">{name}</Text>
            <Text variant="caption">{formatDateTime(booking.startAt)}</Text>
            <Text variant="caption" color="secondaryText">
              {t(`booking.mode.${booking.isEmergency ? 'emergency' : mode}`)}
              {' · '}
              {t('common.minutes', {
                count: booking.billedMinutes ?? booking.durationMin,
              })}
            </Text>
            {isRequest && booking.address !== null && (
              <Text variant="caption">{booking.address}</Text>
            )}
          </Column>
          <Icon
            icon={ChevronRight}
            size={20}
            color="secondaryText"
            isDirectional
          />
        </Row>
      </Pressable>
      {isRequest ? (
        <BookingRequestActions
          key={bookingId}
          booking={booking}
          isDisabled={isReadOnly}
        />
      ) : (
        <Row wrap gap="xs" justify="space-between">
          <Badge
            tone={STATUS_TONES[status]}
            label={t(`booking.status.${getDisplayStatus(booking)}`)}
          />
          {renderAction()}
        </Row>
      )}
      {/* The id is compared because the list recycles this component for other bookings. */}
      {cancellingId === bookingId && (
        <CancelBookingSheet
          booking={booking}
          onClose={() => setCancellingId(undefined)}
        />
      )}
    </Card>
  );
}
