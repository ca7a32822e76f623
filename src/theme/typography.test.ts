import { Platform } from 'react-native';

import { textVariants } from './typography';

// The heading font's metrics and the top of its alef with hamza, in em.
const ASCENT = 1.08;
const DESCENT = 0.632;
const HAMZA_HEIGHT = 0.971;

test.each(['display', 'title', 'heading', 'subheading'])(
  'the %s variant has room for a hamza on its first line',
  (variant) => {
    const { fontSize, lineHeight, paddingTop = 0 } = textVariants[variant];
    const baseline =
      Platform.OS === 'ios'
        ? lineHeight - DESCENT * fontSize
        : (lineHeight + (ASCENT - DESCENT) * fontSize) / 2;

    expect(paddingTop + baseline).toBeGreaterThan(HAMZA_HEIGHT * fontSize);
  },
);
