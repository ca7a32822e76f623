import { useState } from 'react';
import { CountdownCircleTimer } from 'react-native-countdown-circle-timer';
import { useReducedMotion } from 'react-native-reanimated';

import { Avatar } from '@/src/components/atoms/Avatar';
import { Column } from '@/src/components/atoms/Stack';
import { type ColorRole, useTheme } from '@/src/theme';

export const RING_SECONDS = 45;

type HexColor = `#${string}`;

interface RingCountdownProps {
  name: string;
  remainingSeconds: number;
  size: number;
  trailColor: ColorRole;
}

/** The other person's avatar inside the ring's remaining time. */
export function RingCountdown({
  name,
  remainingSeconds,
  size,
  trailColor,
}: RingCountdownProps) {
  const { colors } = useTheme();
  // The timer keeps its own time from here on.
  const [initialSeconds] = useState(Math.min(remainingSeconds, RING_SECONDS));
  return (
    <Column aria-hidden align="center">
      <CountdownCircleTimer
        isPlaying
        duration={RING_SECONDS}
        initialRemainingTime={initialSeconds}
        updateInterval={useReducedMotion() ? 1 : 0}
        size={size}
        strokeWidth={8}
        colors={colors.primaryStart as HexColor}
        trailColor={colors[trailColor] as HexColor}
      >
        {() => <Avatar name={name} size={size - 32} />}
      </CountdownCircleTimer>
    </Column>
  );
}
