import { openApp, test } from '../support/fixtures';

test('crash screen', async ({ page, t, language, account, captureScreen }) => {
  // React throws when it renders an object as text.
  await page.route('**/me', (route) =>
    route.fulfill({ json: { ...account.user, name: {} } }),
  );
  await openApp(page, account, language);
  await page.getByText(t('crash.title')).waitFor();
  await captureScreen('crash');
});
