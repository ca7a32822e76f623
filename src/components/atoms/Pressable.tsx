import type { ReactNode } from 'react';
import type {
  PressableProps as NativePressableProps,
  StyleProp,
  ViewStyle,
} from 'react-native';

import { Pressable as GluestackPressable } from '@gluestack-ui/themed';

export interface PressableProps extends Omit<
  NativePressableProps,
  'style' | 'children'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const STATE_STYLES = {
  ':active': { opacity: 0.65 },
  ':disabled': { opacity: 0.45 },
};

/** A button, unless `role` says otherwise, that dims while pressed or disabled. */
export function Pressable({ role = 'button', ...props }: PressableProps) {
  return <GluestackPressable role={role} sx={STATE_STYLES} {...props} />;
}
