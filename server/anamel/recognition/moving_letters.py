"""Letters that share a still letter's handshape and differ from it only by a movement."""

import math
from collections.abc import Mapping
from enum import Enum, auto
from typing import NamedTuple

import numpy as np

from anamel.recognition.landmarks import Array
from anamel.recognition.letters import get_hand_size

# Distances are in hand sizes (see `get_hand_size`).
_JITTER_PER_FRAME = 0.1
_DECISION_WIDTH = 0.15


class Movement(Enum):
    ZIGZAG = auto()
    SIDEWAYS = auto()
    DOWNWARD = auto()


class MovingLetter(NamedTuple):
    still_sign_id: str
    movement: Movement
    min_distance: float


MOVING_LETTERS = {
    "karsl-61": MovingLetter("karsl-32", Movement.ZIGZAG, 1.0),  # alif with hamza above
    "karsl-62": MovingLetter("karsl-58", Movement.ZIGZAG, 1.6),  # waaw with hamza
    "karsl-63": MovingLetter("karsl-59", Movement.ZIGZAG, 1.6),  # yaa with hamza
    "karsl-64": MovingLetter("karsl-54", Movement.ZIGZAG, 1.6),  # medial yaa with hamza
    "karsl-65": MovingLetter("karsl-33", Movement.ZIGZAG, 1.2),  # hamza
    "karsl-67": MovingLetter("karsl-32", Movement.SIDEWAYS, 2.0),  # alif with madda
    "karsl-68": MovingLetter("karsl-59", Movement.DOWNWARD, 1.6),  # alif maqsura
}


def _measure_movements(points: Array) -> dict[Movement, float]:
    path = points[..., :2] / get_hand_size(points).mean()
    sideways, downward = (path[-1] - path[0]).mean(axis=0)
    step_lengths = np.linalg.norm(np.diff(path, axis=0), axis=-1).mean(axis=1)
    path_length = np.maximum(step_lengths - _JITTER_PER_FRAME, 0).sum()
    # Raising the hand into position also carries it sideways and along a curve.
    rise = max(-downward, 0)
    return {
        Movement.ZIGZAG: path_length
        - np.linalg.norm(path[-1] - path[0], axis=-1).mean()
        - rise / 2,
        Movement.SIDEWAYS: abs(sideways) - rise,
        Movement.DOWNWARD: downward,
    }


def apply_movement(probabilities: Mapping[str, float], points: Array) -> dict[str, float]:
    """Move probability from still letters to those whose movement (frame, 21, 3) `points` make."""
    distances = _measure_movements(points)
    result = dict(probabilities)
    for sign_id, letter in MOVING_LETTERS.items():
        excess = (distances[letter.movement] - letter.min_distance) / _DECISION_WIDTH
        # The still letter keeps a share, so that it is offered as the first alternative.
        moved = result[letter.still_sign_id] * 0.45 * (1 + math.tanh(excess / 2))
        result[letter.still_sign_id] -= moved
        result[sign_id] += moved
    return result
