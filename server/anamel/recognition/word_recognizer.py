"""Finds where signing begins and ends in a stream of landmarks.

A span ends when the hands come to rest, leave the view, or hold still while raised.
"""

from collections.abc import Sequence

import numpy as np

from anamel.recognition.hand_motion import HandPose, measure_pose_distances, observe_hands
from anamel.recognition.landmarks import LandmarkFrame, is_present
from anamel.recognition.matching.trajectory import MAX_SIGNING_DEPTH
from anamel.recognition.model import Model
from anamel.recognition.segments import Framing, Segment
from anamel.recognition.span_decoder import Reading, read_sign, split_reading

REST_MS = 250
CONFIDENT_HOLD_MS = 450
UNSURE_HOLD_MS = 530
MIN_SPAN_MS = 850
MAX_SPAN_MS = 5000
MAX_RETRACTION_MS = 900
# Distances are in shoulder widths.
STILL_DISTANCE = 0.1
RESUME_DISTANCE = 0.13
LOWERED_DEPTH = 0.75


class WordRecognizer:
    def __init__(self, model: Model) -> None:
        self.model = model
        self.framing = Framing.NOBODY
        self._poses: list[HandPose] = []
        """The frames of the open span in which a hand is raised."""
        self._previous_pose: HandPose | None = None
        self._held_pose: HandPose | None = None
        """The pose in which the previous sign ended, while the hands remain in it."""
        self._follows_sign = False

    def push_landmarks(self, frame: LandmarkFrame) -> list[Segment]:
        previous_pose = self._previous_pose
        pose = self._previous_pose = observe_hands(frame, previous_pose)
        self.framing = _get_framing(pose)
        if pose is None or pose.depths.min() >= MAX_SIGNING_DEPTH:
            last_pose = self._poses[-1] if self._poses else self._held_pose
            is_resting = last_pose and frame.time_ms - last_pose.time_ms >= REST_MS
            return self._close_span(is_lowered=True) if is_resting else []
        if self._held_pose:
            if measure_pose_distances([self._held_pose], pose)[0] < RESUME_DISTANCE:
                return []
            self._held_pose = None
        self._poses.append(pose)
        return self._close_if_held(pose)

    def finish(self) -> list[Segment]:
        """End the open span, if any."""
        return self._close_span(is_lowered=False)

    def _close_span(self, *, is_lowered: bool) -> list[Segment]:
        readings = []
        if self._poses and not self._is_retraction(is_lowered=is_lowered):
            readings = split_reading(self.model, self._read_open_span())
        self._poses, self._held_pose, self._follows_sign = [], None, False
        return _create_segments(readings)

    def _close_if_held(self, pose: HandPose) -> list[Segment]:
        hold_ms = pose.time_ms - _find_hold_start_ms(self._poses)
        span_ms = pose.time_ms - self._poses[0].time_ms
        is_overdue = span_ms >= MAX_SPAN_MS
        # A hold at the very start of a span is usually the signer getting ready.
        if span_ms < MIN_SPAN_MS or (hold_ms < CONFIDENT_HOLD_MS and not is_overdue):
            return []
        reading = self._read_open_span()
        if not reading.is_confident and not is_overdue:
            # An unsure match may be the first half of a sign, so it waits longer for the rest.
            if hold_ms < UNSURE_HOLD_MS:
                return []
            if self._is_retraction(is_lowered=False):
                reading = Reading([], [])
        readings = split_reading(self.model, reading)
        self._follows_sign = True
        if hold_ms < CONFIDENT_HOLD_MS and len(readings) > 1:
            self._poses = list(readings.pop().poses)
        else:
            self._poses, self._held_pose = [], pose
        return _create_segments(readings)

    def _read_open_span(self) -> Reading:
        return read_sign(self.model, self._poses, follows_sign=self._follows_sign)

    def _is_retraction(self, *, is_lowered: bool) -> bool:
        """Return whether the hands only sink from where the previous sign left them."""
        depths = np.array([pose.depths.min() for pose in self._poses])
        rise = (np.maximum.accumulate(depths) - depths).max()
        moving_ms = _find_hold_start_ms(self._poses) - self._poses[0].time_ms
        ends_low = is_lowered or depths[-1] > LOWERED_DEPTH
        return bool(
            self._follows_sign and ends_low and rise < 0.1 and moving_ms < MAX_RETRACTION_MS
        )


def _get_framing(pose: HandPose | None) -> Framing:
    if pose is None:
        return Framing.NOBODY
    is_visible = (pose.depths < MAX_SIGNING_DEPTH) & is_present(pose.frame.hands)
    return Framing.HANDS_VISIBLE if is_visible.any() else Framing.NO_HANDS


def _find_hold_start_ms(poses: Sequence[HandPose]) -> float:
    """Return since when the hands have been where they are in the last of `poses`."""
    moved_indices = np.flatnonzero(measure_pose_distances(poses, poses[-1]) > STILL_DISTANCE)
    return poses[moved_indices[-1] + 1 if len(moved_indices) else 0].time_ms


def _create_segments(readings: Sequence[Reading]) -> list[Segment]:
    return [
        Segment.from_ranking(reading.ranking, _find_hold_start_ms(reading.poses))
        for reading in readings
        if reading.ranking
    ]
