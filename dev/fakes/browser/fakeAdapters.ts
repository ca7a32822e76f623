import type { DeviceAdapters } from '@/src/device/adapters';

import { fakeCamera } from './camera';
import { fakeDatePicker } from './datePicker';
import { fakeDictation } from './dictation';
import { fakeDocuments } from './documents';
import { fakeEmergency } from './emergency';
import { fakeLocalNotifications } from './localNotifications';
import { fakeMaps } from './maps';
import { fakeMedia } from './media';
import { fakePayments } from './payments';
import { fakeSecureStorage } from './secureStorage';
import { fakeSpeech } from './speech';
import { fakeWebrtc } from './webrtc';

export const fakeAdapters: DeviceAdapters = {
  secureStorage: fakeSecureStorage,
  speech: fakeSpeech,
  camera: fakeCamera,
  webrtc: fakeWebrtc,
  media: fakeMedia,
  dictation: fakeDictation,
  emergency: fakeEmergency,
  payments: fakePayments,
  maps: fakeMaps,
  datePicker: fakeDatePicker,
  localNotifications: fakeLocalNotifications,
  documents: fakeDocuments,
};
