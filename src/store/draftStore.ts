import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { registerLocalData } from './localData';
import { createPersistOptions } from './storage';

/** Unsent form values by key, kept across restarts. */
const useDraftStore = create<Record<string, unknown>>()(
  persist(() => ({}), createPersistOptions('drafts')),
);

export function readDraft<Draft>(key: string): Draft | undefined {
  return useDraftStore.getState()[key] as Draft | undefined;
}

/** An undefined `draft` deletes the stored one. */
export function writeDraft(key: string, draft: unknown): void {
  useDraftStore.setState({ [key]: draft });
}

registerLocalData({
  load: useDraftStore.persist.rehydrate,
  erase: () => useDraftStore.setState({}, true),
});
