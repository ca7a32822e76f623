import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { revokeSession } from '@/src/api/accounts';
import type { Schemas } from '@/src/api/client';
import type { ApiError } from '@/src/api/errors';

import { useDataDeletionStore } from './dataDeletionStore';
import { eraseLocalData, registerLocalData } from './localData';
import {
  PROFILE_QUERY_KEY,
  clearQueryCache,
  writeCachedQuery,
} from './queryCacheStore';
import { createPersistOptions, secureStorage } from './storage';

interface Session {
  token: string | null;
  /** The owner of the phone's local data. It outlives an expired token. */
  userId: string | null;
}

const SIGNED_OUT: Session = { token: null, userId: null };

export const useSessionStore = create<Session>()(
  persist(() => SIGNED_OUT, createPersistOptions('session', secureStorage)),
);

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.token !== null);
}

export async function startSession({
  token,
  user,
}: Schemas['Session']): Promise<void> {
  const previousUserId = useSessionStore.getState().userId;
  if (previousUserId !== null && previousUserId !== user.id) {
    await eraseLocalData('userChanged');
  }
  if (previousUserId !== user.id) {
    // An earlier Delete data does not concern what this phone holds.
    useDataDeletionStore.setState({ deletedAt: user.dataDeletedAt });
  }
  writeCachedQuery(PROFILE_QUERY_KEY, user);
  useSessionStore.setState({ token, userId: user.id });
}

/**
 * Signs out after a 401, and erases the phone's data only if the account is deleted.
 * A late response to an earlier session's request is ignored.
 */
export function expireSession(refusedToken: string, error?: ApiError): void {
  if (useSessionStore.getState().token !== refusedToken) {
    return;
  }
  if (error?.details.isAccountDeleted) {
    useSessionStore.setState(SIGNED_OUT);
    void eraseLocalData('signedOut');
  } else {
    useSessionStore.setState({ token: null });
  }
}

/** Ends the session at once. Offline, the token is only discarded. */
async function endSession(): Promise<void> {
  const revocation = revokeSession().catch(() => undefined);
  useSessionStore.setState(SIGNED_OUT);
  await revocation;
}

export async function signOut(): Promise<void> {
  await Promise.all([endSession(), eraseLocalData('signedOut')]);
}

/** Leaves an account that has no name yet. What was entered signed out stays on the phone. */
export async function cancelSignUp(): Promise<void> {
  await Promise.all([endSession(), clearQueryCache()]);
}

registerLocalData({ load: useSessionStore.persist.rehydrate });
