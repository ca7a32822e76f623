import { act, fireEvent, screen, within } from '@testing-library/react-native';

import {
  addFakeStreamServer,
  createSegment,
} from '@/dev/fakes/jest/translation';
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

function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

function getTranscript(side) {
  return within(screen.getByTestId(`transcript-${side}`));
}

async function dictateText(text) {
  await pressButton('Speak');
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
  await pressButton("I've finished");

  await pressButton('Edit');
  fireEvent.changeText(
    screen.getByDisplayValue('Where does it heart'),
    'Where does it hurt?',
  );
  await pressButton('Send');

  expect(
    getTranscript('deaf').getByText('Where does it hurt?'),
  ).toBeOnTheScreen();
});

test('dictation stops while the app speaks, and keeps its text', async () => {
  addTurn({ side: 'deaf', text: 'Hello' });
  await renderConversation();
  await dictateText('Good morning');

  await pressButton('Say again: Hello');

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

  await pressButton('تحدّث');

  expect(adapters.dictation.language).toBe('ar');
});

test('signs are spoken only when sent, with a guess marked', async () => {
  const streamServer = addFakeStreamServer(api);
  await renderConversation();
  await pressButton('Sign');
  await streamServer.sendSegment(createSegment('صداع'));
  await streamServer.sendSegment(createSegment('دواء', { confidence: 0.4 }));
  expect(adapters.speech.utterances).toEqual([]);

  await pressButton('Send');

  expect(adapters.speech.utterances).toMatchObject([{ text: 'صداع دواء؟' }]);
});

test('sending signs releases the camera', async () => {
  const streamServer = addFakeStreamServer(api);
  await renderConversation();
  await pressButton('Sign');
  await streamServer.sendSegment(createSegment('صداع'));

  await pressButton('Send');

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

  await pressButton('Turn the top half upright');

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
