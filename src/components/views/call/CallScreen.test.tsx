import { Text, Vibration } from 'react-native';

import { act, screen, waitFor } from '@testing-library/react-native';

import { pressControl, typeText } from '@/dev/testing/interactions';
import {
  navigationRef,
  renderScreens,
  setUpApp,
} from '@/dev/testing/renderApp';
import { MediaAccessError } from '@/src/device/webrtc/types';

import { ActiveCallOverlay } from './ActiveCallOverlay';
import { CallScreen } from './CallScreen';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: () => {} }));
// The real timer sets state on every animation frame.
jest.mock('react-native-countdown-circle-timer', () => ({
  CountdownCircleTimer: () => null,
}));

const BOOKING_ID = 'booking-1';
const OTHER_PARTY = { id: 'other-user', name: 'Noura' };
const REFUSAL = { error: { code: 'service_unavailable', message: 'Down' } };

let api;
let adapters;
let booking;

const getTime = (offsetSeconds = 0) =>
  new Date(Date.now() + offsetSeconds * 1000).toISOString();
const listSentPayloads = (name) =>
  api.sockets[0].sentEvents
    .filter((event) => event.name === name)
    .map(({ payload }) => payload);
const receiveEvent = (name, payload) =>
  act(async () => api.sockets[0].receiveEvent(name, payload));

function changeBooking(changes) {
  booking = { ...booking, ...changes, serverTime: getTime() };
  return booking;
}

function HomeScreen() {
  return (
    <>
      <Text>Home</Text>
      <ActiveCallOverlay />
    </>
  );
}

async function openRoute(name, params = {}) {
  await renderScreens({ Home: HomeScreen, Ring: CallScreen, Call: CallScreen });
  if (name) {
    await act(async () =>
      navigationRef.navigate(name, { bookingId: BOOKING_ID, ...params }),
    );
  }
}

async function connectCall({ hasRecordingConsent = false } = {}) {
  api.addEvent('call:join', ({ consentsToRecording }) => ({
    data: {
      iceServers: [],
      texts: [],
      hasRecordingConsent: hasRecordingConsent && consentsToRecording,
    },
  }));
  await openRoute('Ring');
  await pressControl(/^Allow recording/, 'switch');
  await receiveEvent('booking:update', changeBooking({ status: 'confirmed' }));
  await waitFor(() => expect(listSentPayloads('call:signal')).not.toEqual([]));
  await receiveEvent('call:signal', {
    bookingId: BOOKING_ID,
    signal: { type: 'ready', sessionId: 'remote-session' },
  });
  const [connection] = adapters.webrtc.connections;
  await act(async () => connection.options.onStateChange('connected'));
  await receiveEvent(
    'booking:update',
    changeBooking({
      status: 'in_call',
      connectedAt: getTime(),
      callEndsAt: getTime(900),
      deadlineAt: getTime(900),
    }),
  );
  return connection;
}

beforeEach(async () => {
  ({ api, adapters } = await setUpApp());
  jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  jest.spyOn(Vibration, 'cancel').mockImplementation(() => {});
  booking = {
    id: BOOKING_ID,
    mode: 'instant',
    status: 'paid',
    isEmergency: false,
    user: api.user,
    provider: OTHER_PARTY,
    durationMin: 15,
    paidAmount: 1500,
    refundedAmount: 0,
    price: { emergencyMinutes: 0 },
    rating: null,
    opensAt: getTime(-300),
    deadlineAt: getTime(45),
    connectedAt: null,
    callEndsAt: null,
    serverTime: getTime(),
  };
  api.addRoute('get', '/bookings/{booking_id}', () => booking);
  api.addRoute('get', '/bookings/active', () => ({ booking: null }));
});

describe('for the interpreter', () => {
  beforeEach(async () => {
    changeBooking({ user: OTHER_PARTY, provider: api.user });
    await openRoute();
    await receiveEvent('call:ring', booking);
  });

  test('a ring opens over the current screen and vibrates, with the camera closed', async () => {
    await screen.findByRole('button', { name: 'Answer' });

    expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
    expect(adapters.localNotifications.showNotification).toHaveBeenCalledWith(
      expect.objectContaining({ channel: 'rings', body: 'Noura' }),
    );
    expect(adapters.webrtc.openedMedia).toEqual([]);
  });

  test('an expired ring stops the vibration and the notification', async () => {
    await receiveEvent(
      'booking:update',
      changeBooking({ status: 'refunded', endReason: 'no_answer' }),
    );

    await screen.findByText('Missed call');
    expect(Vibration.cancel).toHaveBeenCalled();
    expect(adapters.localNotifications.cancelNotification).toHaveBeenCalled();
  });

  test('declining returns to the previous screen when the update precedes the acknowledgement', async () => {
    api.addEvent('call:decline', () => {
      changeBooking({ status: 'refunded', endReason: 'declined' });
      api.sockets[0].receiveEvent('booking:update', booking);
      return { data: booking };
    });

    await pressControl('Decline');

    await waitFor(() =>
      expect(navigationRef.getCurrentRoute().name).toBe('Home'),
    );
  });

  test("a new ring replaces a missed call's summary", async () => {
    const nextBooking = { ...booking, id: 'booking-2' };
    await receiveEvent(
      'booking:update',
      changeBooking({ status: 'refunded', endReason: 'no_answer' }),
    );
    await screen.findByText('Missed call');

    await receiveEvent(
      'call:ring',
      changeBooking({ ...nextBooking, endReason: null }),
    );

    await screen.findByRole('button', { name: 'Answer' });
    expect(navigationRef.getRootState().routes).toHaveLength(2);
  });

  test('an answer joins without consent by default', async () => {
    api.addEvent('call:answer', () => ({
      data: changeBooking({ status: 'confirmed' }),
    }));

    await pressControl('Answer');

    await waitFor(() =>
      expect(listSentPayloads('call:join')[0]).toEqual({
        bookingId: BOOKING_ID,
        consentsToRecording: false,
      }),
    );
  });
});

test('an emergency call offers no recording', async () => {
  changeBooking({ isEmergency: true });

  await openRoute('Ring');

  await screen.findByText('Emergency calls are never recorded.');
  expect(screen.queryByRole('switch')).toBeNull();
});

test('a denied camera explains itself and does not join', async () => {
  adapters.webrtc.openLocalMedia.mockRejectedValue(
    new MediaAccessError('denied', 'Denied'),
  );
  changeBooking({ status: 'confirmed' });

  await openRoute('Ring');

  await screen.findByRole('button', { name: 'Open settings' });
  expect(listSentPayloads('call:join')).toEqual([]);
});

test('mute and flip reach the local media', async () => {
  await connectCall();
  const [media] = adapters.webrtc.openedMedia;

  await pressControl('Mute');
  await pressControl('Flip');

  await screen.findByRole('button', { name: 'Unmute' });
  expect(media.setMicrophoneEnabled).toHaveBeenLastCalledWith(false);
  expect(media.setFacing).toHaveBeenCalledWith('back');
});

test('a recording failure leaves the call connected', async () => {
  api.addEvent('call:recording-access', () => REFUSAL);

  const connection = await connectCall({ hasRecordingConsent: true });

  expect(listSentPayloads('call:recording-access')).toHaveLength(1);
  expect(connection.close).not.toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'End' })).toBeOnTheScreen();
});

test('a recording shows as paused from a lost stream server until it resumes', async () => {
  api.addEvent('call:recording-access', () => ({
    data: { urls: ['http://stream.test'], token: 'token', iceServers: [] },
  }));
  api.addEvent('stream:offer', () => ({ data: { sdp: 'answer-sdp' } }));
  const { connections } = adapters.webrtc;
  await connectCall({ hasRecordingConsent: true });

  await act(async () => api.sockets.at(-1).disconnect('transport close'));
  expect(screen.getByText(/^Recording paused/)).toBeOnTheScreen();

  await waitFor(() => expect(connections).toHaveLength(3));
  await act(async () => connections[2].options.onStateChange('connected'));
  expect(screen.getByText(/^Recording, as you/)).toBeOnTheScreen();
});

test('stopping the recording withdraws consent and removes the indicator', async () => {
  await connectCall({ hasRecordingConsent: true });

  await pressControl(/^Recording/);
  await pressControl('Stop recording');

  await waitFor(() => expect(screen.queryByText(/^Recording/)).toBeNull());
  expect(listSentPayloads('call:join').at(-1).consentsToRecording).toBe(false);
});

test('text that was not sent stays in the field', async () => {
  api.addEvent('call:text', () => REFUSAL);
  await connectCall();
  await pressControl('Type');

  typeText('Type a message', 'Insulin');
  await pressControl('Send');

  await screen.findByText(/The service is down/);
  expect(screen.getByDisplayValue('Insulin')).toBeOnTheScreen();
});

test("the other side's end closes the connection and the camera", async () => {
  const connection = await connectCall();

  await receiveEvent(
    'booking:update',
    changeBooking({ status: 'completed', refundedAmount: 1000 }),
  );

  await screen.findByText('We refunded AED 10.00');
  expect(connection.close).toHaveBeenCalled();
  expect(adapters.webrtc.openedMedia[0].release).toHaveBeenCalled();
});

test('hanging up closes the camera even when the server is unreachable', async () => {
  api.addEvent('call:end', () => REFUSAL);
  await connectCall();

  await pressControl('End');
  await pressControl('End the call');

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute().name).toBe('Home'),
  );
  expect(adapters.webrtc.openedMedia[0].release).toHaveBeenCalled();
});

test('going back during a call asks first', async () => {
  const connection = await connectCall();

  await act(async () => navigationRef.goBack());

  await screen.findByText('End the call?');
  expect(connection.close).not.toHaveBeenCalled();
});

test("the order's consent holds when the answer comes before the ring screen", async () => {
  changeBooking({ status: 'confirmed' });

  await openRoute('Ring', { consentsToRecording: true });

  await waitFor(() =>
    expect(listSentPayloads('call:join')[0].consentsToRecording).toBe(true),
  );
});

describe('an interrupted appointment', () => {
  async function interruptCall(providerLostAt) {
    const connection = await connectCall();
    await act(async () => connection.options.onStateChange('disconnected'));
    await receiveEvent(
      'booking:update',
      changeBooking({ mode: 'remote', providerLostAt }),
    );
  }

  test('it says that the session stays open', async () => {
    await interruptCall(null);

    expect(
      screen.getByText(/stays open until its time ends/),
    ).toBeOnTheScreen();
  });

  test("ending it refunds the unused minutes once the interpreter's 30 s are over", async () => {
    await interruptCall(getTime(-60));

    await pressControl('End');

    await screen.findByText("You get back the minutes you didn't use.");
  });
});

test('a bar on any screen leads to an appointment once it opens', async () => {
  await openRoute();
  changeBooking({ mode: 'remote', status: 'confirmed' });
  api.addRoute('get', '/bookings/active', () => ({ booking }));

  await receiveEvent('notification:new', { type: 'booking_reminder' });
  await pressControl('Your session is open. Join');

  expect(navigationRef.getCurrentRoute().name).toBe('Call');
});

test('stars that were selected are sent by Done', async () => {
  api.addRoute('post', '/bookings/{booking_id}/rating', () => booking);
  changeBooking({ status: 'completed' });
  await openRoute('Call');

  await pressControl(/^4/, 'radio');
  await pressControl('Done');

  await waitFor(() =>
    expect(
      api.findRequests('post', `/bookings/${BOOKING_ID}/rating`),
    ).toMatchObject([{ body: { rating: 4 } }]),
  );
});

test('an appointment whose interpreter is absent offers an instant call', async () => {
  changeBooking({
    mode: 'remote',
    status: 'refunded',
    endReason: 'provider_absent',
  });

  await openRoute('Call');

  expect(
    await screen.findByRole('button', { name: 'Call an interpreter now' }),
  ).toBeOnTheScreen();
});
