import { useMemo } from 'react';

import useSWRInfinite from 'swr/infinite';

import { type Query, type QueryOptions, useOfflineFallback } from './useQuery';
import { useRevalidation } from './useRevalidation';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface PagedQuery<Item> extends Query<Item[]> {
  hasMore: boolean;
  loadMore: () => void;
}

/** Fetches a paginated list under `key`, which includes its filters. A null key skips it. */
export function usePagedQuery<Item>(
  key: string | null,
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
  {
    isCachedOffline = true,
    refreshIntervalMs,
  }: QueryOptions<Page<Item>[]> = {},
): PagedQuery<Item> {
  function getPageKey(
    _index: number,
    previousPage: Page<Item> | null,
  ): [string, string?] | null {
    return key === null || previousPage?.nextCursor === null
      ? null
      : [key, previousPage?.nextCursor];
  }

  const {
    data: pages,
    error,
    isValidating,
    mutate,
    setSize,
  } = useSWRInfinite(getPageKey, ([, cursor]) => fetchPage(cursor), {
    refreshInterval: refreshIntervalMs,
    revalidateOnMount: true,
  });
  const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);
  const hasMore = Boolean(pages?.at(-1)?.nextCursor);
  useRevalidation(key, () => mutate());

  return {
    ...useOfflineFallback(isCachedOffline ? key : null, items, error),
    error,
    isFetching: isValidating,
    refresh: () => mutate(),
    hasMore,
    loadMore: () => {
      if (pages && hasMore) {
        void setSize(pages.length + 1);
      }
    },
  };
}
