import { getAlpha2Codes, getName, registerLocale } from 'i18n-iso-countries';
import arabicNames from 'i18n-iso-countries/langs/ar.json';
import englishNames from 'i18n-iso-countries/langs/en.json';

import { matchesSearch, normalizeSearchText } from '@/src/helpers/text';
import type { Language } from '@/src/locale/i18n';

registerLocale(arabicNames);
registerLocale(englishNames);

const GULF_COUNTRY_CODES = ['AE', 'SA', 'OM', 'QA', 'KW', 'BH'];

/** Names in everyday use that the library's Arabic list lacks. */
const ARABIC_ALIASES: Record<string, string[]> = {
  GB: ['بريطانيا', 'إنجلترا'],
  MM: ['ميانمار'],
  OM: ['سلطنة عمان'],
  SA: ['المملكة العربية السعودية'],
  SY: ['سورية'],
  US: ['أمريكا', 'أميركا'],
};

// The library also lists Kosovo, whose XK is not an ISO 3166-1 code.
const COUNTRY_CODES = Object.keys(getAlpha2Codes()).filter(
  (code) => code !== 'XK',
);

export function getCountryName(code: string, language: Language): string {
  return getName(code, language) ?? code;
}

/** Returns every code: the Gulf countries first, then the others by name. */
export function listCountryCodes(language: Language): string[] {
  const otherCodes = COUNTRY_CODES.filter(
    (code) => !GULF_COUNTRY_CODES.includes(code),
  )
    .map((code) => ({
      code,
      key: normalizeSearchText(getCountryName(code, language)),
    }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ code }) => code);
  return [...GULF_COUNTRY_CODES, ...otherCodes];
}

/** Matches any Arabic or English name of the country, whichever language the app shows. */
export function matchesCountry(code: string, searchText: string): boolean {
  return ['ar', 'en']
    .flatMap((language) => getName(code, language, { select: 'all' }) ?? [])
    .concat(ARABIC_ALIASES[code] ?? [])
    .some((name) => matchesSearch(name, searchText));
}
