import { useMemo } from 'react';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import { type Theme, useTheme } from './ThemeProvider';

type StyleMap = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Returns a hook that builds the styles for the current theme. */
export function createStyles<Styles extends StyleMap>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  return function useStyles() {
    const theme = useTheme();
    return useMemo(() => buildStyles(theme), [theme]);
  };
}
