import { convertToServerTime } from '@/src/api/serverClock';

import { useCurrentTime } from './useCurrentTime';

/** Returns the server's time in milliseconds, against which deadlines are read. */
export function useServerTime(intervalMs?: number): number {
  return convertToServerTime(useCurrentTime(intervalMs));
}
