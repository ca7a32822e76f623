"""Builds the matcher of words mode: the encoder, the examples and the confidence calibration."""

from collections import defaultdict
from collections.abc import Sequence

import numpy as np
from scipy.optimize import minimize

from anamel.recognition.landmarks import HAND_POINT_COUNT, Array
from anamel.recognition.matching.confidence import compute_confidence_features
from anamel.recognition.matching.encoder import EMBEDDING_SIZE, Embeddings, Encoder
from anamel.recognition.matching.features import compute_geometric_features
from anamel.recognition.matching.index import (
    ExampleIndex,
    build_index,
    embed_query,
    find_nearest_signs,
)
from anamel.recognition.matching.matcher import SignMatcher
from anamel.recognition.matching.trajectory import STEP_COUNT, Trajectory
from anamel.recognition.training.encoder_training import TrainingClip, train_encoder
from anamel.recognition.vocabulary import Category, load_vocabulary

TRAINING_STEP_COUNT = 400
_ACCEPTED_UNKNOWN_SHARE = 0.1
_RIDGE_PENALTY = 0.02


def train_matcher(
    clips: Sequence[TrainingClip], step_count: int = TRAINING_STEP_COUNT
) -> SignMatcher:
    """Train on all `clips`. Letters teach the encoder handshapes, but do not become examples."""
    encoder = train_encoder(clips, step_count)
    index = index_clips(encoder, _select_words(clips))
    return SignMatcher(encoder, (index,), _calibrate_confidence(clips, step_count))


def create_empty_matcher() -> SignMatcher:
    """Return a matcher that knows no word, for a model trained without KArSL.

    It matches added examples by geometric features alone. With nothing to calibrate on, it reports
    every match as a guess.
    """
    hands = np.zeros((1, STEP_COUNT, 2, HAND_POINT_COUNT, 3))
    blank = Trajectory(hands[..., 0, :2], hands, hands, hands[..., 0, 0], hands[..., 0, 0, :2])
    feature_count = compute_geometric_features(blank).shape[-1]
    weight = np.random.default_rng(0).normal(
        0, EMBEDDING_SIZE**-0.5, (feature_count, EMBEDDING_SIZE)
    )
    encoder = Encoder(
        None, {"projection.weight": weight, "projection.bias": np.zeros(EMBEDDING_SIZE)}
    )
    embeddings = Embeddings(
        np.zeros((0, 1, STEP_COUNT, EMBEDDING_SIZE)), np.zeros((0, 1, STEP_COUNT))
    )
    index = ExampleIndex(np.zeros(0, str), embeddings, np.zeros(0, bool), np.zeros(0))
    return SignMatcher(encoder, (index,), np.array([-0.1, -1.0, 0.0, 0.0]))


def index_clips(encoder: Encoder, clips: Sequence[TrainingClip]) -> ExampleIndex:
    return build_index(encoder, [clip.sign_id for clip in clips], [clip.views[0] for clip in clips])


def _select_words(clips: Sequence[TrainingClip]) -> list[TrainingClip]:
    vocabulary = load_vocabulary()
    return [clip for clip in clips if vocabulary[clip.sign_id].category is not Category.LETTERS]


def _calibrate_confidence(clips: Sequence[TrainingClip], step_count: int) -> Array:
    """Fit the confidence on signs that a second encoder never saw, signer against signer."""
    words = _select_words(clips)
    signers_by_sign = defaultdict(set)
    for clip in words:
        signers_by_sign[clip.sign_id].add(clip.signer_id)
    shared_sign_ids = [sign_id for sign_id, signers in signers_by_sign.items() if len(signers) > 1]
    withheld_ids = set(shared_sign_ids[::2])
    encoder = train_encoder(
        [clip for clip in clips if clip.sign_id not in withheld_ids], step_count
    )
    known_features, unknown_features, is_correct = [], [], []
    for signer_id in sorted({clip.signer_id for clip in words}):
        index = index_clips(encoder, [clip for clip in words if clip.signer_id != signer_id])
        for clip in words:
            if clip.signer_id == signer_id and clip.sign_id in withheld_ids:
                matches = find_nearest_signs([index], embed_query(encoder, clip.views[0]))
                other_matches = [match for match in matches if match.sign_id != clip.sign_id]
                known_features.append(compute_confidence_features(matches))
                unknown_features.append(compute_confidence_features(other_matches))
                is_correct.append(matches[0].sign_id == clip.sign_id)
    return fit_confidence(
        np.array(known_features), np.array(is_correct), np.array(unknown_features)
    )


def fit_confidence(known_features: Array, is_correct: Array, unknown_features: Array) -> Array:
    """Fit a logistic regression, then set its intercept by the share of unknown signs accepted."""
    features = np.concatenate([known_features, unknown_features])
    targets = np.append(np.where(is_correct, 1, -1), -np.ones(len(unknown_features)))

    def compute_loss(coefficients: Array) -> float:
        log_loss = np.logaddexp(0, -targets * (features @ coefficients)).sum()
        return float(log_loss + _RIDGE_PENALTY * coefficients[1:] @ coefficients[1:])

    coefficients = minimize(compute_loss, np.zeros(features.shape[1])).x
    coefficients[0] -= np.quantile(unknown_features @ coefficients, 1 - _ACCEPTED_UNKNOWN_SHARE)
    return coefficients
