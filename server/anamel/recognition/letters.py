"""Classifies the handshape of a fingerspelled letter. It needs no body in view."""

from dataclasses import dataclass

import numpy as np

from anamel.recognition.handshape import (
    MIRROR_X,
    describe_hand,
    flatten_points,
    measure_point_distances,
    normalize_hand,
)
from anamel.recognition.landmarks import Array
from anamel.recognition.layers import (
    Dropout,
    Parameters,
    apply_dense,
    apply_relu,
    apply_softmax,
    skip_dropout,
)
from anamel.recognition.vocabulary import get_alphabet

_DISTANCE_POINTS = [0, 3, 4, 5, 6, 8, 9, 10, 12, 14, 16, 17, 18, 20]


def get_hand_size(points: Array) -> Array:
    """Return the root-mean-square radius of (..., 21, 3) landmarks."""
    return np.sqrt(points.var(axis=-2).sum(axis=-1))


def compute_letter_features(points: Array, world_points: Array) -> Array:
    image, world = describe_hand(points), describe_hand(world_points)
    features = [
        flatten_points(normalize_hand(points)),
        image.camera_bones,
        image.orientation,
        measure_point_distances(points, _DISTANCE_POINTS) - 1,
        world.camera_bones,
        measure_point_distances(world_points, _DISTANCE_POINTS) - 1,
    ]
    return np.concatenate(features, axis=-1, dtype=np.float32)


def compute_letter_logits(
    parameters: Parameters, features: Array, dropout: Dropout = skip_dropout
) -> Array:
    hidden = dropout(apply_relu(apply_dense(parameters, "input", features)))
    hidden = dropout(apply_relu(apply_dense(parameters, "hidden", hidden)))
    return apply_dense(parameters, "output", hidden)


@dataclass(frozen=True)
class LetterClassifier:
    parameters: Parameters

    def classify_hands(self, points: Array, world_points: Array) -> Array:
        """Return (hand, letter) probabilities, in the order of `get_alphabet`, for either hand."""
        logits = [
            compute_letter_logits(
                self.parameters, compute_letter_features(points * flip, world_points * flip)
            )
            for flip in (1, MIRROR_X)
        ]
        return apply_softmax(np.mean(logits, axis=0))

    def classify_frames(self, points: Array, world_points: Array) -> dict[str, float]:
        """Return the probability of each letter's sign id for several frames of one handshape."""
        probabilities = self.classify_hands(points, world_points).mean(axis=0).tolist()
        return dict(zip((sign.id for sign in get_alphabet()), probabilities, strict=True))
