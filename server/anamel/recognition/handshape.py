"""Descriptions of one hand that do not depend on its position or size."""

from typing import NamedTuple

import numpy as np

from anamel.recognition.landmarks import Array
from anamel.recognition.layers import measure_lengths, normalize_vectors

MIRROR_X = np.array([-1, 1, 1], np.float32)
FINGERTIPS = [4, 8, 12, 16, 20]
_PARENT_POINTS = [0, 1, 2, 3, 0, 5, 6, 7, 0, 9, 10, 11, 0, 13, 14, 15, 0, 17, 18, 19]
_KNUCKLES = [5, 9, 13, 17]


class HandGeometry(NamedTuple):
    camera_bones: Array
    """(..., 60): unit bone vectors on the camera's axes."""
    palm_bones: Array
    """(..., 60): the same on the palm's axes, so independent of how the hand is turned."""
    orientation: Array
    """(..., 9): the palm's axes."""


def flatten_points(points: Array) -> Array:
    return points.reshape(*points.shape[:-2], points.shape[-2] * points.shape[-1])


def describe_hand(points: Array) -> HandGeometry:
    """Describe (..., 21, 3) landmarks of a right hand."""
    bones = normalize_vectors(points[..., 1:, :] - points[..., _PARENT_POINTS, :])
    along = normalize_vectors(points[..., _KNUCKLES, :].mean(axis=-2) - points[..., 0, :])
    normal = normalize_vectors(np.cross(points[..., 5, :] - points[..., 17, :], along))
    axes = np.stack([np.cross(along, normal), along, normal], axis=-1)
    return HandGeometry(flatten_points(bones), flatten_points(bones @ axes), flatten_points(axes))


def normalize_hand(points: Array) -> Array:
    """Centre (..., 21, 3) landmarks and scale them to a root-mean-square radius of 1."""
    centered = points - points.mean(axis=-2, keepdims=True)
    return centered / measure_lengths(flatten_points(centered))[..., None] * points.shape[-2] ** 0.5


def measure_point_distances(points: Array, point_indices: list[int]) -> Array:
    """Return the distance between every pair of `point_indices`, relative to the hand's size."""
    selected = normalize_hand(points)[..., point_indices, :]
    first, second = np.triu_indices(len(point_indices), 1)
    return measure_lengths(selected[..., first, :] - selected[..., second, :])[..., 0]
