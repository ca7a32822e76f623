import { openContributeRow, openRow } from '../support/contribute';
import { getButton, openApp, test } from '../support/fixtures';

test('dictionary', async ({ page, t, language, account, captureScreen }) => {
  await openApp(page, account, language);
  await openContributeRow(page, t, 'dictionary.title');
  await page.getByText(t('signCategory.health')).waitFor();
  await captureScreen('dictionary');

  await page.getByLabel(t('signSearch.label')).fill('zzz');
  await page.getByText(t('signSearch.emptyTitle')).waitFor();
  await captureScreen('dictionary-no-results');

  await page.getByLabel(t('signSearch.label')).fill('');
  await openRow(page, t('signCategory.social'));
  await page.getByText('thank you').waitFor();
  await captureScreen('dictionary-category');

  await page.getByText('thank you').click();
  await getButton(page, t('videoPlayer.play')).waitFor();
  await captureScreen('dictionary-sign');

  await page.context().setOffline(true);
  await page.getByText(t('common.readOnly')).last().waitFor();
  await captureScreen('dictionary-sign-offline');

  await getButton(page, t('common.back')).click();
  await page.getByText('peace be upon you').click();
  await page.getByText(t('common.loadFailed')).waitFor();
  await captureScreen('dictionary-sign-error');
});
