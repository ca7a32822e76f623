/** Pure functions on a list of recognised segments. */

const CONFIDENCE_THRESHOLD = 0.5;
// The names of some letters end in a tatweel, which a word must not contain.
const TATWEEL = /\u0640/g;

export const UNCERTAINTY_MARK = '؟';

interface Segment {
  text: string;
  confidence: number;
  startsWord: boolean;
}

export function isUncertain({ confidence }: { confidence: number }): boolean {
  return confidence < CONFIDENCE_THRESHOLD;
}

export function getSegmentText({ text }: Segment): string {
  return text.replace(TATWEEL, '');
}

/** Groups fingerspelled letters into words. Every other segment is a word by itself. */
export function groupIntoWords<Item extends Segment>(
  segments: readonly Item[],
): [Item, ...Item[]][] {
  const words: [Item, ...Item[]][] = [];
  for (const segment of segments) {
    const lastWord = words[words.length - 1];
    if (lastWord && !segment.startsWord) {
      lastWord.push(segment);
    } else {
      words.push([segment]);
    }
  }
  return words;
}

/** `shouldMarkUncertain` keeps a guess recognisable in text that is stored or sent. */
export function joinSegments(
  segments: readonly Segment[],
  { shouldMarkUncertain = false } = {},
): string {
  return groupIntoWords(segments)
    .map((word) => {
      const isMarked = shouldMarkUncertain && word.some(isUncertain);
      const text = word.map(getSegmentText).join('');
      return isMarked ? text + UNCERTAINTY_MARK : text;
    })
    .join(' ');
}

/** The letter after a removed first letter starts the word. */
export function removeSegment<Item extends Segment>(
  segments: readonly Item[],
  removed: Item,
): Item[] {
  return segments.flatMap((segment, index) => {
    if (segment === removed) {
      return [];
    }
    return segments[index - 1] === removed && removed.startsWord
      ? { ...segment, startsWord: true }
      : segment;
  });
}
