import { Platform } from 'react-native';

import { BalooBhaijaan2_700Bold } from '@expo-google-fonts/baloo-bhaijaan-2/700Bold';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';

export const fontAssets = {
  BalooBhaijaan2_700Bold,
  IBMPlexSansArabic_400Regular,
  IBMPlexSansArabic_600SemiBold,
};

export const fontFamilies = {
  heading: 'BalooBhaijaan2_700Bold',
  regular: 'IBMPlexSansArabic_400Regular',
  semiBold: 'IBMPlexSansArabic_600SemiBold',
} satisfies Record<string, keyof typeof fontAssets>;

// The heading font's ascent plus descent, in em.
const HEADING_FONT_HEIGHT = 1.712;

function createTextStyle(fontFamily: string, fontSize: number) {
  return { fontFamily, fontSize, lineHeight: Math.round(fontSize * 1.5) };
}

/**
 * iOS takes the whole excess of a font over `lineHeight` from the top of the line, which clips the
 * hamza of a first-line alef. The offset centres the glyphs as Android does, at the same height.
 */
function createHeadingStyle(fontSize: number) {
  const style = createTextStyle(fontFamilies.heading, fontSize);
  const offset = Math.ceil(
    (fontSize * HEADING_FONT_HEIGHT - style.lineHeight) / 2,
  );
  return Platform.OS === 'ios'
    ? { ...style, paddingTop: offset, marginBottom: -offset }
    : style;
}

export const textVariants = {
  display: createHeadingStyle(36),
  title: createHeadingStyle(30),
  heading: createHeadingStyle(26),
  subheading: createHeadingStyle(20),
  label: createTextStyle(fontFamilies.semiBold, 17),
  bodyStrong: createTextStyle(fontFamilies.semiBold, 16),
  body: createTextStyle(fontFamilies.regular, 16),
  captionStrong: createTextStyle(fontFamilies.semiBold, 14),
  caption: createTextStyle(fontFamilies.regular, 14),
  tab: createTextStyle(fontFamilies.regular, 12),
};

export type TextVariant = keyof typeof textVariants;
