"""The /recording namespace: each side of a call sends a copy of its own camera and microphone."""

import asyncio
import logging
import time
import uuid
from collections.abc import Coroutine
from contextlib import suppress
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import cast

from aiortc import MediaStreamTrack
from aiortc.mediastreams import MediaStreamError
from av import AudioFrame, VideoFrame

from anamel.core.clock import get_current_time
from anamel.core.errors import ApiError, ConflictError, convert_exception
from anamel.core.transactions import commit
from anamel.features.calls.recordings import (
    STREAM_PURPOSE,
    require_recording_consent,
    store_recording,
)
from anamel.features.media.storage import create_temporary_directory
from anamel.features.streaming.events import CANDIDATE_EVENT, OFFER_EVENT
from anamel.features.streaming.tokens import StreamGrant
from anamel.stream_server.context import StreamContext
from anamel.stream_server.frames import check_frame_size
from anamel.stream_server.namespace import StreamNamespace
from anamel.stream_server.peer import ReceivingPeer
from anamel.stream_server.recording_writer import RecordingWriter

logger = logging.getLogger(__name__)

CONSENT_CHECK_INTERVAL_SECONDS = 1.0
# About a second of video and audio. An encoder that falls further behind loses frames.
MAX_QUEUED_FRAMES = 80

TimedFrame = tuple[VideoFrame | AudioFrame, float]


class RecordingStream:
    def __init__(
        self,
        namespace: "RecordingNamespace",
        socket_id: str,
        grant: StreamGrant,
        directory: TemporaryDirectory[str],
    ) -> None:
        self.user_id = grant.user_id
        self.peer = ReceivingPeer(namespace.context, self._receive_track, ("audio", "video"))
        self._booking_id = uuid.UUID(grant.claims["booking_id"])
        self._namespace = namespace
        self._socket_id = socket_id
        self._directory = directory
        self._path = Path(directory.name, "recording.mp4")
        self._started_at = get_current_time()
        self._has_audio = False
        # None marks the end.
        self._frames: asyncio.Queue[TimedFrame | None] = asyncio.Queue()
        self._tasks: list[asyncio.Task[None]] = []
        self._start_task(self._check_consent_periodically())
        self._encoding = asyncio.create_task(self._encode_frames())
        self._start_task(self._watch_encoding())

    async def close(self) -> None:
        """Store what was received."""
        for task in self._tasks:
            # A task that ends the stream runs this method itself.
            if task is not asyncio.current_task():
                task.cancel()
        self._frames.put_nowait(None)
        await self.peer.close()
        try:
            if await self._encoding:
                await self._namespace.context.run_in_app(self._store_file)
        except Exception:
            logger.exception("The recording of booking %s was not stored", self._booking_id)
        finally:
            self._directory.cleanup()

    def _store_file(self) -> None:
        store_recording(self._booking_id, self.user_id, self._path, self._started_at)
        commit()

    def _start_task(self, coroutine: Coroutine[None, None, None]) -> None:
        async def end_stream_on_error() -> None:
            try:
                await coroutine
            except Exception as error:
                await self._namespace.end_stream(self._socket_id, convert_exception(error))

        self._tasks.append(asyncio.create_task(end_stream_on_error()))

    async def _check_consent_periodically(self) -> None:
        """End the stream when either side stops the recording or the call ends."""
        while True:
            await asyncio.sleep(CONSENT_CHECK_INTERVAL_SECONDS)
            await self._namespace.context.run_in_app(require_recording_consent, self._booking_id)

    def _receive_track(self, track: MediaStreamTrack) -> None:
        self._has_audio |= track.kind == "audio"
        self._start_task(self._queue_frames(track))

    async def _queue_frames(self, track: MediaStreamTrack) -> None:
        # Each track has its own clock, which is aligned with the server's at its first frame.
        clock_offset = None
        with suppress(MediaStreamError):
            while True:
                frame = cast(VideoFrame | AudioFrame, await track.recv())
                if isinstance(frame, VideoFrame):
                    check_frame_size(frame.width, frame.height)
                frame_seconds = frame.time or 0
                if clock_offset is None:
                    clock_offset = time.monotonic() - frame_seconds
                if self._frames.qsize() < MAX_QUEUED_FRAMES:
                    self._frames.put_nowait((frame, frame_seconds + clock_offset))

    async def _encode_frames(self) -> bool:
        """Return whether the finished file has any video."""
        timed_frame = await self._frames.get()
        # Every track is known before the first frame arrives.
        writer = RecordingWriter(self._path, self._has_audio)
        while timed_frame:
            await asyncio.to_thread(writer.write_frame, *timed_frame)
            timed_frame = await self._frames.get()
        return await asyncio.to_thread(writer.close)

    async def _watch_encoding(self) -> None:
        await asyncio.shield(self._encoding)


class RecordingNamespace(StreamNamespace[RecordingStream]):
    def __init__(self, context: StreamContext) -> None:
        super().__init__(context, STREAM_PURPOSE)
        self.add_handler(OFFER_EVENT, lambda stream, offer: stream.peer.answer_offer(offer))
        self.add_handler(CANDIDATE_EVENT, lambda stream, body: stream.peer.add_candidate(body))

    async def open_stream(self, socket_id: str, grant: StreamGrant) -> RecordingStream:
        booking_id = uuid.UUID(grant.claims["booking_id"])
        await self.context.run_in_app(require_recording_consent, booking_id)
        for previous_id, stream in list(self.streams.items()):
            if stream.user_id == grant.user_id:
                reason = ConflictError("stream_replaced", "The user opened another recording")
                await self.end_stream(previous_id, reason)
        capacity = self.context.config.stream_capacity
        if len(self.streams) >= capacity:
            raise ApiError("busy", f"All {capacity} recorders of this server are in use", 503)
        directory = await self.context.run_in_app(create_temporary_directory)
        return RecordingStream(self, socket_id, grant, directory)
