import {
  type Booking,
  type BookingListName,
  fetchBooking,
  fetchBookings,
} from '@/src/api/bookings';
import { useSessionStore } from '@/src/store/sessionStore';

import { type PagedQuery, usePagedQuery } from './usePagedQuery';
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

export function useIsProviderOf(booking: Booking | null | undefined): boolean {
  const userId = useSessionStore((state) => state.userId);
  return !!userId && userId === booking?.provider?.id;
}
