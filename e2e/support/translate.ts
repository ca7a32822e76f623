import { expect, getButton } from './fixtures';

export function openTranslateTab(page, t) {
  return page.getByRole('tab', { name: t('tabs.translate') }).click();
}

export function getTranscript(page, t) {
  return page.getByRole('log', { name: t('translate.transcript') });
}

export async function startTranslation(page, t) {
  await getButton(page, t('translate.start')).click();
  await expect(getButton(page, t('translate.stop'))).toBeVisible();
}
