import weakref

import numpy as np
import pytest

from anamel.recognition.errors import InvalidFrameError
from anamel.recognition.segments import Framing, Mode
from anamel.recognition.session import FrameResult, RecognitionSession
from anamel.recognition.tracking.tracker import track_frames
from tests.recognition.factories import create_blank_images

(BLANK_IMAGE,) = create_blank_images(1)


@pytest.fixture
def session(model):
    return RecognitionSession(model, Mode.WORDS)


@pytest.mark.parametrize("mode", Mode)
def test_scene_of_noise_yields_nothing(model, mode):
    session = RecognitionSession(model, mode)
    images = np.random.default_rng(0).integers(256, size=(10, 160, 120, 3), dtype=np.uint8)

    results = [session.push_frame(image, 100 * index) for index, image in enumerate(images)]

    assert results == [FrameResult([], Framing.NOBODY)] * 10
    assert session.finish() == []


@pytest.mark.parametrize(
    "image",
    [BLANK_IMAGE[..., 0], BLANK_IMAGE.astype(float), BLANK_IMAGE[:4]],
    ids=["grey", "float", "tiny"],
)
def test_malformed_frame_is_refused(session, image):
    with pytest.raises(InvalidFrameError):
        session.push_frame(image, 0)


def test_timestamp_that_is_not_a_number_is_refused(session):
    with pytest.raises(InvalidFrameError):
        session.push_frame(BLANK_IMAGE, float("nan"))


def test_frame_is_not_kept(session):
    image = BLANK_IMAGE.copy()
    reference = weakref.ref(image)

    session.push_frame(image, 0)
    del image

    assert reference() is None


@pytest.mark.parametrize(("frame_rate", "expected_count"), [(30, 20), (15, 20), (10, 20), (4, 8)])
def test_at_most_ten_frames_a_second_are_tracked(frame_rate, expected_count):
    frames = ((BLANK_IMAGE, index * 1000 / frame_rate) for index in range(2 * frame_rate))

    assert len(track_frames(frames)) == expected_count
