import { callApi } from './accounts';

function chooseInPaymentSheet(page, name) {
  return page
    .getByRole('dialog', { name: 'Test payment' })
    .getByRole('button', { name, exact: true })
    .click();
}

export function payWithCard(page) {
  return chooseInPaymentSheet(page, 'Card');
}

export function dismissPaymentSheet(page) {
  return chooseInPaymentSheet(page, 'Dismiss');
}

/** Pays `payment` through the API, unless its total is 0. */
export async function payThroughApi(account, payment) {
  const { sheet } = await callApi(account, 'POST', '/payments', {
    paymentId: payment.id,
  });
  if (sheet) {
    await callApi(null, 'POST', '/dev/payment-sheet', {
      clientSecret: sheet.clientSecret,
      method: 'card',
    });
    await callApi(account, 'POST', `/payments/${payment.id}/confirm`);
  }
}

/** Quotes, orders and pays a booking. A scheduled one takes the first slot `daysAhead` away. */
export async function createPaidBooking(
  account,
  provider,
  { mode = 'instant', durationMin = 30, daysAhead = 3, ...fields } = {},
) {
  const providerId = provider.user.id;
  const day = new Date(Date.now() + daysAhead * 86_400_000).toISOString();
  const slotsPath = `/providers/${providerId}/slots?durationMin=${durationMin}&day=${day.slice(0, 10)}`;
  const startAt =
    mode === 'instant'
      ? undefined
      : (await callApi(account, 'GET', slotsPath)).startTimes[0];
  const quote = await callApi(account, 'POST', '/bookings/quote', {
    providerId,
    mode,
    durationMin,
    startAt,
    isEmergency: fields.isEmergency,
  });
  const { booking, payment } = await callApi(account, 'POST', '/bookings', {
    quoteId: quote.id,
    address: fields.address,
    pin: fields.pin,
  });
  await payThroughApi(account, payment);
  return booking;
}
