import type { SpeechAdapter } from '@/src/device/speech/types';

export const fakeSpeech: SpeechAdapter = {};
