import { useState } from 'react';

import useSWRImmutable from 'swr/immutable';

export interface QuotedPrice<Data> {
  data: Data | undefined;
  error: unknown;
  refresh: () => Promise<unknown>;
}

let instanceCount = 0;

/**
 * Fetches a price once per `key` and per mount. Unlike `useQuery` it never refetches by itself,
 * so that the price cannot change under the user's finger or during its payment.
 */
export function useQuotedPrice<Data>(
  key: string,
  fetchPrice: () => Promise<Data>,
): QuotedPrice<Data> {
  const [instanceId] = useState(() => ++instanceCount);
  const { data, error, mutate } = useSWRImmutable(
    ['price', instanceId, key],
    () => fetchPrice(),
    { shouldRetryOnError: false },
  );
  return { data: error ? undefined : data, error, refresh: () => mutate() };
}
