import numpy as np

from anamel.recognition.animation import create_animation, get_sign_animation
from anamel.recognition.vocabulary import load_vocabulary
from tests.recognition.factories import REST, create_sweep_sign, create_template, hold_pose


def test_every_sign_with_a_usable_clip_has_an_animation():
    missing_ids = [sign_id for sign_id in load_vocabulary() if not get_sign_animation(sign_id)]

    assert missing_ids == ["karsl-307", "karsl-353"]


def test_stored_animations_have_no_missing_point():
    animations = filter(None, map(get_sign_animation, load_vocabulary()))

    assert all(np.abs(animation.points).max() < 4 for animation in animations)


def test_animation_follows_the_hand_and_leaves_out_the_rests():
    sign = create_sweep_sign()

    keyframes = create_animation(create_template(hold_pose(REST) + sign)).to_keyframes()

    assert [keyframe["tMs"] for keyframe in keyframes] == list(range(0, 100 * len(sign), 100))
    first_wrist, last_wrist = (keyframes[index]["hands"][1][0] for index in (0, -1))
    assert first_wrist[0] < -0.8 < 0.6 < last_wrist[0]


def test_unused_hand_is_drawn_at_rest():
    keyframe = create_animation(create_template(create_sweep_sign())).to_keyframes()[0]

    assert np.shape(keyframe["hands"]) == (2, 21, 2)
    assert keyframe["hands"][0][0][1] > 1
