/** The phrases that ship in the app. Users learn tile positions, so new phrases go at the end of a board. */
import type { Schemas } from '@/src/api/client';
import { normalizeSearchText } from '@/src/helpers/text';

import type { Language } from '../i18n';
import { clinicPhrases } from './clinic';
import { corePhrases } from './core';
import { feelingsPhrases } from './feelings';
import { needsPhrases } from './needs';
import { policePhrases } from './police';
import { shoppingPhrases } from './shopping';
import { parseSymbolName } from './symbols';
import { transportPhrases } from './transport';
import type { Phrase, Wording } from './types';

export type { Phrase, Wording };
export type BoardCategory = Schemas['Phrase']['boardCategory'];

export const BUNDLED_BOARDS: Record<BoardCategory, Phrase[]> = {
  needs: needsPhrases,
  feelings: feelingsPhrases,
  core: corePhrases,
  custom: [],
  clinic: clinicPhrases,
  police: policePhrases,
  shopping: shoppingPhrases,
  transport: transportPhrases,
};

export const BOARD_CATEGORIES = Object.keys(BUNDLED_BOARDS) as BoardCategory[];
export const BUNDLED_PHRASES = Object.values(BUNDLED_BOARDS).flat();

export const QUICK_REPLIES = {
  yes: {
    id: 'yes',
    symbol: 'thumbs-up',
    en: { label: 'Yes', text: 'Yes' },
    ar: { label: 'نعم', text: 'نعم', spokenText: 'نَعَم' },
  },
  no: {
    id: 'no',
    symbol: 'cross-mark',
    en: { label: 'No', text: 'No' },
    ar: { label: 'لا', text: 'لا' },
  },
  stop: {
    id: 'stop',
    symbol: 'stop-sign',
    en: { label: 'Stop', text: 'Stop' },
    ar: { label: 'توقف', text: 'توقف', spokenText: 'تَوَقَّف' },
  },
} satisfies Record<string, Phrase>;

export function getWording(
  phrase: Phrase,
  language: Language,
  isFeminine: boolean,
): Wording {
  return (
    (language === 'ar' && isFeminine && phrase.arFeminine) || phrase[language]
  );
}

/** A phrase written in one language reads the same in both. */
export function convertCustomPhrase({
  id,
  icon,
  textAr,
  textEn,
  vowelledText,
}: Schemas['Phrase']): Phrase {
  const ar = { label: textAr, text: textAr, spokenText: vowelledText };
  const en = { label: textEn, text: textEn };
  return {
    id,
    symbol: parseSymbolName(icon),
    ar: textAr ? ar : en,
    en: textEn ? en : ar,
  };
}

/** Searches both languages and both grammatical forms. Whole-word matches come first. */
export function searchPhrases(phrases: Phrase[], searchText: string): Phrase[] {
  const query = normalizeSearchText(searchText);
  const wordMatches: Phrase[] = [];
  const partialMatches: Phrase[] = [];
  for (const phrase of phrases) {
    const { ar, arFeminine = ar, en } = phrase;
    const searchedText = normalizeSearchText(
      [ar, arFeminine, en]
        .map(({ label, text }) => `${label} ${text}`)
        .join(' '),
    );
    if (` ${searchedText} `.includes(` ${query} `)) {
      wordMatches.push(phrase);
    } else if (searchedText.includes(query)) {
      partialMatches.push(phrase);
    }
  }
  return [...wordMatches, ...partialMatches];
}
