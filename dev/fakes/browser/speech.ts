/** Plays no sound: it records each utterance and reports the engine's events. */
import type { SpeechAdapter } from '@/src/device/speech/types';

const DURATION_PER_CHARACTER_MS = 40;
const MIN_DURATION_MS = 800;

/** Playwright reads and changes this as `window.fakeSpeech`. */
const state = {
  languageTags: ['ar-001', 'en-US'],
  /** `hold` keeps an utterance speaking until it is stopped. */
  outcome: 'finish' as 'finish' | 'fail' | 'hold',
  spokenTexts: [] as string[],
};
Object.assign(window, { fakeSpeech: state });

let timer: ReturnType<typeof setTimeout> | undefined;

export const fakeSpeech: SpeechAdapter = {
  listLanguageTags: async () => state.languageTags,
  speak({ text, onStart, onDone, onError }) {
    clearTimeout(timer);
    if (state.outcome === 'fail') {
      onError();
      return;
    }
    state.spokenTexts.push(text);
    onStart();
    if (state.outcome === 'finish') {
      const durationMs = text.length * DURATION_PER_CHARACTER_MS;
      timer = setTimeout(onDone, Math.max(MIN_DURATION_MS, durationMs));
    }
  },
  stop: () => clearTimeout(timer),
};
