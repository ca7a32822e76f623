import { View } from 'react-native';

import { type ColorRole, radii, useTheme } from '@/src/theme';

import { Gradient } from './Gradient';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  trackColor?: ColorRole;
}

const BAR_STYLE = {
  height: 8,
  borderRadius: radii.round,
  overflow: 'hidden',
} as const;

export function ProgressBar({
  label,
  progress,
  trackColor = 'inset',
}: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[BAR_STYLE, { backgroundColor: colors[trackColor] }]}
    >
      <View style={[BAR_STYLE, { width: `${percent}%` }]}>
        <Gradient from="progressStart" to="primaryStart" />
      </View>
    </View>
  );
}
