import { useTranslation } from 'react-i18next';

import type { Payment } from '@/src/api/payments';
import { Notice } from '@/src/components/atoms/Notice';
import { Column } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { formatDate, formatPrice, formatTime } from '@/src/locale/format';

import { AmountRow, PriceBreakdown, formatDeduction } from './PriceBreakdown';
import { PurchaseIcon } from './PurchaseIcon';
import { Sheet } from './Sheet';

interface ReceiptSheetProps {
  payment: Payment;
  onClose: () => void;
}

export function ReceiptSheet({ payment, onClose }: ReceiptSheetProps) {
  const { t } = useTranslation();
  const { createdAt, method, price, refunds } = payment;
  const details = [
    [t('receipt.payee'), payment.payeeName],
    [
      t('receipt.date'),
      `${formatDate(createdAt, 'd MMMM y')} · ${formatTime(createdAt)}`,
    ],
    [
      t('book.duration'),
      price.minutes ? t('common.minutes', { count: price.minutes }) : null,
    ],
    [t('receipt.method'), method && t(`receipt.method.${method}`)],
    [t('receipt.status'), t(`payment.status.${payment.status}`)],
    [t('receipt.number'), payment.id.slice(0, 8).toUpperCase()],
  ] satisfies [string, string | null][];

  return (
    <Sheet
      isOpen
      onClose={onClose}
      leading={<PurchaseIcon kind={payment.kind} />}
      title={payment.title ?? t(`purchase.${payment.kind}`)}
    >
      <Column gap="xxs">
        {details.map(
          ([label, value]) =>
            value !== null && (
              <AmountRow
                key={label}
                variant="caption"
                label={label}
                value={value}
              />
            ),
        )}
      </Column>
      <PriceBreakdown price={price} totalLabel={t('price.total')}>
        {refunds.map((refund) => (
          <Column key={refund.id}>
            <AmountRow
              color="success"
              label={t(`refund.reason.${refund.reason}`)}
              value={formatDeduction(refund.amount)}
            />
            <Text variant="caption" color="secondaryText">
              {t(`refund.status.${refund.status}`)}
            </Text>
          </Column>
        ))}
        {refunds.length > 0 && (
          <AmountRow
            variant="label"
            label={t('receipt.net')}
            value={formatPrice(payment.amount - payment.refundedAmount)}
          />
        )}
      </PriceBreakdown>
      {refunds.length > 0 && (
        <Notice tone="brand" message={t('receipt.refundDelay')} />
      )}
    </Sheet>
  );
}
