import {
  canCancelBooking,
  canJoinBooking,
  isCancellationFree,
} from './bookingRules';

const BOOKING = {
  mode: 'remote',
  status: 'confirmed',
  startAt: '2027-01-13T08:00:00Z',
  opensAt: '2027-01-13T07:55:00Z',
  freeCancellationUntil: '2027-01-12T08:00:00Z',
};

test.each([
  ['2027-01-12T07:59:59Z', true],
  ['2027-01-12T08:00:00Z', false],
])('cancelling a confirmed booking at %s is free: %s', (time, expected) => {
  expect(isCancellationFree(BOOKING, Date.parse(time))).toBe(expected);
});

test.each([
  ['2027-01-13T07:54:59Z', false],
  ['2027-01-13T07:55:00Z', true],
])('a remote booking can be joined at %s: %s', (time, expected) => {
  expect(canJoinBooking(BOOKING, Date.parse(time))).toBe(expected);
});

test('after the start only the provider is offered cancellation', () => {
  const now = Date.parse(BOOKING.startAt);

  expect(canCancelBooking(BOOKING, false, now)).toBe(false);
  expect(canCancelBooking(BOOKING, true, now)).toBe(true);
});
