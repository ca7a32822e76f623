import type { EmergencyAdapter } from '@/src/device/emergency/types';

export const fakeEmergency: EmergencyAdapter = {};
