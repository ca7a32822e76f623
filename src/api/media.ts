import type { Schemas } from './client';
import { getConnection } from './connection';
import type { paths } from './schema';

export type Media = Schemas['Media'];
export type MediaLink = Schemas['MediaLink'];
export type UploadKind = paths['/media']['post']['parameters']['query']['kind'];

/** Resolves the `url` or `posterUrl` of a MediaLink. */
export function getMediaUrl(path: string): string {
  return getConnection().baseUrl + path;
}
