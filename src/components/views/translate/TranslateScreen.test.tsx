import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '@/dev/fakes/jest/FakeApi';
import {
  addFakeStreamServer,
  createSegment,
} from '@/dev/fakes/jest/translation';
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
const pressButton = (name) => act(async () => fireEvent.press(getButton(name)));
const listSpokenTexts = () =>
  adapters.speech.utterances.map(({ text }) => text);

function renderTranslate() {
  return renderScreens({ Translate: TranslateScreen, Other: () => null });
}

async function signSegments(...segments) {
  await renderTranslate();
  await pressButton('Start');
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

  await pressButton('دواء, not sure');
  await pressButton('Delete word');
  await pressButton('Speak');

  expect(listSpokenTexts()).toEqual(['صداع']);
});

test('automatic speech skips a guess', async () => {
  await signSegments();
  fireEvent.press(screen.getByRole('switch'));

  await server.sendSegment(GUESS);
  await server.sendSegment(createSegment('صداع'));

  expect(listSpokenTexts()).toEqual(['صداع']);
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

  await pressButton('Save');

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
    await pressButton('Open settings');

    expect(adapters.camera.openSettings).toHaveBeenCalled();
    expect(getButton('Start')).toBeDisabled();
  });

  test('returning to the screen does not prompt again', async () => {
    await act(async () => navigationRef.navigate('Other'));
    await act(async () => navigationRef.goBack());

    expect(adapters.camera.hasPermission).toHaveBeenCalledTimes(2);
    expect(adapters.camera.requestPermission).toHaveBeenCalledTimes(1);
  });
});
