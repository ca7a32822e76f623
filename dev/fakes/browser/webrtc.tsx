/** The browser's own WebRTC in place of react-native-webrtc. */
import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import {
  createStandardConnection,
  openStandardMedia,
} from '@/src/device/webrtc/standardApi';
import type { VideoViewProps, WebrtcAdapter } from '@/src/device/webrtc/types';

/** Playwright reads and changes this as `window.fakeWebrtc`. */
const state = {
  /** Simulates a network that blocks WebRTC: signalling works and no candidate is usable. */
  isBlocked: false,
};
Object.assign(window, { fakeWebrtc: state });

class BlockedPeerConnection extends RTCPeerConnection {
  constructor(configuration?: RTCConfiguration) {
    super({ ...configuration, iceServers: [], iceTransportPolicy: 'relay' });
  }
}

/** A phone delivers the sensor's whole picture, where a browser would crop a portrait one. */
function getUserMedia(constraints?: MediaStreamConstraints) {
  const video = { ...(constraints?.video as object), resizeMode: 'none' };
  return navigator.mediaDevices.getUserMedia({
    ...constraints,
    video: video as MediaTrackConstraints,
  });
}

function VideoView({ stream, fit, isMirrored, style }: VideoViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (videoRef.current) {
      videoRef.current.srcObject = stream as MediaStream;
    }
  }, [stream]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        aria-hidden
        autoPlay
        muted
        playsInline
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          objectFit: fit,
          transform: isMirrored ? 'scaleX(-1)' : undefined,
        }}
      />
    </View>
  );
}

export const fakeWebrtc: WebrtcAdapter = {
  VideoView,
  openLocalMedia: (options) => openStandardMedia({ getUserMedia }, options),
  createPeerConnection: (options) =>
    createStandardConnection(
      state.isBlocked ? BlockedPeerConnection : RTCPeerConnection,
      options,
    ),
};
