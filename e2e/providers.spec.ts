import { openAccountTab, pressRow } from './support/account';
import { callApi } from './support/accounts';
import { confirmAction, openConsole } from './support/console';
import { expect, getButton, openApp, test } from './support/fixtures';
import { fillApplication } from './support/providerApplication';
import { createProvider, switchOffProvider } from './support/providers';

async function findListedProvider(account) {
  const { items } = await callApi(account, 'GET', '/providers?limit=100');
  return items.find(({ id }) => id === account.user.id);
}

test('acceptance 06 an applicant is pending and unlisted, then listed and able to add a service', async ({
  page,
  browser,
  t,
  account,
}) => {
  await openApp(page, account);
  await openAccountTab(page, t);
  await pressRow(page, t, 'account.ProviderApplication');
  await fillApplication(page, t);
  expect(await findListedProvider(account)).toBeUndefined();

  const adminPage = await openConsole(browser, `/providers/${account.user.id}`);
  await adminPage.getByRole('link', { name: 'View documents' }).click();
  await expect(adminPage.getByAltText('ID document')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await adminPage.goBack();
  await confirmAction(adminPage, 'Approve');

  await getButton(page, t('providerStatus.openDashboard')).click();
  await getButton(page, t('providerDashboard.setRate')).click();
  await pressRow(page, t, 'providerServices.instant');
  await page.getByLabel(t('providerServices.rate')).fill('٢٫٥٠');
  await getButton(page, t('common.save')).click();
  await expect(page.getByText('2.50')).toBeVisible();
  expect((await findListedProvider(account)).services).toMatchObject([
    { type: 'instant', ratePerMinute: 250 },
  ]);
  await adminPage.context().close();
});

test('hours entered for Monday are saved for the working week', async ({
  page,
  t,
}) => {
  const provider = createProvider({ start_minute: 480, end_minute: 720 });
  await openApp(page, provider);
  await openAccountTab(page, t);
  await pressRow(page, t, 'account.ProviderDashboard');
  await pressRow(page, t, 'providerHours.title');

  await page.getByRole('button', { name: 'الاثنين' }).click();
  await pressRow(page, t, 'providerHours.endMinute');
  await page.getByTestId('date-picker').fill('15:30');
  await page.getByRole('checkbox', { name: t('providerHours.copy') }).click();
  await getButton(page.getByRole('dialog'), t('common.save')).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  const { profile } = await callApi(provider, 'GET', '/me/provider');
  expect(profile.weeklyHours.map(({ endMinute }) => endMinute)).toEqual([
    930, 930, 930, 930, 930, 720, 720,
  ]);
  await switchOffProvider(provider);
});
