"""Segments of a 6 s clip whose frames show their index, with a keyframe each second."""

import av
import numpy as np
import pytest

from anamel.features.invites.rendering import ENCODER_OPTIONS
from anamel.features.media.transcoding import TranscodeOptions, transcode_video
from tests.media.factories import build_video

SIZE = (144, 64)
BIT_WIDTH = 16
BIT_VALUES = 2 ** np.arange(SIZE[0] // BIT_WIDTH)


def draw_index(index):
    """One black or white column for each bit."""
    row = np.where(index & BIT_VALUES, 255, 0).astype(np.uint8).repeat(BIT_WIDTH)
    return av.VideoFrame.from_ndarray(np.tile(row, (SIZE[1], 1)), format="gray")


def read_index(frame):
    row = frame.to_ndarray(format="gray")[0, BIT_WIDTH // 2 :: BIT_WIDTH]
    return BIT_VALUES[row > 128].sum()


def write_clip(path, codec, frame_rate):
    codec_options = {"x265-params": "log-level=none:pools=none"} if "265" in codec else {}
    with av.open(str(path), "w") as output:
        stream = output.add_stream(codec, frame_rate, {"g": str(frame_rate), **codec_options})
        stream.cctx.width, stream.cctx.height = SIZE
        for index in range(6 * frame_rate):
            output.mux(stream.encode(draw_index(index)))
        output.mux(stream.encode(None))


def transcode_in_segments(source_path, start_seconds, duration_seconds, **keywords):
    output_path = source_path.with_name("output.mp4")
    options = TranscodeOptions(
        SIZE, ENCODER_OPTIONS, None, start_seconds, duration_seconds, segment_count=3
    )
    transcode_video(source_path, output_path, options, **keywords)
    return av.open(str(output_path))


@pytest.mark.parametrize("start_seconds", [0, 1.4])
@pytest.mark.parametrize(
    ("name", "codec", "frame_rate"),
    [
        ("clip.mp4", "libx264", 30),
        ("clip.mp4", "libx264", 60),
        ("clip.mov", "libx265", 30),
        ("clip.webm", "libvpx", 30),
    ],
)
def test_segments_join_without_a_lost_or_repeated_frame(
    tmp_path, name, codec, frame_rate, start_seconds
):
    write_clip(tmp_path / name, codec, frame_rate)

    with transcode_in_segments(tmp_path / name, start_seconds, 4.5) as output:
        frames = list(output.decode(video=0))

    expected_times = np.arange(135) / 30
    source_times = [read_index(frame) / frame_rate for frame in frames]
    assert [frame.time for frame in frames] == pytest.approx(expected_times)
    # At 60 fps, either of two source frames may fill an output frame.
    assert source_times == pytest.approx(start_seconds + expected_times, abs=0.02)


def test_progress_rises_to_one(tmp_path):
    write_clip(tmp_path / "clip.mp4", "libx264", 30)
    fractions = []

    transcode_in_segments(tmp_path / "clip.mp4", 0, 6, report_progress=fractions.append).close()

    assert fractions == sorted(fractions)
    assert (fractions[0], fractions[-1]) == (0, 1)


def test_audio_is_trimmed_with_the_video(tmp_path):
    (tmp_path / "clip.mp4").write_bytes(build_video(seconds=4, has_audio=True))

    with transcode_in_segments(tmp_path / "clip.mp4", 1, 2) as output:
        seconds = sum(frame.samples / frame.sample_rate for frame in output.decode(audio=0))

    assert seconds == pytest.approx(2, abs=0.1)


def test_range_without_a_frame_is_refused(tmp_path):
    write_clip(tmp_path / "clip.mp4", "libx264", 30)

    with pytest.raises(ValueError, match="No video frame"):
        transcode_in_segments(tmp_path / "clip.mp4", 7, 1)
