/** Formats a timer: 252 gives "04:12". */
export function formatDuration(totalSeconds: number): string {
  const seconds = Math.max(0, Math.floor(totalSeconds));
  return [Math.floor(seconds / 60), seconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** A recorder that stops at its limit overshoots by a few frames, which the server accepts. */
const DURATION_TOLERANCE_MS = 500;

export function exceedsDurationLimit(
  durationMs: number | undefined,
  maxSeconds: number,
): boolean {
  return (
    durationMs !== undefined &&
    durationMs > maxSeconds * 1000 + DURATION_TOLERANCE_MS
  );
}
