import { View } from 'react-native';

import type {
  LocalMedia,
  LocalMediaOptions,
  PeerConnection,
  PeerConnectionOptions,
  VideoViewProps,
} from '@/src/device/webrtc/types';

function createLocalMedia(id: string, options: LocalMediaOptions) {
  return {
    options,
    stream: { id },
    setFacing: jest.fn(async () => {}),
    setCameraEnabled: jest.fn(),
    setMicrophoneEnabled: jest.fn(),
    release: jest.fn(),
  };
}

/** The test acts as the network, through the listeners in `options`. */
function createConnection(options: PeerConnectionOptions) {
  return {
    options,
    createOffer: jest.fn(async () => 'offer-sdp'),
    acceptOffer: jest.fn(async () => 'answer-sdp'),
    acceptAnswer: jest.fn(async () => {}),
    addIceCandidate: jest.fn(),
    close: jest.fn(),
  };
}

function VideoView({ stream }: VideoViewProps) {
  return <View testID={`video-${stream.id}`} />;
}

export function createFakeWebrtc() {
  const openedMedia: ReturnType<typeof createLocalMedia>[] = [];
  const connections: ReturnType<typeof createConnection>[] = [];
  return {
    openedMedia,
    connections,
    VideoView,
    openLocalMedia: jest.fn(
      async (options: LocalMediaOptions): Promise<LocalMedia> => {
        const media = createLocalMedia(`local-${openedMedia.length}`, options);
        openedMedia.push(media);
        return media;
      },
    ),
    createPeerConnection(options: PeerConnectionOptions): PeerConnection {
      const connection = createConnection(options);
      connections.push(connection);
      return connection;
    },
  };
}
