export type CountdownUnit = 'days' | 'hours' | 'minutes' | 'seconds';

export interface Countdown {
  phase: 'startsIn' | 'endsIn';
  /** The three largest units: seconds replace days in the last day. */
  parts: { unit: CountdownUnit; count: number }[];
}

/** The start is inclusive and the end exclusive. Returns undefined once it has ended. */
export function getCountdown(
  { startAt, endAt }: { startAt: string; endAt: string },
  timeMs: number,
): Countdown | undefined {
  const hasStarted = timeMs >= Date.parse(startAt);
  const remainingMs = Date.parse(hasStarted ? endAt : startAt) - timeMs;
  if (remainingMs <= 0) {
    return undefined;
  }
  const seconds = Math.ceil(remainingMs / 1000);
  const parts: Countdown['parts'] = [
    { unit: 'days', count: Math.floor(seconds / 86_400) },
    { unit: 'hours', count: Math.floor(seconds / 3600) % 24 },
    { unit: 'minutes', count: Math.floor(seconds / 60) % 60 },
    { unit: 'seconds', count: seconds % 60 },
  ];
  return {
    phase: hasStarted ? 'endsIn' : 'startsIn',
    parts: seconds >= 86_400 ? parts.slice(0, 3) : parts.slice(1),
  };
}
