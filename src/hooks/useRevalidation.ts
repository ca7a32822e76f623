import { useContext, useEffect, useEffectEvent } from 'react';

import { NavigationContext } from '@react-navigation/native';

import { useSocketEvent } from './useSocketEvent';

const invalidationListeners = new Set<(keyPrefix: string) => void>();

/** Refetches every mounted query, paged or not, whose key starts with `keyPrefix`. */
export function invalidateQueries(keyPrefix: string): void {
  invalidationListeners.forEach((listener) => listener(keyPrefix));
}

/** Calls `revalidate` on invalidation of `key`, on returning to the screen and on reconnection. */
export function useRevalidation(
  key: string | null,
  revalidate: () => unknown,
): void {
  const navigation = useContext(NavigationContext);
  const handleInvalidation = useEffectEvent((keyPrefix: string) => {
    if (key?.startsWith(keyPrefix)) {
      revalidate();
    }
  });

  useEffect(() => {
    const listener = (keyPrefix: string) => handleInvalidation(keyPrefix);
    invalidationListeners.add(listener);
    return () => void invalidationListeners.delete(listener);
  }, []);

  useEffect(() => {
    // The first focus coincides with SWR's own fetch on mount.
    let hasBlurred = navigation?.isFocused() === false;
    const removeBlurListener = navigation?.addListener(
      'blur',
      () => (hasBlurred = true),
    );
    const removeFocusListener = navigation?.addListener(
      'focus',
      () => hasBlurred && handleInvalidation(''),
    );
    return () => {
      removeBlurListener?.();
      removeFocusListener?.();
    };
  }, [navigation]);

  useSocketEvent('connect', () => key !== null && revalidate());
}
