import { INITIAL_TRIM_RANGE, moveTrimEnd } from './trimRange';

test('moving the end past sixty seconds pulls the start along', () => {
  expect(moveTrimEnd(INITIAL_TRIM_RANGE, 'endMs', 75_000, 75_000)).toEqual({
    startMs: 15_000,
    endMs: 75_000,
  });
});

test('moving the start past the end keeps one second', () => {
  expect(moveTrimEnd(INITIAL_TRIM_RANGE, 'startMs', 75_000, 75_000)).toEqual({
    startMs: 74_000,
    endMs: 75_000,
  });
});
