import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type CameraFacing = 'front' | 'back';

/** A local or remote stream, which only the adapter can open. */
export interface MediaStreamHandle {
  readonly id: string;
}

export interface LocalMediaOptions {
  facing: CameraFacing;
  hasAudio: boolean;
  frameRate?: number;
}

export interface LocalMedia {
  stream: MediaStreamHandle;
  setFacing: (facing: CameraFacing) => Promise<void>;
  setCameraEnabled: (isEnabled: boolean) => void;
  setMicrophoneEnabled: (isEnabled: boolean) => void;
  /** Closes the camera and the microphone. Safe to call twice. */
  release: () => void;
}

export class MediaAccessError extends Error {
  constructor(
    readonly reason: 'denied' | 'unavailable',
    message: string,
  ) {
    super(message);
    this.name = 'MediaAccessError';
  }
}

export interface IceServer {
  urls: string[];
  username?: string | null;
  credential?: string | null;
}

export interface IceCandidate {
  candidate: string;
  sdpMid: string | null;
  sdpMLineIndex: number | null;
}

export type PeerConnectionState =
  'new' | 'connecting' | 'connected' | 'disconnected' | 'failed' | 'closed';

export interface PeerConnectionOptions {
  iceServers: IceServer[];
  /** What this side sends. Closing the connection does not release it. */
  localMedia?: LocalMedia;
  /** Offers no reception, as towards the stream server. */
  isSendOnly?: boolean;
  /** Bits per second. */
  maxVideoBitrate?: number;
  onIceCandidate: (candidate: IceCandidate) => void;
  onStateChange: (state: PeerConnectionState) => void;
  onRemoteStream?: (stream: MediaStreamHandle) => void;
}

/** Descriptions are SDP text. Under congestion, video gives up resolution before frame rate. */
export interface PeerConnection {
  /** Without `localMedia`, the offer asks to receive audio and video. */
  createOffer: (options?: { iceRestart?: boolean }) => Promise<string>;
  /** Returns the answer. */
  acceptOffer: (offer: string) => Promise<string>;
  acceptAnswer: (answer: string) => Promise<void>;
  /** May be called before the remote description arrives. An unusable candidate is ignored. */
  addIceCandidate: (candidate: IceCandidate) => void;
  /** No listener is called afterwards. Safe to call twice. */
  close: () => void;
}

export interface VideoViewProps {
  stream: MediaStreamHandle;
  fit: 'contain' | 'cover';
  isMirrored?: boolean;
  /** Set on a video that is drawn over another one. */
  isOnTop?: boolean;
  style?: StyleProp<ViewStyle>;
}

export interface WebrtcAdapter {
  /**
   * Asks for permission and opens the camera, or rejects with a MediaAccessError.
   * A refused microphone alone is no error: the stream then has no audio.
   */
  openLocalMedia: (options: LocalMediaOptions) => Promise<LocalMedia>;
  /** A connection that carries audio switches to the loudspeaker when it connects. */
  createPeerConnection: (options: PeerConnectionOptions) => PeerConnection;
  VideoView: ComponentType<VideoViewProps>;
}
