import type { ManagerOptions, Socket, SocketOptions } from 'socket.io-client';

import type { ApiError } from './errors';

/** How the app reaches its server. An entry point supplies it. */
export interface Transport {
  baseUrl: string;
  fetch: (request: Request, init: { signal: AbortSignal }) => Promise<Response>;
  createSocket: (
    url: string,
    options: Partial<ManagerOptions & SocketOptions>,
  ) => Socket;
}

export interface Connection extends Transport {
  getToken: () => string | null;
  /** Called with the token that the server refused, and the refusal. */
  onUnauthorized: (token: string, error: ApiError) => void;
}

let connection: Connection | undefined;

export function setConnection(value: Connection): void {
  connection = value;
}

export function getConnection(): Connection {
  if (!connection) {
    throw new Error('setConnection must be called before the first request');
  }
  return connection;
}
