import { createRef } from 'react';

import { render } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import * as MediaLibrary from 'expo-media-library';

import { mediaAdapter } from './phone';

const mockFile = { exists: true, upload: jest.fn(), delete: jest.fn() };
const mockCamera = {
  recordAsync: jest.fn(async () => ({ uri: 'file:///cache/clip.mp4' })),
};

jest.mock('expo-camera', () => ({
  CameraView: ({ ref }) => {
    ref.current = mockCamera;
    return null;
  },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => mockFile),
  Paths: { cache: { uri: 'file:///cache/' } },
  UploadType: { MULTIPART: 1 },
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: jest.fn(),
  Asset: { create: jest.fn() },
}));
jest.mock('expo-sharing', () => ({}));

test('a recording stops by itself at its limit', async () => {
  const ref = createRef();
  render(<mediaAdapter.RecordingCamera ref={ref} facing="front" />);

  await ref.current.startRecording(10);

  expect(mockCamera.recordAsync).toHaveBeenCalledWith({ maxDuration: 10 });
});

test('an upload is a multipart POST with the given headers', async () => {
  const headers = { Authorization: 'Bearer token' };

  await mediaAdapter.uploadFile({
    url: 'https://api.test/media',
    headers,
    file: { uri: 'file:///cache/a' },
  });

  expect(mockFile.upload).toHaveBeenCalledWith(
    'https://api.test/media',
    expect.objectContaining({
      httpMethod: 'POST',
      uploadType: 1,
      fieldName: 'file',
      headers,
    }),
  );
});

test('a dismissed picker returns no file', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: true,
    assets: null,
  });

  expect(await mediaAdapter.pickVideo()).toBeUndefined();
});

test('a file outside the cache is never deleted', () => {
  mediaAdapter.deleteFile({ uri: 'file:///photos/original.mov' });

  expect(mockFile.delete).not.toHaveBeenCalled();
});

test('saving asks only for write access', async () => {
  MediaLibrary.requestPermissionsAsync.mockResolvedValue({ granted: true });

  await mediaAdapter.saveVideoToLibrary({ uri: 'file:///cache/a.mp4' });

  expect(MediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(MediaLibrary.Asset.create).toHaveBeenCalledWith('file:///cache/a.mp4');
});
