import { callApi, createAccount } from '../support/accounts';
import {
  connectCall,
  getBreakdown,
  openActivity,
  openBookingForm,
  pickSlot,
} from '../support/bookings';
import { openInterpreterList, shiftBooking } from '../support/calls';
import { openConsole } from '../support/console';
import { getButton, openApp, test } from '../support/fixtures';
import {
  createPaidBooking,
  dismissPaymentSheet,
  payWithCard,
} from '../support/payments';
import {
  createProvider,
  createProviders,
  switchOffProvider,
} from '../support/providers';

const ADDRESSES = {
  ar: 'مستشفى راشد، مبنى العيادات، الطابق 2',
  en: 'Rashid Hospital, outpatient building, floor 2',
};

// The variants share a database, and each one searches for its own provider.
const FAMILY_NAMES = {
  'screenshots-ar-light': 'الظاهري',
  'screenshots-ar-dark': 'الكتبي',
  'screenshots-en-light': 'المزروعي',
  'screenshots-en-dark': 'الفلاسي',
  'screenshots-ar-320': 'القبيسي',
};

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
  await openApp(page, account, language);
  await openInterpreterList(page, t);
  await page.getByText(t('interpreterNow.empty')).waitFor();
  await captureScreen('interpreter-now-empty');

  const providers = createProviders(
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
  await getButton(page, t('providerFilters.apply')).click();

  const getBlock = (count) =>
    page.getByRole('radio', {
      name: t('common.minutes', { count }),
      exact: true,
    });
  await getText(page, 'نورة السويدي').click();
  await getBlock(30).click();
  await getBreakdown(page).getByText('60.00').waitFor();
  await captureScreen('interpreter-now-price');
  await getButton(page, t('checkout.pay')).click();
  await dismissPaymentSheet(page);
  await page.getByText(t('checkout.cancelled')).waitFor();
  await captureScreen('checkout-dismissed');
  await getButton(page, t('common.close')).click();

  await getText(page, 'خالد منصور').click();
  await getBlock(5).click();
  await getButton(page, t('checkout.pay')).click();
  await payWithCard(page);
  await page.getByText(t('checkout.declined')).waitFor();
  await captureScreen('checkout-declined');

  await page.reload();
  await getButton(page, t('home.emergency')).click();
  await getButton(page, t('emergencyCall.callFree')).click();
  await getBreakdown(page).waitFor();
  await captureScreen('emergency-call-price');
  await Promise.all(providers.map(switchOffProvider));
});

test('book, sessions and payments', async ({
  page,
  t,
  language,
  account,
  captureScreen,
}) => {
  const provider = createProvider({
    name: `آمنة ${FAMILY_NAMES[test.info().project.name]}`,
    start_minute: 9 * 60,
    end_minute: 15 * 60,
  });
  await openApp(page, account, language);
  await page.getByRole('button', { name: t('home.book') }).click();
  await getText(page, t('providerCard.rateUnit')).waitFor();
  await captureScreen('book');
  await getButton(page, t('common.back')).click();

  await openBookingForm(page, t, provider);
  await pickSlot(page, t);
  await captureScreen('book-slot');
  await page
    .getByRole('radio', { name: t('booking.mode.in_person') })
    .last()
    .click();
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

  const [visit] = (await callApi(account, 'GET', '/bookings?list=upcoming'))
    .items;
  await callApi(provider, 'POST', `/bookings/${visit.id}/accept`);
  const secondsAhead = (Date.parse(visit.startAt) - Date.now()) / 1000;
  shiftBooking(visit.id, secondsAhead - 3 * 3600);
  await page.getByText(t('booking.hint.in_person')).waitFor();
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
  await page.getByRole('tab', { name: t('activity.Payments') }).click();
  await getText(page, t('payment.status.refunded')).waitFor();
  await captureScreen('payments-list');
  await getText(page, t('payment.status.refunded')).click();
  await getBreakdown(page).waitFor();
  await captureScreen('payment-receipt');
});

test('requests, schedule, earnings and the console', async ({
  page,
  browser,
  t,
  language,
  account,
  captureScreen,
}) => {
  const provider = createProvider({ name: 'لطيفة النعيمي' });
  const past = await createPaidBooking(account, provider, { mode: 'remote' });
  connectCall(past.id);
  shiftBooking(past.id, 30 * 60);
  await createPaidBooking(await createAccount('أحمد سالم'), provider, {
    mode: 'in_person',
    durationMin: 60,
    address: ADDRESSES[language],
  });

  await openApp(page, provider, language);
  await page.getByRole('tab', { name: t('tabs.account') }).click();
  await getText(page, t('account.ProviderDashboard')).click();
  const openShortcut = (name) =>
    getButton(page, t(`providerDashboard.${name}`)).click();
  await openShortcut('requests');
  await getButton(page, t('requests.accept')).waitFor();
  await captureScreen('provider-requests');
  await getButton(page, t('requests.accept')).click();
  await page.getByText(t('requests.empty')).waitFor();
  await captureScreen('provider-requests-empty');
  await getButton(page, t('common.back')).click();
  await openShortcut('schedule');
  await getText(page, t('booking.status.confirmed')).waitFor();
  await captureScreen('provider-schedule');
  await getButton(page, t('common.back')).click();
  await openShortcut('earnings');
  await getText(page, t('purchase.remote_booking')).waitFor();
  await captureScreen('provider-earnings');

  const consolePage = await openConsole(browser, '/bookings');
  for (const [name, path] of Object.entries({
    bookings: '/bookings',
    booking: `/bookings/${past.id}`,
    refunds: '/refunds?status=succeeded',
    payouts: '/payouts',
    payout: `/payouts/${provider.user.id}`,
    'emergency-minutes': `/emergency-minutes/${account.user.id}`,
  })) {
    await consolePage.goto(path);
    await captureScreen(`console-${name}`, consolePage);
  }
});
