"""Classifies a fingerspelled letter from one hand. It needs no body in view."""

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
    measure_lengths,
    skip_dropout,
)
from anamel.recognition.vocabulary import get_alphabet

MOVEMENT_FEATURE_COUNT = 3
_DISTANCE_POINTS = [0, 3, 4, 5, 6, 8, 9, 10, 12, 14, 16, 17, 18, 20]


def get_hand_size(points: Array) -> Array:
    """Return the root-mean-square radius of (..., 21, 3) landmarks."""
    return np.sqrt(points.var(axis=-2).sum(axis=-1))


def describe_movement(points: Array) -> Array:
    """Return the sideways travel, downward travel and detour of (frame, 21, 3) landmarks.

    These tell a letter with a hamza or madda from the still letter with the same handshape.
    """
    path = points[..., :2] / get_hand_size(points).mean()
    travel = (path[-1] - path[0]).mean(axis=0)
    steps = np.maximum(measure_lengths(np.diff(path, axis=0)).mean(axis=(1, 2)) - 0.1, 0)
    detour = max(steps.sum() - measure_lengths(path[-1] - path[0]).mean(), 0)
    return np.tanh(np.array([abs(travel[0]), travel[1], detour]) / 2)


def compute_letter_features(points: Array, world_points: Array, movement: Array) -> Array:
    image, world = describe_hand(points), describe_hand(world_points)
    features = [
        flatten_points(normalize_hand(points)),
        image.camera_bones,
        image.orientation,
        measure_point_distances(points, _DISTANCE_POINTS) - 1,
        world.camera_bones,
        measure_point_distances(world_points, _DISTANCE_POINTS) - 1,
        3 * movement,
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

    def classify_hands(
        self, points: Array, world_points: Array, movement: Array | None = None
    ) -> Array:
        """Return (hand, letter) probabilities, in the order of `get_alphabet`, for either hand."""
        movements = np.zeros((len(points), MOVEMENT_FEATURE_COUNT))
        if movement is not None:
            movements += movement
        logits = [
            compute_letter_logits(
                self.parameters,
                compute_letter_features(points * flip, world_points * flip, movements),
            )
            for flip in (1, MIRROR_X)
        ]
        return apply_softmax(np.mean(logits, axis=0))

    def rank_letters(self, points: Array, world_points: Array) -> dict[str, float]:
        """Return the confidence of each letter's sign id, best first, for consecutive frames."""
        movement = describe_movement(points)
        probabilities = self.classify_hands(points, world_points, movement).mean(axis=0)
        alphabet = get_alphabet()
        return {alphabet[row].id: float(probabilities[row]) for row in np.argsort(-probabilities)}
