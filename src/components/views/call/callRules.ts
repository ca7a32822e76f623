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

/** What hanging up now costs, or undefined when it only leaves an appointment's waiting room. */
export function getEndConsequence(
  { mode, status }: Booking,
  isCaller: boolean,
):
  | 'fullRefund'
  | 'unusedRefund'
  | 'noRefund'
  | 'callerRefund'
  | 'usedMinutesEarned'
  | undefined {
  if (status !== 'in_call') {
    const instantConsequence = isCaller ? 'fullRefund' : 'callerRefund';
    return mode === 'instant' ? instantConsequence : undefined;
  }
  if (!isCaller) {
    return 'usedMinutesEarned';
  }
  return mode === 'instant' ? 'unusedRefund' : 'noRefund';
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
