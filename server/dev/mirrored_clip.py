"""Writes a video as a slower, left-handed signer would make it: a second clip of the same sign.

Usage: python -m dev.mirrored_clip SOURCE OUTPUT.mp4
"""

import sys
from fractions import Fraction
from pathlib import Path

import av
import numpy as np

from anamel.recognition.video import read_video_frames

SLOWDOWN_FACTOR = 1.2


def write_mirrored_clip(source_path: Path, output_path: Path) -> None:
    frames = list(read_video_frames(source_path))
    height, width = (side // 2 * 2 for side in frames[0][0].shape[:2])
    output_path.parent.mkdir(parents=True, exist_ok=True)
    with av.open(str(output_path), "w") as output:
        stream = output.add_stream("libx264", 25, {"preset": "veryfast"})
        stream.cctx.width, stream.cctx.height = width, height
        stream.cctx.time_base = Fraction(1, 1000)
        for image, time_ms in frames:
            frame = av.VideoFrame.from_ndarray(np.ascontiguousarray(image[:, ::-1]), format="rgb24")
            frame.pts, frame.time_base = round(time_ms * SLOWDOWN_FACTOR), Fraction(1, 1000)
            output.mux(stream.encode(frame))
        output.mux(stream.encode(None))


if __name__ == "__main__":
    write_mirrored_clip(*map(Path, sys.argv[1:]))
