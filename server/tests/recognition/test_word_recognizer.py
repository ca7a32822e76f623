import pytest

from anamel.recognition.segments import Framing
from anamel.recognition.word_recognizer import MAX_SPAN_MS, WordRecognizer
from tests.recognition.factories import (
    FRAME_INTERVAL_MS,
    REST,
    create_circle_sign,
    create_frames,
    create_sweep_sign,
    hold_pose,
    move_hand,
    recognize_frames,
)

CIRCLE = create_circle_sign()
SWEEP = create_sweep_sign()


@pytest.fixture
def recognizer(taught_model):
    return WordRecognizer(taught_model)


def recognize_sign_ids(recognizer, poses, **options):
    frames = create_frames(poses, **options)
    return [segment.sign_id for segment in recognize_frames(recognizer, frames)]


def push_poses(recognizer, poses):
    return [each for frame in create_frames(poses) for each in recognizer.push_landmarks(frame)]


def test_signer_at_rest_yields_nothing(recognizer):
    assert recognize_sign_ids(recognizer, hold_pose(REST, frame_count=30)) == []


def test_hand_lying_still_and_low_yields_nothing(recognizer):
    assert recognize_sign_ids(recognizer, hold_pose((-0.2, 0.9), frame_count=30)) == []


def test_momentary_raise_yields_nothing(recognizer):
    poses = hold_pose(REST) + hold_pose((0, 0), frame_count=2) + hold_pose(REST)

    assert recognize_sign_ids(recognizer, poses) == []


def test_sign_is_emitted_when_the_hand_comes_to_rest(recognizer):
    (segment,) = push_poses(recognizer, CIRCLE + hold_pose(REST, frame_count=3))

    assert (segment.sign_id, segment.t_ms) == ("circle", (len(CIRCLE) - 1) * FRAME_INTERVAL_MS)


def test_sign_is_emitted_once_while_the_hand_stays_raised(recognizer):
    segments = push_poses(recognizer, CIRCLE + hold_pose(*CIRCLE[-1], frame_count=50))

    assert [segment.sign_id for segment in segments] == ["circle"]


def test_open_sign_is_emitted_by_finish(recognizer):
    push_poses(recognizer, CIRCLE)

    assert [segment.sign_id for segment in recognizer.finish()] == ["circle"]


def test_lowering_the_hand_after_a_pause_is_not_another_sign(recognizer):
    position, curls = CIRCLE[-1]
    poses = CIRCLE + hold_pose(position, curls) + move_hand(position, REST, curls, 7)

    assert recognize_sign_ids(recognizer, poses + hold_pose(REST)) == ["circle"]


def test_signs_separated_by_a_raised_pause_are_both_recognised(recognizer):
    transition = move_hand(CIRCLE[-1][0], SWEEP[0][0], frame_count=3)
    poses = CIRCLE + hold_pose(*CIRCLE[-1]) + transition + SWEEP

    assert recognize_sign_ids(recognizer, poses) == ["circle", "sweep"]


def test_signs_separated_by_a_brief_pause_are_split(recognizer):
    poses = CIRCLE + hold_pose(*CIRCLE[-1], frame_count=1) + SWEEP

    assert recognize_sign_ids(recognizer, poses) == ["circle", "sweep"]


def test_sign_repeated_after_a_rest_is_emitted_twice(recognizer):
    assert recognize_sign_ids(recognizer, CIRCLE + hold_pose(REST) + CIRCLE) == ["circle"] * 2


def test_sign_is_recognised_at_five_frames_per_second(recognizer):
    assert recognize_sign_ids(recognizer, CIRCLE[::2], interval_ms=200) == ["circle"]


def test_endless_movement_is_cut_at_the_maximum_span(recognizer):
    frame_count = MAX_SPAN_MS // FRAME_INTERVAL_MS + 1

    assert push_poses(recognizer, (CIRCLE[:-1] * 10)[:frame_count]) != []


@pytest.mark.parametrize(
    ("position", "has_body", "expected"),
    [
        ((0, 0), True, Framing.HANDS_VISIBLE),
        (REST, True, Framing.NO_HANDS),
        ((0, 0), False, Framing.NOBODY),
    ],
)
def test_framing_describes_the_latest_frame(recognizer, position, has_body, expected):
    recognizer.push_landmarks(create_frames(hold_pose(position), has_body=has_body)[0])

    assert recognizer.framing is expected
