import type { SpeechAdapter } from './types';

export const speechAdapter: SpeechAdapter = {};
