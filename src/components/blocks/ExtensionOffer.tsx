import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type BlockMinutes,
  type Booking,
  quoteExtension,
  startExtension,
} from '@/src/api/bookings';
import { Card } from '@/src/components/atoms/Card';
import { Text } from '@/src/components/atoms/Text';
import { formatAmount } from '@/src/helpers/money';
import { useCheckout } from '@/src/hooks/useCheckout';
import { useQuotedPrice } from '@/src/hooks/useQuotedPrice';
import { invalidateQueries } from '@/src/hooks/useRevalidation';
import { formatPrice } from '@/src/locale/format';

import { BlockPicker } from './BlockPicker';
import { CheckoutButton } from './CheckoutButton';
import { QuoteError } from './QuoteError';

/** Sells more minutes of a connected call, in a card short enough to sit under the video. */
export function ExtensionOffer({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const [minutes, setMinutes] = useState<BlockMinutes>(5);
  const quote = useQuotedPrice(`${booking.durationMin}+${minutes}`, () =>
    quoteExtension(booking.id, minutes),
  );
  const price = quote.data;
  const checkout = useCheckout({
    createPayment: () =>
      startExtension(booking.id, {
        minutes,
        expectedTotal: price?.total ?? 0,
        currentDurationMin: booking.durationMin,
      }),
    onPaid: () => invalidateQueries(`bookings/${booking.id}`),
    onPriceChanged: quote.refresh,
  });
  const priceLines =
    price &&
    ([
      [t('price.full'), price.priceFull],
      [t('extension.freeMinutes'), price.emergencyCredit],
      [t('extension.discount'), price.discount],
      [t('extension.waived'), price.waived],
    ] satisfies [string, number][]);

  return (
    <Card padding="sm">
      <BlockPicker
        value={minutes}
        onChange={setMinutes}
        isDisabled={checkout.isLocked}
      />
      {quote.error === undefined ? (
        <Text variant="caption" color="secondaryText" align="center">
          {priceLines
            ?.filter(([, amount]) => amount > 0)
            .map(([label, amount]) => `${label} ${formatAmount(amount)}`)
            .join(' · ') ?? t('common.loading')}
        </Text>
      ) : (
        <QuoteError quote={quote} />
      )}
      <CheckoutButton
        checkout={checkout}
        total={price?.total}
        label={
          price?.total
            ? t('extension.pay', { price: formatPrice(price.total) })
            : t(price ? 'extension.free' : 'extension.extend')
        }
      />
    </Card>
  );
}
