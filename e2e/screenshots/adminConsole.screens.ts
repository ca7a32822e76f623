import { createEmail, readCode } from '../support/accounts';
import {
  confirmAction,
  openConsole,
  openSignedOutConsole,
} from '../support/console';
import { getButton, test } from '../support/fixtures';

test('admin console', async ({ browser, account, captureScreen }) => {
  const page = await openConsole(browser, `/users/${account.user.id}`);
  await captureScreen('console-user', page);
  for (const path of ['', 'users', 'access-log', 'admins']) {
    await page.goto(`/${path}`);
    await captureScreen(`console-${path || 'overview'}`, page);
  }
  await confirmAction(page, 'Add an admin', { Email: 'sara@example' });
  await page.getByRole('alert').waitFor();
  await captureScreen('console-refused-form', page);

  const email = createEmail();
  await page.getByRole('dialog').getByLabel('Email').fill(email);
  await getButton(page, 'Confirm').click();
  await page.getByRole('status').waitFor();
  const signInPage = await openSignedOutConsole(browser);
  await captureScreen('console-sign-in', signInPage);

  await signInPage.getByLabel('Email').fill(email);
  await getButton(signInPage, 'Send the code').click();
  await signInPage.getByLabel('Email code').fill(await readCode(email));
  await getButton(signInPage, 'Continue').click();
  await signInPage.getByRole('img', { name: /QR code/ }).waitFor();
  await captureScreen('console-enrollment', signInPage);
});
