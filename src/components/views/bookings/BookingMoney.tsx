import { useTranslation } from 'react-i18next';

import { isBookingOpen } from '@/src/api/bookings';
import { Card } from '@/src/components/atoms/Card';
import {
  AmountRow,
  PriceBreakdown,
} from '@/src/components/blocks/PriceBreakdown';
import { formatAmount } from '@/src/helpers/money';
import { formatPrice } from '@/src/locale/format';

import type { BookingViewProps } from './BookingStatusHeader';

/** What the user paid and got back, or what the provider earns. */
export function BookingMoney({ booking, isProvider }: BookingViewProps) {
  const { t } = useTranslation();
  const { price, paidAmount, refundedAmount } = booking;

  if (isProvider) {
    const isOpen = isBookingOpen(booking);
    return (
      <Card tint="inset">
        <AmountRow
          label={t('booking.rate.perMinute')}
          value={formatAmount(booking.ratePerMinute)}
        />
        <AmountRow
          variant="subheading"
          label={t(isOpen ? 'booking.value' : 'booking.earning')}
          value={formatPrice(
            isOpen ? price.priceFull : booking.providerEarning,
          )}
        />
      </Card>
    );
  }
  return (
    <PriceBreakdown price={price} totalLabel={t('price.total')}>
      {refundedAmount > 0 && (
        <>
          <AmountRow
            label={t('booking.paid')}
            value={formatAmount(paidAmount)}
          />
          <AmountRow
            variant="bodyStrong"
            color="success"
            label={t('booking.refunded')}
            value={formatAmount(refundedAmount)}
          />
        </>
      )}
    </PriceBreakdown>
  );
}
