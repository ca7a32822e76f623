"""One function per network: crop the frame, infer, and decode to frame coordinates."""

from dataclasses import dataclass

import cv2
import numpy as np

from anamel.recognition.landmarks import INDEX_KNUCKLES, LITTLE_KNUCKLES, WRISTS, Array
from anamel.recognition.tracking import networks
from anamel.recognition.tracking.regions import Region

_MIN_BODY_PRESENCE = 0.5
# The hand landmarker reports depth at this fraction of the scale of x and y.
_HAND_DEPTH_SCALE = 0.4
# Indices among MediaPipe's 33 pose points, in the order of `landmarks.BODY_POINT_COUNT`.
_BODY_POINT_INDICES = [0, 2, 5, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20]
_BODY_CENTER_INDEX, _BODY_TOP_INDEX = 33, 34
# Fingertips move too much to frame the next crop.
_STABLE_HAND_POINTS = [0, 1, 2, 3, 5, 6, 9, 10, 13, 14, 17, 18]


@dataclass(frozen=True)
class BodyEstimate:
    points: Array
    next_region: Region


@dataclass(frozen=True)
class HandEstimate:
    points: Array
    world_points: Array
    score: float
    right_probability: float


def _create_anchors(input_size: int, anchor_counts_by_stride: dict[int, int]) -> Array:
    grids = []
    for stride, anchor_count in anchor_counts_by_stride.items():
        cell_count = input_size // stride
        centers = (np.arange(cell_count) + 0.5) / cell_count
        grid = np.stack(np.meshgrid(centers, centers), axis=-1).reshape(-1, 2)
        grids.append(np.repeat(grid, anchor_count, axis=0))
    return np.concatenate(grids)


_BODY_ANCHORS = _create_anchors(networks.BODY_DETECTOR.input_size, {8: 2, 16: 2, 32: 6})
_PALM_ANCHORS = _create_anchors(networks.PALM_DETECTOR.input_size, {8: 2, 16: 6})


def _run_detector(
    network: networks.Network, anchors: Array, image: Array, region: Region, min_logit: float = 0.0
) -> list[tuple[Array, float]]:
    """Return (box centre followed by keypoints, box size) for each object, best first."""
    boxes, logits = network.run_inference(
        region.crop(image, network.input_size, cv2.BORDER_CONSTANT)
    )
    indices = np.flatnonzero(logits[:, 0] > min_logit)
    indices = indices[np.argsort(-logits[indices, 0])]
    values = boxes[indices].reshape(len(indices), boxes.shape[1] // 2, 2) / network.input_size
    sizes = values[:, 1].max(axis=1) * region.size
    points = region.project_points(np.delete(values, 1, axis=1) + anchors[indices, None])
    detections = []
    while len(points):
        overlaps = np.linalg.norm(points[:, 0] - points[0, 0], axis=1) <= 0.5 * abs(sizes[0])
        detections.append((points[overlaps].mean(axis=0), float(sizes[overlaps].mean())))
        points, sizes = points[~overlaps], sizes[~overlaps]
    return detections


def _get_enclosing_region(center: Array, top: Array) -> Region:
    return Region.from_direction(center, 2 * float(np.linalg.norm(top - center)), top - center)


def detect_body(image: Array, min_logit: float) -> Region | None:
    """Return the region of the person with the largest face."""
    detections = _run_detector(
        networks.BODY_DETECTOR, _BODY_ANCHORS, image, Region.from_frame(image), min_logit
    )
    if not detections:
        return None
    points, _ = max(detections, key=lambda detection: detection[1])
    return _get_enclosing_region(points[1], points[2]).expand(1.25)


def estimate_body(image: Array, region: Region) -> BodyEstimate | None:
    size = networks.BODY_LANDMARKER.input_size
    values, presence, *_ = networks.BODY_LANDMARKER.run_inference(region.crop(image, size))
    if presence[0] < _MIN_BODY_PRESENCE:
        return None
    values = values.reshape(-1, 5)
    positions = region.project_points(values[:, :2] / size)
    visibility = 0.5 + 0.5 * np.tanh(values[:, 3] / 2)
    points = np.column_stack([positions, values[:, 2] / size * region.size, visibility])
    next_region = _get_enclosing_region(positions[_BODY_CENTER_INDEX], positions[_BODY_TOP_INDEX])
    return BodyEstimate(points[_BODY_POINT_INDICES].astype(np.float32), next_region.expand(1.25))


def detect_hands(image: Array, region: Region) -> list[Region]:
    detections = _run_detector(networks.PALM_DETECTOR, _PALM_ANCHORS, image, region)
    return [
        Region.from_direction(points[0], size, points[3] - points[1]).expand(2.6, 0.5)
        for points, size in detections
    ]


def refine_hand_region(image: Array, region: Region) -> Region:
    """Centre, scale and rotate a rough `region` on the hand that it contains."""
    size = networks.HAND_RECROPPER.input_size
    (values,) = networks.HAND_RECROPPER.run_inference(region.crop(image, size))
    center, bottom = region.project_points(values.reshape(2, 2) / size)
    return _get_enclosing_region(center, 2 * center - bottom).expand(1.0, 0.1)


def estimate_hand(image: Array, region: Region) -> HandEstimate:
    size = networks.HAND_LANDMARKER.input_size
    values, presence, handedness, world_values = networks.HAND_LANDMARKER.run_inference(
        region.crop(image, size)
    )
    values = values.reshape(-1, 3) / size
    world_values = world_values.reshape(-1, 3)
    depths = values[:, 2] * region.size / _HAND_DEPTH_SCALE
    points = np.column_stack([region.project_points(values[:, :2]), depths])
    world_points = np.column_stack([world_values[:, :2] @ region.axes, world_values[:, 2]])
    return HandEstimate(
        points.astype(np.float32),
        world_points.astype(np.float32),
        float(presence[0]),
        float(handedness[0]),
    )


def get_hand_region(hand_points: Array) -> Region:
    """Return the crop that the hand landmarker expects around these landmarks."""
    positions = hand_points[:, :2]
    knuckle_center = (positions[5] + positions[13]) / 4 + positions[9] / 2
    oriented = Region.from_direction(positions[0], 1.0, knuckle_center - positions[0])
    rotated = positions[_STABLE_HAND_POINTS] @ oriented.axes.T
    minimum, maximum = rotated.min(axis=0), rotated.max(axis=0)
    center = (minimum + maximum) / 2 @ oriented.axes + oriented.up * 0.1 * (maximum - minimum)[1]
    return Region(center, max(2 * float((maximum - minimum).max()), 1e-3), oriented.up)


def get_hand_region_from_body(body_points: Array, side: int, min_size: float) -> Region:
    """Return a rough region around the hand that the body landmarks indicate."""
    wrist = body_points[WRISTS[side], :2]
    index_knuckle = body_points[INDEX_KNUCKLES[side], :2]
    center = (2 * index_knuckle + body_points[LITTLE_KNUCKLES[side], :2]) / 3
    region = _get_enclosing_region(center, 2 * center - wrist).expand(2.7, 0.1)
    return Region(region.center, max(region.size, min_size), region.up)
