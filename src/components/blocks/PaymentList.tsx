import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import receipt from '@iconify-icons/fluent-emoji-flat/receipt';

import { type Payment, fetchPayments } from '@/src/api/payments';
import { ListRow } from '@/src/components/atoms/ListRow';
import { Column } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { formatAmount } from '@/src/helpers/money';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useSocketEvent } from '@/src/hooks/useSocketEvent';
import { formatDate, formatPrice } from '@/src/locale/format';

import { EmptyState } from './EmptyState';
import { PagedList } from './PagedList';
import { PurchaseIcon } from './PurchaseIcon';
import { ReceiptSheet } from './ReceiptSheet';

function PaymentAmount({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const { status, refundedAmount } = payment;
  const refundColor = refundedAmount > 0 ? 'success' : 'secondaryText';
  return (
    <Column align="flex-end" style={{ maxWidth: '40%' }}>
      <Text variant="bodyStrong" align="end">
        {formatPrice(payment.amount)}
      </Text>
      <Text
        variant="caption"
        align="end"
        color={status === 'failed' ? 'danger' : refundColor}
      >
        {status === 'succeeded' && refundedAmount > 0
          ? t('payment.partlyRefunded', {
              amount: formatAmount(refundedAmount),
            })
          : t(payment.amount ? `payment.status.${status}` : 'payment.free')}
      </Text>
    </Column>
  );
}

/** The user's receipts. Its Screen does not scroll. */
export function PaymentList() {
  const { t } = useTranslation();
  const query = usePagedQuery('payments', fetchPayments);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedPayment = query.data?.find(({ id }) => id === selectedId);
  useSocketEvent('payment:update', query.refresh);

  return (
    <>
      <PagedList
        query={query}
        renderItem={(payment) => (
          <ListRow
            leading={<PurchaseIcon kind={payment.kind} />}
            title={payment.title ?? t(`purchase.${payment.kind}`)}
            subtitle={formatDate(payment.createdAt, 'd MMMM y')}
            trailing={<PaymentAmount payment={payment} />}
            onPress={() => setSelectedId(payment.id)}
          />
        )}
        empty={
          <EmptyState
            emoji={receipt}
            title={t('payment.empty')}
            message={t('payment.emptyHint')}
          />
        }
      />
      {selectedPayment && (
        <ReceiptSheet
          payment={selectedPayment}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </>
  );
}
