/** Takes stills from the browser's camera through a canvas. */
import { useEffect, useEffectEvent, useState } from 'react';

import type {
  CameraAdapter,
  StillCameraProps,
} from '@/src/device/camera/types';
import type { LocalMedia } from '@/src/device/webrtc/types';

import { fakeWebrtc } from './webrtc';

/** Playwright reads and changes this as `window.fakeCamera`. */
const state = { isPermissionDenied: false, settingsOpenCount: 0 };
Object.assign(window, { fakeCamera: state });

function captureStill(video: HTMLVideoElement): string {
  const canvas = document.createElement('canvas');
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  canvas.getContext('2d', { willReadFrequently: true })?.drawImage(video, 0, 0);
  return canvas.toDataURL('image/jpeg', 0.6).replace(/^.*,/, '');
}

function StillCamera({ facing, onReady, onError, style }: StillCameraProps) {
  const [media, setMedia] = useState<LocalMedia>();
  const reportReady = useEffectEvent(onReady);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isMounted = true;
    const opening = fakeWebrtc.openLocalMedia({ facing, hasAudio: false });
    opening
      .then(async (openedMedia) => {
        const video = document.createElement('video');
        video.muted = true;
        video.srcObject = openedMedia.stream as MediaStream;
        await video.play();
        if (isMounted) {
          setMedia(openedMedia);
          reportReady(async () => captureStill(video));
        }
      })
      .catch(() => isMounted && reportError());
    return () => {
      isMounted = false;
      opening.then(({ release }) => release()).catch(() => {});
    };
  }, [facing]);

  return (
    media && (
      <fakeWebrtc.VideoView
        stream={media.stream}
        fit="cover"
        isMirrored={facing === 'front'}
        style={style}
      />
    )
  );
}

// The browser shows its own prompt when the camera opens.
export const fakeCamera: CameraAdapter = {
  StillCamera,
  hasPermission: async () => !state.isPermissionDenied,
  requestPermission: async () => !state.isPermissionDenied,
  async openSettings() {
    state.settingsOpenCount += 1;
  },
};
