/** The two ways to send the camera. Each returns the function that stops it. */
import type { Socket } from 'socket.io-client';

import { emitEvent } from '@/src/api/socket';
import type { CaptureStill } from '@/src/device/camera/types';
import { startStreamUpload } from '@/src/device/webrtc/streamUpload';
import type { IceServer, LocalMedia } from '@/src/device/webrtc/types';

export const TRACK_TIMEOUT_MS = 3000;
// The recognizer uses ten frames a second.
export const STILL_INTERVAL_MS = 100;
const MAX_CONSECUTIVE_FAILURES = 10;
const MAX_VIDEO_BITRATE = 1_000_000;

/** Calls `onFailed` when the track does not connect in time, carries no frames, or breaks. */
export function startTrackSender(
  socket: Socket,
  iceServers: IceServer[],
  localMedia: LocalMedia,
  onFailed: () => void,
): () => void {
  let timer = setTimeout(onFailed, TRACK_TIMEOUT_MS);
  let hasDeliveredFrame = false;

  function confirmDelivery(): void {
    hasDeliveredFrame = true;
    clearTimeout(timer);
  }

  socket.once('translate:framing', confirmDelivery);
  const stopUpload = startStreamUpload(socket, {
    iceServers,
    localMedia,
    maxVideoBitrate: MAX_VIDEO_BITRATE,
    onStateChange(state) {
      if (state === 'failed') {
        onFailed();
      } else if (state === 'connected' || state === 'disconnected') {
        clearTimeout(timer);
        // Some networks let the handshake through and then block the media.
        if (state === 'disconnected' || !hasDeliveredFrame) {
          timer = setTimeout(onFailed, TRACK_TIMEOUT_MS);
        }
      }
    },
  });

  return () => {
    clearTimeout(timer);
    socket.off('translate:framing', confirmDelivery);
    stopUpload();
  };
}

/** Keeps one still in flight while it captures the next, so a slow link lowers the rate and queues nothing. */
export function startStillSender(
  socket: Socket,
  captureStill: CaptureStill,
  onFailed: (error: unknown) => void,
): () => void {
  let isStopped = false;
  let failureCount = 0;

  function countFailure(error: unknown): void {
    failureCount += 1;
    if (failureCount === MAX_CONSECUTIVE_FAILURES && !isStopped) {
      onFailed(error);
    }
  }

  async function sendStills(): Promise<void> {
    let acknowledgement: Promise<unknown> | undefined;
    while (!isStopped) {
      const tMs = Math.round(performance.now());
      const interval = new Promise((resolve) =>
        setTimeout(resolve, STILL_INTERVAL_MS),
      );
      const image = await captureStill().catch(countFailure);
      await acknowledgement;
      if (image && !isStopped) {
        acknowledgement = emitEvent(
          'translate:frame',
          { image, tMs },
          socket,
        ).then(() => (failureCount = 0), countFailure);
      }
      await interval;
    }
  }

  void sendStills();
  return () => {
    isStopped = true;
  };
}
