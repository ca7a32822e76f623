import { Text } from 'react-native';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { accountRoutes } from '@/app/routes/account';
import { createErrorResponse } from '@/dev/fakes/jest/FakeApi';
import { pressControl, typeText } from '@/dev/testing/interactions';
import {
  navigationRef,
  renderScreens,
  setIsOnline,
  setUpApp,
} from '@/dev/testing/renderApp';
import { NotificationDelivery } from '@/src/components/views/notifications/NotificationDelivery';
import { readCachedQuery, writeCachedQuery } from '@/src/store/queryCacheStore';
import { useSessionStore } from '@/src/store/sessionStore';

import { ErasureListener } from './ErasureListener';

const NOTIFICATION = {
  id: 'notification-1',
  type: 'feedback_received',
  title: 'Your teacher sent feedback',
  body: 'From Khalid',
  link: { screen: 'Lesson', params: { lessonId: 'lesson-1' } },
  read: false,
  createdAt: '2027-01-01T08:00:00+00:00',
};
const LESSON_ROUTE = { name: 'Lesson', params: { lessonId: 'lesson-1' } };

let api;
let adapters;

beforeEach(async () => {
  ({ api, adapters } = await setUpApp());
  let notification = NOTIFICATION;
  api.addRoute('get', '/notifications', () => ({
    items: [notification],
    nextCursor: null,
  }));
  api.addRoute('get', '/notifications/unread', () => ({
    unreadCount: notification.read ? 0 : 1,
  }));
  for (const path of [
    '/notifications/read',
    '/notifications/{notification_id}/read',
  ]) {
    api.addRoute('post', path, () => {
      notification = { ...notification, read: true };
    });
  }
});

async function openRoute(name, params = undefined) {
  const screens = Object.entries(accountRoutes.screens).map(
    ([screenName, { component }]) => [screenName, component],
  );
  await renderScreens({
    Start: () => (
      <>
        <NotificationDelivery />
        <ErasureListener />
      </>
    ),
    Lesson: () => <Text>Lesson</Text>,
    ...Object.fromEntries(screens),
  });
  await act(async () => navigationRef.navigate(name, params));
}

function receiveEvent(name, payload) {
  return act(async () => api.sockets.at(-1).receiveEvent(name, payload));
}

function addSavedItem(fields) {
  api.savedItems.push({
    id: 'item-1',
    kind: 'translation',
    refId: null,
    text: 'Thank you',
    createdAt: NOTIFICATION.createdAt,
    ...fields,
  });
}

describe('notifications', () => {
  test('pressing one opens its subject and marks it read', async () => {
    await openRoute('Notifications');

    await pressControl(/Your teacher sent feedback/);

    expect(navigationRef.getCurrentRoute()).toMatchObject(LESSON_ROUTE);
    expect(
      api.findRequests('post', '/notifications/notification-1/read'),
    ).toHaveLength(1);
  });

  test('marking all as read removes the badge', async () => {
    await openRoute('Notifications');
    await screen.findByRole('tab', { name: 'Notifications, 1 unread' });

    await pressControl('Mark all as read');

    expect(
      await screen.findByRole('tab', { name: 'Notifications' }),
    ).toBeVisible();
  });

  test('a live one is shown by the phone, and a press there opens its subject', async () => {
    await openRoute('Saved');

    await receiveEvent('notification:new', NOTIFICATION);
    const [[{ data }]] =
      adapters.localNotifications.showNotification.mock.calls;
    await act(async () => adapters.localNotifications.pressNotification(data));

    expect(navigationRef.getCurrentRoute()).toMatchObject(LESSON_ROUTE);
  });

  test('a live one about the open screen is not shown', async () => {
    await openRoute('Lesson', { lessonId: 'lesson-1' });

    await receiveEvent('notification:new', NOTIFICATION);

    expect(adapters.localNotifications.showNotification).not.toHaveBeenCalled();
  });

  test('a live one is shown in the app when the permission is denied', async () => {
    adapters.localNotifications.getPermission.mockResolvedValue('denied');
    await openRoute('Saved');

    await receiveEvent('notification:new', NOTIFICATION);

    expect(await screen.findByText(/From Khalid/)).toBeVisible();
  });

  test('a refused permission prompt leads to the settings', async () => {
    adapters.localNotifications.getPermission.mockResolvedValue('denied');
    adapters.localNotifications.requestPermission.mockResolvedValue('denied');
    await openRoute('Notifications');

    await pressControl('Turn on');

    expect(await screen.findByText('Open settings')).toBeVisible();
  });
});

describe('saved items', () => {
  test('a translation is spoken', async () => {
    addSavedItem();
    await openRoute('Saved');

    await pressControl('Speak');

    await waitFor(() =>
      expect(adapters.speech.utterances).toMatchObject([{ text: 'Thank you' }]),
    );
  });

  test('a lesson opens', async () => {
    addSavedItem({ kind: 'lesson', refId: 'lesson-1' });
    await openRoute('Saved');

    await pressControl('Open lesson');

    expect(navigationRef.getCurrentRoute()).toMatchObject(LESSON_ROUTE);
  });

  test('a removed item leaves the list', async () => {
    addSavedItem();
    await openRoute('Saved');

    await pressControl('Remove');
    await act(async () => fireEvent.press(screen.getByText('Remove')));

    expect(await screen.findByText('Nothing saved yet')).toBeVisible();
  });

  test('an item cannot be removed offline', async () => {
    addSavedItem();
    setIsOnline(false);

    await openRoute('Saved');

    expect(
      await screen.findByRole('button', { name: 'Remove' }),
    ).toBeDisabled();
  });
});

describe('profile', () => {
  test('a failed save keeps the typed text', async () => {
    api.addRoute('patch', '/me', () =>
      createErrorResponse(503, 'service_unavailable'),
    );
    await openRoute('EditProfile');
    typeText('City', 'Sharjah');

    await pressControl('Save');

    expect(await screen.findByText(/The service is down/)).toBeVisible();
    expect(screen.getByDisplayValue('Sharjah')).toBeVisible();
  });

  test('a blank name is refused', async () => {
    await openRoute('EditProfile');
    typeText('Name', '  ');

    await pressControl('Save');

    expect(await screen.findByText('This field is required')).toBeVisible();
  });
});

describe('deletion', () => {
  test('a provider is warned about the unpaid balance and the courses', async () => {
    api.addRoute('get', '/me/provider', () => ({
      profile: { status: 'suspended', kinds: ['teacher'] },
    }));
    api.addRoute('get', '/me/earnings/summary', () => ({ unpaidAmount: 4800 }));

    await openRoute('Erasure', { scope: 'account' });

    expect(await screen.findByText(/We still owe you.*48\.00/)).toBeVisible();
    expect(screen.getByText(/Your courses close/)).toBeVisible();
  });

  test('a failed request is shown and leaves the user signed in', async () => {
    await openRoute('Erasure', { scope: 'account' });
    api.isReachable = false;

    await pressControl('Delete my account');
    await pressControl('Yes, delete');

    expect(await screen.findByText(/No connection/)).toBeVisible();
    expect(useSessionStore.getState().token).not.toBeNull();
  });

  test('deleting data on another phone erases the copies on this one', async () => {
    await openRoute('Credits');
    writeCachedQuery('saved-items', ['Thank you']);

    await receiveEvent('account:erased', {
      id: 'erasure-1',
      scope: 'data',
      isComplete: true,
      deletedAt: NOTIFICATION.createdAt,
    });

    expect(readCachedQuery('saved-items')).toBeUndefined();
  });

  test('deleting data clears the notification tray', async () => {
    await openRoute('Credits');
    adapters.localNotifications.cancelAllNotifications.mockClear();

    await receiveEvent('account:erased', {
      id: 'erasure-3',
      scope: 'data',
      isComplete: true,
      deletedAt: NOTIFICATION.createdAt,
    });

    expect(
      adapters.localNotifications.cancelAllNotifications,
    ).toHaveBeenCalled();
  });

  test('deleting the account on another phone signs this one out', async () => {
    await openRoute('Credits');

    await receiveEvent('account:erased', {
      id: 'erasure-2',
      scope: 'account',
      isComplete: false,
    });

    expect(useSessionStore.getState()).toEqual({ token: null, userId: null });
  });
});
