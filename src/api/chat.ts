import { type Schemas, callApi } from './client';
import { emitEvent } from './socket';

export type ChatMessage = Schemas['ChatMessage'];
export type ChatMessageInput = Schemas['ChatMessageInput'];
export type ChatThreadSummary = Schemas['ChatThreadSummary'];

export function fetchTeacherThreads(
  cursor?: string,
): Promise<Schemas['ChatThreadSummaryPage']> {
  return callApi((client) =>
    client.GET('/teacher/chat-threads', { params: { query: { cursor } } }),
  );
}

export function fetchThread(threadId: string): Promise<Schemas['ChatThread']> {
  return callApi((client) =>
    client.GET('/chat-threads/{thread_id}', {
      params: { path: { thread_id: threadId } },
    }),
  );
}

export function fetchMessages(
  threadId: string,
  cursor?: string,
): Promise<Schemas['ChatMessagePage']> {
  return callApi((client) =>
    client.GET('/chat-threads/{thread_id}/messages', {
      params: { path: { thread_id: threadId }, query: { cursor } },
    }),
  );
}

export async function markThreadRead(threadId: string): Promise<void> {
  await callApi((client) =>
    client.POST('/chat-threads/{thread_id}/read', {
      params: { path: { thread_id: threadId } },
    }),
  );
}

/** Sending the same `id` again returns the stored message. */
export function sendMessage({
  id,
  threadId,
  text,
}: ChatMessageInput): Promise<ChatMessage> {
  return emitEvent('chat:message', { id, threadId, text });
}
