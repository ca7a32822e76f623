"""How far the hands move between live frames, in shoulder widths."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from anamel.recognition.landmarks import (
    CLEAR_HAND_SCORE,
    HAND_POINT_COUNT,
    INDEX_KNUCKLES,
    Array,
    LandmarkFrame,
    get_body_scale,
    is_present,
)
from anamel.recognition.matching.trajectory import get_raised_weights, locate_hands

# Raising or lowering a hand completely counts as moving it this far.
_RAISING_DISTANCE = 0.1
# The landmarks of a blurred or edge-on hand jitter even when it is still.
_UNCLEAR_HAND_WEIGHT = 0.4


@dataclass(frozen=True)
class HandPose:
    frame: LandmarkFrame
    body_scale: float
    depths: Array
    """(2,): how far each palm is below the shoulders."""
    raised_weights: Array
    points: Array
    """(2, 21, 2) in the frame, so that a new body estimate does not look like a movement."""

    @property
    def time_ms(self) -> float:
        return self.frame.time_ms


def observe_hands(frame: LandmarkFrame, previous: HandPose | None) -> HandPose | None:
    """Return None without a body. A hand too blurred to track moves with the body's knuckle."""
    if not is_present(frame.body):
        return None
    knuckles = frame.body[INDEX_KNUCKLES, None, :2]
    estimates = np.repeat(knuckles, HAND_POINT_COUNT, axis=1)
    if previous:
        was_tracked = is_present(previous.frame.hands)[:, None, None]
        carried = previous.points + knuckles - previous.frame.body[INDEX_KNUCKLES, None, :2]
        is_estimate_stale = (frame.body == previous.frame.body).all()
        estimates = np.where(
            was_tracked & ~is_estimate_stale,
            previous.points - previous.points.mean(axis=1, keepdims=True) + knuckles,
            carried,
        )
    points = np.where(is_present(frame.hands)[:, None, None], frame.hands[..., :2], estimates)
    body_scale = float(get_body_scale(frame.body))
    positions = locate_hands(frame.body, frame.hands, body_scale)
    return HandPose(frame, body_scale, positions[:, 1], get_raised_weights(positions), points)


def measure_pose_distances(poses: Sequence[HandPose], reference: HandPose) -> Array:
    """Return, for each pose, the distance from `reference` of the hand that differs more.

    The root mean square over a hand's points also notices a change of a few fingers.
    """
    offsets = np.array([pose.points for pose in poses]) - reference.points
    distances = np.sqrt((offsets * offsets).sum(axis=-1).mean(axis=-1)) / reference.body_scale
    raised = np.array([pose.raised_weights for pose in poses])
    scores = np.minimum([pose.frame.hand_scores for pose in poses], reference.frame.hand_scores)
    distances *= np.minimum(raised, reference.raised_weights)
    distances *= np.where(scores < CLEAR_HAND_SCORE, _UNCLEAR_HAND_WEIGHT, 1)
    return (distances + _RAISING_DISTANCE * abs(raised - reference.raised_weights)).max(axis=-1)
