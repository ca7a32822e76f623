/** The signed-in user's own provider profile. Every call returns the whole account. */
import { type Schemas, callApi } from './client';
import type { ServiceType } from './providers';

export type ProviderAccount = Schemas['ProviderAccount'];
export type OwnProviderProfile = Schemas['OwnProviderProfile'];
export type WeeklyInterval = Schemas['WeeklyInterval'];

export function fetchProviderAccount(): Promise<ProviderAccount> {
  return callApi((client) => client.GET('/me/provider'));
}

export function updateProviderProfile(
  body: Schemas['ProviderProfileInput'],
): Promise<ProviderAccount> {
  return callApi((client) => client.PUT('/me/provider/profile', { body }));
}

export function updateProviderSettings(
  body: Schemas['ProviderSettingsInput'],
): Promise<ProviderAccount> {
  return callApi((client) => client.PATCH('/me/provider/settings', { body }));
}

export function saveService(
  body: Schemas['ServiceInput'],
): Promise<ProviderAccount> {
  return callApi((client) => client.POST('/me/provider/services', { body }));
}

export function removeService(type: ServiceType): Promise<ProviderAccount> {
  return callApi((client) =>
    client.DELETE('/me/provider/services', { params: { query: { type } } }),
  );
}

export function saveWeeklyHours(
  intervals: WeeklyInterval[],
): Promise<ProviderAccount> {
  return callApi((client) =>
    client.PUT('/me/provider/weekly-hours', { body: { intervals } }),
  );
}

export function addDayOff(day: string): Promise<ProviderAccount> {
  return callApi((client) =>
    client.POST('/me/provider/days-off', { body: { day } }),
  );
}

export function removeDayOff(day: string): Promise<ProviderAccount> {
  return callApi((client) =>
    client.DELETE('/me/provider/days-off', { params: { query: { day } } }),
  );
}

export function submitApplication(
  body: Schemas['ProviderApplicationInput'],
): Promise<ProviderAccount> {
  return callApi((client) => client.POST('/me/provider/application', { body }));
}
