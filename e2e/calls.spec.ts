import { callApi } from './support/accounts';
import {
  allowRecording,
  callInterpreter,
  endCall,
  expectMovingVideo,
  fetchBooking,
  forceIceRestart,
  joinAppointment,
  launchBrowserForApi,
  moveAppointment,
  openInterpreterList,
  openProviderApp,
  rejoinCall,
  sendCallText,
  setElapsedTime,
  shiftBooking,
  startSecondApi,
  trackPeerConnections,
} from './support/calls';
import { openConsole } from './support/console';
import { expect, getButton, openApp, test } from './support/fixtures';
import { createPaidBooking, payWithCard } from './support/payments';
import { createProvider, switchOffProvider } from './support/providers';
import { waitForStreamServer } from './support/signing';
import { urls } from './support/stack';

let provider;

test.afterEach(() => switchOffProvider(provider));

test('acceptance 05 an unanswered call is refunded after 45 s, with a notification', async ({
  page,
  t,
  account,
}) => {
  provider = createProvider({ name: 'هدى الشامسي', is_present: true });
  await openApp(page, account);
  await openInterpreterList(page, t);
  const bookingId = await callInterpreter(page, t, account, provider, 15);
  await expect(page.getByRole('timer')).toHaveText(/00:[2-4]\d/);

  shiftBooking(bookingId, 45);

  const price = t('common.price', { amount: '15.00' });
  await page.getByText(t('callSummary.refunded', { price })).waitFor();
  expect(await fetchBooking(account, bookingId)).toMatchObject({
    status: 'refunded',
    endReason: 'no_answer',
    refundedAmount: 1500,
  });
  await expect
    .poll(() => page.evaluate(() => window.fakeLocalNotifications.shown))
    .toContainEqual(expect.objectContaining({ title: 'لم يردّ المترجم' }));
  await getButton(page, t('ring.pickAnother')).click();
  await expect(
    page.getByRole('heading', { name: t('interpreterNow.title') }),
  ).toBeVisible();
});

test('two browsers on different API processes see each other, end early and leave a recording for the admin', async ({
  page,
  browser,
  t,
  account,
}) => {
  test.slow();
  provider = createProvider({ name: 'ريم الكعبي' });
  await waitForStreamServer();
  let secondApi = await startSecondApi();
  const providerBrowser = await launchBrowserForApi(secondApi.port);
  const adminPage = await openConsole(browser);
  try {
    const providerPage = await openProviderApp(providerBrowser, provider);
    await openApp(page, account);
    await openInterpreterList(page, t);
    const bookingId = await callInterpreter(page, t, account, provider, 15);

    await test.step('both sides agree, and the video moves both ways', async () => {
      await allowRecording(page, t);
      await allowRecording(providerPage, t);
      await getButton(providerPage, t('incoming.answer')).click();
      for (const sidePage of [page, providerPage]) {
        await expectMovingVideo(sidePage);
        await expect(getButton(sidePage, t('call.recording'))).toBeVisible();
      }
    });

    await test.step("a restart of the interpreter's API process loses neither video nor text", async () => {
      const fetchHealth = (url) =>
        fetch(url).then(
          () => 'reachable',
          () => 'unreachable',
        );
      secondApi.stop();
      await expect
        .poll(() => providerPage.evaluate(fetchHealth, `${urls.api}/health`))
        .toBe('unreachable');
      await sendCallText(page, t, 'الألم منذ يومين');
      await expectMovingVideo(providerPage);

      secondApi = await startSecondApi(secondApi.port);
      await expect(providerPage.getByText('الألم منذ يومين')).toBeVisible();
    });

    await test.step('an end at 4:10 of 15 minutes refunds 10.00', async () => {
      await setElapsedTime(account, bookingId, 250);
      await endCall(page, t);
      const price = t('common.price', { amount: '10.00' });
      await page.getByText(t('callSummary.refunded', { price })).waitFor();
      await providerPage.getByText(t('callSummary.earning')).waitFor();
      expect(await fetchBooking(account, bookingId)).toMatchObject({
        status: 'completed',
        billedMinutes: 5,
        refundedAmount: 1000,
        disagreement: null,
      });
    });

    await test.step('only an admin plays the recording', async () => {
      const videos = adminPage.locator('video');
      await expect(async () => {
        await adminPage.goto(`/recordings/${bookingId}`);
        expect(await videos.count()).toBe(2);
      }).toPass({ timeout: 30_000 });
      for (const video of await videos.all()) {
        await video.evaluate((element) => element.play());
        await expect
          .poll(() =>
            video.evaluate(
              (element) => element.getVideoPlaybackQuality().totalVideoFrames,
            ),
          )
          .toBeGreaterThan(2);
      }
      const path = await videos.first().getAttribute('src');
      await expect(callApi(account, 'GET', path)).rejects.toThrow('403');
      const signedOut = await fetch(urls.console + path);
      expect(signedOut.url).toBe(`${urls.console}/sign-in`);
    });
  } finally {
    secondApi.stop();
    await providerBrowser.close();
    await adminPage.context().close();
  }
});

test('an appointment is joined, survives an ICE restart and a long interruption, and is extended', async ({
  page,
  browser,
  t,
  account,
}) => {
  provider = createProvider({ accepts_automatically: true });
  const booking = await createPaidBooking(account, provider, {
    mode: 'remote',
  });
  moveAppointment(booking);
  const providerPage = await openProviderApp(browser, provider);
  await trackPeerConnections(page);
  await openApp(page, account);
  for (const sidePage of [page, providerPage]) {
    await joinAppointment(sidePage, t);
  }
  await expectMovingVideo(page);

  await forceIceRestart(page);
  await expectMovingVideo(page);

  await providerPage.reload();
  await expect
    .poll(async () => (await fetchBooking(account, booking.id)).providerLostAt)
    .not.toBeNull();
  shiftBooking(booking.id, 120);
  await page.getByText(t('call.note.providerLost')).waitFor();
  await rejoinCall(providerPage, t);
  await expectMovingVideo(providerPage);
  await expectMovingVideo(page);

  await setElapsedTime(account, booking.id, 29 * 60);
  const price = t('common.price', { amount: '5.00' });
  await getButton(page, t('extension.pay', { price })).click();
  await payWithCard(page);
  await expect(providerPage.getByRole('timer')).toContainText('35:00');

  await endCall(providerPage, t);
  await expect(page.getByText(t('rating.prompt'))).toBeVisible();
  await providerPage.context().close();
});
