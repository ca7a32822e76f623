export type PaymentsAdapter = object;
