import type { ReactNode } from 'react';
import type { StyleProp, ViewProps, ViewStyle } from 'react-native';

import { Box } from '@gluestack-ui/themed';

import {
  type ColorRole,
  type Spacing,
  cardShadow,
  radii,
  spacing,
  useTheme,
} from '@/src/theme';

import { Pressable } from './Pressable';

interface CardProps extends Pick<
  ViewProps,
  'aria-label' | 'aria-checked' | 'role' | 'testID'
> {
  children: ReactNode;
  /** Replaces the bordered card with a flat, tinted panel. */
  tint?: ColorRole;
  isSelected?: boolean;
  gap?: Spacing;
  padding?: Spacing;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  tint,
  isSelected,
  gap = 'xs',
  padding = 'md',
  onPress,
  style,
  ...props
}: CardProps) {
  const { colors } = useTheme();
  const cardStyle: StyleProp<ViewStyle> = [
    { gap: spacing[gap], padding: spacing[padding], borderWidth: 1 },
    tint
      ? {
          backgroundColor: colors[tint],
          borderColor: colors[tint],
          borderRadius: radii.panel,
        }
      : {
          backgroundColor: colors.card,
          borderColor: colors.border,
          borderRadius: radii.card,
          boxShadow: cardShadow,
        },
    isSelected && {
      borderColor: colors.brand,
      borderWidth: 2,
      padding: spacing[padding] - 1,
    },
    style,
  ];
  return onPress ? (
    <Pressable {...props} onPress={onPress} style={cardStyle} />
  ) : (
    <Box {...props} style={cardStyle} />
  );
}
