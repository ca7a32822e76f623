"""Runs one stream's recognition session in a thread of its own."""

import asyncio
import time
from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from typing import Literal, TypeVar

from anamel.core.errors import ApiError, ConflictError
from anamel.recognition.errors import InvalidFrameError
from anamel.recognition.landmarks import Array
from anamel.recognition.model import Model
from anamel.recognition.segments import Mode, Segment
from anamel.recognition.session import FrameResult, RecognitionSession
from anamel.recognition.template import Example

FrameSource = Literal["track", "stills"]
Result = TypeVar("Result")


class RecognitionPipeline:
    """The single path of track frames and stills. Calls run in order, off the event loop."""

    def __init__(self) -> None:
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="recognition")
        self._is_closed = False
        self._session: RecognitionSession | None = None
        self._model: Model | None = None
        self._opened_at = time.monotonic()
        self._clock_offsets_ms: dict[FrameSource, float] = {}

    async def start(
        self, model: Model, mode: Mode, personal_examples: Sequence[Example]
    ) -> list[Segment]:
        """Begin a session in `mode`, and return the sign that the previous one left open."""

        def replace_session() -> list[Segment]:
            segments = self._session.finish() if self._session else []
            self._session = RecognitionSession(model, mode, personal_examples)
            self._model = model
            return segments

        return await self._run(replace_session)

    async def update_model(self, model: Model) -> None:
        def replace_model() -> None:
            if self._session and model is not self._model:
                self._session.replace_model(model)
                self._model = model

        await self._run(replace_model)

    async def push_frame(
        self, decode_image: Callable[[], Array], source: FrameSource, source_time_ms: float
    ) -> FrameResult:
        # Each source has its own clock, which its first frame aligns with the stream's.
        stream_time_ms = (time.monotonic() - self._opened_at) * 1000
        offset_ms = self._clock_offsets_ms.setdefault(source, stream_time_ms - source_time_ms)
        time_ms = source_time_ms + offset_ms
        try:
            return await self._run(lambda: self._get_session().push_frame(decode_image(), time_ms))
        except InvalidFrameError as error:
            raise ApiError(error.code, str(error)) from error

    async def finish(self) -> list[Segment]:
        return await self._run(lambda: self._get_session().finish())

    def close(self) -> None:
        self._is_closed = True
        self._executor.shutdown(wait=False)

    def _get_session(self) -> RecognitionSession:
        if self._session is None:
            raise ConflictError("stream_not_started", "translate:start must be sent first")
        return self._session

    async def _run(self, function: Callable[[], Result]) -> Result:
        if self._is_closed:
            raise ApiError("stream_closed", "The stream is closed")
        return await asyncio.get_running_loop().run_in_executor(self._executor, function)
