import type { MediaAdapter } from '@/src/device/media/types';

export function createFakeMedia(): MediaAdapter {
  return {};
}
