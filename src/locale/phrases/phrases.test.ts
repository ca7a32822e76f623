import { normalizeSearchText } from '@/src/helpers/text';

import {
  BUNDLED_PHRASES,
  convertCustomPhrase,
  getWording,
  searchPhrases,
} from '.';
import { DEFAULT_SYMBOL } from './symbols';

const deafPhrase = BUNDLED_PHRASES.find(({ id }) => id === 'deaf');

test('at least 90 phrases are bundled, each with a unique id', () => {
  const ids = new Set(BUNDLED_PHRASES.map(({ id }) => id));

  expect(ids.size).toBe(BUNDLED_PHRASES.length);
  expect(ids.size).toBeGreaterThanOrEqual(90);
});

test('a vowelled form has the same letters as its text', () => {
  const mismatches = BUNDLED_PHRASES.flatMap(({ ar, arFeminine }) => [
    ar,
    arFeminine ?? ar,
  ]).filter(
    ({ text, spokenText = text }) =>
      normalizeSearchText(text) !== normalizeSearchText(spokenText),
  );

  expect(mismatches).toEqual([]);
});

test.each([
  ['ar', false, 'أنا أصمّ'],
  ['ar', true, 'أنا صمّاء'],
  ['en', true, 'I am deaf'],
])(
  'language %s with isFeminine %s reads %s',
  (language, isFeminine, expected) => {
    expect(getWording(deafPhrase, language, isFeminine).text).toBe(expected);
  },
);

test.each(['اصم', 'صَمَّاء', ' DEAF '])(
  'the search "%s" finds the phrase',
  (text) => {
    expect(searchPhrases(BUNDLED_PHRASES, text)).toContain(deafPhrase);
  },
);

test('a whole word ranks above a longer word that contains it', () => {
  expect(searchPhrases(BUNDLED_PHRASES, 'الم')[0].id).toBe('severePain');
});

test('an own phrase in one language is shown in both', () => {
  const phrase = convertCustomPhrase({ textAr: '', textEn: 'Tea' });

  expect(getWording(phrase, 'ar', false).text).toBe('Tea');
});

test('an unknown symbol falls back to the default', () => {
  expect(convertCustomPhrase({ icon: 'constructor' }).symbol).toBe(
    DEFAULT_SYMBOL,
  );
});
