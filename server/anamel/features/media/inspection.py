"""Checks a file by its content, and writes a copy without its metadata, such as the location."""

from dataclasses import dataclass
from pathlib import Path

import av
from av.container import InputContainer
from av.video.stream import VideoStream
from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from anamel.core.errors import ApiError
from anamel.features.media.limits import (
    DURATION_TOLERANCE_MS,
    MAX_IMAGE_PIXEL_COUNT,
    MAX_VIDEO_SIDE,
)

register_heif_opener()

_IMAGE_FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]
_MAX_STORED_IMAGE_SIDE = 2560
_VIDEO_CODECS = {"h264", "hevc", "vp8", "vp9", "av1", "mpeg4"}


@dataclass(frozen=True)
class MediaProperties:
    content_type: str
    width: int
    height: int
    duration_ms: int | None = None


def sanitize_image(source_path: Path, output_path: Path) -> MediaProperties:
    try:
        with Image.open(source_path, formats=_IMAGE_FORMATS) as image:
            if image.width * image.height > MAX_IMAGE_PIXEL_COUNT:
                raise Image.DecompressionBombError
            image.thumbnail((_MAX_STORED_IMAGE_SIDE, _MAX_STORED_IMAGE_SIDE))
            upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        message = f"The image has more than {MAX_IMAGE_PIXEL_COUNT} pixels"
        raise ApiError("media_resolution_too_high", message) from error
    except (OSError, ValueError, SyntaxError, EOFError) as error:
        message = f"The file is not a complete image in one of {_IMAGE_FORMATS}"
        raise ApiError("media_not_image", message) from error

    stored_image = Image.new("RGB", upright_image.size, "white")
    stored_image.paste(upright_image, mask=upright_image)
    stored_image.save(output_path, "JPEG", quality=88)
    return MediaProperties("image/jpeg", *stored_image.size)


def open_video(path: Path) -> InputContainer:
    # Other demuxers, such as playlists, could make FFmpeg open another file or address.
    options = {"format_whitelist": "mov,matroska", "protocol_whitelist": "file"}
    return av.open(str(path), container_options=options)


def sanitize_video(
    source_path: Path, output_path: Path, max_seconds: int | None
) -> MediaProperties:
    """Remux the first video and audio streams, and measure the duration from the packets."""
    try:
        container = open_video(source_path)
    except av.FFmpegError as error:
        message = "The file is not a complete MP4, MOV or WebM video"
        raise ApiError("media_not_video", message) from error

    try:
        with container:
            stream = _get_video_stream(container)
            is_matroska = "matroska" in container.format.name
            output_format = "matroska" if is_matroska else "mp4"
            duration_ms = _copy_packets(container, stream, output_path, output_format, max_seconds)
        with open_video(output_path) as output:
            frame = next(output.decode(video=0))
    except (av.FFmpegError, StopIteration, ValueError) as error:
        raise ApiError("media_damaged", "The video is truncated or undecodable") from error

    is_sideways = frame.rotation % 180 != 0
    width, height = (frame.height, frame.width) if is_sideways else (frame.width, frame.height)
    return MediaProperties("video/webm" if is_matroska else "video/mp4", width, height, duration_ms)


def _get_video_stream(container: InputContainer) -> VideoStream:
    stream = next(iter(container.streams.video), None)
    codec_context = stream.cctx if stream else None
    if not stream or not codec_context or codec_context.codec.canonical_name not in _VIDEO_CODECS:
        message = f"The file has no video stream in one of {sorted(_VIDEO_CODECS)}"
        raise ApiError("media_not_video", message)
    if (side := max(stream.cctx.width, stream.cctx.height)) > MAX_VIDEO_SIDE:
        message = f"The video's longer side is {side} pixels; the limit is {MAX_VIDEO_SIDE}"
        raise ApiError("media_resolution_too_high", message)
    return stream


def _copy_packets(
    container: InputContainer,
    video_stream: VideoStream,
    output_path: Path,
    output_format: str,
    max_seconds: int | None,
) -> int:
    """Return the video stream's duration in milliseconds."""
    audio_streams = [stream for stream in container.streams.audio if stream.cctx]
    streams = [video_stream, *audio_streams[:1]]
    start_pts = video_stream.start_time or 0
    duration_ms = 0
    last_seconds = 0.0

    options = {"movflags": "+faststart"} if output_format == "mp4" else {}
    with av.open(str(output_path), "w", output_format, options) as output:
        outputs = {s.index: output.add_stream_from_template(s, opaque=True) for s in streams}
        for packet in container.demux(*streams):
            if packet.pts is None:
                continue
            if packet.is_corrupt:
                raise ValueError(f"The packet at byte {packet.pos} is incomplete")
            end_pts = packet.pts + (packet.duration or 0)
            last_seconds = max(last_seconds, float(end_pts * packet.time_base))
            if packet.stream is video_stream and not packet.is_discard:
                end_ms = round(float((end_pts - start_pts) * packet.time_base) * 1000)
                duration_ms = max(duration_ms, end_ms)
                _check_duration(duration_ms, max_seconds)
            packet.stream = outputs[packet.stream_index]
            output.mux(packet)

    declared_seconds = (container.duration or 0) / av.time_base
    if last_seconds < declared_seconds - DURATION_TOLERANCE_MS / 1000:
        raise ValueError(f"The packets end at {last_seconds} s of {declared_seconds} s")
    return duration_ms


def _check_duration(duration_ms: int, max_seconds: int | None) -> None:
    if max_seconds is not None and duration_ms > max_seconds * 1000 + DURATION_TOLERANCE_MS:
        message = f"The video is longer than the limit of {max_seconds} s"
        raise ApiError("media_too_long", message, details={"maxSeconds": max_seconds})
