import { useEffect } from 'react';

import { type ChatMessage, markThreadRead } from '@/src/api/chat';
import { useIsScreenActive } from '@/src/hooks/useIsScreenActive';
import { useChatStore } from '@/src/store/chatStore';
import { useSessionStore } from '@/src/store/sessionStore';

export interface ChatRow {
  id: string;
  text: string;
  isOwn: boolean;
  /** Undefined until the server has stored the message. */
  sentAt?: string;
  errorCode?: string;
}

/** Merges stored, live and unsent messages, newest first, and marks the visible thread read. */
export function useChatRows(
  threadId: string,
  history: ChatMessage[],
): ChatRow[] {
  const userId = useSessionStore((state) => state.userId);
  const { outbox, liveMessages } = useChatStore();
  const isScreenActive = useIsScreenActive();

  const messagesById = new Map(
    [...history, ...liveMessages]
      .filter((message) => message.threadId === threadId)
      .map((message) => [message.id, message]),
  );
  const storedRows = [...messagesById.values()]
    .sort(
      (first, second) => Date.parse(second.sentAt) - Date.parse(first.sentAt),
    )
    .map((message) => ({ ...message, isOwn: message.senderId === userId }));
  const unsentRows = outbox
    .filter((message) => message.threadId === threadId)
    .filter(({ id }) => !messagesById.has(id))
    .map((message) => ({ ...message, isOwn: true }))
    .reverse();

  const lastReceivedId = storedRows.find(({ isOwn }) => !isOwn)?.id;
  useEffect(() => {
    if (isScreenActive && lastReceivedId) {
      // A failure only leaves the unread count until the next visit.
      markThreadRead(threadId).catch(() => {});
    }
  }, [threadId, isScreenActive, lastReceivedId]);

  return [...unsentRows, ...storedRows];
}
