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
  await getButton(page, t('recorder.retake')).click();
  await pickClip(page, t, testInfo.outputPath('long.mp4'), 75);
  await page.getByText(t('invite.trimPrompt')).waitFor();
  await captureScreen('invite-trim');

  await getButton(page, t('invite.create')).click();
  await page.getByText(t('invite.ready')).waitFor({ timeout: 60_000 });
  await captureScreen('invite-ready');
});
