import type { Booking } from '@/src/api/bookings';

export function getOtherParty(
  booking: Booking,
  isCaller: boolean,
): Booking['user'] {
  return isCaller ? booking.provider : booking.user;
}

/** `quoted` counts too: the payment's result can reach the caller before the booking's update. */
export function isRinging({ mode, status }: Booking): boolean {
  return mode === 'instant' && (status === 'paid' || status === 'quoted');
}

function isProviderLost(
  { providerLostAt }: Booking,
  serverTime: number,
): boolean {
  return !!providerLostAt && Date.parse(providerLostAt) <= serverTime;
}

/** What to tell a side that has no video of the other, if anything. */
export function getWaitingNote(
  booking: Booking,
  isCaller: boolean,
  serverTime: number,
): 'providerLate' | 'reconnecting' | 'rejoining' | 'providerLost' | undefined {
  if (booking.mode === 'instant') {
    return booking.connectedAt ? 'reconnecting' : undefined;
  }
  if (!booking.connectedAt) {
    return isCaller ? 'providerLate' : undefined;
  }
  return isCaller && isProviderLost(booking, serverTime)
    ? 'providerLost'
    : 'rejoining';
}

/** What hanging up now costs, or undefined when it only leaves an appointment's waiting room. */
export function getEndConsequence(
  booking: Booking,
  isCaller: boolean,
  serverTime: number,
):
  | 'fullRefund'
  | 'unusedRefund'
  | 'noRefund'
  | 'callerRefund'
  | 'usedMinutesEarned'
  | undefined {
  const { mode, status } = booking;
  if (status !== 'in_call') {
    const instantConsequence = isCaller ? 'fullRefund' : 'callerRefund';
    return mode === 'instant' ? instantConsequence : undefined;
  }
  if (!isCaller) {
    return 'usedMinutesEarned';
  }
  return mode === 'instant' || isProviderLost(booking, serverTime)
    ? 'unusedRefund'
    : 'noRefund';
}

export function getOutcome({
  status,
  endReason,
}: Booking):
  | 'completed'
  | 'connectionLost'
  | 'noAnswer'
  | 'declined'
  | 'neverConnected'
  | 'absent'
  | 'cancelled' {
  switch (endReason) {
    case 'connection_lost':
      return 'connectionLost';
    case 'no_answer':
      return 'noAnswer';
    case 'declined':
      return 'declined';
    case 'never_connected':
      return 'neverConnected';
    case 'provider_absent':
    case 'user_absent':
      return 'absent';
    default:
      return status === 'completed' ? 'completed' : 'cancelled';
  }
}
