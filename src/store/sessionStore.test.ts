import { setUpApp } from '@/dev/testing/renderApp';

import { readCachedQuery, writeCachedQuery } from './queryCacheStore';
import {
  expireSession,
  signOut,
  startSession,
  useSessionStore,
} from './sessionStore';

let api;

beforeEach(async () => {
  ({ api } = await setUpApp());
  writeCachedQuery('items', ['private']);
});

test('signing out erases the cache', async () => {
  await signOut();

  expect(readCachedQuery('items')).toBeUndefined();
});

test('signing out revokes the token that was in use', async () => {
  const setHeader = jest.spyOn(Headers.prototype, 'set');

  await signOut();

  expect(api.findRequests('post', '/auth/sign-out')).toHaveLength(1);
  expect(setHeader).toHaveBeenCalledWith('Authorization', 'Bearer token');
});

test('the same user keeps the cache across an expired session', async () => {
  expireSession('token');

  await startSession({ token: 'new-token', user: api.user });

  expect(readCachedQuery('items')).toEqual(['private']);
});

test("another user does not see the previous user's cache", async () => {
  expireSession('token');

  await startSession({
    token: 'new-token',
    user: { ...api.user, id: 'other' },
  });

  expect(readCachedQuery('items')).toBeUndefined();
});

test('a 401 for an earlier token keeps the session', () => {
  expireSession('earlier-token');

  expect(useSessionStore.getState().token).toBe('token');
});
