import { getButton } from './fixtures';

export async function openAccountTab(page, t) {
  await page.getByRole('tab', { name: t('tabs.account') }).click();
  await getButton(page, t('profile.title')).waitFor();
}

/** Presses the button whose label starts with the text of `key`, such as a row with a detail. */
export function pressRow(page, t, key) {
  return page.getByRole('button', { name: new RegExp(`^${t(key)}`) }).click();
}

/** `scope` is 'data' or 'account'. It starts on the Account tab. */
export async function requestErasure(page, t, scope) {
  await getButton(page, t(`erasure.${scope}.title`)).click();
  await getButton(page, t(`erasure.${scope}.submit`)).click();
  await getButton(page, t('erasure.confirm')).click();
}
