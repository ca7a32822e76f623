import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FAKE_MEDIA } from '@/dev/fakes/jest/media';
import {
  navigationRef,
  renderScreens,
  setUpApp,
} from '@/dev/testing/renderApp';

import { VideoRecorder } from './VideoRecorder';

const onUploaded = jest.fn();
let media;

function Recorder() {
  return (
    <VideoRecorder
      kind="contribution"
      maxSeconds={10}
      canPick
      submitLabel="Send"
      onUploaded={onUploaded}
    />
  );
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function pickClip() {
  await renderScreens({ Recorder });
  await pressButton('Pick a clip');
}

beforeEach(async () => {
  ({ media } = (await setUpApp()).adapters);
});

afterEach(() => jest.useRealTimers());

test('recording starts after the countdown and ends in review', async () => {
  await renderScreens({ Recorder });
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });

  fireEvent.press(screen.getByRole('button', { name: 'Record' }));
  await act(() => jest.advanceTimersByTimeAsync(3000));

  expect(screen.getByRole('button', { name: 'Send' })).toBeOnTheScreen();
});

test('a failed upload keeps the clip for a retry', async () => {
  media.uploadFile.mockRejectedValueOnce(new Error('offline'));
  await pickClip();
  await pressButton('Send');
  await screen.findByText(/No connection/);

  await pressButton('Send');

  expect(onUploaded).toHaveBeenCalledWith(FAKE_MEDIA);
});

test('a retry after a refused submission does not upload again', async () => {
  onUploaded.mockRejectedValueOnce(new Error('refused'));
  await pickClip();
  await pressButton('Send');

  await pressButton('Send');

  expect(media.uploadFile).toHaveBeenCalledTimes(1);
});

test('a picked clip over the limit is refused before the upload', async () => {
  media.pickVideo.mockResolvedValue({
    uri: 'file:///cache/long',
    durationMs: 11_000,
  });

  await pickClip();

  expect(screen.getByText(/longer than 10 seconds/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a denied camera links to the settings', async () => {
  media.requestCameraPermission.mockResolvedValue(false);

  await renderScreens({ Recorder });

  expect(
    await screen.findByRole('button', { name: 'Open settings' }),
  ).toBeOnTheScreen();
});

test('the camera is released on leaving the screen', async () => {
  await renderScreens({ Recorder, Other: () => null });
  await waitFor(() => expect(media.camera.openCount).toBe(1));

  act(() => navigationRef.navigate('Other'));

  expect(media.camera.openCount).toBe(0);
});
