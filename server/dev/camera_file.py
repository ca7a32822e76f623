"""Joins videos into the Motion JPEG file that Chromium plays as its camera.

Usage: python -m dev.camera_file OUTPUT.mjpeg SOURCE...
A source is a video's path, or a sign's id for the dictionary's figure of that sign.
"""

import io
import sys
from collections.abc import Iterator
from pathlib import Path

import numpy as np
from PIL import Image

from anamel.recognition.landmarks import Array
from anamel.recognition.video import read_video_frames
from dev.sign_videos import render_sign_video

# Chromium plays every Motion JPEG file at this rate.
FRAME_RATE = 30
WIDTH, HEIGHT = 480, 640
LEAD_IN_SECONDS = 0.5
HOLD_SECONDS = 1.0


def encode_portrait_frame(image: Array) -> bytes:
    """Fit `image` to an upright phone's picture, extending its top and bottom rows."""
    height = min(HEIGHT, round(image.shape[0] * WIDTH / image.shape[1]))
    resized = np.asarray(Image.fromarray(image).resize((WIDTH, height)))
    top = (HEIGHT - height) // 2
    padded = np.pad(resized, ((top, HEIGHT - height - top), (0, 0), (0, 0)), mode="edge")
    buffer = io.BytesIO()
    Image.fromarray(padded).save(buffer, "JPEG", quality=90)
    return buffer.getvalue()


def generate_frames(path: Path) -> Iterator[bytes]:
    """Yield the video at FRAME_RATE, pausing on its first and last frames as a signer does."""
    frame_count = 0
    frame = b""
    for image, time_ms in read_video_frames(path):
        frame = encode_portrait_frame(image)
        while frame_count <= round((LEAD_IN_SECONDS + time_ms / 1000) * FRAME_RATE):
            frame_count += 1
            yield frame
    yield from [frame] * round(HOLD_SECONDS * FRAME_RATE)


def main() -> None:
    output_name, *sources = sys.argv[1:]
    output_path = Path(output_name)
    output_path.parent.mkdir(parents=True, exist_ok=True)
    with output_path.open("wb") as output:
        for source in sources:
            path = Path(source) if Path(source).suffix else render_sign_video([source])
            output.writelines(generate_frames(path))


if __name__ == "__main__":
    main()
