import NetInfo from '@react-native-community/netinfo';

import { type Transport, setConnection } from '@/src/api/connection';
import { type DeviceAdapters, setDeviceAdapters } from '@/src/device/adapters';
import { i18n } from '@/src/locale/i18n';
import { loadLocalData } from '@/src/store/localData';
import { usePreferencesStore } from '@/src/store/preferencesStore';
import { expireSession, useSessionStore } from '@/src/store/sessionStore';

export interface AppDependencies {
  adapters: DeviceAdapters;
  transport: Transport;
}

usePreferencesStore.subscribe(
  ({ language }) => void i18n.changeLanguage(language),
);

/** Wires the dependencies and loads the phone's stored data. It never waits for the network. */
export async function initializeApp({
  adapters,
  transport,
}: AppDependencies): Promise<void> {
  setDeviceAdapters(adapters);
  setConnection({
    ...transport,
    getToken: () => useSessionStore.getState().token,
    onUnauthorized: expireSession,
  });
  // NetInfo's default reachability probe polls a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  await loadLocalData();
  await i18n.changeLanguage(usePreferencesStore.getState().language);
}
