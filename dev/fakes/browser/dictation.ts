import type { DictationAdapter } from '@/src/device/dictation/types';

export const fakeDictation: DictationAdapter = {};
