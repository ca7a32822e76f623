import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import type { StillCameraProps } from '@/src/device/camera/types';

export function createFakeCamera() {
  const captureStill = jest.fn(async () => 'jpeg');

  function StillCamera({ onReady }: StillCameraProps) {
    const reportReady = useEffectEvent(() => onReady(captureStill));
    useEffect(() => reportReady(), []);
    return <View testID="still-camera" />;
  }

  return {
    StillCamera,
    captureStill,
    hasPermission: jest.fn(async () => true),
    requestPermission: jest.fn(async () => true),
    openSettings: jest.fn(async () => {}),
  };
}
