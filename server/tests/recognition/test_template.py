import numpy as np
import pytest

from anamel.recognition.errors import InvalidTemplateError, NoHandsError, NoSignError
from anamel.recognition.landmarks import LandmarkSequence
from anamel.recognition.template import Template
from tests.recognition.factories import (
    REST,
    create_circle_sign,
    create_frames,
    create_template,
    hold_pose,
)

TEMPLATE_BYTES = create_template(create_circle_sign()).to_bytes()


def test_template_is_unchanged_by_serialisation():
    template = create_template(create_circle_sign())

    restored = Template.from_bytes(template.to_bytes())

    np.testing.assert_equal(vars(restored.landmarks), vars(template.landmarks))


@pytest.mark.parametrize(
    "data",
    [b"", b"not a template", TEMPLATE_BYTES[:-20], b"ANMT\x63\x00" + TEMPLATE_BYTES[6:]],
    ids=["empty", "other_format", "truncated", "unknown_version"],
)
def test_damaged_bytes_are_refused(data):
    with pytest.raises(InvalidTemplateError):
        Template.from_bytes(data)


def test_signer_at_rest_is_refused_for_showing_no_hands():
    with pytest.raises(NoHandsError):
        create_template(hold_pose(REST))


def test_hand_without_shoulders_is_refused_for_showing_no_sign():
    frames = create_frames(create_circle_sign(), has_body=False)

    with pytest.raises(NoSignError):
        Template(LandmarkSequence.from_frames(frames))


def test_momentary_raise_is_refused_for_showing_no_sign():
    with pytest.raises(NoSignError):
        create_template(hold_pose(REST) + hold_pose((0, 0), frame_count=1) + hold_pose(REST))


def test_rest_and_a_reach_for_the_phone_are_cut_from_the_sign():
    sign = create_circle_sign()
    reach = hold_pose((-0.2, 0.5), frame_count=4)

    template = create_template(hold_pose(REST) + sign + hold_pose(REST) + reach)

    assert len(template.sign.positions) == len(sign)
