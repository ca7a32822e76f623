import { type Schemas, callApi } from './client';

export type Erasure = Schemas['Erasure'];

export function deleteData(): Promise<Erasure> {
  return callApi((client) => client.DELETE('/me/data'));
}

export function deleteAccount(): Promise<Erasure> {
  return callApi((client) => client.DELETE('/me'));
}

export function fetchDataDeletion(): Promise<Schemas['LastDataDeletion']> {
  return callApi((client) => client.GET('/me/data-deletion'));
}
