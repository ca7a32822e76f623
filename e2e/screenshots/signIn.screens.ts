import { callApi, createEmail, readCode } from '../support/accounts';
import { getButton, openApp, test } from '../support/fixtures';
import { blockApi } from '../support/offline';

test('welcome, sign-in and sign-up', async ({
  page,
  t,
  language,
  captureScreen,
}) => {
  const email = createEmail();
  await openApp(page, null, language);
  await getButton(page, t('welcome.signIn')).waitFor();
  await captureScreen('welcome');

  await getButton(page, t('welcome.signIn')).click();
  await page.getByLabel(t('contactForm.phone')).waitFor();
  await captureScreen('sign-in');

  await page.getByRole('radio', { name: t('contactForm.emailOption') }).click();
  await getButton(page, t('contactForm.submit')).click();
  await page.getByText(t('contactForm.invalidEmail')).waitFor();
  await captureScreen('sign-in-invalid');

  await page.getByLabel(t('contactForm.email')).fill(email);
  await getButton(page, t('contactForm.submit')).click();
  const code = await readCode(email);
  const codeInput = page.getByLabel(t('codeForm.label'));
  await codeInput.fill(code.slice(0, 3));
  await captureScreen('sign-in-code');

  await codeInput.fill(code === '000000' ? '111111' : '000000');
  await page.getByText(t('errors.code_incorrect')).waitFor();
  await captureScreen('sign-in-code-wrong');

  await codeInput.fill(code);
  await page.getByText(t('signUp.prompt')).waitFor();
  await captureScreen('sign-up');
});

test('sign-in without the server', async ({
  page,
  t,
  language,
  captureScreen,
}) => {
  await blockApi(page);
  await openApp(page, null, language);
  await getButton(page, t('welcome.signIn')).click();
  await page.getByText(t('common.loadFailed')).waitFor();
  await captureScreen('sign-in-error');
});

test('home', async ({ page, t, language, account, captureScreen }) => {
  await openApp(page, account, language);
  await page.getByRole('heading', { name: account.user.name }).waitFor();
  await captureScreen('home');
  await getButton(page, t('home.contribute')).scrollIntoViewIfNeeded();
  await captureScreen('home-end');

  await page.context().setOffline(true);
  await page.getByText(t('home.offline')).scrollIntoViewIfNeeded();
  await captureScreen('home-offline');

  await callApi(account, 'POST', '/auth/sign-out');
  await page.context().setOffline(false);
  await page.getByText(t('errors.unauthorized')).waitFor();
  await captureScreen('welcome-expired');
});
