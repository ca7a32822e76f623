import type { SpeechAdapter, Utterance } from '@/src/device/speech/types';

/** An utterance starts at once; the test ends it through its `onDone` or `onError`. */
export function createFakeSpeech() {
  const utterances: Utterance[] = [];
  return {
    utterances,
    listLanguageTags: jest.fn(async () => ['ar-001', 'en-US']),
    speak: jest.fn((utterance: Utterance) => {
      utterances.push(utterance);
      utterance.onStart();
    }),
    stop: jest.fn(),
  } satisfies SpeechAdapter & { utterances: Utterance[] };
}
