import pytest

from anamel.recognition.model import Model
from anamel.recognition.model_file import MODEL_PATH, read_model_file, write_model_file
from anamel.recognition.template import Example
from tests.recognition.factories import (
    create_circle_sign,
    create_example,
    create_sweep_sign,
    create_template,
    hold_pose,
    mirror_template,
)

SLOW_CIRCLE = create_template(create_circle_sign(frame_count=20))


def test_new_sign_is_recognised_from_one_example(taught_model):
    best = taught_model.rank_template(SLOW_CIRCLE)[0]

    assert (best.sign_id, best.text) == ("circle", "text of circle")
    assert best.confidence > 0.5


def test_unknown_sign_is_not_confident(model):
    assert model.rank_template(SLOW_CIRCLE)[0].confidence < 0.5


def test_left_handed_take_matches_a_right_handed_example(taught_model):
    assert taught_model.rank_template(mirror_template(SLOW_CIRCLE))[0].sign_id == "circle"


def test_long_final_hold_does_not_change_the_sign(taught_model):
    sign = create_circle_sign()
    template = create_template(sign + hold_pose(*sign[-1], frame_count=70))

    assert taught_model.rank_template(template)[0].sign_id == "circle"


def test_regional_variant_is_recognised_under_the_vocabulary_text(model):
    variant_model = model.add_examples([create_example("karsl-293", create_circle_sign())])

    best = variant_model.rank_template(SLOW_CIRCLE)[0]

    assert (best.sign_id, best.text) == ("karsl-293", "شكراً")


def test_adding_an_example_leaves_the_original_model_unchanged(model):
    expected = model.rank_template(SLOW_CIRCLE)

    model.add_examples([create_example("circle", create_circle_sign())])

    assert model.rank_template(SLOW_CIRCLE) == expected


def test_added_example_does_not_affect_another_added_example(model, taught_model):
    alone = model.add_examples([create_example("circle", create_circle_sign())])

    offset = taught_model.matcher.indexes[-1].offsets[0]

    assert offset == pytest.approx(alone.matcher.indexes[-1].offsets[0], abs=1e-4)


def test_example_of_a_letter_is_ignored(model):
    assert model.add_examples([create_example("karsl-33", create_circle_sign())]) is model


@pytest.mark.parametrize("is_mirrored", [False, True])
def test_left_and_right_are_told_apart_despite_mirroring(model, is_mirrored):
    leftward = create_template(create_sweep_sign())
    rightward = mirror_template(leftward)
    directions = model.add_examples(
        [Example("karsl-287", "", leftward), Example("karsl-288", "", rightward)]
    )

    best = directions.rank_template(rightward if is_mirrored else leftward)[0]

    assert best.sign_id == ("karsl-288" if is_mirrored else "karsl-287")


def test_ranking_is_five_descending_probabilities(model):
    confidences = [candidate.confidence for candidate in model.rank_template(SLOW_CIRCLE)]

    assert len(confidences) == 5
    assert confidences == sorted(confidences, reverse=True)
    assert sum(confidences) <= 1


def test_copy_of_a_single_example_under_another_id_is_a_takeover(model):
    circle_model = model.add_examples([create_example("circle", create_circle_sign())])

    takeovers = circle_model.find_takeovers("impostor", SLOW_CIRCLE)

    assert [takeover.sign_id for takeover in takeovers] == ["circle"]


def test_another_take_of_the_same_sign_is_no_takeover(taught_model):
    assert taught_model.find_takeovers("circle", SLOW_CIRCLE) == []


def test_sign_unlike_any_other_is_no_takeover(model):
    assert model.find_takeovers("circle", SLOW_CIRCLE) == []


def test_model_ranks_alike_after_being_written_and_read(model, tmp_path):
    write_model_file(tmp_path / "model.npz", model.matcher, model.letter_classifier)

    restored = Model.from_parts(*read_model_file(tmp_path / "model.npz"))

    expected, actual = (each.rank_template(SLOW_CIRCLE)[0] for each in (model, restored))
    assert actual.sign_id == expected.sign_id
    assert actual.confidence == pytest.approx(expected.confidence, abs=0.01)


def test_committed_model_is_under_twenty_megabytes():
    assert MODEL_PATH.stat().st_size < 20e6
