"""Renders signs as videos of the dictionary's figure, for seeds that need a lesson video."""

import hashlib
import json
import subprocess
from collections.abc import Sequence
from pathlib import Path

import av
import numpy as np

from anamel.recognition.animation import get_sign_animation

ROOT_DIRECTORY = Path(__file__).parents[2]
CACHE_DIRECTORY = ROOT_DIRECTORY / ".cache" / "sign-videos"
FRAME_SIZE = 480
FRAME_RATE = 20


def render_sign_video(sign_ids: Sequence[str]) -> Path:
    """Return a square H.264 MP4 that shows each sign of the base vocabulary once."""
    animations = []
    for sign_id in sign_ids:
        animation = get_sign_animation(sign_id)
        if animation is None:
            raise ValueError(f"Sign {sign_id} has no animation")
        animations.append(animation.to_keyframes())
    request = json.dumps({"animations": animations, "size": FRAME_SIZE, "frameRate": FRAME_RATE})
    path = CACHE_DIRECTORY / f"{hashlib.sha256(request.encode()).hexdigest()[:24]}.mp4"
    if not path.exists():
        CACHE_DIRECTORY.mkdir(parents=True, exist_ok=True)
        partial_path = path.with_suffix(".partial")
        _encode_frames(_draw_frames(request), partial_path)
        partial_path.replace(path)
    return path


def _draw_frames(request: str) -> bytes:
    """Draw with the app's own figure code, so that the videos match the dictionary."""
    command = ["node", "--import", "tsx", "dev/scripts/renderSignFrames.ts"]
    return subprocess.run(
        command, input=request.encode(), cwd=ROOT_DIRECTORY, stdout=subprocess.PIPE, check=True
    ).stdout


def _encode_frames(pixels: bytes, path: Path) -> None:
    images = np.frombuffer(pixels, np.uint8).reshape(-1, FRAME_SIZE, FRAME_SIZE, 4)
    with av.open(str(path), "w", "mp4", {"movflags": "+faststart"}) as output:
        stream = output.add_stream("libx264", FRAME_RATE, {"preset": "veryfast"})
        stream.cctx.width = stream.cctx.height = FRAME_SIZE
        for image in images:
            output.mux(stream.encode(av.VideoFrame.from_ndarray(image, format="rgba")))
        output.mux(stream.encode(None))
