import { createEmail, readCode } from './accounts';
import { getButton } from './fixtures';

/** Opens the sign-in's email form from Welcome. */
export async function openEmailForm(page, t) {
  await getButton(page, t('welcome.signIn')).click();
  await page.getByRole('radio', { name: t('contactForm.emailOption') }).click();
}

/** Submits the filled contact form, the code that `recipient` gets, and the name سارة. */
export async function completeSignUp(page, t, recipient) {
  await getButton(page, t('contactForm.submit')).click();
  await page.getByLabel(t('codeForm.label')).fill(await readCode(recipient));
  await page.getByRole('textbox', { name: t('signUp.name') }).fill('سارة');
  await getButton(page, t('signUp.submit')).click();
}

/** Signs up a new user from Welcome. */
export async function signUp(page, t) {
  const email = createEmail();
  await openEmailForm(page, t);
  await page.getByLabel(t('contactForm.email')).fill(email);
  await completeSignUp(page, t, email);
}
