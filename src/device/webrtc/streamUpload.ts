/** Sends local media to a stream server, signalling over that server's socket. */
import type { Socket } from 'socket.io-client';

import { emitEvent } from '@/src/api/socket';

import { getDeviceAdapters } from '../adapters';
import type { IceCandidate, PeerConnectionOptions } from './types';

type UploadOptions = Pick<
  PeerConnectionOptions,
  'iceServers' | 'localMedia' | 'maxVideoBitrate' | 'onStateChange'
>;

/** Returns the function that ends the upload. A signalling error is reported as the state `failed`. */
export function startStreamUpload(
  socket: Socket,
  options: UploadOptions,
): () => void {
  // The server takes candidates only after the offer, and gathering starts before it is sent.
  let earlyCandidates: IceCandidate[] | undefined = [];
  let isClosed = false;

  function sendCandidate(candidate: IceCandidate): void {
    if (earlyCandidates) {
      earlyCandidates.push(candidate);
    } else {
      // The connection's state reports whether any candidate worked.
      emitEvent('stream:candidate', candidate, socket).catch(() => {});
    }
  }

  const connection = getDeviceAdapters().webrtc.createPeerConnection({
    ...options,
    isSendOnly: true,
    onIceCandidate: sendCandidate,
  });

  async function negotiate(): Promise<void> {
    const sdp = await connection.createOffer();
    const pendingAnswer = emitEvent('stream:offer', { sdp }, socket);
    const candidates = earlyCandidates ?? [];
    earlyCandidates = undefined;
    candidates.forEach(sendCandidate);
    await connection.acceptAnswer((await pendingAnswer).sdp);
  }

  negotiate().catch(() => isClosed || options.onStateChange('failed'));

  return () => {
    isClosed = true;
    connection.close();
  };
}
