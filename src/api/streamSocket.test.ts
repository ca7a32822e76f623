import { FakeSocket } from '@/dev/fakes/jest/FakeSocket';

import { setConnection } from './connection';
import { openStreamSocket } from './streamSocket';

const REFUSALS = {
  'http://busy/translate': { data: { code: 'busy' } },
  'http://down/translate': new Error('websocket error'),
};

function openSocket(...urls) {
  setConnection({
    createSocket(url) {
      const socket = new FakeSocket(url, new Map());
      process.nextTick(() =>
        url in REFUSALS
          ? socket.emit('connect_error', REFUSALS[url])
          : socket.connect(),
      );
      return socket;
    },
  });
  return openStreamSocket({ urls, token: 'token' }, '/translate');
}

test('a busy or unreachable server is skipped', async () => {
  const socket = await openSocket('http://busy', 'http://down', 'http://free/');

  expect(socket.url).toBe('http://free/translate');
});

test('when no server has room, the error is busy', async () => {
  await expect(openSocket('http://busy', 'http://down')).rejects.toMatchObject({
    code: 'busy',
  });
});
