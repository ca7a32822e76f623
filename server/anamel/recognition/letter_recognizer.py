"""Turns a stream of hand landmarks into fingerspelled letters.

A letter is emitted when the hand holds still. The same letter is emitted again only after the
hand has bounced, slid aside or changed shape. Lowering the hand ends the word.
"""

from collections import deque
from itertools import takewhile
from typing import NamedTuple

import numpy as np

from anamel.recognition.handshape import normalize_hand
from anamel.recognition.landmarks import (
    Array,
    LandmarkFrame,
    get_body_scale,
    get_palm_center,
    is_present,
)
from anamel.recognition.letters import get_hand_size
from anamel.recognition.matching.trajectory import MAX_SIGNING_DEPTH, locate_hands
from anamel.recognition.model import Model
from anamel.recognition.moving_letters import apply_movement
from anamel.recognition.segments import Framing, Segment

HOLD_MS = 280
WORD_GAP_MS = 700
_RELEASE_GAP_MS = 250
_MOVEMENT_WINDOW_MS = 1100
_MIN_CONFIDENCE = 0.25
_MIN_CONFIDENCE_WITHOUT_RELEASE = 0.8
_MIN_HAND_SCORE = 0.2
# Distances are in hand sizes (see `get_hand_size`).
_STILL_DISTANCE = 0.25
_REPEAT_DISTANCE = 1.0
_SHAPE_CHANGE_DISTANCE = 0.45
_MOVING_SHAPE_DISTANCE = 0.6


class _Hand(NamedTuple):
    time_ms: float
    points: Array
    world_points: Array


class LetterRecognizer:
    def __init__(self, model: Model) -> None:
        self.model = model
        self.framing = Framing.NOBODY
        self._hands: deque[_Hand] = deque()
        self._last_seen_ms = -np.inf
        self._starts_word = True
        self._held_sign_id: str | None = None
        self._held_points: Array | None = None
        """The hand of the previous letter, until it moves enough to repeat that letter."""

    def push_landmarks(self, frame: LandmarkFrame) -> list[Segment]:
        hand = _select_spelling_hand(frame)
        gap_ms = frame.time_ms - self._last_seen_ms
        if hand is None:
            self.framing = Framing.NO_HANDS if is_present(frame.body) else Framing.NOBODY
            segments = self._release_hand() if gap_ms >= _RELEASE_GAP_MS else []
            self._starts_word |= bool(gap_ms >= WORD_GAP_MS)
            return segments
        self.framing = Framing.HANDS_VISIBLE
        self._last_seen_ms = frame.time_ms
        self._hands.append(hand)
        while hand.time_ms - self._hands[0].time_ms > _MOVEMENT_WINDOW_MS:
            self._hands.popleft()
        held = self._held_points
        if held is not None and (
            _measure_distance(held, hand.points) > _REPEAT_DISTANCE
            or _measure_shape_distance(held, hand.points) > _SHAPE_CHANGE_DISTANCE
        ):
            self._held_points = None
        return self._emit_letter() if self._is_holding_still() else []

    def finish(self) -> list[Segment]:
        """Emit the letter that the hand was still forming, if any, and end the word."""
        segments = self._release_hand()
        self._starts_word = True
        return segments

    def _release_hand(self) -> list[Segment]:
        # After a letter, the remaining frames show only the hand being lowered.
        is_pending = self._held_sign_id is None and len(self._hands) >= 3
        segments = self._emit_letter() if is_pending else []
        self._hands.clear()
        self._held_sign_id = self._held_points = None
        return segments

    def _is_holding_still(self) -> bool:
        last = self._hands[-1]
        for hand in reversed(self._hands):
            if _measure_distance(hand.points, last.points) > _STILL_DISTANCE:
                return False
            if last.time_ms - hand.time_ms >= HOLD_MS:
                return True
        return False

    def _emit_letter(self) -> list[Segment]:
        last = self._hands[-1]
        final_hands = [hand for hand in self._hands if last.time_ms - hand.time_ms <= HOLD_MS]
        probabilities = self.model.letter_classifier.classify_frames(
            np.stack([hand.points for hand in final_hands]),
            np.stack([hand.world_points for hand in final_hands]),
        )
        shape_id = max(probabilities, key=probabilities.__getitem__)
        if probabilities[shape_id] < _MIN_CONFIDENCE:
            return []
        is_repeat = shape_id == self._held_sign_id
        # The bounce that doubles a letter must not be read as a hamza.
        if not is_repeat:
            probabilities = apply_movement(probabilities, self._get_points_of_last_shape())
        self._hands.clear()
        is_unchanged = is_repeat or max(probabilities.values()) < _MIN_CONFIDENCE_WITHOUT_RELEASE
        if self._held_points is not None and is_unchanged:
            return []
        ranking = self.model.create_candidates(probabilities)
        segment = Segment.from_ranking(ranking, last.time_ms, starts_word=self._starts_word)
        self._held_sign_id, self._held_points = shape_id, last.points
        self._starts_word = False
        return [segment]

    def _get_points_of_last_shape(self) -> Array:
        last_points = self._hands[-1].points
        recent_points = takewhile(
            lambda points: _measure_shape_distance(points, last_points) <= _MOVING_SHAPE_DISTANCE,
            (hand.points for hand in reversed(self._hands)),
        )
        return np.stack(list(recent_points)[::-1])


def _select_spelling_hand(frame: LandmarkFrame) -> _Hand | None:
    """Return the higher of the raised hands."""
    is_usable = frame.hand_scores >= _MIN_HAND_SCORE
    if is_present(frame.body):
        depths = locate_hands(frame.body, frame.hands, get_body_scale(frame.body))[:, 1]
        is_usable &= depths < MAX_SIGNING_DEPTH
    if not is_usable.any():
        return None
    side = np.where(is_usable, get_palm_center(frame.hands)[:, 1], np.inf).argmin()
    return _Hand(frame.time_ms, frame.hands[side], frame.world_hands[side])


def _measure_distance(first: Array, second: Array) -> float:
    distances = np.linalg.norm(first[:, :2] - second[:, :2], axis=1)
    return float(distances.mean() / get_hand_size(second))


def _measure_shape_distance(first: Array, second: Array) -> float:
    """Return how differently the fingers are posed, wherever the hand is and however it turns."""
    gaps = [
        np.linalg.norm(points[:, None] - points, axis=-1)
        for points in (normalize_hand(first), normalize_hand(second))
    ]
    return float(2 * np.abs(gaps[0] - gaps[1]).mean())
