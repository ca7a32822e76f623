"""Rotated square regions of a frame, in frame heights."""

from dataclasses import dataclass
from typing import Self

import cv2
import numpy as np

from anamel.recognition.landmarks import Array


@dataclass(frozen=True)
class Region:
    center: Array
    size: float
    up: Array
    """Unit vector that points to the top of the crop."""

    @classmethod
    def from_direction(cls, center: Array, size: float, direction: Array) -> Self:
        length = float(np.linalg.norm(direction))
        up = direction / length if length > 1e-6 else np.array([0.0, -1.0])
        return cls(center, max(size, 1e-3), up)

    @classmethod
    def from_frame(cls, image: Array) -> Self:
        aspect_ratio = image.shape[1] / image.shape[0]
        return cls(np.array([aspect_ratio / 2, 0.5]), max(aspect_ratio, 1.0), np.array([0.0, -1.0]))

    @property
    def axes(self) -> Array:
        """Rows: the crop's x and y directions in the frame."""
        return np.array([[-self.up[1], self.up[0]], -self.up])

    def expand(self, scale: float, upward_shift: float = 0.0) -> "Region":
        """Move the region by `upward_shift` of its size, then scale it about its centre."""
        return Region(self.center + self.up * upward_shift * self.size, self.size * scale, self.up)

    def crop(self, image: Array, output_size: int, border: int = cv2.BORDER_REPLICATE) -> Array:
        frame_height = image.shape[0]
        linear = self.axes.T * (self.size * frame_height / output_size)
        offset = self.center * frame_height - 0.5 - linear.sum(axis=1) * (output_size - 1) / 2
        return cv2.warpAffine(
            image,
            np.column_stack([linear, offset]),
            (output_size, output_size),
            flags=cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP,
            borderMode=border,
        )

    def project_points(self, points: Array) -> Array:
        """Map (..., 2) crop coordinates in [0, 1] to the frame."""
        return self.center + (points - 0.5) @ self.axes * self.size
