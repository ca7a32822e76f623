import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Vibration } from 'react-native';

import type { Booking } from '@/src/api/bookings';
import { getDeviceAdapters } from '@/src/device/adapters';

import { RING_SECONDS } from './RingCountdown';

const RING_VIBRATION_PATTERN_MS = [0, 800, 600];
const RING_NOTIFICATION_ID = 'incoming-call';

/** Opens the incoming call, and vibrates until it is unmounted or the ring's time is over. */
export function RingAlert({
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
