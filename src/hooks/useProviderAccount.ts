import {
  type ProviderAccount,
  fetchProviderAccount,
} from '@/src/api/providerAccount';

import { useQuery } from './useQuery';

export const PROVIDER_ACCOUNT_QUERY_KEY = 'provider-account';

/** The user's provider account, whose `profile` is null until the user applies. */
export function useProviderAccount(): ReturnType<
  typeof useQuery<ProviderAccount>
> {
  return useQuery(PROVIDER_ACCOUNT_QUERY_KEY, fetchProviderAccount);
}
