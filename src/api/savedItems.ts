import { type Schemas, callApi } from './client';

export type SavedItem = Schemas['SavedItem'];

export function fetchSavedItems(
  cursor?: string,
): Promise<Schemas['SavedItemPage']> {
  return callApi((client) =>
    client.GET('/saved-items', { params: { query: { cursor } } }),
  );
}

export function saveItem(body: Schemas['SavedItemInput']): Promise<SavedItem> {
  return callApi((client) => client.POST('/saved-items', { body }));
}

export async function deleteSavedItem(itemId: string): Promise<void> {
  await callApi((client) =>
    client.DELETE('/saved-items/{item_id}', {
      params: { path: { item_id: itemId } },
    }),
  );
}
