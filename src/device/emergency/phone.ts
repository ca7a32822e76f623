import type { EmergencyAdapter } from './types';

export const emergencyAdapter: EmergencyAdapter = {};
