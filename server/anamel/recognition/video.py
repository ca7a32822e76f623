"""Reading frames from MP4, MOV and WebM files."""

from collections.abc import Iterator
from pathlib import Path
from typing import BinaryIO

import av
import numpy as np

from anamel.recognition.errors import InvalidVideoError
from anamel.recognition.landmarks import Array

_MAX_SOURCE_PIXEL_COUNT = 4096 * 4096
_MAX_OUTPUT_SIDE = 960


def read_video_frames(path: Path) -> Iterator[tuple[Array, float]]:
    """Yield each upright RGB frame with its time in milliseconds from the first frame.

    Raises `InvalidVideoError` for a file that is missing, of another format or undecodable.
    """
    frame_count = 0
    try:
        with path.open("rb") as file:
            for timed_frame in _decode_frames(file):
                frame_count += 1
                yield timed_frame
    except (OSError, av.FFmpegError) as error:
        raise InvalidVideoError(
            f"{path.name} is not a readable MP4, MOV or WebM video: {error.strerror}"
        ) from error
    if frame_count == 0:
        raise InvalidVideoError(f"{path.name} contains no video frames")


def _decode_frames(file: BinaryIO) -> Iterator[tuple[Array, float]]:
    # Other demuxers, such as playlists, could make FFmpeg open another file or address.
    with av.open(
        file, mode="r", container_options={"format_whitelist": "mov,matroska"}
    ) as container:
        if not container.streams.video:
            return
        stream = container.streams.video[0]
        if stream.codec_context is None:
            raise InvalidVideoError("The video stream uses an unsupported codec")
        stream.codec_context.thread_count = 1
        stream.codec_context.options = {"max_pixels": str(_MAX_SOURCE_PIXEL_COUNT)}
        start_time: float | None = None
        for frame in container.decode(stream):
            if frame.time is None:
                continue
            if start_time is None:
                start_time = frame.time
            yield _convert_frame(frame), (frame.time - start_time) * 1000


def _convert_frame(frame: av.VideoFrame) -> Array:
    scale = min(1.0, _MAX_OUTPUT_SIDE / max(frame.width, frame.height))
    image = frame.to_ndarray(
        format="rgb24",
        width=max(1, round(frame.width * scale)),
        height=max(1, round(frame.height * scale)),
    )
    return np.ascontiguousarray(np.rot90(image, round(frame.rotation / 90)))
