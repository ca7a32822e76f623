import { openConsole } from '../support/console';
import {
  chooseClip,
  contributeClip,
  createFigureClip,
  createHandlessClip,
  getConsentBox,
  openContribute,
  openContributeRow,
  replaceCampaigns,
  submitClip,
} from '../support/contribute';
import { expect, getButton, openApp, test } from '../support/fixtures';
import { setUpCameraFile } from '../support/signing';
import { urls } from '../support/stack';

const WORKER_TIMEOUT = { timeout: 60_000 };

setUpCameraFile('figure', ['karsl-293']);

test('prompts', async ({ page, t, language, account, captureScreen }) => {
  replaceCampaigns();
  await openApp(page, account, language);
  await page.getByText(t('campaign.endsIn')).scrollIntoViewIfNeeded();
  await captureScreen('home-campaign');

  const heldRoutes = [];
  await page.route(`${urls.api}/signs?*`, (route) => heldRoutes.push(route));
  await openContribute(page, t);
  await page.getByRole('progressbar', { name: t('common.loading') }).waitFor();
  await captureScreen('contribute-loading');

  await Promise.all(heldRoutes.map((route) => route.abort()));
  await page.getByText(t('common.loadFailed')).waitFor();
  await captureScreen('contribute-error');

  await page.unrouteAll();
  await getButton(page, t('common.retry')).click();
  await getButton(page, t('contribute.record')).waitFor();
  await captureScreen('contribute');

  await getButton(page, t('signPicker.title')).click();
  await page.getByRole('dialog').getByText('please').waitFor();
  await captureScreen('contribute-picker');

  await getButton(page, t('common.close')).click();
  await page.context().setOffline(true);
  await page.getByText(t('common.readOnly')).last().waitFor();
  await captureScreen('contribute-offline');
});

test('recording', async ({ page, t, language, account, captureScreen }) => {
  await openApp(page, account, language);
  await openContribute(page, t);
  await getButton(page, t('signPicker.title')).click();
  await page.getByLabel(t('signSearch.label')).fill('thank');
  await page.getByRole('dialog').getByText('thank you').click();
  await expect(getButton(page, t('recorder.start'))).toBeEnabled();
  await captureScreen('contribute-camera');

  await getButton(page, t('contributionRecorder.example')).click();
  await getButton(page, t('videoPlayer.play')).waitFor();
  await captureScreen('contribute-example');

  await getButton(page, t('common.close')).click();
  await getButton(page, t('recorder.start')).click();
  await captureScreen('contribute-countdown');

  await getButton(page, t('recorder.stop')).waitFor();
  await captureScreen('contribute-recording');

  await getButton(page, t('recorder.retake')).waitFor();
  await captureScreen('contribute-review');

  await page.context().setOffline(true);
  await getConsentBox(page, t).click();
  await getButton(page, t('contributionRecorder.submit')).click();
  await page.getByText(t('errors.network_error')).scrollIntoViewIfNeeded();
  await captureScreen('contribute-upload-failed');

  await getButton(page, t('common.back')).click();
  await page.getByText(t('discardGuard.title')).waitFor();
  await captureScreen('contribute-discard');
});

test('denied camera', async ({ page, t, language, account, captureScreen }) => {
  await openApp(page, account, language);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Denied', 'NotAllowedError'));
  });
  await openContribute(page, t);
  await getButton(page, t('contribute.record')).click();
  await page.getByText(t('recorder.deniedTitle')).waitFor();
  await captureScreen('contribute-denied');
});

test('contributions', async ({
  page,
  t,
  language,
  account,
  captureScreen,
}, testInfo) => {
  test.slow();
  await openApp(page, account, language);
  await openContributeRow(page, t, 'contributions.title');
  await page.getByText(t('contributions.emptyTitle')).waitFor();
  await captureScreen('contributions-empty');

  await getButton(page, t('common.back')).click();
  await getButton(page, t('contribute.record')).click();
  await submitClip(page, t, createHandlessClip(testInfo.outputPath('a.mp4')));
  await page.getByText(t('clipRefusal.no_hands')).waitFor(WORKER_TIMEOUT);
  await expect(getButton(page, t('recorder.start'))).toBeEnabled();
  await captureScreen('contribute-no-hands');

  await chooseClip(page, t, createFigureClip('karsl-115'));
  await getButton(page, t('contributionRecorder.submit')).click();
  await page
    .getByText(t('contributionRecorder.sentTitle'))
    .waitFor(WORKER_TIMEOUT);
  await captureScreen('contribute-sent');

  await getButton(page, t('contributions.title')).click();
  await page.getByText(t('contributionStatus.uploaded')).waitFor();
  await captureScreen('contributions');

  await page.getByText(t('contributionStatus.rejected')).click();
  await page.getByText(t('clipRefusal.no_hands')).waitFor();
  await captureScreen('contribution-rejected');

  await getButton(page, t('common.close')).click();
  await page.getByText(t('contributionStatus.uploaded')).click();
  await page.getByText(t('contributions.uploaded')).waitFor();
  await captureScreen('contribution-in-review');

  await getButton(page, t('common.delete')).click();
  await page.getByText(t('contributions.deleteQuestion')).waitFor();
  await captureScreen('contribution-delete');
});

test('console', async ({ browser, account, captureScreen }) => {
  test.slow();
  const clip = createFigureClip('karsl-293');
  const takeover = await contributeClip(account, 'everyday-yes', clip);
  const match = await contributeClip(account, 'karsl-293', clip);
  const page = await openConsole(browser);
  const pathsByName = {
    'console-contributions': '/contributions',
    'console-contribution': `/contributions/${match.id}`,
    'console-contribution-takeover': `/contributions/${takeover.id}`,
  };
  for (const [name, path] of Object.entries(pathsByName)) {
    await page.goto(path);
    await captureScreen(name, page);
  }
});
