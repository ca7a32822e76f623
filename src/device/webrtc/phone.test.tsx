import { RTCPeerConnection, mediaDevices } from 'react-native-webrtc';

import { render, screen } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';

import { webrtcAdapter } from './phone';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(async () => {}) }));
jest.mock('react-native-webrtc', () => ({
  RTCView: 'RTCView',
  RTCPeerConnection: jest.fn(),
  mediaDevices: { getUserMedia: jest.fn() },
}));

const CANDIDATE = { candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 };

function mockStream({ hasVideo = true } = {}) {
  const track = { kind: 'video', stop: jest.fn(), applyConstraints: jest.fn() };
  const stream = {
    getTracks: () => [track],
    getVideoTracks: () => (hasVideo ? [track] : []),
    release: jest.fn(),
    toURL: () => 'stream-url',
  };
  mediaDevices.getUserMedia.mockResolvedValue(stream);
  return { stream, track };
}

function openCamera() {
  return webrtcAdapter.openLocalMedia({ facing: 'front', hasAudio: false });
}

function createConnection(options = {}) {
  const sender = {
    track: { kind: 'video' },
    getParameters: () => ({ encodings: [{}] }),
    setParameters: jest.fn(),
  };
  const native = {
    getSenders: () => [sender],
    createOffer: async () => ({ type: 'offer', sdp: 'offer-sdp' }),
    setLocalDescription: jest.fn(),
    setRemoteDescription: async (description) => {
      native.remoteDescription = description;
    },
    addIceCandidate: jest.fn(async () => {}),
  };
  RTCPeerConnection.mockImplementation(() => native);
  const connection = webrtcAdapter.createPeerConnection({
    iceServers: [],
    onIceCandidate: jest.fn(),
    onStateChange: jest.fn(),
    ...options,
  });
  return { connection, native, sender };
}

test('the camera opens with explicit capture constraints', async () => {
  mockStream();

  await openCamera();

  expect(mediaDevices.getUserMedia).toHaveBeenCalledWith({
    audio: false,
    video: { width: 640, height: 480, frameRate: 30, facingMode: 'user' },
  });
});

test('releasing twice stops the track and frees the stream once', async () => {
  const { stream, track } = mockStream();
  const media = await openCamera();

  media.release();
  media.release();

  expect(track.stop).toHaveBeenCalledTimes(1);
  expect(stream.release).toHaveBeenCalledTimes(1);
});

test('switching the camera keeps the capture size', async () => {
  const { track } = mockStream();

  await (await openCamera()).setFacing('back');

  expect(track.applyConstraints).toHaveBeenCalledWith(
    expect.objectContaining({ width: 640, facingMode: 'environment' }),
  );
});

test('a refused permission is reported as denied', async () => {
  mediaDevices.getUserMedia.mockRejectedValue({ name: 'SecurityError' });

  await expect(openCamera()).rejects.toMatchObject({ reason: 'denied' });
});

test('a stream without video is released and reported as denied', async () => {
  const { stream } = mockStream({ hasVideo: false });

  await expect(openCamera()).rejects.toMatchObject({ reason: 'denied' });
  expect(stream.release).toHaveBeenCalled();
});

test('an offer makes the video keep its frame rate', async () => {
  const { connection, sender } = createConnection({ maxVideoBitrate: 500_000 });

  expect(await connection.createOffer()).toBe('offer-sdp');
  expect(sender.setParameters).toHaveBeenCalledWith({
    degradationPreference: 'maintain-framerate',
    encodings: [{ maxBitrate: 500_000 }],
  });
});

test('an early candidate is added after the remote description', async () => {
  const { connection, native } = createConnection();
  connection.addIceCandidate(CANDIDATE);
  expect(native.addIceCandidate).not.toHaveBeenCalled();

  await connection.acceptAnswer('answer-sdp');

  expect(native.addIceCandidate).toHaveBeenCalledWith(CANDIDATE);
});

test('a connected call uses the loudspeaker', () => {
  const { native } = createConnection();

  native.connectionState = 'connected';
  native.onconnectionstatechange();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ shouldRouteThroughEarpiece: false }),
  );
});

test('the view gets the stream, its fit and its mirroring', () => {
  const { VideoView } = webrtcAdapter;

  render(<VideoView stream={mockStream().stream} fit="contain" isMirrored />);

  expect(screen.toJSON().props).toMatchObject({
    streamURL: 'stream-url',
    objectFit: 'contain',
    mirror: true,
  });
});
