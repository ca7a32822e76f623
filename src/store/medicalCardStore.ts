/** The medical card and its editor's draft, both in the phone's encrypted storage. */
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Schemas } from '@/src/api/client';
import type { MedicalDetails } from '@/src/api/emergency';

import { chunkedSecureStorage } from './chunkedSecureStorage';
import { type Timestamped, addTimestamp, registerLocalData } from './localData';
import {
  type OwnedRecord,
  createEditedRecord,
  getEditTimeMs,
} from './ownedRecords';
import { createPersistOptions } from './storage';

/** The editor's input as typed: a list is one entry a line. */
export type MedicalCardDraft = Record<keyof MedicalDetails, string>;

interface MedicalCardState {
  record: OwnedRecord<Schemas['MedicalCard']> | null;
}

type DraftState = Timestamped<{ draft?: MedicalCardDraft }>;

export const useMedicalCardStore = create<MedicalCardState>()(
  persist(
    (): MedicalCardState => ({ record: null }),
    createPersistOptions('medical-card', chunkedSecureStorage),
  ),
);

export const useMedicalCardDraftStore = create<DraftState>()(
  persist((): DraftState => ({ enteredAtMs: 0 }), {
    ...createPersistOptions<DraftState>(
      'medical-card-draft',
      chunkedSecureStorage,
    ),
    version: 2,
    // The draft of version 1 has no time, so it counts as entered at the upgrade.
    migrate: (state) => addTimestamp(state as DraftState),
  }),
);

export function useMedicalDetails(): MedicalDetails | undefined {
  return useMedicalCardStore((state) => state.record?.value.details);
}

/** Rejects if the phone cannot store the card. */
export async function saveMedicalCard(details: MedicalDetails): Promise<void> {
  await useMedicalCardStore.setState(({ record }) => ({
    record: createEditedRecord({ details }, record),
  }));
}

export function setMedicalCardDraft(draft: MedicalCardDraft | undefined): void {
  useMedicalCardDraftStore.setState(addTimestamp({ draft }));
}

/** A card filled in hastily while signed out must not erase the account's allergies. */
function mergeDetails(
  account: MedicalDetails,
  guest: MedicalDetails,
): MedicalDetails {
  const mergeList = (name: 'allergies' | 'conditions' | 'medications') => [
    ...new Set([...account[name], ...guest[name]]),
  ];
  const { contactName, contactPhone } = guest.contactPhone ? guest : account;
  return {
    fullName: guest.fullName || account.fullName,
    bloodType: guest.bloodType ?? account.bloodType,
    allergies: mergeList('allergies'),
    conditions: mergeList('conditions'),
    medications: mergeList('medications'),
    contactName,
    contactPhone,
    smsTemplate: guest.smsTemplate || account.smsTemplate,
  };
}

/** Gives the card entered signed out to `ownerId`, merged into that user's `accountCard`. */
export async function adoptGuestCard(
  ownerId: string,
  accountCard?: Schemas['MedicalCard'] | null,
): Promise<void> {
  const { record } = useMedicalCardStore.getState();
  if (record?.ownerId === null) {
    const { details } = record.value;
    const value = {
      details: accountCard
        ? mergeDetails(accountCard.details, details)
        : details,
      updatedAtMs: getEditTimeMs(accountCard?.updatedAtMs),
    };
    await useMedicalCardStore.setState({
      record: { value, ownerId, isSynced: false },
    });
  }
}

export async function discardGuestCard(): Promise<void> {
  if (useMedicalCardStore.getState().record?.ownerId === null) {
    setMedicalCardDraft(undefined);
    await useMedicalCardStore.setState({ record: null });
  }
}

registerLocalData({
  load: () =>
    Promise.allSettled([
      useMedicalCardStore.persist.rehydrate(),
      useMedicalCardDraftStore.persist.rehydrate(),
    ]),
  erase: (reason) =>
    Promise.all([
      useMedicalCardStore.setState(({ record }) => ({
        record:
          reason === 'userChanged' && record?.ownerId === null ? record : null,
      })),
      useMedicalCardDraftStore.setState({ draft: undefined }),
    ]),
  eraseDeletedData: (deletionTimeMs) =>
    Promise.all([
      useMedicalCardStore.setState(({ record }) => ({
        record:
          record && record.value.updatedAtMs > deletionTimeMs ? record : null,
      })),
      useMedicalCardDraftStore.setState(({ draft, enteredAtMs }) => ({
        draft: enteredAtMs > deletionTimeMs ? draft : undefined,
      })),
    ]),
});
