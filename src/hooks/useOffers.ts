import { type Offers, fetchOffers } from '@/src/api/bookings';
import { useIsSignedIn } from '@/src/store/sessionStore';

import { type Query, useQuery } from './useQuery';
import { useSocketEvent } from './useSocketEvent';

/** The first-session discount and the free emergency minutes that are left. */
export function useOffers(): Query<Offers> {
  const query = useQuery(useIsSignedIn() ? 'offers' : null, fetchOffers);
  useSocketEvent('booking:update', query.refresh);
  return query;
}
