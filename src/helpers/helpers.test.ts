import { formatDuration } from './duration';
import { parseAmount } from './money';
import { parsePhone } from './phone';
import { matchesSearch } from './text';

test.each(['٠٥٠١٢٣٤٥٦٧', '050 123 4567', '00971501234567'])(
  'phone %s is parsed to E.164',
  (text) => {
    expect(parsePhone(text)).toBe('+971501234567');
  },
);

test.each([
  ['٢٫٥٠', 250],
  ['2.5', 250],
  ['2,50', 250],
  ['1.15', 115],
  ['1,000', undefined],
  ['-1', undefined],
])('amount %s is parsed to %s fils', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

test.each([
  ['احمد', 'أحمد'],
  ['مُعَلِّم', 'معلم'],
])('search for %s finds %s', (searchText, text) => {
  expect(matchesSearch(text, searchText)).toBe(true);
});

test('duration is padded to minutes and seconds', () => {
  expect(formatDuration(252)).toBe('04:12');
});
