import { useRef } from 'react';

import { Camera, CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { openSettings } from 'expo-linking';

import type { CameraAdapter, CaptureStill, StillCameraProps } from './types';

const PICTURE_SIZE = '640x480';
const JPEG_QUALITY = 0.6;

function createCaptureStill(camera: CameraView): CaptureStill {
  let pendingCapture: Promise<string> | undefined;

  async function takePicture(): Promise<string> {
    // Processing stays on: it makes the picture upright, on iOS through its EXIF orientation.
    const { uri, base64 } = await camera.takePictureAsync({
      base64: true,
      quality: JPEG_QUALITY,
      shutterSound: false,
    });
    new File(uri).delete();
    if (!base64) {
      throw new Error('takePictureAsync returned no base64');
    }
    return base64;
  }

  return () =>
    (pendingCapture ??= takePicture().finally(() => {
      pendingCapture = undefined;
    }));
}

function StillCamera({ facing, onReady, onError, style }: StillCameraProps) {
  const cameraRef = useRef<CameraView>(null);
  return (
    <CameraView
      // A new view reports `onCameraReady` on both platforms; a changed `facing` may not.
      key={facing}
      ref={cameraRef}
      facing={facing}
      pictureSize={PICTURE_SIZE}
      animateShutter={false}
      onCameraReady={() =>
        cameraRef.current && onReady(createCaptureStill(cameraRef.current))
      }
      onMountError={onError}
      style={style}
    />
  );
}

export const cameraAdapter: CameraAdapter = {
  StillCamera,
  openSettings,
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () =>
    (await Camera.requestCameraPermissionsAsync()).granted,
};
