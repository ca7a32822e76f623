import type { EmergencyAdapter } from '@/src/device/emergency/types';

export function createFakeEmergency(): EmergencyAdapter {
  return {};
}
