"""The /translate namespace: a camera track or stills in, segments out."""

import asyncio
import logging
import time
import uuid
from collections.abc import Iterable
from functools import partial
from typing import Any, cast

from aiortc import MediaStreamTrack
from av import VideoFrame

from anamel.core.errors import ApiError, UnauthorizedError
from anamel.features.accounts.sessions import get_session_user
from anamel.features.contributions.community import get_community_model
from anamel.features.personal_signs.operations import load_personal_examples
from anamel.features.streaming.tokens import StreamGrant
from anamel.features.translation import events
from anamel.recognition.segments import Framing, Segment
from anamel.recognition.session import FrameResult
from anamel.recognition.tracking.networks import warm_up_networks
from anamel.stream_server.context import StreamContext
from anamel.stream_server.frames import convert_video_frame, decode_jpeg
from anamel.stream_server.namespace import StreamNamespace
from anamel.stream_server.pipeline import RecognitionPipeline
from anamel.stream_server.stream import Stream, StreamSocket, read_frames

logger = logging.getLogger(__name__)

HEARTBEAT_INTERVAL_SECONDS = 1.0
REFRESH_INTERVAL_SECONDS = 5.0
# A stream that sees no signer for this long gives its capacity back.
IDLE_TIMEOUT_SECONDS = 120.0
MAX_PENDING_STILLS = 2
# Half a second of video. A server that falls further behind drops the oldest frames.
MAX_QUEUED_TRACK_FRAMES = 15


def _require_open_session(grant: StreamGrant) -> None:
    get_session_user(uuid.UUID(grant.claims["session_id"]))


class TranslationStream(Stream):
    def __init__(self, context: StreamContext, socket: StreamSocket, grant: StreamGrant) -> None:
        super().__init__(context, socket, grant)
        self._grant = grant
        self._pipeline = RecognitionPipeline()
        self._start_lock = asyncio.Lock()
        self._framing: Framing | None = None
        self._signer_seen_at = time.monotonic()
        self._pending_still_count = 0
        self._track_frames: asyncio.Queue[VideoFrame] = asyncio.Queue(MAX_QUEUED_TRACK_FRAMES)
        self._start_task(self._send_heartbeats())
        self._start_task(self._refresh_periodically())

    async def start(self, payload: dict[str, Any]) -> None:
        """Begin recognising, or switch the mode."""
        async with self._start_lock:
            model = await self._run_in_app(get_community_model)
            examples = await self._run_in_app(load_personal_examples, self.user_id)
            await self._send_segments(await self._pipeline.start(model, payload["mode"], examples))

    async def push_still(self, payload: dict[str, Any]) -> None:
        """Return only after recognition, so that the acknowledgement paces the client."""
        if self._pending_still_count >= MAX_PENDING_STILLS:
            message = f"{MAX_PENDING_STILLS} frames are unacknowledged; this one was dropped"
            raise ApiError("frame_flood", message, 429)
        self._pending_still_count += 1
        try:
            # The client has given up on its track, and a stream has one source at a time.
            await self.peer.close()
            decode_image = partial(decode_jpeg, payload["image"])
            result = await self._pipeline.push_frame(decode_image, "stills", payload["t_ms"])
        finally:
            self._pending_still_count -= 1
        await self._send_result(result)

    async def stop(self, _payload: object) -> None:
        """Send the sign that is still open, if any, before the acknowledgement."""
        await self.peer.close()
        await self._track_frames.join()
        await self._send_segments(await self._pipeline.finish())

    async def close(self) -> None:
        await super().close()
        self._pipeline.close()
        # Releases a `stop` that waits for the queue.
        while not self._track_frames.empty():
            self._drop_oldest_frame()

    def _receive_track(self, track: MediaStreamTrack) -> None:
        self._start_task(self._queue_track_frames(track))
        self._start_task(self._recognize_track_frames())

    async def _queue_track_frames(self, track: MediaStreamTrack) -> None:
        async for frame in read_frames(track):
            if self._track_frames.full():
                self._drop_oldest_frame()
            self._track_frames.put_nowait(cast(VideoFrame, frame))

    def _drop_oldest_frame(self) -> None:
        self._track_frames.get_nowait()
        self._track_frames.task_done()

    async def _recognize_track_frames(self) -> None:
        while True:
            frame = await self._track_frames.get()
            try:
                decode_image = partial(convert_video_frame, frame)
                time_ms = (frame.time or 0) * 1000
                result = await self._pipeline.push_frame(decode_image, "track", time_ms)
                await self._send_result(result)
            finally:
                self._track_frames.task_done()

    async def _send_heartbeats(self) -> None:
        while True:
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
            await self._socket.send_event(events.HEARTBEAT_EVENT, {})

    async def _refresh_periodically(self) -> None:
        while True:
            await asyncio.sleep(REFRESH_INTERVAL_SECONDS)
            if time.monotonic() - self._signer_seen_at > IDLE_TIMEOUT_SECONDS:
                raise ApiError("stream_idle", f"No signer was seen for {IDLE_TIMEOUT_SECONDS} s")
            try:
                await self._run_in_app(_require_open_session, self._grant)
                await self._pipeline.update_model(await self._run_in_app(get_community_model))
            except UnauthorizedError:
                raise
            except Exception:
                logger.exception("The refresh failed; the stream keeps its current model")

    async def _send_result(self, result: FrameResult) -> None:
        if result.framing is not Framing.NOBODY:
            self._signer_seen_at = time.monotonic()
        if result.framing is not self._framing:
            self._framing = result.framing
            await self._socket.send_event(events.FRAMING_EVENT, result)
        await self._send_segments(result.segments)

    async def _send_segments(self, segments: Iterable[Segment]) -> None:
        for segment in segments:
            await self._socket.send_event(events.SEGMENT_EVENT, segment)


class TranslationNamespace(StreamNamespace[TranslationStream]):
    purpose = events.STREAM_PURPOSE
    stream_class = TranslationStream

    def __init__(self, context: StreamContext) -> None:
        super().__init__(context)
        self.add_handler(events.START_EVENT, TranslationStream.start)
        self.add_handler(events.FRAME_EVENT, TranslationStream.push_still)
        self.add_handler(events.STOP_EVENT, TranslationStream.stop)

    def check_grant(self, grant: StreamGrant) -> None:
        _require_open_session(grant)

    async def warm_up(self) -> None:
        """Load the networks and the model, so that the first stream does not wait for them."""
        await asyncio.to_thread(warm_up_networks)
        await self.context.run_in_app(get_community_model)
