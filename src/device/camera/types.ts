import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { CameraFacing } from '../webrtc/types';

/** Resolves to a small, unmirrored JPEG in Base64. Calls never overlap, and no file remains. */
export type CaptureStill = () => Promise<string>;

export interface StillCameraProps {
  facing: CameraFacing;
  /** Called again after `facing` changes. */
  onReady: (captureStill: CaptureStill) => void;
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}

export interface CameraAdapter {
  /** Never shows a prompt. */
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  openSettings: () => Promise<void>;
  /** Holds the camera for as long as it is mounted. */
  StillCamera: ComponentType<StillCameraProps>;
}
