/** The lifecycle of what the phone stores: loading at start-up, and erasure. */

/**
 * - `signedOut`: the user signed out or deleted the account.
 * - `dataDeleted`: the user chose Delete data and stays signed in.
 * - `userChanged`: another user signed in after a session expired.
 *
 * An expired session (401) erases nothing, unless its account is deleted.
 */
export type ErasureReason = 'signedOut' | 'dataDeleted' | 'userChanged';

interface LocalData {
  load?: () => Promise<unknown> | void;
  erase?: (reason: ErasureReason) => unknown;
}

const registrations: LocalData[] = [];

/** Each store that holds user data or is persisted calls this once, at module level. */
export function registerLocalData(localData: LocalData): void {
  registrations.push(localData);
}

export async function loadLocalData(): Promise<void> {
  await Promise.allSettled(registrations.map(async ({ load }) => load?.()));
}

export async function eraseLocalData(reason: ErasureReason): Promise<void> {
  await Promise.all(registrations.map(({ erase }) => erase?.(reason)));
}
