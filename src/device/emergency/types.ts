export type EmergencyAdapter = object;
