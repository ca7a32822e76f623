import av
import pytest

from anamel.stream_server.recording_writer import RecordingWriter
from tests.calls.recording_support import create_audio_frame, create_video_frame
from tests.media.factories import GREEN, RED, is_close_color


def test_change_of_resolution_keeps_one_upright_size(tmp_path):
    writer = RecordingWriter(tmp_path / "video.mp4", (240, 320), 100, has_audio=False)

    for index, size in enumerate([(240, 320), (480, 640), (120, 160)]):
        writer.write_frame(create_video_frame(size), 100 + index / 10)
    writer.close()

    with av.open(tmp_path / "video.mp4") as container:
        images = [frame.to_image() for frame in container.decode(video=0)]
    assert [image.size for image in images] == [(480, 640)] * 3
    assert is_close_color(images[-1].getpixel((240, 40)), RED)
    assert is_close_color(images[-1].getpixel((240, 600)), GREEN)


def test_lost_audio_does_not_shift_later_audio(tmp_path):
    writer = RecordingWriter(tmp_path / "video.mp4", (48, 64), 0, has_audio=True)

    for index in [*range(25), *range(75, 100)]:
        if index % 5 == 0:
            writer.write_frame(create_video_frame(), index * 0.02)
        writer.write_frame(create_audio_frame(), index * 0.02)
    writer.close()

    with av.open(tmp_path / "video.mp4") as container:
        *_frames, last_frame = container.decode(audio=0)
    assert last_frame.time == pytest.approx(2, abs=0.1)
