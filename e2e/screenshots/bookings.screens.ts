import { pressRow } from '../support/account';
import { callApi, createAccount } from '../support/accounts';
import {
  completeCall,
  fetchNextBooking,
  getBreakdown,
  openActivity,
  openBookingForm,
  pickSlot,
  selectInPerson,
} from '../support/bookings';
import {
  moveAppointment,
  openInterpreterList,
  selectBlock,
  shiftBooking,
} from '../support/calls';
import { getButton, openApp, test } from '../support/fixtures';
import { blockApi } from '../support/offline';
import {
  createPaidBooking,
  dismissPaymentSheet,
  payWithCard,
} from '../support/payments';
import { createProviders, removeServices } from '../support/providers';
import { urls } from '../support/stack';

const ADDRESSES = {
  ar: 'مستشفى راشد، مبنى العيادات، الطابق 2',
  en: 'Rashid Hospital, outpatient building, floor 2',
};

// The variants share a database, so each test takes its providers off the lists.
let providers;

test.afterEach(() => Promise.all(providers.map(removeServices)));

function getText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

test('interpreter now and the emergency call', async ({
  page,
  t,
  language,
  account,
  captureScreen,
}) => {
  providers = [];
  await openApp(page, account, language);
  const listUrl = `${urls.api}/providers?*`;
  const heldRequests = [];
  await page.route(listUrl, (route) => void heldRequests.push(route));
  await openInterpreterList(page, t);
  await page.getByRole('progressbar', { name: t('common.loading') }).waitFor();
  await captureScreen('interpreter-now-loading');
  await page.route(listUrl, (route) => route.abort());
  await Promise.all(heldRequests.map((route) => route.abort()));
  await page.getByText(t('common.loadFailed')).waitFor();
  await captureScreen('interpreter-now-error');
  await page.unroute(listUrl);
  await page.reload();
  await openInterpreterList(page, t);
  await page.getByText(t('interpreterNow.empty')).waitFor();
  await captureScreen('interpreter-now-empty');

  providers = createProviders(
    ...[
      { name: 'نورة السويدي', rating_sum: 627, rating_count: 128 },
      { name: 'خالد منصور', rate: 444, rating_sum: 355, rating_count: 74 },
      { name: 'سارة العلي', rate: 180, rating_sum: 146, rating_count: 31 },
    ].map((item) => ({
      ...item,
      is_present: true,
      has_emergency_duty: item.rate === undefined,
    })),
  );
  await getText(page, 'سارة العلي').waitFor();
  await captureScreen('interpreter-now');

  await getButton(page, t('providerFilters.title')).click();
  await captureScreen('interpreter-now-filters');
  await page.getByRole('radio', { name: t('signLanguage.british') }).click();
  await getButton(page, t('providerFilters.apply')).click();
  await getButton(page, t('providerFilters.clear')).waitFor();
  await captureScreen('interpreter-now-no-matches');
  await getButton(page, t('providerFilters.clear')).click();

  await getText(page, 'نورة السويدي').click();
  await selectBlock(page, t, 30);
  await getBreakdown(page).getByText('60.00').waitFor();
  await captureScreen('interpreter-now-price');
  await getButton(page, t('checkout.pay')).click();
  await dismissPaymentSheet(page);
  await page.getByText(t('checkout.cancelled')).waitFor();
  await captureScreen('checkout-dismissed');
  await getButton(page, t('common.close')).click();

  await getText(page, 'خالد منصور').click();
  await selectBlock(page, t, 5);
  await getButton(page, t('checkout.pay')).click();
  await payWithCard(page);
  await page.getByText(t('checkout.declined')).waitFor();
  await captureScreen('checkout-declined');

  await page.reload();
  await getButton(page, t('home.emergency')).click();
  await getButton(page, t('emergencyCall.callFree')).click();
  await getBreakdown(page).waitFor();
  await captureScreen('emergency-call-price');

  await blockApi(page);
  await page.reload();
  await openInterpreterList(page, t);
  await getText(page, t('common.readOnly')).waitFor();
  await captureScreen('interpreter-now-offline');
});

test('book, sessions and payments', async ({
  page,
  t,
  language,
  account,
  captureScreen,
}) => {
  providers = createProviders({
    name: 'آمنة الظاهري',
    start_minute: 9 * 60,
    end_minute: 15 * 60,
  });
  const [provider] = providers;
  await openApp(page, account, language);
  await page.getByRole('button', { name: t('home.book') }).click();
  await getText(page, t('providerCard.rateUnit')).waitFor();
  await captureScreen('book');
  await getButton(page, t('common.back')).click();

  await openBookingForm(page, t, provider);
  await pickSlot(page, t);
  await captureScreen('book-slot');
  await selectInPerson(page, t);
  await pickSlot(page, t);
  await getButton(page, t('book.review')).click();
  await page.getByText(t('book.addressRequired')).waitFor();
  await captureScreen('book-address-missing');
  await page.getByLabel(t('book.address')).fill(ADDRESSES[language]);
  await getButton(page, t('book.addPin')).click();
  await page.getByRole('img', { name: t('book.map') }).click();
  await captureScreen('book-address');
  await getButton(page, t('book.review')).click();
  await getBreakdown(page).waitFor();
  await captureScreen('book-price');
  await getButton(page, t('checkout.pay')).click();
  await payWithCard(page);
  await page.getByText(t('booking.hint.paid')).waitFor();
  await captureScreen('booking-requested');

  const visit = await fetchNextBooking(account);
  await callApi(provider, 'POST', `/bookings/${visit.id}/accept`);
  moveAppointment(visit, 3 * 3600);
  await page.getByText(t('booking.hint.in_person')).waitFor();
  await captureScreen('booking-confirmed');
  await getButton(page, t('booking.cancel')).click();
  await getButton(page, t('cancelBooking.confirmCharged')).waitFor();
  await captureScreen('booking-cancel-late');
  await getButton(page, t('common.close')).click();

  shiftBooking(visit.id, 4 * 3600);
  await getButton(page, t('booking.visitDone')).waitFor();
  await captureScreen('booking-visit-started');
  await getButton(page, t('booking.visitDone')).click();
  await getButton(page, t('booking.confirmAction')).click();
  const fourStars = t('rating.stars', { stars: 4 });
  await page.getByRole('radio', { name: fourStars }).click();
  await captureScreen('booking-rating');
  await getButton(page, t('rating.submit')).click();
  await page.getByText(t('rating.thanks')).waitFor();

  const createRemoteBooking = (daysAhead) =>
    createPaidBooking(account, provider, { mode: 'remote', daysAhead });
  const accepted = await createRemoteBooking(5);
  await callApi(provider, 'POST', `/bookings/${accepted.id}/accept`);
  const declined = await createRemoteBooking(6);
  await callApi(provider, 'POST', `/bookings/${declined.id}/decline`);
  await createRemoteBooking(7);
  await page.reload();
  await openActivity(page, t, 'Sessions');
  await getText(page, t('booking.status.paid')).waitFor();
  await captureScreen('sessions-upcoming');
  await page.getByRole('radio', { name: t('sessions.past') }).click();
  await getText(page, t('booking.status.refunded')).waitFor();
  await captureScreen('sessions-past');
  await page.getByRole('button', { name: provider.user.name }).first().click();
  await page.getByText(t('booking.reason.declined')).waitFor();
  await captureScreen('booking-declined');
  await getButton(page, t('common.back')).click();
  await page.getByRole('tab', { name: t('activity.Payments') }).click();
  await getText(page, t('payment.status.refunded')).waitFor();
  await captureScreen('payments-list');
  await getText(page, t('payment.status.refunded')).click();
  await getBreakdown(page).waitFor();
  await captureScreen('payment-receipt');
});

test('requests, schedule and earnings', async ({
  page,
  t,
  language,
  account,
  captureScreen,
}) => {
  providers = createProviders({ name: 'لطيفة النعيمي' });
  const [provider] = providers;
  const past = await createPaidBooking(account, provider, { mode: 'remote' });
  await completeCall(account, past.id);
  const request = await createPaidBooking(
    await createAccount('أحمد سالم'),
    provider,
    {
      mode: 'in_person',
      durationMin: 60,
      address: ADDRESSES[language],
    },
  );

  await openApp(page, provider, language);
  await page.getByRole('tab', { name: t('tabs.account') }).click();
  await getText(page, t('account.ProviderDashboard')).click();
  const openShortcut = (name) => pressRow(page, t, `providerDashboard.${name}`);
  await getButton(page, `${t('providerDashboard.requests')} (1)`).waitFor();
  await captureScreen('provider-dashboard-request');
  await openShortcut('requests');
  await getButton(page, t('requests.accept')).waitFor();
  await captureScreen('provider-requests');
  await callApi(provider, 'POST', `/bookings/${request.id}/accept`);
  await page.getByText(t('requests.empty')).waitFor();
  await captureScreen('provider-requests-empty');
  await getButton(page, t('common.back')).click();
  await openShortcut('schedule');
  await getText(page, t('booking.status.confirmed')).waitFor();
  await captureScreen('provider-schedule');
  await getText(page, 'أحمد سالم').click();
  await page.getByText(t('booking.value')).waitFor();
  await captureScreen('provider-booking');
  await getButton(page, t('common.back')).click();
  await getButton(page, t('common.back')).click();
  await openShortcut('earnings');
  await getText(page, t('purchase.remote_booking')).waitFor();
  await captureScreen('provider-earnings');
  await page.getByRole('radio', { name: t('earnings.payouts') }).click();
  await page.getByText(t('earnings.noPayouts')).waitFor();
  await captureScreen('provider-payouts-empty');
});
