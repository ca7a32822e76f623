import { useCallback } from 'react';

import { useFocusEffect } from '@react-navigation/native';

import { emitEvent, subscribeToEvent } from '@/src/api/socket';

// One list can gain the focus before another has lost it.
let subscriberCount = 0;
let lastRequest: Promise<unknown> = Promise.resolve();

/** Waits for the previous request, because the server handles a socket's events concurrently. */
function sendSubscription(): void {
  lastRequest = lastRequest
    .then(() =>
      emitEvent('presence:subscribe', { isSubscribed: subscriberCount > 0 }),
    )
    // A disconnected socket subscribes when it reconnects.
    .catch(() => {});
}

/** Has the server send `presence:update` while the screen is focused. */
export function usePresenceSubscription(): void {
  useFocusEffect(
    useCallback(() => {
      subscriberCount += 1;
      sendSubscription();
      const unsubscribe = subscribeToEvent('connect', () => sendSubscription());
      return () => {
        unsubscribe();
        subscriberCount -= 1;
        sendSubscription();
      };
    }, []),
  );
}
