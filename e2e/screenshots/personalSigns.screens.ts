import {
  addTake,
  createFigureClip,
  openContributeRow,
  openRow,
} from '../support/contribute';
import { expect, getButton, openApp, test } from '../support/fixtures';

test('personal signs', async ({
  page,
  t,
  language,
  account,
  captureScreen,
}) => {
  test.slow();
  const text = language === 'ar' ? 'أختي سارة' : 'My sister Sara';
  const clip = createFigureClip('karsl-115');
  await openApp(page, account, language);
  await openContributeRow(page, t, 'personalSigns.title');
  await page.getByText(t('personalSigns.emptyTitle')).waitFor();
  await captureScreen('personal-signs-empty');

  await getButton(page, t('personalSigns.add')).click();
  await page.getByLabel(t('personalSigns.text')).waitFor();
  await captureScreen('personal-sign-new');

  await addTake(page, t, 1, clip);
  await addTake(page, t, 2, clip);
  await getButton(page, t('common.save')).click();
  await page.getByText(t('common.required')).waitFor();
  await captureScreen('personal-sign-no-text');

  await page.getByLabel(t('personalSigns.text')).fill(text);
  await getButton(page, t('common.save')).click();
  await page.getByRole('button', { name: text }).waitFor();
  await captureScreen('personal-sign-saved');

  await openRow(page, text);
  await getButton(page, t('videoPlayer.play')).waitFor();
  await expect(page.getByText(t('personalSigns.saved'))).toBeHidden();
  await captureScreen('personal-sign');

  await getButton(page, t('common.edit')).click();
  await page.getByRole('dialog').waitFor();
  await captureScreen('personal-sign-rename');

  await getButton(page, t('common.close')).click();
  await getButton(page, t('common.delete')).click();
  await page.getByText(t('personalSigns.deleteTitle')).waitFor();
  await captureScreen('personal-sign-delete');
});
