import { useTranslation } from 'react-i18next';

import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { Pin, Quote, QuoteInput } from '@/src/api/bookings';
import type { Provider } from '@/src/api/providers';
import { Notice } from '@/src/components/atoms/Notice';
import { useServerTime } from '@/src/hooks/useServerTime';

import { FreeCancellationLine } from './FreeCancellationLine';
import { IconLine } from './IconLine';
import { OrderSheet } from './OrderSheet';
import { SessionSummary } from './SessionSummary';
import { useOrder } from './useOrder';

function CancellationTerms({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const now = useServerTime(10_000);
  const deadline = quote.freeCancellationUntil;
  return deadline && now < Date.parse(deadline) ? (
    <FreeCancellationLine deadline={deadline} />
  ) : (
    <Notice message={t('book.lateCancellation')} />
  );
}

export interface BookingDraft {
  input: QuoteInput & { startAt: string };
  location?: { address: string; pin?: Pin };
}

interface ReviewSheetProps extends BookingDraft {
  provider: Provider;
  onPaid: (bookingId: string) => void;
  onClose: () => void;
}

export function ReviewSheet({
  provider,
  input,
  location,
  onPaid,
  onClose,
}: ReviewSheetProps) {
  const { t } = useTranslation();
  const order = useOrder({ input, location, onPaid });
  return (
    <OrderSheet
      order={order}
      title={t('book.sessionWith', { name: provider.name })}
      provider={provider}
      onClose={onClose}
      terms={
        order.quote.data && (
          <>
            <CancellationTerms quote={order.quote.data} />
            <IconLine
              isSmall
              icon={ShieldCheck}
              text={t('book.providerRefund')}
            />
          </>
        )
      }
    >
      <SessionSummary
        mode={input.mode}
        startAt={input.startAt}
        minutes={input.durationMin}
        address={location?.address}
      />
    </OrderSheet>
  );
}
