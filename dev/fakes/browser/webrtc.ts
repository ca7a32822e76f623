import type { WebrtcAdapter } from '@/src/device/webrtc/types';

export const fakeWebrtc: WebrtcAdapter = {};
