"""Re-encodes a video as upright H.264 and AAC in MP4."""

import heapq
import math
from collections.abc import Callable, Iterable, Iterator
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from fractions import Fraction
from itertools import chain, pairwise
from pathlib import Path
from typing import Any, TypeAlias

import av
from av.audio.stream import AudioStream
from av.codec.context import Flags
from av.container import InputContainer
from av.filter import Graph
from av.video.codeccontext import VideoCodecContext
from av.video.reformatter import Colorspace
from av.video.stream import VideoStream

from anamel.features.media.inspection import open_video
from anamel.features.media.video_filters import Overlay, build_filter_graph, pull_frames

FRAME_RATE = 30
AUDIO_SAMPLE_RATE = 44_100

Packet: TypeAlias = "av.Packet[Any]"


@dataclass(frozen=True)
class TranscodeOptions:
    # The upright size of the scaled video.
    size: tuple[int, int]
    # Options of FFmpeg's libx264 encoder.
    encoder_options: dict[str, str]
    overlay: Overlay | None = None
    start_seconds: float = 0
    duration_seconds: float = math.inf
    # One H.264 decoder cannot fill several cores, since its frames depend on each other. More
    # than one segment needs a finite duration and no B-frames, and holds the output in memory.
    segment_count: int = 1


@dataclass(frozen=True)
class _Segment:
    """A part of the output, in seconds from its start, that is encoded independently."""

    start_seconds: float
    end_seconds: float


def scale_to_even_size(width: int, height: int, scale: float) -> tuple[int, int]:
    """H.264 in 4:2:0 needs even dimensions."""
    return max(2, round(width * scale / 2) * 2), max(2, round(height * scale / 2) * 2)


def transcode_video(
    source_path: Path,
    output_path: Path,
    options: TranscodeOptions,
    report_progress: Callable[[float], None] = lambda _fraction: None,
) -> None:
    """Write `output_path`, calling `report_progress` on this thread with a value from 0 to 1."""
    with (
        open_video(source_path) as source,
        av.open(str(output_path), "w", "mp4", {"movflags": "+faststart"}) as output,
    ):
        video_stream = output.add_stream("libx264", FRAME_RATE)
        _configure_encoder(video_stream.cctx, options)
        segments = _split_at_keyframes(source, options)
        packets = _encode_video(source_path, video_stream, options, segments, report_progress)
        if source.streams.audio:
            audio_stream = output.add_stream(
                "aac", AUDIO_SAMPLE_RATE, {"aac_coder": "fast"}, layout="mono"
            )
            audio_packets = _encode_audio(source, audio_stream, options)
            packets = heapq.merge(packets, audio_packets, key=_get_packet_seconds)
        for packet in packets:
            output.mux(packet)


def _get_packet_seconds(packet: Packet) -> float:
    return float((packet.dts or 0) * packet.time_base)


def _get_start_time(source: InputContainer, options: TranscodeOptions) -> float:
    """Return the timestamp of `source`, in seconds, at which the output starts."""
    stream = source.streams.video[0]
    return float((stream.start_time or 0) * stream.time_base) + options.start_seconds


def _seek_keyframe(source: InputContainer, time: float) -> None:
    """Move to the last keyframe at or before `time`."""
    stream = source.streams.video[0]
    source.seek(round(time / stream.time_base), stream=stream)


def _split_at_keyframes(source: InputContainer, options: TranscodeOptions) -> list[_Segment]:
    """Return at most `segment_count` segments of similar length."""
    start_time = _get_start_time(source, options)
    starts = {0.0}
    for index in range(1, options.segment_count):
        _seek_keyframe(
            source, start_time + options.duration_seconds * index / options.segment_count
        )
        keyframe = next(source.demux(video=0))
        seconds = float((keyframe.pts or 0) * keyframe.time_base) - start_time
        if 0 < seconds < options.duration_seconds:
            starts.add(seconds)
    return [_Segment(*ends) for ends in pairwise([*sorted(starts), options.duration_seconds])]


def _configure_encoder(encoder: VideoCodecContext, options: TranscodeOptions) -> None:
    """Equal settings give equal parameter sets, so one MP4 header describes every segment."""
    encoder.options = {"g": "60", **options.encoder_options}
    encoder.width, encoder.height = options.overlay.image.size if options.overlay else options.size
    encoder.framerate, encoder.time_base = Fraction(FRAME_RATE), Fraction(1, FRAME_RATE)
    encoder.pix_fmt = "yuv420p"
    encoder.colorspace = Colorspace.ITU709
    encoder.flags |= Flags.global_header
    encoder.thread_type = "AUTO"


def _decode_segment(
    source_path: Path, options: TranscodeOptions, segment: _Segment
) -> Iterator[av.VideoFrame]:
    """Yield at most one frame for each output timestamp, which becomes its `pts`."""
    with open_video(source_path) as source:
        decoder = source.streams.video[0].cctx
        decoder.thread_type = "AUTO"
        # No other frame is predicted from these, so the loss cannot accumulate (0.01 dB of PSNR).
        decoder.options = {"skip_loop_filter": "noref"}
        start_time = _get_start_time(source, options)
        if options.start_seconds or segment.start_seconds:
            _seek_keyframe(source, start_time + segment.start_seconds)

        next_pts = round(segment.start_seconds * FRAME_RATE)
        for frame in source.decode(video=0):
            pts = round(((frame.time or 0) - start_time) * FRAME_RATE)
            # round(x, 0) accepts infinity.
            if pts >= round(segment.end_seconds * FRAME_RATE, 0):
                return
            if pts >= next_pts:
                frame.pts, frame.time_base, next_pts = pts, Fraction(1, FRAME_RATE), pts + 1
                yield frame


def _encode_segment(
    source_path: Path, encoder: VideoCodecContext, options: TranscodeOptions, segment: _Segment
) -> Iterator[Packet]:
    # Keyed by the frame size, which a browser's WebM can change mid-stream.
    graphs: dict[tuple[int, int], Graph] = {}
    for frame in _decode_segment(source_path, options, segment):
        frame_size = (frame.width, frame.height)
        if frame_size not in graphs:
            graphs[frame_size] = build_filter_graph(frame, options.size, options.overlay)
        graphs[frame_size].vpush(frame, at=0)
        for filtered_frame in pull_frames(graphs[frame_size]):
            # Lets the encoder choose its own keyframes.
            filtered_frame.pict_type = av.video.frame.PictureType.NONE
            yield from encoder.encode(filtered_frame)
    yield from encoder.encode(None)


def _encode_video(
    source_path: Path,
    stream: VideoStream,
    options: TranscodeOptions,
    segments: list[_Segment],
    report_progress: Callable[[float], None],
) -> Iterable[Packet]:
    """Encode the first segment on this thread, and each other one on its own."""

    def encode_later_segment(segment: _Segment) -> list[Packet]:
        encoder = av.CodecContext.create("libx264", "w")
        _configure_encoder(encoder, options)
        return list(_encode_segment(source_path, encoder, options, segment))

    packet_count = 0
    with ThreadPoolExecutor() as executor:
        first_packets = _encode_segment(source_path, stream.cctx, options, segments[0])
        later_packets = chain.from_iterable(executor.map(encode_later_segment, segments[1:]))
        for packet in chain(first_packets, later_packets):
            # The segments advance together, so the first one stands for all.
            report_progress(min(_get_packet_seconds(packet) / segments[0].end_seconds, 1))
            packet_count += 1
            packet.stream = stream
            yield packet
    if packet_count == 0:
        raise ValueError(f"No video frame follows start_seconds={options.start_seconds}")


def _encode_audio(
    source: InputContainer, stream: AudioStream, options: TranscodeOptions
) -> Iterator[Packet]:
    start_time = _get_start_time(source, options)
    _seek_keyframe(source, start_time)
    sample_count = 0
    for frame in source.decode(audio=0):
        seconds = (frame.time or 0) - start_time
        if seconds >= options.duration_seconds:
            break
        if seconds >= 0:
            frame.pts, frame.time_base = sample_count, Fraction(1, frame.sample_rate)
            sample_count += frame.samples
            yield from stream.encode(frame)
    yield from stream.encode(None)


def write_poster(video_path: Path, output_path: Path) -> None:
    """Save the keyframe before the middle of the upright `video_path` as a JPEG."""
    with open_video(video_path) as container:
        container.seek((container.duration or 0) // 2)
        next(container.decode(video=0)).to_image().save(output_path, "JPEG", quality=80)
