import type { Language } from '@/src/locale/i18n';
import { type Phrase, type Wording, getWording } from '@/src/locale/phrases';
import { useBoardsStore } from '@/src/store/boardsStore';
import { usePreferencesStore } from '@/src/store/preferencesStore';

interface WordingSelectors {
  partnerLanguage: Language;
  /** The form that the user reads. */
  getUserWording: (phrase: Phrase) => Wording;
  /** The form that is spoken and shown to the other person. */
  getPartnerWording: (phrase: Phrase) => Wording;
}

export function useWording(): WordingSelectors {
  const { language, grammaticalGender } = usePreferencesStore();
  const partnerLanguage =
    useBoardsStore((state) => state.partnerLanguage) ?? language;
  const isFeminine = grammaticalGender === 'feminine';
  return {
    partnerLanguage,
    getUserWording: (phrase) => getWording(phrase, language, isFeminine),
    getPartnerWording: (phrase) =>
      getWording(phrase, partnerLanguage, isFeminine),
  };
}
