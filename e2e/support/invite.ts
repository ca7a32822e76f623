import { getButton } from './fixtures';
import { runServerModule } from './stack';

export async function openInviteScreen(page, t) {
  await page.getByRole('tab', { name: t('tabs.account') }).click();
  await page.getByRole('button', { name: t('invite.title') }).click();
}

export async function pickClip(page, t, path, seconds) {
  runServerModule('tests.media.commands', 'write-video', path, String(seconds));
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, t('recorder.pick')).click();
  await (await fileChooser).setFiles(path);
}
