import { openAccountTab, pressRow } from '../support/account';
import { callApi, createEmail } from '../support/accounts';
import { getButton, openApp, test } from '../support/fixtures';
import { runServerModule, urls } from '../support/stack';

function goBack(page, t) {
  return getButton(page, t('common.back')).last().click();
}

test('account, profile and deletion', async ({
  page,
  t,
  language,
  account,
  captureScreen,
}) => {
  await openApp(page, account, language);
  await openAccountTab(page, t);
  await captureScreen('account');

  await getButton(page, t('profile.title')).click();
  await captureScreen('profile');
  await pressRow(page, t, 'profile.country');
  await page.getByRole('radio', { checked: true }).waitFor();
  await captureScreen('country-picker');
  await page.getByLabel(t('countryPicker.search')).fill('xyz');
  await captureScreen('country-picker-empty');
  await goBack(page, t);
  await pressRow(page, t, 'contactForm.phone');
  await captureScreen('change-phone');
  await goBack(page, t);
  await pressRow(page, t, 'contactForm.email');
  await page
    .getByRole('textbox', { name: t('contactForm.email') })
    .fill(createEmail());
  await getButton(page, t('contactForm.submit')).click();
  await page.getByLabel(t('codeForm.label')).waitFor();
  await captureScreen('change-email-code');
  await goBack(page, t);
  await page.getByRole('textbox', { name: t('signUp.name') }).fill(' ');
  await getButton(page, t('common.save')).click();
  await page.getByText(t('common.required')).waitFor();
  await captureScreen('profile-invalid');
  await page
    .getByRole('textbox', { name: t('signUp.name') })
    .fill(account.user.name);
  await goBack(page, t);

  await getButton(page, t('privacy.title')).scrollIntoViewIfNeeded();
  await captureScreen('account-preferences');
  for (const [key, name] of [
    ['privacy.title', 'privacy'],
    ['credits.title', 'credits'],
    ['erasure.data.title', 'delete-data'],
    ['erasure.account.title', 'delete-account'],
  ]) {
    await getButton(page, t(key)).click();
    await captureScreen(name);
    await goBack(page, t);
  }
  await getButton(page, t('account.signOut')).click();
  await captureScreen('sign-out');
  await goBack(page, t);

  await getButton(page, t('erasure.account.title')).click();
  await page.context().setOffline(true);
  await page.getByText(t('erasure.offline')).waitFor();
  await captureScreen('delete-account-offline');
  await page.context().setOffline(false);
  await getButton(page, t('erasure.account.submit')).click();
  await captureScreen('delete-account-confirm');
  await getButton(page, t('erasure.confirm')).click();
  await getButton(page, t('welcome.signIn')).waitFor();
  await captureScreen('delete-account-done');
});

test('notifications and saved items', async ({
  page,
  t,
  language,
  account,
  captureScreen,
}) => {
  const selectTab = (key) => page.getByRole('tab', { name: t(key) }).click();
  await openApp(page, account, language);
  await openAccountTab(page, t);
  await page.evaluate(
    () => (window.fakeLocalNotifications.permission = 'denied'),
  );
  const savedItemsUrl = `${urls.api}/saved-items*`;
  const heldRoutes = [];
  await page.route(savedItemsUrl, (route) => void heldRoutes.push(route));
  await getButton(page, t('activity.Saved')).click();
  await page.getByRole('progressbar', { name: t('common.loading') }).waitFor();
  await captureScreen('saved-loading');
  await page.route(savedItemsUrl, (route) => route.abort());
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await page.getByText(t('common.loadFailed')).waitFor();
  await captureScreen('saved-error');
  await page.unroute(savedItemsUrl);
  await selectTab('activity.Notifications');
  await selectTab('activity.Saved');
  await page.getByText(t('saved.emptyTitle')).waitFor();
  await captureScreen('saved-empty');
  await selectTab('activity.Notifications');
  await page.getByText(t('notifications.emptyTitle')).waitFor();
  await captureScreen('notifications-empty-denied');

  await page.evaluate(
    () => (window.fakeLocalNotifications.permission = 'granted'),
  );
  for (const item of [
    { kind: 'lesson', text: 'أفراد العائلة', refId: account.user.id },
    { kind: 'phrase', text: 'أحتاج ماء' },
    { kind: 'translation', text: 'السلام عليكم صداع دواء' },
  ]) {
    await callApi(account, 'POST', '/saved-items', item);
  }
  await selectTab('activity.Saved');
  await getButton(page, t('saved.speak')).first().click();
  await page.getByText(t('speech.finished')).waitFor();
  await captureScreen('saved');
  await getButton(page, t('saved.remove')).first().click();
  await captureScreen('saved-remove');
  await goBack(page, t);

  runServerModule('dev.send_notifications', account.user.id);
  await selectTab('activity.Notifications');
  await page.getByRole('button', { name: /خالد منصور/ }).click();
  await page
    .getByRole('tab', {
      name: t('notifications.titleWithUnread', { unreadCount: 2 }),
    })
    .waitFor();
  await captureScreen('notifications');

  await page.context().setOffline(true);
  await page.getByText(t('common.readOnly')).last().waitFor();
  await captureScreen('notifications-offline');
  await goBack(page, t);
  await captureScreen('account-offline');
});
