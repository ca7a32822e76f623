/** The chat outbox, which survives a restart, and the messages that arrived while the app ran. */
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import {
  type ChatMessage,
  type ChatMessageInput,
  sendMessage,
} from '@/src/api/chat';
import { ApiError, isUnreachableError } from '@/src/api/errors';

import { registerLocalData } from './localData';
import { createPersistOptions } from './storage';

export interface OutgoingMessage extends ChatMessageInput {
  /** Set while the last attempt has failed. */
  errorCode?: string;
}

interface ChatState {
  outbox: OutgoingMessage[];
  liveMessages: ChatMessage[];
}

const EMPTY_STATE: ChatState = { outbox: [], liveMessages: [] };

export const useChatStore = create<ChatState>()(
  persist(() => EMPTY_STATE, {
    ...createPersistOptions<ChatState>('chat-outbox'),
    partialize: ({ outbox }) => ({ outbox, liveMessages: [] }),
  }),
);

// Messages go out one at a time, so that the server stores them in the order typed.
let lastFlush: Promise<void> = Promise.resolve();

function setErrorCode(
  errorCode: string | undefined,
  isAffected: (message: OutgoingMessage) => boolean,
): void {
  useChatStore.setState(({ outbox }) => ({
    outbox: outbox.map((message) =>
      isAffected(message) ? { ...message, errorCode } : message,
    ),
  }));
}

export function discardMessage(messageId: string): void {
  useChatStore.setState(({ outbox }) => ({
    outbox: outbox.filter(({ id }) => id !== messageId),
  }));
}

export function receiveMessage(message: ChatMessage): void {
  useChatStore.setState(({ liveMessages }) => ({
    liveMessages: [
      ...liveMessages.filter(({ id }) => id !== message.id),
      message,
    ],
  }));
  discardMessage(message.id);
}

async function sendPendingMessages(): Promise<void> {
  const message = useChatStore
    .getState()
    .outbox.find(({ errorCode }) => errorCode === undefined);
  if (!message) {
    return;
  }
  try {
    receiveMessage(await sendMessage(message));
  } catch (error) {
    setErrorCode(
      error instanceof ApiError ? error.code : 'unknown',
      ({ id }) => id === message.id || isUnreachableError(error),
    );
  }
  await sendPendingMessages();
}

/** Sends the whole outbox, including the messages that failed before. */
export function flushOutbox(): Promise<void> {
  setErrorCode(undefined, () => true);
  lastFlush = lastFlush.then(sendPendingMessages);
  return lastFlush;
}

export function enqueueMessage(threadId: string, text: string): Promise<void> {
  useChatStore.setState(({ outbox }) => ({
    outbox: [...outbox, { id: randomUUID(), threadId, text }],
  }));
  return flushOutbox();
}

registerLocalData({
  load: useChatStore.persist.rehydrate,
  erase: () => useChatStore.setState(EMPTY_STATE),
});
