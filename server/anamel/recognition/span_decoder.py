"""Names the signs in a span of frames with raised hands: usually one, sometimes none or several."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import groupby, pairwise

import numpy as np

from anamel.recognition.hand_motion import HandPose, measure_pose_distances
from anamel.recognition.landmarks import LandmarkSequence
from anamel.recognition.matching.trajectory import Trajectory, extract_sign
from anamel.recognition.model import Model
from anamel.recognition.segments import CONFIDENCE_THRESHOLD, Candidate

MIN_SIGN_MS = 250
MIN_PART_MS = 550
TRANSITION_MS = 250
MIN_HAND_SCORE = 0.1
TRIED_PAUSE_COUNT = 2
SPLIT_MARGIN = 0.2
LONG_SIGN_MS = 3000
# Distances are in shoulder widths.
PAUSE_STEP_DISTANCE = 0.04
MAX_STILL_SIGN_DEPTH = 0.6
MIN_LOW_SIGN_TRAVEL = 0.1


@dataclass(frozen=True)
class Reading:
    poses: Sequence[HandPose]
    ranking: list[Candidate]
    """Empty for movement that is not a sign."""

    @property
    def confidence(self) -> float:
        return self.ranking[0].confidence if self.ranking else 0.0

    @property
    def is_confident(self) -> bool:
        return self.confidence >= CONFIDENCE_THRESHOLD


def read_sign(model: Model, poses: Sequence[HandPose], *, follows_sign: bool) -> Reading:
    """Read `poses` as one sign. After another sign, they may begin with a transition."""
    reading = Reading(poses, _rank_poses(model, poses))
    if not follows_sign or reading.is_confident:
        return reading
    later_poses = [pose for pose in poses if pose.time_ms - poses[0].time_ms >= TRANSITION_MS]
    trimmed = Reading(poses, _rank_poses(model, later_poses))
    return max(reading, trimmed, key=lambda each: each.confidence)


def split_reading(model: Model, whole: Reading) -> list[Reading]:
    """Split a reading at its brief pauses, wherever the parts are clearly better matches."""
    if whole.confidence + SPLIT_MARGIN >= 1:
        return [whole]
    poses = whole.poses
    splits = [
        (
            read_sign(model, poses[:index], follows_sign=False),
            read_sign(model, poses[index:], follows_sign=True),
        )
        for index in _find_pause_ends(poses)[:TRIED_PAUSE_COUNT]
    ]
    if not splits:
        return [whole]
    first, second = max(splits, key=lambda parts: parts[0].confidence + parts[1].confidence)
    is_better = (first.confidence + second.confidence) / 2 > whole.confidence + SPLIT_MARGIN
    if not is_better and _get_duration_ms(poses) < LONG_SIGN_MS:
        return [whole]
    return split_reading(model, first) + split_reading(model, second)


def _get_duration_ms(poses: Sequence[HandPose]) -> float:
    return poses[-1].time_ms - poses[0].time_ms if poses else 0.0


def _find_pause_ends(poses: Sequence[HandPose]) -> list[int]:
    """Return the index after each pause that has room for a sign on both sides, longest first."""
    is_still = [
        measure_pose_distances([before], after)[0] < PAUSE_STEP_DISTANCE
        for before, after in pairwise(poses)
    ]
    pauses = []
    end = 1
    for is_pause, steps in groupby(is_still):
        step_count = len(list(steps))
        end += step_count
        if is_pause and min(map(_get_duration_ms, (poses[:end], poses[end:]))) >= MIN_PART_MS:
            pauses.append((step_count, end))
    return [index for _, index in sorted(pauses, reverse=True)]


def _rank_poses(model: Model, poses: Sequence[HandPose]) -> list[Candidate]:
    if _get_duration_ms(poses) < MIN_SIGN_MS:
        return []
    sequence = LandmarkSequence.from_frames([pose.frame for pose in poses])
    sign = extract_sign(sequence) if sequence.hand_scores.max() >= MIN_HAND_SCORE else None
    if sign is None or _is_resting(sign):
        return []
    return model.create_candidates(model.matcher.rank_signs(sign))


def _is_resting(sign: Trajectory) -> bool:
    """Return whether the hands only lie still and low, as when folded or on a table."""
    points = sign.positions[..., None, :] + sign.shapes[..., :2]
    travel = np.ptp(points, axis=0).max(axis=-1).mean(axis=-1).max()
    is_low = sign.positions[..., 1].min() > MAX_STILL_SIGN_DEPTH
    return bool(is_low and travel < MIN_LOW_SIGN_TRAVEL)
