import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { SERVER_DIRECTORY } from '../../dev/scripts/environment';
import { runServerModule, urls } from './stack';

const DESKTOP = { width: 1280, height: 860 };
const NARROW_WIDTH = 320;

const arabicCatalog = readFileSync(
  `${SERVER_DIRECTORY}/anamel/admin_console/translations/ar.po`,
  'utf8',
);
const arabicMessages = Object.fromEntries(
  [...arabicCatalog.matchAll(/\n\nmsgid "(.+)"\nmsgstr "(.+)"/g)].map(
    ([, message, translation]) => [message, translation],
  ),
);

let adminCookie;

/** A screenshot variant sets its language; the other projects use the console in English. */
function getLanguage() {
  return test.info().project.use['language'] ?? 'en';
}

/** Returns the console's English `message` in the project's language. */
export function translateConsole(message) {
  return getLanguage() === 'ar' ? arabicMessages[message] : message;
}

/** Opens `path` of the admin console in a new window, signed out. */
export async function openSignedOutConsole(browser, path = '/', cookies = []) {
  const { viewport } = test.info().project.use;
  const context = await browser.newContext({
    baseURL: urls.console,
    locale: getLanguage(),
    viewport: viewport?.width === NARROW_WIDTH ? viewport : DESKTOP,
  });
  await context.addCookies(cookies);
  const page = await context.newPage();
  await expect(() => page.goto(path)).toPass();
  return page;
}

/** Opens `path` of the admin console in a new window, signed in as the seeded admin. */
export function openConsole(browser, path = '/') {
  adminCookie ??= JSON.parse(runServerModule('dev.admin_cookie'));
  return openSignedOutConsole(browser, path, [
    { ...adminCookie, url: urls.console },
  ]);
}

/** Presses the button whose English label is `name`. */
export function pressConsoleButton(scope, name) {
  return scope
    .getByRole('button', { name: translateConsole(name), exact: true })
    .first()
    .click();
}

/** Fills the fields of `scope` by their English labels. */
export async function fillConsoleFields(scope, values) {
  for (const [label, value] of Object.entries(values)) {
    await scope.getByLabel(translateConsole(label)).fill(value);
  }
}

/** Presses the confirm button `name` inside `scope`, fills its dialog, and confirms. */
export async function confirmAction(scope, name, values = {}) {
  await pressConsoleButton(scope, name);
  const dialog = scope.getByRole('dialog');
  await fillConsoleFields(dialog, values);
  await pressConsoleButton(dialog, 'Confirm');
}
