import { expect } from '@playwright/test';

import { runServerModule, urls } from './stack';

const DESKTOP = { width: 1280, height: 860 };

let adminCookie;

/** Opens `path` of the admin console in a new desktop window, signed out. */
export async function openSignedOutConsole(browser, path = '/', cookies = []) {
  const context = await browser.newContext({
    baseURL: urls.console,
    viewport: DESKTOP,
  });
  await context.addCookies(cookies);
  const page = await context.newPage();
  await expect(() => page.goto(path)).toPass();
  return page;
}

/** Opens `path` of the admin console in a new desktop window, signed in as the seeded admin. */
export function openConsole(browser, path = '/') {
  adminCookie ??= JSON.parse(runServerModule('dev.admin_cookie'));
  return openSignedOutConsole(browser, path, [
    { ...adminCookie, url: urls.console },
  ]);
}

/** Presses the confirm button `name` inside `scope`, fills the dialog's fields by label, and confirms. */
export async function confirmAction(scope, name, values = {}) {
  await scope.getByRole('button', { name, exact: true }).click();
  const dialog = scope.getByRole('dialog');
  for (const [label, value] of Object.entries(values)) {
    await dialog.getByLabel(label).fill(value);
  }
  await dialog.getByRole('button', { name: 'Confirm' }).click();
}
