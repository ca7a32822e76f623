"""The live pipeline: RGB frames in, segments out."""

import math
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path

import numpy as np

from anamel.recognition.errors import InvalidFrameError
from anamel.recognition.landmarks import Array
from anamel.recognition.letter_recognizer import LetterRecognizer
from anamel.recognition.model import Model
from anamel.recognition.segments import Framing, Mode, Segment
from anamel.recognition.template import Example
from anamel.recognition.tracking.tracker import LandmarkTracker
from anamel.recognition.video import read_video_frames
from anamel.recognition.word_recognizer import WordRecognizer

_MIN_FRAME_SIDE = 16
_MAX_FRAME_SIDE = 8192


@dataclass(frozen=True)
class FrameResult:
    segments: list[Segment]
    framing: Framing


class RecognitionSession:
    """One stream. Call it from one thread at a time; separate sessions run in parallel."""

    def __init__(self, model: Model, mode: Mode, personal_examples: Iterable[Example] = ()) -> None:
        self._mode = Mode(mode)
        is_words_mode = self._mode is Mode.WORDS
        self._personal_examples = tuple(personal_examples) if is_words_mode else ()
        self._recognizer = WordRecognizer(model) if is_words_mode else LetterRecognizer(model)
        self._tracker = LandmarkTracker(is_body_optional=not is_words_mode)
        self.replace_model(model)

    def replace_model(self, model: Model) -> None:
        """Use `model` from the next sign on. The personal examples and the open sign are kept."""
        self._recognizer.model = model.add_examples(self._personal_examples)

    def push_frame(self, image: Array, time_ms: float) -> FrameResult:
        """Process an upright, unmirrored (height, width, 3) uint8 RGB `image`, which is not kept.

        Frames beyond ten a second, and frames older than the last one, are skipped at no cost.
        """
        _validate_frame(image, time_ms)
        landmarks = self._tracker.track_frame(image, time_ms)
        segments = self._recognizer.push_landmarks(landmarks) if landmarks else []
        return FrameResult(segments, self._recognizer.framing)

    def finish(self) -> list[Segment]:
        """End the open sign, if any. The session stays usable."""
        return self._recognizer.finish()


def _validate_frame(image: Array, time_ms: float) -> None:
    if image.dtype != np.uint8 or image.ndim != 3 or image.shape[2] != 3:
        raise InvalidFrameError(
            f"image must be (height, width, 3) uint8, not {image.shape} {image.dtype}"
        )
    if min(image.shape[:2]) < _MIN_FRAME_SIDE or max(image.shape[:2]) > _MAX_FRAME_SIDE:
        raise InvalidFrameError(
            f"image sides must be {_MIN_FRAME_SIDE} to {_MAX_FRAME_SIDE}, not {image.shape[:2]}"
        )
    if not math.isfinite(time_ms):
        raise InvalidFrameError(f"time_ms must be finite, not {time_ms}")


def translate_video(model: Model, mode: Mode, path: Path) -> list[Segment]:
    """Feed a video file through a new session. Raises `InvalidVideoError`."""
    session = RecognitionSession(model, mode)
    segments = []
    for image, time_ms in read_video_frames(path):
        segments += session.push_frame(image, time_ms).segments
    return segments + session.finish()
