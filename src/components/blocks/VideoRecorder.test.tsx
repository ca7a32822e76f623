import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FAKE_MEDIA } from '@/dev/fakes/jest/media';
import { pressControl } from '@/dev/testing/interactions';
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
      hasAudio
      submitLabel="Send"
      onUploaded={onUploaded}
    />
  );
}

async function pickClip() {
  await renderScreens({ Recorder });
  await pressControl('Pick a clip');
}

async function recordClip() {
  await renderScreens({ Recorder });
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  fireEvent.press(screen.getByRole('button', { name: 'Record' }));
  await act(() => jest.advanceTimersByTimeAsync(3000));
}

beforeEach(async () => {
  ({ media } = (await setUpApp()).adapters);
});

afterEach(() => jest.useRealTimers());

test('recording starts after the countdown and ends in review', async () => {
  await recordClip();

  expect(screen.getByRole('button', { name: 'Send' })).toBeOnTheScreen();
});

test('a failed upload keeps the clip for a retry', async () => {
  media.uploadFile.mockRejectedValueOnce(new Error('offline'));
  await pickClip();
  await pressControl('Send');
  await screen.findByText(/No connection/);

  await pressControl('Send');

  expect(onUploaded).toHaveBeenCalledWith(FAKE_MEDIA);
});

test('a retry after a refused submission does not upload again', async () => {
  onUploaded.mockRejectedValueOnce(new Error('refused'));
  await pickClip();
  await pressControl('Send');

  await pressControl('Send');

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

test('a camera allowed in the settings also asks for the microphone', async () => {
  media.requestCameraPermission.mockResolvedValueOnce(false);
  await renderScreens({ Recorder, Other: () => null });
  await act(async () => navigationRef.navigate('Other'));
  media.hasCameraPermission.mockResolvedValue(true);

  await act(async () => navigationRef.goBack());

  expect(media.requestMicrophonePermission).toHaveBeenCalledTimes(1);
});

test('a camera that failed to open can be retried', async () => {
  media.camera.isAvailable = false;
  await renderScreens({ Recorder });
  await screen.findByText(/Couldn't open the camera/);
  media.camera.isAvailable = true;

  await pressControl('Try again');

  expect(screen.getByRole('button', { name: 'Record' })).toBeEnabled();
});

test('a recording that ends after the user has left is deleted', async () => {
  const file = { uri: 'file:///cache/interrupted' };
  let finishRecording;
  media.camera.startRecording.mockReturnValue(
    new Promise((resolve) => (finishRecording = resolve)),
  );
  await recordClip();
  screen.unmount();

  await act(async () => finishRecording(file));

  expect(media.deleteFile).toHaveBeenCalledWith(file);
});

test('the camera is released on leaving the screen', async () => {
  await renderScreens({ Recorder, Other: () => null });
  await waitFor(() => expect(media.camera.openCount).toBe(1));

  act(() => navigationRef.navigate('Other'));

  expect(media.camera.openCount).toBe(0);
});
