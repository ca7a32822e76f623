/** What a booking allows at a given server time. The server enforces the same rules. */

interface BookingTimes {
  mode: 'instant' | 'remote' | 'in_person';
  status: string;
  startAt: string;
  opensAt: string;
  freeCancellationUntil: string;
}

export function canJoinBooking(booking: BookingTimes, now: number): boolean {
  return (
    booking.mode !== 'in_person' &&
    ['confirmed', 'in_call'].includes(booking.status) &&
    now >= Date.parse(booking.opensAt)
  );
}

export function hasVisitStarted(booking: BookingTimes, now: number): boolean {
  return (
    booking.mode === 'in_person' &&
    booking.status === 'confirmed' &&
    now >= Date.parse(booking.startAt)
  );
}

/** After the start a user is better off waiting, since an absent provider means a refund. */
export function canCancelBooking(
  booking: BookingTimes,
  isProvider: boolean,
  now: number,
): boolean {
  return booking.status === 'confirmed'
    ? isProvider || now < Date.parse(booking.startAt)
    : !isProvider && ['quoted', 'paid'].includes(booking.status);
}

export function isCancellationFree(
  booking: BookingTimes,
  now: number,
): boolean {
  return (
    booking.status !== 'confirmed' ||
    booking.mode === 'instant' ||
    now < Date.parse(booking.freeCancellationUntil)
  );
}
