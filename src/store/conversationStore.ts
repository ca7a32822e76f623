/** The conversation's transcript and unsent text. Neither leaves the phone. */
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { registerLocalData } from './localData';
import { createPersistOptions } from './storage';

export const MAX_TURN_COUNT = 100;
export const MAX_TURN_LENGTH = 1000;

export type Side = 'deaf' | 'hearing';

export interface Turn {
  id: string;
  side: Side;
  text: string;
  /** What the speech engine reads in place of `text`. */
  spokenText?: string;
}

interface ConversationState {
  /** Oldest first. */
  turns: Turn[];
  drafts: Record<Side, string>;
  /** Whether the top half faces a person on the other side of the phone. */
  isRotated: boolean;
}

const EMPTY_CONVERSATION = { turns: [], drafts: { deaf: '', hearing: '' } };

export const useConversationStore = create<ConversationState>()(
  persist(
    (): ConversationState => ({ ...EMPTY_CONVERSATION, isRotated: true }),
    createPersistOptions('conversation'),
  ),
);

export function addTurn(turn: Omit<Turn, 'id'>): void {
  useConversationStore.setState(({ turns }) => ({
    turns: [...turns, { ...turn, id: randomUUID() }].slice(-MAX_TURN_COUNT),
  }));
}

export function setConversationDraft(side: Side, text: string): void {
  useConversationStore.setState(({ drafts }) => ({
    drafts: { ...drafts, [side]: text },
  }));
}

export function appendToDraft(side: Side, text: string): void {
  const draft = useConversationStore.getState().drafts[side];
  setConversationDraft(side, `${draft.trimEnd()} ${text}`.trimStart());
}

export function toggleRotation(): void {
  useConversationStore.setState(({ isRotated }) => ({ isRotated: !isRotated }));
}

export async function clearConversation(): Promise<void> {
  await useConversationStore.setState(EMPTY_CONVERSATION);
}

registerLocalData({
  load: useConversationStore.persist.rehydrate,
  erase: clearConversation,
});
