/** The app's one voice. A deaf user cannot hear it, so every outcome is a status. */
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { create } from 'zustand';

import { getDeviceAdapters } from '@/src/device/adapters';
import type { Language } from '@/src/locale/i18n';

import { registerLocalData } from './localData';

export type SpeechStatus =
  'idle' | 'speaking' | 'finished' | 'failed' | 'noVoice';

export interface SpeechRequest {
  /** Identifies the component that shows the status. */
  ownerId: string;
  text: string;
  /** What the engine reads in place of `text`, such as its vowelled form. */
  spokenText?: string;
  language: Language;
}

interface SpeechState {
  status: SpeechStatus;
  request: SpeechRequest | null;
}

/** iOS reports no errors, so an utterance that does not start in time has failed. */
export const SPEECH_START_TIMEOUT_MS = 5000;
const VOICE_LIST_ATTEMPT_COUNT = 4;
const VOICE_LIST_RETRY_MS = 300;
const PREFERRED_LANGUAGE_TAGS = ['ar-AE', 'ar-001', 'ar-SA', 'en-US', 'en-GB'];

export const useSpeechStore = create<SpeechState>(() => ({
  status: 'idle',
  request: null,
}));

let languageTags: string[] = [];
let queue: SpeechRequest[] = [];
let startTimer: ReturnType<typeof setTimeout> | undefined;

function findLanguageTag(language: Language): string | undefined {
  const tags = languageTags.filter((tag) => tag.split('-')[0] === language);
  return PREFERRED_LANGUAGE_TAGS.find((tag) => tags.includes(tag)) ?? tags[0];
}

/** Reads the installed voices, which also starts Android's engine ahead of the first tap. */
export async function loadVoices(): Promise<void> {
  languageTags = await getDeviceAdapters()
    .speech.listLanguageTags()
    .catch(() => []);
}

async function loadVoicesWithRetry(): Promise<void> {
  await loadVoices();
  for (
    let attempt = 1;
    attempt < VOICE_LIST_ATTEMPT_COUNT && languageTags.length === 0;
    attempt += 1
  ) {
    await new Promise((resolve) => setTimeout(resolve, VOICE_LIST_RETRY_MS));
    await loadVoices();
  }
}

function isSpeaking(request: SpeechRequest): boolean {
  const state = useSpeechStore.getState();
  return state.request === request && state.status === 'speaking';
}

function endRequest(request: SpeechRequest, status: SpeechStatus): void {
  if (!isSpeaking(request)) {
    return;
  }
  clearTimeout(startTimer);
  const nextRequest = status === 'finished' ? queue.shift() : undefined;
  if (nextRequest) {
    void startRequest(nextRequest);
    return;
  }
  queue = [];
  useSpeechStore.setState({ status });
  const { Success, Error: Failure } = NotificationFeedbackType;
  // A phone without a vibration motor rejects; the status is on the screen anyway.
  notificationAsync(status === 'finished' ? Success : Failure).catch(() => {});
}

async function startRequest(request: SpeechRequest): Promise<void> {
  const { speech } = getDeviceAdapters();
  useSpeechStore.setState({ status: 'speaking', request });
  clearTimeout(startTimer);
  startTimer = setTimeout(() => {
    endRequest(request, 'failed');
    speech.stop();
  }, SPEECH_START_TIMEOUT_MS);

  // A missing voice is looked up again each time, since the user may have installed it.
  if (!findLanguageTag(request.language)) {
    await loadVoicesWithRetry();
  }
  const languageTag = findLanguageTag(request.language);
  if (!languageTag) {
    endRequest(request, 'noVoice');
  } else if (isSpeaking(request)) {
    speech.speak({
      text: request.spokenText || request.text,
      languageTag,
      onStart: () => isSpeaking(request) && clearTimeout(startTimer),
      onDone: () => endRequest(request, 'finished'),
      onStopped: () => endRequest(request, 'failed'),
      onError: () => endRequest(request, 'failed'),
    });
  }
}

/** Speaks `request` at once, or after the current one when `shouldQueue` is true. */
export function startSpeech(request: SpeechRequest, shouldQueue = false): void {
  if (shouldQueue && useSpeechStore.getState().status === 'speaking') {
    queue.push(request);
  } else {
    queue = [];
    void startRequest(request);
  }
}

export function stopSpeech(): void {
  const wasSpeaking = useSpeechStore.getState().status === 'speaking';
  queue = [];
  clearTimeout(startTimer);
  useSpeechStore.setState({ status: 'idle', request: null });
  if (wasSpeaking) {
    getDeviceAdapters().speech.stop();
  }
}

registerLocalData({
  erase: () => {
    stopSpeech();
    languageTags = [];
  },
});
