import { useEffect, useImperativeHandle } from 'react';

import type { Schemas } from '@/src/api/client';
import type {
  LocalFile,
  MediaAdapter,
  RecordingCameraProps,
} from '@/src/device/media/types';

export const FAKE_MEDIA: Schemas['Media'] = {
  id: '00000000-0000-4000-8000-0000000000aa',
  kind: 'submission',
  width: 720,
  height: 1280,
  durationMs: 3000,
  conversionStatus: 'done',
};

/** By default a recording ends at once, and every upload returns FAKE_MEDIA. */
export function createFakeMedia() {
  const file: LocalFile = { uri: 'file:///cache/file', durationMs: 3000 };
  const camera = {
    openCount: 0,
    isAvailable: true,
    startRecording: jest.fn(async () => file),
  };

  function RecordingCamera({
    ref,
    onReady,
    onError,
  }: RecordingCameraProps): null {
    useImperativeHandle(ref, () => ({
      startRecording: camera.startRecording,
      stopRecording: () => undefined,
    }));
    useEffect(
      () => void (camera.isAvailable ? onReady() : onError()),
      [onReady, onError],
    );
    useEffect(trackOpenCamera, []);
    return null;
  }

  function trackOpenCamera(): () => void {
    camera.openCount += 1;
    return () => void (camera.openCount -= 1);
  }

  return {
    camera,
    RecordingCamera,
    hasCameraPermission: jest.fn(async () => false),
    requestCameraPermission: jest.fn(async () => true),
    requestMicrophonePermission: jest.fn(async () => true),
    pickVideo: jest.fn(async () => file),
    pickPhoto: jest.fn(async () => file),
    takePhoto: jest.fn(async () => file),
    uploadFile: jest.fn(async () => ({
      status: 201,
      body: JSON.stringify(FAKE_MEDIA),
    })),
    downloadFile: jest.fn(async () => file),
    deleteFile: jest.fn(),
    shareVideo: jest.fn(async () => undefined),
    saveVideoToLibrary: jest.fn(async () => true),
  } satisfies MediaAdapter & { camera: object };
}
