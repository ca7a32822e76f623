import {
  type Booking,
  type Pin,
  type Quote,
  type QuoteInput,
  createBooking,
  createQuote,
  fetchActiveCall,
} from '@/src/api/bookings';
import { cancelPayment } from '@/src/api/payments';
import { type Checkout, useCheckout } from '@/src/hooks/useCheckout';
import { type QuotedPrice, useQuotedPrice } from '@/src/hooks/useQuotedPrice';

interface OrderOptions {
  input: QuoteInput;
  location?: { address: string; pin?: Pin };
  onPaid: (bookingId: Booking['id']) => void;
}

export interface Order {
  quote: QuotedPrice<Quote>;
  checkout: Checkout;
}

/** An earlier call that was never paid would block this one and hold its offers. */
async function abandonUnpaidCall(): Promise<void> {
  const { booking } = await fetchActiveCall();
  if (booking?.status === 'quoted') {
    await cancelPayment(booking.paymentId);
  }
}

/** Quotes `input`, and books and pays exactly that quote. */
export function useOrder({ input, location, onPaid }: OrderOptions): Order {
  const quote = useQuotedPrice(JSON.stringify(input), async () => {
    if (input.mode === 'instant') {
      await abandonUnpaidCall();
    }
    return createQuote(input);
  });
  const checkout = useCheckout({
    createPayment: async () => {
      const quoteId = quote.data?.id ?? '';
      return (await createBooking({ quoteId, ...location })).payment;
    },
    onPaid: (payment) => onPaid(payment.subjectId),
    onPriceChanged: quote.refresh,
  });
  return { quote, checkout };
}
