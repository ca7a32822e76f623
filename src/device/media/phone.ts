import type { MediaAdapter } from './types';

export const mediaAdapter: MediaAdapter = {};
