import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Language } from '@/src/locale/i18n';

import { registerLocalData } from './localData';
import { createPersistOptions } from './storage';

export interface Preferences {
  language: Language;
  colorScheme: 'system' | 'light' | 'dark';
  /** Selects the form of first-person Arabic phrases. */
  grammaticalGender: 'masculine' | 'feminine';
}

/** Arabic, unless the phone lists English and no Arabic. */
function getDefaultLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.includes('en') && !languageCodes.includes('ar')
    ? 'en'
    : 'ar';
}

export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: getDefaultLanguage(),
      colorScheme: 'system',
      grammaticalGender: 'masculine',
    }),
    createPersistOptions('preferences'),
  ),
);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}

registerLocalData({
  load: usePreferencesStore.persist.rehydrate,
  erase: () => updatePreferences({ grammaticalGender: 'masculine' }),
});
