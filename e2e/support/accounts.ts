import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { urls } from './stack';

export function createEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export async function listMessages(recipient) {
  return (
    await fetch(`${urls.inbox}/messages?${new URLSearchParams({ recipient })}`)
  ).json();
}

/** Waits until `recipient` has more than `previousCount` messages, and returns the newest code. */
export async function readCode(recipient, previousCount = 0) {
  await expect
    .poll(async () => (await listMessages(recipient)).length, {
      timeout: 60_000,
    })
    .toBeGreaterThan(previousCount);
  const [message] = await listMessages(recipient);
  return message.text.match(/\d{6}/)[0];
}

/** Calls the real API as `account`, or anonymously when it is null. Throws on a refusal. */
export async function callApi(account, method, path, body = undefined) {
  const isForm = body instanceof FormData;
  const response = await fetch(urls.api + path, {
    method,
    headers: {
      // runServerModule blocks the event loop, which then misses the expiry of an idle connection.
      Connection: 'close',
      ...(account && { Authorization: `Bearer ${account.token}` }),
      ...(body && !isForm && { 'Content-Type': 'application/json' }),
    },
    body: isForm ? body : JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(
      `${method} ${path} returned ${response.status}: ${await response.text()}`,
    );
  }
  return response.status === 204 ? undefined : response.json();
}

/** Signs up a new user through the API, and returns `{ token, user }`. */
export async function createAccount(name = 'مريم', language = 'ar') {
  const contact = { email: createEmail(), language };
  await callApi(null, 'POST', '/auth/request-code', contact);
  const session = await callApi(null, 'POST', '/auth/verify', {
    ...contact,
    code: await readCode(contact.email),
  });
  return {
    token: session.token,
    user: await callApi(session, 'PATCH', '/me', { name }),
  };
}
