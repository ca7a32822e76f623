import { type Schemas, callApi } from './client';
import type { Payment, Price } from './payments';
import type { paths } from './schema';
import { recordServerTime } from './serverClock';

export type Booking = Schemas['Booking'];
export type Quote = Schemas['Quote'];
export type QuoteInput = Schemas['QuoteInput'];
export type Offers = Schemas['Offers'];
export type Pin = Schemas['Pin'];
export type BookingListName =
  paths['/bookings']['get']['parameters']['query']['list'];
export type BlockMinutes = Schemas['ExtensionInput']['minutes'];

export const CALL_BLOCK_MINUTES: readonly BlockMinutes[] = [5, 15, 30];

const OPEN_STATUSES = ['quoted', 'paid', 'confirmed', 'in_call'];

export function isBookingOpen(booking: Booking): boolean {
  return OPEN_STATUSES.includes(booking.status);
}

/** A booking that cost nothing has no refund to announce. */
export function getDisplayStatus(booking: Booking): Booking['status'] {
  return booking.status === 'refunded' && booking.paidAmount === 0
    ? 'cancelled'
    : booking.status;
}

function getPathOptions(bookingId: string) {
  return { params: { path: { booking_id: bookingId } } };
}

export function fetchOffers(): Promise<Offers> {
  return callApi((client) => client.GET('/me/offers'));
}

export function fetchSlots(
  providerId: string,
  durationMin: number,
  day?: string,
): Promise<Schemas['Slots']> {
  return callApi((client) =>
    client.GET('/providers/{provider_id}/slots', {
      params: {
        path: { provider_id: providerId },
        query: { durationMin, day },
      },
    }),
  );
}

export function createQuote(body: QuoteInput): Promise<Quote> {
  return callApi((client) => client.POST('/bookings/quote', { body }));
}

export function createBooking(
  body: Schemas['BookingInput'],
): Promise<Schemas['Order']> {
  return callApi((client) => client.POST('/bookings', { body }));
}

export async function fetchBookings(
  list: BookingListName,
  cursor?: string,
): Promise<Schemas['BookingPage']> {
  const page = await callApi((client) =>
    client.GET('/bookings', { params: { query: { list, cursor } } }),
  );
  if (page.items[0]) {
    recordServerTime(page.items[0].serverTime);
  }
  return page;
}

export async function fetchBooking(bookingId: string): Promise<Booking> {
  const booking = await callApi((client) =>
    client.GET('/bookings/{booking_id}', getPathOptions(bookingId)),
  );
  recordServerTime(booking.serverTime);
  return booking;
}

export function fetchActiveCall(): Promise<Schemas['ActiveCall']> {
  return callApi((client) => client.GET('/bookings/active'));
}

/** Answers a ring or accepts a request. */
export function acceptBooking(bookingId: string): Promise<Booking> {
  return callApi((client) =>
    client.POST('/bookings/{booking_id}/accept', getPathOptions(bookingId)),
  );
}

export function declineBooking(bookingId: string): Promise<Booking> {
  return callApi((client) =>
    client.POST('/bookings/{booking_id}/decline', getPathOptions(bookingId)),
  );
}

/** Without `acceptsCharge`, the server refuses a cancellation that has no refund. */
export function cancelBooking(
  bookingId: string,
  acceptsCharge: boolean = false,
): Promise<Booking> {
  return callApi((client) =>
    client.POST('/bookings/{booking_id}/cancel', {
      ...getPathOptions(bookingId),
      body: { acceptsCharge },
    }),
  );
}

export function completeVisit(bookingId: string): Promise<Booking> {
  return callApi((client) =>
    client.POST('/bookings/{booking_id}/complete', getPathOptions(bookingId)),
  );
}

export function reportProviderAbsence(bookingId: string): Promise<Booking> {
  return callApi((client) =>
    client.POST('/bookings/{booking_id}/absence', getPathOptions(bookingId)),
  );
}

export function rateBooking(
  bookingId: string,
  rating: number,
): Promise<Booking> {
  return callApi((client) =>
    client.POST('/bookings/{booking_id}/rating', {
      ...getPathOptions(bookingId),
      body: { rating },
    }),
  );
}

export function quoteExtension(
  bookingId: string,
  minutes: BlockMinutes,
): Promise<Price> {
  return callApi((client) =>
    client.POST('/bookings/{booking_id}/extension-quote', {
      ...getPathOptions(bookingId),
      body: { minutes },
    }),
  );
}

export function startExtension(
  bookingId: string,
  body: Schemas['ExtensionInput'],
): Promise<Payment> {
  return callApi((client) =>
    client.POST('/bookings/{booking_id}/extensions', {
      ...getPathOptions(bookingId),
      body,
    }),
  );
}
