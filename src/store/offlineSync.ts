/** Sends the phone's phrase and medical card changes, and applies the server's copy. */
import { create } from 'zustand';

import type { Schemas } from '@/src/api/client';
import { fetchMedicalCard, sendMedicalCard } from '@/src/api/emergency';
import { fetchDataDeletion } from '@/src/api/erasure';
import { PHRASE_BATCH_SIZE, sendPhraseChanges } from '@/src/api/phrases';
import { saveItem } from '@/src/api/savedItems';

import { useChatStore } from './chatStore';
import { applyDataDeletion } from './dataDeletionStore';
import { registerLocalData } from './localData';
import { useMedicalCardStore } from './medicalCardStore';
import { type OwnedRecord, getSignedInUserId } from './ownedRecords';
import {
  type PhraseRecord,
  sortRecords,
  usePhrasesStore,
} from './phrasesStore';

interface SyncErrors {
  phrases?: unknown;
  medicalCard?: unknown;
}

/** The failure of each part's last sync. */
export const useSyncErrorStore = create<SyncErrors>(() => ({}));

interface SyncContext {
  userId: string;
  /** True after an erasure or a change of session, when a response must be dropped. */
  isCancelled: () => boolean;
}

let erasureCount = 0;
let lastSync: Promise<unknown> = Promise.resolve();
let waitingSync: Promise<void> | undefined;

function isPending(
  record: OwnedRecord<unknown> | null,
  userId: string | null,
): boolean {
  return userId !== null && record?.ownerId === userId && !record.isSynced;
}

function hasPendingPhraseChanges(userId: string | null): boolean {
  const { records, deletedIds, pendingSaves } = usePhrasesStore.getState();
  return (
    deletedIds.length + pendingSaves.length > 0 ||
    records.some((record) => isPending(record, userId))
  );
}

export function hasPendingChanges(): boolean {
  const userId = getSignedInUserId();
  return (
    hasPendingPhraseChanges(userId) ||
    isPending(useMedicalCardStore.getState().record, userId)
  );
}

/** True if signing out would erase the only copy of something, including what awaits adoption. */
export function hasUnsentData(): boolean {
  return (
    hasPendingChanges() ||
    useMedicalCardStore.getState().record?.isSynced === false ||
    usePhrasesStore.getState().records.some(({ isSynced }) => !isSynced) ||
    useChatStore.getState().outbox.length > 0
  );
}

/** Takes the server's phrases, except where the phone has a change that was not in the request. */
function applyServerPhrases(
  userId: string,
  serverPhrases: Schemas['Phrase'][],
  sentRecords: PhraseRecord[],
  sentDeletedIds: string[],
): void {
  usePhrasesStore.setState((state) => {
    const deletedIds = state.deletedIds.filter(
      (id) => !sentDeletedIds.includes(id),
    );
    const localRecords = state.records.filter(
      (record) =>
        record.ownerId === null ||
        (isPending(record, userId) && !sentRecords.includes(record)),
    );
    const localIds = new Set([
      ...deletedIds,
      ...localRecords.map(({ value }) => value.id),
    ]);
    const serverRecords = serverPhrases
      .filter(({ id }) => !localIds.has(id))
      .map((value) => ({ value, ownerId: userId, isSynced: true }));
    return {
      records: sortRecords([...serverRecords, ...localRecords]),
      deletedIds,
    };
  });
}

async function sendPendingSaves({ isCancelled }: SyncContext): Promise<void> {
  for (const save of usePhrasesStore.getState().pendingSaves) {
    if (isCancelled()) {
      return;
    }
    await saveItem({ kind: 'phrase', refId: save.refId, text: save.text });
    usePhrasesStore.setState(({ pendingSaves }) => ({
      pendingSaves: pendingSaves.filter((otherSave) => otherSave !== save),
    }));
  }
}

async function syncPhrases(context: SyncContext): Promise<void> {
  const { userId, isCancelled } = context;
  do {
    const state = usePhrasesStore.getState();
    const records = state.records
      .filter((record) => isPending(record, userId))
      .slice(0, PHRASE_BATCH_SIZE);
    const deletedIds = state.deletedIds.slice(0, PHRASE_BATCH_SIZE);
    const { phrases } = await sendPhraseChanges({
      phrases: records.map(({ value }) => value),
      deletedIds,
    });
    if (isCancelled()) {
      return;
    }
    applyServerPhrases(userId, phrases, records, deletedIds);
    await sendPendingSaves(context);
  } while (!isCancelled() && hasPendingPhraseChanges(userId));
}

async function syncMedicalCard({
  userId,
  isCancelled,
}: SyncContext): Promise<void> {
  const { record } = useMedicalCardStore.getState();
  if (record?.ownerId === null) {
    return;
  }
  const { card } = await (record && isPending(record, userId)
    ? sendMedicalCard(record.value)
    : fetchMedicalCard());
  const isUnchanged = card
    ? record?.isSynced && record.value.updatedAtMs === card.updatedAtMs
    : record === null;
  // An edit made during the request has its own sync queued.
  const isEdited = useMedicalCardStore.getState().record !== record;
  if (!isCancelled() && !isEdited && !isUnchanged) {
    await useMedicalCardStore.setState({
      record: card && { value: card, ownerId: userId, isSynced: true },
    });
  }
}

async function syncDataDeletion({ isCancelled }: SyncContext): Promise<void> {
  // Taken before the request, so that a late response cannot erase newer entries.
  const requestTimeMs = Date.now();
  const { deletion } = await fetchDataDeletion();
  if (deletion && !isCancelled()) {
    // The age does not depend on the offset between the two clocks.
    await applyDataDeletion(deletion.deletedAt, requestTimeMs - deletion.ageMs);
  }
}

/** Returns the error of `sync`, if it failed and was not cancelled. */
async function runSyncStep(
  sync: (context: SyncContext) => Promise<void>,
): Promise<unknown> {
  const userId = getSignedInUserId();
  if (userId === null) {
    return undefined;
  }
  const initialErasureCount = erasureCount;
  const isCancelled = () =>
    erasureCount !== initialErasureCount || getSignedInUserId() !== userId;
  const error = await sync({ userId, isCancelled }).catch((reason) => reason);
  return isCancelled() ? undefined : error;
}

async function runSync(): Promise<void> {
  // Nothing is sent before the phone knows that Delete data did not remove it.
  const deletionError = await runSyncStep(syncDataDeletion);
  const [phrases, medicalCard] = await Promise.all(
    [syncPhrases, syncMedicalCard].map(
      (sync) => deletionError ?? runSyncStep(sync),
    ),
  );
  useSyncErrorStore.setState({ phrases, medicalCard });
}

/** Runs after the sync in progress, if any. It never rejects: see useSyncErrorStore. */
export function syncOfflineData(): Promise<void> {
  waitingSync ??= lastSync.then(() => {
    waitingSync = undefined;
    return runSync();
  });
  lastSync = waitingSync;
  return waitingSync;
}

function cancelSync(): void {
  erasureCount += 1;
  useSyncErrorStore.setState({}, true);
}

registerLocalData({ erase: cancelSync, eraseDeletedData: cancelSync });
