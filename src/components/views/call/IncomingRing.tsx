import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StatusBar } from 'expo-status-bar';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Siren from 'lucide-react-native/icons/siren';
import Video from 'lucide-react-native/icons/video';

import type { Booking } from '@/src/api/bookings';
import { Badge } from '@/src/components/atoms/Badge';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { ControlButton } from '@/src/components/blocks/ControlButton';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import {
  type ConsentProps,
  RecordingConsent,
} from '@/src/components/blocks/RecordingConsent';
import { formatDuration } from '@/src/helpers/duration';
import type { Action } from '@/src/hooks/useAction';
import { spacing, useTheme } from '@/src/theme';

import { RingCountdown } from './RingCountdown';

// One flash in 1.4 s, well under the limit of three a second.
const PULSE_HALF_PERIOD_MS = 700;

/** Pulses the whole screen. Reanimated holds it still when reduced motion is on. */
function Pulse() {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fadeOut = withTiming(0, { duration: PULSE_HALF_PERIOD_MS });
    opacity.set(withRepeat(fadeOut, -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.heroStart },
        pulseStyle,
      ]}
    />
  );
}

interface IncomingRingProps extends ConsentProps {
  booking: Booking;
  name: string;
  remainingSeconds: number;
  answering: Action<[]>;
  declining: Action<[]>;
}

export function IncomingRing({
  booking,
  name,
  remainingSeconds,
  answering,
  declining,
  ...consentProps
}: IncomingRingProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Column
      grow
      style={{
        paddingTop: insets.top,
        paddingBottom: insets.bottom + spacing.lg,
        backgroundColor: colors.video,
      }}
    >
      <StatusBar style="light" />
      <Pulse />
      <ScrollView
        contentContainerStyle={{
          flexGrow: 1,
          gap: spacing.sm,
          padding: spacing.md,
        }}
      >
        <Column gap="sm" justify="center" style={{ flexGrow: 1 }}>
          <Row justify="center">
            <Badge
              tone={booking.isEmergency ? 'danger' : 'brand'}
              icon={booking.isEmergency ? Siren : Video}
              label={t(
                booking.isEmergency ? 'incoming.emergency' : 'incoming.title',
              )}
            />
          </Row>
          <RingCountdown
            name={name}
            remainingSeconds={remainingSeconds}
            size={164}
            trailColor="heroHighlight"
          />
          <Column>
            <Text role="heading" variant="title" color="onDark" align="center">
              {name}
            </Text>
            <Text color="onDark" align="center">
              {t('incoming.duration', {
                duration: t('common.minutes', { count: booking.durationMin }),
              })}
            </Text>
            <Text role="timer" variant="label" color="onDark" align="center">
              {formatDuration(remainingSeconds)}
            </Text>
          </Column>
        </Column>
        <ErrorNotice error={answering.error ?? declining.error} />
        <RecordingConsent isEmergency={booking.isEmergency} {...consentProps} />
      </ScrollView>
      <Row align="flex-start" justify="space-evenly">
        <ControlButton
          icon={Video}
          label={t('incoming.answer')}
          background="online"
          size={76}
          isLoading={answering.isPending}
          onPress={answering.run}
        />
        <ControlButton
          icon={PhoneOff}
          label={t('incoming.decline')}
          background="emergency"
          size={76}
          isLoading={declining.isPending}
          onPress={declining.run}
        />
      </Row>
    </Column>
  );
}
