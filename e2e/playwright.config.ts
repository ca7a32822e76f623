import { defineConfig } from '@playwright/test';

import { ROOT_DIRECTORY } from '../dev/scripts/environment';
import { getLaunchOptions } from './support/browser';
import { urls } from './support/stack';

const PHONE = { width: 390, height: 844 };

const SCREENSHOT_VARIANTS = {
  'ar-light': { language: 'ar', colorScheme: 'light' },
  'ar-dark': { language: 'ar', colorScheme: 'dark' },
  'en-light': { language: 'en', colorScheme: 'light' },
  'en-dark': { language: 'en', colorScheme: 'dark' },
  'ar-320': {
    language: 'ar',
    colorScheme: 'light',
    viewport: { width: 320, height: 640 },
  },
} as const;

export default defineConfig({
  outputDir: '../test-results',
  // The tests share one server and one set of online interpreters.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: urls.preview,
    viewport: PHONE,
    timezoneId: 'Asia/Dubai',
    reducedMotion: 'reduce',
    permissions: ['camera', 'microphone'],
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, use]) => ({
      name: `screenshots-${name}`,
      testMatch: '*.screens.ts',
      use,
    })),
  ],
  globalSetup: './support/waitForStack.ts',
  webServer: {
    command: 'npx tsx dev/scripts/startE2e.ts',
    cwd: ROOT_DIRECTORY,
    url: urls.preview,
    timeout: 600_000,
    stdout: process.env.E2E_SERVER_LOG ? 'pipe' : 'ignore',
    gracefulShutdown: { signal: 'SIGINT', timeout: 5000 },
  },
});
