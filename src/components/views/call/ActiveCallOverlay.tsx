import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StackActions, useNavigation } from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';

import { fetchActiveCall, isBookingOpen } from '@/src/api/bookings';
import { Icon } from '@/src/components/atoms/Icon';
import { Pressable } from '@/src/components/atoms/Pressable';
import { Text } from '@/src/components/atoms/Text';
import { useIsProviderOf } from '@/src/hooks/useBooking';
import { useQuery } from '@/src/hooks/useQuery';
import { useSocketEvent } from '@/src/hooks/useSocketEvent';
import { createStyles, sizes, spacing } from '@/src/theme';

import { RingAlert } from './RingAlert';
import { useFocusedCallStore } from './focusedCallStore';

const CALL_ROUTE_NAMES = ['Ring', 'Call'];

function CallBar({ label, onPress }: { label: string; onPress: () => void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Pressable
      onPress={onPress}
      style={[styles.bar, { paddingBottom: insets.bottom + spacing.xs }]}
    >
      <Icon icon={Video} size={20} color="onDark" />
      <Text variant="bodyStrong" color="onDark" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Pressable>
  );
}

/** Brings an incoming call over any screen, and leads to a running call or an open appointment. */
export function ActiveCallOverlay() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCallVisible = useFocusedCallStore(
    (state) => state.bookingId !== null,
  );
  // The query also runs after each reconnection, which finds a ring that the socket missed.
  const query = useQuery('active-call', fetchActiveCall, {
    isCachedOffline: false,
  });
  const booking = query.data?.booking;
  const isProvider = useIsProviderOf(booking);

  useSocketEvent('call:ring', (ringingBooking) =>
    query.setData({ booking: ringingBooking }),
  );
  useSocketEvent('booking:update', (updatedBooking) => {
    if (updatedBooking.id === booking?.id) {
      // Applied at once, so that the vibration ends with the ring.
      const isOpen = isBookingOpen(updatedBooking);
      void query.setData({ booking: isOpen ? updatedBooking : null });
      if (!isOpen) {
        // An appointment may have opened during this call.
        void query.refresh();
      }
    } else if (['confirmed', 'in_call'].includes(updatedBooking.status)) {
      void query.refresh();
    }
  });
  // The last reminder is sent when the appointment opens.
  useSocketEvent(
    'notification:new',
    ({ type }) => type === 'booking_reminder' && query.refresh(),
  );

  if (!booking || booking.status === 'quoted') {
    return null;
  }
  const isUnstarted = booking.mode === 'remote' && !booking.connectedAt;
  const openCall = () => {
    const params = { bookingId: booking.id };
    const routes = navigation.getState()?.routes ?? [];
    const callRoutes = routes.filter(({ name }) =>
      CALL_ROUTE_NAMES.includes(name),
    );
    const ownRoute = callRoutes.find(
      (route) => (route.params as typeof params).bookingId === booking.id,
    );
    // An earlier call's summary is replaced, so that summaries do not accumulate in the stack.
    const isOnSummary =
      !isCallVisible && callRoutes.some((route) => route === routes.at(-1));
    Keyboard.dismiss();
    navigation.dispatch(
      ownRoute
        ? StackActions.popTo(ownRoute.name, params)
        : StackActions[isOnSummary ? 'replace' : 'push']('Call', params),
    );
  };
  return (
    <>
      {booking.status === 'paid' && isProvider && (
        <RingAlert key={booking.id} booking={booking} onOpen={openCall} />
      )}
      {!isCallVisible && (
        <CallBar
          label={t(isUnstarted ? 'call.joinAppointment' : 'call.return')}
          onPress={openCall}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.button,
    padding: spacing.xs,
    backgroundColor: colors.affirmative,
  },
}));
