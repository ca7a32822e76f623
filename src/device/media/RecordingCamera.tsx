import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { CameraView } from 'expo-camera';

import type { RecordingCameraProps } from './types';

export function RecordingCamera({
  ref,
  facing,
  hasAudio,
  onReady,
  onError,
}: RecordingCameraProps) {
  const camera = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    startRecording: async (maxSeconds) => {
      const video = await camera.current?.recordAsync({
        maxDuration: maxSeconds,
      });
      if (!video) {
        throw new Error('The camera returned no recording');
      }
      return { uri: video.uri };
    },
    stopRecording: () => camera.current?.stopRecording(),
  }));

  return (
    <CameraView
      ref={camera}
      mode="video"
      facing={facing}
      mute={!hasAudio}
      videoQuality="720p"
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
