"""Tracks dataset clips in parallel and caches the landmarks in the user's cache directory."""

import hashlib
import os
from collections.abc import Iterable, Iterator, Sequence
from concurrent.futures import ProcessPoolExecutor
from dataclasses import asdict
from enum import StrEnum
from functools import partial
from multiprocessing import get_context
from pathlib import Path

import cv2
import numpy as np
from tqdm import tqdm

from anamel.recognition.landmarks import (
    Array,
    LandmarkSequence,
    get_body_scale,
    get_shoulder_center,
)
from anamel.recognition.tracking.tracker import TRACKER_VERSION, track_frames
from anamel.recognition.video import read_video_frames


class View(StrEnum):
    """A way to replay a clip. Each view also samples different frames of a 30 fps clip."""

    ORIGINAL = "original"
    MIRRORED = "mirrored"
    CLOSE_PORTRAIT = "close_portrait"
    """3:4, cut off 0.9 shoulder widths below the shoulders: no lowered elbow, no resting hand."""
    FIVE_FPS = "five_fps"


def extract_landmarks(paths: Sequence[Path], view: View, job_count: int) -> list[LandmarkSequence]:
    missing_paths = [path for path in paths if not _get_cache_path(path, view).exists()]
    if missing_paths:
        with ProcessPoolExecutor(job_count, mp_context=get_context("spawn")) as executor:
            results = executor.map(partial(_load_or_track, view=view), missing_paths, chunksize=4)
            for _ in tqdm(results, f"Tracking ({view})", len(missing_paths), unit="clip"):
                pass
    return [_load_or_track(path, view) for path in paths]


def resample_frames(
    frames: Iterable[tuple[Array, float]], frame_rate: float
) -> Iterator[tuple[Array, float]]:
    """Drop frames so that at most `frame_rate` remain per second."""
    next_time_ms = 0.0
    for image, time_ms in frames:
        if time_ms >= next_time_ms - 1:
            next_time_ms += 1000 / frame_rate
            yield image, time_ms


def _get_cache_path(path: Path, view: View) -> Path:
    cache_home = Path(os.environ.get("XDG_CACHE_HOME") or Path.home() / ".cache")
    digest = hashlib.sha256(path.read_bytes()).hexdigest()[:24]
    return cache_home / "anamel" / f"landmarks-{TRACKER_VERSION}" / view / f"{digest}.npz"


def _load_or_track(path: Path, view: View) -> LandmarkSequence:
    cache_path = _get_cache_path(path, view)
    if cache_path.exists():
        with np.load(cache_path) as arrays:
            return LandmarkSequence(**arrays)
    cv2.setNumThreads(1)
    sequence = track_frames(_replay_clip(path, view))
    cache_path.parent.mkdir(parents=True, exist_ok=True)
    partial_path = cache_path.with_suffix(f".{os.getpid()}.npz")
    np.savez(partial_path, **asdict(sequence))
    partial_path.replace(cache_path)
    return sequence


def _replay_clip(path: Path, view: View) -> Iterable[tuple[Array, float]]:
    frames = list(read_video_frames(path))
    match view:
        case View.ORIGINAL:
            return frames
        case View.MIRRORED:
            return [(cv2.flip(image, 1), time_ms) for image, time_ms in frames[1:]]
        case View.CLOSE_PORTRAIT:
            body = np.nanmedian(_load_or_track(path, View.ORIGINAL).body, axis=0)
            return [(_crop_close_portrait(image, body), time_ms) for image, time_ms in frames[2:]]
        case View.FIVE_FPS:
            return resample_frames(frames, 5)


def _crop_close_portrait(image: Array, body: Array) -> Array:
    center_x, center_y = get_shoulder_center(body) * image.shape[0]
    scale = get_body_scale(body) * image.shape[0]
    zoom = 640 / (2.8 * scale)
    transform = np.array(
        [[zoom, 0, 240 - center_x * zoom], [0, zoom, 640 - (center_y + 0.9 * scale) * zoom]]
    )
    return cv2.warpAffine(image, transform, (480, 640), borderMode=cv2.BORDER_REPLICATE)
