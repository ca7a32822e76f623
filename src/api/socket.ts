import type { Socket } from 'socket.io-client';

import { REQUEST_TIMEOUT_MS, type Schemas } from './client';
import { getConnection } from './connection';
import { ApiError, type ErrorBody } from './errors';

export type ClientEvents = Schemas['ClientEvents'];
/** `connect` also fires after each reconnection: delivery is at most once, so refetch then. */
export type ServerEvents = Schemas['ServerEvents'] & {
  connect: undefined;
  disconnect: string;
};

type Listener = (payload: never) => void;

const REFUSED_CONNECTION_RETRY_MS = 3000;

const listeners = new Map<string, Set<Listener>>();
let socket: Socket | undefined;

function dispatchEvent(name: string, payload?: unknown): void {
  listeners.get(name)?.forEach((listener) => listener(payload as never));
}

/** Opens the API socket for `token`. Returns the function that closes it. */
export function openSocket(token: string): () => void {
  const { baseUrl, createSocket, onUnauthorized } = getConnection();
  const openedSocket = createSocket(baseUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  openedSocket.onAny(dispatchEvent);
  openedSocket.on('connect', () => dispatchEvent('connect'));
  openedSocket.on('disconnect', (reason) => {
    dispatchEvent('disconnect', reason);
    // Socket.IO does not reconnect after the server's own disconnect or refusal.
    if (reason === 'io server disconnect') {
      openedSocket.connect();
    }
  });
  openedSocket.on('connect_error', (error: Error & { data?: ErrorBody }) => {
    if (error.data?.code === 'unauthorized') {
      onUnauthorized(token, new ApiError(error.data));
    } else if (!openedSocket.active) {
      retryTimer = setTimeout(
        () => openedSocket.connect(),
        REFUSED_CONNECTION_RETRY_MS,
      );
    }
  });

  socket = openedSocket;
  return () => {
    clearTimeout(retryTimer);
    openedSocket.disconnect();
  };
}

/** Returns the function that unsubscribes. A subscription outlives reconnections. */
export function subscribeToEvent<Name extends keyof ServerEvents & string>(
  name: Name,
  listener: (payload: ServerEvents[Name]) => void,
): () => void {
  const eventListeners = listeners.get(name) ?? new Set();
  listeners.set(name, eventListeners.add(listener));
  return () => eventListeners.delete(listener);
}

/** Sends an event and returns the data of its acknowledgement. Every failure is an ApiError. */
export async function emitEvent<Name extends keyof ClientEvents & string>(
  name: Name,
  payload: ClientEvents[Name]['payload'],
  target: Socket | undefined = socket,
): Promise<ClientEvents[Name]['result']> {
  if (!target?.connected) {
    throw new ApiError({
      code: 'network_error',
      message: `The socket is disconnected; ${name} was not sent`,
    });
  }
  const acknowledgement: {
    data: ClientEvents[Name]['result'];
    error?: ErrorBody;
  } = await target
    .timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck(name, payload)
    .catch(() => {
      throw new ApiError({
        code: 'timeout',
        message: `${name} was not acknowledged`,
      });
    });
  if (acknowledgement.error) {
    throw new ApiError(acknowledgement.error);
  }
  return acknowledgement.data;
}
