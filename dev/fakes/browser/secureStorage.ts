import type { SecureStorageAdapter } from '@/src/device/secureStorage/types';

export const fakeSecureStorage: SecureStorageAdapter = {
  getItem: async (key) => localStorage.getItem(`secure.${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secure.${key}`),
};
