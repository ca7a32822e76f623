import {
  type MediaStream as NativeMediaStream,
  RTCPeerConnection as NativePeerConnection,
  RTCView,
  mediaDevices,
} from 'react-native-webrtc';

import {
  registerOpenMicrophone,
  routeAudioToLoudspeaker,
} from '../audioSession';
import { createStandardConnection, openStandardMedia } from './standardApi';
import type { MediaStreamHandle, VideoViewProps, WebrtcAdapter } from './types';

function getNativeStream(stream: MediaStreamHandle): NativeMediaStream {
  return stream as NativeMediaStream;
}

function VideoView({
  stream,
  fit,
  isMirrored,
  isOnTop,
  style,
}: VideoViewProps) {
  return (
    <RTCView
      streamURL={getNativeStream(stream).toURL()}
      objectFit={fit}
      mirror={isMirrored}
      zOrder={isOnTop ? 1 : 0}
      style={style}
    />
  );
}

// The library's typings omit the members of the W3C interfaces that it does not implement.
export const webrtcAdapter: WebrtcAdapter = {
  VideoView,

  async openLocalMedia(options) {
    let closeMicrophone: (() => void) | undefined;
    const media = await openStandardMedia(
      mediaDevices as unknown as MediaDevices,
      options,
      (stream) => {
        getNativeStream(stream).release();
        closeMicrophone?.();
      },
    );
    if (options.hasAudio) {
      closeMicrophone = registerOpenMicrophone();
    }
    return media;
  },

  createPeerConnection: (options) =>
    createStandardConnection(
      NativePeerConnection as unknown as typeof RTCPeerConnection,
      {
        ...options,
        onStateChange(state) {
          // WebRTC selects the earpiece when its audio starts, so the route is set afterwards.
          if (state === 'connected' && !options.isSendOnly) {
            routeAudioToLoudspeaker().catch(() => {});
          }
          options.onStateChange(state);
        },
      },
    ),
};
