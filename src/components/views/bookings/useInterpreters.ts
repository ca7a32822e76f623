import { useEffect, useRef } from 'react';

import {
  type Provider,
  type ProviderFilters,
  fetchProviders,
} from '@/src/api/providers';
import { type PagedQuery, usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useSocketEvent } from '@/src/hooks/useSocketEvent';

import { usePresenceSubscription } from './usePresenceSubscription';

const PRESENCE_BATCH_MS = 500;

/** Lists interpreters, and refetches once for a burst of presence changes that affect the list. */
export function useInterpreters(
  filters: ProviderFilters,
): PagedQuery<Provider> {
  const query = usePagedQuery(
    `providers?${JSON.stringify(filters)}`,
    (cursor) => fetchProviders({ kind: 'interpreter', ...filters }, cursor),
    { isCachedOffline: !filters.search },
  );
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  usePresenceSubscription();
  useSocketEvent('presence:update', ({ providerId, isAvailable }) => {
    const provider = query.data?.find(({ id }) => id === providerId);
    const isOutdated = provider
      ? provider.isAvailable !== isAvailable
      : isAvailable && filters.available;
    if (isOutdated) {
      timer.current ??= setTimeout(() => {
        timer.current = undefined;
        void query.refresh();
      }, PRESENCE_BATCH_MS);
    }
  });
  useEffect(() => () => clearTimeout(timer.current), []);

  return query;
}
