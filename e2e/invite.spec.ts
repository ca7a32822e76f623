import { ROOT_DIRECTORY } from '../dev/scripts/environment';
import { expect, getButton, openApp, test } from './support/fixtures';
import { openInviteScreen, pickClip } from './support/invite';
import { runServerModule } from './support/stack';

test.beforeEach(async ({ page, t, account }) => {
  await openApp(page, account);
  await openInviteScreen(page, t);
});

async function exportVideo(page, t, overlayName) {
  await getButton(page, t('invite.create')).click();
  await page.getByText(t('invite.ready')).waitFor({ timeout: 60_000 });
  const download = page.waitForEvent('download');
  await getButton(page, t('common.save')).click();
  return JSON.parse(
    runServerModule(
      'tests.media.commands',
      'compare-overlay',
      await (await download).path(),
      `${ROOT_DIRECTORY}/assets/invite/${overlayName}.png`,
    ),
  );
}

test('acceptance 11: a 75 s clip is trimmed to 60 s and exported with the frame', async ({
  page,
  t,
}, testInfo) => {
  await pickClip(page, t, testInfo.outputPath('long.mp4'), 75);
  await expect(page.getByText(t('invite.trimPrompt'))).toBeVisible();

  const { seconds, meanDifference } = await exportVideo(page, t, 'portrait');

  expect(seconds).toBeGreaterThan(58);
  expect(seconds).toBeLessThanOrEqual(60);
  expect(meanDifference).toBeLessThan(8);
});

test('a recorded clip is exported with the frame', async ({ page, t }) => {
  await getButton(page, t('recorder.start')).click();
  await page.getByText(/00:5\d/).waitFor();
  await getButton(page, t('recorder.stop')).click();

  const { meanDifference } = await exportVideo(page, t, 'landscape');

  expect(meanDifference).toBeLessThan(8);
});
