import { ROOT_DIRECTORY } from '../../dev/scripts/environment';
import { getButton } from './fixtures';

/** Fills the open application as an interpreter, and calls `onStep(name)` before leaving each step. */
export async function fillApplication(page, t, onStep = async (_name) => {}) {
  const check = (key) =>
    page.getByRole('checkbox', { name: new RegExp(`^${t(key)}`) }).click();
  const leaveStep = async (name, buttonKey = 'common.continue') => {
    await onStep(name);
    await getButton(page, t(buttonKey)).click();
  };

  await check('providerKind.interpreter');
  await leaveStep('roles');
  await check('signLanguage.emirati');
  await check('spokenLanguage.ar');
  await leaveStep('languages');
  await page
    .getByLabel(t('providerForm.bio'))
    .fill('أترجم في العيادات منذ خمس سنوات.');
  await leaveStep('about');

  const fileChooser = page.waitForEvent('filechooser');
  await page
    .getByRole('group', { name: t('providerApplication.idDocument') })
    .getByRole('button', { name: t('photoPicker.pick') })
    .click();
  await (await fileChooser).setFiles(`${ROOT_DIRECTORY}/assets/icon.png`);
  await page.getByText(t('photoPicker.uploaded')).waitFor();
  await leaveStep('documents', 'providerApplication.submit');
  await page.getByText(t('providerStatus.pending'), { exact: true }).waitFor();
}
