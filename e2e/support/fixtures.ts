import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { createInstance } from 'i18next';

import { ROOT_DIRECTORY } from '../../dev/scripts/environment';
import ar from '../../src/locale/ar.json';
import en from '../../src/locale/en.json';
import { createAccount } from './accounts';

/** Opens the preview in `page`, signed in as `account` unless it is null. */
export async function openApp(page, account, language = 'ar') {
  const storedStates = {
    preferences: { language },
    ...(account && {
      'secure.session': { token: account.token, userId: account.user.id },
    }),
  };
  await page.addInitScript((states) => {
    // A reload keeps what the app itself has stored since.
    if (location.protocol === 'http:' && !localStorage.getItem('preferences')) {
      for (const [key, state] of Object.entries(states)) {
        localStorage.setItem(key, JSON.stringify({ state, version: 1 }));
      }
    }
  }, storedStates);
  await page.goto('/');
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export const test = base.extend({
  language: ['ar', { option: true }],

  /** Translates a locale key into the project's language. */
  t: async ({ language }, provide) => {
    const resources = { ar: { translation: ar }, en: { translation: en } };
    await provide(
      await createInstance().init({
        lng: language,
        resources,
        keySeparator: false,
        interpolation: { escapeValue: false },
      }),
    );
  },

  /** A new user. */
  account: async ({ language }, provide) => {
    await provide(
      await createAccount(language === 'ar' ? 'مريم' : 'Maryam', language),
    );
  },

  /** Saves screenshots/<variant>/<name>.png and reports axe's serious findings. */
  captureScreen: async ({ page }, provide, testInfo) => {
    const variant = testInfo.project.name.replace('screenshots-', '');
    await provide(async (name, targetPage = page) => {
      await targetPage.screenshot({
        path: `${ROOT_DIRECTORY}/screenshots/${variant}/${name}.png`,
        animations: 'disabled',
      });
      const { violations } = await new AxeBuilder({ page: targetPage })
        // No screen has an iframe, so axe needs no second page to merge results in.
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        // A phone scrolls by touch and has no keyboard focus order.
        .disableRules(['scrollable-region-focusable'])
        .analyze();
      const findings = violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${name}: ${id}: ${html.slice(0, 160)}`),
        );
      expect.soft(findings).toEqual([]);
    });
  },
});

export { expect };
