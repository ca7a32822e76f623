import {
  type SignDetail,
  type SignFilter,
  type SignSummary,
  fetchSign,
  fetchSigns,
} from '@/src/api/signs';

import { useDebouncedValue } from './useDebouncedValue';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';
import { type Query, useQuery } from './useQuery';

export function useSign(signId: string): Query<SignDetail> {
  return useQuery(`signs/detail/${signId}`, () => fetchSign(signId));
}

export function useSigns({
  search: typedSearch = '',
  ...filter
}: SignFilter): PagedQuery<SignSummary> {
  const search = useDebouncedValue(typedSearch.trim());
  return usePagedQuery(
    `signs/list/${JSON.stringify({ ...filter, search })}`,
    (cursor) => fetchSigns({ ...filter, search }, cursor),
    { isCachedOffline: search === '' },
  );
}
