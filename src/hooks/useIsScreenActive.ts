import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useIsFocused } from '@react-navigation/native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** iOS reports `inactive` under a permission prompt, which still counts as the foreground. */
export function useIsAppInForeground(): boolean {
  return useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
}

/** True while the user can see the screen. The camera and microphone may be open only then. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  return useIsAppInForeground() && isFocused;
}
