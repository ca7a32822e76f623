import { io } from 'socket.io-client';

import type { Transport } from './connection';

export function createNetworkTransport(baseUrl: string): Transport {
  return {
    baseUrl,
    fetch: (request, init) => fetch(request, init),
    createSocket: io,
  };
}
