import type { WeeklyInterval } from '@/src/api/providerAccount';

export type Interval = Omit<WeeklyInterval, 'weekday'>;

/** Monday is 0, as on the server. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const WORKING_WEEKDAYS = [0, 1, 2, 3, 4];
export const STEP_MINUTES = 15;
export const MAX_DAILY_INTERVAL_COUNT = 4;

const MINUTES_PER_DAY = 24 * 60;
const DEFAULT_INTERVAL = { startMinute: 9 * 60, endMinute: 17 * 60 };

/** Returns a local date with that weekday and time, for formatting and for the picker. */
export function convertToDate(weekday: number, minute: number = 0): Date {
  // 1 January 2024 was a Monday, in a week without a change of clocks.
  return new Date(2024, 0, 1 + weekday, 0, minute);
}

/** Rounds to the step. Midnight is the day's first minute as a start, and its last as an end. */
export function convertToMinute(date: Date, bound: keyof Interval): number {
  const exactMinute = date.getHours() * 60 + date.getMinutes();
  const minute =
    (Math.round(exactMinute / STEP_MINUTES) * STEP_MINUTES) % MINUTES_PER_DAY;
  return minute === 0 && bound === 'endMinute' ? MINUTES_PER_DAY : minute;
}

export function suggestInterval(intervals: Interval[]): Interval {
  const lastEndMinute = intervals.at(-1)?.endMinute;
  if (lastEndMinute === undefined) {
    return DEFAULT_INTERVAL;
  }
  const startMinute = Math.min(lastEndMinute + 60, MINUTES_PER_DAY - 60);
  return {
    startMinute,
    endMinute: Math.min(startMinute + 120, MINUTES_PER_DAY),
  };
}

export function findIntervalProblem(
  intervals: Interval[],
  index: number,
): 'endBeforeStart' | 'overlap' | undefined {
  const interval = intervals[index];
  if (!interval || interval.endMinute <= interval.startMinute) {
    return 'endBeforeStart';
  }
  const overlaps = (other: Interval) =>
    other.startMinute < interval.endMinute &&
    interval.startMinute < other.endMinute;
  return intervals.slice(0, index).some(overlaps) ? 'overlap' : undefined;
}

export function replaceIntervals(
  weeklyHours: WeeklyInterval[],
  weekdays: number[],
  intervals: Interval[],
): WeeklyInterval[] {
  return [
    ...weeklyHours.filter(({ weekday }) => !weekdays.includes(weekday)),
    ...weekdays.flatMap((weekday) =>
      intervals.map((interval) => ({ ...interval, weekday })),
    ),
  ];
}
