/** The conversation's transcript and unsent text. Neither leaves the phone. */
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { type Timestamped, addTimestamp, registerLocalData } from './localData';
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
  /** What the deaf side reads in place of `text`: a board's phrase in the app's language. */
  userText?: string;
}

interface ConversationState {
  /** Oldest first. */
  turns: Timestamped<Turn>[];
  drafts: Record<Side, string>;
  /** The time of each draft's last change. */
  draftTimesMs: Record<Side, number>;
  /** Whether the top half faces a person on the other side of the phone. */
  isRotated: boolean;
}

const EMPTY_CONVERSATION = {
  turns: [],
  drafts: { deaf: '', hearing: '' },
  draftTimesMs: { deaf: 0, hearing: 0 },
};

/** Version 1 has no times, so its text counts as entered at the upgrade. */
function migrateConversation(storedState: unknown): ConversationState {
  const state = storedState as ConversationState;
  return {
    ...state,
    turns: state.turns.map(addTimestamp),
    draftTimesMs: { deaf: Date.now(), hearing: Date.now() },
  };
}

export const useConversationStore = create<ConversationState>()(
  persist(
    (): ConversationState => ({ ...EMPTY_CONVERSATION, isRotated: true }),
    {
      ...createPersistOptions<ConversationState>('conversation'),
      version: 2,
      migrate: migrateConversation,
    },
  ),
);

export function addTurn(turn: Omit<Turn, 'id'>): void {
  useConversationStore.setState(({ turns }) => ({
    turns: [...turns, addTimestamp({ ...turn, id: randomUUID() })].slice(
      -MAX_TURN_COUNT,
    ),
  }));
}

export function setConversationDraft(side: Side, text: string): void {
  useConversationStore.setState(({ drafts, draftTimesMs }) => ({
    drafts: { ...drafts, [side]: text },
    draftTimesMs: { ...draftTimesMs, [side]: Date.now() },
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
  eraseDeletedData: (deletionTimeMs) =>
    useConversationStore.setState(({ turns, drafts, draftTimesMs }) => ({
      turns: turns.filter((turn) => turn.enteredAtMs > deletionTimeMs),
      drafts: {
        deaf: draftTimesMs.deaf > deletionTimeMs ? drafts.deaf : '',
        hearing: draftTimesMs.hearing > deletionTimeMs ? drafts.hearing : '',
      },
    })),
});
