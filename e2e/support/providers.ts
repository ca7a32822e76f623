import { callApi, createEmail } from './accounts';
import { runServerModule } from './stack';

/**
 * Creates approved providers who work all week, and returns `{ token, user }` for each.
 * An item holds fields of ProviderSeed (server/dev/seeds/providers.py), such as `name`, `kinds`
 * and `rate`. `is_present: true` makes the provider available without an open app.
 */
export function createProviders(...items) {
  const seeds = items.map((item) =>
    JSON.stringify({
      email: createEmail(),
      name: 'نورة السويدي',
      start_minute: 0,
      end_minute: 24 * 60,
      ...item,
    }),
  );
  return JSON.parse(runServerModule('dev.create_providers', ...seeds));
}

export function createProvider(item = {}) {
  return createProviders(item)[0];
}

/** Takes `provider` off the list of available interpreters, which all tests share. */
export function switchOffProvider(provider) {
  return callApi(provider, 'PATCH', '/me/provider/settings', {
    isSwitchedOn: false,
  });
}

/** Takes `provider` off every list of interpreters. */
export async function removeServices(provider) {
  for (const type of ['instant', 'remote_booking', 'in_person']) {
    await callApi(provider, 'DELETE', `/me/provider/services?type=${type}`);
  }
}
