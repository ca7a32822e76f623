import { useId } from 'react';

import { useQuery } from '@/src/hooks/useQuery';

/** Like useQuery, for data with signed media URLs: they expire, so no earlier copy is shown. */
export function useSignedQuery<Data>(
  key: string,
  fetchData: () => Promise<Data>,
): ReturnType<typeof useQuery<Data>> {
  const mountId = useId();
  return useQuery(`${key}/${mountId}`, fetchData, { isCachedOffline: false });
}
