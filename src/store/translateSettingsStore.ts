import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { registerLocalData } from './localData';
import { createPersistOptions } from './storage';

interface TranslateSettings {
  isAutoSpeaking: boolean;
}

export const useTranslateSettingsStore = create<TranslateSettings>()(
  persist(
    (): TranslateSettings => ({ isAutoSpeaking: false }),
    createPersistOptions('translateSettings'),
  ),
);

export function setIsAutoSpeaking(isAutoSpeaking: boolean): void {
  useTranslateSettingsStore.setState({ isAutoSpeaking });
}

registerLocalData({
  load: useTranslateSettingsStore.persist.rehydrate,
  erase: () => setIsAutoSpeaking(false),
});
