import type { PaymentsAdapter } from './types';

export const paymentsAdapter: PaymentsAdapter = {};
