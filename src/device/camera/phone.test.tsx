import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { File } from 'expo-file-system';

import { cameraAdapter } from './phone';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-file-system', () => {
  const MockFile = jest.fn();
  MockFile.prototype.delete = jest.fn();
  return { File: MockFile };
});
jest.mock('expo-camera', () => {
  class MockCameraView extends jest.requireActual('react').Component {
    render() {
      return null;
    }
  }
  MockCameraView.prototype.takePictureAsync = jest.fn(async () => ({
    uri: 'file:///still.jpg',
    base64: 'jpeg',
  }));
  return {
    CameraView: MockCameraView,
    Camera: {
      getCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
      requestCameraPermissionsAsync: jest.fn(),
    },
  };
});

function renderCamera() {
  const onReady = jest.fn();
  render(<cameraAdapter.StillCamera facing="front" onReady={onReady} />);
  const { props } = screen.UNSAFE_getByType(CameraView);
  props.onCameraReady();
  return { props, captureStill: onReady.mock.calls[0][0] };
}

test('a still is small and has no shutter', async () => {
  const { props, captureStill } = renderCamera();

  expect(await captureStill()).toBe('jpeg');
  expect(props).toMatchObject({
    pictureSize: '640x480',
    animateShutter: false,
  });
  expect(CameraView.prototype.takePictureAsync).toHaveBeenCalledWith({
    base64: true,
    quality: 0.6,
    shutterSound: false,
  });
});

test("a still's file is deleted", async () => {
  await renderCamera().captureStill();

  expect(File).toHaveBeenCalledWith('file:///still.jpg');
  expect(File.prototype.delete).toHaveBeenCalled();
});

test('overlapping captures take one picture', async () => {
  const { captureStill } = renderCamera();

  await Promise.all([captureStill(), captureStill()]);

  expect(CameraView.prototype.takePictureAsync).toHaveBeenCalledTimes(1);
});

test('reading the permission shows no prompt', async () => {
  expect(await cameraAdapter.hasPermission()).toBe(false);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});
