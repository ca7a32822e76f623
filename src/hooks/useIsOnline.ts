import { useNetInfo } from '@react-native-community/netinfo';

/** False only when the phone is known to have no network. */
export function useIsOnline(): boolean {
  return useNetInfo().isConnected !== false;
}
