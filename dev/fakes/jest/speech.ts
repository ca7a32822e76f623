import type { SpeechAdapter } from '@/src/device/speech/types';

export function createFakeSpeech(): SpeechAdapter {
  return {};
}
