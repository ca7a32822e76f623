import { type Schemas, callApi } from './client';

export type Payment = Schemas['Payment'];
export type Price = Schemas['Price'];
export type PurchaseKind = Payment['kind'];

export function fetchPayments(
  cursor?: string,
): Promise<Schemas['PaymentPage']> {
  return callApi((client) =>
    client.GET('/payments', { params: { query: { cursor } } }),
  );
}

export function openCheckout(paymentId: string): Promise<Schemas['Checkout']> {
  return callApi((client) => client.POST('/payments', { body: { paymentId } }));
}

/** Has the server ask the gateway for the result. */
export function confirmPayment(
  paymentId: string,
  timeoutMs?: number,
): Promise<Payment> {
  return callApi(
    (client) =>
      client.POST('/payments/{payment_id}/confirm', {
        params: { path: { payment_id: paymentId } },
      }),
    timeoutMs,
  );
}

/** Abandons the payment. The result is `succeeded` if the gateway had already charged it. */
export function cancelPayment(paymentId: string): Promise<Payment> {
  return callApi((client) =>
    client.POST('/payments/{payment_id}/cancel', {
      params: { path: { payment_id: paymentId } },
    }),
  );
}

export function fetchEarnings(
  cursor?: string,
): Promise<Schemas['EarningPage']> {
  return callApi((client) =>
    client.GET('/me/earnings', { params: { query: { cursor } } }),
  );
}

export const EARNINGS_SUMMARY_QUERY_KEY = 'earnings/summary';

export function fetchEarningsSummary(): Promise<Schemas['EarningsSummary']> {
  return callApi((client) => client.GET('/me/earnings/summary'));
}

export function fetchPayouts(cursor?: string): Promise<Schemas['PayoutPage']> {
  return callApi((client) =>
    client.GET('/me/payouts', { params: { query: { cursor } } }),
  );
}
