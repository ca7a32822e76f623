export interface Position {
  latitude: number;
  longitude: number;
  accuracyMeters: number | null;
}

/** The phone's location, SMS composer, dialer and share sheet. */
export interface EmergencyAdapter {
  /** Prompts if needed, and resolves to whether the permission is granted. */
  requestLocationPermission: () => Promise<boolean>;
  /** May stay pending indefinitely, as it does indoors. */
  getCurrentPosition: () => Promise<Position>;
  getLastKnownPosition: (maxAgeMs: number) => Promise<Position | null>;
  /** Resolves to whether the composer opened. Whether the user sent the SMS is unknown. */
  composeSms: (recipient: string | null, text: string) => Promise<boolean>;
  /** Resolves to whether the dialer opened. */
  dialNumber: (number: string) => Promise<boolean>;
  shareText: (text: string) => Promise<void>;
}
