import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Schemas } from '@/src/api/client';

import { registerLocalData } from './localData';
import { createPersistOptions } from './storage';

/** The server's last answer. It belongs to no user, so no erasure removes it. */
export const useEmergencySettingsStore = create<Schemas['EmergencySettings']>()(
  persist(
    (): Schemas['EmergencySettings'] => ({ policeSmsNumber: null }),
    createPersistOptions('emergency-settings'),
  ),
);

registerLocalData({ load: useEmergencySettingsStore.persist.rehydrate });
