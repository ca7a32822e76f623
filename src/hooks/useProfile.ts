import { type User, fetchProfile } from '@/src/api/accounts';
import { PROFILE_QUERY_KEY } from '@/src/store/queryCacheStore';
import { useIsSignedIn } from '@/src/store/sessionStore';

import { useQuery } from './useQuery';

export function useProfile(): ReturnType<typeof useQuery<User>> {
  return useQuery(useIsSignedIn() ? PROFILE_QUERY_KEY : null, fetchProfile);
}
