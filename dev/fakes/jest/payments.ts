import type { PaymentsAdapter } from '@/src/device/payments/types';

export function createFakePayments() {
  const presentSheet: PaymentsAdapter['presentSheet'] = async () => 'completed';
  return { presentSheet: jest.fn(presentSheet) };
}
