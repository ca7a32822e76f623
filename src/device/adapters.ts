import type { CameraAdapter } from './camera/types';
import type { DatePickerAdapter } from './datePicker/types';
import type { DictationAdapter } from './dictation/types';
import type { DocumentsAdapter } from './documents/types';
import type { EmergencyAdapter } from './emergency/types';
import type { LocalNotificationsAdapter } from './localNotifications/types';
import type { MapsAdapter } from './maps/types';
import type { MediaAdapter } from './media/types';
import type { PaymentsAdapter } from './payments/types';
import type { SecureStorageAdapter } from './secureStorage/types';
import type { SpeechAdapter } from './speech/types';
import type { WebrtcAdapter } from './webrtc/types';

/** The platform capabilities that an entry point hands to the app. */
export interface DeviceAdapters {
  secureStorage: SecureStorageAdapter;
  speech: SpeechAdapter;
  camera: CameraAdapter;
  webrtc: WebrtcAdapter;
  media: MediaAdapter;
  dictation: DictationAdapter;
  emergency: EmergencyAdapter;
  payments: PaymentsAdapter;
  maps: MapsAdapter;
  datePicker: DatePickerAdapter;
  localNotifications: LocalNotificationsAdapter;
  documents: DocumentsAdapter;
}

let adapters: DeviceAdapters | undefined;

export function setDeviceAdapters(value: DeviceAdapters): void {
  adapters = value;
}

export function getDeviceAdapters(): DeviceAdapters {
  if (!adapters) {
    throw new Error(
      'setDeviceAdapters must be called before an adapter is used',
    );
  }
  return adapters;
}
