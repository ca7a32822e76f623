import { useTranslation } from 'react-i18next';

import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { Button } from '@/src/components/atoms/Button';
import { Notice } from '@/src/components/atoms/Notice';
import { Column } from '@/src/components/atoms/Stack';
import type { Checkout } from '@/src/hooks/useCheckout';
import { useIsOnline } from '@/src/hooks/useIsOnline';

import { ErrorNotice } from './ErrorNotice';

interface CheckoutButtonProps {
  checkout: Checkout;
  /** Undefined while the price loads, which disables the button. */
  total: number | undefined;
  label?: string;
  isDisabled?: boolean;
}

/** The pay button, with the result of the last attempt above it. */
export function CheckoutButton({
  checkout,
  total,
  label,
  isDisabled,
}: CheckoutButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { outcome, pendingPayment, isBusy } = checkout;
  const isStalled = pendingPayment !== undefined && !isBusy;
  const isFree = total === 0;
  const payLabel = label ?? t(isFree ? 'checkout.confirm' : 'checkout.pay');

  return (
    <Column gap="xs">
      <ErrorNotice error={checkout.error} />
      {outcome && (
        <Notice
          tone={['declined', 'failed'].includes(outcome) ? 'danger' : 'accent'}
          message={t(`checkout.${outcome}`)}
        />
      )}
      {!isOnline && checkout.error === undefined && (
        <Notice message={t('errors.network_error')} />
      )}
      <Button
        label={isStalled ? t('common.retry') : payLabel}
        icon={isStalled ? RotateCw : isFree ? Check : Lock}
        isLoading={isBusy}
        disabled={!isOnline || isDisabled || total === undefined}
        onPress={checkout.pay}
      />
      {isStalled && (
        <Button
          variant="neutral"
          label={t('checkout.cancel')}
          onPress={checkout.cancel}
        />
      )}
    </Column>
  );
}
