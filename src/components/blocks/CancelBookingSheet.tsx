import { useTranslation } from 'react-i18next';

import { type Booking, cancelBooking } from '@/src/api/bookings';
import { Notice } from '@/src/components/atoms/Notice';
import { isCancellationFree } from '@/src/helpers/bookingRules';
import { useIsProviderOf } from '@/src/hooks/useBooking';
import { invalidateQueries } from '@/src/hooks/useRevalidation';
import { useServerTime } from '@/src/hooks/useServerTime';
import { formatPrice } from '@/src/locale/format';

import { ConfirmSheet } from './ConfirmSheet';

interface CancelBookingSheetProps {
  booking: Booking;
  onClose: () => void;
}

/** States what cancelling costs before it asks for confirmation. */
export function CancelBookingSheet({
  booking,
  onClose,
}: CancelBookingSheetProps) {
  const { t } = useTranslation();
  const isProvider = useIsProviderOf(booking);
  const isFree = isCancellationFree(booking, useServerTime());
  const isCharged = !isProvider && !isFree;
  const price = formatPrice(booking.paidAmount);

  function getConsequence(): string {
    if (isProvider) {
      return t('cancelBooking.provider');
    }
    if (booking.paidAmount === 0) {
      return t('cancelBooking.unpaid');
    }
    return t(isFree ? 'cancelBooking.free' : 'cancelBooking.charged', {
      price,
    });
  }

  async function cancel(): Promise<void> {
    try {
      await cancelBooking(booking.id, isCharged);
    } finally {
      invalidateQueries('bookings');
    }
  }

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('cancelBooking.title')}
      confirmLabel={t(
        isCharged ? 'cancelBooking.confirmCharged' : 'cancelBooking.confirm',
      )}
      onConfirm={cancel}
      onClose={onClose}
    >
      <Notice
        tone={isCharged ? 'danger' : isProvider ? 'accent' : 'success'}
        message={getConsequence()}
      />
    </ConfirmSheet>
  );
}
