import {
  type Booking,
  type BookingListName,
  fetchBooking,
  fetchBookings,
} from '@/src/api/bookings';

import { type PagedQuery, usePagedQuery } from './usePagedQuery';
import { useProfile } from './useProfile';
import { useQuery } from './useQuery';
import { useSocketEvent } from './useSocketEvent';

/** One booking, kept current by the socket. */
export function useBooking(
  bookingId: string,
): ReturnType<typeof useQuery<Booking>> {
  const query = useQuery(`bookings/${bookingId}`, () =>
    fetchBooking(bookingId),
  );
  useSocketEvent('booking:update', (booking) => {
    // Events from two server processes can overtake each other.
    const isStale = query.data && booking.serverTime < query.data.serverTime;
    if (booking.id === bookingId) {
      void (isStale ? query.refresh() : query.setData(booking));
    }
  });
  return query;
}

export function useBookingList(list: BookingListName): PagedQuery<Booking> {
  const query = usePagedQuery(`bookings?list=${list}`, (cursor) =>
    fetchBookings(list, cursor),
  );
  useSocketEvent('booking:update', query.refresh);
  return query;
}

export function useIsProviderOf(booking: Booking): boolean {
  const userId = useProfile().data?.id;
  return userId !== undefined && userId === booking.provider?.id;
}
