import type { PaymentsAdapter } from '@/src/device/payments/types';

export function createFakePayments(): PaymentsAdapter {
  return {};
}
