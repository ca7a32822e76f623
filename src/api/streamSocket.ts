/** A socket to one namespace of a stream server. It never reconnects: a token lasts a minute. */
import type { Socket } from 'socket.io-client';

import type { Schemas } from './client';
import { getConnection } from './connection';
import { ApiError, type ErrorBody, hasErrorCode } from './errors';

export type StreamAccess = Schemas['StreamAccess'];

const CONNECT_TIMEOUT_MS = 5000;

function connectSocket(url: string, token: string): Promise<Socket> {
  const socket = getConnection().createSocket(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    timeout: CONNECT_TIMEOUT_MS,
  });
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', (error: Error & { data?: ErrorBody }) => {
      socket.disconnect();
      reject(
        new ApiError(
          error.data ?? { code: 'network_error', message: error.message },
        ),
      );
    });
  });
}

/** Connects to the first of `access.urls` that is reachable and not busy. Rejects with an ApiError. */
export async function openStreamSocket(
  access: StreamAccess,
  namespace: string,
): Promise<Socket> {
  let failure: unknown;
  for (const url of access.urls) {
    try {
      const origin = url.replace(/\/$/, '');
      return await connectSocket(origin + namespace, access.token);
    } catch (error) {
      if (!hasErrorCode(error, 'busy', 'network_error')) {
        throw error;
      }
      failure = hasErrorCode(failure, 'busy') ? failure : error;
    }
  }
  throw failure;
}
