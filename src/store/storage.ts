import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  type PersistOptions,
  type StateStorage,
  createJSONStorage,
} from 'zustand/middleware';

import { getDeviceAdapters } from '@/src/device/adapters';

export const secureStorage: StateStorage = {
  getItem: (key) => getDeviceAdapters().secureStorage.getItem(key),
  setItem: (key, value) =>
    getDeviceAdapters().secureStorage.setItem(key, value),
  removeItem: (key) => getDeviceAdapters().secureStorage.removeItem(key),
};

/**
 * Options for zustand's `persist`. The store hydrates through `registerLocalData`.
 * A change to a stored shape raises `version` and adds a tested `migrate`.
 */
export function createPersistOptions<State>(
  name: string,
  storage: StateStorage = AsyncStorage,
): PersistOptions<State> {
  return {
    name,
    version: 1,
    storage: createJSONStorage(() => storage),
    skipHydration: true,
  };
}
