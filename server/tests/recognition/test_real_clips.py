"""The whole pipeline on dataset clips that the committed model was not trained on."""

from concurrent.futures import ThreadPoolExecutor

import cv2
import pytest

from anamel.recognition.learning import extract_template
from anamel.recognition.segments import Framing, Mode
from anamel.recognition.session import RecognitionSession, translate_video
from anamel.recognition.template import Example
from anamel.recognition.training.extraction import resample_frames
from anamel.recognition.training.pipeline import HELD_OUT_CLIP_NAMES
from anamel.recognition.video import read_video_frames

THANKS_ID = "karsl-293"


@pytest.fixture(scope="module")
def thanks_path(clip_directory):
    return clip_directory / "0293_01_1.mp4"


@pytest.fixture(scope="module")
def thanks_frames(thanks_path):
    return list(read_video_frames(thanks_path))


def translate_frames(session, frames):
    segments = [each for frame in frames for each in session.push_frame(*frame).segments]
    return [segment.sign_id for segment in segments + session.finish()]


@pytest.mark.parametrize("name", HELD_OUT_CLIP_NAMES)
def test_held_out_clip_is_translated_confidently(model, clip_directory, name):
    (segment,) = translate_video(model, Mode.WORDS, clip_directory / name)

    assert segment.sign_id == f"karsl-{int(name[:4])}"
    assert segment.confidence >= 0.5


def test_mirrored_clip_is_translated(model, thanks_frames):
    frames = [(image[:, ::-1], time_ms) for image, time_ms in thanks_frames]

    assert translate_frames(RecognitionSession(model, Mode.WORDS), frames) == [THANKS_ID]


def test_clip_at_five_frames_per_second_is_translated(model, thanks_frames):
    frames = resample_frames(thanks_frames, 5)

    assert translate_frames(RecognitionSession(model, Mode.WORDS), frames) == [THANKS_ID]


def test_resolution_may_change_during_a_sign(model, thanks_frames):
    frames = [
        (cv2.resize(image, None, fx=2, fy=2) if time_ms > 600 else image, time_ms)
        for image, time_ms in thanks_frames
    ]

    assert translate_frames(RecognitionSession(model, Mode.WORDS), frames) == [THANKS_ID]


def test_sessions_in_parallel_threads_do_not_disturb_each_other(model, thanks_frames):
    sessions = [RecognitionSession(model, Mode.WORDS) for _ in range(3)]

    with ThreadPoolExecutor(len(sessions)) as executor:
        results = list(executor.map(translate_frames, sessions, [thanks_frames] * 3))

    assert results == [[THANKS_ID]] * 3


@pytest.mark.parametrize("mode", Mode)
def test_person_at_rest_yields_nothing(model, thanks_frames, mode):
    session = RecognitionSession(model, mode)
    image, _ = thanks_frames[0]

    assert translate_frames(session, [(image, 100 * index) for index in range(15)]) == []
    assert session.push_frame(image, 1500).framing is Framing.NO_HANDS


def test_photo_of_only_a_hand_is_read_as_its_letter(model, dataset_directory):
    image = cv2.imread(str(dataset_directory / "arsl21l" / "images" / "01_04.jpg"))[..., ::-1]
    frames = [(image, 100 * index) for index in range(6)]

    assert translate_frames(RecognitionSession(model, Mode.LETTERS), frames) == ["karsl-33"]


def test_personal_sign_survives_a_model_replacement(model, dataset_directory):
    path = dataset_directory / "egyptian" / "clips" / "esl-02.mp4"
    session = RecognitionSession(
        model, Mode.WORDS, [Example("personal-1", "صباح الخير", extract_template(path))]
    )

    session.replace_model(model)

    assert "personal-1" in translate_frames(session, read_video_frames(path))


def test_known_sign_under_a_new_id_is_a_takeover(model, thanks_path):
    takeovers = model.find_takeovers("community-1", extract_template(thanks_path))

    assert takeovers[0].sign_id == THANKS_ID
