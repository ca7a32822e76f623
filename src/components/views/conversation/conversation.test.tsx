import { act, fireEvent, screen, within } from '@testing-library/react-native';

import {
  addFakeStreamServer,
  createSegment,
} from '@/dev/fakes/jest/translation';
import { pressControl } from '@/dev/testing/interactions';
import { renderScreens, setIsOnline, setUpApp } from '@/dev/testing/renderApp';
import { useBoardsStore } from '@/src/store/boardsStore';
import { addTurn } from '@/src/store/conversationStore';

import { ConversationScreen } from './ConversationScreen';

let api;
let adapters;

beforeEach(async () => {
  ({ api, adapters } = await setUpApp());
});

function renderConversation() {
  return renderScreens({ Conversation: ConversationScreen });
}

function getTranscript(side) {
  return within(screen.getByTestId(`transcript-${side}`));
}

async function dictateText(text) {
  await pressControl('Speak');
  act(() => adapters.dictation.emitText(text));
}

test('the camera and the microphone are closed on arrival', async () => {
  await renderConversation();

  expect(adapters.dictation.isListening).toBe(false);
  expect(adapters.webrtc.openedMedia).toEqual([]);
});

test('dictation can be edited before it is sent', async () => {
  await renderConversation();
  await dictateText('Where does it heart');
  await pressControl("I've finished");

  await pressControl('Edit');
  fireEvent.changeText(
    screen.getByDisplayValue('Where does it heart'),
    'Where does it hurt?',
  );
  await pressControl('Send');

  expect(
    getTranscript('deaf').getByText('Where does it hurt?'),
  ).toBeOnTheScreen();
});

test('dictation stops while the app speaks, and keeps its text', async () => {
  addTurn({ side: 'deaf', text: 'Hello' });
  await renderConversation();
  await dictateText('Good morning');

  await pressControl('Say again: Hello');

  expect(adapters.dictation.isListening).toBe(false);
  expect(screen.getByText('Good morning')).toBeOnTheScreen();
});

test('failed dictation keeps its text and says why', async () => {
  await renderConversation();
  await dictateText('Good morning');

  act(() => adapters.dictation.endSession('network'));

  expect(screen.getByText('Good morning')).toBeOnTheScreen();
  expect(screen.getByText(/Speech needs the internet/)).toBeOnTheScreen();
});

test('leaving the screen closes the microphone', async () => {
  await renderConversation();
  await dictateText('Good');

  screen.unmount();

  expect(adapters.dictation.isListening).toBe(false);
});

test("dictation uses the other person's language", async () => {
  useBoardsStore.setState({ partnerLanguage: 'ar' });
  await renderConversation();

  await pressControl('تحدّث');

  expect(adapters.dictation.language).toBe('ar');
});

test("each side reads a board's phrase in its own language", async () => {
  useBoardsStore.setState({ partnerLanguage: 'ar' });
  await renderConversation();
  await pressControl('Board');

  await pressControl('Water');

  expect(getTranscript('deaf').getByText('I need water')).toBeOnTheScreen();
  expect(getTranscript('hearing').getByText('أحتاج ماء')).toBeOnTheScreen();
});

test('signs are spoken only when sent, with a guess marked', async () => {
  const streamServer = addFakeStreamServer(api);
  await renderConversation();
  await pressControl('Sign');
  await streamServer.sendSegment(createSegment('صداع'));
  await streamServer.sendSegment(createSegment('دواء', { confidence: 0.4 }));
  expect(adapters.speech.utterances).toEqual([]);

  await pressControl('Send');

  expect(adapters.speech.utterances).toMatchObject([{ text: 'صداع دواء؟' }]);
});

test('sending signs releases the camera', async () => {
  const streamServer = addFakeStreamServer(api);
  await renderConversation();
  await pressControl('Sign');
  await streamServer.sendSegment(createSegment('صداع'));

  await pressControl('Send');

  expect(adapters.webrtc.openedMedia[0].release).toHaveBeenCalled();
});

test('the newest turn is the largest', async () => {
  addTurn({ side: 'hearing', text: 'First' });
  addTurn({ side: 'hearing', text: 'Second' });

  await renderConversation();

  expect(getTranscript('deaf').getByText('First')).toHaveStyle({
    fontSize: 16,
  });
  expect(getTranscript('deaf').getByText('Second')).toHaveStyle({
    fontSize: 30,
  });
});

test('the rotation of the top half can be switched off', async () => {
  const rotation = { transform: [{ rotate: '180deg' }] };
  await renderConversation();
  expect(screen.getByTestId('hearing-half')).toHaveStyle(rotation);

  await pressControl('Turn the top half upright');

  expect(screen.getByTestId('hearing-half')).not.toHaveStyle(rotation);
});

test('offline, only typing and boards are enabled', async () => {
  setIsOnline(false);

  await renderConversation();

  for (const name of ['Sign', 'Speak']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
  for (const name of ['Board', 'Type', 'Keyboard']) {
    expect(screen.getByRole('button', { name })).toBeEnabled();
  }
});
