import type { DictationAdapter } from '@/src/device/dictation/types';

export function createFakeDictation(): DictationAdapter {
  return {};
}
