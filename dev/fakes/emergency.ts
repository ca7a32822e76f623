import type { EmergencyAdapter, Position } from '@/src/device/emergency/types';

/** Records each request and reaches no number. Tests set its public fields. */
export class FakeEmergency implements EmergencyAdapter {
  isLocationGranted = true;
  hasTelephony = true;
  /** Null is a position that never arrives. */
  currentPosition: Position | null = {
    latitude: 25.204849,
    longitude: 55.270783,
    accuracyMeters: 12,
  };
  lastKnownPosition: Position | null = null;
  permissionRequestCount = 0;
  readonly composedMessages: { recipient: string | null; text: string }[] = [];
  readonly dialedNumbers: string[] = [];
  readonly sharedTexts: string[] = [];

  async requestLocationPermission(): Promise<boolean> {
    this.permissionRequestCount += 1;
    return this.isLocationGranted;
  }

  getCurrentPosition(): Promise<Position> {
    return new Promise(
      (resolve) => this.currentPosition && resolve(this.currentPosition),
    );
  }

  async getLastKnownPosition(): Promise<Position | null> {
    return this.lastKnownPosition;
  }

  async composeSms(recipient: string | null, text: string): Promise<boolean> {
    if (this.hasTelephony) {
      this.composedMessages.push({ recipient, text });
    }
    return this.hasTelephony;
  }

  async dialNumber(number: string): Promise<boolean> {
    if (this.hasTelephony) {
      this.dialedNumbers.push(number);
    }
    return this.hasTelephony;
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }
}
