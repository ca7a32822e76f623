import type { DeviceAdapters } from '@/src/device/adapters';

import { createFakeCamera } from './camera';
import { createFakeDatePicker } from './datePicker';
import { createFakeDictation } from './dictation';
import { createFakeDocuments } from './documents';
import { createFakeEmergency } from './emergency';
import { createFakeLocalNotifications } from './localNotifications';
import { createFakeMaps } from './maps';
import { createFakeMedia } from './media';
import { createFakePayments } from './payments';
import { createFakeSecureStorage } from './secureStorage';
import { createFakeSpeech } from './speech';
import { createFakeWebrtc } from './webrtc';

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

export function createFakeAdapters() {
  return {
    secureStorage: createFakeSecureStorage(),
    speech: createFakeSpeech(),
    camera: createFakeCamera(),
    webrtc: createFakeWebrtc(),
    media: createFakeMedia(),
    dictation: createFakeDictation(),
    emergency: createFakeEmergency(),
    payments: createFakePayments(),
    maps: createFakeMaps(),
    datePicker: createFakeDatePicker(),
    localNotifications: createFakeLocalNotifications(),
    documents: createFakeDocuments(),
  } satisfies DeviceAdapters;
}
