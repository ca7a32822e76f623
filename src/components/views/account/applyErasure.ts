import type { Erasure } from '@/src/api/erasure';
import { i18n } from '@/src/locale/i18n';
import { eraseLocalData } from '@/src/store/localData';
import { signOut } from '@/src/store/sessionStore';
import { showToast } from '@/src/store/toastStore';

let lastCompletedId: string | undefined;

/** Erases the phone's copies. The response and the socket event both report one deletion. */
export async function applyErasure({
  id,
  scope,
  isComplete,
}: Erasure): Promise<void> {
  if (id === lastCompletedId) {
    return;
  }
  if (isComplete) {
    lastCompletedId = id;
  }
  showToast(
    i18n.t(isComplete ? `erasure.${scope}.done` : 'erasure.inProgress'),
  );
  await (scope === 'account' ? signOut() : eraseLocalData('dataDeleted'));
}
