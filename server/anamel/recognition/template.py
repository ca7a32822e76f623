"""One recorded sign, stored as landmarks so that it outlives any retraining. Needs only NumPy."""

import struct
import zlib
from dataclasses import dataclass
from functools import cached_property
from typing import Self

import numpy as np

from anamel.recognition.errors import InvalidTemplateError, NoHandsError, NoSignError
from anamel.recognition.landmarks import (
    BODY_POINT_COUNT,
    HAND_POINT_COUNT,
    LandmarkSequence,
    is_present,
)
from anamel.recognition.matching.trajectory import Trajectory, extract_sign

FORMAT_VERSION = 1
_SIGNATURE = b"ANMT"
_HEADER = struct.Struct("<4sH")
_MAX_FRAME_COUNT = 1200
_MIN_SIGN_FRAME_COUNT = 3
# The field names are those of `LandmarkSequence`.
_FRAME_RECORD = np.dtype(
    [
        ("times_ms", "<f8"),
        ("body", "<f4", (BODY_POINT_COUNT, 4)),
        ("hands", "<f4", (2, HAND_POINT_COUNT, 3)),
        ("world_hands", "<f4", (2, HAND_POINT_COUNT, 3)),
        ("hand_scores", "<f4", (2,)),
    ]
)


@dataclass(frozen=True, eq=False)
class Template:
    """Raises `NoHandsError` or `NoSignError` if `landmarks` hold no sign."""

    landmarks: LandmarkSequence

    def __post_init__(self) -> None:
        if len(self.sign.positions) < _MIN_SIGN_FRAME_COUNT:
            raise NoSignError(f"The hands are raised in fewer than {_MIN_SIGN_FRAME_COUNT} frames")

    @cached_property
    def sign(self) -> Trajectory:
        if not is_present(self.landmarks.hands).any():
            raise NoHandsError("No frame shows a raised hand")
        sign = extract_sign(self.landmarks)
        if sign is None:
            raise NoSignError("No frame shows a raised hand together with the signer's shoulders")
        return sign

    def to_bytes(self) -> bytes:
        records = np.zeros(len(self.landmarks), _FRAME_RECORD)
        for name, values in vars(self.landmarks).items():
            records[name] = values
        return _HEADER.pack(_SIGNATURE, FORMAT_VERSION) + zlib.compress(records.tobytes())

    @classmethod
    def from_bytes(cls, data: bytes) -> Self:
        """Raises `InvalidTemplateError` unless `data` came from `to_bytes`."""
        try:
            signature, version = _HEADER.unpack_from(data)
            if (signature, version) != (_SIGNATURE, FORMAT_VERSION):
                raise ValueError(f"unsupported signature {signature!r} or version {version}")
            decompressor = zlib.decompressobj()
            payload = decompressor.decompress(
                data[_HEADER.size :], _MAX_FRAME_COUNT * _FRAME_RECORD.itemsize
            )
            if not decompressor.eof:
                raise ValueError(f"truncated, or longer than {_MAX_FRAME_COUNT} frames")
            records = np.frombuffer(payload, _FRAME_RECORD)
        except (ValueError, struct.error, zlib.error) as error:
            raise InvalidTemplateError(f"Invalid template data: {error}") from error
        return cls(LandmarkSequence(*(records[name].copy() for name in _FRAME_RECORD.names or ())))


@dataclass(frozen=True)
class Example:
    """A template with its label. `text` is used only if the model does not know `sign_id`."""

    sign_id: str
    text: str
    template: Template
