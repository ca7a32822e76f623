import type { WebrtcAdapter } from './types';

export const webrtcAdapter: WebrtcAdapter = {};
