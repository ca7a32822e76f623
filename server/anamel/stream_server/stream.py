"""The base of both kinds of stream: one socket's WebRTC peer and background tasks."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Coroutine
from contextlib import suppress
from dataclasses import dataclass
from typing import cast

from aiortc import MediaStreamTrack
from aiortc.mediastreams import MediaStreamError
from av import AudioFrame, VideoFrame

from anamel.core.errors import ApiError, convert_exception
from anamel.core.realtime import ServerEvent
from anamel.features.streaming.tokens import StreamGrant
from anamel.stream_server.context import StreamContext
from anamel.stream_server.frames import check_frame_size
from anamel.stream_server.peer import ReceivingPeer


@dataclass(frozen=True)
class StreamSocket:
    """What a stream can do with its socket."""

    send_event: Callable[[ServerEvent, object], Awaitable[None]]
    end_stream: Callable[[ApiError], Awaitable[None]]


class Stream:
    media_kinds: tuple[str, ...] = ("video",)

    def __init__(self, context: StreamContext, socket: StreamSocket, grant: StreamGrant) -> None:
        self.user_id = grant.user_id
        self.peer = ReceivingPeer(context, self._receive_track, self.media_kinds)
        self._run_in_app = context.run_in_app
        self._socket = socket
        self._tasks: list[asyncio.Task[None]] = []

    async def close(self) -> None:
        for task in self._tasks:
            # A task that ends the stream runs this method itself.
            if task is not asyncio.current_task():
                task.cancel()
        await self.peer.close()

    def _receive_track(self, track: MediaStreamTrack) -> None:
        raise NotImplementedError

    def _start_task(self, coroutine: Coroutine[None, None, object]) -> None:
        """Run `coroutine` until the stream closes. Its exception ends the stream."""

        async def end_stream_on_error() -> None:
            try:
                await coroutine
            except Exception as error:
                await self._socket.end_stream(convert_exception(error))

        self._tasks.append(asyncio.create_task(end_stream_on_error()))


async def read_frames(track: MediaStreamTrack) -> AsyncIterator[VideoFrame | AudioFrame]:
    """Yield the frames of `track` until it ends. An oversized video frame raises ApiError."""
    with suppress(MediaStreamError):
        while True:
            frame = cast(VideoFrame | AudioFrame, await track.recv())
            if isinstance(frame, VideoFrame):
                check_frame_size(frame.width, frame.height)
            yield frame
