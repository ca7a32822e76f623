import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { registerLocalData } from './localData';
import { createPersistOptions } from './storage';

export const PROFILE_QUERY_KEY = 'profile';

// Android's AsyncStorage cannot read a row over 2 MB, and Arabic takes two bytes a character.
const MAX_CACHE_LENGTH = 600_000;

interface QueryCache {
  /** The JSON of each query's last response, oldest first. */
  entries: Record<string, string>;
  /** Incremented by an erasure, which also discards SWR's in-memory cache. */
  generation: number;
}

export const useQueryCacheStore = create<QueryCache>()(
  persist(
    (): QueryCache => ({ entries: {}, generation: 0 }),
    createPersistOptions('query-cache'),
  ),
);

export function readCachedQuery<Data>(key: string): Data | undefined {
  const json = useQueryCacheStore.getState().entries[key];
  return json === undefined ? undefined : JSON.parse(json);
}

export function writeCachedQuery(key: string, data: unknown): void {
  const json = JSON.stringify(data);
  const { [key]: previousJson, ...otherEntries } =
    useQueryCacheStore.getState().entries;
  if (json === previousJson) {
    return;
  }
  let length = 0;
  const entries = Object.entries({ ...otherEntries, [key]: json })
    .reverse()
    .filter(([entryKey, entryJson]) => {
      length += entryJson.length;
      return length <= MAX_CACHE_LENGTH || entryKey === PROFILE_QUERY_KEY;
    })
    .reverse();
  useQueryCacheStore.setState({ entries: Object.fromEntries(entries) });
}

export async function clearQueryCache(): Promise<void> {
  await useQueryCacheStore.setState(({ generation }) => ({
    entries: {},
    generation: generation + 1,
  }));
}

registerLocalData({
  load: useQueryCacheStore.persist.rehydrate,
  erase: clearQueryCache,
  eraseDeletedData: clearQueryCache,
});
