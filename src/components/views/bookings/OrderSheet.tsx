import type { ReactNode } from 'react';

import { Avatar } from '@/src/components/atoms/Avatar';
import { Skeleton } from '@/src/components/atoms/Skeleton';
import { Column } from '@/src/components/atoms/Stack';
import { CheckoutButton } from '@/src/components/blocks/CheckoutButton';
import { PriceBreakdown } from '@/src/components/blocks/PriceBreakdown';
import { QuoteError } from '@/src/components/blocks/QuoteError';
import { Sheet } from '@/src/components/blocks/Sheet';

import type { Order } from './useOrder';

const BREAKDOWN_HEIGHT = 136;

interface OrderSheetProps {
  order: Order;
  title: string;
  provider: { name: string; isAvailable: boolean };
  /** What is bought, above the price. */
  children: ReactNode;
  /** The refund rules and any consent, under the price. */
  terms: ReactNode;
  onClose: () => void;
}

/** The last step before payment: the order, its full price and its terms. */
export function OrderSheet({
  order: { quote, checkout },
  title,
  provider,
  children,
  terms,
  onClose,
}: OrderSheetProps) {
  const price = quote.data?.price;
  return (
    <Sheet
      isOpen
      onClose={() => checkout.isBusy || onClose()}
      title={title}
      leading={
        <Avatar
          name={provider.name}
          size={48}
          isOnline={provider.isAvailable}
        />
      }
      footer={<CheckoutButton checkout={checkout} total={price?.total} />}
    >
      {children}
      {quote.error !== undefined ? (
        <QuoteError quote={quote} />
      ) : price ? (
        <PriceBreakdown price={price} />
      ) : (
        <Skeleton height={BREAKDOWN_HEIGHT} />
      )}
      <Column gap="xs">{terms}</Column>
    </Sheet>
  );
}
