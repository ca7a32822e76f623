import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Vibration } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StackActions, useNavigation } from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';

import {
  type Booking,
  fetchActiveCall,
  isBookingOpen,
} from '@/src/api/bookings';
import { Icon } from '@/src/components/atoms/Icon';
import { Pressable } from '@/src/components/atoms/Pressable';
import { Text } from '@/src/components/atoms/Text';
import { getDeviceAdapters } from '@/src/device/adapters';
import { useQuery } from '@/src/hooks/useQuery';
import { useSocketEvent } from '@/src/hooks/useSocketEvent';
import { useSessionStore } from '@/src/store/sessionStore';
import { createStyles, sizes, spacing } from '@/src/theme';

import { RING_SECONDS } from './RingCountdown';
import { useFocusedCallStore } from './focusedCallStore';

const RING_VIBRATION_PATTERN_MS = [0, 800, 600];
const CALL_ROUTE_NAMES = ['Ring', 'Call'];
const RING_NOTIFICATION_ID = 'incoming-call';

/** Opens the incoming call, and vibrates until it is unmounted or the ring's time is over. */
function RingAlert({
  booking,
  onOpen,
}: {
  booking: Booking;
  onOpen: () => void;
}) {
  const { t } = useTranslation();
  const startAlert = useEffectEvent(() => {
    const { localNotifications } = getDeviceAdapters();
    const remainingMs = booking.deadlineAt
      ? Date.parse(booking.deadlineAt) - Date.parse(booking.serverTime)
      : RING_SECONDS * 1000;
    onOpen();
    Vibration.vibrate(RING_VIBRATION_PATTERN_MS, true);
    // The screen and the vibration still announce the call if the notification fails.
    const showing = localNotifications
      .showNotification({
        id: RING_NOTIFICATION_ID,
        channel: 'rings',
        channelName: t('incoming.channelName'),
        title: t(booking.isEmergency ? 'incoming.emergency' : 'incoming.title'),
        body: booking.user?.name ?? '',
        timeoutMs: Math.max(remainingMs, 1),
      })
      .catch(() => {});

    function stopAlert(): void {
      clearTimeout(timer);
      Vibration.cancel();
      showing
        .then(() => localNotifications.cancelNotification(RING_NOTIFICATION_ID))
        .catch(() => {});
    }
    const timer = setTimeout(stopAlert, remainingMs);
    return stopAlert;
  });
  useEffect(() => startAlert(), []);
  return null;
}

function ReturnBar({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Pressable
      onPress={onPress}
      style={[styles.bar, { paddingBottom: insets.bottom + spacing.xs }]}
    >
      <Icon icon={Video} size={20} color="onDark" />
      <Text variant="bodyStrong" color="onDark">
        {t('call.return')}
      </Text>
    </Pressable>
  );
}

/** Brings an incoming call over any screen, and offers the way back to a call that is running. */
export function ActiveCallOverlay() {
  const navigation = useNavigation();
  const userId = useSessionStore((state) => state.userId);
  const isCallVisible = useFocusedCallStore(
    (state) => state.bookingId !== null,
  );
  // The query also runs after each reconnection, which finds a ring that the socket missed.
  const query = useQuery('active-call', fetchActiveCall, {
    isCachedOffline: false,
  });
  const booking = query.data?.booking;

  useSocketEvent('call:ring', (ringingBooking) =>
    query.setData({ booking: ringingBooking }),
  );
  useSocketEvent('booking:update', (updatedBooking) => {
    if (updatedBooking.id === booking?.id) {
      // Applied at once, so that the vibration ends with the ring.
      const isOpen = isBookingOpen(updatedBooking);
      void query.setData({ booking: isOpen ? updatedBooking : null });
    } else if (['confirmed', 'in_call'].includes(updatedBooking.status)) {
      void query.refresh();
    }
  });

  if (!booking || booking.status === 'quoted') {
    return null;
  }
  const openCall = () => {
    const params = { bookingId: booking.id };
    const openRoute = navigation
      .getState()
      ?.routes.find(
        (route) =>
          CALL_ROUTE_NAMES.includes(route.name) &&
          (route.params as typeof params).bookingId === booking.id,
      );
    Keyboard.dismiss();
    navigation.dispatch(
      openRoute
        ? StackActions.popTo(openRoute.name, params)
        : StackActions.push('Call', params),
    );
  };
  return (
    <>
      {booking.status === 'paid' && booking.provider?.id === userId && (
        <RingAlert key={booking.id} booking={booking} onOpen={openCall} />
      )}
      {!isCallVisible && <ReturnBar onPress={openCall} />}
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
