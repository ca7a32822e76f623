import { emitEvent } from '@/src/api/socket';
import { openStreamSocket } from '@/src/api/streamSocket';
import { startStreamUpload } from '@/src/device/webrtc/streamUpload';
import type { LocalMedia } from '@/src/device/webrtc/types';

export const RECORDING_RETRY_DELAY_MS = 3000;
// Leaves most of the uplink to the call itself.
const MAX_VIDEO_BITRATE = 400_000;

/** Sends a copy of the local media to the stream server, and retries every failure until it is closed. */
export class RecordingUpload {
  private isClosed = false;
  private closeAttempt: (() => void) | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly bookingId: string,
    private readonly localMedia: LocalMedia,
    private readonly onPauseChange: (isPaused: boolean) => void,
  ) {}

  start(): void {
    this.connect().catch(() => this.scheduleRetry());
  }

  close(): void {
    this.isClosed = true;
    this.endAttempt();
  }

  private async connect(): Promise<void> {
    const access = await emitEvent('call:recording-access', {
      bookingId: this.bookingId,
    });
    const socket = await openStreamSocket(access, '/recording');
    this.closeAttempt = () => socket.disconnect();
    if (this.isClosed) {
      this.endAttempt();
      return;
    }
    const handleFailure = () => this.scheduleRetry();
    const stopUpload = startStreamUpload(socket, {
      iceServers: access.iceServers,
      localMedia: this.localMedia,
      maxVideoBitrate: MAX_VIDEO_BITRATE,
      onStateChange: (state) => {
        if (state === 'failed') {
          handleFailure();
        } else if (state === 'connected' || state === 'disconnected') {
          this.onPauseChange(state === 'disconnected');
        }
      },
    });
    socket.on('disconnect', handleFailure);
    this.closeAttempt = () => {
      socket.off('disconnect', handleFailure);
      stopUpload();
      socket.disconnect();
    };
  }

  private endAttempt(): void {
    clearTimeout(this.retryTimer);
    this.closeAttempt?.();
    this.closeAttempt = undefined;
  }

  private scheduleRetry(): void {
    this.endAttempt();
    if (!this.isClosed) {
      this.onPauseChange(true);
      this.retryTimer = setTimeout(
        () => this.start(),
        RECORDING_RETRY_DELAY_MS,
      );
    }
  }
}
