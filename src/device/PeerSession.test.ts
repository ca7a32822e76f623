import { createFakeWebrtc } from '@/dev/fakes/jest/webrtc';

import {
  ANNOUNCEMENT_INTERVAL_MS,
  DISCONNECTION_RESTART_DELAY_MS,
  NEGOTIATION_TIMEOUT_MS,
  PeerSession,
} from './PeerSession';
import { setDeviceAdapters } from './adapters';

let webrtc;
let sides;
let lostSignalTypes;

const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

/** Starts `role`, replacing its previous session. Its signals go to the other role. */
async function startSide(role) {
  const otherRole = role === 'offerer' ? 'answerer' : 'offerer';
  const onStatusChange = jest.fn();
  const session = new PeerSession({
    isOfferer: role === 'offerer',
    iceServers: [],
    localMedia: { role },
    onStatusChange,
    onRemoteStream: () => {},
    sendSignal: async (signal) => {
      await Promise.resolve();
      if (!lostSignalTypes.includes(signal.type)) {
        sides[otherRole]?.session.receiveSignal(signal);
      }
    },
  });
  sides[role]?.session.close();
  sides[role] = { session, onStatusChange };
  session.start();
  await advanceTime();
}

function listConnections(role) {
  return webrtc.connections.filter(
    ({ options }) => options.localMedia.role === role,
  );
}

async function connectSides() {
  await startSide('offerer');
  await startSide('answerer');
  webrtc.connections.forEach(({ options }) =>
    options.onStateChange('connected'),
  );
  return listConnections('offerer')[0];
}

beforeEach(() => {
  jest.useFakeTimers();
  webrtc = createFakeWebrtc();
  setDeviceAdapters({ webrtc });
  sides = {};
  lostSignalTypes = [];
});

afterEach(() => jest.clearAllTimers());

test.each([
  ['offerer', 'answerer'],
  ['answerer', 'offerer'],
])('one negotiation happens when the %s starts first', async (...roles) => {
  for (const role of roles) {
    await startSide(role);
  }

  expect(webrtc.connections).toHaveLength(2);
  expect(listConnections('offerer')[0].acceptAnswer.mock.calls).toEqual([
    ['answer-sdp'],
  ]);
});

test('simultaneous starts make one offer', async () => {
  await Promise.all([startSide('offerer'), startSide('answerer')]);

  expect(listConnections('offerer')[0].createOffer).toHaveBeenCalledTimes(1);
});

test.each(['ready', 'offer', 'answer'])(
  'a lost %s is recovered',
  async (type) => {
    lostSignalTypes = [type];
    await startSide('offerer');
    await startSide('answerer');

    lostSignalTypes = [];
    await advanceTime(NEGOTIATION_TIMEOUT_MS);

    expect(listConnections('offerer')[0].acceptAnswer).toHaveBeenCalled();
  },
);

test('a lasting disconnection restarts ICE on the same connection', async () => {
  const connection = await connectSides();

  connection.options.onStateChange('disconnected');
  await advanceTime(DISCONNECTION_RESTART_DELAY_MS);

  expect(sides.offerer.onStatusChange).toHaveBeenLastCalledWith('reconnecting');
  expect(connection.createOffer).toHaveBeenLastCalledWith({ iceRestart: true });
  expect(connection.acceptAnswer).toHaveBeenCalledTimes(2);
});

test('a disconnection that recovers by itself restarts nothing', async () => {
  const connection = await connectSides();

  connection.options.onStateChange('disconnected');
  connection.options.onStateChange('connected');
  await advanceTime(NEGOTIATION_TIMEOUT_MS);

  expect(connection.createOffer).toHaveBeenCalledTimes(1);
});

test.each(['offerer', 'answerer'])(
  'a restarted %s gets new connections',
  async (role) => {
    const connection = await connectSides();

    await startSide(role);

    expect(connection.close).toHaveBeenCalled();
    expect(listConnections('offerer')[1].acceptAnswer).toHaveBeenCalled();
  },
);

test('a rejected description starts the negotiation again', async () => {
  const connection = await connectSides();
  connection.acceptAnswer.mockRejectedValue(new Error('Invalid SDP'));

  connection.options.onStateChange('failed');
  await advanceTime(ANNOUNCEMENT_INTERVAL_MS + 1);

  expect(listConnections('offerer')[1].acceptAnswer).toHaveBeenCalled();
});

test('a closed session leaves no timer', async () => {
  await startSide('offerer');

  sides.offerer.session.close();

  expect(jest.getTimerCount()).toBe(0);
});
