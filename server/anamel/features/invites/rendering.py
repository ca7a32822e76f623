"""Burns the Anamel frame into a clip."""

import json
from collections.abc import Callable
from pathlib import Path

from PIL import Image

from anamel.features.media.transcoding import (
    TranscodeOptions,
    scale_to_even_size,
    transcode_video,
)
from anamel.features.media.video_filters import Overlay

FRAMES_DIRECTORY = Path(__file__).parent / "frames"
BACKGROUND_COLOR = "0x0F1011"
# A constant quantizer needs no lookahead pass, and keeps fast hands as sharp as still ones.
ENCODER_OPTIONS = {"preset": "ultrafast", "qp": "26"}
SEGMENT_COUNT = 3


def render_framed_video(
    source_path: Path,
    output_path: Path,
    source_size: tuple[int, int],
    start_seconds: float,
    duration_seconds: float,
    report_progress: Callable[[float], None] = lambda _fraction: None,
) -> None:
    """Fit the whole picture, of upright `source_size`, inside the frame's window."""
    source_width, source_height = source_size
    orientation = "landscape" if source_width > source_height else "portrait"
    window = json.loads((FRAMES_DIRECTORY / "layouts.json").read_text())[orientation]["window"]
    scale = min(window["width"] / source_width, window["height"] / source_height)
    width, height = scale_to_even_size(source_width, source_height, scale)

    with Image.open(FRAMES_DIRECTORY / f"{orientation}.png") as image:
        overlay = Overlay(
            image=image.convert("RGBA"),
            x=window["x"] + (window["width"] - width) // 2,
            y=window["y"] + (window["height"] - height) // 2,
            background_color=BACKGROUND_COLOR,
        )
    options = TranscodeOptions(
        (width, height),
        ENCODER_OPTIONS,
        overlay=overlay,
        start_seconds=start_seconds,
        duration_seconds=duration_seconds,
        segment_count=SEGMENT_COUNT,
    )
    transcode_video(source_path, output_path, options, report_progress)
