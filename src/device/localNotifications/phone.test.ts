import { Platform } from 'react-native';

import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';

import { localNotificationsAdapter as adapter } from './phone';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  default: {
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
    requestPermission: jest.fn(),
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    cancelNotification: jest.fn(),
  },
}));

const native = jest.mocked(notifee);
const [[sendBackgroundEvent]] = native.onBackgroundEvent.mock.calls;
const RING = {
  id: 'ring',
  channel: 'rings',
  channelName: 'Calls',
  title: 'Incoming call',
  body: 'Sara',
  timeoutMs: 45_000,
} as const;
const PRESS = {
  type: EventType.PRESS,
  detail: { notification: { data: { bookingId: '1' } } },
};

test('a ring repeats on a high-importance vibrating channel until its timeout', async () => {
  await adapter.showNotification(RING);

  expect(native.createChannel.mock.calls[0][0]).toMatchObject({
    id: 'rings',
    importance: AndroidImportance.HIGH,
    vibration: true,
  });
  expect(native.displayNotification.mock.calls[0][0].android).toMatchObject({
    channelId: 'rings',
    loopSound: true,
    timeoutAfter: 45_000,
  });
});

test('the status bar icon is the monochrome launcher icon', async () => {
  await adapter.showNotification(RING);

  expect(native.displayNotification.mock.calls[0][0].android.smallIcon).toBe(
    'ic_launcher_monochrome',
  );
});

test('markup in the body is shown as text', async () => {
  await adapter.showNotification({ ...RING, body: '<b>' });

  expect(native.displayNotification.mock.calls[0][0].body).toBe(
    Platform.OS === 'android' ? '&lt;b&gt;' : '<b>',
  );
});

test('nothing is shown without the permission', async () => {
  native.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus.DENIED,
  });

  await adapter.showNotification(RING);

  expect(native.displayNotification).not.toHaveBeenCalled();
});

test('a provisional authorization counts as granted', async () => {
  native.requestPermission.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus.PROVISIONAL,
  });

  expect(await adapter.requestPermission()).toBe('granted');
});

test('a notification is cancelled by its id', async () => {
  await adapter.cancelNotification('ring');

  expect(native.cancelNotification).toHaveBeenCalledWith('ring');
});

test('a press that precedes the first listener is reported to it', async () => {
  await sendBackgroundEvent(PRESS);

  const data = await new Promise((resolve) => {
    const removeListener = adapter.addPressListener((pressData) => {
      resolve(pressData);
      queueMicrotask(() => removeListener());
    });
  });

  expect(data).toEqual({ bookingId: '1' });
});
