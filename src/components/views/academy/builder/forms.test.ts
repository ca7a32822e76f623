import {
  NO_CORRECT_INDEX,
  parsePassMark,
  parsePrice,
  shiftCorrectIndex,
} from './forms';

test.each([
  ['', 0],
  ['0', 0],
  ['2', 200],
  ['٤٩٫٥٠', 4950],
  ['1.99', NaN],
  ['5000.01', NaN],
  ['free', NaN],
])('the price "%s" is %d fils', (text, expected) => {
  expect(parsePrice(text)).toBe(expected);
});

test.each([
  ['٧٠٪', 70],
  [' 100% ', 100],
  ['0', NaN],
  ['101', NaN],
  ['66.6', NaN],
])('the pass mark "%s" is %d', (text, expected) => {
  expect(parsePassMark(text)).toBe(expected);
});

test.each([
  [0, 0],
  [1, NO_CORRECT_INDEX],
  [2, 1],
])(
  'removing option %i changes correctIndex 1 to %i',
  (removedIndex, expected) => {
    expect(shiftCorrectIndex(1, removedIndex)).toBe(expected);
  },
);
