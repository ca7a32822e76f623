import { expect } from '@playwright/test';

import { urls } from './stack';

export default async function waitForStack() {
  for (const url of [
    `${urls.api}/health`,
    `${urls.stream}/health`,
    urls.console,
    urls.inbox,
  ]) {
    await expect(async () => expect((await fetch(url)).ok).toBe(true)).toPass({
      timeout: 120_000,
    });
  }
}
