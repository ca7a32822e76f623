import { getButton, openApp, test } from '../support/fixtures';
import { openInviteScreen, pickClip } from '../support/invite';

test('recorder and invite video', async ({
  page,
  t,
  language,
  account,
  captureScreen,
}, testInfo) => {
  await openApp(page, account, language);
  await openInviteScreen(page, t);
  await getButton(page, t('recorder.start')).click({ trial: true });
  await captureScreen('invite-camera');

  await getButton(page, t('recorder.start')).click();
  await captureScreen('recorder-countdown');
  await getButton(page, t('recorder.stop')).waitFor();
  await captureScreen('recorder-recording');

  await getButton(page, t('recorder.stop')).click();
  await getButton(page, t('invite.create')).waitFor();
  await captureScreen('invite-preview');

  await getButton(page, t('recorder.retake')).click();
  await pickClip(page, t, testInfo.outputPath('long.mp4'), 75);
  await page.getByText(t('invite.trimPrompt')).waitFor();
  await captureScreen('invite-trim');

  await page.context().setOffline(true);
  await getButton(page, t('invite.create')).click();
  await page.getByText(t('errors.network_error')).waitFor();
  await captureScreen('invite-offline');

  await page.context().setOffline(false);
  let render = { status: 'rendering', progress: 0.6, video: null };
  await page.route('**/invite/render/*', (route) =>
    route.fulfill({ json: render }),
  );
  await getButton(page, t('invite.create')).click();
  await page.locator('[role=progressbar][aria-valuenow="60"]').waitFor();
  await captureScreen('invite-rendering');

  render = { ...render, status: 'failed' };
  await page.getByText(t('invite.failed')).waitFor();
  await captureScreen('invite-failed');

  await page.unrouteAll();
  await getButton(page, t('recorder.retake')).click();
  await pickClip(page, t, testInfo.outputPath('short.mp4'), 3);
  await getButton(page, t('invite.create')).click();
  await page.getByText(t('invite.ready')).waitFor({ timeout: 60_000 });
  await captureScreen('invite-ready');
});
