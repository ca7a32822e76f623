"""Keyframes for drawing a sign as a moving figure. Needs only NumPy.

Points are [x, y] as a viewer sees the signer: the origin is between the shoulders, the unit is
one shoulder width, and y points down. Pairs list the signer's left side first.
"""

from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import TypedDict

import numpy as np

from anamel.recognition.errors import NoSignError
from anamel.recognition.handshape import flatten_points
from anamel.recognition.landmarks import (
    EARS,
    ELBOWS,
    NOSE,
    SHOULDERS,
    Array,
    LandmarkSequence,
    get_body_scale,
    get_shoulder_center,
    is_present,
)
from anamel.recognition.matching.trajectory import (
    REST_DEPTH,
    build_trajectory,
    find_active_span,
    interpolate,
)
from anamel.recognition.template import Template

ANIMATIONS_PATH = Path(__file__).parent / "data" / "animations.npz"
_STORAGE_SCALE = 1000
_MAX_UPPER_ARM_LENGTH = 1.0
_RESTING_ELBOWS = np.array([[0.62, 0.8], [-0.62, 0.8]])

Point = list[float]


class Keyframe(TypedDict):
    tMs: int
    face: Point
    shoulders: list[Point]
    elbows: list[Point]
    hands: list[list[Point]]
    """Two hands of 21 points in MediaPipe's order. Both are present in every keyframe."""


@dataclass(frozen=True)
class Animation:
    times_ms: Array
    points: Array
    """(keyframe, 47, 2): the face, two shoulders, two elbows and two hands."""

    def to_keyframes(self) -> list[Keyframe]:
        rounded = self.points.astype(float).round(3).tolist()
        return [
            Keyframe(
                tMs=int(time_ms),
                face=points[0],
                shoulders=points[1:3],
                elbows=points[3:5],
                hands=[points[5:26], points[26:47]],
            )
            for time_ms, points in zip(self.times_ms, rounded, strict=True)
        ]


def get_sign_animation(sign_id: str) -> Animation | None:
    """Return the animation of a sign of the base vocabulary, or None for any other id."""
    return _load_animations().get(sign_id)


def create_animation(template: Template) -> Animation:
    sequence = template.landmarks
    trajectory = build_trajectory(sequence)
    span = find_active_span(trajectory) if trajectory else None
    if trajectory is None or span is None:
        raise NoSignError("template holds no raised hand")
    body = _get_smooth_body(sequence)
    is_resting = trajectory.positions[..., 1] >= REST_DEPTH - 0.01
    is_unseen = ~trajectory.shapes.any(axis=(-2, -1))
    shapes = np.where(
        (is_resting | is_unseen)[..., None, None],
        _create_resting_hands(),
        trajectory.shapes[..., :2],
    )
    hands = trajectory.positions[..., None, :] + shapes
    shoulders = body[:, SHOULDERS]
    upper_arms = np.where(is_resting[..., None], _RESTING_ELBOWS, body[:, ELBOWS]) - shoulders
    lengths = np.linalg.norm(upper_arms, axis=-1, keepdims=True)
    elbows = shoulders + upper_arms / np.maximum(lengths / _MAX_UPPER_ARM_LENGTH, 1)
    face = body[:, [NOSE, *EARS]].mean(axis=1, keepdims=True)
    points = np.concatenate([face, shoulders, elbows, hands[:, 0], hands[:, 1]], axis=1)[span]
    padded = np.concatenate([points[:1], points, points[-1:]])
    smoothed = 0.15 * padded[:-2] + 0.7 * points + 0.15 * padded[2:]
    return Animation(np.round(sequence.times_ms[span] - sequence.times_ms[span][0]), smoothed)


def _get_smooth_body(sequence: LandmarkSequence) -> Array:
    """Return body points in shoulder widths, interpolated between their estimates."""
    is_repeated = np.append(False, (sequence.body[1:] == sequence.body[:-1]).all(axis=(1, 2)))
    is_known = is_present(sequence.body) & ~is_repeated
    body = interpolate(sequence.body[is_known], sequence.times_ms[is_known], sequence.times_ms)
    return (body[..., :2] - get_shoulder_center(body)[:, None]) / np.median(get_body_scale(body))


def _create_resting_hands() -> Array:
    """Return (2, 21, 2) relaxed hands, fingers down, relative to their palm centres."""
    joints = np.arange(4)[:, None]
    thumb = np.array([0.05, -0.11]) + joints * [0.02, 0.045]
    fingers = [
        np.array([x, 0.03]) + joints * [-0.004, length]
        for x, length in ((0.055, 0.045), (0.018, 0.05), (-0.018, 0.046), (-0.052, 0.036))
    ]
    right_hand = np.concatenate([[[0.0, -0.16]], thumb, *fingers])
    return np.stack([right_hand * [-1, 1], right_hand])


def write_animations(path: Path, animations: dict[str, Animation]) -> None:
    """Store one row per keyframe: its time, then its points."""
    tables = {
        sign_id: np.column_stack(
            [animation.times_ms, flatten_points(animation.points) * _STORAGE_SCALE]
        )
        .round()
        .astype(np.int16)
        for sign_id, animation in animations.items()
    }
    np.savez_compressed(path, **tables)


@cache
def _load_animations() -> dict[str, Animation]:
    with np.load(ANIMATIONS_PATH, allow_pickle=False) as archive:
        return {
            sign_id: Animation(
                table[:, 0], table[:, 1:].reshape(len(table), -1, 2) / _STORAGE_SCALE
            )
            for sign_id, table in archive.items()
        }
