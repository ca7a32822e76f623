import type { DeviceAdapters } from './adapters';
import { cameraAdapter } from './camera/phone';
import { datePickerAdapter } from './datePicker/phone';
import { dictationAdapter } from './dictation/phone';
import { documentsAdapter } from './documents/phone';
import { emergencyAdapter } from './emergency/phone';
import { localNotificationsAdapter } from './localNotifications/phone';
import { mapsAdapter } from './maps/phone';
import { mediaAdapter } from './media/phone';
import { paymentsAdapter } from './payments/phone';
import { secureStorageAdapter } from './secureStorage/phone';
import { speechAdapter } from './speech/phone';
import { webrtcAdapter } from './webrtc/phone';

export const phoneAdapters: DeviceAdapters = {
  secureStorage: secureStorageAdapter,
  speech: speechAdapter,
  camera: cameraAdapter,
  webrtc: webrtcAdapter,
  media: mediaAdapter,
  dictation: dictationAdapter,
  emergency: emergencyAdapter,
  payments: paymentsAdapter,
  maps: mapsAdapter,
  datePicker: datePickerAdapter,
  localNotifications: localNotificationsAdapter,
  documents: documentsAdapter,
};
