import { isUncertain, joinSegments, removeSegment } from './transcript';

function createSegment(text, startsWord = true, confidence = 0.9) {
  return { text, startsWord, confidence };
}

test('a confidence of exactly 0.5 is certain', () => {
  expect(isUncertain({ confidence: 0.5 })).toBe(false);
  expect(isUncertain({ confidence: 0.499 })).toBe(true);
});

test('letters join into a word without a tatweel', () => {
  const segments = [
    createSegment('شكراً'),
    createSegment('هـ'),
    createSegment('ن', false),
    createSegment('د', false),
  ];

  expect(joinSegments(segments)).toBe('شكراً هند');
});

test('stored text marks its guesses', () => {
  const segments = [createSegment('صداع'), createSegment('دواء', true, 0.3)];

  expect(joinSegments(segments, { shouldMarkUncertain: true })).toBe(
    'صداع دواء؟',
  );
});

test("removing a word's first letter keeps the word apart", () => {
  const segments = [
    createSegment('شكراً'),
    createSegment('ب'),
    createSegment('ن', false),
  ];

  expect(joinSegments(removeSegment(segments, segments[1]))).toBe('شكراً ن');
});
