import { FakeApi } from '@/dev/fakes/jest/FakeApi';
import { addFakeStreamServer } from '@/dev/fakes/jest/translation';
import { createFakeWebrtc } from '@/dev/fakes/jest/webrtc';
import { setConnection } from '@/src/api/connection';
import { setDeviceAdapters } from '@/src/device/adapters';

import {
  CONNECTION_LOSS_TIMEOUT_MS,
  SILENCE_TIMEOUT_MS,
  TranslationSession,
} from './TranslationSession';
import { TRACK_TIMEOUT_MS } from './frameSenders';

const TRACK = { kind: 'track', media: { stream: { id: 'local' } } };
const STILLS = { kind: 'stills', captureStill: async () => 'jpeg' };

let api, server, webrtc, listeners;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });
  api = new FakeApi();
  server = addFakeStreamServer(api);
  webrtc = createFakeWebrtc();
  listeners = {
    onSegment: jest.fn(),
    onFraming: jest.fn(),
    onReconnecting: jest.fn(),
    onTrackFailed: jest.fn(),
    onError: jest.fn(),
  };
  setConnection({ ...api, getToken: () => 'token' });
  setDeviceAdapters({ webrtc });
});

afterEach(() => jest.clearAllTimers());

async function startSession(source) {
  const session = new TranslationSession('words', listeners);
  session.setSource(source);
  await jest.advanceTimersByTimeAsync(0);
  return session;
}

/** Passes time on a healthy socket. */
async function advanceWithHeartbeats(secondCount) {
  for (let index = 0; index < secondCount; index += 1) {
    server.getSocket().receiveEvent('translate:heartbeat', {});
    await jest.advanceTimersByTimeAsync(1000);
  }
}

function listPayloads(eventName) {
  return server
    .getSocket()
    .sentEvents.filter(({ name }) => name === eventName)
    .map(({ payload }) => payload);
}

function expectError(code) {
  expect(listeners.onError.mock.calls).toMatchObject([[{ code }]]);
}

test('a track that does not connect in three seconds fails', async () => {
  await startSession(TRACK);
  await advanceWithHeartbeats(2);
  expect(listeners.onTrackFailed).not.toHaveBeenCalled();

  await advanceWithHeartbeats(1);

  expect(listeners.onTrackFailed).toHaveBeenCalledTimes(1);
  expect(webrtc.connections[0].close).toHaveBeenCalled();
});

test('a track that connects and carries no frame fails', async () => {
  await startSession(TRACK);

  webrtc.connections[0].options.onStateChange('connected');
  await advanceWithHeartbeats(TRACK_TIMEOUT_MS / 1000);

  expect(listeners.onTrackFailed).toHaveBeenCalled();
});

test('a track that delivers frames is kept', async () => {
  await startSession(TRACK);

  webrtc.connections[0].options.onStateChange('connected');
  server.getSocket().receiveEvent('translate:framing', { framing: 'nobody' });
  await advanceWithHeartbeats(10);

  expect(listeners.onTrackFailed).not.toHaveBeenCalled();
});

test('no still is sent while the previous one is unacknowledged', async () => {
  api.addEvent('translate:frame', () => new Promise(() => {}));
  await startSession(STILLS);

  await advanceWithHeartbeats(2);

  expect(listPayloads('translate:frame')).toHaveLength(1);
});

test('stills that keep being refused end the session with the reason', async () => {
  api.addEvent('translate:frame', () => ({ error: { code: 'invalid_frame' } }));
  await startSession(STILLS);

  await advanceWithHeartbeats(2);

  expectError('invalid_frame');
});

test('five seconds without a connection end the session', async () => {
  await startSession(STILLS);
  api.isReachable = false;

  server.getSocket().disconnect('transport close');
  await jest.advanceTimersByTimeAsync(CONNECTION_LOSS_TIMEOUT_MS - 1);
  expect(listeners.onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expectError('connection_lost');
});

test('a connection that returns in time resumes in the same mode', async () => {
  const session = await startSession(STILLS);
  session.setMode('letters');
  api.isReachable = false;
  server.getSocket().disconnect('transport close');
  await jest.advanceTimersByTimeAsync(4000);

  api.isReachable = true;
  await advanceWithHeartbeats(5);

  expect(listeners.onError).not.toHaveBeenCalled();
  expect(listPayloads('translate:start')).toEqual([{ mode: 'letters' }]);
  expect(listPayloads('translate:frame')).not.toHaveLength(0);
});

test('a silent socket counts as a lost connection', async () => {
  await startSession(STILLS);

  await jest.advanceTimersByTimeAsync(SILENCE_TIMEOUT_MS);

  expect(listeners.onReconnecting).toHaveBeenCalled();
});

test('a stream that the server ends is not reopened', async () => {
  await startSession(STILLS);

  server.getSocket().receiveEvent('stream:end', { code: 'stream_idle' });
  await jest.advanceTimersByTimeAsync(CONNECTION_LOSS_TIMEOUT_MS);

  expectError('stream_idle');
  expect(api.sockets).toHaveLength(1);
});

test('stopping delivers the open sign and then disconnects', async () => {
  const session = await startSession(STILLS);
  api.addEvent('translate:stop', () => {
    server.getSocket().receiveEvent('translate:segment', { text: 'شكراً' });
  });

  await session.stop();

  expect(listeners.onSegment).toHaveBeenCalledWith({ text: 'شكراً' });
  expect(server.getSocket().connected).toBe(false);
});
