"""Landmark containers shared by tracking, training and matching.

Image coordinates are in frame heights: y runs from 0 (top) to 1, x from 0 to the aspect ratio.
A missing body or hand is filled with NaN. Side 0 is the signer's left in an unmirrored frame.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Self

import numpy as np
from numpy.typing import NDArray

Array = NDArray[Any]

# Body points. A pair lists the left side first.
NOSE = 0
EYES = (1, 2)
EARS = (3, 4)
MOUTH_CORNERS = (5, 6)
SHOULDERS = (7, 8)
ELBOWS = (9, 10)
WRISTS = (11, 12)
LITTLE_KNUCKLES = (13, 14)
INDEX_KNUCKLES = (15, 16)
BODY_POINT_COUNT = 17
MIN_VISIBILITY = 0.4

# Hand points follow MediaPipe: the wrist, then four points per finger from the thumb on.
HAND_POINT_COUNT = 21
PALM_POINTS = [0, 5, 9, 13, 17]
# A hand that scores lower is blurred or seen edge-on, and is kept only where the body confirms it.
CLEAR_HAND_SCORE = 0.5


@dataclass(frozen=True)
class LandmarkFrame:
    time_ms: float
    body: Array
    """(17, 4): x, y, z and visibility. The latest estimate, which may be a few frames old."""
    hands: Array
    """(2, 21, 3): x, y and depth relative to the wrist, all in frame heights."""
    world_hands: Array
    """(2, 21, 3): metres from the centre of the hand, on the camera's axes."""
    hand_scores: Array
    """(2,): the landmarker's presence score, 0 for a missing hand."""


@dataclass(frozen=True)
class LandmarkSequence:
    """The fields of `LandmarkFrame`, stacked on a leading time axis."""

    times_ms: Array
    body: Array
    hands: Array
    world_hands: Array
    hand_scores: Array

    @classmethod
    def from_frames(cls, frames: Sequence[LandmarkFrame]) -> Self:
        return cls(
            np.array([frame.time_ms for frame in frames], np.float64),
            np.stack([frame.body for frame in frames]),
            np.stack([frame.hands for frame in frames]),
            np.stack([frame.world_hands for frame in frames]),
            np.stack([frame.hand_scores for frame in frames]),
        )

    def __len__(self) -> int:
        return len(self.times_ms)

    def to_frames(self) -> list[LandmarkFrame]:
        return [
            LandmarkFrame(
                float(self.times_ms[index]),
                self.body[index],
                self.hands[index],
                self.world_hands[index],
                self.hand_scores[index],
            )
            for index in range(len(self))
        ]


def is_present(points: Array) -> Array:
    """Return, for points of shape (..., point count, channels), whether they were found."""
    return ~np.isnan(points[..., 0, 0])


def get_palm_center(hands: Array) -> Array:
    return hands[..., PALM_POINTS, :2].mean(axis=-2)


def get_shoulder_center(body: Array) -> Array:
    return body[..., SHOULDERS, :2].mean(axis=-2)


def get_body_scale(body: Array) -> Array:
    """Return the shoulder width, or its estimate from the neck length when seen from the side."""
    width = np.linalg.norm(body[..., SHOULDERS[0], :2] - body[..., SHOULDERS[1], :2], axis=-1)
    ear_center = body[..., EARS, :2].mean(axis=-2)
    neck_length = np.linalg.norm(ear_center - get_shoulder_center(body), axis=-1)
    return np.maximum(width, 1.35 * neck_length)
