import { useEffect, useEffectEvent } from 'react';

import { type ServerEvents, subscribeToEvent } from '@/src/api/socket';

export function useSocketEvent<Name extends keyof ServerEvents & string>(
  name: Name,
  listener: (payload: ServerEvents[Name]) => void,
): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(
    () => subscribeToEvent(name, (payload) => handleEvent(payload)),
    [name],
  );
}
