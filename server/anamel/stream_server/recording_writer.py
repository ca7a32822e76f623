"""Encodes the frames of live tracks as H.264 and AAC in fragmented MP4."""

from fractions import Fraction
from pathlib import Path

import av

from anamel.features.media.transcoding import FRAME_RATE, scale_to_even_size

LONG_SIDE_PIXELS = 640
AUDIO_SAMPLE_RATE = 48_000
_ENCODER_OPTIONS = {"preset": "ultrafast", "crf": "28", "g": "60"}
# Each second reaches the file as a self-contained fragment, which survives a killed process.
_CONTAINER_OPTIONS = {
    "movflags": "empty_moov+default_base_moof",
    "frag_duration": "1000000",
    "max_interleave_delta": "1000000",
    "flush_packets": "1",
}


class RecordingWriter:
    """Not thread-safe. Times are in seconds, on a clock that both tracks share."""

    def __init__(
        self, path: Path, source_size: tuple[int, int], start_seconds: float, has_audio: bool
    ) -> None:
        self._start_seconds = start_seconds
        self._next_frame_index = 0
        self._next_sample_index = 0
        self._output = av.open(str(path), "w", "mp4", container_options=_CONTAINER_OPTIONS)
        self._video_stream = self._output.add_stream("libx264", FRAME_RATE, _ENCODER_OPTIONS)
        codec = self._video_stream.cctx
        scale = LONG_SIDE_PIXELS / max(source_size)
        codec.width, codec.height = scale_to_even_size(*source_size, scale)
        codec.pix_fmt = "yuv420p"
        codec.thread_count = 1
        self._audio_stream = (
            self._output.add_stream("aac", AUDIO_SAMPLE_RATE, {"aac_coder": "fast"}, layout="mono")
            if has_audio
            else None
        )

    def write_frame(self, frame: av.VideoFrame | av.AudioFrame, seconds: float) -> None:
        if isinstance(frame, av.AudioFrame):
            self._write_audio_frame(frame, seconds - self._start_seconds)
        else:
            self._write_video_frame(frame, seconds - self._start_seconds)

    def close(self) -> None:
        with self._output as output:
            for stream in (self._video_stream, self._audio_stream):
                if stream:
                    output.mux(stream.encode(None))

    def _write_video_frame(self, frame: av.VideoFrame, seconds: float) -> None:
        frame_index = round(seconds * FRAME_RATE)
        if frame_index < self._next_frame_index:
            return
        self._next_frame_index = frame_index + 1
        # The sender changes its resolution with the bandwidth.
        codec = self._video_stream.cctx
        frame = frame.reformat(codec.width, codec.height, "yuv420p")
        frame.pts, frame.time_base = frame_index, Fraction(1, FRAME_RATE)
        frame.pict_type = av.video.frame.PictureType.NONE
        self._output.mux(self._video_stream.encode(frame))

    def _write_audio_frame(self, frame: av.AudioFrame, seconds: float) -> None:
        if not self._audio_stream or seconds < 0:
            return
        # A lost packet leaves a gap, which keeps the audio in step with the video.
        frame.pts = max(self._next_sample_index, round(seconds * frame.sample_rate))
        frame.time_base = Fraction(1, frame.sample_rate)
        self._next_sample_index = frame.pts + frame.samples
        self._output.mux(self._audio_stream.encode(frame))
