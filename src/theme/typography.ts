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

function createTextStyle(fontFamily: string, fontSize: number) {
  return { fontFamily, fontSize, lineHeight: Math.round(fontSize * 1.5) };
}

export const textVariants = {
  display: createTextStyle(fontFamilies.heading, 36),
  title: createTextStyle(fontFamilies.heading, 30),
  heading: createTextStyle(fontFamilies.heading, 26),
  subheading: createTextStyle(fontFamilies.heading, 20),
  label: createTextStyle(fontFamilies.semiBold, 17),
  bodyStrong: createTextStyle(fontFamilies.semiBold, 16),
  body: createTextStyle(fontFamilies.regular, 16),
  captionStrong: createTextStyle(fontFamilies.semiBold, 14),
  caption: createTextStyle(fontFamilies.regular, 14),
  tab: createTextStyle(fontFamilies.regular, 12),
};

export type TextVariant = keyof typeof textVariants;
