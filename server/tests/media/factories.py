"""Generated photos and videos, and Media rows with real files."""

import io
import tempfile
from fractions import Fraction
from pathlib import Path

import av
import numpy as np
from PIL import Image

from anamel.core.transactions import commit
from anamel.features.media.limits import UPLOAD_LIMITS
from anamel.features.media.operations import store_media_file

RED = (220, 30, 30)
GREEN = (30, 200, 30)


def draw_picture(size):
    """Red above green, so that a test can tell which way is up."""
    image = Image.new("RGB", size, GREEN)
    image.paste(RED, (0, 0, size[0], size[1] // 2))
    return image


def build_photo(image_format="JPEG", size=(64, 96), **save_options):
    output = io.BytesIO()
    draw_picture(size).save(output, image_format, **save_options)
    return output.getvalue()


def build_video(
    seconds=1,
    size=(64, 96),
    codec="libx264",
    container_format="mp4",
    rotation=0,
    has_audio=False,
    frame_times_ms=None,
    metadata=None,
):
    """Return a video that shows `draw_picture(size)` upright once `rotation` is applied."""
    image = draw_picture(size).rotate(-rotation, expand=True)
    options = {} if container_format == "webm" else {"movflags": "+faststart"}
    with tempfile.NamedTemporaryFile() as file:
        with av.open(file.name, "w", container_format, options) as output:
            output.metadata.update(metadata or {})
            codec_options = {"x265-params": "log-level=none:pools=none"} if "265" in codec else {}
            stream = output.add_stream(codec, 25, codec_options)
            stream.cctx.width, stream.cctx.height = image.size
            stream.cctx.time_base = Fraction(1, 1000)
            stream.cctx.thread_count = 1
            if rotation:
                stream.set_display_rotation(rotation)
            if has_audio:
                _write_tone(output, seconds)
            for time_ms in frame_times_ms or range(0, round(seconds * 1000), 40):
                frame = av.VideoFrame.from_image(image)
                frame.pts, frame.time_base = time_ms, Fraction(1, 1000)
                output.mux(stream.encode(frame))
            output.mux(stream.encode(None))
        return Path(file.name).read_bytes()


def _write_tone(output, seconds):
    stream = output.add_stream("aac", 48_000, layout="mono")
    samples = np.sin(np.arange(round(seconds * 48_000), dtype=np.float32) / 20)
    frame = av.AudioFrame.from_ndarray(samples[np.newaxis], format="fltp", layout="mono")
    frame.sample_rate, frame.pts = 48_000, 0
    output.mux(stream.encode(frame) + stream.encode(None))


def _build_default_content(kind):
    is_photo = kind in UPLOAD_LIMITS and UPLOAD_LIMITS[kind].max_seconds is None
    return build_photo() if is_photo else build_video()


def upload_media(client, kind, content=None):
    """POST /media, and return the response."""
    content = _build_default_content(kind) if content is None else content
    return client.post(f"/media?kind={kind}", data={"file": (io.BytesIO(content), "file.mp4")})


def create_media(owner, kind, content=None):
    """Return a committed Media row that has its file."""
    with tempfile.NamedTemporaryFile() as file:
        Path(file.name).write_bytes(content or _build_default_content(kind))
        media = store_media_file(owner.id, kind, Path(file.name))
    commit()
    return media


def read_first_frame(content):
    with av.open(io.BytesIO(content)) as container:
        return next(container.decode(video=0)).to_image()


def is_close_color(pixel, expected):
    return all(abs(a - b) <= 12 for a, b in zip(pixel, expected, strict=True))
