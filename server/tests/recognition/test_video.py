import numpy as np
import pytest

from anamel.recognition.errors import InvalidVideoError, NoHandsError, VideoTooLongError
from anamel.recognition.learning import extract_template
from anamel.recognition.video import read_video_frames
from tests.recognition.factories import create_blank_images, write_video


@pytest.mark.parametrize(
    ("name", "codec"), [("a.mp4", "libx264"), ("a.mov", "libx264"), ("a.webm", "libvpx")]
)
def test_supported_container_yields_timed_frames(tmp_path, name, codec):
    path = write_video(tmp_path / name, create_blank_images(3), codec=codec)

    assert [round(time_ms) for _, time_ms in read_video_frames(path)] == [0, 100, 200]


def test_rotation_metadata_is_applied(tmp_path):
    image = np.zeros((48, 64, 3), np.uint8)
    image[:, :16] = 255
    path = write_video(tmp_path / "portrait.mp4", [image], rotation=-90)

    ((upright, _),) = read_video_frames(path)

    assert upright.shape == (64, 48, 3)
    assert upright[:12].min() > 200


def test_other_container_is_refused_whatever_its_extension(tmp_path):
    path = write_video(tmp_path / "a.avi", create_blank_images(3), codec="mpeg4")

    with pytest.raises(InvalidVideoError):
        list(read_video_frames(path.rename(tmp_path / "a.mp4")))


@pytest.mark.parametrize("content", [b"", b"plain text", b"\x1a\x45\xdf\xa3 truncated"])
def test_file_that_is_not_a_video_is_refused(tmp_path, content):
    (tmp_path / "a.mp4").write_bytes(content)

    with pytest.raises(InvalidVideoError, match=r"a\.mp4"):
        list(read_video_frames(tmp_path / "a.mp4"))


def test_missing_file_is_refused(tmp_path):
    with pytest.raises(InvalidVideoError, match="No such file"):
        list(read_video_frames(tmp_path / "missing.mp4"))


def test_video_of_an_empty_scene_gives_no_template(tmp_path):
    with pytest.raises(NoHandsError):
        extract_template(write_video(tmp_path / "a.mp4", create_blank_images(3)))


def test_video_over_the_maximum_duration_gives_no_template(tmp_path):
    with pytest.raises(VideoTooLongError):
        extract_template(write_video(tmp_path / "a.mp4", create_blank_images(5)), 300)
