import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Flag from 'lucide-react-native/icons/flag';

import type { Booking } from '@/src/api/bookings';
import { Avatar } from '@/src/components/atoms/Avatar';
import { Card } from '@/src/components/atoms/Card';
import { IconButton } from '@/src/components/atoms/IconButton';
import { Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { QueryState } from '@/src/components/blocks/QueryState';
import { RatingPrompt } from '@/src/components/blocks/RatingPrompt';
import { ReportSheet } from '@/src/components/blocks/ReportSheet';
import { Screen } from '@/src/components/blocks/Screen';
import { isCancellationFree } from '@/src/helpers/bookingRules';
import { useBooking, useIsProviderOf } from '@/src/hooks/useBooking';
import { useRouteParams } from '@/src/hooks/useRouteParams';
import { useServerTime } from '@/src/hooks/useServerTime';

import { BookingActions } from './BookingActions';
import { BookingMoney } from './BookingMoney';
import { BookingStatusHeader } from './BookingStatusHeader';
import { FreeCancellationLine } from './FreeCancellationLine';
import { MapPanel } from './MapPanel';
import { SessionSummary } from './SessionSummary';

function SessionCard({ booking, name }: { booking: Booking; name: string }) {
  const { latitude, longitude } = booking;
  return (
    <Card gap="sm">
      <Row gap="sm">
        <Avatar name={name} size={48} />
        <Text variant="label">{name}</Text>
      </Row>
      <SessionSummary
        mode={booking.isEmergency ? 'emergency' : booking.mode}
        startAt={booking.startAt}
        minutes={booking.billedMinutes ?? booking.durationMin}
        address={booking.address}
      />
      {latitude !== null && longitude !== null && (
        <MapPanel pin={{ latitude, longitude }} />
      )}
    </Card>
  );
}

/** One booking from either side. It is also the confirmation after payment. */
export function BookingDetailScreen() {
  const { t } = useTranslation();
  const { bookingId } = useRouteParams<'BookingDetail'>();
  const query = useBooking(bookingId);
  const now = useServerTime(2000);
  const [isReporting, setIsReporting] = useState(false);
  const isProvider = useIsProviderOf(query.data);
  const otherParty = isProvider ? query.data?.user : query.data?.provider;
  const viewProps = { isProvider, now };

  return (
    <Screen
      title={t('booking.title')}
      onRefresh={query.refresh}
      headerActions={
        otherParty && (
          <IconButton
            icon={Flag}
            label={t('report.title')}
            onPress={() => setIsReporting(true)}
          />
        )
      }
      footer={
        query.data && (
          <BookingActions
            {...viewProps}
            key={bookingId}
            booking={query.data}
            isReadOnly={query.isReadOnly}
          />
        )
      }
    >
      <QueryState query={query}>
        {(booking) => (
          <>
            <BookingStatusHeader {...viewProps} booking={booking} />
            {!isProvider && booking.status === 'completed' && (
              <RatingPrompt key={bookingId} booking={booking} />
            )}
            <SessionCard
              booking={booking}
              name={otherParty?.name ?? t('booking.deletedAccount')}
            />
            <BookingMoney {...viewProps} booking={booking} />
            {!isProvider &&
              booking.status === 'confirmed' &&
              booking.mode !== 'instant' &&
              isCancellationFree(booking, now) && (
                <FreeCancellationLine
                  deadline={booking.freeCancellationUntil}
                />
              )}
          </>
        )}
      </QueryState>
      {otherParty && (
        <ReportSheet
          isOpen={isReporting}
          onClose={() => setIsReporting(false)}
          user={otherParty}
          bookingId={bookingId}
        />
      )}
    </Screen>
  );
}
