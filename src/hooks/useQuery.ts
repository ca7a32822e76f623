import { useEffect, useMemo } from 'react';

import useSWR from 'swr';

import { ApiError, isAccessError } from '@/src/api/errors';
import { readCachedQuery, writeCachedQuery } from '@/src/store/queryCacheStore';
import { useIsSignedIn } from '@/src/store/sessionStore';

import { useIsOnline } from './useIsOnline';
import { useRevalidation } from './useRevalidation';

export interface Query<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  /** True when `data` is a copy that the server cannot confirm now. Disable edits then. */
  isReadOnly: boolean;
  refresh: () => Promise<unknown>;
}

export interface QueryOptions<Data> {
  /** False for data that must not be stored in plain text or shown stale, such as a price. */
  isCachedOffline?: boolean;
  /** Polls. A function returns the interval for the latest data, or 0 to stop. */
  refreshIntervalMs?: number | ((data: Data | undefined) => number);
}

/** Adds the phone's stored copy and the read-only rule to the state of an SWR request. */
export function useOfflineFallback<Data>(
  cacheKey: string | null,
  fetchedData: Data | undefined,
  error: unknown,
): Pick<Query<Data>, 'data' | 'isReadOnly'> {
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  const cachedData = useMemo(
    () => (cacheKey === null ? undefined : readCachedQuery<Data>(cacheKey)),
    [cacheKey],
  );

  useEffect(() => {
    if (isSignedIn && cacheKey !== null && fetchedData !== undefined) {
      writeCachedQuery(cacheKey, fetchedData);
    }
  }, [isSignedIn, cacheKey, fetchedData]);

  const data = isAccessError(error) ? undefined : (fetchedData ?? cachedData);
  return {
    data,
    isReadOnly: data !== undefined && (!isOnline || error instanceof ApiError),
  };
}

/** Fetches server data under `key`, such as `courses/${id}`. A null key skips the request. */
export function useQuery<Data>(
  key: string | null,
  fetchData: () => Promise<Data>,
  { isCachedOffline = true, refreshIntervalMs }: QueryOptions<Data> = {},
): Query<Data> & { setData: (data: Data) => Promise<unknown> } {
  const { data, error, isValidating, mutate } = useSWR(key, () => fetchData(), {
    refreshInterval: refreshIntervalMs,
  });
  useRevalidation(key, () => mutate());
  return {
    ...useOfflineFallback(isCachedOffline ? key : null, data, error),
    error,
    isFetching: isValidating,
    refresh: () => mutate(),
    setData: (newData) => mutate(newData, { revalidate: false }),
  };
}
