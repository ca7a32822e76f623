import { ActivityIndicator } from 'react-native';

import { type ColorRole, useTheme } from '@/src/theme';

interface SpinnerProps {
  color?: ColorRole;
  size?: 'small' | 'large';
}

/**
 * Decorative: the text beside it, or `aria-busy` on its parent, names the wait.
 * gluestack's Spinner is always focusable and labelled in English.
 */
export function Spinner({ color = 'brand', size = 'small' }: SpinnerProps) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden color={colors[color]} size={size} />;
}
