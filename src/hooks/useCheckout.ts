import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { REQUEST_TIMEOUT_MS } from '@/src/api/client';
import { hasErrorCode, isUnreachableError } from '@/src/api/errors';
import {
  type Payment,
  cancelPayment,
  confirmPayment,
  openCheckout,
} from '@/src/api/payments';
import { getDeviceAdapters } from '@/src/device/adapters';
import { useTheme } from '@/src/theme';

import { useAction } from './useAction';

export const PAYMENT_RESULT_TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 2000;

export type CheckoutOutcome =
  NonNullable<Payment['failureReason']> | 'failed' | 'pending';

export interface Checkout {
  /** Starts the payment, or resumes the pending one. A second tap is ignored. */
  pay: () => Promise<void>;
  /** Abandons the pending payment. */
  cancel: () => Promise<void>;
  isBusy: boolean;
  /** The payment whose result is unknown. */
  pendingPayment: Payment | undefined;
  /** While true, the order must not be changed, because `pay` would resume the old one. */
  isLocked: boolean;
  /** Why the last attempt bought nothing. */
  outcome: CheckoutOutcome | undefined;
  error: unknown;
}

interface CheckoutOptions {
  /** Must be idempotent: it runs again when its response was lost. */
  createPayment: () => Promise<Payment>;
  onPaid: (payment: Payment) => unknown;
  /** Fetches the price again after the server has refused the one that is shown. */
  onPriceChanged?: () => unknown;
}

/** Polls until the payment is final, or returns it still pending after the timeout. */
export async function waitForPaymentResult(payment: Payment): Promise<Payment> {
  const deadline = Date.now() + PAYMENT_RESULT_TIMEOUT_MS;
  while (Date.now() < deadline) {
    try {
      const timeoutMs = Math.min(REQUEST_TIMEOUT_MS, deadline - Date.now());
      const result = await confirmPayment(payment.id, timeoutMs);
      if (result.status !== 'pending') {
        return result;
      }
    } catch (error) {
      if (
        !isUnreachableError(error) &&
        !hasErrorCode(error, 'gateway_unreachable')
      ) {
        throw error;
      }
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  return payment;
}

/** Takes any purchase from its pending payment, through the payment sheet, to the result. */
export function useCheckout({
  createPayment,
  onPaid,
  onPriceChanged,
}: CheckoutOptions): Checkout {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const [pendingPayment, setPendingPayment] = useState<Payment>();
  const [outcome, setOutcome] = useState<CheckoutOutcome>();

  async function finishAttempt(payment: Payment): Promise<void> {
    if (payment.status === 'pending') {
      setOutcome('pending');
      return;
    }
    setPendingPayment(undefined);
    if (payment.failureReason) {
      setOutcome(payment.failureReason);
    } else {
      await onPaid(payment);
    }
  }

  async function collectPayment(paymentId: string): Promise<void> {
    const { payment, sheet } = await openCheckout(paymentId);
    if (payment.status !== 'pending') {
      return finishAttempt(payment);
    }
    const sheetResult = sheet
      ? await getDeviceAdapters().payments.presentSheet({
          ...sheet,
          merchantName: t('common.appName'),
          isDark,
        })
      : 'completed';
    const result = await (sheetResult === 'completed'
      ? waitForPaymentResult(payment)
      : cancelPayment(paymentId));
    await finishAttempt(result);
    if (sheetResult === 'failed' && result.failureReason === 'cancelled') {
      setOutcome('failed');
    }
  }

  async function payOrder(): Promise<void> {
    try {
      const payment = pendingPayment ?? (await createPayment());
      if (payment.status !== 'pending') {
        return await finishAttempt(payment);
      }
      setPendingPayment(payment);
      await collectPayment(payment.id);
    } catch (error) {
      if (hasErrorCode(error, 'price_changed', 'quote_expired')) {
        await onPriceChanged?.();
      }
      throw error;
    }
  }

  const action = useAction(async (step: 'pay' | 'cancel') => {
    setOutcome(undefined);
    if (step === 'pay') {
      await payOrder();
    } else if (pendingPayment) {
      await finishAttempt(await cancelPayment(pendingPayment.id));
    }
  });

  return {
    pay: () => action.run('pay'),
    cancel: () => action.run('cancel'),
    isBusy: action.isPending,
    pendingPayment,
    isLocked: action.isPending || pendingPayment !== undefined,
    outcome,
    error: action.error,
  };
}
