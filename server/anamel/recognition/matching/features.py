"""Per-step features of a batch of resampled trajectories."""

from typing import NamedTuple

import numpy as np

from anamel.recognition.handshape import (
    FINGERTIPS,
    MIRROR_X,
    HandGeometry,
    describe_hand,
    flatten_points,
    measure_point_distances,
)
from anamel.recognition.landmarks import Array
from anamel.recognition.layers import apply_softmax, measure_lengths
from anamel.recognition.matching.trajectory import STEP_COUNT, Trajectory, get_raised_weights

_TRACKED_POINTS = [0, 4, 8, 12, 20]
_LEADING_FINGERTIPS = [4, 8, 12]
_OSCILLATION_WINDOWS = apply_softmax(
    -(((np.arange(STEP_COUNT)[:, None] - np.arange(1, STEP_COUNT - 1)) / 4) ** 2)
)
_HAND_WEIGHTS = np.array([[0.7], [1.0]], np.float32)
_TO_RIGHT_HANDS = np.stack([MIRROR_X, np.ones(3, np.float32)])[:, None]


class EncoderInputs(NamedTuple):
    handshapes: Array
    """(batch, step, 2, features)"""
    raised_weights: Array
    """(batch, step, 2, 1)"""
    movement: Array
    """(batch, step, features)"""


def _saturate(vectors: Array, half_length: float) -> Array:
    """Limit vectors to unit length, so that near and slow things count more than far and fast."""
    return vectors / (half_length + measure_lengths(vectors))


def _get_tracked_points(batch: Trajectory) -> Array:
    return batch.positions[..., None, :] + batch.shapes[..., _TRACKED_POINTS, :2]


def _measure_oscillation(points: Array) -> Array:
    """Return how much (batch, step, 2, point, 2) `points` go back and forth around each step."""
    moves = np.diff(points, axis=1)
    reversals = np.sqrt(np.maximum(-(moves[:, 1:] * moves[:, :-1]).sum(axis=-1), 0)).mean(axis=-1)
    return _saturate((_OSCILLATION_WINDOWS @ reversals)[..., None], 0.008)


def _describe_hands(batch: Trajectory) -> tuple[HandGeometry, HandGeometry]:
    return (
        describe_hand(batch.shapes * _TO_RIGHT_HANDS),
        describe_hand(batch.world_shapes * _TO_RIGHT_HANDS),
    )


def compute_encoder_inputs(batch: Trajectory) -> EncoderInputs:
    image, world = _describe_hands(batch)
    handshapes = [
        image.camera_bones,
        image.palm_bones,
        1.5 * image.orientation,
        world.palm_bones,
        world.orientation,
        0.7 * measure_point_distances(batch.shapes, FINGERTIPS),
        batch.scores[..., None],
    ]
    positions = batch.positions
    raised = get_raised_weights(positions)[..., None]
    points = _get_tracked_points(batch)
    other_palms = positions[:, :, ::-1, None]
    movement = [
        1.5 * positions,
        raised,
        1.5 * raised * flatten_points(_saturate(points - batch.nose[:, :, None, None], 0.4)),
        raised * flatten_points(_saturate(np.gradient(points, axis=1), 0.06)),
        1.5 * raised * _measure_oscillation(points),
        2 * raised * _saturate(positions - positions.mean(axis=1, keepdims=True), 0.2),
        raised.prod(axis=2, keepdims=True) * flatten_points(_saturate(points - other_palms, 0.3)),
    ]
    return EncoderInputs(
        np.concatenate(handshapes, axis=-1, dtype=np.float32),
        raised.astype(np.float32),
        flatten_points(np.concatenate(movement, axis=-1, dtype=np.float32)),
    )


def compute_geometric_features(batch: Trajectory) -> Array:
    """Return (batch, step, features), weighted so that Euclidean distance compares two steps."""
    image, world = _describe_hands(batch)
    positions = batch.positions
    raised = get_raised_weights(positions)[..., None]
    fingertips = positions + batch.shapes[..., _LEADING_FINGERTIPS, :2].mean(axis=-2)
    both_raised = raised.prod(axis=2, keepdims=True)
    features = [
        0.18 * raised * image.camera_bones,
        0.18 * raised * image.palm_bones,
        0.3 * raised * image.orientation,
        0.12 * raised * world.camera_bones,
        0.12 * raised * world.palm_bones,
        0.15 * raised * world.orientation,
        positions,
        0.7 * raised,
        raised * _saturate(fingertips - batch.nose[:, :, None], 0.4),
        0.6 * raised * _saturate(np.gradient(fingertips, axis=1), 0.05),
        raised * (positions - positions.mean(axis=1, keepdims=True)),
        1.5 * raised * _measure_oscillation(_get_tracked_points(batch)),
        0.7 * both_raised * _saturate(positions - positions[:, :, ::-1], 0.4),
    ]
    return flatten_points(np.concatenate(features, axis=-1, dtype=np.float32) * _HAND_WEIGHTS)
