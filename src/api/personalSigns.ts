import { type Schemas, callApi } from './client';

export type PersonalSign = Schemas['PersonalSign'];
export type Take = Schemas['PersonalSignTake'];

export const MIN_TAKE_COUNT = 2;
export const MAX_TAKE_COUNT = 3;

export function submitTake(mediaId: string): Promise<Take> {
  return callApi((client) =>
    client.POST('/personal-sign-takes', { body: { mediaId } }),
  );
}

export function fetchTake(takeId: string): Promise<Take> {
  return callApi((client) =>
    client.GET('/personal-sign-takes/{take_id}', {
      params: { path: { take_id: takeId } },
    }),
  );
}

function getPathParams(signId: string) {
  return { params: { path: { sign_id: signId } } };
}

export function fetchPersonalSigns(
  cursor?: string,
): Promise<Schemas['PersonalSignPage']> {
  return callApi((client) =>
    client.GET('/personal-signs', { params: { query: { cursor } } }),
  );
}

export function createPersonalSign(
  body: Schemas['PersonalSignInput'],
): Promise<PersonalSign> {
  return callApi((client) => client.POST('/personal-signs', { body }));
}

export function fetchPersonalSign(
  signId: string,
): Promise<Schemas['PersonalSignDetail']> {
  return callApi((client) =>
    client.GET('/personal-signs/{sign_id}', getPathParams(signId)),
  );
}

export function renamePersonalSign(
  signId: string,
  text: string,
): Promise<PersonalSign> {
  return callApi((client) =>
    client.PATCH('/personal-signs/{sign_id}', {
      ...getPathParams(signId),
      body: { text },
    }),
  );
}

export async function deletePersonalSign(signId: string): Promise<void> {
  await callApi((client) =>
    client.DELETE('/personal-signs/{sign_id}', getPathParams(signId)),
  );
}
