import { openAccountTab, pressRow } from '../support/account';
import { callApi } from '../support/accounts';
import { getButton, openApp, test } from '../support/fixtures';
import { runServerModule } from '../support/stack';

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
  await getButton(page, t('activity.Saved')).click();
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
});
