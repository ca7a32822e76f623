import { getLanguage } from './i18n';

interface SignTexts {
  textAr: string;
  textEn: string;
}

/** Returns a sign's text in the app's language, and its text in the other language. */
export function getSignTexts({ textAr, textEn }: SignTexts): {
  title: string;
  subtitle: string;
} {
  return getLanguage() === 'ar'
    ? { title: textAr, subtitle: textEn }
    : { title: textEn, subtitle: textAr };
}
