import type { PaymentsAdapter } from '@/src/device/payments/types';

export const fakePayments: PaymentsAdapter = {};
