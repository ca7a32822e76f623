import { StyleSheet } from 'react-native';

import { LinearGradient } from 'expo-linear-gradient';

import { type ColorRole, useTheme } from '@/src/theme';

interface GradientProps {
  from: ColorRole;
  to: ColorRole;
}

/** Fills its parent along the reading direction. The parent clips it. */
export function Gradient({ from, to }: GradientProps) {
  const { colors, direction } = useTheme();
  const startX = direction === 'rtl' ? 1 : 0;
  return (
    <LinearGradient
      colors={[colors[from], colors[to]]}
      start={{ x: startX, y: 0.5 }}
      end={{ x: 1 - startX, y: 0.5 }}
      style={[StyleSheet.absoluteFill, { zIndex: -1 }]}
    />
  );
}
