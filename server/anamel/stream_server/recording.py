"""The /recording namespace: each side of a call sends a copy of its own camera and microphone."""

import asyncio
import logging
import time
import uuid

from aiortc import MediaStreamTrack
from av import AudioFrame, VideoFrame

from anamel.core.transactions import commit
from anamel.features.calls import recording_lifecycle
from anamel.features.calls.recordings import STREAM_PURPOSE, require_recording_consent
from anamel.features.media.storage import get_media_path
from anamel.features.streaming.tokens import StreamGrant
from anamel.stream_server.context import StreamContext
from anamel.stream_server.namespace import StreamNamespace
from anamel.stream_server.recording_writer import RecordingWriter
from anamel.stream_server.stream import Stream, StreamSocket, read_frames

logger = logging.getLogger(__name__)

CONSENT_CHECK_INTERVAL_SECONDS = 1.0
# About a second of video and audio. An encoder that falls further behind loses frames.
MAX_QUEUED_FRAMES = 80

TimedFrame = tuple[VideoFrame | AudioFrame, float]


def _get_booking_id(grant: StreamGrant) -> uuid.UUID:
    return uuid.UUID(grant.claims["booking_id"])


class RecordingStream(Stream):
    media_kinds = ("audio", "video")

    def __init__(self, context: StreamContext, socket: StreamSocket, grant: StreamGrant) -> None:
        super().__init__(context, socket, grant)
        self._booking_id = _get_booking_id(grant)
        # Set at the first video frame.
        self._media_id: uuid.UUID | None = None
        self._has_audio = False
        # None marks the end.
        self._frames: asyncio.Queue[TimedFrame | None] = asyncio.Queue()
        # Not one of the stream's tasks, because it drains the queue after `close`.
        self._encoding = asyncio.create_task(self._encode_frames())
        self._start_task(self._watch_encoding())
        self._start_task(self._check_consent_periodically())

    async def close(self) -> None:
        await super().close()
        self._frames.put_nowait(None)
        await asyncio.wait([self._encoding])
        try:
            await self._run_in_app(self._finish_recording)
        except Exception:
            logger.exception("Recording %s is left for the worker to finish", self._media_id)

    def _receive_track(self, track: MediaStreamTrack) -> None:
        self._has_audio |= track.kind == "audio"
        self._start_task(self._queue_frames(track))

    async def _queue_frames(self, track: MediaStreamTrack) -> None:
        # Each track has its own clock, which is aligned with the server's at its first frame.
        clock_offset = None
        async for frame in read_frames(track):
            frame_seconds = frame.time or 0
            if clock_offset is None:
                clock_offset = time.monotonic() - frame_seconds
            if self._frames.qsize() < MAX_QUEUED_FRAMES:
                self._frames.put_nowait((frame, frame_seconds + clock_offset))

    async def _encode_frames(self) -> None:
        writer = None
        try:
            while timed_frame := await self._frames.get():
                frame, seconds = timed_frame
                if writer is None and isinstance(frame, VideoFrame):
                    writer = await self._run_in_app(self._start_recording, frame, seconds)
                if writer:
                    await asyncio.to_thread(writer.write_frame, frame, seconds)
        finally:
            if writer:
                await asyncio.to_thread(writer.close)

    async def _watch_encoding(self) -> None:
        await asyncio.shield(self._encoding)

    async def _check_consent_periodically(self) -> None:
        """End the stream when either side stops the recording or the call ends."""
        while True:
            await asyncio.sleep(CONSENT_CHECK_INTERVAL_SECONDS)
            await self._run_in_app(require_recording_consent, self._booking_id)
            await self._run_in_app(self._record_heartbeat)

    def _start_recording(self, first_frame: VideoFrame, seconds: float) -> RecordingWriter:
        size = (first_frame.width, first_frame.height)
        media_id = recording_lifecycle.start_recording(self._booking_id, self.user_id, *size)
        commit()
        self._media_id = media_id
        # Every track is known before the first frame arrives.
        return RecordingWriter(get_media_path(media_id), size, seconds, self._has_audio)

    def _record_heartbeat(self) -> None:
        if self._media_id:
            recording_lifecycle.record_heartbeat(self._media_id)
            commit()

    def _finish_recording(self) -> None:
        if self._media_id:
            recording_lifecycle.finish_recording(self._media_id)
            commit()


class RecordingNamespace(StreamNamespace[RecordingStream]):
    purpose = STREAM_PURPOSE
    stream_class = RecordingStream

    def check_grant(self, grant: StreamGrant) -> None:
        require_recording_consent(_get_booking_id(grant))
