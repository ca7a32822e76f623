/** What the phone adds to a record that it edits offline and syncs later. */
import { useSessionStore } from './sessionStore';

export interface OwnedRecord<Value> {
  value: Value;
  /** Null for a record entered signed out, until the user adopts it. */
  ownerId: string | null;
  isSynced: boolean;
}

/** Null without a session, also after a 401, when anyone may hold the phone. */
export function getSignedInUserId(): string | null {
  const { token, userId } = useSessionStore.getState();
  return token === null ? null : userId;
}

/** The edit time exceeds that of the edit it replaces, even if the phone's clock is behind. */
export function getEditTimeMs(previousTimeMs = 0): number {
  return Math.max(Date.now(), previousTimeMs + 1);
}

/** Returns the unsynced record of an edit. It keeps the owner of `previous`. */
export function createEditedRecord<Fields extends object>(
  fields: Fields,
  previous?: OwnedRecord<{ updatedAtMs: number }> | null,
): OwnedRecord<Fields & { updatedAtMs: number }> {
  return {
    value: {
      ...fields,
      updatedAtMs: getEditTimeMs(previous?.value.updatedAtMs),
    },
    ownerId: previous ? previous.ownerId : getSignedInUserId(),
    isSynced: false,
  };
}
