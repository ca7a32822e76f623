import type { MediaAdapter } from '@/src/device/media/types';

export const fakeMedia: MediaAdapter = {};
