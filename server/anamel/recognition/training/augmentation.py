"""Random changes that another signer, camera or tracker run could have made to a sign."""

from collections.abc import Sequence
from dataclasses import replace

import numpy as np
from numpy.random import Generator
from scipy.spatial.transform import Rotation

from anamel.recognition.landmarks import Array
from anamel.recognition.matching.trajectory import (
    REST_POSITIONS,
    STEP_COUNT,
    Trajectory,
    get_raised_weights,
    interpolate,
    resample_trajectory,
)

_CAMERA_ROTATION_RADIANS = np.array([0.2, 0.32, 0.1], np.float32)
_WRIST_ROTATION_RADIANS = 0.17
_LANDMARK_NOISE = 0.008
_TRANSITION_PROBABILITY = 0.3
_IDLE_HAND_PROBABILITY = 0.15


def create_rotations(rotation_vectors: Array) -> Array:
    matrices = Rotation.from_rotvec(rotation_vectors.reshape(-1, 3)).as_matrix()
    return matrices.reshape(*rotation_vectors.shape, 3).astype(np.float32)


def _concatenate(parts: Sequence[Trajectory]) -> Trajectory:
    columns = zip(*(part.get_arrays() for part in parts), strict=True)
    return Trajectory(*(np.concatenate(column) for column in columns))


def _create_transition(
    pose: Trajectory, other_sign: Trajectory, generator: Generator
) -> Trajectory:
    """Return the frames that lead to a one-frame `pose`, from rest or from `other_sign`."""
    start = replace(other_sign.select(slice(-1, None)), nose=pose.nose)
    if generator.random() < 0.7:
        is_raised = get_raised_weights(pose.positions)[..., None] > 0.3
        lowered = REST_POSITIONS * np.array([generator.uniform(0, 1.5), 0.75], np.float32)
        start = replace(start, positions=np.where(is_raised, lowered, pose.positions))
    progress = np.linspace(0, 1, generator.integers(1, 4), endpoint=False)
    arrays = _concatenate([start, pose]).get_arrays()
    return Trajectory(*(interpolate(array, np.array([0, 1]), progress) for array in arrays))


def vary_timing(sign: Trajectory, other_sign: Trajectory, generator: Generator) -> Trajectory:
    """Return `sign` resampled, at times with frames dropped, ends cut or transitions added."""
    if generator.random() < 0.2 and len(sign.positions) > 6:
        sign = sign.select(slice(generator.integers(2), None, 2))
    if generator.random() < 0.4:
        count = len(sign.positions)
        start, end = (generator.random(2) * [0.2, 0.25] * count).astype(int)
        sign = sign.select(slice(start, count - end))
    if generator.random() < _TRANSITION_PROBABILITY:
        sign = _concatenate(
            [_create_transition(sign.select(slice(1)), other_sign, generator), sign]
        )
    if generator.random() < _TRANSITION_PROBABILITY:
        transition = _create_transition(sign.select(slice(-1, None)), other_sign, generator)
        sign = _concatenate([sign, transition.select(slice(None, None, -1))])
    log_speeds = np.interp(np.linspace(0, 3, STEP_COUNT), range(4), generator.normal(0, 0.3, 4))
    progress = np.cumsum(np.exp(log_speeds))
    return resample_trajectory(sign, (progress - progress[0]) / (progress[-1] - progress[0]))


def invent_signs(batch: Trajectory, generator: Generator) -> None:
    """In place, turn some pairs (row i and row i + half) into signs that do not exist.

    Both takes get the same change of direction, handshape or palm orientation. This multiplies the
    vocabulary while keeping the real differences between two signers.
    """
    half = len(batch.positions) // 2

    def choose_pairs(probability: float) -> Array:
        rows = np.flatnonzero(generator.random(half) < probability)
        return np.stack([rows, rows + half])

    rows = choose_pairs(0.2)
    for array in batch.get_arrays():
        array[rows] = array[rows][:, :, ::-1]
    rows = choose_pairs(0.3)
    donors = rows // half * half + (rows + 1) % half
    for array in (batch.shapes, batch.world_shapes, batch.scores):
        array[rows, :, 1] = array[donors, :, 1]
    rows = choose_pairs(0.3)
    rotations = create_rotations(generator.normal(0, 0.6, (rows.shape[1], 1, 2, 3)))
    for array in (batch.shapes, batch.world_shapes):
        array[rows] = array[rows] @ rotations


def vary_geometry(batch: Trajectory, generator: Generator) -> Trajectory:
    """Vary the viewpoint, proportions, size of the movement and idle hand of each sign."""

    def draw_noise(*shape: int) -> Array:
        return generator.standard_normal((len(batch.positions), *shape), np.float32)

    rotations = create_rotations(
        draw_noise(1, 1, 3) * _CAMERA_ROTATION_RADIANS
        + draw_noise(1, 2, 3) * _WRIST_ROTATION_RADIANS
    )
    proportions = np.exp(0.08 * draw_noise(1, 2, 1, 3))
    is_seen = batch.shapes != 0
    shapes = (batch.shapes * proportions) @ rotations + _LANDMARK_NOISE * draw_noise(
        1, 2, 21, 3
    ) * is_seen
    world_shapes = (batch.world_shapes * proportions) @ rotations
    world_shapes += 0.4 * _LANDMARK_NOISE * draw_noise(1, 2, 21, 3) * is_seen

    raised = get_raised_weights(batch.positions)[..., None]
    total_weight = raised.sum(axis=(1, 2), keepdims=True) + 1e-3
    center = (batch.positions * raised).sum(axis=(1, 2), keepdims=True) / total_weight
    # Signers agree on a location more closely near the face than in front of the chest.
    face_offset = center - batch.nose.mean(axis=1)[:, None, None]
    spread = 0.085 * np.clip(np.linalg.norm(face_offset, axis=-1, keepdims=True), 0.4, 1.2)
    distortion = np.eye(2) + draw_noise(1, 2, 2) * [[0.12, 0.06], [0.06, 0.12]]
    shift = spread * draw_noise(1, 1, 2) + 0.02 * draw_noise(1, 2, 2)
    body_scale = np.exp(0.07 * draw_noise(1, 1, 2))
    moved = ((batch.positions - center) @ distortion + center + shift) * body_scale
    positions = (batch.positions + (moved - batch.positions) * raised).astype(np.float32)
    nose = batch.nose * body_scale[:, 0] + 0.02 * draw_noise(1, 2)
    varied = Trajectory(positions, shapes, world_shapes, batch.scores.copy(), nose)
    _raise_idle_hands(varied, generator)
    return varied


def _raise_idle_hands(batch: Trajectory, generator: Generator) -> None:
    """In place, show the unused hand of some one-handed signs lying low in another sign's shape."""
    is_one_handed = get_raised_weights(batch.positions)[:, :, 0].mean(axis=1) < 0.3
    is_chosen = generator.random(len(is_one_handed)) < _IDLE_HAND_PROBABILITY
    rows = np.flatnonzero(is_one_handed & is_chosen)
    donors = generator.integers(len(is_one_handed), size=len(rows))
    batch.positions[rows, :, 0] = generator.uniform([0, 0.9], [0.6, 1.3], (len(rows), 1, 2))
    for array in (batch.shapes, batch.world_shapes, batch.scores):
        array[rows, :, 0] = array[donors, :1, 0]
