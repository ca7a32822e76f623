import { openAccountTab, pressRow } from '../support/account';
import { callApi } from '../support/accounts';
import { confirmAction, openConsole } from '../support/console';
import { getButton, openApp, test } from '../support/fixtures';
import { fillApplication } from '../support/providerApplication';
import { createProvider, switchOffProvider } from '../support/providers';

test('provider application', async ({
  page,
  browser,
  t,
  language,
  account,
  captureScreen,
}) => {
  await openApp(page, account, language);
  await openAccountTab(page, t);
  await pressRow(page, t, 'account.ProviderApplication');
  await fillApplication(page, t, (name) =>
    captureScreen(`provider-application-${name}`),
  );
  await captureScreen('provider-application-pending');

  const adminPage = await openConsole(browser, `/providers/${account.user.id}`);
  await confirmAction(adminPage, 'Reject', {
    Reason: 'صورة الهوية غير واضحة.',
  });
  await getButton(page, t('providerStatus.applyAgain')).waitFor();
  await captureScreen('provider-application-rejected');
  await adminPage.context().close();
});

test('provider dashboard', async ({
  page,
  browser,
  t,
  language,
  account,
  captureScreen,
}) => {
  const provider = createProvider({
    kinds: ['interpreter', 'teacher'],
    rating_sum: 627,
    rating_count: 128,
    start_minute: 540,
    end_minute: 1020,
  });
  const goBack = () => getButton(page, t('common.back')).last().click();
  const closeSheet = () => getButton(page, t('common.close')).click();
  await callApi(provider, 'DELETE', '/me/provider/services?type=in_person');
  await callApi(provider, 'PUT', `/blocked-users/${account.user.id}`);
  await openApp(page, provider, language);
  await openAccountTab(page, t);
  await pressRow(page, t, 'account.blockedUsers');
  await getButton(page, t('blockedUsers.unblock')).waitFor();
  await captureScreen('blocked-users');
  await getButton(page, t('blockedUsers.unblock')).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('blockedUsers.unblock') })
    .click();
  await page.getByText(t('blockedUsers.empty')).waitFor();
  await captureScreen('blocked-users-empty');
  await goBack();

  await pressRow(page, t, 'account.ProviderDashboard');
  await page.getByText(t('providerDashboard.takeCalls')).waitFor();
  await captureScreen('provider-dashboard');
  await getButton(page, t('providerProfile.title')).click();
  await page.getByLabel(t('providerForm.bio')).waitFor();
  await captureScreen('provider-profile');
  await goBack();

  await pressRow(page, t, 'providerServices.title');
  await page.getByText(t('providerServices.prompt')).waitFor();
  await captureScreen('provider-services');
  await pressRow(page, t, 'providerServices.in_person');
  await getButton(page, t('common.save')).click();
  await page.getByRole('alert').waitFor();
  await captureScreen('provider-service-invalid');
  await closeSheet();
  await goBack();

  await pressRow(page, t, 'providerHours.title');
  await getButton(page, t('providerHours.addDayOff')).click();
  await getButton(page, t('common.save')).waitFor();
  await captureScreen('provider-day-off');
  await getButton(page, t('common.save')).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await captureScreen('provider-hours');
  await page.getByRole('button', { name: '9:00' }).first().click();
  await getButton(page, t('providerHours.addInterval')).waitFor();
  await captureScreen('provider-weekday');
  await closeSheet();
  await switchOffProvider(provider);

  const adminPage = await openConsole(
    browser,
    `/providers/${provider.user.id}`,
  );
  await confirmAction(adminPage, 'Suspend', { Reason: 'بلاغات متكررة.' });
  await page.getByText(t('providerStatus.suspendedMessage')).last().waitFor();
  await captureScreen('provider-suspended');
  await adminPage.context().close();
});
