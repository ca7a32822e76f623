import { openAccountTab, pressRow } from './support/account';
import { callApi } from './support/accounts';
import {
  completeCall,
  fetchNextBooking,
  getBreakdown,
  openActivity,
  openBookingForm,
  pickSlot,
  selectInPerson,
} from './support/bookings';
import { fetchBooking, selectBlock } from './support/calls';
import { expect, getButton, openApp, test } from './support/fixtures';
import {
  createPaidBooking,
  dismissPaymentSheet,
  payWithCard,
} from './support/payments';
import { createProviders, switchOffProvider } from './support/providers';

let provider;

test.beforeAll(() => {
  [provider] = createProviders({
    name: 'شمّا المهيري',
    rate: 200,
    is_present: true,
    has_emergency_duty: true,
    // The best rating puts her first, so that an emergency call preselects her.
    rating_sum: 5000,
    rating_count: 1000,
  });
});
test.afterAll(() => switchOffProvider(provider));

async function reviewRemoteBooking(page, t, dayIndex) {
  await openBookingForm(page, t, provider);
  await selectBlock(page, t, 30);
  await pickSlot(page, t, dayIndex);
  await getButton(page, t('book.review')).click();
}

test('acceptance 01 a first booking shows the full price, the discount and the charge before payment', async ({
  page,
  t,
  account,
}) => {
  await openApp(page, account);
  await reviewRemoteBooking(page, t, 10);

  await expect(getBreakdown(page)).toHaveText(
    [
      `${t('price.full')}60.00`,
      `${t('price.discount')}\u200E−30.00`,
      t('price.payNow') + t('common.price', { amount: '30.00' }),
    ].join(''),
  );
  await getButton(page, t('checkout.pay')).click();
  await payWithCard(page);
  await page.getByText(t('booking.status.paid')).waitFor();
  const { items } = await callApi(account, 'GET', '/payments');
  expect(items).toMatchObject([{ amount: 3000, status: 'succeeded' }]);

  const { id } = await fetchNextBooking(account);
  await callApi(provider, 'POST', `/bookings/${id}/accept`);
  await expect(page.getByText(t('booking.hint.remote'))).toBeVisible();
  const [terms] = t('book.freeCancellation', { time: '|' }).split('|');
  await expect(page.getByText(terms)).toBeVisible();
});

test('acceptance 02 the booking after a completed one has no discount', async ({
  page,
  t,
  account,
}) => {
  const first = await createPaidBooking(account, provider, { mode: 'remote' });
  expect(first.price.discount).toBe(3000);
  await completeCall(account, first.id);

  await openApp(page, account);
  await reviewRemoteBooking(page, t, 11);

  await expect(getBreakdown(page)).toHaveText(
    `${t('price.full')}60.00${t('price.payNow')}${t('common.price', { amount: '60.00' })}`,
  );
});

test('acceptance 03 a 5-minute emergency call costs 0.00 and leaves 5 minutes', async ({
  page,
  t,
  account,
}) => {
  const getMinutesLeft = (count) =>
    page.getByText(t('emergencyCall.minutesLeft', { count }));
  await openApp(page, account);
  await getButton(page, t('home.emergency')).click();
  await getMinutesLeft(10).waitFor();

  await getButton(page, t('emergencyCall.callFree')).click();
  await expect(getBreakdown(page)).toContainText(
    t('price.payNow') + t('common.price', { amount: '0.00' }),
  );
  await getButton(page, t('checkout.confirm')).click();
  await getButton(page, t('ring.cancel')).waitFor();
  await completeCall(account, (await fetchNextBooking(account)).id);

  await page.reload();
  await getButton(page, t('home.emergency')).click();
  await expect(getMinutesLeft(5)).toBeVisible();
  const { items } = await callApi(account, 'GET', '/payments');
  expect(items).toMatchObject([{ amount: 0, price: { emergencyMinutes: 5 } }]);
});

test('an in-person booking survives a dismissed sheet, and its cancellation is refunded', async ({
  page,
  t,
  account,
}) => {
  const address = 'مستشفى راشد، العيادة 4';
  await openApp(page, account);
  await openBookingForm(page, t, provider);
  await selectInPerson(page, t);
  await page.getByLabel(t('book.address')).fill(address);
  await getButton(page, t('book.addPin')).click();
  await page.getByRole('img', { name: t('book.map') }).click();
  await pickSlot(page, t, 12);
  await getButton(page, t('book.review')).click();

  await getButton(page, t('checkout.pay')).click();
  await dismissPaymentSheet(page);
  await page.getByText(t('checkout.cancelled')).waitFor();
  await getButton(page, t('checkout.pay')).click();
  await payWithCard(page);
  await page.getByText(t('booking.status.paid')).waitFor();
  expect(await fetchNextBooking(account)).toMatchObject({
    address,
    latitude: expect.closeTo(25.2, 1),
  });

  await getButton(page, t('common.back')).click();
  await openActivity(page, t, 'Sessions');
  await getButton(page, t('common.cancel')).click();
  const price = t('common.price', { amount: '30.00' });
  await page.getByText(t('cancelBooking.free', { price })).waitFor();
  await getButton(page, t('cancelBooking.confirm')).click();
  await page.getByText(t('sessions.empty.upcoming')).waitFor();
  await page.getByRole('tab', { name: t('activity.Payments') }).click();
  await page.getByText(t('payment.status.refunded')).click();
  await expect(page.getByText(t('refund.status.succeeded'))).toBeVisible();
});

test('an interpreter accepts a request from the dashboard', async ({
  page,
  t,
  account,
}) => {
  const booking = await createPaidBooking(account, provider, {
    mode: 'remote',
    daysAhead: 20,
  });
  await openApp(page, provider);
  await openAccountTab(page, t);
  await pressRow(page, t, 'account.ProviderDashboard');
  await pressRow(page, t, 'providerDashboard.requests');

  await getButton(page, t('requests.accept')).click();

  await page.getByText(t('requests.empty')).waitFor();
  expect((await fetchBooking(account, booking.id)).status).toBe('confirmed');
});
