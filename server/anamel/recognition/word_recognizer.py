"""Finds where signs begin and end in a stream of landmarks, and names them.

A sign ends when the hands come to rest, leave the view, or hold still while raised.
"""

from collections import deque

import numpy as np

from anamel.recognition.landmarks import (
    Array,
    LandmarkFrame,
    LandmarkSequence,
    get_body_scale,
    is_present,
)
from anamel.recognition.matching.trajectory import (
    MAX_SIGNING_DEPTH,
    Trajectory,
    build_trajectory,
    extract_sign,
    get_raised_weights,
    locate_hands,
)
from anamel.recognition.model import Model
from anamel.recognition.segments import CONFIDENCE_THRESHOLD, Candidate, Framing, Segment

REST_MS = 250
CONFIDENT_HOLD_MS = 380
UNSURE_HOLD_MS = 680
MAX_SIGN_MS = 6000
MIN_SIGN_MS = 250
# Distances are in shoulder widths.
STILL_DISTANCE = 0.05
RESUME_DISTANCE = 0.15
MAX_STILL_SIGN_DEPTH = 0.6
MIN_HAND_SCORE = 0.1
_LEAD_IN_MS = 300


class WordRecognizer:
    def __init__(self, model: Model) -> None:
        self.model = model
        self.framing = Framing.NOBODY
        self._frames: deque[LandmarkFrame] = deque()
        self._last_raised_ms = 0.0
        self._held_frame: LandmarkFrame | None = None
        """The pose in which the previous sign ended, while the hands remain in it."""
        self._follows_hold = False

    def push_landmarks(self, frame: LandmarkFrame) -> list[Segment]:
        is_raised = self._update_framing(frame)
        if not is_raised:
            is_resting = frame.time_ms - self._last_raised_ms >= REST_MS
            return self.finish() if is_resting else []
        self._last_raised_ms = frame.time_ms
        self._frames.append(frame)
        if self._held_frame:
            if _measure_distances([self._held_frame, frame])[0] < RESUME_DISTANCE:
                while frame.time_ms - self._frames[0].time_ms > _LEAD_IN_MS:
                    self._frames.popleft()
                return []
            self._held_frame = None
        return self._close_if_held(frame)

    def finish(self) -> list[Segment]:
        """End the open sign, if any."""
        segments = []
        if self._frames and not self._held_frame:
            segments = self._close_sign(self._rank_open_sign(), self._find_hold_start_ms())
        self._frames.clear()
        self._held_frame = None
        self._follows_hold = False
        return segments

    def _update_framing(self, frame: LandmarkFrame) -> bool:
        """Set `framing` and return whether a hand is raised, even one too blurred to track."""
        if not is_present(frame.body):
            self.framing = Framing.NOBODY
            return False
        depths = locate_hands(frame.body, frame.hands, get_body_scale(frame.body))[:, 1]
        is_raised = depths < MAX_SIGNING_DEPTH
        is_visible = (is_raised & is_present(frame.hands)).any()
        self.framing = Framing.HANDS_VISIBLE if is_visible else Framing.NO_HANDS
        return bool(is_raised.any())

    def _find_hold_start_ms(self) -> float:
        """Return since when the hands have been where they are in the last frame."""
        end_ms = self._frames[-1].time_ms
        recent = [frame for frame in self._frames if end_ms - frame.time_ms <= 2 * UNSURE_HOLD_MS]
        moved_indices = np.flatnonzero(_measure_distances(recent) > STILL_DISTANCE)
        return recent[moved_indices[-1] + 1 if len(moved_indices) else 0].time_ms

    def _close_if_held(self, frame: LandmarkFrame) -> list[Segment]:
        hold_start_ms = self._find_hold_start_ms()
        hold_ms = frame.time_ms - hold_start_ms
        is_overdue = frame.time_ms - self._frames[0].time_ms >= MAX_SIGN_MS
        if hold_ms < CONFIDENT_HOLD_MS and not is_overdue:
            return []
        ranking = self._rank_open_sign()
        # An unsure match may be the first half of a sign, so it waits longer for the rest.
        if not (_is_confident(ranking) or hold_ms >= UNSURE_HOLD_MS or is_overdue):
            return []
        segments = self._close_sign(ranking, hold_start_ms)
        self._held_frame = frame
        self._follows_hold = True
        return segments

    def _rank_open_sign(self) -> list[Candidate]:
        """Return an empty ranking for movement that is not a sign."""
        sequence = LandmarkSequence.from_frames(self._frames)
        duration_ms = sequence.times_ms[-1] - sequence.times_ms[0]
        if duration_ms < MIN_SIGN_MS or sequence.hand_scores.max() < MIN_HAND_SCORE:
            return []
        sign = extract_sign(sequence)
        if sign is None or _is_resting(sign):
            return []
        ranking = self.model.create_candidates(self.model.matcher.rank_signs(sign))
        if self._follows_hold and _is_retraction(sequence) and not _is_confident(ranking):
            return []
        return ranking

    def _close_sign(self, ranking: list[Candidate], end_ms: float) -> list[Segment]:
        self._frames.clear()
        return [Segment.from_ranking(ranking, end_ms)] if ranking else []


def _is_confident(ranking: list[Candidate]) -> bool:
    return bool(ranking) and ranking[0].confidence >= CONFIDENCE_THRESHOLD


def _measure_distances(frames: list[LandmarkFrame]) -> Array:
    """Return how far the raised hands are, in each frame, from their pose in the last frame."""
    # One body for all frames: a new body estimate must not look like a movement of the hands.
    sequence = LandmarkSequence.from_frames(frames)
    body = sequence.body.copy()
    body[:, :9] = body[-1, :9]
    trajectory = build_trajectory(LandmarkSequence(**{**vars(sequence), "body": body}))
    if trajectory is None:
        return np.zeros(len(frames))
    points = trajectory.positions[..., None, :] + trajectory.shapes[..., :2]
    distances = np.linalg.norm(points - points[-1], axis=-1).mean(axis=-1)
    raised = get_raised_weights(trajectory.positions)
    return (distances * np.minimum(raised, raised[-1]) + 0.2 * abs(raised - raised[-1])).max(
        axis=-1
    )


def _is_resting(sign: Trajectory) -> bool:
    """Return whether the hands only lie still and low, as when folded or on a table."""
    points = sign.positions[..., None, :] + sign.shapes[..., :2]
    travel = np.ptp(points, axis=0).max(axis=-1).mean(axis=-1).max()
    return bool(sign.positions[..., 1].min() > MAX_STILL_SIGN_DEPTH and travel < RESUME_DISTANCE)


def _is_retraction(sequence: LandmarkSequence) -> bool:
    """Return whether the hands only sink from where the previous sign left them."""
    trajectory = build_trajectory(sequence)
    if trajectory is None:
        return True
    depths = trajectory.positions[..., 1].min(axis=-1)
    rise = (np.maximum.accumulate(depths) - depths).max()
    return bool(rise < 0.1 and depths[-1] > depths[0] + 0.1)
