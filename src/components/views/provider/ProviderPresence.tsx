import { useEffect } from 'react';

import { emitEvent, subscribeToEvent } from '@/src/api/socket';
import { useIsAppInForeground } from '@/src/hooks/useIsScreenActive';
import { useProfile } from '@/src/hooks/useProfile';
import {
  PROVIDER_ACCOUNT_QUERY_KEY,
  useProviderAccount,
} from '@/src/hooks/useProviderAccount';
import { invalidateQueries } from '@/src/hooks/useRevalidation';
import { useSocketEvent } from '@/src/hooks/useSocketEvent';
import { PROFILE_QUERY_KEY } from '@/src/store/queryCacheStore';

const HEARTBEAT_INTERVAL_MS = 10_000;

function sendHeartbeat(isPresent: boolean): void {
  // The server's timeout allows for two lost heartbeats.
  emitEvent('presence:heartbeat', { isPresent }).catch(() => {});
}

function Heartbeat() {
  const isSwitchedOn = useProviderAccount().data?.profile?.isSwitchedOn;
  const isInForeground = useIsAppInForeground();

  useEffect(() => {
    if (!isSwitchedOn || !isInForeground) {
      return undefined;
    }
    sendHeartbeat(true);
    const timer = setInterval(() => sendHeartbeat(true), HEARTBEAT_INTERVAL_MS);
    const unsubscribe = subscribeToEvent('connect', () => sendHeartbeat(true));
    return () => {
      clearInterval(timer);
      unsubscribe();
      sendHeartbeat(false);
    };
  }, [isSwitchedOn, isInForeground]);
  return null;
}

/** Keeps a switched-on provider available while the app is open, and follows admin decisions. */
export function ProviderPresence() {
  const isProvider = useProfile().data?.role === 'provider';
  useSocketEvent('notification:new', ({ type }) => {
    if (type.startsWith('provider_')) {
      invalidateQueries(PROFILE_QUERY_KEY);
      invalidateQueries(PROVIDER_ACCOUNT_QUERY_KEY);
    }
  });
  return isProvider ? <Heartbeat /> : null;
}
