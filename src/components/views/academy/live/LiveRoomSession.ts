import { createStore } from 'zustand';

import { type LiveRoom, recordAttendance } from '@/src/api/liveLessons';
import { emitEvent, subscribeToEvent } from '@/src/api/socket';
import { PeerSession, type PeerStatus } from '@/src/device/PeerSession';
import type { LocalMedia, MediaStreamHandle } from '@/src/device/webrtc/types';

// The teacher's phone sends and receives up to six videos at this rate, in bits per second.
const MAX_VIDEO_BITRATE = 500_000;

type Member = LiveRoom['peers'][number];

export interface LivePeer extends Member {
  status: PeerStatus;
  stream?: MediaStreamHandle;
}

/** One PeerSession for each peer: the teacher has one for each learner, a learner has one. */
export class LiveRoomSession {
  /** The peers by user id. */
  readonly store = createStore<Record<string, LivePeer>>(() => ({}));
  private readonly sessions = new Map<string, PeerSession>();

  constructor(
    private readonly lessonId: string,
    private readonly room: LiveRoom,
  ) {}

  /** Returns the function that leaves the room. */
  open(localMedia: LocalMedia): () => void {
    const subscriptions = [
      subscribeToEvent('live:signal', ({ lessonId, sender, signal }) => {
        if (lessonId === this.lessonId) {
          // A learner who reserved a seat after the teacher joined has no session yet.
          const session =
            this.sessions.get(sender.id) ??
            this.startSession(sender, localMedia);
          session.receiveSignal(signal);
        }
      }),
      subscribeToEvent('live:leave', ({ lessonId, sender }) => {
        if (lessonId === this.lessonId) {
          this.startSession(sender, localMedia);
        }
      }),
    ];
    this.room.peers.forEach((peer) => this.startSession(peer, localMedia));

    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      this.sessions.forEach((session) => session.close());
      this.sessions.clear();
      this.store.setState({}, true);
      // Without this event, the peers notice the closed connection a few seconds later.
      emitEvent('live:leave', { lessonId: this.lessonId }).catch(() => {});
    };
  }

  private startSession(member: Member, localMedia: LocalMedia): PeerSession {
    const { lessonId, room, store } = this;
    let peer: LivePeer = { ...member, status: 'waiting' };
    function updatePeer(changes: Partial<LivePeer>): void {
      peer = { ...peer, ...changes };
      store.setState({ [member.id]: peer });
    }

    const session = new PeerSession({
      isOfferer: room.isTeacher,
      iceServers: room.iceServers,
      localMedia,
      maxVideoBitrate: MAX_VIDEO_BITRATE,
      sendSignal: (signal) =>
        emitEvent('live:signal', { lessonId, recipientId: member.id, signal }),
      onRemoteStream: (stream) => updatePeer({ stream }),
      onStatusChange: (status) => {
        updatePeer({ status });
        if (room.isTeacher && status === 'connected') {
          // After a failure the learner stays unmarked in the teacher's attendance list.
          recordAttendance(lessonId, member.id).catch(() => {});
        }
      },
    });
    this.sessions.get(member.id)?.close();
    this.sessions.set(member.id, session);
    updatePeer({});
    session.start();
    return session;
  }
}
