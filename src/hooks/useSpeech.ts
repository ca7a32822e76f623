import { useEffect, useId } from 'react';

import type { Language } from '@/src/locale/i18n';
import {
  type SpeechStatus,
  loadVoices,
  startSpeech,
  stopSpeech,
  useSpeechStore,
} from '@/src/store/speechStore';

export interface SpeakOptions {
  /** By default, English for text with Latin letters and no Arabic ones. */
  language?: Language;
  /** What the engine reads in place of the text, such as its vowelled form. */
  spokenText?: string;
  /** Waits for the current utterance instead of replacing it. */
  shouldQueue?: boolean;
}

export interface Speech {
  status: SpeechStatus;
  /** The text that `status` refers to; empty while idle. */
  text: string;
  language: Language;
  speak: (text: string, options?: SpeakOptions) => void;
  /** Stops this component's speech and returns its status to `idle`. */
  stop: () => void;
}

function detectLanguage(text: string): Language {
  return /[a-z]/i.test(text) && !/[\u0621-\u064a]/.test(text) ? 'en' : 'ar';
}

function stopOwnSpeech(ownerId: string): void {
  if (useSpeechStore.getState().request?.ownerId === ownerId) {
    stopSpeech();
  }
}

/** Speaks text. Show the result with SpeechFeedback. */
export function useSpeech(): Speech {
  const ownerId = useId();
  const request = useSpeechStore((state) =>
    state.request?.ownerId === ownerId ? state.request : null,
  );
  const status = useSpeechStore((state) =>
    state.request?.ownerId === ownerId ? state.status : 'idle',
  );

  useEffect(() => {
    void loadVoices();
    return () => stopOwnSpeech(ownerId);
  }, [ownerId]);

  return {
    status,
    text: request?.text ?? '',
    language: request?.language ?? 'ar',
    speak: (text, options = {}) =>
      startSpeech(
        {
          ownerId,
          text,
          spokenText: options.spokenText,
          language: options.language ?? detectLanguage(text),
        },
        options.shouldQueue,
      ),
    stop: () => stopOwnSpeech(ownerId),
  };
}

/** True while any part of the app speaks. Dictation must not listen then. */
export function useIsAppSpeaking(): boolean {
  return useSpeechStore((state) => state.status === 'speaking');
}
