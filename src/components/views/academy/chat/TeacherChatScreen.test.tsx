import { screen } from '@testing-library/react-native';

import { pressControl, typeText } from '@/dev/testing/interactions';
import { renderScreens, setUpApp } from '@/dev/testing/renderApp';

import { TeacherChatScreen } from './TeacherChatScreen';

test.each([
  ['service_unavailable', "It goes out when you're back online."],
  ['peer_blocked', "You can't contact this person."],
])('a message that fails with %s says "%s"', async (code, expected) => {
  const { api } = await setUpApp();
  api.addRoute('get', '/chat-threads/{thread_id}/messages', () => ({
    items: [],
    nextCursor: null,
  }));
  api.addEvent('chat:message', () => ({ error: { code, message: code } }));
  await renderScreens({ Chat: TeacherChatScreen }, { threadId: 'thread' });
  await screen.findByLabelText('Write a message');
  typeText('Write a message', 'Hello');

  await pressControl('Send');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
