import { View } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';

import { type ColorRole, useTheme } from '@/src/theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorRole;
  isFilled?: boolean;
  /** Mirrors the icon in a right-to-left layout, as an arrow needs. */
  isDirectional?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 24,
  color = 'text',
  isFilled,
  isDirectional,
}: IconProps) {
  const { colors, direction } = useTheme();
  const isMirrored = isDirectional && direction === 'rtl';
  return (
    <View aria-hidden style={isMirrored && { transform: [{ scaleX: -1 }] }}>
      <Glyph
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
      />
    </View>
  );
}
