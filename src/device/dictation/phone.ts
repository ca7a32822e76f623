import type { DictationAdapter } from './types';

export const dictationAdapter: DictationAdapter = {};
