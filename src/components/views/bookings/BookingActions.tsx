import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import Video from 'lucide-react-native/icons/video';

import {
  type Booking,
  completeVisit,
  isBookingOpen,
  reportProviderAbsence,
} from '@/src/api/bookings';
import { confirmPayment } from '@/src/api/payments';
import { Button } from '@/src/components/atoms/Button';
import { BookingRequestActions } from '@/src/components/blocks/BookingRequestActions';
import { CancelBookingSheet } from '@/src/components/blocks/CancelBookingSheet';
import { CheckoutButton } from '@/src/components/blocks/CheckoutButton';
import { ConfirmSheet } from '@/src/components/blocks/ConfirmSheet';
import {
  canCancelBooking,
  canJoinBooking,
  hasVisitStarted,
} from '@/src/helpers/bookingRules';
import { useCheckout } from '@/src/hooks/useCheckout';
import { invalidateQueries } from '@/src/hooks/useRevalidation';

import type { BookingViewProps } from './BookingStatusHeader';

interface BookingActionsProps extends BookingViewProps {
  isReadOnly: boolean;
}

function VisitActions({ booking, isReadOnly }: BookingActionsProps) {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState<'visitDone' | 'visitMissed'>();
  return (
    <>
      <Button
        icon={Check}
        label={t('booking.visitDone')}
        disabled={isReadOnly}
        onPress={() => setOutcome('visitDone')}
      />
      {!booking.disagreement && (
        <Button
          variant="neutral"
          label={t('booking.visitMissed')}
          disabled={isReadOnly}
          onPress={() => setOutcome('visitMissed')}
        />
      )}
      {outcome && (
        <ConfirmSheet
          isOpen
          title={t(`booking.${outcome}`)}
          message={t(`booking.${outcome}Message`)}
          confirmLabel={t('booking.confirmAction')}
          onClose={() => setOutcome(undefined)}
          onConfirm={async () => {
            const submit =
              outcome === 'visitDone' ? completeVisit : reportProviderAbsence;
            await submit(booking.id);
            invalidateQueries('bookings');
          }}
        />
      )}
    </>
  );
}

function RebookButton({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mode, provider, isEmergency } = booking;
  if (mode === 'instant' && booking.status !== 'completed') {
    return (
      <Button
        icon={Video}
        label={t('booking.pickAnother')}
        onPress={() => navigation.navigate('InterpreterNow', { isEmergency })}
      />
    );
  }
  return (
    <Button
      variant="outline"
      icon={CalendarDays}
      label={t('booking.bookAgain')}
      onPress={() =>
        provider
          ? navigation.navigate('BookProvider', {
              providerId: provider.id,
              mode: mode === 'instant' ? undefined : mode,
            })
          : navigation.navigate('Book')
      }
    />
  );
}

/** The buttons that the booking's status and time allow. */
export function BookingActions(props: BookingActionsProps) {
  const { booking, isProvider, now, isReadOnly } = props;
  const { id: bookingId, status, mode } = booking;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isCancelling, setIsCancelling] = useState(false);
  const checkout = useCheckout({
    createPayment: () => confirmPayment(booking.paymentId),
    onPaid: () =>
      mode === 'instant'
        ? navigation.navigate('Ring', { bookingId })
        : invalidateQueries('bookings'),
  });

  if (isProvider && status === 'paid') {
    return <BookingRequestActions booking={booking} isDisabled={isReadOnly} />;
  }
  return (
    <>
      {status === 'quoted' && (
        <CheckoutButton checkout={checkout} total={booking.price.total} />
      )}
      {status === 'paid' && mode === 'instant' && (
        <Button
          icon={Video}
          label={t('booking.showRing')}
          onPress={() => navigation.navigate('Ring', { bookingId })}
        />
      )}
      {mode !== 'in_person' && ['confirmed', 'in_call'].includes(status) && (
        <Button
          icon={Video}
          label={t('booking.join')}
          disabled={isReadOnly || !canJoinBooking(booking, now)}
          onPress={() => navigation.navigate('Call', { bookingId })}
        />
      )}
      {!isProvider && hasVisitStarted(booking, now) && (
        <VisitActions {...props} />
      )}
      {!isProvider && !isBookingOpen(booking) && (
        <RebookButton booking={booking} />
      )}
      {canCancelBooking(booking, isProvider, now) && !checkout.isLocked && (
        <Button
          variant="neutral"
          label={t('booking.cancel')}
          disabled={isReadOnly}
          onPress={() => setIsCancelling(true)}
        />
      )}
      {isCancelling && (
        <CancelBookingSheet
          booking={booking}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}
