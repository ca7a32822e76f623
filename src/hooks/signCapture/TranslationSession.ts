import type { Socket } from 'socket.io-client';

import {
  ApiError,
  type ErrorBody,
  hasErrorCode,
  isUnreachableError,
} from '@/src/api/errors';
import { type ServerEvents, emitEvent } from '@/src/api/socket';
import { openStreamSocket } from '@/src/api/streamSocket';
import {
  type Framing,
  type TranslationMode,
  type TranslationSegment,
  requestTranslationAccess,
} from '@/src/api/translation';
import type { IceServer } from '@/src/device/webrtc/types';

import type { CameraSource } from './SignCamera';
import { startStillSender, startTrackSender } from './frameSenders';

export const CONNECTION_LOSS_TIMEOUT_MS = 5000;
export const SILENCE_TIMEOUT_MS = 3000;
const HEARTBEAT_INTERVAL_MS = 1000;
const RECONNECT_DELAY_MS = 500;

export interface SessionListeners {
  onSegment: (segment: TranslationSegment) => void;
  /** The first call after each connection means that frames are being recognised. */
  onFraming: (framing: Framing) => void;
  onReconnecting: () => void;
  onTrackFailed: () => void;
  /** The session has ended by itself. */
  onError: (error: unknown) => void;
}

type Timer = ReturnType<typeof setTimeout>;

/** One run from Start to Stop. It outlives a connection that comes back within five seconds. */
export class TranslationSession {
  private socket?: Socket;
  /** Set once the server has started recognition on `socket`. */
  private iceServers?: IceServer[];
  private source: CameraSource = { kind: 'closed' };
  private stopSender?: () => void;
  private silenceTimer?: Timer;
  private lossTimer?: Timer;
  private retryTimer?: Timer;
  private isEnded = false;

  constructor(
    private mode: TranslationMode,
    private readonly listeners: SessionListeners,
  ) {
    void this.connect();
  }

  setSource(source: CameraSource): void {
    this.source = source;
    this.restartSender();
  }

  setMode(mode: TranslationMode): void {
    const { socket } = this;
    if (mode !== this.mode) {
      this.mode = mode;
      if (socket) {
        emitEvent('translate:start', { mode }, socket).catch((error) =>
          this.handleFailure(socket, error),
        );
      }
    }
  }

  /** Drops the socket and reconnects. `elapsedMs` is how long the connection has been down. */
  handleConnectionLoss(elapsedMs = 0): void {
    if (!this.socket) {
      return;
    }
    this.detachSocket()?.disconnect();
    this.lossTimer = setTimeout(() => {
      const message = `No connection for ${CONNECTION_LOSS_TIMEOUT_MS} ms`;
      this.fail(new ApiError({ code: 'connection_lost', message }));
    }, CONNECTION_LOSS_TIMEOUT_MS - elapsedMs);
    this.listeners.onReconnecting();
    this.scheduleReconnect();
  }

  /** The sign that was still open reaches `onSegment` before this resolves. */
  async stop(): Promise<void> {
    const socket = this.end();
    if (socket) {
      // Without an acknowledgement there is no last sign to wait for.
      await emitEvent('translate:stop', {}, socket).catch(() => {});
      socket.disconnect();
    }
  }

  private async connect(): Promise<void> {
    let socket: Socket | undefined;
    try {
      const access = await requestTranslationAccess();
      if (this.isEnded) {
        return;
      }
      socket = await openStreamSocket(access, '/translate');
      if (this.isEnded) {
        socket.disconnect();
        return;
      }
      this.attachSocket(socket);
      await emitEvent('translate:start', { mode: this.mode }, socket);
      if (socket === this.socket) {
        this.iceServers = access.iceServers;
        this.restartSender();
      }
    } catch (error) {
      const canRetry = isUnreachableError(error) || hasErrorCode(error, 'busy');
      if (!socket && this.lossTimer && canRetry && !this.isEnded) {
        this.scheduleReconnect();
      } else {
        this.handleFailure(socket, error);
      }
    }
  }

  private scheduleReconnect(): void {
    this.retryTimer = setTimeout(() => this.connect(), RECONNECT_DELAY_MS);
  }

  private attachSocket(socket: Socket): void {
    const isCurrent = () => socket === this.socket;
    this.socket = socket;
    clearTimeout(this.lossTimer);
    this.lossTimer = undefined;
    this.restartSilenceTimer();

    socket.onAny(() => isCurrent() && this.restartSilenceTimer());
    socket.on('translate:segment', this.listeners.onSegment);
    socket.on(
      'translate:framing',
      ({ framing }: ServerEvents['translate:framing']) =>
        isCurrent() && this.listeners.onFraming(framing),
    );
    socket.on('stream:end', (reason: ErrorBody) =>
      this.handleFailure(socket, new ApiError(reason)),
    );
    socket.on('disconnect', () => isCurrent() && this.handleConnectionLoss());
  }

  private detachSocket(): Socket | undefined {
    const { socket } = this;
    this.socket = undefined;
    this.iceServers = undefined;
    clearTimeout(this.silenceTimer);
    this.restartSender();
    return socket;
  }

  private restartSilenceTimer(): void {
    clearTimeout(this.silenceTimer);
    this.silenceTimer = setTimeout(
      () =>
        this.handleConnectionLoss(SILENCE_TIMEOUT_MS - HEARTBEAT_INTERVAL_MS),
      SILENCE_TIMEOUT_MS,
    );
  }

  private restartSender(): void {
    const { socket, iceServers, source } = this;
    this.stopSender?.();
    this.stopSender = undefined;
    if (!socket || !iceServers) {
      return;
    }
    if (source.kind === 'track') {
      this.stopSender = startTrackSender(
        socket,
        iceServers,
        source.media,
        () => {
          // The connection closes before its camera is released.
          this.setSource({ kind: 'closed' });
          this.listeners.onTrackFailed();
        },
      );
    } else if (source.kind === 'stills' && source.captureStill) {
      this.stopSender = startStillSender(socket, source.captureStill, (error) =>
        this.fail(error),
      );
    }
  }

  /** Ignores the failure of a socket that has been replaced. */
  private handleFailure(socket: Socket | undefined, error: unknown): void {
    if (socket === this.socket) {
      this.fail(error);
    }
  }

  private fail(error: unknown): void {
    if (!this.isEnded) {
      this.end()?.disconnect();
      this.listeners.onError(error);
    }
  }

  private end(): Socket | undefined {
    this.isEnded = true;
    clearTimeout(this.lossTimer);
    clearTimeout(this.retryTimer);
    return this.detachSocket();
  }
}
