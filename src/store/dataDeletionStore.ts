/** Applies each Delete data to this phone once, whichever phone requested it. */
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { i18n } from '@/src/locale/i18n';

import { eraseDeletedData, registerLocalData } from './localData';
import { createPersistOptions } from './storage';
import { showToast } from './toastStore';

interface DataDeletionState {
  /** The server's time of the last deletion that needs no more erasure here. */
  deletedAt: string | null;
}

export const useDataDeletionStore = create<DataDeletionState>()(
  persist(
    (): DataDeletionState => ({ deletedAt: null }),
    createPersistOptions('data-deletion'),
  ),
);

/** `deletionTimeMs` is `deletedAt` by the phone's clock. Without it, nothing is newer than the deletion. */
export async function applyDataDeletion(
  deletedAt: string,
  deletionTimeMs: number = Infinity,
): Promise<void> {
  if (deletedAt !== useDataDeletionStore.getState().deletedAt) {
    useDataDeletionStore.setState({ deletedAt });
    await eraseDeletedData(deletionTimeMs);
    showToast(i18n.t('erasure.data.done'));
  }
}

registerLocalData({
  load: useDataDeletionStore.persist.rehydrate,
  erase: () => useDataDeletionStore.setState({ deletedAt: null }),
});
