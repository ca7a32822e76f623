import { createStore } from 'zustand';

import type { Schemas } from '@/src/api/client';
import { isUnreachableError } from '@/src/api/errors';
import { emitEvent, subscribeToEvent } from '@/src/api/socket';
import { PeerSession, type PeerStatus } from '@/src/device/PeerSession';
import type {
  IceServer,
  LocalMedia,
  MediaStreamHandle,
} from '@/src/device/webrtc/types';

import { RecordingUpload } from './RecordingUpload';

export type CallText = Schemas['CallText'];

export const REPORT_INTERVAL_MS = 10_000;
const JOIN_RETRY_DELAY_MS = 2000;

export interface CallState {
  status: PeerStatus;
  remoteStream?: MediaStreamHandle;
  hasRecordingConsent: boolean;
  /** This side's upload is down. The other side's may still be running. */
  isRecordingPaused: boolean;
  texts: CallText[];
  /** The server's refusal to let this side join. */
  joinError?: unknown;
}

export interface CallSessionOptions {
  bookingId: string;
  isCaller: boolean;
  localMedia: LocalMedia;
  consentsToRecording: boolean;
}

/** This phone's side of a call: the peer connection, billing reports, typed text and recording. */
export class CallSession {
  readonly store = createStore<CallState>(() => ({
    status: 'waiting',
    hasRecordingConsent: false,
    isRecordingPaused: false,
    texts: [],
  }));
  private consentsToRecording: boolean;
  private peer: PeerSession | undefined;
  private recording: RecordingUpload | undefined;
  private isBillingStarted = false;
  private isOpen = false;
  private joinTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: CallSessionOptions) {
    this.consentsToRecording = options.consentsToRecording;
  }

  /** Returns the function that closes the session. The local media stays open. */
  open(): () => void {
    const isOwn = ({ bookingId }: { bookingId: string }) =>
      bookingId === this.options.bookingId;
    const subscriptions = [
      // Joining again fetches what was sent while the socket was down.
      subscribeToEvent('connect', () => this.join()),
      subscribeToEvent(
        'call:signal',
        (event) => isOwn(event) && this.peer?.receiveSignal(event.signal),
      ),
      subscribeToEvent(
        'call:text',
        (text) => isOwn(text) && this.addTexts([text]),
      ),
      subscribeToEvent(
        'call:recording',
        (event) =>
          isOwn(event) && this.setRecordingConsent(event.hasRecordingConsent),
      ),
    ];
    const reportTimer = setInterval(
      () => this.reportConnection(),
      REPORT_INTERVAL_MS,
    );
    this.isOpen = true;
    void this.join();

    return () => {
      this.isOpen = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      clearInterval(reportTimer);
      clearTimeout(this.joinTimer);
      this.peer?.close();
      this.peer = undefined;
      this.updateRecording();
    };
  }

  /** Sending the same `id` again, after a timeout for example, shows the text once. */
  async sendText(id: string, text: string): Promise<void> {
    const { bookingId } = this.options;
    this.addTexts([await emitEvent('call:text', { bookingId, id, text })]);
  }

  /** Stops this side's upload at once, and the other side's as soon as the server is reached. */
  stopRecording(): void {
    this.consentsToRecording = false;
    this.updateRecording();
    void this.join();
  }

  private async join(): Promise<void> {
    clearTimeout(this.joinTimer);
    try {
      const result = await emitEvent('call:join', {
        bookingId: this.options.bookingId,
        consentsToRecording: this.consentsToRecording,
      });
      if (this.isOpen) {
        this.store.setState({ joinError: undefined });
        this.addTexts(result.texts);
        this.setRecordingConsent(result.hasRecordingConsent);
        this.peer ??= this.startPeer(result.iceServers);
        this.reportConnection();
      }
    } catch (error) {
      if (this.isOpen) {
        this.store.setState({
          joinError: isUnreachableError(error) ? undefined : error,
        });
        clearTimeout(this.joinTimer);
        this.joinTimer = setTimeout(() => this.join(), JOIN_RETRY_DELAY_MS);
      }
    }
  }

  private startPeer(iceServers: IceServer[]): PeerSession {
    const { bookingId, isCaller, localMedia } = this.options;
    const peer = new PeerSession({
      isOfferer: isCaller,
      iceServers,
      localMedia,
      sendSignal: (signal) => emitEvent('call:signal', { bookingId, signal }),
      onRemoteStream: (remoteStream) => this.store.setState({ remoteStream }),
      onStatusChange: (status) => {
        this.store.setState({ status });
        this.reportConnection();
      },
    });
    peer.start();
    return peer;
  }

  private reportConnection(): void {
    const { status } = this.store.getState();
    if (status !== 'connected' && status !== 'reconnecting') {
      return;
    }
    const isConnected = status === 'connected';
    const { bookingId } = this.options;
    emitEvent('call:connection', { bookingId, isConnected }).then(
      () => {
        this.isBillingStarted ||= isConnected;
        this.updateRecording();
      },
      // The next periodic report replaces a lost one.
      () => {},
    );
  }

  private addTexts(newTexts: CallText[]): void {
    this.store.setState(({ texts }) => {
      const knownIds = new Set(texts.map(({ id }) => id));
      const addedTexts = newTexts.filter(({ id }) => !knownIds.has(id));
      return { texts: [...texts, ...addedTexts] };
    });
  }

  private setRecordingConsent(hasRecordingConsent: boolean): void {
    this.store.setState({ hasRecordingConsent });
    this.updateRecording();
  }

  private updateRecording(): void {
    const shouldRecord =
      this.isOpen &&
      this.isBillingStarted &&
      this.consentsToRecording &&
      this.store.getState().hasRecordingConsent;
    if (!shouldRecord) {
      this.recording?.close();
      this.recording = undefined;
    } else if (!this.recording) {
      const { bookingId, localMedia } = this.options;
      this.recording = new RecordingUpload(
        bookingId,
        localMedia,
        (isRecordingPaused) => this.store.setState({ isRecordingPaused }),
      );
      this.recording.start();
    }
  }
}
