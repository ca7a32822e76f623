import { listMessages, readCode } from './support/accounts';
import {
  confirmAction,
  openConsole,
  openSignedOutConsole,
} from './support/console';
import { expect, getButton, test } from './support/fixtures';
import { urls } from './support/stack';

test('an admin signs in with both codes and looks up a user', async ({
  browser,
  account,
}) => {
  const email = 'admin@example.com';
  const messageCount = (await listMessages(email)).length;
  const page = await openSignedOutConsole(browser);

  await page.getByLabel('Email').fill(email);
  await getButton(page, 'Send the code').click();
  await page.getByLabel('Email code').fill(await readCode(email, messageCount));
  await getButton(page, 'Continue').click();
  const totp = await (await fetch(`${urls.console}/dev/authenticator`)).text();
  await page.getByLabel('Authenticator code').fill(totp);
  await getButton(page, 'Sign in').click();
  await page
    .getByRole('navigation')
    .getByRole('link', { name: 'Users' })
    .click();
  await page.getByRole('searchbox').fill(account.user.email);
  await getButton(page, 'Search').click();

  await expect(page.getByRole('row')).toHaveText([
    /Name/,
    new RegExp(account.user.name),
  ]);
});

test('a refused dialog reopens with its value and the reason', async ({
  browser,
}) => {
  const page = await openConsole(browser, '/admins');

  await confirmAction(page, 'Add an admin', { Email: 'admin@example.com' });

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    'already an admin',
  );
  await expect(page.getByRole('dialog').getByLabel('Email')).toHaveValue(
    'admin@example.com',
  );
});

test('the language link turns the open page into Arabic', async ({
  browser,
}) => {
  const page = await openConsole(browser, '/admins');

  await page.getByRole('link', { name: 'العربية' }).click();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('المشرفون');
});

test('a narrow window reaches the pages through the menu', async ({
  browser,
}) => {
  const page = await openConsole(browser);
  await page.setViewportSize({ width: 320, height: 640 });

  await getButton(page, 'Menu').click();
  await page.getByRole('link', { name: 'Police SMS' }).click();

  await expect(page).toHaveURL('/police-sms');
});
