export const spacing = {
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  lg: 24,
  xl: 32,
  xxl: 40,
} as const;

export type Spacing = keyof typeof spacing;

export const radii = { card: 16, panel: 20, hero: 24, round: 999 } as const;

export const sizes = { button: 52, touchTarget: 48 } as const;

export const cardShadow = '0 2px 10px rgba(0, 0, 0, 0.04)';
