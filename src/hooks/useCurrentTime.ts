import { useEffect, useState } from 'react';

/** Returns the phone's time in milliseconds, updated every `intervalMs`. */
export function useCurrentTime(intervalMs: number = 1000): number {
  const [time, setTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return time;
}
