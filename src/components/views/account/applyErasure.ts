import type { Erasure } from '@/src/api/erasure';
import { i18n } from '@/src/locale/i18n';
import { applyDataDeletion } from '@/src/store/dataDeletionStore';
import { eraseDeletedData } from '@/src/store/localData';
import { signOut } from '@/src/store/sessionStore';
import { showToast } from '@/src/store/toastStore';

/** Erases the phone's copies. The response and the socket event both report one deletion. */
export async function applyErasure({
  scope,
  deletedAt,
}: Erasure): Promise<void> {
  if (scope === 'account') {
    showToast(i18n.t('erasure.account.closed'));
    await signOut();
  } else if (deletedAt) {
    await applyDataDeletion(deletedAt);
  } else {
    showToast(i18n.t('erasure.inProgress'));
    await eraseDeletedData(Infinity);
  }
}
