"""Hand movement in the signer's own coordinates, without gaps.

The origin is between the shoulders, the unit is one shoulder width, and y points down.
"""

from dataclasses import dataclass, fields, replace

import numpy as np

from anamel.recognition.handshape import MIRROR_X
from anamel.recognition.landmarks import (
    INDEX_KNUCKLES,
    MIN_VISIBILITY,
    NOSE,
    WRISTS,
    Array,
    LandmarkSequence,
    get_body_scale,
    get_palm_center,
    get_shoulder_center,
    is_present,
)

STEP_COUNT = 16
REST_DEPTH = 1.3
REST_POSITIONS = np.array([[0.45, REST_DEPTH], [-0.45, REST_DEPTH]], np.float32)
MAX_SIGNING_DEPTH = 1.1
_MAX_REST_FRAME_COUNT = 6
_STILL_STEP, _FAST_STEP = 0.02, 0.08
_MAX_STILL_STEP_COUNT = 12


@dataclass(frozen=True)
class Trajectory:
    """Arrays of shape (..., step, ...). Leading axes, if any, form a batch."""

    positions: Array
    """(step, 2, 2): the palm centres."""
    shapes: Array
    """(step, 2, 21, 3): image landmarks relative to the palm centre; zero for an unseen hand."""
    world_shapes: Array
    """(step, 2, 21, 3)"""
    scores: Array
    """(step, 2): the landmarker's score; 0 where the shape is filled in from other frames."""
    nose: Array
    """(step, 2)"""

    def get_arrays(self) -> list[Array]:
        return [getattr(self, field.name) for field in fields(self)]

    def select(self, index: slice | Array | int) -> "Trajectory":
        """Index the first axis: steps, or the items of a batch."""
        return Trajectory(*(array[index] for array in self.get_arrays()))

    def mirror(self) -> "Trajectory":
        return replace(
            self,
            positions=self.positions[..., ::-1, :] * MIRROR_X[:2],
            shapes=self.shapes[..., ::-1, :, :] * MIRROR_X,
            world_shapes=self.world_shapes[..., ::-1, :, :] * MIRROR_X,
            scores=self.scores[..., ::-1],
            nose=self.nose * MIRROR_X[:2],
        )


def stack_trajectories(trajectories: list[Trajectory]) -> Trajectory:
    columns = zip(*(trajectory.get_arrays() for trajectory in trajectories), strict=True)
    return Trajectory(*(np.stack(column) for column in columns))


def interpolate(values: Array, known_times: Array, times: Array) -> Array:
    """Interpolate linearly along the first axis, holding the first and last value."""
    positions = np.interp(times, known_times, np.arange(len(known_times)))
    before = positions.astype(int)
    after = np.minimum(before + 1, len(known_times) - 1)
    fraction = (positions - before).astype(np.float32).reshape(-1, *[1] * (values.ndim - 1))
    return values[before] * (1 - fraction) + values[after] * fraction


def locate_hands(body: Array, hands: Array, scale: Array | float) -> Array:
    """Return (..., 2, 2) palm positions: tracked, or else from the body, or else at rest."""
    origin = get_shoulder_center(body)[..., None, :]
    scale = np.asarray(scale)[..., None, None]
    from_body = (2 * body[..., INDEX_KNUCKLES, :2] + body[..., WRISTS, :2]) / 3
    is_in_view = (body[..., WRISTS, 3] >= MIN_VISIBILITY) & (from_body[..., 1] < 1)
    positions = np.where(is_in_view[..., None], (from_body - origin) / scale, REST_POSITIONS)
    tracked = (get_palm_center(hands) - origin) / scale
    positions = np.where(is_present(hands)[..., None], tracked, positions)
    return np.where(positions[..., 1:] < REST_DEPTH, positions, REST_POSITIONS)


def build_trajectory(sequence: LandmarkSequence) -> Trajectory | None:
    """Return one step per frame, or None if `sequence` shows no body or no hand."""
    times = sequence.times_ms
    has_body = is_present(sequence.body)
    has_hand = is_present(sequence.hands)
    if not has_body.any() or not has_hand.any():
        return None
    body = interpolate(sequence.body[has_body], times[has_body], times)
    scale = float(np.median(get_body_scale(body)))
    positions = locate_hands(body, sequence.hands, scale).astype(np.float32)
    is_body_fresh = np.append(True, (body[1:] != body[:-1]).any(axis=(1, 2)))
    shapes, world_shapes = np.zeros_like(sequence.hands), np.zeros_like(sequence.hands)
    for side in range(2):
        is_seen = has_hand[:, side]
        is_located = is_seen | is_body_fresh | (positions[:, side, 1] >= REST_DEPTH)
        positions[:, side] = interpolate(positions[is_located, side], times[is_located], times)
        if is_seen.any():
            points = sequence.hands[is_seen, side].copy()
            points[..., :2] -= get_palm_center(points)[:, None]
            shapes[:, side] = interpolate(points / scale, times[is_seen], times)
            world_points = sequence.world_hands[is_seen, side]
            world_shapes[:, side] = interpolate(world_points, times[is_seen], times)
    nose = (body[:, NOSE, :2] - get_shoulder_center(body)) / scale
    return Trajectory(positions, shapes, world_shapes, sequence.hand_scores, nose)


def find_active_span(trajectory: Trajectory) -> slice | None:
    """Return the frames between raising and lowering the hands, or None if they stay at rest."""
    depths = trajectory.positions[..., 1].min(axis=-1)
    raised_indices = np.flatnonzero(depths < MAX_SIGNING_DEPTH)
    if len(raised_indices) == 0:
        return None
    # A recording may also show the hand reaching for the phone, apart from the sign.
    gaps = np.flatnonzero(np.diff(raised_indices) > _MAX_REST_FRAME_COUNT)
    indices = max(np.split(raised_indices, gaps + 1), key=len)
    return slice(indices[0], indices[-1] + 1)


def _measure_step_motion(trajectory: Trajectory) -> Array:
    """Return how far the faster hand's points move between consecutive steps."""
    points = trajectory.positions[..., None, :] + trajectory.shapes[..., :2]
    distances = np.linalg.norm(np.diff(points, axis=0), axis=-1).mean(axis=-1)
    return (distances * get_raised_weights(trajectory.positions[1:])).max(axis=-1)


def get_raised_weights(positions: Array) -> Array:
    """Return 1 for a raised hand, falling to 0 at the rest depth."""
    return np.clip((REST_DEPTH - positions[..., 1]) / 0.35, 0, 1)


def resample_trajectory(trajectory: Trajectory, progress: Array | None = None) -> Trajectory:
    """Return `STEP_COUNT` steps at `progress` (0 to 1), giving holds fewer steps than movement."""
    if progress is None:
        progress = np.linspace(0, 1, STEP_COUNT)
    increments = np.clip(_measure_step_motion(trajectory), _STILL_STEP, _FAST_STEP)
    is_still = increments <= _STILL_STEP
    increments[is_still] *= _MAX_STILL_STEP_COUNT / max(is_still.sum(), _MAX_STILL_STEP_COUNT)
    path_lengths = np.append(0, np.cumsum(increments))
    return Trajectory(
        *(
            interpolate(array, path_lengths, progress * path_lengths[-1])
            for array in trajectory.get_arrays()
        )
    )


def extract_sign(sequence: LandmarkSequence) -> Trajectory | None:
    """Return the active span of `sequence`, one step per frame."""
    trajectory = build_trajectory(sequence)
    span = find_active_span(trajectory) if trajectory else None
    return trajectory.select(span) if trajectory and span else None


def is_left_dominant(trajectory: Trajectory) -> bool:
    """Return whether the hand at side 0 is the higher and more active one."""
    points = trajectory.positions[..., None, :] + trajectory.shapes[..., :2]
    spread = points.std(axis=0).mean(axis=(-2, -1))
    left, right = 3 * spread - trajectory.positions[..., 1].mean(axis=0)
    return bool(left > right)
