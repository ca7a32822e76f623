// Hermes has no Intl.PluralRules, without which i18next picks wrong Arabic plurals.
import 'intl-pluralrules';

import { initReactI18next } from 'react-i18next';

import { type ParseKeys, createInstance } from 'i18next';

import ar from './ar.json';
import en from './en.json';

export type Language = 'ar' | 'en';
export type TranslationKey = ParseKeys;

declare module 'i18next' {
  interface CustomTypeOptions {
    keySeparator: false;
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'ar',
  resources: { ar: { translation: ar }, en: { translation: en } },
  keySeparator: false,
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language === 'en' ? 'en' : 'ar';
}
