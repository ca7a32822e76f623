export const MAX_INVITE_SECONDS = 60;

const MAX_LENGTH_MS = MAX_INVITE_SECONDS * 1000;
const MIN_LENGTH_MS = 1000;

export interface TrimRange {
  startMs: number;
  endMs: number;
}

export const INITIAL_TRIM_RANGE: TrimRange = {
  startMs: 0,
  endMs: MAX_LENGTH_MS,
};

function clampValue(value: number, min: number, max: number): number {
  return Math.round(Math.min(Math.max(value, min), max));
}

/** Moves one end. The other follows as far as needed to keep the length within its limits. */
export function moveTrimEnd(
  range: TrimRange,
  end: keyof TrimRange,
  positionMs: number,
  durationMs: number,
): TrimRange {
  if (end === 'startMs') {
    const startMs = clampValue(positionMs, 0, durationMs - MIN_LENGTH_MS);
    return {
      startMs,
      endMs: clampValue(
        range.endMs,
        startMs + MIN_LENGTH_MS,
        startMs + MAX_LENGTH_MS,
      ),
    };
  }
  const endMs = clampValue(positionMs, MIN_LENGTH_MS, durationMs);
  return {
    startMs: clampValue(
      range.startMs,
      endMs - MAX_LENGTH_MS,
      endMs - MIN_LENGTH_MS,
    ),
    endMs,
  };
}
