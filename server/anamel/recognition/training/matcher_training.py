"""Builds the matcher of words mode: the encoder and the examples."""

from collections.abc import Sequence

import numpy as np

from anamel.recognition.landmarks import HAND_POINT_COUNT
from anamel.recognition.matching.encoder import EMBEDDING_SIZE, Embeddings, Encoder
from anamel.recognition.matching.features import compute_geometric_features
from anamel.recognition.matching.index import ExampleIndex, build_index
from anamel.recognition.matching.matcher import SignMatcher
from anamel.recognition.matching.trajectory import STEP_COUNT, Trajectory
from anamel.recognition.training.encoder_training import TrainingClip, train_encoder
from anamel.recognition.vocabulary import Category, load_vocabulary

# Training for longer fits the three signers more closely, and other signers less well.
_TRAINING_STEP_COUNT = 400


def train_matcher(clips: Sequence[TrainingClip]) -> SignMatcher:
    """Train on all `clips`. Letters teach the encoder handshapes, but do not become examples."""
    encoder = train_encoder(clips, _TRAINING_STEP_COUNT)
    index = index_clips(encoder, _select_words(clips))
    return SignMatcher(encoder, (index,))


def create_empty_matcher() -> SignMatcher:
    """Return a matcher that knows no word, for a model trained without KArSL.

    It matches added examples by geometric features alone. Its confidence is not calibrated.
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
    return SignMatcher(encoder, (index,))


def index_clips(encoder: Encoder, clips: Sequence[TrainingClip]) -> ExampleIndex:
    return build_index(encoder, [clip.sign_id for clip in clips], [clip.views[0] for clip in clips])


def _select_words(clips: Sequence[TrainingClip]) -> list[TrainingClip]:
    vocabulary = load_vocabulary()
    return [clip for clip in clips if vocabulary[clip.sign_id].category is not Category.LETTERS]
