import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import NetInfo from '@react-native-community/netinfo';
import { SWRConfig, type SWRConfiguration } from 'swr';

import { updateProfile } from '@/src/api/accounts';
import { isUnreachableError } from '@/src/api/errors';
import { openSocket } from '@/src/api/socket';
import { useProfile } from '@/src/hooks/useProfile';
import { usePreferencesStore } from '@/src/store/preferencesStore';
import { useQueryCacheStore } from '@/src/store/queryCacheStore';
import { useSessionStore } from '@/src/store/sessionStore';

const SWR_OPTIONS: SWRConfiguration = {
  provider: () => new Map(),
  // The default of 2 s would skip polls that come sooner.
  dedupingInterval: 250,
  shouldRetryOnError: isUnreachableError,
  isVisible: () => AppState.currentState !== 'background',
  initFocus: (revalidate) => {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && revalidate(),
    );
    return () => subscription.remove();
  },
  initReconnect: (revalidate) =>
    NetInfo.addEventListener((state) => state.isConnected && revalidate()),
};

/** Tells the server the app's language, in which it writes notifications. */
function LanguageSync() {
  const language = usePreferencesStore((state) => state.language);
  const { data: user, isReadOnly, setData } = useProfile();
  const isOutdated =
    user !== undefined && user.language !== language && !isReadOnly;
  const storeUser = useEffectEvent(setData);

  useEffect(() => {
    if (isOutdated) {
      // A failure is retried when the connection returns or the app restarts.
      updateProfile({ language }).then(
        (updatedUser) => storeUser(updatedUser),
        () => undefined,
      );
    }
  }, [isOutdated, language]);
  return null;
}

/** Holds the API socket and the SWR cache. An erasure of local data remounts `children`. */
export function ServerSession({ children }: { children: ReactNode }) {
  const token = useSessionStore((state) => state.token);
  const cacheGeneration = useQueryCacheStore((state) => state.generation);

  useEffect(() => (token ? openSocket(token) : undefined), [token]);

  return (
    <SWRConfig key={cacheGeneration} value={SWR_OPTIONS}>
      <LanguageSync />
      {children}
    </SWRConfig>
  );
}
