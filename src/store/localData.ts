/** The lifecycle of what the phone stores: loading at start-up, and erasure. */

/**
 * - `signedOut`: the user signed out or deleted the account.
 * - `userChanged`: another user signed in after a session expired.
 *
 * An expired session (401) erases nothing, unless its account is deleted.
 */
export type ErasureReason = 'signedOut' | 'userChanged';

interface LocalData {
  load?: () => Promise<unknown> | void;
  erase?: (reason: ErasureReason) => unknown;
  /**
   * Follows Delete data, which this phone may learn of days later.
   * What the user entered after `deletionTimeMs`, by the phone's clock, stays.
   */
  eraseDeletedData?: (deletionTimeMs: number) => unknown;
}

/** An entry that Delete data removes. */
export type Timestamped<Entry> = Entry & { enteredAtMs: number };

const registrations: LocalData[] = [];

export function addTimestamp<Entry extends object>(
  entry: Entry,
): Timestamped<Entry> {
  return { ...entry, enteredAtMs: Date.now() };
}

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

export async function eraseDeletedData(deletionTimeMs: number): Promise<void> {
  await Promise.all(
    registrations.map((entry) => entry.eraseDeletedData?.(deletionTimeMs)),
  );
}
