from pathlib import Path

import numpy as np
import pytest

from anamel.recognition.evaluation.metrics import Outcome, compute_accuracy, count_word_errors
from anamel.recognition.evaluation.word_folds import split_clips
from anamel.recognition.letters import LetterClassifier
from anamel.recognition.matching.matcher import SignMatcher
from anamel.recognition.model import Model
from anamel.recognition.model_file import read_model_file, write_model_file
from anamel.recognition.training.datasets import KarslClip
from anamel.recognition.training.encoder_training import TrainingClip, train_encoder
from anamel.recognition.training.letter_training import LetterSamples, train_letter_classifier
from anamel.recognition.training.matcher_training import (
    create_empty_matcher,
    index_clips,
)
from tests.recognition.factories import (
    OPEN_HAND,
    POINTING_HAND,
    create_circle_sign,
    create_example,
    create_hand,
    create_sweep_sign,
    create_template,
    hold_pose,
)


def test_trained_encoder_recognises_another_take():
    signs = {
        "circle": create_circle_sign(),
        "sweep": create_sweep_sign(),
        "hold": hold_pose((0, 0)),
    }
    clips = [TrainingClip(name, "01", [create_template(each).sign]) for name, each in signs.items()]

    encoder = train_encoder(clips, step_count=5)

    matcher = SignMatcher(encoder, (index_clips(encoder, clips),))
    assert next(iter(matcher.rank_signs(create_template(create_circle_sign(20)).sign))) == "circle"


def test_trained_letter_classifier_separates_its_handshapes():
    hands = np.stack([create_hand(OPEN_HAND), create_hand(POINTING_HAND)])

    classifier = train_letter_classifier(LetterSamples(hands, hands, np.arange(2)), None, 30)

    assert classifier.classify_hands(hands, hands).argmax(axis=1).tolist() == [0, 1]


def test_model_trained_without_karsl_learns_words_from_examples(tmp_path):
    parameters = {"input.bias": np.zeros(1)}
    write_model_file(tmp_path / "model.npz", create_empty_matcher(), LetterClassifier(parameters))
    model = Model.from_parts(*read_model_file(tmp_path / "model.npz"))

    taught_model = model.add_examples([create_example("circle", create_circle_sign())])

    template = create_template(create_circle_sign(20))
    assert model.rank_template(template) == []
    assert taught_model.rank_template(template)[0].sign_id == "circle"


def test_fold_tests_only_words_that_another_signer_made():
    shared, own, other = (
        KarslClip(Path(), number, signer_id, is_core_test=False)
        for number, signer_id in ((100, "01"), (101, "01"), (100, "02"))
    )

    assert split_clips([shared, own, other], "01") == ([other], [shared])


@pytest.mark.parametrize(
    ("actual", "expected_count"), [("abc", 0), ("axc", 1), ("ac", 1), ("abxc", 1), ("", 3)]
)
def test_word_errors_count_each_edit(actual, expected_count):
    assert count_word_errors("abc", actual) == expected_count


def test_clip_without_a_detected_sign_counts_as_an_error():
    assert compute_accuracy([Outcome("a", {"a": 0.9}), Outcome("a", {})]) == 0.5
