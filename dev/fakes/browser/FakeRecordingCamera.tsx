import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { RecordingCameraProps } from '@/src/device/media/types';

export function FakeRecordingCamera({
  ref,
  facing,
  hasAudio,
  onReady,
  onError,
}: RecordingCameraProps) {
  const video = useRef<HTMLVideoElement>(null);
  const recorder = useRef<MediaRecorder>(null);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    const streamPromise = navigator.mediaDevices.getUserMedia({
      video: true,
      audio: hasAudio,
    });
    streamPromise.then(
      (stream) => video.current && (video.current.srcObject = stream),
      () => handleError(),
    );
    return () =>
      void streamPromise.then(
        (stream) => stream.getTracks().forEach((track) => track.stop()),
        () => undefined,
      );
  }, [hasAudio]);

  useImperativeHandle(ref, () => ({
    startRecording: (maxSeconds) =>
      new Promise((resolve) => {
        const stream = video.current?.srcObject as MediaStream;
        // A phone records in portrait, but a webcam may not.
        const { width, height } =
          stream.getVideoTracks()[0]?.getSettings() ?? {};
        const mediaRecorder = new MediaRecorder(stream);
        const timer = setTimeout(() => mediaRecorder.stop(), maxSeconds * 1000);
        mediaRecorder.ondataavailable = ({ data }) => {
          clearTimeout(timer);
          resolve({ uri: URL.createObjectURL(data), width, height });
        };
        mediaRecorder.start();
        recorder.current = mediaRecorder;
      }),
    stopRecording: () => recorder.current?.stop(),
  }));

  return (
    <video
      ref={video}
      autoPlay
      muted
      onPlaying={onReady}
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        transform: facing === 'front' ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
