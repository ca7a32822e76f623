import {
  allowRecording,
  callInterpreter,
  endCall,
  expectMovingVideo,
  fetchBooking,
  joinAppointment,
  moveAppointment,
  openInterpreterList,
  openProviderApp,
  sendCallText,
  setElapsedTime,
  shiftBooking,
} from '../support/calls';
import { openConsole } from '../support/console';
import { expect, getButton, openApp, test } from '../support/fixtures';
import { createPaidBooking } from '../support/payments';
import { createProvider, removeServices } from '../support/providers';
import { setUpCameraFile } from '../support/signing';

setUpCameraFile('call', ['karsl-293']);

let provider;

test.afterEach(() => removeServices(provider));

test('ring, call and summary', async ({
  page,
  browser,
  t,
  language,
  account,
  captureScreen,
}) => {
  test.slow();
  provider = createProvider({ name: 'شيخة المنصوري' });
  const providerPage = await openProviderApp(browser, provider, language);
  await openApp(page, account, language);
  await openInterpreterList(page, t);

  const missedId = await callInterpreter(page, t, account, provider, 30);
  await page.locator('video').waitFor();
  await captureScreen('ring');
  await getButton(providerPage, t('incoming.answer')).waitFor();
  await captureScreen('call-incoming', providerPage);
  shiftBooking(missedId, 45);
  await getButton(page, t('ring.pickAnother')).waitFor();
  await captureScreen('ring-no-answer');
  await providerPage.getByText(t('callSummary.missed')).waitFor();
  await captureScreen('call-missed', providerPage);
  await getButton(providerPage, t('common.done')).click();
  await getButton(page, t('ring.pickAnother')).click();

  const bookingId = await callInterpreter(page, t, account, provider, 30);
  await allowRecording(page, t);
  await allowRecording(providerPage, t);
  await getButton(providerPage, t('incoming.answer')).click();
  await expectMovingVideo(page);
  await setElapsedTime(account, bookingId, 250);
  await captureScreen('call');
  await sendCallText(providerPage, t, 'يسأل الطبيب: متى بدأ الألم؟');
  await sendCallText(page, t, 'منذ يومين');
  await providerPage.getByText('منذ يومين').waitFor();
  await captureScreen('call-text');
  await getButton(page, t('call.hideText')).click();
  await setElapsedTime(account, bookingId, 29 * 60);
  await page.getByText(t('extension.discount')).waitFor();
  await captureScreen('call-extension');
  await setElapsedTime(account, bookingId, 250);
  await getButton(page, t('call.end')).click();
  await getButton(page, t('call.confirmEnd')).waitFor();
  await captureScreen('call-end');
  await getButton(page, t('call.confirmEnd')).click();
  await page.getByText(t('rating.prompt')).waitFor();
  await captureScreen('call-summary');
  await providerPage.getByText(t('callSummary.earning')).waitFor();
  await captureScreen('call-summary-provider', providerPage);

  await getButton(page, t('report.title')).click();
  await page.getByRole('radio', { name: t('report.reason.privacy') }).click();
  await captureScreen('report');
  await getButton(page, t('report.submit')).click();
  await page.getByText(t('report.sent')).waitFor();
  await providerPage.context().close();

  const adminPage = await openConsole(browser, '/reports');
  await captureScreen('console-reports', adminPage);
  await adminPage.goto('/recordings');
  await captureScreen('console-recordings', adminPage);
  await adminPage.goto(`/recordings/${bookingId}`);
  await captureScreen('console-recording', adminPage);
  await adminPage.context().close();
});

test('an appointment from its waiting room to an interruption', async ({
  page,
  browser,
  t,
  language,
  account,
  captureScreen,
}) => {
  provider = createProvider({ accepts_automatically: true });
  const booking = await createPaidBooking(account, provider, {
    mode: 'remote',
  });
  moveAppointment(booking);
  await page.context().clearPermissions();
  await openApp(page, account, language);
  await getButton(page, t('call.joinAppointment')).waitFor();
  await captureScreen('call-bar');
  await getButton(page, t('call.joinAppointment')).click();
  await page.getByText(t('call.camera.denied')).waitFor();
  await captureScreen('call-camera-denied');

  await page.context().grantPermissions(['camera', 'microphone']);
  await getButton(page, t('common.retry')).click();
  await expect(getButton(page, t('preCall.join'))).toBeEnabled();
  await captureScreen('call-check');
  await getButton(page, t('preCall.join')).click();
  await page.getByRole('timer').waitFor();
  await captureScreen('call-waiting');

  const providerPage = await openProviderApp(browser, provider, language);
  await joinAppointment(providerPage, t);
  await expectMovingVideo(page);
  await providerPage.context().close();
  await expect
    .poll(async () => (await fetchBooking(account, booking.id)).providerLostAt)
    .not.toBeNull();
  shiftBooking(booking.id, 60);
  await page.getByText(t('call.note.providerLost')).waitFor();
  await captureScreen('call-interrupted');
  await endCall(page, t);
  await page.getByText(t('callSummary.outcome.connectionLost')).waitFor();
  await captureScreen('call-summary-interrupted');
});
