import type { TextProps as NativeTextProps } from 'react-native';

import { Text as GluestackText } from '@gluestack-ui/themed';

import {
  type ColorRole,
  type TextVariant,
  textVariants,
  useTheme,
} from '@/src/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'start' | 'center' | 'end';
}

// React Native swaps 'left' and 'right' for Text inside a right-to-left layout.
const TEXT_ALIGNMENTS = {
  start: 'left',
  center: 'center',
  end: 'right',
} as const;

export function Text({
  variant = 'body',
  color = 'text',
  align = 'start',
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <GluestackText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        textVariants[variant],
        {
          color: colors[color],
          textAlign: TEXT_ALIGNMENTS[align],
          flexShrink: 1,
        },
        style,
      ]}
    />
  );
}
