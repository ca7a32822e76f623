import AsyncStorage from '@react-native-async-storage/async-storage';

import { sendMessage } from '@/src/api/chat';
import { ApiError } from '@/src/api/errors';

import { enqueueMessage, flushOutbox, useChatStore } from './chatStore';
import { eraseLocalData } from './localData';

jest.mock('@/src/api/chat', () => ({ sendMessage: jest.fn() }));

function failSending(code) {
  sendMessage.mockRejectedValue(new ApiError({ code, message: code }));
}

function acceptSending() {
  sendMessage.mockImplementation(async (message) => message);
}

function getTexts(listName) {
  return useChatStore.getState()[listName].map(({ text }) => text);
}

beforeEach(() => eraseLocalData('signedOut'));

test('an acknowledged message leaves the outbox', async () => {
  acceptSending();

  await enqueueMessage('thread', 'a');

  expect([getTexts('outbox'), getTexts('liveMessages')]).toEqual([[], ['a']]);
});

test('a retry sends the same id', async () => {
  failSending('timeout');
  await enqueueMessage('thread', 'a');
  acceptSending();

  await flushOutbox();

  const [[first], [second]] = sendMessage.mock.calls;
  expect(second.id).toBe(first.id);
});

test('messages typed offline are delivered in order', async () => {
  failSending('network_error');
  await enqueueMessage('thread', 'a');
  await enqueueMessage('thread', 'b');
  acceptSending();

  await flushOutbox();

  expect(getTexts('liveMessages')).toEqual(['a', 'b']);
});

test('a refused message does not hold back the next one', async () => {
  sendMessage.mockImplementation(async (message) => {
    if (message.threadId === 'blocked') {
      throw new ApiError({ code: 'peer_blocked', message: 'Blocked' });
    }
    return message;
  });

  await enqueueMessage('blocked', 'a');
  await enqueueMessage('thread', 'b');

  expect(getTexts('liveMessages')).toEqual(['b']);
  expect(useChatStore.getState().outbox).toMatchObject([
    { text: 'a', errorCode: 'peer_blocked' },
  ]);
});

test('an unsent message is stored for the next launch', async () => {
  failSending('network_error');

  await enqueueMessage('thread', 'a');

  const { state } = JSON.parse(await AsyncStorage.getItem('chat-outbox'));
  expect(state.outbox).toMatchObject([{ threadId: 'thread', text: 'a' }]);
});
