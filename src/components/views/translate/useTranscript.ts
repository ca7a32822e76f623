import { useState } from 'react';

import { randomUUID } from 'expo-crypto';

import { saveItem } from '@/src/api/savedItems';
import type {
  TranslationAlternative,
  TranslationSegment,
} from '@/src/api/translation';
import { joinSegments, removeSegment } from '@/src/helpers/transcript';

export interface TranscriptSegment extends TranslationSegment {
  id: string;
}

export type Transcript = ReturnType<typeof useTranscript>;

/** The recognised sign first, then its runners-up, with no text twice. */
export function listChoices(
  segment: TranscriptSegment,
): TranslationAlternative[] {
  return [segment, ...segment.alternatives]
    .map(({ signId, text, confidence }) => ({ signId, text, confidence }))
    .filter(
      (choice, index, choices) =>
        choices.findIndex(({ text }) => text === choice.text) === index,
    );
}

export function useTranscript(
  onConfirm: (choice: TranslationAlternative) => void,
) {
  // Saving the same transcript again updates its saved item instead of adding one.
  const [transcriptId, setTranscriptId] = useState(() => randomUUID());
  const [segments, setSegments] = useState<TranscriptSegment[]>([]);
  const [savedText, setSavedText] = useState<string>();
  const markedText = joinSegments(segments, { shouldMarkUncertain: true });

  function clear(): void {
    setSegments([]);
    setSavedText(undefined);
    setTranscriptId(randomUUID());
  }

  return {
    segments,
    text: joinSegments(segments),
    isSaved: savedText === markedText,
    clear,

    addSegment(segment: TranslationSegment): void {
      const id = randomUUID();
      setSegments((current) => [...current, { ...segment, id }]);
    },

    /** The user's choice makes the segment certain. */
    confirmSegment(
      segment: TranscriptSegment,
      choice: TranslationAlternative,
    ): void {
      const confirmed = {
        ...choice,
        confidence: 1,
        alternatives: listChoices(segment),
      };
      setSegments((current) =>
        current.map((item) =>
          item.id === segment.id ? { ...item, ...confirmed } : item,
        ),
      );
      onConfirm(choice);
    },

    /** Deleting the last segment starts a new transcript, so that the next save keeps the saved one. */
    deleteSegment(segment: TranscriptSegment): void {
      if (segments.length === 1) {
        clear();
      } else {
        setSegments((current) => removeSegment(current, segment));
      }
    },

    async save(): Promise<void> {
      await saveItem({
        kind: 'translation',
        refId: transcriptId,
        text: markedText,
      });
      setSavedText(markedText);
    },
  };
}
