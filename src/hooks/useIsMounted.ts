import { type RefObject, useEffect, useRef } from 'react';

/** For work that cannot be cancelled and must not deliver its result after the user has left. */
export function useIsMounted(): RefObject<boolean> {
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);
  return isMounted;
}
