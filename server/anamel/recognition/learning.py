"""Turns a contributed or personal video into a template."""

from collections.abc import Iterator
from pathlib import Path

from anamel.recognition.errors import VideoTooLongError
from anamel.recognition.landmarks import Array
from anamel.recognition.template import Template
from anamel.recognition.tracking.tracker import track_frames
from anamel.recognition.video import read_video_frames

# Ten seconds, plus the time that a phone takes to stop recording.
MAX_TEMPLATE_VIDEO_MS = 11_000


def extract_template(path: Path, max_duration_ms: float = MAX_TEMPLATE_VIDEO_MS) -> Template:
    """Raises `InvalidVideoError`, `VideoTooLongError`, `NoHandsError` or `NoSignError`."""
    return Template(track_frames(_read_limited_frames(path, max_duration_ms)))


def _read_limited_frames(path: Path, max_duration_ms: float) -> Iterator[tuple[Array, float]]:
    for image, time_ms in read_video_frames(path):
        if time_ms > max_duration_ms:
            raise VideoTooLongError(f"{path.name} is longer than {max_duration_ms:.0f} ms")
        yield image, time_ms
