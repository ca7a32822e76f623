import { useEffect } from 'react';

import { isUnreachableError } from '@/src/api/errors';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useIsAppInForeground } from '@/src/hooks/useIsScreenActive';
import { usePoliceSmsNumber } from '@/src/hooks/usePoliceSmsNumber';
import { useSocketEvent } from '@/src/hooks/useSocketEvent';
import { useMedicalCardStore } from '@/src/store/medicalCardStore';
import {
  hasPendingChanges,
  syncOfflineData,
  useSyncErrorStore,
} from '@/src/store/offlineSync';
import { usePhrasesStore } from '@/src/store/phrasesStore';

import { AdoptionSheet } from './AdoptionSheet';

const RETRY_INTERVAL_MS = 30_000;

function syncPendingChanges(): void {
  if (hasPendingChanges()) {
    void syncOfflineData();
  }
}

function retryFailedSync(): void {
  if (Object.values(useSyncErrorStore.getState()).some(isUnreachableError)) {
    void syncOfflineData();
  } else {
    syncPendingChanges();
  }
}

/** Keeps the phone's phrases, medical card and police number current while a user is signed in. */
export function OfflineSync() {
  const isOnline = useIsOnline();
  const canSync = useIsAppInForeground() && isOnline;
  usePoliceSmsNumber();
  useSocketEvent('connect', () => void syncOfflineData());

  useEffect(() => {
    if (!canSync) {
      return;
    }
    void syncOfflineData();
    const timer = setInterval(retryFailedSync, RETRY_INTERVAL_MS);
    const unsubscribeFromCard =
      useMedicalCardStore.subscribe(syncPendingChanges);
    const unsubscribeFromPhrases = usePhrasesStore.subscribe(
      // Typing in the editor changes only the drafts.
      (state, previousState) =>
        (state.records !== previousState.records ||
          state.pendingSaves !== previousState.pendingSaves) &&
        syncPendingChanges(),
    );
    return () => {
      clearInterval(timer);
      unsubscribeFromCard();
      unsubscribeFromPhrases();
    };
  }, [canSync]);

  return <AdoptionSheet />;
}
