"""Encodes the frames of live tracks as H.264 and AAC in MP4."""

from fractions import Fraction
from pathlib import Path

import av
from av.audio.stream import AudioStream
from av.container import OutputContainer
from av.video.stream import VideoStream

from anamel.features.media.transcoding import FRAME_RATE, scale_to_even_size

LONG_SIDE_PIXELS = 640
AUDIO_SAMPLE_RATE = 48_000
_ENCODER_OPTIONS = {"preset": "ultrafast", "crf": "28", "g": "60"}


class RecordingWriter:
    """Not thread-safe. The file starts at the first video frame, which also sets its shape."""

    def __init__(self, path: Path, has_audio: bool) -> None:
        self._path = path
        self._has_audio = has_audio
        self._output: OutputContainer | None = None
        self._video_stream: VideoStream | None = None
        self._audio_stream: AudioStream | None = None
        self._start_seconds = 0.0
        self._next_frame_index = 0
        self._next_sample_index = 0

    def write_frame(self, frame: av.VideoFrame | av.AudioFrame, seconds: float) -> None:
        """`seconds` is the frame's time on a clock that both tracks share."""
        if isinstance(frame, av.AudioFrame):
            self._write_audio_frame(frame, seconds - self._start_seconds)
            return
        if self._output is None:
            self._open_output(frame.width, frame.height)
            self._start_seconds = seconds
        self._write_video_frame(frame, seconds - self._start_seconds)

    def close(self) -> bool:
        """Finish the file, and return whether it has any video."""
        if self._output is None:
            return False
        with self._output as output:
            for stream in (self._video_stream, self._audio_stream):
                if stream:
                    output.mux(stream.encode(None))
        return True

    def _open_output(self, width: int, height: int) -> None:
        self._output = av.open(str(self._path), "w", "mp4")
        self._video_stream = self._output.add_stream("libx264", FRAME_RATE, _ENCODER_OPTIONS)
        codec = self._video_stream.cctx
        scale = LONG_SIDE_PIXELS / max(width, height)
        codec.width, codec.height = scale_to_even_size(width, height, scale)
        codec.pix_fmt = "yuv420p"
        codec.thread_count = 1
        if self._has_audio:
            self._audio_stream = self._output.add_stream(
                "aac", AUDIO_SAMPLE_RATE, {"aac_coder": "fast"}, layout="mono"
            )

    def _write_video_frame(self, frame: av.VideoFrame, seconds: float) -> None:
        frame_index = round(seconds * FRAME_RATE)
        if not self._output or not self._video_stream or frame_index < self._next_frame_index:
            return
        self._next_frame_index = frame_index + 1
        # The sender changes its resolution with the bandwidth.
        codec = self._video_stream.cctx
        frame = frame.reformat(codec.width, codec.height, "yuv420p")
        frame.pts, frame.time_base = frame_index, Fraction(1, FRAME_RATE)
        frame.pict_type = av.video.frame.PictureType.NONE
        self._output.mux(self._video_stream.encode(frame))

    def _write_audio_frame(self, frame: av.AudioFrame, seconds: float) -> None:
        if not self._output or not self._audio_stream or seconds < 0:
            return
        # A lost packet leaves a gap, which keeps the audio in step with the video.
        frame.pts = max(self._next_sample_index, round(seconds * frame.sample_rate))
        frame.time_base = Fraction(1, frame.sample_rate)
        self._next_sample_index = frame.pts + frame.samples
        self._output.mux(self._audio_stream.encode(frame))
