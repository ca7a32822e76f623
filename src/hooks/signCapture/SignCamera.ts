import { createStore } from 'zustand';

import { getDeviceAdapters } from '@/src/device/adapters';
import type { CaptureStill } from '@/src/device/camera/types';
import {
  type CameraFacing,
  type LocalMedia,
  MediaAccessError,
} from '@/src/device/webrtc/types';

export type CameraSource =
  | { kind: 'closed' | 'opening' | 'denied' | 'unavailable' }
  | { kind: 'track'; media: LocalMedia }
  | { kind: 'stills'; captureStill?: CaptureStill };

export interface SignCameraState {
  source: CameraSource;
  facing: CameraFacing;
}

/** Gives the camera to one library at a time: react-native-webrtc first, expo-camera as the fallback. */
export class SignCamera {
  readonly store = createStore<SignCameraState>(() => ({
    source: { kind: 'closed' },
    facing: 'front',
  }));
  // Android reports the background under a prompt, so asking at each opening would never end.
  private hasRequestedPermission = false;

  open = async (): Promise<void> => {
    const opening: CameraSource = { kind: 'opening' };
    const isCurrent = () => this.store.getState().source === opening;
    this.setSource(opening);
    try {
      await this.requirePermission();
      if (!isCurrent()) {
        return;
      }
      const media = await getDeviceAdapters().webrtc.openLocalMedia({
        facing: this.store.getState().facing,
        hasAudio: false,
      });
      if (isCurrent()) {
        this.setSource({ kind: 'track', media });
      } else {
        media.release();
      }
    } catch (error) {
      if (isCurrent()) {
        const isDenied =
          error instanceof MediaAccessError && error.reason === 'denied';
        this.setSource({ kind: isDenied ? 'denied' : 'unavailable' });
      }
    }
  };

  close = (): void => this.setSource({ kind: 'closed' });

  markUnavailable = (): void => this.setSource({ kind: 'unavailable' });

  switchToStills = (): void => {
    if (this.store.getState().source.kind === 'track') {
      this.setSource({ kind: 'stills' });
    }
  };

  setCaptureStill = (captureStill: CaptureStill): void => {
    if (this.store.getState().source.kind === 'stills') {
      this.setSource({ kind: 'stills', captureStill });
    }
  };

  flip = (): void => {
    const { source, facing } = this.store.getState();
    const newFacing = facing === 'front' ? 'back' : 'front';
    this.store.setState({ facing: newFacing });
    if (source.kind === 'track') {
      source.media
        .setFacing(newFacing)
        .catch(() => this.store.setState({ facing }));
    } else if (source.kind === 'stills') {
      this.setSource({ kind: 'stills' });
    }
  };

  private async requirePermission(): Promise<void> {
    const { camera } = getDeviceAdapters();
    let isGranted = await camera.hasPermission();
    if (!isGranted && !this.hasRequestedPermission) {
      this.hasRequestedPermission = true;
      isGranted = await camera.requestPermission();
    }
    if (!isGranted) {
      throw new MediaAccessError('denied', 'The camera permission is denied');
    }
  }

  private setSource(source: CameraSource): void {
    const previousSource = this.store.getState().source;
    if (previousSource.kind === 'track') {
      previousSource.media.release();
    }
    this.store.setState({ source });
  }
}
