import { useEffect, useState } from 'react';

import { getDeviceAdapters } from '@/src/device/adapters';
import {
  type CameraFacing,
  type LocalMedia,
  MediaAccessError,
} from '@/src/device/webrtc/types';

import { useIsAppInForeground } from './useIsScreenActive';

interface MediaState {
  localMedia?: LocalMedia;
  failure?: MediaAccessError['reason'];
  isMicrophoneDenied?: boolean;
  isMuted: boolean;
  facing: CameraFacing;
}

export interface CallMedia extends MediaState {
  toggleMute: () => void;
  flipCamera: () => void;
  retry: () => void;
}

const INITIAL_STATE: MediaState = { isMuted: false, facing: 'front' };

async function openMedia(): Promise<Partial<MediaState>> {
  const { media, webrtc } = getDeviceAdapters();
  try {
    const hasAudio = await media.requestMicrophonePermission();
    return {
      localMedia: await webrtc.openLocalMedia({ facing: 'front', hasAudio }),
      isMicrophoneDenied: !hasAudio,
    };
  } catch (error) {
    return {
      failure: error instanceof MediaAccessError ? error.reason : 'unavailable',
    };
  }
}

/** Holds the camera and the microphone while `isEnabled`. */
export function useCallMedia(isEnabled: boolean): CallMedia {
  const [state, setState] = useState(INITIAL_STATE);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const { localMedia, isMuted, facing } = state;
  const isAppInForeground = useIsAppInForeground();

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let isCurrent = true;
    const opening = openMedia();
    void opening.then(
      (result) =>
        isCurrent && setState((current) => ({ ...current, ...result })),
    );
    return () => {
      isCurrent = false;
      void opening.then((result) => result.localMedia?.release());
      // The microphone stays muted when the media opens again.
      setState((current) => ({ ...INITIAL_STATE, isMuted: current.isMuted }));
    };
  }, [isEnabled, attemptIndex]);

  useEffect(() => {
    localMedia?.setMicrophoneEnabled(!isMuted);
  }, [localMedia, isMuted]);

  // Android takes the camera from a background app, and react-native-webrtc does not reopen it.
  useEffect(() => {
    localMedia?.setCameraEnabled(isAppInForeground);
  }, [localMedia, isAppInForeground]);

  return {
    ...state,
    // Hidden one render early, so that its users close before it is released.
    localMedia: isEnabled ? localMedia : undefined,
    toggleMute: () => setState({ ...state, isMuted: !isMuted }),
    flipCamera: () => {
      const newFacing = facing === 'front' ? 'back' : 'front';
      localMedia?.setFacing(newFacing).then(
        () => setState((current) => ({ ...current, facing: newFacing })),
        // A phone with one camera keeps it.
        () => {},
      );
    },
    retry: () => setAttemptIndex(attemptIndex + 1),
  };
}
