import {
  createHandlessClip,
  openContribute,
  openContributeRow,
  openRow,
  replaceCampaigns,
  submitClip,
} from './support/contribute';
import { expect, getButton, openApp, test } from './support/fixtures';

const DAY_SECONDS = 86_400;

test('acceptance 10 the banner reads "starts in", then "ends in" after the start', async ({
  page,
  account,
  t,
}) => {
  replaceCampaigns(DAY_SECONDS);
  await openApp(page, account);
  await expect(page.getByText(t('campaign.startsIn'))).toBeVisible();

  // Moves the start to a moment from now. The open screen then passes it by itself.
  replaceCampaigns(2);

  await expect(page.getByText(t('campaign.endsIn'))).toBeVisible();
  await expect(page.getByText(t('campaign.startsIn'))).toBeHidden();
});

test('a clip without hands is refused with the reason, and the camera reopens', async ({
  page,
  account,
  t,
}, testInfo) => {
  await openApp(page, account);
  await openContribute(page, t);
  await getButton(page, t('contribute.record')).click();

  await submitClip(page, t, createHandlessClip(testInfo.outputPath('a.mp4')));

  await expect(page.getByText(t('clipRefusal.no_hands'))).toBeVisible({
    timeout: 45_000,
  });
  await expect(getButton(page, t('recorder.start'))).toBeVisible();
});

test('a sign found in the dictionary plays as a moving figure', async ({
  page,
  account,
  t,
}) => {
  await openApp(page, account);
  await openContributeRow(page, t, 'dictionary.title');
  await page.getByLabel(t('signSearch.label')).fill('شكرا');
  await openRow(page, 'شكراً');
  const figure = page.getByRole('img', {
    name: t('signFigure.label', { text: 'شكراً' }),
  });
  const stillDrawing = await figure.innerHTML();

  await getButton(page, t('videoPlayer.play')).click();

  await expect.poll(() => figure.innerHTML()).not.toBe(stillDrawing);
});
