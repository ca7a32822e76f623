/** The adapter's logic, written against the W3C interfaces that react-native-webrtc implements. */
import {
  type CameraFacing,
  type IceCandidate,
  type LocalMedia,
  type LocalMediaOptions,
  MediaAccessError,
  type PeerConnection,
  type PeerConnectionOptions,
} from './types';

const DEFAULT_FRAME_RATE = 30;
const PERMISSION_ERROR_NAMES = ['SecurityError', 'NotAllowedError'];

function getVideoConstraints(
  facing: CameraFacing,
  frameRate: number = DEFAULT_FRAME_RATE,
): MediaTrackConstraints {
  // In the sensor's orientation; an upright phone delivers 480 × 640.
  return {
    width: 640,
    height: 480,
    frameRate,
    facingMode: facing === 'front' ? 'user' : 'environment',
  };
}

/** `releaseStream` frees what stopping the tracks does not. */
export async function openStandardMedia(
  devices: Pick<MediaDevices, 'getUserMedia'>,
  { facing, hasAudio, frameRate }: LocalMediaOptions,
  releaseStream?: (stream: MediaStream) => void,
): Promise<LocalMedia> {
  const stream = await devices
    .getUserMedia({
      audio: hasAudio,
      video: getVideoConstraints(facing, frameRate),
    })
    .catch(({ name, message }: Error) => {
      throw new MediaAccessError(
        PERMISSION_ERROR_NAMES.includes(name) ? 'denied' : 'unavailable',
        `getUserMedia failed with ${name}: ${message}`,
      );
    });
  let isReleased = false;

  function release(): void {
    if (!isReleased) {
      isReleased = true;
      stream.getTracks().forEach((track) => track.stop());
      releaseStream?.(stream);
    }
  }

  const [videoTrack] = stream.getVideoTracks();
  // react-native-webrtc resolves without video when only the camera is refused.
  if (!videoTrack) {
    release();
    throw new MediaAccessError('denied', 'The stream has no video track');
  }
  return {
    stream,
    release,
    setFacing: (newFacing) =>
      videoTrack.applyConstraints(getVideoConstraints(newFacing, frameRate)),
    setCameraEnabled(isEnabled) {
      videoTrack.enabled = isEnabled;
    },
    setMicrophoneEnabled(isEnabled) {
      for (const track of stream.getAudioTracks()) {
        track.enabled = isEnabled;
      }
    },
  };
}

async function configureVideoSender(
  connection: RTCPeerConnection,
  maxBitrate: number | undefined,
): Promise<void> {
  const sender = connection
    .getSenders()
    .find(({ track }) => track?.kind === 'video');
  if (!sender) {
    return;
  }
  const parameters = sender.getParameters();
  // Signing is unreadable at a low frame rate, and readable at a low resolution.
  parameters.degradationPreference = 'maintain-framerate';
  for (const encoding of parameters.encodings) {
    encoding.maxBitrate = maxBitrate;
  }
  await sender.setParameters(parameters);
}

export function createStandardConnection(
  Connection: typeof RTCPeerConnection,
  options: PeerConnectionOptions,
): PeerConnection {
  const connection = new Connection({
    bundlePolicy: 'max-bundle',
    iceServers: options.iceServers.map(({ urls, username, credential }) =>
      username && credential ? { urls, username, credential } : { urls },
    ),
  });
  const localStream = options.localMedia?.stream as MediaStream | undefined;
  let pendingCandidates: IceCandidate[] = [];
  let isClosed = false;

  localStream?.getTracks().forEach((track) => {
    if (options.isSendOnly) {
      connection.addTransceiver(track, {
        direction: 'sendonly',
        streams: [localStream],
      });
    } else {
      connection.addTrack(track, localStream);
    }
  });
  connection.onicecandidate = ({ candidate }) => {
    if (candidate?.candidate) {
      options.onIceCandidate({
        candidate: candidate.candidate,
        sdpMid: candidate.sdpMid ?? null,
        sdpMLineIndex: candidate.sdpMLineIndex ?? null,
      });
    }
  };
  connection.onconnectionstatechange = () =>
    options.onStateChange(connection.connectionState);
  connection.ontrack = ({ streams: [stream], track }) => {
    // A phone's video view binds to the stream's video track only when it gets the stream.
    if (stream && track.kind === 'video') {
      options.onRemoteStream?.(stream);
    }
  };

  function addIceCandidate(candidate: IceCandidate): void {
    if (!connection.remoteDescription) {
      pendingCandidates.push(candidate);
    } else if (!isClosed) {
      // The remaining candidates can still connect.
      connection.addIceCandidate(candidate).catch(() => {});
    }
  }

  async function setRemoteDescription(
    description: RTCSessionDescriptionInit,
  ): Promise<void> {
    await connection.setRemoteDescription(description);
    const candidates = pendingCandidates;
    pendingCandidates = [];
    candidates.forEach(addIceCandidate);
  }

  async function setLocalDescription(
    description: RTCSessionDescriptionInit,
  ): Promise<string> {
    await connection.setLocalDescription(description);
    // The video still flows, with the default preference, if the encoder refuses.
    await configureVideoSender(connection, options.maxVideoBitrate).catch(
      () => {},
    );
    return description.sdp ?? '';
  }

  return {
    addIceCandidate,
    async createOffer({ iceRestart = false } = {}) {
      const shouldReceive = !options.isSendOnly;
      return setLocalDescription(
        await connection.createOffer({
          iceRestart,
          offerToReceiveAudio: shouldReceive,
          offerToReceiveVideo: shouldReceive,
        }),
      );
    },
    async acceptOffer(sdp) {
      await setRemoteDescription({ type: 'offer', sdp });
      return setLocalDescription(await connection.createAnswer());
    },
    acceptAnswer: (sdp) => setRemoteDescription({ type: 'answer', sdp }),
    close() {
      if (!isClosed) {
        isClosed = true;
        connection.onicecandidate = null;
        connection.onconnectionstatechange = null;
        connection.ontrack = null;
        connection.close();
      }
    },
  };
}
