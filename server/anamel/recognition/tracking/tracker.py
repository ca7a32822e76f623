"""Follows one signer through a stream, running as few networks per frame as it can.

A raised hand is followed from its previous landmarks. The body, which moves slowly, is estimated
a few times a second, and sooner when a hand is lost or the picture changes away from the followed
hands. Hands in the lap are not followed. The detectors run only when the cheaper steps fail.
"""

from collections.abc import Iterable

import cv2
import numpy as np

from anamel.recognition.landmarks import (
    BODY_POINT_COUNT,
    CLEAR_HAND_SCORE,
    HAND_POINT_COUNT,
    INDEX_KNUCKLES,
    MIN_VISIBILITY,
    WRISTS,
    Array,
    LandmarkFrame,
    LandmarkSequence,
    get_body_scale,
    get_palm_center,
    get_shoulder_center,
)
from anamel.recognition.tracking import estimators
from anamel.recognition.tracking.estimators import BodyEstimate, HandEstimate
from anamel.recognition.tracking.regions import Region

# Names the landmark cache of training. Increment it when a change alters the landmarks.
TRACKER_VERSION = 3
FRAME_INTERVAL_MS = 100.0
_BODY_INTERVAL_MS = 550.0
_DETECTOR_INTERVAL_MS = 250.0
_MIN_HAND_SCORE = 0.015
# Distances below are in shoulder widths.
_LAP_DEPTH = 1.25
_MIN_HAND_REGION_SIZE = 0.75
_MAX_WRIST_DISTANCE = 0.45
_MOTION_GRID_SIZE = 48
_MOTION_GREY_LEVELS = 20
_MOTION_CELL_COUNT = 14


class LandmarkTracker:
    """Not thread-safe. Keeps landmarks and a 48-pixel grey thumbnail, and never a frame."""

    def __init__(self, *, is_body_optional: bool = False) -> None:
        # The body detector often mistakes a lone hand for a face, but rarely with a high score.
        self._min_body_logit = 1.4 if is_body_optional else 0.0
        self._next_frame_ms: float | None = None
        self._aspect_ratio = 0.0
        self._reset()

    def _reset(self) -> None:
        self._body: BodyEstimate | None = None
        self._hands: list[HandEstimate | None] = [None, None]
        self._thumbnail: Array | None = None
        self._body_time_ms = -np.inf
        self._palm_detector_time_ms = -np.inf

    def track_frame(self, image: Array, time_ms: float) -> LandmarkFrame | None:
        """Return the landmarks of an RGB `image`, or None for a surplus frame that is skipped."""
        if not self._claim_frame_slot(time_ms):
            return None
        aspect_ratio = image.shape[1] / image.shape[0]
        if abs(aspect_ratio - self._aspect_ratio) > 0.02:
            self._aspect_ratio = aspect_ratio
            self._reset()

        has_lost_hand = self._follow_hands(image)
        if self._is_body_due(image, time_ms, has_lost_hand):
            self._update_body(image, time_ms)
            self._assign_sides()
            self._drop_unconfirmed_hands()
            self._find_hands_from_body(image)
        if self._is_palm_detector_due(time_ms):
            self._palm_detector_time_ms = time_ms
            self._find_hands_by_detector(image)
        return self._create_frame(time_ms)

    def _claim_frame_slot(self, time_ms: float) -> bool:
        """Keep an average of one frame per `FRAME_INTERVAL_MS`, such as two in three at 15 fps."""
        due_ms = time_ms if self._next_frame_ms is None else self._next_frame_ms
        if time_ms < due_ms - 0.2 * FRAME_INTERVAL_MS:
            return False
        self._next_frame_ms = max(due_ms, time_ms - 0.5 * FRAME_INTERVAL_MS) + FRAME_INTERVAL_MS
        return True

    def _follow_hands(self, image: Array) -> bool:
        """Update each followed hand and return whether one was lost."""
        has_lost_hand = False
        for side, hand in enumerate(self._hands):
            if hand is None:
                continue
            if self._is_in_lap(get_palm_center(hand.points)):
                self._hands[side] = None
                continue
            region = estimators.get_hand_region(hand.points)
            refined = estimators.refine_hand_region(image, region.expand(1.4))
            has_moved = np.linalg.norm(refined.center - region.center) > 0.12 * region.size
            has_turned = refined.up @ region.up < 0.8
            hand = estimators.estimate_hand(image, refined if has_moved or has_turned else region)
            self._hands[side] = hand if self._is_credible(hand, side) else None
            has_lost_hand |= self._hands[side] is None
        left, right = self._hands
        if left and right and _is_same_hand(left, right):
            self._hands[int(left.right_probability + right.right_probability < 1)] = None
            return True
        return has_lost_hand

    def _is_body_due(self, image: Array, time_ms: float, has_lost_hand: bool) -> bool:
        elapsed_ms = time_ms - self._body_time_ms
        if self._body is None:
            return elapsed_ms >= (_BODY_INTERVAL_MS if any(self._hands) else _DETECTOR_INTERVAL_MS)
        if has_lost_hand or elapsed_ms >= _BODY_INTERVAL_MS:
            return True
        if all(self._hands):
            return False
        if any(self._hands) and elapsed_ms < 1.5 * FRAME_INTERVAL_MS:
            return False
        return self._has_unexplained_motion(image, self._body)

    def _has_unexplained_motion(self, image: Array, body: BodyEstimate) -> bool:
        """Return whether the free hand's area has changed since the body was last estimated."""
        if self._thumbnail is None:
            return True
        region = _get_signing_region(body)
        is_changed = cv2.absdiff(_create_thumbnail(image, region), self._thumbnail)
        rows, columns = np.nonzero(is_changed > _MOTION_GREY_LEVELS)
        positions = region.project_points(np.column_stack([columns, rows]) / _MOTION_GRID_SIZE)
        if not any(self._hands):
            return len(positions) >= _MOTION_CELL_COUNT
        free_hand = body.points[INDEX_KNUCKLES[self._hands.index(None)], :2]
        free_hand = np.minimum(free_hand, [np.inf, 1.0])
        distances = np.linalg.norm(positions - free_hand, axis=1) / get_body_scale(body.points)
        return int((distances < 0.4).sum()) >= _MOTION_CELL_COUNT

    def _update_body(self, image: Array, time_ms: float) -> None:
        self._body_time_ms = time_ms
        body = estimators.estimate_body(image, self._body.next_region) if self._body else None
        if body is None and (region := estimators.detect_body(image, self._min_body_logit)):
            body = estimators.estimate_body(image, region)
        self._body = body
        self._thumbnail = _create_thumbnail(image, _get_signing_region(body)) if body else None

    def _get_side_cost(self, hand: HandEstimate, side: int) -> float:
        """Return how badly `hand` fits `side`, by its chirality and the body's wrist."""
        cost = 0.5 * abs(side - hand.right_probability)
        if self._body:
            cost += min(1.0, _get_wrist_distance(hand, self._body, side))
        return cost

    def _assign_sides(self) -> None:
        followed = [(side, hand) for side, hand in enumerate(self._hands) if hand]
        kept_cost = sum(self._get_side_cost(hand, side) for side, hand in followed)
        swapped_cost = sum(self._get_side_cost(hand, 1 - side) for side, hand in followed)
        if swapped_cost < kept_cost:
            self._hands.reverse()

    def _get_missing_sides(self) -> list[int]:
        """Return the sides whose hand is raised according to the body, but is not followed."""
        if self._body is None:
            return []
        knuckles = self._body.points[INDEX_KNUCKLES, :2]
        return [
            side
            for side, (x, y) in enumerate(knuckles)
            if self._hands[side] is None
            and 0 < x < self._aspect_ratio
            and 0 < y < 1
            and not self._is_in_lap(knuckles[side])
        ]

    def _find_hands_from_body(self, image: Array) -> None:
        if self._body is None:
            return
        min_size = _MIN_HAND_REGION_SIZE * float(get_body_scale(self._body.points))
        for side in self._get_missing_sides():
            region = estimators.get_hand_region_from_body(self._body.points, side, min_size)
            hand = estimators.estimate_hand(image, estimators.refine_hand_region(image, region))
            if self._is_credible(hand, side) and self._is_new_hand(hand):
                self._hands[side] = hand
        self._assign_sides()

    def _is_palm_detector_due(self, time_ms: float) -> bool:
        elapsed_ms = time_ms - self._palm_detector_time_ms
        if any(self._hands):
            is_fresh = self._body_time_ms == time_ms
            return is_fresh and bool(self._get_missing_sides()) and elapsed_ms >= _BODY_INTERVAL_MS
        return elapsed_ms >= _DETECTOR_INTERVAL_MS

    def _find_hands_by_detector(self, image: Array) -> None:
        search_region = Region.from_frame(image)
        if self._body and _get_signing_region(self._body).size < search_region.size:
            search_region = _get_signing_region(self._body)
        for region in estimators.detect_hands(image, search_region)[:2]:
            is_followed = any(
                np.linalg.norm(estimators.get_hand_region(hand.points).center - region.center)
                < 0.2 * region.size
                for hand in self._hands
                if hand
            )
            if all(self._hands) or is_followed or self._is_in_lap(region.center):
                continue
            hand = estimators.estimate_hand(image, region)
            if hand.score >= CLEAR_HAND_SCORE and self._is_new_hand(hand):
                self._hands[self._hands.index(None)] = hand
                self._assign_sides()

    def _is_credible(self, hand: HandEstimate, side: int) -> bool:
        """Accept a low-scoring hand only beside a visible wrist of the body."""
        if hand.score >= CLEAR_HAND_SCORE:
            return True
        return (
            self._body is not None
            and hand.score >= _MIN_HAND_SCORE
            and self._body.points[WRISTS[side], 3] >= MIN_VISIBILITY
            and _get_wrist_distance(hand, self._body, side) <= _MAX_WRIST_DISTANCE
        )

    def _drop_unconfirmed_hands(self) -> None:
        for side, hand in enumerate(self._hands):
            if hand and not self._is_credible(hand, side):
                self._hands[side] = None

    def _is_new_hand(self, hand: HandEstimate) -> bool:
        return not any(_is_same_hand(hand, other) for other in self._hands if other)

    def _is_in_lap(self, position: Array) -> bool:
        if self._body is None:
            return False
        depth = position[1] - get_shoulder_center(self._body.points)[1]
        return bool(depth > _LAP_DEPTH * get_body_scale(self._body.points))

    def _create_frame(self, time_ms: float) -> LandmarkFrame:
        missing_hand = np.full((HAND_POINT_COUNT, 3), np.nan, np.float32)
        return LandmarkFrame(
            time_ms,
            self._body.points if self._body else np.full((BODY_POINT_COUNT, 4), np.nan, np.float32),
            np.stack([hand.points if hand else missing_hand for hand in self._hands]),
            np.stack([hand.world_points if hand else missing_hand for hand in self._hands]),
            np.array([hand.score if hand else 0 for hand in self._hands], np.float32),
        )


def track_frames(timed_frames: Iterable[tuple[Array, float]]) -> LandmarkSequence:
    """Track (RGB image, time in milliseconds) pairs with a new tracker."""
    tracker = LandmarkTracker()
    frames = (tracker.track_frame(image, time_ms) for image, time_ms in timed_frames)
    return LandmarkSequence.from_frames([frame for frame in frames if frame])


def _get_wrist_distance(hand: HandEstimate, body: BodyEstimate, side: int) -> float:
    offset = hand.points[0, :2] - body.points[WRISTS[side], :2]
    return float(np.linalg.norm(offset) / get_body_scale(body.points))


def _is_same_hand(first: HandEstimate, second: HandEstimate) -> bool:
    distance = np.linalg.norm(first.points[:, :2] - second.points[:, :2], axis=1).mean()
    return bool(distance < 0.15 * np.ptp(first.points[:, :2], axis=0).max())


def _get_signing_region(body: BodyEstimate) -> Region:
    scale = float(get_body_scale(body.points))
    return Region(get_shoulder_center(body.points), 3.2 * scale, np.array([0.0, -1.0]))


def _create_thumbnail(image: Array, region: Region) -> Array:
    grey = cv2.cvtColor(region.crop(image, 2 * _MOTION_GRID_SIZE), cv2.COLOR_RGB2GRAY)
    return cv2.resize(grey, (_MOTION_GRID_SIZE, _MOTION_GRID_SIZE), interpolation=cv2.INTER_AREA)
