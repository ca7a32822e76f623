import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useFocusEffect,
  useNavigation,
  useRoute,
} from '@react-navigation/native';

import { isBookingOpen } from '@/src/api/bookings';
import { QueryState } from '@/src/components/blocks/QueryState';
import { Screen } from '@/src/components/blocks/Screen';
import { useBooking, useIsProviderOf } from '@/src/hooks/useBooking';
import { useRouteParams } from '@/src/hooks/useRouteParams';

import { CallSummary } from './CallSummary';
import { OpenCall } from './OpenCall';
import { useFocusedCallStore } from './focusedCallStore';

/** Serves the routes Ring and Call, so that the camera stays open from the ring into the call. */
export function CallScreen() {
  const { t } = useTranslation();
  const { bookingId, consentsToRecording = false } = useRouteParams<'Ring'>();
  const navigation = useNavigation();
  const isRingRoute = useRoute().name === 'Ring';
  const query = useBooking(bookingId);
  const booking = query.data;
  const isCaller = !useIsProviderOf(booking);
  const isClosed = booking !== undefined && !isBookingOpen(booking);
  const hasDeclined = !isCaller && booking?.endReason === 'declined';

  useFocusEffect(
    useCallback(() => {
      if (isClosed) {
        return undefined;
      }
      useFocusedCallStore.setState({ bookingId });
      return () =>
        useFocusedCallStore.setState((state) =>
          state.bookingId === bookingId ? { bookingId: null } : state,
        );
    }, [bookingId, isClosed]),
  );
  // An interpreter who declines needs no summary.
  useFocusEffect(
    useCallback(() => {
      if (hasDeclined) {
        navigation.goBack();
      }
    }, [hasDeclined, navigation]),
  );

  if (!booking) {
    return (
      <Screen title={t('call.title')}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }
  return isClosed ? (
    <CallSummary booking={booking} isCaller={isCaller} />
  ) : (
    <OpenCall
      key={bookingId}
      booking={booking}
      isCaller={isCaller}
      joinsAutomatically={isRingRoute && booking.mode === 'instant'}
      initialConsent={consentsToRecording}
      onBookingChange={query.setData}
    />
  );
}
