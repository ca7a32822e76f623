import { Spinner as GluestackSpinner } from '@gluestack-ui/themed';

import { type ColorRole, useTheme } from '@/src/theme';

interface SpinnerProps {
  color?: ColorRole;
  size?: 'small' | 'large';
}

/** Decorative: the text beside it, or `aria-busy` on its parent, names the wait. */
export function Spinner({ color = 'brand', size = 'small' }: SpinnerProps) {
  const { colors } = useTheme();
  return (
    <GluestackSpinner
      aria-hidden
      focusable={false}
      color={colors[color]}
      size={size}
    />
  );
}
