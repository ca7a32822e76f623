import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '@/dev/fakes/jest/FakeApi';
import {
  addFakeStreamServer,
  createSegment,
} from '@/dev/fakes/jest/translation';
import { pressControl } from '@/dev/testing/interactions';
import {
  navigationRef,
  renderScreens,
  setUpApp,
} from '@/dev/testing/renderApp';

import { TranslateScreen } from './TranslateScreen';

const GUESS = createSegment('دواء', {
  confidence: 0.49,
  alternatives: [{ signId: 'ointment', text: 'مرهم', confidence: 0.2 }],
});

let api, adapters, server;

beforeEach(async () => {
  ({ api, adapters } = await setUpApp());
  server = addFakeStreamServer(api);
});

const getButton = (name) => screen.getByRole('button', { name });
const listSpokenTexts = () =>
  adapters.speech.utterances.map(({ text }) => text);

function renderTranslate() {
  return renderScreens({ Translate: TranslateScreen, Other: () => null });
}

async function signSegments(...segments) {
  await renderTranslate();
  await pressControl('Start');
  for (const segment of segments) {
    await server.sendSegment(segment);
  }
}

test('only a segment under 0.5 is marked as uncertain', async () => {
  await signSegments(createSegment('صداع', { confidence: 0.5 }), GUESS);

  expect(getButton('صداع')).toHaveTextContent('صداع');
  expect(getButton('دواء, not sure')).toHaveTextContent('دواء ؟');
});

test('a tapped segment can be deleted', async () => {
  await signSegments(createSegment('صداع'), GUESS);

  await pressControl('دواء, not sure');
  await pressControl('Delete word');
  await pressControl('Speak');

  expect(listSpokenTexts()).toEqual(['صداع']);
});

test('automatic speech skips a guess', async () => {
  await signSegments();
  fireEvent.press(screen.getByRole('switch'));

  await server.sendSegment(GUESS);
  await server.sendSegment(createSegment('صداع'));

  expect(listSpokenTexts()).toEqual(['صداع']);
});

test('automatic speech reads a guess once the user has chosen its word', async () => {
  await signSegments();
  fireEvent.press(screen.getByRole('switch'));
  await server.sendSegment(GUESS);

  await pressControl('مرهم');

  expect(listSpokenTexts()).toEqual(['مرهم']);
});

test('text that follows the deletion of every word is saved as a new item', async () => {
  await signSegments(createSegment('صداع'));
  await pressControl('Save');
  await pressControl('صداع');
  await pressControl('Delete word');
  await server.sendSegment(createSegment('دواء'));

  await pressControl('Save');

  expect(new Set(api.savedItems.map(({ refId }) => refId)).size).toBe(2);
});

test('switching to letters tells the open stream', async () => {
  await signSegments(createSegment('صداع'));

  fireEvent.press(screen.getByRole('radio', { name: 'Letters' }));

  expect(server.getSocket().sentEvents).toContainEqual({
    name: 'translate:start',
    payload: { mode: 'letters' },
  });
});

test('a failed save is shown and keeps the text', async () => {
  api.addRoute('post', '/saved-items', () =>
    createErrorResponse(503, 'service_unavailable'),
  );
  await signSegments(createSegment('صداع'));

  await pressControl('Save');

  expect(await screen.findByText(/service is down/)).toBeVisible();
  expect(getButton('صداع')).toBeVisible();
});

test('a failed track is released before the still camera takes over', async () => {
  await signSegments(createSegment('صداع'));

  act(() => adapters.webrtc.connections[0].options.onStateChange('failed'));

  expect(adapters.webrtc.openedMedia[0].release).toHaveBeenCalled();
  await waitFor(() =>
    expect(server.getSocket().sentEvents.at(-1).name).toBe('translate:frame'),
  );
});

test('leaving stops the stream and releases the camera', async () => {
  await signSegments(createSegment('صداع'));

  await act(async () => navigationRef.navigate('Other'));

  expect(adapters.webrtc.openedMedia[0].release).toHaveBeenCalled();
  expect(server.getSocket().connected).toBe(false);
});

describe('with the permission denied', () => {
  beforeEach(async () => {
    adapters.camera.hasPermission.mockResolvedValue(false);
    adapters.camera.requestPermission.mockResolvedValue(false);
    await renderTranslate();
  });

  test('Start is disabled and the settings are offered', async () => {
    await pressControl('Open settings');

    expect(adapters.camera.openSettings).toHaveBeenCalled();
    expect(getButton('Start')).toBeDisabled();
  });

  test('the transcript points to Boards instead of Start', () => {
    expect(screen.getByText('Use Boards for now')).toBeOnTheScreen();
  });

  test('returning to the screen does not prompt again', async () => {
    await act(async () => navigationRef.navigate('Other'));
    await act(async () => navigationRef.goBack());

    expect(adapters.camera.hasPermission).toHaveBeenCalledTimes(2);
    expect(adapters.camera.requestPermission).toHaveBeenCalledTimes(1);
  });
});
