import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, useTheme } from '@/src/theme';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
}

/** A pulsing placeholder. Reanimated stops the pulse when reduced motion is on. */
export function Skeleton({ height, width = '100%' }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        {
          height,
          width,
          borderRadius: radii.card,
          backgroundColor: colors.inset,
        },
        pulseStyle,
      ]}
    />
  );
}
