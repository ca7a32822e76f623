import { type Schemas, callApi } from './client';

export type User = Schemas['User'];
export type Contact = { phone: string } | { email: string };

/** The limit of the name and of the city. */
export const MAX_PROFILE_TEXT_LENGTH = 80;

export function fetchSignInMethods(): Promise<Schemas['SignInMethods']> {
  return callApi((client) => client.GET('/auth/methods'));
}

export function requestSignInCode(
  body: Schemas['CodeRequest'],
): Promise<Schemas['CodeDelivery']> {
  return callApi((client) => client.POST('/auth/request-code', { body }));
}

export function verifySignInCode(
  body: Schemas['CodeVerification'],
): Promise<Schemas['Session']> {
  return callApi((client) => client.POST('/auth/verify', { body }));
}

export async function revokeSession(): Promise<void> {
  await callApi((client) => client.POST('/auth/sign-out'));
}

export function fetchProfile(): Promise<User> {
  return callApi((client) => client.GET('/me'));
}

export function updateProfile(body: Schemas['ProfileUpdate']): Promise<User> {
  return callApi((client) => client.PATCH('/me', { body }));
}

export function requestContactChangeCode(
  body: Schemas['CodeRequest'],
): Promise<Schemas['CodeDelivery']> {
  return callApi((client) => client.POST('/me/contact/request-code', { body }));
}

export function changeContact(
  body: Schemas['CodeVerification'],
): Promise<User> {
  return callApi((client) => client.POST('/me/contact/verify', { body }));
}
