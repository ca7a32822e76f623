import { callApi, createEmail } from './support/accounts';
import { expect, getButton, openApp, test } from './support/fixtures';
import { completeSignUp, openEmailForm } from './support/signIn';

test('a new user signs up with an emailed code and lands on Home', async ({
  page,
  t,
}) => {
  const email = createEmail();
  await openApp(page, null);
  await openEmailForm(page, t);
  await page
    .getByLabel(t('contactForm.email'))
    .fill(` ${email.toUpperCase()} `);

  await completeSignUp(page, t, email);

  await expect(page.getByRole('heading', { name: 'سارة' })).toBeVisible();
});

test('a sign-up by phone in Arabic digits survives a restart', async ({
  page,
  t,
}) => {
  await openApp(page, null);
  await getButton(page, t('welcome.signIn')).click();
  await page.getByLabel(t('contactForm.phone')).fill('٠٥٠١٢٣٤٥٦٧');
  await completeSignUp(page, t, '+971501234567');
  await page.getByRole('heading', { name: 'سارة' }).waitFor();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'سارة' })).toBeVisible();
});

test('a revoked token signs the open app out', async ({ page, t, account }) => {
  await openApp(page, account);
  await page.getByRole('heading', { name: account.user.name }).waitFor();

  await callApi(account, 'POST', '/auth/sign-out');

  await expect(page.getByText(t('errors.unauthorized'))).toBeVisible();
});

test('the language switches without a restart', async ({ page }) => {
  await openApp(page, null);

  await page.getByRole('radio', { name: 'English' }).click();

  await expect(getButton(page, 'Sign in or sign up')).toBeVisible();
});
