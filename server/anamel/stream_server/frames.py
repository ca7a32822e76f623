"""Converts both kinds of incoming frame to the recognizer's RGB arrays, in memory only."""

import base64
import io

import numpy as np
from av import VideoFrame
from PIL import Image, ImageOps

from anamel.core.errors import ApiError
from anamel.recognition.landmarks import Array

MAX_JPEG_BYTES = 300 * 1024
MAX_FRAME_PIXELS = 1920 * 1080


def check_frame_size(width: int, height: int) -> None:
    if width * height > MAX_FRAME_PIXELS:
        message = f"A frame of {width} x {height} exceeds {MAX_FRAME_PIXELS} pixels"
        raise ApiError("frame_too_large", message, 413)


def decode_jpeg(encoded_image: str) -> Array:
    """Decode a Base64 JPEG and turn it upright by its EXIF orientation."""
    byte_count = len(encoded_image) * 3 // 4
    if byte_count > MAX_JPEG_BYTES:
        message = f"image has {byte_count} bytes; the limit is {MAX_JPEG_BYTES}"
        raise ApiError("frame_too_large", message, 413)
    try:
        data = base64.b64decode(encoded_image, validate=True)
        with Image.open(io.BytesIO(data), formats=["JPEG"]) as image:
            check_frame_size(*image.size)
            return np.asarray(ImageOps.exif_transpose(image).convert("RGB"))
    except Image.DecompressionBombError as error:
        raise ApiError("frame_too_large", str(error), 413) from error
    except (ValueError, OSError, SyntaxError) as error:
        raise ApiError("invalid_frame", "image is not a complete JPEG in Base64") from error


def convert_video_frame(frame: VideoFrame) -> Array:
    return frame.to_ndarray(format="rgb24")
