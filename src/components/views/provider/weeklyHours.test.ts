import {
  convertToMinute,
  findIntervalProblem,
  replaceIntervals,
} from './weeklyHours';

const MORNING = { startMinute: 540, endMinute: 720 };

test.each([
  [9, 7, 'startMinute', 540],
  [9, 8, 'startMinute', 555],
  [0, 0, 'startMinute', 0],
  [0, 0, 'endMinute', 1440],
  [23, 59, 'endMinute', 1440],
])('%i:%i as %s is minute %i', (hours, minutes, bound, expected) => {
  expect(convertToMinute(new Date(2024, 0, 1, hours, minutes), bound)).toBe(
    expected,
  );
});

test.each([
  [720, 780, undefined],
  [705, 780, 'overlap'],
  [780, 780, 'endBeforeStart'],
])(
  'an interval from %i to %i after 9:00-12:00 gives %s',
  (startMinute, endMinute, expected) => {
    expect(findIntervalProblem([MORNING, { startMinute, endMinute }], 1)).toBe(
      expected,
    );
  },
);

test('replacing the intervals of one weekday keeps the others', () => {
  const weeklyHours = [0, 1].map((weekday) => ({ ...MORNING, weekday }));

  expect(replaceIntervals(weeklyHours, [0], [])).toEqual([weeklyHours[1]]);
});
