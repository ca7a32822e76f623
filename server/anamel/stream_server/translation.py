"""The /translate namespace: a camera track or stills in, segments out."""

import asyncio
import logging
import time
import uuid
from collections.abc import Coroutine, Iterable
from contextlib import suppress
from functools import partial
from typing import Any, cast

from aiortc import MediaStreamTrack
from aiortc.mediastreams import MediaStreamError
from av import VideoFrame

from anamel.core.errors import ApiError, ConflictError, UnauthorizedError, convert_exception
from anamel.features.accounts.sessions import get_session_user
from anamel.features.contributions.community import get_community_model
from anamel.features.personal_signs.operations import load_personal_examples
from anamel.features.streaming.events import CANDIDATE_EVENT, OFFER_EVENT
from anamel.features.streaming.tokens import StreamGrant
from anamel.features.translation import events
from anamel.recognition.segments import Framing, Segment
from anamel.recognition.session import FrameResult
from anamel.recognition.tracking.networks import warm_up_networks
from anamel.stream_server.context import StreamContext
from anamel.stream_server.frames import check_frame_size, convert_video_frame, decode_jpeg
from anamel.stream_server.namespace import StreamNamespace
from anamel.stream_server.peer import ReceivingPeer
from anamel.stream_server.pipeline import RecognitionPipeline

logger = logging.getLogger(__name__)

HEARTBEAT_INTERVAL_SECONDS = 1.0
REFRESH_INTERVAL_SECONDS = 5.0
# A stream that sees no signer for this long gives its capacity back.
IDLE_TIMEOUT_SECONDS = 120.0
MAX_PENDING_STILLS = 2
# Half a second of video. A server that falls further behind drops the oldest frames.
MAX_QUEUED_TRACK_FRAMES = 15


class TranslationStream:
    def __init__(
        self, namespace: "TranslationNamespace", socket_id: str, grant: StreamGrant
    ) -> None:
        self.user_id = grant.user_id
        self._session_id = uuid.UUID(grant.claims["session_id"])
        self._namespace = namespace
        self._socket_id = socket_id
        self._run_in_app = namespace.context.run_in_app
        self._pipeline = RecognitionPipeline()
        self.peer = ReceivingPeer(namespace.context, self._receive_track)
        self._start_lock = asyncio.Lock()
        self._framing: Framing | None = None
        self._signer_seen_at = time.monotonic()
        self._pending_still_count = 0
        self._track_frames: asyncio.Queue[VideoFrame] = asyncio.Queue(MAX_QUEUED_TRACK_FRAMES)
        self._tasks: list[asyncio.Task[None]] = []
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
        for task in self._tasks:
            # A task that ends the stream runs this method itself.
            if task is not asyncio.current_task():
                task.cancel()
        self._pipeline.close()
        await self.peer.close()
        # Releases a `stop` that waits for the queue.
        while not self._track_frames.empty():
            self._drop_oldest_frame()

    def _start_task(self, coroutine: Coroutine[None, None, None]) -> None:
        async def end_stream_on_error() -> None:
            try:
                await coroutine
            except Exception as error:
                await self._namespace.end_stream(self._socket_id, convert_exception(error))

        self._tasks.append(asyncio.create_task(end_stream_on_error()))

    def _receive_track(self, track: MediaStreamTrack) -> None:
        self._start_task(self._queue_track_frames(track))
        self._start_task(self._recognize_track_frames())

    async def _queue_track_frames(self, track: MediaStreamTrack) -> None:
        with suppress(MediaStreamError):
            while True:
                frame = cast(VideoFrame, await track.recv())
                check_frame_size(frame.width, frame.height)
                if self._track_frames.full():
                    self._drop_oldest_frame()
                self._track_frames.put_nowait(frame)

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
            await self._namespace.send_event(self._socket_id, events.HEARTBEAT_EVENT, {})

    async def _refresh_periodically(self) -> None:
        while True:
            await asyncio.sleep(REFRESH_INTERVAL_SECONDS)
            if time.monotonic() - self._signer_seen_at > IDLE_TIMEOUT_SECONDS:
                raise ApiError("stream_idle", f"No signer was seen for {IDLE_TIMEOUT_SECONDS} s")
            try:
                await self._run_in_app(get_session_user, self._session_id)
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
            await self._namespace.send_event(self._socket_id, events.FRAMING_EVENT, result)
        await self._send_segments(result.segments)

    async def _send_segments(self, segments: Iterable[Segment]) -> None:
        for segment in segments:
            await self._namespace.send_event(self._socket_id, events.SEGMENT_EVENT, segment)


class TranslationNamespace(StreamNamespace[TranslationStream]):
    def __init__(self, context: StreamContext) -> None:
        super().__init__(context, events.STREAM_PURPOSE)
        self.add_handler(events.START_EVENT, TranslationStream.start)
        self.add_handler(events.FRAME_EVENT, TranslationStream.push_still)
        self.add_handler(events.STOP_EVENT, TranslationStream.stop)
        self.add_handler(OFFER_EVENT, lambda stream, offer: stream.peer.answer_offer(offer))
        self.add_handler(CANDIDATE_EVENT, lambda stream, body: stream.peer.add_candidate(body))

    async def warm_up(self) -> None:
        """Load the networks and the model, so that the first stream does not wait for them."""
        await asyncio.to_thread(warm_up_networks)
        await self.context.run_in_app(get_community_model)

    async def open_stream(self, socket_id: str, grant: StreamGrant) -> TranslationStream:
        await self.context.run_in_app(get_session_user, uuid.UUID(grant.claims["session_id"]))
        # A user has one stream. This also frees the one that a lost connection left behind.
        while previous_id := self._find_socket_id(grant.user_id):
            reason = ConflictError("stream_replaced", "The user opened another stream")
            await self.end_stream(previous_id, reason)
        capacity = self.context.config.stream_capacity
        if len(self.streams) >= capacity:
            raise ApiError("busy", f"All {capacity} streams of this server are in use", 503)
        return TranslationStream(self, socket_id, grant)

    def _find_socket_id(self, user_id: uuid.UUID) -> str | None:
        return next((key for key, item in self.streams.items() if item.user_id == user_id), None)
