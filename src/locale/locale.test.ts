import ar from './ar.json';
import en from './en.json';
import { i18n } from './i18n';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function getBaseKeys(translations) {
  return [
    ...new Set(
      Object.keys(translations).map((key) => key.replace(PLURAL_SUFFIX, '')),
    ),
  ].sort();
}

test('Arabic and English have the same keys', () => {
  expect(getBaseKeys(ar)).toEqual(getBaseKeys(en));
});

test('every Arabic plural has its six forms', () => {
  const expectedKeys = Object.keys(en)
    .filter((key) => key.endsWith('_one'))
    .flatMap((key) =>
      ['zero', 'one', 'two', 'few', 'many', 'other'].map((form) =>
        key.replace(PLURAL_SUFFIX, `_${form}`),
      ),
    );

  expect(expectedKeys.filter((key) => !(key in ar))).toEqual([]);
});

test.each([
  [1, 'دقيقة واحدة'],
  [2, 'دقيقتان'],
  [5, '5 دقائق'],
  [15, '15 دقيقة'],
])('%i minutes read %s', (count, expected) => {
  expect(i18n.t('common.minutes', { count, lng: 'ar' })).toBe(expected);
});
