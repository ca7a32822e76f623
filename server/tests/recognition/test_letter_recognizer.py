import pytest

from anamel.recognition.letter_recognizer import LetterRecognizer
from tests.recognition.factories import (
    HORNED_HAND,
    POINTING_HAND,
    REST,
    create_frames,
    hold_pose,
    move_hand,
    recognize_frames,
)

CENTER = (-0.5, 0.0)
BAA = hold_pose(CENTER, POINTING_HAND, 6)
LAAM_ALIF = hold_pose(CENTER, HORNED_HAND, 6)


@pytest.fixture
def spell_poses(model):
    def spell_text(poses, has_body=False):
        frames = create_frames(poses, has_body=has_body)
        segments = recognize_frames(LetterRecognizer(model), frames)
        return "".join(" " * segment.starts_word + segment.text for segment in segments).strip()

    return spell_text


def test_empty_scene_yields_nothing(spell_poses):
    assert spell_poses(hold_pose(REST)) == ""


def test_hand_in_the_lap_yields_nothing(spell_poses):
    assert spell_poses(hold_pose((-0.4, 1.2), POINTING_HAND), has_body=True) == ""


def test_letter_held_for_seconds_is_emitted_once(spell_poses):
    assert spell_poses(BAA * 6) == "ب"


def test_consecutive_letters_join_into_a_word(spell_poses):
    assert spell_poses(BAA + LAAM_ALIF) == "بلا"


def test_lowering_the_hand_starts_a_new_word(spell_poses):
    assert spell_poses(BAA + hold_pose(REST) + LAAM_ALIF) == "ب لا"


def test_one_lost_frame_neither_repeats_the_letter_nor_ends_the_word(spell_poses):
    assert spell_poses(BAA + hold_pose(REST, frame_count=1) + BAA + LAAM_ALIF) == "بلا"


def test_bounce_doubles_a_letter(spell_poses):
    bounce = move_hand(CENTER, (-0.5, 0.3), POINTING_HAND, 3)

    assert spell_poses(BAA + bounce + BAA) == "بب"


def test_zigzag_turns_a_raised_index_finger_into_hamza(spell_poses):
    zigzag = [((x, 0.0), POINTING_HAND) for x in (-0.5, -0.35, -0.65, -0.35)]

    assert spell_poses(zigzag + BAA) == "ء"


def test_raising_the_hand_into_position_does_not_change_the_letter(spell_poses):
    assert spell_poses(move_hand((-0.1, 1.0), CENTER, POINTING_HAND, 5) + BAA) == "ب"
