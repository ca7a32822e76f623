"""Builds the matcher of words mode: the encoder, the examples and the confidence calibration."""

from collections import defaultdict
from collections.abc import Sequence

import numpy as np
from scipy.optimize import minimize

from anamel.recognition.landmarks import Array
from anamel.recognition.matching.confidence import compute_confidence_features
from anamel.recognition.matching.encoder import Encoder
from anamel.recognition.matching.index import (
    ExampleIndex,
    build_index,
    embed_query,
    find_nearest_signs,
)
from anamel.recognition.matching.matcher import SignMatcher
from anamel.recognition.training.encoder_training import TrainingClip, train_encoder
from anamel.recognition.vocabulary import Category, load_vocabulary

NETWORK_COUNT = 1
STEP_COUNT = 400
# How often a sign outside the vocabulary is expected, relative to a known one.
_UNKNOWN_SIGN_WEIGHT = 0.5


def train_matcher(clips: Sequence[TrainingClip], step_count: int = STEP_COUNT) -> SignMatcher:
    """Train on all `clips`. Letters teach the encoder handshapes, but do not become examples."""
    encoder = train_encoder(clips, NETWORK_COUNT, step_count)
    index = index_clips(encoder, _select_words(clips))
    return SignMatcher(encoder, (index,), _calibrate_confidence(clips, step_count))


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
        [clip for clip in clips if clip.sign_id not in withheld_ids], NETWORK_COUNT, step_count
    )
    samples = []
    for signer_id in sorted({clip.signer_id for clip in words}):
        index = index_clips(encoder, [clip for clip in words if clip.signer_id != signer_id])
        for clip in words:
            if clip.signer_id != signer_id or clip.sign_id not in withheld_ids:
                continue
            nearest = find_nearest_signs([index], embed_query(encoder, clip.views[0]))
            samples.append((list(nearest.values()), next(iter(nearest)) == clip.sign_id, 1.0))
            nearest.pop(clip.sign_id, None)
            samples.append((list(nearest.values()), False, _UNKNOWN_SIGN_WEIGHT))
    features = np.array([compute_confidence_features(np.array(row[0])) for row in samples])
    signs = np.array([1.0 if row[1] else -1.0 for row in samples])
    weights = np.array([row[2] for row in samples])
    return minimize(
        lambda coefficients: (
            weights @ np.logaddexp(0, -signs * (features @ coefficients))
            + 1e-3 * coefficients @ coefficients
        ),
        np.zeros(features.shape[1]),
    ).x
