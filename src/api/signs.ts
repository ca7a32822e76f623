import { type Schemas, callApi } from './client';
import type { paths } from './schema';

export type Sign = Schemas['Sign'];
export type SignSummary = Schemas['SignListItem'];
export type SignDetail = Schemas['SignDetail'];
export type SignCategory = Sign['category'];
export type SignFilter = Omit<
  NonNullable<paths['/signs']['get']['parameters']['query']>,
  'cursor'
>;

export const MAX_SIGN_CLIP_SECONDS = 10;

export function fetchSigns(
  filter: SignFilter,
  cursor?: string,
): Promise<Schemas['SignListItemPage']> {
  return callApi((client) =>
    client.GET('/signs', { params: { query: { ...filter, cursor } } }),
  );
}

export function fetchSignCategories(): Promise<Schemas['SignCategoryList']> {
  return callApi((client) => client.GET('/sign-categories'));
}

export function fetchSign(signId: string): Promise<SignDetail> {
  return callApi((client) =>
    client.GET('/signs/{sign_id}', { params: { path: { sign_id: signId } } }),
  );
}
