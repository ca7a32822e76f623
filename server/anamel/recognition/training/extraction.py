"""Tracks dataset clips in parallel and caches the landmarks in the user's cache directory."""

import hashlib
import os
from collections.abc import Iterable, Iterator, Sequence
from concurrent.futures import ProcessPoolExecutor
from dataclasses import asdict, dataclass
from enum import StrEnum
from multiprocessing import get_context
from pathlib import Path
from typing import Protocol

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

PORTRAIT_WIDTH, PORTRAIT_HEIGHT = 480, 640


class Replay(Protocol):
    """A video made from dataset clips."""

    def get_cache_key(self) -> str: ...

    def read_frames(self) -> Iterable[tuple[Array, float]]: ...


class View(StrEnum):
    """A way to replay a clip. The first three also track different frames of a 30 fps clip."""

    ORIGINAL = "original"
    MIRRORED = "mirrored"
    CLOSE_PORTRAIT = "close_portrait"
    """3:4, cut off 0.9 shoulder widths below the shoulders: no lowered elbow, no resting hand."""
    FIVE_FPS = "five_fps"


@dataclass(frozen=True)
class ClipReplay:
    path: Path
    view: View

    def get_cache_key(self) -> str:
        return f"{self.view}/{hash_files([self.path])}"

    def read_frames(self) -> Iterable[tuple[Array, float]]:
        frames = list(read_video_frames(self.path))
        match self.view:
            case View.ORIGINAL:
                return frames
            case View.MIRRORED:
                return [(cv2.flip(image, 1), time_ms) for image, time_ms in frames[1:]]
            case View.CLOSE_PORTRAIT:
                original = _load_or_track(ClipReplay(self.path, View.ORIGINAL))
                body = np.nanmedian(original.body, axis=0)
                return [(_crop_close(image, body), time_ms) for image, time_ms in frames[2:]]
            case View.FIVE_FPS:
                return resample_frames(frames, 5)


def hash_files(paths: Iterable[Path]) -> str:
    return hashlib.sha256(b"".join(path.read_bytes() for path in paths)).hexdigest()[:24]


def track_replays(replays: Sequence[Replay], job_count: int) -> list[LandmarkSequence]:
    missing = [replay for replay in replays if not _get_cache_path(replay).exists()]
    if missing:
        with ProcessPoolExecutor(job_count, mp_context=get_context("spawn")) as executor:
            for _ in tqdm(executor.map(_load_or_track, missing), "Tracking", len(missing)):
                pass
    return [_load_or_track(replay) for replay in replays]


def extract_landmarks(paths: Sequence[Path], view: View, job_count: int) -> list[LandmarkSequence]:
    return track_replays([ClipReplay(path, view) for path in paths], job_count)


def resample_frames(
    frames: Iterable[tuple[Array, float]], frame_rate: float
) -> Iterator[tuple[Array, float]]:
    """Drop frames so that at most `frame_rate` remain per second."""
    next_time_ms = 0.0
    for image, time_ms in frames:
        if time_ms >= next_time_ms - 1:
            next_time_ms += 1000 / frame_rate
            yield image, time_ms


def _get_cache_path(replay: Replay) -> Path:
    cache_home = Path(os.environ.get("XDG_CACHE_HOME") or Path.home() / ".cache")
    return cache_home / "anamel" / f"landmarks-{TRACKER_VERSION}" / f"{replay.get_cache_key()}.npz"


def _load_or_track(replay: Replay) -> LandmarkSequence:
    cache_path = _get_cache_path(replay)
    if cache_path.exists():
        with np.load(cache_path) as arrays:
            return LandmarkSequence(**arrays)
    cv2.setNumThreads(1)
    sequence = track_frames(replay.read_frames())
    cache_path.parent.mkdir(parents=True, exist_ok=True)
    partial_path = cache_path.with_suffix(f".{os.getpid()}.npz")
    np.savez(partial_path, **asdict(sequence))
    partial_path.replace(cache_path)
    return sequence


def _crop_close(image: Array, body: Array) -> Array:
    center_x, center_y = get_shoulder_center(body) * image.shape[0]
    scale = get_body_scale(body) * image.shape[0]
    zoom = PORTRAIT_HEIGHT / (2.8 * scale)
    shift_x = PORTRAIT_WIDTH / 2 - center_x * zoom
    shift_y = PORTRAIT_HEIGHT - (center_y + 0.9 * scale) * zoom
    return cv2.warpAffine(
        image,
        np.array([[zoom, 0, shift_x], [0, zoom, shift_y]]),
        (PORTRAIT_WIDTH, PORTRAIT_HEIGHT),
        borderMode=cv2.BORDER_REPLICATE,
    )
