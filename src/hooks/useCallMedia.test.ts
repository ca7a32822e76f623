import { AppState } from 'react-native';

import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createFakeWebrtc } from '@/dev/fakes/jest/webrtc';
import { setDeviceAdapters } from '@/src/device/adapters';

import { useCallMedia } from './useCallMedia';

function setAppState(state) {
  AppState.currentState = state;
  act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(state),
    ),
  );
}

test('the camera stops in the background and restarts in the foreground', async () => {
  setDeviceAdapters({
    webrtc: createFakeWebrtc(),
    media: { requestMicrophonePermission: async () => true },
  });
  const { result } = renderHook(() => useCallMedia(true));
  await waitFor(() => expect(result.current.localMedia).toBeDefined());

  setAppState('background');
  setAppState('active');

  expect(result.current.localMedia.setCameraEnabled.mock.calls).toEqual([
    [true],
    [false],
    [true],
  ]);
});
