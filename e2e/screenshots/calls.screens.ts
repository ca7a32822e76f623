import {
  allowRecording,
  callInterpreter,
  expectMovingVideo,
  openCall,
  openInterpreterList,
  openProviderApp,
  sendCallText,
  setElapsedTime,
  shiftBooking,
} from '../support/calls';
import { openConsole } from '../support/console';
import { expect, getButton, openApp, test } from '../support/fixtures';
import { createPaidBooking } from '../support/payments';
import { createProvider, switchOffProvider } from '../support/providers';
import { setUpCameraFile } from '../support/signing';

setUpCameraFile('call', ['karsl-293']);

test('ring, call and summary', async ({
  page,
  browser,
  t,
  language,
  account,
  captureScreen,
}) => {
  test.slow();
  const provider = createProvider({ name: 'شيخة المنصوري' });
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
  await captureScreen('call-summary-provider', providerPage);

  await getButton(page, t('report.title')).click();
  await page.getByRole('radio', { name: t('report.reason.privacy') }).click();
  await captureScreen('report');
  await getButton(page, t('report.submit')).click();
  await page.getByText(t('report.sent')).waitFor();
  await switchOffProvider(provider);
  await providerPage.context().close();

  const adminPage = await openConsole(browser, '/reports');
  await captureScreen('console-reports', adminPage);
  await adminPage.goto('/recordings');
  await captureScreen('console-recordings', adminPage);
  await adminPage.goto(`/recordings/${bookingId}`);
  await captureScreen('console-recording', adminPage);
  await adminPage.context().close();
});

test('pre-call check', async ({
  page,
  t,
  language,
  account,
  captureScreen,
}) => {
  const provider = createProvider({ accepts_automatically: true });
  const { id, startAt } = await createPaidBooking(account, provider, {
    mode: 'remote',
  });
  shiftBooking(id, (Date.parse(startAt) - Date.now()) / 1000);
  await openApp(page, account, language);
  await openCall(page, id);
  await expect(getButton(page, t('preCall.join'))).toBeEnabled();
  await captureScreen('call-check');

  await getButton(page, t('preCall.join')).click();
  await page.getByRole('timer').waitFor();
  await captureScreen('call-waiting');

  await getButton(page, t('call.end')).click();
  await page.context().clearPermissions();
  await openCall(page, id);
  await page.getByText(t('call.camera.denied')).waitFor();
  await captureScreen('call-camera-denied');
});
