import { type ReactNode, createContext, useContext, useMemo } from 'react';

import { StyledProvider, createConfig } from '@gluestack-style/react';

import { type ColorRole, darkColors, lightColors } from './colors';
import { radii, spacing } from './metrics';

export interface Theme {
  colors: Record<ColorRole, string>;
  isDark: boolean;
  direction: 'ltr' | 'rtl';
}

const gluestackConfig = createConfig({
  aliases: {},
  tokens: { colors: {}, space: spacing, radii },
});

const ThemeContext = createContext<Theme>({
  colors: lightColors,
  isDark: false,
  direction: 'rtl',
});

interface ThemeProviderProps extends Omit<Theme, 'colors'> {
  children: ReactNode;
}

export function ThemeProvider({
  isDark,
  direction,
  children,
}: ThemeProviderProps) {
  const theme = useMemo(
    () => ({ colors: isDark ? darkColors : lightColors, isDark, direction }),
    [isDark, direction],
  );
  return (
    <StyledProvider config={gluestackConfig}>
      <ThemeContext value={theme}>{children}</ThemeContext>
    </StyledProvider>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
