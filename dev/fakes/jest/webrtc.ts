import type { WebrtcAdapter } from '@/src/device/webrtc/types';

export function createFakeWebrtc(): WebrtcAdapter {
  return {};
}
