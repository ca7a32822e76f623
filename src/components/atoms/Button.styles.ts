import type { ViewStyle } from 'react-native';

import { type ColorRole, type Theme, radii } from '@/src/theme';

interface ButtonColors {
  foreground: ColorRole;
  background?: ColorRole;
  border?: ColorRole;
}

const variants = {
  primary: { foreground: 'onPrimary', background: 'primaryStart' },
  brand: { foreground: 'onBrand', background: 'brand' },
  outline: { foreground: 'brand', border: 'brand' },
  neutral: { foreground: 'text', background: 'inset' },
  link: { foreground: 'brand' },
  emergency: { foreground: 'onDark', background: 'emergency' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  overlay: { foreground: 'onDark', background: 'videoOverlay' },
  videoControl: { foreground: 'onDark', background: 'videoControl' },
} satisfies Record<string, ButtonColors>;

export type ButtonVariant = keyof typeof variants;

export function getButtonAppearance(
  variant: ButtonVariant,
  { colors }: Theme,
): { foreground: ColorRole; container: ViewStyle } {
  const { foreground, background, border }: ButtonColors = variants[variant];
  return {
    foreground,
    container: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.round,
      backgroundColor: background && colors[background],
      borderColor: border && colors[border],
      borderWidth: border ? 2 : 0,
    },
  };
}
