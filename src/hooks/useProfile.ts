import { type User, fetchProfile } from '@/src/api/accounts';
import { PROFILE_QUERY_KEY } from '@/src/store/queryCacheStore';
import { useIsSignedIn } from '@/src/store/sessionStore';

import { useQuery } from './useQuery';
import { invalidateQueries } from './useRevalidation';

export function useProfile(): ReturnType<typeof useQuery<User>> {
  return useQuery(useIsSignedIn() ? PROFILE_QUERY_KEY : null, fetchProfile);
}

/** Returns the pull-to-refresh action of a screen with many queries. It resolves with the profile. */
export function useRefreshAllQueries(): () => Promise<unknown> {
  const { refresh } = useProfile();
  return () => {
    invalidateQueries('');
    return refresh();
  };
}
