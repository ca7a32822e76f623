/** The user's own phrases. The phone's copy is edited first; offlineSync sends the changes. */
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Schemas } from '@/src/api/client';

import { type Timestamped, addTimestamp, registerLocalData } from './localData';
import { type OwnedRecord, createEditedRecord } from './ownedRecords';
import { createPersistOptions } from './storage';

export const MAX_PHRASE_COUNT = 200;
export const NEW_PHRASE_KEY = 'new';

export type PhraseRecord = OwnedRecord<Schemas['Phrase']>;
export type PhraseFields = Omit<
  Schemas['Phrase'],
  'id' | 'order' | 'updatedAtMs'
>;

interface PhrasesState {
  /** In tile order. */
  records: PhraseRecord[];
  /** The deletions that the server has not confirmed. */
  deletedIds: string[];
  /** The phrases that wait to be added to the account's saved items. */
  pendingSaves: Timestamped<{ refId: string; text: string }>[];
  /** The editor's unsaved input, by phrase id or NEW_PHRASE_KEY. */
  drafts: Record<string, PhraseFields | undefined>;
}

const EMPTY_STATE: PhrasesState = {
  records: [],
  deletedIds: [],
  pendingSaves: [],
  drafts: {},
};

/** The saves of version 1 have no time, so they count as entered at the upgrade. */
function migratePhrases(storedState: unknown): PhrasesState {
  const state = storedState as PhrasesState;
  return { ...state, pendingSaves: state.pendingSaves.map(addTimestamp) };
}

export const usePhrasesStore = create<PhrasesState>()(
  persist(() => EMPTY_STATE, {
    ...createPersistOptions<PhrasesState>('phrases'),
    version: 2,
    migrate: migratePhrases,
  }),
);

export function sortRecords(records: PhraseRecord[]): PhraseRecord[] {
  return [...records].sort(
    ({ value: first }, { value: second }) =>
      first.order - second.order || (first.id < second.id ? -1 : 1),
  );
}

function getNextOrder(records: PhraseRecord[]): number {
  return (records.at(-1)?.value.order ?? -1) + 1;
}

/** Adds the phrase after the others, or edits it in place. Rejects if the phone cannot store it. */
export async function savePhrase(
  fields: PhraseFields,
  id: string = randomUUID(),
): Promise<void> {
  await usePhrasesStore.setState(({ records }) => {
    const previous = records.find(({ value }) => value.id === id);
    const order = previous?.value.order ?? getNextOrder(records);
    return {
      records: sortRecords([
        ...records.filter((record) => record !== previous),
        createEditedRecord({ ...fields, id, order }, previous),
      ]),
    };
  });
}

export async function deletePhrase(id: string): Promise<void> {
  await usePhrasesStore.setState(({ records, deletedIds, drafts }) => {
    const record = records.find(({ value }) => value.id === id);
    return {
      records: records.filter((otherRecord) => otherRecord !== record),
      // An unsynced phrase may have reached the server in a request whose response was lost.
      deletedIds: record?.ownerId ? [...deletedIds, id] : deletedIds,
      drafts: { ...drafts, [id]: undefined },
    };
  });
}

/** Swaps the phrase at `index` with the one at `index + offset`. */
export function movePhrase(index: number, offset: -1 | 1): void {
  const records = [...usePhrasesStore.getState().records];
  const orders = records.map(({ value }) => value.order);
  records.splice(index + offset, 0, ...records.splice(index, 1));
  let order = -1;
  usePhrasesStore.setState({
    // Phrases that two phones added offline may share an order, which this makes distinct.
    records: records.map((record, newIndex) => {
      order = Math.max(order + 1, orders[newIndex] ?? 0);
      return order === record.value.order
        ? record
        : createEditedRecord({ ...record.value, order }, record);
    }),
  });
}

export function setPhraseDraft(
  key: string,
  draft: PhraseFields | undefined,
): void {
  usePhrasesStore.setState(({ drafts }) => ({
    drafts: { ...drafts, [key]: draft },
  }));
}

export function queuePhraseSave(refId: string, text: string): void {
  usePhrasesStore.setState(({ pendingSaves }) => ({
    pendingSaves: [
      ...pendingSaves.filter((save) => save.refId !== refId),
      addTimestamp({ refId, text }),
    ],
  }));
}

/** Gives the phrases entered signed out to `ownerId`, after that user's own. */
export async function adoptGuestPhrases(ownerId: string): Promise<void> {
  await usePhrasesStore.setState(({ records }) => {
    const ownedRecords = records.filter((record) => record.ownerId !== null);
    const firstOrder = getNextOrder(ownedRecords);
    const adoptedRecords = records
      .filter((record) => record.ownerId === null)
      .map(({ value }, index) => ({
        value: { ...value, order: firstOrder + index },
        ownerId,
        isSynced: false,
      }));
    return { records: [...ownedRecords, ...adoptedRecords] };
  });
}

export async function discardGuestPhrases(): Promise<void> {
  await usePhrasesStore.setState(({ records }) => ({
    records: records.filter((record) => record.ownerId !== null),
  }));
}

registerLocalData({
  load: usePhrasesStore.persist.rehydrate,
  erase: (reason) =>
    usePhrasesStore.setState(({ records }) => ({
      ...EMPTY_STATE,
      records: records.filter(
        ({ ownerId }) => reason === 'userChanged' && ownerId === null,
      ),
    })),
  eraseDeletedData: (deletionTimeMs) =>
    usePhrasesStore.setState(({ pendingSaves }) => ({
      pendingSaves: pendingSaves.filter(
        (save) => save.enteredAtMs > deletionTimeMs,
      ),
    })),
});
