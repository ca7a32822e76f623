"""Re-encodes a video as upright H.264 and AAC in MP4."""

import math
from collections.abc import Callable, Iterator
from contextlib import suppress
from dataclasses import dataclass
from fractions import Fraction
from pathlib import Path

import av
from av.audio.stream import AudioStream
from av.container import OutputContainer
from av.filter import Graph
from av.video.reformatter import Colorspace
from av.video.stream import VideoStream
from PIL import Image

from anamel.features.media.inspection import open_video

FRAME_RATE = 30
AUDIO_SAMPLE_RATE = 44_100
# FFmpeg's AVCOL_SPC_UNSPECIFIED.
UNSPECIFIED_COLORSPACE = 2
MIN_HD_SIZE = 720

# Keyed by the counterclockwise rotation that the display matrix asks for.
_ROTATION_FILTERS: dict[int, list[tuple[str, str | None]]] = {
    90: [("transpose", "cclock")],
    180: [("hflip", None), ("vflip", None)],
    270: [("transpose", "clock")],
}


@dataclass(frozen=True)
class Overlay:
    """An RGBA image that sets the output size, with the video's top left corner at `x`, `y`."""

    image: Image.Image
    x: int
    y: int
    background_color: str


@dataclass(frozen=True)
class TranscodeOptions:
    # The upright size of the scaled video.
    width: int
    height: int
    # Options of FFmpeg's libx264 encoder.
    encoder_options: dict[str, str]
    overlay: Overlay | None = None
    start_seconds: float = 0
    duration_seconds: float = math.inf

    def get_output_size(self) -> tuple[int, int]:
        return self.overlay.image.size if self.overlay else (self.width, self.height)


def scale_to_even_size(width: int, height: int, scale: float) -> tuple[int, int]:
    """H.264 in 4:2:0 needs even dimensions."""
    return max(2, round(width * scale / 2) * 2), max(2, round(height * scale / 2) * 2)


def transcode_video(
    source_path: Path,
    output_path: Path,
    options: TranscodeOptions,
    report_progress: Callable[[float], None] = lambda _seconds: None,
) -> None:
    """Write `output_path`, calling `report_progress` with the seconds written so far."""
    with (
        open_video(source_path) as source,
        av.open(str(output_path), "w", "mp4", {"movflags": "+faststart"}) as output,
    ):
        video_input = source.streams.video[0]
        video_input.cctx.thread_type = "AUTO"
        # No other frame is predicted from these, so the loss cannot accumulate (0.01 dB of PSNR).
        video_input.cctx.options = {"skip_loop_filter": "noref"}
        audio_inputs = source.streams.audio[:1]
        video_writer = _VideoWriter(output, options)
        audio_writer = _AudioWriter(output) if audio_inputs else None

        start_time = float((video_input.start_time or 0) * video_input.time_base)
        start_time += options.start_seconds
        if options.start_seconds:
            source.seek(round(start_time * av.time_base))

        for frame in source.decode(video_input, *audio_inputs):
            assert isinstance(frame, av.VideoFrame | av.AudioFrame)
            seconds = (frame.time or 0) - start_time
            is_in_range = 0 <= seconds < options.duration_seconds
            if isinstance(frame, av.VideoFrame):
                if seconds >= options.duration_seconds:
                    break
                if is_in_range:
                    video_writer.write_frame(frame, seconds)
                    report_progress(seconds)
            elif audio_writer and is_in_range:
                audio_writer.write_frame(frame)

        if video_writer.last_pts is None:
            raise ValueError(f"No video frame follows start_seconds={options.start_seconds}")
        for stream in output.streams:
            if isinstance(stream, VideoStream | AudioStream):
                output.mux(stream.encode(None))


class _VideoWriter:
    def __init__(self, output: OutputContainer, options: TranscodeOptions) -> None:
        self.last_pts: int | None = None
        self._output = output
        self._options = options
        self._graphs: dict[tuple[int, int], Graph] = {}
        encoder_options = {"g": "60", **options.encoder_options}
        self._stream = output.add_stream("libx264", FRAME_RATE, encoder_options)
        self._stream.cctx.width, self._stream.cctx.height = options.get_output_size()
        self._stream.cctx.pix_fmt = "yuv420p"
        self._stream.cctx.colorspace = Colorspace.ITU709
        self._stream.cctx.thread_type = "AUTO"

    def write_frame(self, frame: av.VideoFrame, seconds: float) -> None:
        pts = round(seconds * FRAME_RATE)
        if self.last_pts is not None and pts <= self.last_pts:
            return
        self.last_pts = frame.pts = pts
        frame.time_base = Fraction(1, FRAME_RATE)

        # A browser's WebM can change its size mid-stream.
        size = (frame.width, frame.height)
        if size not in self._graphs:
            self._graphs[size] = _build_filter_graph(frame, self._options)
        self._graphs[size].vpush(frame, at=0)
        for filtered_frame in _pull_frames(self._graphs[size]):
            # Lets the encoder choose its own keyframes.
            filtered_frame.pict_type = av.video.frame.PictureType.NONE
            self._output.mux(self._stream.encode(filtered_frame))


class _AudioWriter:
    def __init__(self, output: OutputContainer) -> None:
        self._output = output
        self._sample_count = 0
        self._stream = output.add_stream(
            "aac", AUDIO_SAMPLE_RATE, {"aac_coder": "fast"}, layout="mono"
        )

    def write_frame(self, frame: av.AudioFrame) -> None:
        frame.pts = self._sample_count
        frame.time_base = Fraction(1, frame.sample_rate)
        self._sample_count += frame.samples
        self._output.mux(self._stream.encode(frame))


def _pull_frames(graph: Graph) -> Iterator[av.VideoFrame]:
    with suppress(av.BlockingIOError):
        while True:
            yield graph.vpull()


def _build_filter_graph(frame: av.VideoFrame, options: TranscodeOptions) -> Graph:
    rotation = frame.rotation % 360
    size = (options.height, options.width) if rotation % 180 else (options.width, options.height)
    scale_options = "flags=bilinear:out_range=tv:out_color_matrix=bt709"
    # Players read untagged HD video as BT.709. The scaler would assume BT.601 and convert via RGB.
    if frame.colorspace == UNSPECIFIED_COLORSPACE and min(frame.width, frame.height) >= MIN_HD_SIZE:
        scale_options += ":in_color_matrix=bt709"
    # Scaling precedes the rotation, which then moves fewer pixels.
    filters = [
        ("scale", f"{size[0]}:{size[1]}:{scale_options}"),
        ("format", "yuv420p"),
        *_ROTATION_FILTERS.get(rotation, []),
        ("setsar", "1"),
    ]
    overlay = options.overlay
    if overlay:
        width, height = overlay.image.size
        filters += [
            ("pad", f"{width}:{height}:{overlay.x}:{overlay.y}:{overlay.background_color}"),
            ("overlay", None),
        ]

    graph = Graph()
    # The decoder and encoder already occupy every core, so filter threads only add waiting.
    graph.threads = 1
    nodes = [graph.add_buffer(template=frame), *(graph.add(*entry) for entry in filters)]
    graph.link_nodes(*nodes, graph.add("buffersink"))
    if not overlay:
        graph.configure()
        return graph

    overlay_frame = av.VideoFrame.from_bytes(overlay.image.tobytes(), *overlay.image.size)
    overlay_frame.pts, overlay_frame.time_base = 0, Fraction(1, FRAME_RATE)
    overlay_input = graph.add_buffer(template=overlay_frame)
    overlay_input.link_to(nodes[-1], 0, 1)
    graph.configure()
    # The overlay filter repeats the last frame of an input that has ended.
    overlay_input.push(overlay_frame)
    overlay_input.push(None)
    return graph


def write_poster(video_path: Path, output_path: Path) -> None:
    """Save the keyframe before the middle of the upright `video_path` as a JPEG."""
    with open_video(video_path) as container:
        container.seek((container.duration or 0) // 2)
        next(container.decode(video=0)).to_image().save(output_path, "JPEG", quality=80)
