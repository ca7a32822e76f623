import { randomUUID } from 'expo-crypto';

import type { Schemas } from '@/src/api/client';

import { getDeviceAdapters } from './adapters';
import type {
  MediaStreamHandle,
  PeerConnection,
  PeerConnectionOptions,
  PeerConnectionState,
} from './webrtc/types';

export type PeerSignal = Schemas['PeerSignal'];

/** `waiting` means that the other side has not been heard from. */
export type PeerStatus =
  'waiting' | 'connecting' | 'connected' | 'reconnecting';

export const ANNOUNCEMENT_INTERVAL_MS = 2000;
export const DISCONNECTION_RESTART_DELAY_MS = 2000;
export const NEGOTIATION_TIMEOUT_MS = 6000;

export interface PeerSessionOptions extends Pick<
  PeerConnectionOptions,
  'iceServers' | 'localMedia' | 'maxVideoBitrate'
> {
  /** True on exactly one side, which makes every offer, so that offers never collide. */
  isOfferer: boolean;
  /** A lost signal or a rejection is recovered by a later announcement or ICE restart. */
  sendSignal: (signal: PeerSignal) => Promise<unknown>;
  onStatusChange: (status: PeerStatus) => void;
  onRemoteStream: (stream: MediaStreamHandle | undefined) => void;
}

/**
 * Keeps one WebRTC connection to another PeerSession over a lossy signalling channel.
 *
 * Either side may start first. A network change is repaired by an ICE restart, and a side that
 * comes back as a new session, after an app restart for example, gets a new connection.
 */
export class PeerSession {
  private sessionId = randomUUID();
  private remoteSessionId: string | undefined;
  private readonly replacedSessionIds = new Set<string>();
  private connection: PeerConnection | undefined;
  /** The newest offer that was sent or accepted. */
  private offerIndex = 0;
  private negotiation: Promise<void> = Promise.resolve();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private hasConnected = false;
  private isConnected = false;
  private isClosed = false;

  constructor(private readonly options: PeerSessionOptions) {}

  start(): void {
    this.announceSession();
  }

  receiveSignal(signal: PeerSignal): void {
    if (
      this.isClosed ||
      this.replacedSessionIds.has(signal.sessionId) ||
      (signal.targetSessionId ?? this.sessionId) !== this.sessionId
    ) {
      return;
    }
    if (signal.sessionId !== this.remoteSessionId) {
      this.openConnection(signal.sessionId);
    }
    const { type, candidate, sdp = '', offerIndex = 0 } = signal;
    if (type === 'ready' && !this.options.isOfferer) {
      this.sendSignal({ type: 'ready' });
    } else if (type === 'offer') {
      this.acceptOffer(sdp, offerIndex);
    } else if (type === 'answer') {
      this.acceptAnswer(sdp, offerIndex);
    } else if (candidate) {
      this.connection?.addIceCandidate(candidate);
    }
  }

  /** Closes the connection. The local media stays open. */
  close(): void {
    this.isClosed = true;
    this.closeConnection();
  }

  private sendSignal(content: Omit<PeerSignal, 'sessionId'>): void {
    this.options
      .sendSignal({
        ...content,
        sessionId: this.sessionId,
        targetSessionId: this.remoteSessionId,
      })
      .catch(() => {});
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private announceSession(): void {
    this.setTimer(() => this.announceSession(), ANNOUNCEMENT_INTERVAL_MS);
    this.sendSignal({ type: 'ready' });
  }

  private closeConnection(): void {
    clearTimeout(this.timer);
    this.connection?.close();
    this.connection = undefined;
    this.negotiation = Promise.resolve();
    this.offerIndex = 0;
    this.isConnected = false;
  }

  private reportInterruption(): void {
    this.options.onStatusChange(
      this.hasConnected ? 'reconnecting' : 'connecting',
    );
  }

  private openConnection(remoteSessionId: string): void {
    const { iceServers, localMedia, maxVideoBitrate, onRemoteStream } =
      this.options;
    if (this.remoteSessionId) {
      this.replacedSessionIds.add(this.remoteSessionId);
      onRemoteStream(undefined);
    }
    this.closeConnection();
    this.remoteSessionId = remoteSessionId;
    this.connection = getDeviceAdapters().webrtc.createPeerConnection({
      iceServers,
      localMedia,
      maxVideoBitrate,
      onRemoteStream,
      onIceCandidate: (candidate) =>
        this.sendSignal({ type: 'candidate', candidate }),
      onStateChange: (state) => this.handleStateChange(state),
    });
    this.reportInterruption();
    this.renegotiate();
  }

  private handleStateChange(state: PeerConnectionState): void {
    const wasConnected = this.isConnected;
    this.isConnected = state === 'connected';
    if (this.isConnected) {
      this.hasConnected = true;
      clearTimeout(this.timer);
      this.options.onStatusChange('connected');
    } else if (state === 'failed') {
      this.reportInterruption();
      this.setTimer(() => this.renegotiate(), 0);
    } else if (wasConnected) {
      this.reportInterruption();
      // A short loss of packets often recovers without a restart.
      this.setTimer(() => this.renegotiate(), DISCONNECTION_RESTART_DELAY_MS);
    }
  }

  /** Sends an offer, and another with an ICE restart after each timeout until connected. */
  private renegotiate(): void {
    if (!this.options.isOfferer) {
      return;
    }
    this.setTimer(() => this.renegotiate(), NEGOTIATION_TIMEOUT_MS);
    this.enqueueStep(async (connection) => {
      const offerIndex = ++this.offerIndex;
      const sdp = await connection.createOffer({ iceRestart: offerIndex > 1 });
      return { type: 'offer', sdp, offerIndex };
    });
  }

  private acceptOffer(offer: string, offerIndex: number): void {
    this.enqueueStep(async (connection) => {
      if (offerIndex <= this.offerIndex) {
        return undefined;
      }
      this.offerIndex = offerIndex;
      const sdp = await connection.acceptOffer(offer);
      return { type: 'answer', sdp, offerIndex };
    });
  }

  private acceptAnswer(answer: string, offerIndex: number): void {
    this.enqueueStep(async (connection) => {
      if (offerIndex === this.offerIndex) {
        await connection.acceptAnswer(answer);
      }
      return undefined;
    });
  }

  /** Runs the steps of one connection in order, and sends the signal that each returns. */
  private enqueueStep(
    step: (
      connection: PeerConnection,
    ) => Promise<Omit<PeerSignal, 'sessionId'> | undefined>,
  ): void {
    const { connection } = this;
    const isCurrent = () => this.connection === connection;
    this.negotiation = this.negotiation
      .then(() => (connection && isCurrent() ? step(connection) : undefined))
      .then((signal) => {
        if (signal && isCurrent()) {
          this.sendSignal(signal);
        }
      })
      .catch(() => {
        if (isCurrent()) {
          this.replaceSession();
        }
      });
  }

  /** Starts again under a new id, because a failed description leaves the connection unusable. */
  private replaceSession(): void {
    this.closeConnection();
    this.sessionId = randomUUID();
    this.remoteSessionId = undefined;
    this.options.onRemoteStream(undefined);
    this.reportInterruption();
    this.setTimer(() => this.announceSession(), ANNOUNCEMENT_INTERVAL_MS);
  }
}
